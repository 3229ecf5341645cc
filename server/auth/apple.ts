import type { KeyObject } from 'node:crypto';
import type { AppleRequest } from '@leeway/core/api/contract';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { reportFailure } from '../failures';
import type { Identity } from './identities';
import { createTokenReader, verifiedEmail, wrongIdentityToken } from './identity-tokens';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export interface AppleSettings {
  clientIds: string[];
  url: string;
  /** Without it people can sign in, but Apple's tokens are neither kept nor revoked. */
  signingKey?: { teamId: string; keyId: string; privateKey: KeyObject };
}

const grantSchema = z.object({ refresh_token: z.string() });

async function postToApple(
  { url, signingKey }: AppleSettings,
  path: string,
  form: { client_id: string } & Record<string, string>,
): Promise<Response | undefined> {
  if (!signingKey) return undefined;
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: signingKey.keyId })
    .setIssuer(signingKey.teamId)
    .setSubject(form.client_id)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(signingKey.privateKey);
  const response = await fetch(new URL(path, url), {
    method: 'POST',
    body: new URLSearchParams({ ...form, client_secret: clientSecret }),
    signal: AbortSignal.timeout(5000),
  });
  if (!response.ok) throw new Error(`Apple answered ${response.status}`);
  return response;
}

/** The identity token has already proved who this is, so a failure here does not stop them. */
async function fetchGrant(
  settings: AppleSettings,
  clientId: string,
  code: string,
): Promise<Pick<Identity, 'grant' | 'clientId'> | undefined> {
  try {
    const form = { client_id: clientId, grant_type: 'authorization_code', code };
    const response = await postToApple(settings, '/auth/token', form);
    return response && { grant: grantSchema.parse(await response.json()).refresh_token, clientId };
  } catch (error) {
    reportFailure("Exchanging Apple's authorization code", error);
    return undefined;
  }
}

export async function revokeAppleGrant(
  settings: AppleSettings,
  clientId: string,
  token: string,
): Promise<void> {
  const form = { client_id: clientId, token_type_hint: 'refresh_token', token };
  await postToApple(settings, '/auth/revoke', form).catch((error: unknown) =>
    reportFailure("Revoking Apple's token", error),
  );
}

export function createAppleVerifier(
  settings: AppleSettings,
  now: () => number,
): (request: AppleRequest) => Promise<Identity> {
  const keysUrl = new URL('/auth/keys', settings.url).href;
  const expected = { keysUrl, issuer: [APPLE_ISSUER], audience: settings.clientIds };
  const readToken = createTokenReader(expected, now);
  return async ({ identityToken, nonce, authorizationCode }) => {
    const claims = await readToken(identityToken);
    if (claims.nonce !== nonce) throw wrongIdentityToken();
    const grant = authorizationCode
      ? await fetchGrant(settings, String(claims.aud), authorizationCode)
      : undefined;
    return { provider: 'apple', subject: claims.sub, email: verifiedEmail(claims), ...grant };
  };
}
