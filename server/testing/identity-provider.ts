import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';

/** A loopback stand-in for Apple's and Google's key sets, and for Apple's token routes. */
export async function startIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'key-1', alg: 'RS256', use: 'sig' }];
  const posts: Record<string, string | undefined>[] = [];

  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    if (request.method === 'POST') posts.push({ path: request.url, ...form });
    if (request.url === '/auth/keys') response.end(JSON.stringify({ keys }));
    else if (request.url === '/auth/revoke') response.end();
    else if (request.url !== '/auth/token') response.writeHead(503).end();
    else if (form.code === 'expired') response.writeHead(400).end('{"error":"invalid_grant"}');
    else response.end(JSON.stringify({ refresh_token: `grant-for-${form.code}` }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    posts,
    sign: (claims: JWTPayload, key = privateKey) =>
      new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'key-1' }).sign(key),
    close: () => void server.close(),
  };
}
