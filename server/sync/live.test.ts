import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { subject } from '../testing/sample-records';
import { serverForSuite } from '../testing/server-for-suite';
import { startTestServer } from '../testing/start-test-server';
import { LiveSocket, signIn, type TestDevice } from '../testing/test-device';
import { startFamily } from '../testing/test-family';

const server = await serverForSuite();

/** Announcements keep their order, so by the time a sign-out closes the socket it has heard all. */
async function pullsInAll(device: TestDevice, live: LiveSocket): Promise<number> {
  await device.call('POST /auth/sign-out');
  await live.closed;
  return live.pulls;
}

test("a push reaches the account's other devices, unless it changes nothing", async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, 'student', phone.user.email);
  const stranger = await signIn(server);
  const [tabletLive, strangerLive] = [await tablet.listen(), await stranger.listen()];

  await phone.push(subject('bio'));
  await phone.push(subject('bio'));
  await phone.push(subject('bio', { updatedAt: 1 }));

  expect(await pullsInAll(tablet, tabletLive)).toBe(2);
  expect(await pullsInAll(stranger, strangerLive)).toBe(1);
});

test('a parent hears of a student from joining to leaving, and a sibling does not', async () => {
  const [student, sibling] = [await signIn(server), await signIn(server)];
  const { parent, join } = await startFamily(server, sibling);
  const [parentLive, siblingLive] = [await parent.listen(), await sibling.listen()];

  await join(student);
  await student.push(subject('bio'));
  await student.call('POST /family/leave');
  await student.push(subject('art'));

  expect(await pullsInAll(parent, parentLive)).toBe(4);
  expect(await pullsInAll(sibling, siblingLive)).toBe(1);
});

test("a student hears of the parent's downgrade, and of being removed", async () => {
  const student = await signIn(server);
  const { parent, pathOf } = await startFamily(server, student);
  const live = await student.listen();
  await parent.call('PUT /me/plan', { plan: 'free' });
  await parent.call(`DELETE ${pathOf(student)}`);
  expect(await pullsInAll(student, live)).toBe(3);
});

test.each(['{"token":"unknown"}', '{"token":5}', 'not json', ''])(
  'the greeting %j closes the socket with 4401',
  async (greeting) => {
    expect(await new LiveSocket(server.url, greeting).closed).toBe('4401 signed-out');
  },
);

test('an oversized greeting closes the socket', async () => {
  expect(await new LiveSocket(server.url, 'x'.repeat(2000)).closed).toMatch(/^100[69]$/);
});

test('a socket that never greets, or stops answering pings, is dropped', async () => {
  const impatient = await startTestServer({ liveTimes: { tokenWaitMs: 500, pingEveryMs: 1000 } });
  onTestFinished(impatient.close);
  const device = await signIn(impatient);
  const [healthy, dead] = [await device.listen(), await device.listen({ autoPong: false })];

  expect(await new LiveSocket(impatient.url).closed).toBe('4408');
  expect(await dead.closed).toBe('1006');
  await once(healthy.socket, 'ping');
  expect(healthy.socket.readyState).toBe(healthy.socket.OPEN);
});
