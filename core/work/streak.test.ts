import { expect, test } from 'vitest';
import { withRecords } from '../records/ledger';
import { tonightSlots } from './agenda';
import { markDone, removeAssignment } from './assignment-edits';
import { nudgeAt } from './nudge';
import { summarizeForParent } from './parent-summary';
import { tickSitting } from './step-edits';
import { streakOf } from './streak';
import {
  assignment,
  at,
  commitment,
  gradeCategory,
  onboarded,
  subject,
  zone,
} from './testing/drafts';
import { Student } from './testing/student';

/** One half-hour sitting on the eve of each due date. */
const dueOn = (...days) =>
  new Student(
    onboarded(),
    subject('Maths'),
    ...days.map((day) =>
      assignment(`Due ${day}`, `2027-03-0${day} 09:00`, { steps: { Read: 30 } }),
    ),
  );

function work(student, when) {
  student.goTo(when);
  student.edit(
    tonightSlots(student.work, student.now).map((slot) =>
      tickSitting(slot.step, slot, zone, student.now),
    ),
  );
}

test('days with a tick add up, and an empty day between them changes nothing', () => {
  const student = dueOn(2, 4);
  work(student, '2027-03-01 22:00');
  work(student, '2027-03-03 22:00');
  student.edit(removeAssignment(student.work.assignments[0]));
  student.goTo('2027-03-08 08:00');
  expect(streakOf(student.work)).toBe(2);
});

test('a day with a miss and no tick ends the streak, but only at midnight', () => {
  const student = dueOn(2, 3, 4);
  work(student, '2027-03-01 22:00');
  student.goTo('2027-03-02 23:59');
  expect(streakOf(student.work)).toBe(1);
  student.goTo('2027-03-03 00:00');
  expect(streakOf(student.work)).toBe(0);
  work(student, '2027-03-03 22:00');
  expect(streakOf(student.work)).toBe(1);
});

test('a miss recorded after its assignment was deleted elsewhere does not count', () => {
  const student = dueOn(2, 3);
  work(student, '2027-03-01 22:00');
  const deletion = {
    ...student.work.active[0].records.assignment,
    deleted: true,
    updatedAt: student.now * 60_000,
  };
  student.goTo('2027-03-04 08:00');
  student.ledger = withRecords(student.ledger, [deletion]);
  expect(streakOf(student.work)).toBe(1);
});

test('the nudge counts evenings with free time, and never says "plenty" while work is short', () => {
  const student = dueOn(5);
  student.edit(commitment('Match', '2027-03-02', '15:00', '22:00'));
  expect(nudgeAt(student.work, student.now)).toEqual({
    tone: 'plenty',
    title: 'Due 5',
    evenings: 3,
  });
  student.edit(assignment('Huge', '2027-03-06 09:00', { steps: { Build: 600, More: 600 } }));
  expect(nudgeAt(student.work, student.now)).toMatchObject({ tone: 'short', title: 'Huge' });
  expect(nudgeAt(student.work, at('2027-03-07 16:00'))).toBeUndefined();
});

test("a parent sees today's plan even if the student's app last ran yesterday", () => {
  const student = new Student(
    onboarded(),
    subject('Maths'),
    gradeCategory('Maths', 'Tests', 100, [90]),
    assignment('A', '2027-03-04 09:00', { steps: { Read: 40, Write: 40 } }),
  );
  expect(summarizeForParent(student.records, at('2027-03-02 18:00'))).toMatchObject({
    today: '2027-03-02',
    steps: [{ title: 'Read', done: false }],
    weekCompletionPct: 0,
    upcoming: [{ title: 'A' }],
    grades: null,
  });
});

test('a parent sees work that is past due, and work marked done counts toward the week', () => {
  const student = dueOn(2, 9);
  student.goTo('2027-03-03 18:00');
  student.edit(markDone(student.work.active[1], student.now));
  expect(summarizeForParent(student.records, student.now)).toMatchObject({
    weekCompletionPct: 50,
    upcoming: [{ title: 'Due 2' }],
  });
});

test("an evening's last minute is not an evening", () => {
  expect(nudgeAt(dueOn(3).work, at('2027-03-01 21:29'))).toMatchObject({
    tone: 'steady',
    evenings: 1,
  });
});
