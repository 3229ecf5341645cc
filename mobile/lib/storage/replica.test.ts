import { markDone } from '@leeway/core/work/assignment-edits';
import { streakOf } from '@leeway/core/work/streak';
import {
  assignment,
  at,
  busyWeek,
  MONDAY_AFTERNOON,
  subject,
  wallClock,
} from '@leeway/core/work/testing/drafts';
import { expect, test } from 'vitest';
import format1 from '@/lib/testing/format-1.json';
import { MemoryStore } from '@/lib/testing/memory-store';
import { NewerFormatError } from './account-storage';
import { RecordShelf } from './record-shelf';
import { Replica } from './replica';

const open = (store, when = MONDAY_AFTERNOON, account = 'a') =>
  Replica.open(new RecordShelf(store, account), () => at(when) * 60_000);
const stateOf = (replica) => replica.state.getState();

async function edit(replica, drafts) {
  replica.commit(replica.preview(drafts));
  await replica.save();
}

async function stored() {
  const store = new MemoryStore();
  const replica = await open(store);
  await edit(replica, busyWeek().flat());
  return { store, replica };
}

test('records and their unpushed marks survive a restart, for their own account only', async () => {
  const { store, replica } = await stored();
  replica.acknowledge(replica.unpushedRecords.slice(0, 5), []);
  await replica.save();
  const reopened = await open(store);
  expect(stateOf(reopened).work.ledger).toEqual(stateOf(replica).work.ledger);
  expect(new Set(reopened.unpushedRecords)).toEqual(new Set(replica.unpushedRecords));
  expect(stateOf(await open(store, MONDAY_AFTERNOON, 'b')).work.ledger.size).toBe(0);
});

test('a record edited during its push stays queued', async () => {
  const { replica } = await stored();
  const pushed = replica.unpushedRecords;
  await edit(replica, subject('Maths', 4, '#000000'));
  replica.acknowledge(pushed, []);
  expect(replica.unpushedRecords).toMatchObject([{ kind: 'subject', color: '#000000' }]);
});

test('a failed write is shown, and the next one stores everything', async () => {
  const { store, replica } = await stored();
  store.full = true;
  await edit(replica, subject('Art'));
  expect(stateOf(replica).saveFailed).toBe(true);
  store.full = false;
  await replica.save();
  expect(stateOf(replica).saveFailed).toBe(false);
  expect(stateOf(await open(store)).work.subjects.map(({ name }) => name)).toContain('Art');
});

test.each(['{"format":1,"val', '{"format":1,"value":{"pushed":[{"kind":"step"}],"unpushed":[]}}'])(
  'an unreadable value is set aside and reported, and the next pull starts over: %s',
  async (damaged) => {
    const { store, replica } = await stored();
    replica.receive([], 77, 0);
    await replica.save();
    store.values.set('leeway/a/records/assignment.Macbethessay', damaged);

    const reopened = await open(store);
    await reopened.save();
    expect(stateOf(reopened)).toMatchObject({ setAsideCount: 1, work: { active: { length: 3 } } });
    expect([...store.values.values()]).toContain(damaged);
    expect((await open(store)).since).toBe(0);
  },
);

test('data from a newer release is left untouched', async () => {
  const { store } = await stored();
  store.values.set('leeway/a/records/subject', '{"format":2,"value":[]}');
  const before = new Map(store.values);
  await expect(open(store)).rejects.toThrow(NewerFormatError);
  expect(store.values).toEqual(before);
});

test('old finished work is read after the start, and an edit made before then loses none of it', async () => {
  const { store, replica } = await stored();
  await edit(
    replica,
    stateOf(replica).work.active.flatMap((one) => markDone(one, at(MONDAY_AFTERNOON))),
  );
  await (await open(store, '2027-05-01 09:00')).save();

  const later = await open(store, '2027-05-01 09:00');
  expect(stateOf(later)).toMatchObject({ complete: false, work: { assignments: [] } });
  await edit(later, [
    {
      kind: 'step',
      id: 'extra',
      assignmentId: 'Macbethessay',
      order: 9,
      title: 'Print',
      estMin: 5,
    },
    ...assignment('New', '2027-05-05 09:00'),
  ]);
  const again = await open(store, '2027-05-01 09:00');
  await again.save();
  expect(stateOf(again).work.assignments.map(({ steps }) => steps.length)).toEqual([2, 4, 4, 6, 4]);
});

test('format 1 opens whole', async () => {
  const store = new MemoryStore(format1);
  const replica = await open(store, '2027-03-02 20:00');
  await replica.save();
  const { work, setAsideCount, unpushedCount } = stateOf(replica);
  const kinds = new Set(
    [...work.ledger.values()].flatMap((folder) => [...folder.values()].map(({ kind }) => kind)),
  );
  expect([setAsideCount, kinds.size, replica.since]).toEqual([0, 17, 1234]);
  expect(unpushedCount).toBeGreaterThan(0);
  expect(work.preferences).toMatchObject({
    timeZone: 'America/New_York',
    dailyCapMin: 200,
    onboarded: true,
  });
  expect(work.subjects).toMatchObject([{ name: 'English', difficulty: 3, paceFactor: 0.98 }]);
  expect(work.commitments).toMatchObject([{ title: 'Swim practice', skipDates: ['2027-03-03'] }]);
  expect(work.assignments.map(({ title, finished }) => [title, finished])).toEqual([
    ['Spelling', true],
    ['Macbeth essay', false],
  ]);
  const [research, outline, , , proofread] = work.active[0].steps;
  expect(research).toMatchObject({
    finished: true,
    actualMin: 45,
    misses: [{ day: '2027-03-01' }],
    sessions: [{ focusMin: 45 }],
  });
  expect(wallClock(outline.notBefore)).toBe('2027-03-03 00:00');
  expect([proofread.pinned, wallClock(proofread.planned[0].start)]).toEqual([
    true,
    '2027-03-08 21:00',
  ]);
  expect(streakOf(work)).toBe(1);
});
