import { emailSchema } from '@leeway/core/api/contract';
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from 'jose';
import { Refusal } from '../http/refusal';

export interface TokenClaims extends JWTPayload {
  sub: string;
}

/** The provider's keys could not be read, which says nothing about the token. */
const KEY_SERVER_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export const wrongIdentityToken = (): Refusal =>
  new Refusal('wrong-identity-token', 'That sign-in could not be confirmed. Try again.');

export function createTokenReader(
  expected: { keysUrl: string; issuer: string[]; audience: string[] },
  now: () => number,
): (token: string) => Promise<TokenClaims> {
  const { keysUrl, issuer, audience } = expected;
  const keys = createRemoteJWKSet(new URL(keysUrl));
  return async (token) => {
    try {
      const { payload } = await jwtVerify<TokenClaims>(token, keys, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(now()),
        clockTolerance: '1 minute',
      });
      return payload;
    } catch (error) {
      const tokenAtFault =
        error instanceof errors.JOSEError && !KEY_SERVER_FAULTS.includes(error.code);
      throw tokenAtFault ? wrongIdentityToken() : error;
    }
  };
}

export function verifiedEmail(claims: TokenClaims): string | null {
  // Apple sometimes sends the flag as a string.
  if (String(claims.email_verified) !== 'true') return null;
  return emailSchema.safeParse(claims.email).data ?? null;
}
