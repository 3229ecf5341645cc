import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { lastingDatabase } from './testing/lasting-database';
import { subject } from './testing/sample-records';
import { spawnServer } from './testing/server-process';
import { signIn } from './testing/test-device';

function launch(settings: NodeJS.ProcessEnv) {
  const server = spawnServer(settings);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

async function expectRefusal(settings: NodeJS.ProcessEnv, words: string) {
  const { exited, output } = launch(settings);
  expect(await exited).toBe(1);
  expect(output.stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(words)]);
}

test('kill -9 amid pushes loses none that was acknowledged, and the server starts again', async () => {
  const { url, dataDir } = await lastingDatabase();
  const settings = { DATABASE_URL: url, DATA_DIR: dataDir };
  const first = launch(settings);
  const device = await signIn(await first.ready());
  const acknowledged: string[] = [];
  const pushUntilKilled = async (writer: string) => {
    for (let index = 0; index < 100; index++) {
      await device.push(subject(`${writer}${index}`));
      if (acknowledged.push(`${writer}${index}`) === 40) void first.stop('SIGKILL');
    }
  };
  await Promise.allSettled(['a', 'b', 'c'].map(pushUntilKilled));
  expect(await first.exited).toBeNull();

  const second = launch(settings);
  const returned = device.at((await second.ready()).url);
  const { records } = await returned.pull();
  expect(records.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));

  await returned.listen();
  expect(await second.stop('SIGTERM')).toBe(0);
  expect(second.output.stderr).toBe('');
  expect(first.output.stdout + first.output.stderr).not.toContain(device.token);
});

test('a data folder serves one server at a time, and a busy port is named', async () => {
  const { dataDir: DATA_DIR } = await lastingDatabase();
  const holder = launch({ DATA_DIR });
  await holder.ready();
  await expectRefusal({ DATA_DIR }, `Another Leeway server is using ${DATA_DIR}`);
  expect(await holder.stop('SIGINT')).toBe(0);

  const occupant = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void occupant.close());
  await once(occupant, 'listening');
  const PORT = String((occupant.address() as AddressInfo).port);
  await expectRefusal({ DATA_DIR, PORT }, `Port ${PORT} is in use`);
});

test('a bad setting ends the server with one line', async () => {
  await expectRefusal({ PORT: 'http' }, 'PORT: must be a whole number');
});
