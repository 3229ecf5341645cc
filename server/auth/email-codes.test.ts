import { expect, test } from 'vitest';
import { MINUTE_MS, serverForSuite } from '../testing/server-for-suite';
import { call, newAddress, signIn } from '../testing/test-device';

const server = await serverForSuite();

const ask = async (email: string) => (await call(server.url, 'POST /auth/code', { email })).outcome;
const verify = async (email: string, code: string) =>
  (await call(server.url, 'POST /auth/verify', { email, code, role: 'student' })).outcome;
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

async function pendingCode() {
  const email = newAddress();
  await ask(email);
  return { email, code: server.codeFor(email) };
}

test('an address ignores case and spaces, and its account keeps its role', async () => {
  const first = await signIn(server, 'parent', ' Parent@Example.com ');
  const second = await signIn(server, 'student', 'parent@example.com');
  expect(first.user).toMatchObject({ email: 'parent@example.com', role: 'parent', plan: 'free' });
  expect(second.user).toEqual(first.user);
  expect(second.token).not.toBe(first.token);
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const { email, code } = await pendingCode();
  const outcomes = await Promise.all([verify(email, code), verify(email, code)]);
  expect(outcomes.sort()).toEqual(['200', '400 wrong-code']);
});

test('a code opens only its own address', async () => {
  const { code } = await pendingCode();
  expect(await verify(newAddress(), code)).toBe('400 wrong-code');
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await pendingCode(), await pendingCode()];
  server.clock.ms += 10 * MINUTE_MS - 1;
  expect(await verify(early.email, early.code)).toBe('200');
  server.clock.ms += 1;
  expect(await verify(late.email, late.code)).toBe('400 wrong-code');
});

test.each([
  [4, '200'],
  [5, '400 wrong-code'],
])('after %i wrong tries the right code gives %s', async (tries, outcome) => {
  const { email, code } = await pendingCode();
  const wrong = Array.from({ length: tries }, () => verify(email, otherThan(code)));
  expect(new Set(await Promise.all(wrong))).toEqual(new Set(['400 wrong-code']));
  expect(await verify(email, code)).toBe(outcome);
});

test('a resend replaces the code', async () => {
  const { email, code } = await pendingCode();
  while (server.codeFor(email) === code) await ask(email);
  expect(await verify(email, code)).toBe('400 wrong-code');
  expect(await verify(email, server.codeFor(email))).toBe('200');
});

test('an address gets five unused codes, then waits an hour', async () => {
  const email = newAddress();
  const outcomes = await Promise.all(Array.from({ length: 6 }, () => ask(email)));
  expect(outcomes.sort()).toEqual([...Array(5).fill('200'), '429 too-many-requests']);
  server.clock.ms += 59 * MINUTE_MS;
  expect(await ask(email)).toBe('429 too-many-requests');
  server.clock.ms += MINUTE_MS;
  expect(await ask(email)).toBe('200');
});

test('signing out ends that token and its socket, and no other', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, 'student', phone.user.email);
  const [phoneLive, tabletLive] = [await phone.listen(), await tablet.listen()];

  expect((await phone.call('POST /auth/sign-out')).body).toEqual({ ok: true });

  expect(await phoneLive.closed).toBe('4401 signed-out');
  expect((await phone.call('GET /me')).outcome).toBe('401 signed-out');
  expect((await tablet.call('GET /me')).body).toEqual(tablet.user);
  await tabletLive.heard(2);
});
