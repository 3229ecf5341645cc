import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { familyReplySchema, pullReplySchema } from '@leeway/core/api/contract';
import { expect, onTestFinished, test } from 'vitest';
import { runSql } from '../testing/fresh-database';
import { lastingDatabase } from '../testing/lasting-database';
import { subject } from '../testing/sample-records';
import { startTestServer } from '../testing/start-test-server';
import { call, signIn } from '../testing/test-device';

const formatOne = await readFile(new URL('../testing/format-1.sql', import.meta.url), 'utf8');

async function restore(dump: string) {
  const database = await lastingDatabase();
  if (database.url) {
    await runSql(database.url, dump);
  } else {
    const client = await PGlite.create(join(database.dataDir, 'database'));
    await client.exec(dump);
    await client.close();
  }
  return database;
}

test('a database of format 1 opens with its accounts, tokens, records and family', async () => {
  const server = await startTestServer({ database: await restore(formatOne) });
  onTestFinished(server.close);
  const get = (path: string, token: string) => call(server.url, `GET ${path}`, undefined, token);

  const { user, records, since } = pullReplySchema.parse(
    (await get('/sync/pull', 'student-token')).body,
  );
  const family = familyReplySchema.parse((await get('/family', 'parent-token')).body);
  expect(user).toMatchObject({ email: 'student@example.com', plan: 'pro', familyId: family.id });
  expect(records).toHaveLength(7);
  expect(family.students).toEqual([{ id: user.id, name: 'Eldest' }]);
  expect((await get('/me', 'deleted-token')).outcome).toBe('401 account-deleted');

  const student = await signIn(server, 'student', user.email);
  await student.push(subject('art'));
  expect(await student.pull(since)).toMatchObject({ records: [subject('art')], user });
});

test('a database of a newer format is refused', async () => {
  const database = await restore(`${formatOne} update database_format set version = 99;`);
  await expect(startTestServer({ database })).rejects.toThrow('The database has format 99');
});
