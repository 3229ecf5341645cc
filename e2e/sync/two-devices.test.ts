import { brokenRules } from '@leeway/core/planning/testing/hard-rules';
import { minutesShort } from '@leeway/core/planning/shortfall';
import { tonightSlots } from '@leeway/core/work/agenda';
import { removeAssignment } from '@leeway/core/work/assignment-edits';
import { planInputOf } from '@leeway/core/work/schoolwork';
import { moveSitting } from '@leeway/core/work/move-sitting';
import { streakOf } from '@leeway/core/work/streak';
import {
  assignment,
  at,
  busyWeek,
  commitment,
  onboarded,
  subject,
  zone,
} from '@leeway/core/work/testing/drafts';
import { expect, test, vi } from 'vitest';
import { clock, settle, useServer } from './devices';

const { devicesWith } = useServer();

/** Read is planned for Monday evening, and Write for Wednesday. */
const notes = [
  onboarded(),
  subject('Maths'),
  assignment('A', '2027-03-04 09:00', { steps: { Read: 40, Write: 40 } }),
];
const phoneAndTablet = (tablet = {}) => devicesWith(notes, {}, tablet);
const rename = (device, title) => device.edit([{ ...device.step('A.1').records.step, title }]);

test('a tick at 20:00 outranks the miss that the offline tablet records at midnight', async () => {
  const [phone, tablet] = await phoneAndTablet();
  clock.set('2027-03-01 20:00');
  phone.tick('A.1');
  await phone.sync();
  clock.set('2027-03-02 00:00');
  tablet.replica.catchUp();
  tablet.edit(subject('Art'));
  expect(tablet.step('A.1').misses).toHaveLength(1);

  await settle([tablet, phone]);
  for (const device of [phone, tablet]) {
    expect(device.step('A.1')).toMatchObject({ finished: true, planned: [], misses: [] });
    expect(streakOf(device.work)).toBe(1);
  }
});

test('a tablet with an old plan invents no miss for a step that the phone had moved', async () => {
  const [phone, tablet] = await phoneAndTablet();
  phone.edit(commitment('Match', '2027-03-01', '15:00', '23:00'));
  await phone.sync();
  const moved = phone.step('A.1').planned;
  clock.set('2027-03-02 07:00');
  await tablet.restart();

  await settle([tablet, phone]);
  for (const device of [phone, tablet])
    expect(device.step('A.1')).toMatchObject({ misses: [], planned: moved });
});

test('opening a tablet that slept through the ticks moves nothing', async () => {
  const [phone, tablet] = await devicesWith(busyWeek(), {}, {});
  for (const day of ['2027-03-01', '2027-03-02']) {
    clock.set(`${day} 22:00`);
    for (const { step } of tonightSlots(phone.work, phone.now)) phone.tick(step.id);
  }
  await phone.sync();
  const { ledger } = phone.work;
  clock.set('2027-03-03 07:00');
  await tablet.restart();
  expect(tablet.step('Quadraticsset.1').misses).toHaveLength(1);

  await settle([tablet, phone]);
  expect([phone.work.ledger, tablet.work.ledger]).toEqual([ledger, ledger]);
});

test.each([
  [
    'pinned to a later day',
    ({ id, planned }, phone) =>
      moveSitting(
        { step: phone.step(id), key: planned[0].key, start: at('2027-03-03 18:00') },
        zone,
      ),
  ],
  ['deleted', (_, phone) => removeAssignment(phone.work.active[0])],
])('a tablet that slept does not end the streak over work that was %s', async (_, change) => {
  const [phone, tablet] = await devicesWith(
    [...notes, assignment('B', '2027-03-20 09:00')],
    {},
    {},
  );
  const read = phone.step('A.1');
  phone.edit(
    moveSitting({ step: read, key: read.planned[0].key, start: at('2027-03-02 18:00') }, zone),
  );
  phone.tick('B.1');
  await settle([phone, tablet]);
  phone.edit(change(phone.step('A.1'), phone));
  await phone.sync();
  clock.set('2027-03-03 07:00');
  await tablet.restart();

  await settle([tablet, phone]);
  expect([streakOf(phone.work), streakOf(tablet.work)]).toEqual([1, 1]);
});

test("tonight's sitting ticked on both devices counts once, even if they disagree on its time", async () => {
  const drafts = [
    onboarded(),
    subject('Maths'),
    assignment('A', '2027-03-05 09:00', { steps: { Build: 200 } }),
  ];
  const [phone, tablet] = await devicesWith(drafts, {}, {});
  phone.edit(commitment('Match', '2027-03-01', '20:30', '21:30'));
  for (const device of [phone, tablet]) device.tick('A.1');
  await settle([phone, tablet]);
  expect(phone.step('A.1')).toMatchObject({ done: [{ minutes: 50 }], planned: { length: 3 } });
});

test('a rename on one device and a tick on the other both survive', async () => {
  const [phone, tablet] = await phoneAndTablet();
  rename(phone, 'Skim');
  tablet.tick('A.1');
  await settle([phone, tablet]);
  for (const device of [phone, tablet])
    expect(device.step('A.1')).toMatchObject({ title: 'Skim', finished: true });
});

test('assignments added offline on both merge into one legal plan, and both stop writing', async () => {
  const [phone, tablet] = await phoneAndTablet();
  phone.edit(assignment('B', '2027-03-04 09:00'));
  tablet.edit(assignment('C', '2027-03-04 09:00'));
  await settle([phone, tablet]);

  expect(tablet.work.ledger).toEqual(phone.work.ledger);
  expect(phone.work.active.map((one) => minutesShort(one))).toEqual([0, 0, 0]);
  const plan = new Map(
    phone.work.active.flatMap(({ steps }) => steps.map(({ id, planned }) => [id, planned])),
  );
  expect(brokenRules(planInputOf(phone.work, phone.now), plan)).toEqual([]);
});

test('an edit made offline yesterday reaches a device that pulled an hour ago', async () => {
  const [phone, tablet] = await phoneAndTablet();
  rename(phone, 'Skim');
  clock.set('2027-03-02 14:00');
  tablet.edit(subject('Art'));
  await tablet.sync();
  clock.set('2027-03-02 15:00');
  await phone.restart();
  await phone.sync();
  await tablet.sync();
  expect(tablet.step('A.1').title).toBe('Skim');
});

test.each([-60, 60])(
  'with a clock %d minutes out, the later edit wins either way round',
  async (skewMin) => {
    const [phone, tablet] = await phoneAndTablet({ skewMin });
    for (const [first, second] of [
      [phone, tablet],
      [tablet, phone],
    ]) {
      for (const pushOrder of [
        [first, second],
        [second, first],
      ]) {
        clock.ms += 60_000;
        rename(first, `Earlier ${clock.ms}`);
        clock.ms += 60_000;
        rename(second, `Later ${clock.ms}`);
        await settle(pushOrder);
        for (const device of [phone, tablet]) expect(device.step('A.1').title).toMatch(/^Later/);
      }
    }
  },
);

test('devices that disagree on the day, and so on the buffer day, still stop writing', async () => {
  const [phone, tablet] = await phoneAndTablet({ skewMin: 60 });
  clock.set('2027-03-01 23:30');
  phone.edit(assignment('B', '2027-03-02 23:00', { weight: 25 }));
  await settle([phone, tablet]);
  expect(tablet.work.ledger).toEqual(phone.work.ledger);
});

test('one refused record blocks nothing, is counted, and stays on the device', async () => {
  const spoil = (record) => (record.name === 'Spoiled' ? { ...record, difficulty: 9 } : record);
  const wrap = (plain) => ({
    send: (call) =>
      plain.send({ ...call, body: call.body && { records: call.body.records.map(spoil) } }),
  });
  const [phone, tablet] = await phoneAndTablet({ wrap });
  tablet.edit([...subject('Art'), ...subject('Spoiled'), ...subject('Drama')]);
  await tablet.sync();
  await phone.sync();
  expect(phone.work.subjects.map(({ name }) => name)).toEqual(['Art', 'Drama', 'Maths']);
  expect(tablet.syncer.state.getState().refusedCount).toBe(1);
  await tablet.restart();
  expect(tablet.replica.unpushedRecords).toMatchObject([{ name: 'Spoiled' }]);
});

test('a running device retries after a failure, and the other hears of it by itself', async () => {
  let failuresLeft = 0;
  const wrap = (plain) => ({
    listen: () => () => {},
    send: (call) => (failuresLeft-- > 0 ? Promise.reject(new Error('Down')) : plain.send(call)),
  });
  const [phone, tablet] = await phoneAndTablet({ wrap });
  failuresLeft = 2;
  tablet.tick('A.1');
  const stops = [phone.syncer.start(), tablet.syncer.start()];
  await vi.waitFor(() => expect(phone.step('A.1').finished).toBe(true), 30_000);
  stops.forEach((stop) => stop());
});
