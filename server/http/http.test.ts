import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { serverForSuite } from '../testing/server-for-suite';
import { call, newAddress, signIn, toAnswer } from '../testing/test-device';

const webDir = await mkdtemp(join(tmpdir(), 'leeway-web-'));
afterAll(() => rm(webDir, { recursive: true }));
await mkdir(join(webDir, '_expo/static'), { recursive: true });
await writeFile(join(webDir, 'index.html'), 'the page');
await writeFile(join(webDir, '_expo/static/entry.js'), 'plain');
await writeFile(join(webDir, '_expo/static/entry.js.gz'), gzipSync('compressed'));

const SIGN_INS = 8;
const server = await serverForSuite({
  webDir,
  signInsPerMinute: SIGN_INS,
  trustProxy: ['127.0.0.1'],
});
const student = await signIn(server);

async function post(path: string, body: string, headers = {}) {
  const response = await fetch(`${server.url}${path}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${student.token}`,
      ...headers,
    },
    body,
  });
  return toAnswer(response);
}

describe('bad requests', () => {
  test.each(['', '{"records":', 'null', '[]', '{"records":{}}'])('the body %j', async (body) => {
    expect((await post('/sync/push', body)).outcome).toBe('400 bad-request');
  });

  test.each(['text/plain', 'application/xml'])('a body of type %s', async (type) => {
    const { outcome } = await post('/sync/push', '{"records":[]}', { 'content-type': type });
    expect(outcome).toBe('400 bad-request');
  });

  test.each([
    ['POST /auth/code', { email: 'two@example.com, three@example.com' }, 'email'],
    ['POST /auth/code', { email: `${'a'.repeat(300)}@example.com` }, 'email'],
    ['POST /auth/verify', { email: 'a@example.com', code: '123456', role: 'teacher' }, 'role'],
    ['PUT /me/plan', { plan: 'gold' }, 'plan'],
    ['POST /family/join', { code: 'short' }, 'code'],
    ['GET /sync/live', undefined, 'WebSocket'],
    ['GET /family/%00/students/s/tonight', undefined, 'familyId'],
    ['GET /family/%zz/students/s/tonight', undefined, 'url'],
  ])('%s names the cause', async (route, body, cause) => {
    expect((await student.call(route, body)).body).toEqual({
      error: 'bad-request',
      message: expect.stringContaining(cause),
    });
  });

  test.each([
    ['/auth/code', 33 * 1024],
    ['/sync/push', 8 * 1024 * 1024],
  ])('%s refuses more than %i bytes', async (path, bytes) => {
    expect((await post(path, JSON.stringify('x'.repeat(bytes)))).outcome).toBe('413 too-large');
  });

  test.each(['GET /missing.js', 'POST /missing'])('%s is not found', async (route) => {
    expect((await call(server.url, route)).outcome).toBe('404 not-found');
  });
});

test('sign-ins are limited for each address behind the proxy', async () => {
  const askFrom = async (ip: string) =>
    (await post('/auth/code', JSON.stringify({ email: newAddress() }), { 'x-forwarded-for': ip }))
      .outcome;
  for (let sent = 0; sent < SIGN_INS; sent++) expect(await askFrom('192.0.2.1')).toBe('200');
  expect(await askFrom('192.0.2.1')).toBe('429 too-many-requests');
  expect(await askFrom('192.0.2.2')).toBe('200');
});

test.each([
  ['/', 'the page', 'no-cache'],
  ['/_expo/static/entry.js', 'compressed', 'public, max-age=31536000, immutable'],
  ['/health', '{"ok":true}', 'no-store'],
])('%s is served with its caching rule', async (path, text, caching) => {
  const response = await fetch(`${server.url}${path}`);
  expect(await response.text()).toBe(text);
  expect(response.headers.get('cache-control')).toBe(caching);
  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
});
