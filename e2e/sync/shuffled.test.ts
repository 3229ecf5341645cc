import { brokenRules } from '@leeway/core/planning/testing/hard-rules';
import { heldVersion } from '@leeway/core/records/ledger';
import { keyOf } from '@leeway/core/records/schema';
import { removed } from '@leeway/core/work/apply-edit';
import { removeAssignment } from '@leeway/core/work/assignment-edits';
import { setPreferences } from '@leeway/core/work/preferences';
import { planInputOf } from '@leeway/core/work/schoolwork';
import { moveSitting } from '@leeway/core/work/move-sitting';
import { putOffStep, tickSitting } from '@leeway/core/work/step-edits';
import {
  assignment,
  busyWeek,
  commitment,
  MONDAY_AFTERNOON,
  zone,
} from '@leeway/core/work/testing/drafts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clock, settle, useServer } from './devices';

const { devicesWith } = useServer();

const nth = (items, n) => items[n % items.length];

function onPlannedStep(act) {
  return (device, n) => {
    const step = nth(
      device.work.active.flatMap(({ steps }) => steps).filter(({ planned }) => planned.length > 0),
      n,
    );
    return step ? act(step, device, n) : [];
  };
}

const EDITS = {
  add: ({ now }, n) =>
    assignment(`New ${n}`, now + (1 + (n % 6)) * 1440, { weight: n % 3 ? 5 : 25 }),
  remove: ({ work }, n) => (work.active.length > 0 ? removeAssignment(nth(work.active, n)) : []),
  commit: (_, n) => commitment(`Club ${n % 3}`, [n % 7], '19:30', '21:00'),
  cap: (_, n) => setPreferences({ dailyCapMin: 90 + (n % 5) * 30 }),
  untick: ({ work }, n) =>
    [
      nth(
        work.assignments.flatMap(({ steps }) => steps.flatMap(({ done }) => done)),
        n,
      ) ?? [],
    ]
      .flat()
      .map(removed),
  tick: onPlannedStep((step, { work, now }) => [
    tickSitting(step, step.planned[0], work.zone, now),
  ]),
  resize: onPlannedStep((step, _, n) => [{ ...step.records.step, estMin: 20 + (n % 9) * 10 }]),
  putOff: onPlannedStep((step, { work, now }) => putOffStep(step, work.zone.midnightOf(now, 1))),
  pin: onPlannedStep((step) =>
    moveSitting({ step, key: step.planned[0].key, start: step.planned[0].start - 5 }, zone),
  ),
};

const FATES = ['arrives', 'lost', 'reply-lost', 'repeated', 'held-back'];

const events = fc.array(
  fc.record({
    who: fc.nat(2),
    what: fc.constantFrom(
      ...Object.keys(EDITS),
      'sync',
      'sync',
      'sync',
      'sync',
      'restart',
      'wait',
      'release',
    ),
    n: fc.nat(999),
    fates: fc.array(fc.constantFrom(...FATES), { maxLength: 2 }),
  }),
  { minLength: 20, maxLength: 50 },
);

/** A network that loses, repeats and delays requests as `fates` says. */
function unreliableNetwork() {
  const network = { fates: [], held: [] };
  network.wrap = (plain) => ({
    async send(call) {
      const fate = network.fates.shift() ?? 'arrives';
      if (fate === 'held-back' || fate === 'repeated') network.held.push(() => plain.send(call));
      if (fate === 'reply-lost') await plain.send(call);
      if (fate === 'arrives' || fate === 'repeated') return plain.send(call);
      throw new Error('No reply');
    },
  });
  return network;
}

test('three devices with shuffled, repeated and dropped requests end up equal, losing no last edit', async () => {
  const property = fc.asyncProperty(events, async (script) => {
    clock.set(MONDAY_AFTERNOON);
    const network = unreliableNetwork();
    const devices = await devicesWith(
      busyWeek(),
      ...[0, -60, 45].map((skewMin) => ({ skewMin, wrap: network.wrap })),
    );
    const lastEdits = new Map();

    for (const { who, what, n, fates } of script) {
      const device = devices[who];
      clock.ms += 5000;
      network.fates = [...fates];
      if (what === 'sync') await device.sync().catch(() => {});
      else if (what === 'restart') await device.restart();
      else if (what === 'wait') clock.ms += n * 60_000;
      else if (what === 'release')
        await network.held.splice(n % (network.held.length || 1), 1)[0]?.();
      else {
        const applied = device.replica.preview(EDITS[what](device, n));
        device.replica.commit(applied);
        for (const record of applied.written)
          if (record.kind !== 'placement') lastEdits.set(keyOf(record), record);
      }
    }

    network.fates = [];
    await settle(devices);
    // By noon the wrong clocks agree on the day, and so on what a legal plan is.
    clock.set(`${devices[0].work.zone.dayOf(devices[0].now + 1440)} 12:00`);
    for (const device of devices) device.replica.catchUp();
    await settle(devices);
    for (const late of network.held.reverse()) await late();
    await settle(devices);

    const [{ work, now }, ...others] = devices;
    for (const other of others) expect(other.work.ledger).toEqual(work.ledger);
    for (const record of lastEdits.values())
      expect(heldVersion(work.ledger, record)).toEqual({
        ...record,
        updatedAt: expect.any(Number),
      });
    const plan = new Map(
      work.active.flatMap(({ steps }) => steps.map(({ id, planned }) => [id, planned])),
    );
    expect(brokenRules(planInputOf(work, now), plan)).toEqual([]);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 25 });
});
