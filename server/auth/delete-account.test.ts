import { expect, test } from 'vitest';
import { openDatabase } from '../database/open-database';
import * as tables from '../database/tables';
import { lastingDatabase } from '../testing/lasting-database';
import { subject } from '../testing/sample-records';
import { serverForSuite } from '../testing/server-for-suite';
import { startTestServer } from '../testing/start-test-server';
import { call, signIn } from '../testing/test-device';
import { startFamily } from '../testing/test-family';

const server = await serverForSuite();

test('other devices learn of the deletion, and cannot push the records back', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, 'student', phone.user.email);
  await phone.push(subject('bio'));
  const live = await tablet.listen();

  expect((await phone.call('DELETE /me')).body).toEqual({ ok: true });

  expect(await live.closed).toBe('4401 account-deleted');
  const again = await signIn(server, 'student', phone.user.email);
  const pushed = await tablet.call('POST /sync/push', { records: [subject('bio')] });
  expect(pushed.outcome).toBe('401 account-deleted');
  expect(again.user.id).not.toBe(phone.user.id);
  expect((await again.pull()).records).toEqual([]);
});

test('a push that races the deletion is stored first or refused', async () => {
  const phone = await signIn(server);
  const push = (id: string) => phone.call('POST /sync/push', { records: [subject(id)] });
  const answers = await Promise.all([push('a'), phone.call('DELETE /me'), push('b'), push('c')]);
  for (const { outcome } of answers) expect(['200', '401 account-deleted']).toContain(outcome);
});

test("a parent's deletion ends the family and leaves the students' work", async () => {
  const student = await signIn(server);
  await student.push(subject('bio'));
  const family = await startFamily(server, student);
  const live = await student.listen();

  await family.parent.call('DELETE /me');

  await live.heard(2);
  expect(await student.pull()).toMatchObject({
    records: [subject('bio')],
    user: { plan: 'free', familyId: null },
  });
  expect((await family.join(student)).outcome).toBe('404 not-found');
});

test('the database keeps nothing of a deleted student, and no token or code in the clear', async () => {
  const database = await lastingDatabase();
  const own = await startTestServer({ database });
  const student = await signIn(own);
  const { parent } = await startFamily(own, student);
  await student.push(subject('bio', { name: 'Secret subject' }));
  for (const { user } of [student, parent]) await call(own.url, 'POST /auth/code', user);
  await student.call('DELETE /me');
  await own.close();

  const { db, close } = await openDatabase(database);
  const rows = await Promise.all(Object.values(tables).map((table) => db.select().from(table)));
  await close();
  const stored = JSON.stringify(rows);
  const parentCode = `"${own.codeFor(parent.user.email ?? '')}"`;
  expect(stored).toContain(parent.user.id);
  for (const gone of [student.user.id, student.user.email, 'Secret', parent.token, parentCode]) {
    expect(stored).not.toContain(gone);
  }
});
