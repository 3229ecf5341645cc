import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { postgresUrl, runSql } from '../testing/fresh-database';
import { lastingDatabase } from '../testing/lasting-database';
import { subject } from '../testing/sample-records';
import { startTestServer } from '../testing/start-test-server';
import { signIn } from '../testing/test-device';

const SKIP_NOTE = 'Skipped: two instances need PostgreSQL. Run the tests under .ci/with-postgres.';
if (!postgresUrl) process.stderr.write(`${SKIP_NOTE}\n`);

/** Both start at once on an empty database, so they also race to migrate it. */
async function twoInstances() {
  const database = await lastingDatabase();
  const [first, second] = await Promise.all([
    startTestServer({ database }),
    startTestServer({ database }),
  ]);
  onTestFinished(async () => void (await Promise.all([first.close(), second.close()])));
  const phone = await signIn(first);
  const tablet = phone.at(second.url);
  return { url: database.url ?? '', phone, tablet, live: await tablet.listen() };
}

describe.skipIf(!postgresUrl)('two instances on one PostgreSQL', () => {
  test('a push and a sign-out on one reach a device on the other', async () => {
    const { phone, tablet, live } = await twoInstances();
    await phone.push(subject('bio'));
    await live.heard(2);
    expect((await tablet.pull()).records).toEqual([subject('bio')]);

    await phone.call('POST /auth/sign-out');
    expect(await live.closed).toBe('4401 signed-out');
  });

  test('after the database drops every connection, devices are told to pull and hear again', async () => {
    const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    const { url, phone, live } = await twoInstances();

    await runSql(
      url,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()`,
    );

    await live.heard(2);
    await phone.push(subject('bio'));
    await live.heard(3);
    expect(logged).toHaveBeenCalledWith(expect.stringContaining('Listening for changes failed'));
  });
});
