import { expect, test } from 'vitest';
import { subject } from './testing/sample-records';
import { serverForSuite } from './testing/server-for-suite';
import { call, signIn } from './testing/test-device';
import { startFamily } from './testing/test-family';

const server = await serverForSuite();
const [student, sibling] = [await signIn(server), await signIn(server)];
const family = await startFamily(server, student, sibling);
await student.push(subject('bio'));

test.each([
  'GET /me',
  'PUT /me/plan',
  'DELETE /me',
  'POST /auth/sign-out',
  'POST /sync/push',
  'GET /sync/pull',
  'GET /family',
  'POST /family/join',
  'POST /family/leave',
  'DELETE /family/f/students/s',
  'GET /family/f/students/s/tonight',
  'POST /scan/extract',
])('%s needs a token that the server gave', async (route) => {
  for (const token of [undefined, 'unknown', student.user.id]) {
    expect((await call(server.url, route, undefined, token)).outcome).toBe('401 signed-out');
  }
});

test("nobody else pulls a student's records, the parent included", async () => {
  for (const other of [sibling, family.parent, await signIn(server)]) {
    expect(await other.pull()).toMatchObject({ records: [], user: { id: other.user.id } });
  }
});

test("what another account does with the same ids leaves the student's own untouched", async () => {
  const before = await student.pull();
  const other = await signIn(server);
  await family.join(other);

  expect((await other.push(subject('bio', { updatedAt: 1 }))).corrections).toEqual([]);
  await other.push(subject('bio', { name: 'Changed', updatedAt: 2000 }));
  await other.call('PUT /me/plan', { plan: 'family', id: student.user.id });
  await other.call('POST /family/leave');
  expect((await other.call('DELETE /me')).outcome).toBe('200');

  expect(await student.pull()).toEqual(before);
});

test("only the student's own parent can look at them or remove them", async () => {
  const neighbours = await startFamily(server);
  const attempts = [
    [neighbours.parent, family.pathOf(student), '404 not-found'],
    [neighbours.parent, neighbours.pathOf(student), '404 not-found'],
    [await signIn(server, 'parent'), family.pathOf(student), '404 not-found'],
    [sibling, family.pathOf(student), '403 forbidden'],
  ] as const;
  for (const [device, path, outcome] of attempts) {
    expect((await device.call(`GET ${path}/tonight`)).outcome).toBe(outcome);
    expect((await device.call(`DELETE ${path}`)).outcome).toBe(outcome);
  }
  expect((await family.tonight(student)).outcome).toBe('200');
});

test("a student cannot read the family's code, and a parent cannot take or give up a seat", async () => {
  expect((await sibling.call('GET /family')).outcome).toBe('403 forbidden');
  expect((await family.join(await signIn(server, 'parent'))).outcome).toBe('403 forbidden');
  expect((await family.parent.call('POST /family/leave')).outcome).toBe('403 forbidden');
});
