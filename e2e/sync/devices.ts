import { findStep } from '@leeway/core/work/schoolwork';
import { tickSitting } from '@leeway/core/work/step-edits';
import { at, MONDAY_AFTERNOON } from '@leeway/core/work/testing/drafts';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { WebSocket } from 'ws';
import { Backend } from '@/lib/api/backend';
import { httpTransport } from '@/lib/api/http-transport';
import { RecordShelf } from '@/lib/storage/record-shelf';
import { Replica } from '@/lib/storage/replica';
import { Syncer } from '@/lib/sync/syncer';
import { MemoryStore } from '@/lib/testing/memory-store';
import { startTestServer } from '../../server/testing/start-test-server';

// Node 20 has none of its own.
vi.stubGlobal('WebSocket', WebSocket);

/** True time. It creeps on at each reading, so that no two edits share a moment by accident. */
export const clock = {
  ms: 0,
  read: () => (clock.ms += 1),
  set: (when) => (clock.ms = at(when) * 60_000),
};

/** The app's own store and sync client, without screens. */
class Device {
  store = new MemoryStore();

  constructor(transport, token, skewMin) {
    this.backend = new Backend(transport, token);
    this.nowMs = () => clock.read() + skewMin * 60_000;
  }

  async restart() {
    await this.replica?.save();
    this.replica = await Replica.open(new RecordShelf(this.store, 'account'), this.nowMs);
    this.syncer = new Syncer(this.replica, this.backend, () => {}, this.nowMs);
    await this.replica.save();
  }

  get work() {
    return this.replica.state.getState().work;
  }

  get now() {
    return Math.floor(this.nowMs() / 60_000);
  }

  step = (id) => findStep(this.work, id).step;
  edit = (drafts) => this.replica.commit(this.replica.preview(drafts));
  sync = () => this.syncer.exchange();
  tick = (id) =>
    this.edit([tickSitting(this.step(id), this.step(id).planned[0], this.work.zone, this.now)]);
}

/** Starts the real server for a test file, and returns ways to make accounts and devices on it. */
export function useServer() {
  let server;
  let accounts = 0;
  beforeAll(async () => {
    server = await startTestServer({ now: clock.read });
  });
  afterAll(() => server.close());
  beforeEach(() => void clock.set(MONDAY_AFTERNOON));

  const transport = () => httpTransport(server.url);

  async function signIn(role = 'student') {
    const email = `person${(accounts += 1)}@example.com`;
    const visitor = new Backend(transport());
    await visitor.requestCode(email);
    return (await visitor.verifyCode({ email, code: server.codeFor(email), role })).token;
  }

  /** One account on several devices, all in step. Each option is a device's `{ skewMin, wrap }`. */
  async function devicesWith(drafts, ...options) {
    const token = await signIn();
    const devices = options.map(
      ({ skewMin = 0, wrap = (plain) => plain }) => new Device(wrap(transport()), token, skewMin),
    );
    for (const device of devices) await device.restart();
    await devices[0].sync();
    devices[0].edit(drafts.flat());
    await settle(devices);
    return devices;
  }

  return { transport, signIn, devicesWith };
}

const MOST_ROUNDS = 12;

/** Syncs in turn until a whole round writes nothing. Throws if the devices keep answering each other. */
export async function settle(devices) {
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    let wrote = false;
    for (const device of devices) {
      const { ledger } = device.work;
      wrote ||= device.replica.unpushedRecords.length > 0;
      await device.sync();
      wrote ||= device.work.ledger !== ledger;
    }
    if (!wrote) return;
  }
  throw new Error('The devices did not stop writing');
}
