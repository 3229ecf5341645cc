import { reversalOf } from '@leeway/core/work/apply-edit';
import { tickSitting } from '@leeway/core/work/step-edits';
import { assignment, onboarded, subject, zone } from '@leeway/core/work/testing/drafts';
import { Student } from '@leeway/core/work/testing/student';
import { expect, test } from 'vitest';
import { finishInStudyMode, minutesWorked, sessionOf } from './study-records';
import {
  focusMinutes,
  msLeftInPhase,
  pauseTimer,
  phaseEnds,
  resumeTimer,
  skipBreak,
  startTimer,
  timerAt,
} from './study-timer';

const MIN = 60_000;
const started = startTimer('A.1', 25, 5, 0);

test('ten minutes into a 25, a stored timer has 15 left', () => {
  expect(msLeftInPhase(timerAt(JSON.parse(JSON.stringify(started)), 10 * MIN))).toBe(15 * MIN);
});

test('pauses and breaks are not work', () => {
  expect(timerAt(started, 45 * MIN)).toMatchObject({
    phase: 'focus',
    pomodoros: 1,
    focusMs: 40 * MIN,
  });
  const resumed = resumeTimer(pauseTimer(started, 10 * MIN), 60 * MIN);
  expect(focusMinutes(timerAt(resumed, 70 * MIN))).toBe(20);
  expect(timerAt(skipBreak(started, 26 * MIN), 36 * MIN)).toMatchObject({
    phase: 'focus',
    focusMs: 35 * MIN,
  });
});

test('a timer left on overnight stops after four rounds, each with its reminder', () => {
  expect(timerAt(started, 600 * MIN)).toMatchObject({ runningSinceMs: null, focusMs: 100 * MIN });
  expect(phaseEnds(started, 26 * MIN).map(({ atMs }) => atMs / MIN)).toEqual([
    30, 55, 60, 85, 90, 115,
  ]);
  expect(phaseEnds(pauseTimer(started, MIN), MIN)).toEqual([]);
});

test('a clock set back does not take work away', () => {
  expect(timerAt(started, -30 * MIN).focusMs).toBe(0);
});

test("minutes add up over a split step's sittings, and the pace learns from the total", () => {
  const student = new Student(
    onboarded(),
    subject('Maths'),
    assignment('A', '2027-03-04 09:00', { steps: { Build: 150 } }),
  );
  const timerFor = (minutes) =>
    pauseTimer(startTimer('A.1', 50, 5, student.now * MIN), (student.now + minutes) * MIN);
  const tickNext = () =>
    tickSitting(student.step('A.1'), student.step('A.1').planned[0], zone, student.now);
  expect(minutesWorked(student.step('A.1'), timerFor(0), zone)).toBe(0);

  student.edit([...sessionOf(student.step('A.1'), timerFor(40), student.now * MIN), tickNext()]);
  student.goTo('2027-03-02 18:00');
  const untimed = tickNext();
  student.edit([untimed]);
  student.goTo('2027-03-03 18:00');
  expect(minutesWorked(student.step('A.1'), timerFor(30), zone)).toBe(70 + untimed.minutes);

  const found = { assignment: student.work.assignments[0], step: student.step('A.1') };
  const before = student.ledger;
  const finished = student.edit(
    finishInStudyMode(found, timerFor(30), 300, zone, student.now * MIN),
  );
  expect(student.step('A.1')).toMatchObject({ finished: true, actualMin: 300 });
  expect(student.work.subjects[0].paceFactor).toBe(1.2);

  student.edit(reversalOf(before, finished));
  expect(student.work.subjects[0].paceFactor).toBe(1);
  expect(student.step('A.1')).toMatchObject({
    finished: false,
    sessions: [{ focusMin: 40 }, { focusMin: 30 }],
  });
});
