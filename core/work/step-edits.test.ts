import { describe, expect, test } from 'vitest';
import { minutesIn } from '../planning/effective-minutes';
import { minutesShort } from '../planning/shortfall';
import { eveningEndFor, tonightSlots } from './agenda';
import { removed, reversalOf } from './apply-edit';
import { moveSitting } from './move-sitting';
import { finishStep, learnedPace, measureStep, putOffStep, tickSitting } from './step-edits';
import { assignment, at, commitment, onboarded, subject, windows, zone } from './testing/drafts';
import { Student } from './testing/student';

const withSteps = (steps, preferences) =>
  new Student(
    onboarded(preferences),
    subject('Maths'),
    assignment('A', '2027-03-04 09:00', { steps }),
  );

function tick(student, id, index = 0) {
  const step = student.step(id);
  return student.edit([tickSitting(step, step.planned[index], zone, student.now)]);
}

describe('ticks', () => {
  test('a tick writes one record, and undoing it puts the sitting back', () => {
    const student = withSteps({ Read: 40, Write: 40 });
    const before = student.plan('A.1');
    expect(tick(student, 'A.1').written.map(({ kind }) => kind)).toEqual(['tick']);
    expect(student.step('A.1').finished).toBe(true);
    student.edit([removed(student.step('A.1').done[0])]);
    expect(student.plan('A.1')).toEqual(before);
  });

  test('a tick ahead of time counts toward today, and frees its slot', () => {
    const student = withSteps({ Read: 40, Write: 40 });
    tick(student, 'A.2');
    expect(student.step('A.2').done[0]).toMatchObject({
      day: '2027-03-01',
      start: at('2027-03-01 14:20'),
    });
    expect(student.plan('A.2')).toEqual([]);
  });

  test('a split step is done only when all its sittings are', () => {
    const student = withSteps({ Build: 300 });
    const count = student.step('A.1').planned.length;
    expect(count).toBeGreaterThan(1);
    tick(student, 'A.1');
    expect(student.step('A.1').finished).toBe(false);
    expect(minutesIn([...student.step('A.1').planned, ...student.step('A.1').done])).toBe(300);
    while (student.step('A.1').planned.length > 0) tick(student, 'A.1');
    expect(student.work.active).toEqual([]);
  });

  test('finishing outright charges today one sitting, not the whole step', () => {
    const student = withSteps({ Build: 300 });
    const [first] = student.step('A.1').planned;
    student.edit([finishStep(student.step('A.1'), zone, student.now)]);
    expect(student.step('A.1')).toMatchObject({
      finished: true,
      planned: [],
      done: [{ minutes: first.minutes }],
    });
  });

  test('a slower pace does not reopen finished work', () => {
    const student = withSteps({ Read: 40, Write: 40 });
    tick(student, 'A.1');
    student.edit([{ kind: 'pace', id: 'Maths', factor: 2 }]);
    expect(student.step('A.1').finished).toBe(true);
    expect(minutesIn(student.step('A.2').planned)).toBe(80);
  });

  test("a row keeps its place in tonight's list when it is ticked early", () => {
    const student = new Student(
      onboarded(),
      subject('Maths'),
      assignment('A', '2027-03-02 09:00', { steps: { Read: 30, Write: 30 } }),
    );
    tick(student, 'A.2');
    expect(tonightSlots(student.work, student.now).map(({ step }) => step.title)).toEqual([
      'Read',
      'Write',
    ]);
  });

  test("tonight's list runs past midnight with the window", () => {
    const studyWindows = windows([1], '22:00', '01:00');
    const student = withSteps({ Read: 30 }, { studyWindows });
    expect(student.plan('A.1')).toEqual(['2027-03-02 00:30 +30']);
    expect(tonightSlots(student.work, student.now)).toHaveLength(1);
  });
});

describe('pins and putting off', () => {
  const pin = (student, id, when) =>
    student.edit(
      moveSitting(
        { step: student.step(id), key: student.step(id).planned[0].key, start: at(when) },
        zone,
      ),
    );

  test('a pin holds outside the windows, and grows with its step', () => {
    const student = withSteps({ Read: 40, Write: 40 });
    pin(student, 'A.1', '2027-03-02 07:00');
    student.edit([{ kind: 'pace', id: 'Maths', factor: 1.25 }]);
    expect(student.plan('A.1')).toEqual(['2027-03-02 07:00 +50']);
  });

  test('pinning a step that only partly fits does not hide its shortfall', () => {
    const student = withSteps({ Build: 600 });
    const before = minutesShort(student.work.active[0]);
    expect(before).toBeGreaterThan(0);
    pin(student, 'A.1', '2027-03-01 15:30');
    expect(minutesShort(student.work.active[0])).toBe(before);
  });

  test.each([
    ['a longer step', (step) => [{ ...step.records.step, estMin: 150 }]],
    ['a slower pace', () => [{ kind: 'pace', id: 'Maths', factor: 2 }]],
    ['a commitment on top of it', () => commitment('Swim', [4], '08:00', '08:30')],
  ])('a pin lets go when %s leaves it no room', (_, change) => {
    const student = withSteps({ Read: 40 });
    pin(student, 'A.1', '2027-03-04 08:15');
    student.edit(change(student.step('A.1')));
    expect(student.step('A.1').pinned).toBe(false);
    expect(student.plan('A.1').at(-1)).toMatch(/^2027-03-03 /);
  });

  test('"Not tonight" after midnight skips only the window that is still running', () => {
    const { work } = withSteps({ Read: 40 }, { studyWindows: windows([1, 2], '21:00', '01:00') });
    const now = at('2027-03-02 00:10');
    expect(eveningEndFor(work, at('2027-03-02 00:15'), now)).toBe(at('2027-03-02 01:00'));
    expect(eveningEndFor(work, at('2027-03-02 21:00'), now)).toBe(at('2027-03-03 01:00'));
  });

  test('a missed pin lets go, and the step can be pinned again', () => {
    const student = withSteps({ Read: 40, Write: 40 });
    pin(student, 'A.1', '2027-03-01 18:00');
    student.goTo('2027-03-02 00:00');
    expect(student.step('A.1')).toMatchObject({ pinned: false, misses: [{ day: '2027-03-01' }] });
    pin(student, 'A.1', '2027-03-02 18:00');
    expect(student.step('A.1').pinned).toBe(true);
  });

  test('"Not tonight" after the slot has passed moves the step without a miss', () => {
    const student = withSteps({ Read: 40, Write: 40 });
    student.goTo('2027-03-01 23:00');
    student.edit(putOffStep(student.step('A.1'), at('2027-03-02 00:00')));
    student.goTo('2027-03-02 08:00');
    expect(student.step('A.1').misses).toEqual([]);
    expect(student.plan('A.1')).toEqual(['2027-03-02 20:50 +40']);
  });

  test('Undo restores the whole plan', () => {
    const student = withSteps({ Read: 40, Write: 40 });
    const [before, plans] = [student.ledger, [student.plan('A.1'), student.plan('A.2')]];
    const applied = pin(student, 'A.2', '2027-03-01 18:00');
    expect(student.plan('A.1')).not.toEqual(plans[0]);
    student.edit(reversalOf(before, applied));
    expect([student.plan('A.1'), student.plan('A.2')]).toEqual(plans);
  });
});

describe('pace', () => {
  test.each([
    [1, 45, 30, 1.1],
    [1.1, 30, 30, 1.08],
    [2.4, 600, 30, 2.5],
    [0.5, 1, 100, 0.5],
  ])('from %d, %d minutes on an estimate of %d gives %d', (pace, actual, estimate, expected) => {
    expect(learnedPace(pace, actual, estimate)).toBe(expected);
  });

  test('learns from a step only once', () => {
    const student = withSteps({ Read: 30, Write: 40 });
    for (const minutes of [45, 90])
      student.edit(measureStep(student.work.active[0], student.step('A.1'), minutes));
    expect(student.work.subjects[0].paceFactor).toBe(1.1);
    expect(student.step('A.1').actualMin).toBe(90);
  });
});
