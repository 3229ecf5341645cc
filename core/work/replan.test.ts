import { expect, test } from 'vitest';
import { rebase } from './apply-edit';
import { markDone, reopenAssignment, saveAssignment } from './assignment-edits';
import { outlookOf } from './outlook';
import { sideEffectsOf } from './side-effects';
import { moveSitting } from './move-sitting';
import { releaseBuffer } from './step-edits';
import { assignment, at, busyWeek, commitment, onboarded, subject, zone } from './testing/drafts';
import { Student } from './testing/student';

const withWork = (due, options) =>
  new Student(
    onboarded(),
    subject('Maths'),
    assignment('A', due, { steps: { Read: 40, Write: 40 }, ...options }),
  );

function change(student, details) {
  const [{ records, steps }] = student.work.assignments;
  const kept = steps.map(({ id, title, estMin }) => ({ id, title, estMin }));
  return student.edit(
    saveAssignment(student.work, { ...records.assignment, steps: kept, ...details }),
  );
}

test('passing time within a day writes nothing', () => {
  const student = new Student(...busyWeek());
  for (const time of ['16:03', '19:47', '23:59'])
    expect(student.goTo(`2027-03-01 ${time}`).written).toEqual([]);
});

test('after a month away each lapsed sitting is missed once, and the work is planned again', () => {
  const student = withWork('2027-03-04 09:00');
  student.goTo('2027-04-05 08:00');
  expect(student.work.active[0].steps.map(({ misses }) => misses.map(({ day }) => day))).toEqual([
    ['2027-03-01'],
    ['2027-03-03'],
  ]);
  expect(student.goTo('2027-04-06 08:00').written).toEqual([]);
  change(student, { dueAt: at('2027-04-09 09:00') });
  expect(student.plan('A.2')).toEqual(['2027-04-08 20:50 +40']);
});

test('a new weight lays the assignment out afresh, and a new title moves nothing', () => {
  const student = withWork('2027-03-12 09:00');
  expect(change(student, { title: 'Renamed' }).written.map(({ kind }) => kind)).toEqual([
    'assignment',
  ]);
  expect(student.plan('A.1')).toEqual(['2027-03-09 20:50 +40']);
  change(student, { gradeWeightPct: 20 });
  expect(student.plan('A.1')).toEqual(['2027-03-07 20:50 +40']);
});

test('an earlier due date lets go of a pin beyond it and takes the buffer day back', () => {
  const student = withWork('2027-03-12 23:00', { weight: 30 });
  const write = student.step('A.2');
  student.edit([
    releaseBuffer('A'),
    ...moveSitting({ step: write, key: write.planned[0].key, start: at('2027-03-10 18:00') }, zone),
  ]);
  change(student, { dueAt: at('2027-03-10 23:00') });
  expect(student.step('A.2').pinned).toBe(false);
  expect(student.plan('A.2')).toEqual(['2027-03-09 20:50 +40']);
});

test('work marked done and later reopened was not missed in between', () => {
  const student = withWork('2027-03-12 09:00');
  student.edit(markDone(student.work.active[0], student.now));
  student.goTo('2027-03-11 08:00');
  student.edit(reopenAssignment(student.work.assignments[0]));
  expect(student.work.active[0].steps.flatMap(({ misses }) => misses)).toEqual([]);
  expect(outlookOf(student.work.active[0], zone, student.now)).toMatchObject({
    standing: 'fits',
    evenings: 1,
  });
});

test('a blocked runway starts early, and the outlook says by how much', () => {
  const away = ['2027-03-09', '2027-03-10', '2027-03-11'].flatMap((day) =>
    commitment(`Trip ${day}`, day, '00:00', '00:00'),
  );
  const student = withWork('2027-03-12 09:00');
  const before = student.work;
  student.edit(away);
  expect(outlookOf(student.work.active[0], zone, student.now)).toMatchObject({
    standing: 'fits',
    earlyDays: 1,
  });
  expect(
    sideEffectsOf(before, student.work, student.now).moved.map(({ step }) => step.title),
  ).toEqual(['Read', 'Write']);
});

test('a step added to work marked done reopens it', () => {
  const student = withWork('2027-03-12 09:00');
  student.edit(markDone(student.work.active[0], student.now));
  change(student, { steps: [{ id: 'extra', title: 'Print', estMin: 30 }] });
  expect(student.plan('extra')).toEqual(['2027-03-11 21:00 +30']);
});

test("an open form's save keeps a field that was changed elsewhere in the meantime", () => {
  const student = withWork('2027-03-12 09:00');
  const [atOpen, { records }] = [student.ledger, student.work.active[0]];
  change(student, { dueAt: at('2027-03-15 09:00') });
  student.edit(rebase([{ ...records.assignment, title: 'Renamed' }], atOpen, student.ledger));
  expect(student.work.active[0]).toMatchObject({ title: 'Renamed', dueAt: at('2027-03-15 09:00') });
});

test('a close due date gets the gentle note, but a runway that was let slip does not', () => {
  const [close, slipped] = [withWork('2027-03-03 09:00'), withWork('2027-03-04 09:00')];
  slipped.goTo('2027-03-02 08:00');
  const notes = [close, slipped].map(
    ({ work, now }) => outlookOf(work.active[0], zone, now).compressed,
  );
  expect(notes).toEqual([true, false]);
});
