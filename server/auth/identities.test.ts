import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { signInReplySchema } from '@leeway/core/api/contract';
import { generateKeyPair, type JWTPayload, jwtVerify, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { startIdentityProvider } from '../testing/identity-provider';
import { serverForSuite, START_MS } from '../testing/server-for-suite';
import { startTestServer } from '../testing/start-test-server';
import { type Answer, call, newAddress, signIn } from '../testing/test-device';

const APP = 'com.example.leeway';
const NONCE = 'a-nonce-of-enough-length';
const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
type Provider = keyof typeof ISSUERS;

const standIn = await startIdentityProvider();
afterAll(standIn.close);
const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const { apple, google } = readSettings({
  APPLE_CLIENT_IDS: APP,
  APPLE_URL: standIn.url,
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: String(teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  GOOGLE_CLIENT_IDS: `another-client, ${APP}`,
  GOOGLE_KEYS_URL: `${standIn.url}/auth/keys`,
});
const server = await serverForSuite({ apple, google });
const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);

const claimsOf = (provider: Provider, changes?: JWTPayload): JWTPayload => ({
  iss: ISSUERS[provider],
  aud: APP,
  sub: randomUUID(),
  exp: START_MS / 1000 + 600,
  nonce: NONCE,
  ...changes,
});
const present = (provider: Provider, identityToken: string, more = {}, url = server.url) =>
  call(url, `POST /auth/${provider}`, { identityToken, nonce: NONCE, role: 'student', ...more });
const enter = async (provider: Provider, changes?: JWTPayload, more?: object) =>
  present(provider, await standIn.sign(claimsOf(provider, changes)), more);
const sessionIn = ({ body }: Answer) => signInReplySchema.parse(body);

describe.each(['apple', 'google'] as const)('%s', (provider) => {
  test('one subject has one account, even with no address and two first sign-ins at once', async () => {
    const sub = randomUUID();
    const [first, second] = await Promise.all([enter(provider, { sub }), enter(provider, { sub })]);
    const { user, token } = sessionIn(first);
    expect(user.email).toBeNull();
    expect(sessionIn(second).user).toEqual(user);
    expect((await call(server.url, 'GET /me', undefined, token)).body).toEqual(user);
    expect(sessionIn(await enter(provider)).user.id).not.toBe(user.id);
  });

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'com.example.other' }],
    ['a past expiry', { exp: START_MS / 1000 - 600 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('a token with %s is refused', async (_, changes) => {
    expect((await enter(provider, changes)).outcome).toBe('400 wrong-identity-token');
  });

  test('a token that the provider did not sign is refused', async () => {
    const claims = claimsOf(provider);
    const { privateKey } = await generateKeyPair('RS256');
    const tokens = [await standIn.sign(claims, privateKey), new UnsecuredJWT(claims).encode(), 'x'];
    for (const token of tokens) {
      expect((await present(provider, token)).outcome).toBe('400 wrong-identity-token');
    }
  });
});

test("Apple's token must carry the app's nonce", async () => {
  expect((await enter('apple', { nonce: 'other' })).outcome).toBe('400 wrong-identity-token');
  expect((await enter('apple', { nonce: undefined })).outcome).toBe('400 wrong-identity-token');
});

test("Google's issuer may come without https://", async () => {
  expect((await enter('google', { iss: 'accounts.google.com' })).outcome).toBe('200');
});

test.each([
  ['apple', { email_verified: 'true' }, true],
  ['apple', { email_verified: 'false' }, false],
  ['google', { email_verified: true, hd: 'example.com' }, true],
  ['google', { email_verified: true, email: `${randomUUID()}@gmail.com` }, true],
  ['google', { email_verified: true }, false],
  ['google', { email_verified: false, hd: 'example.com' }, false],
] as const)("%s with %o opens the address's account: %s", async (provider, changes, linked) => {
  const claims = { email: newAddress(), ...changes };
  const existing = await signIn(server, 'parent', claims.email);
  const { user } = sessionIn(await enter(provider, claims));
  expect(user).toMatchObject(linked ? existing.user : { role: 'student', email: null });
});

test("deleting the account revokes Apple's token and forgets the identity", async () => {
  const sub = randomUUID();
  await enter('apple', { sub }, { authorizationCode: 'first' });
  const { token, user } = sessionIn(
    await enter('apple', { sub }, { authorizationCode: 'expired' }),
  );
  expect(logged).toHaveBeenCalledWith(expect.stringContaining('Apple answered 400'));

  await call(server.url, 'DELETE /me', undefined, token);

  const revocation = standIn.posts.at(-1);
  expect(revocation).toMatchObject({
    path: '/auth/revoke',
    client_id: APP,
    token: 'grant-for-first',
  });
  const secret = await jwtVerify(revocation?.client_secret ?? '', teamKey.publicKey);
  expect(secret.payload).toMatchObject({ iss: 'TEAM', sub: APP, aud: ISSUERS.apple });
  expect(secret.protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
  expect(sessionIn(await enter('apple', { sub })).user.id).not.toBe(user.id);
});

test('a provider that is not set up, or whose keys are down, does not blame the token', async () => {
  const other = await startTestServer({
    google: { clientIds: [APP], keysUrl: `${standIn.url}/down` },
  });
  onTestFinished(other.close);
  const token = await standIn.sign(claimsOf('google'));
  expect((await present('apple', token, {}, other.url)).outcome).toBe(
    '501 provider-not-configured',
  );
  expect((await present('google', token, {}, other.url)).outcome).toBe('500 server-error');
});
