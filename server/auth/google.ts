import type { GoogleRequest } from '@leeway/core/api/contract';
import type { Identity } from './identities';
import { createTokenReader, verifiedEmail } from './identity-tokens';

export interface GoogleSettings {
  clientIds: string[];
  keysUrl: string;
}

export function createGoogleVerifier(
  { clientIds, keysUrl }: GoogleSettings,
  now: () => number,
): (request: GoogleRequest) => Promise<Identity> {
  const issuer = ['https://accounts.google.com', 'accounts.google.com'];
  const readToken = createTokenReader({ keysUrl, issuer, audience: clientIds }, now);
  return async ({ identityToken }) => {
    const claims = await readToken(identityToken);
    const email = verifiedEmail(claims);
    // Any other address was verified once, and may have changed hands since.
    const hostedByGoogle = email?.endsWith('@gmail.com') || Boolean(claims.hd);
    return { provider: 'google', subject: claims.sub, email: hostedByGoogle ? email : null };
  };
}
