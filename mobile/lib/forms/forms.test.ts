import { at, busyWeek, MONDAY_AFTERNOON, zone } from '@leeway/core/work/testing/drafts';
import { Student } from '@leeway/core/work/testing/student';
import { describe, expect, test } from 'vitest';
import { assignmentSchema, blankAssignment, withSteps, withTotal } from './assignment-form';
import { blankCommitment, commitmentDrafts, commitmentSchema } from './commitment-form';
import { scoreSchema } from './grade-forms';
import { scanReviewSchema, scanReviewValues } from './scan-review-form';
import { blankSubject, subjectSchema } from './subject-form';
import { readMinutes, typedWeight } from './typed-input';

const now = at(MONDAY_AFTERNOON);
const { work } = new Student(...busyWeek());
const errorsOf = (schema, values) =>
  Object.fromEntries(
    schema.safeParse(values).error?.issues.map(({ path, message }) => [path.join('.'), message]) ??
      [],
  );

describe('typed numbers', () => {
  test.each([
    ['25', 25],
    ['25%', 25],
    [' 25 % ', 25],
    ['%25', 25],
    ['12,5', 12.5],
    ['12.5%', 12.5],
    ['.5', 0.5],
    ['２５', 25],
    ['', 0],
  ])('the weight "%s" is %d', (text, value) => expect(typedWeight.parse(text)).toBe(value));

  test.each(['101', '-5', 'a quarter', '1e1', '0x10', '2 5', '2%5', '1,000', '%'])(
    '"%s" is no weight',
    (text) => {
      expect(typedWeight.safeParse(text).error.issues[0].message).toMatch(/0 to 100/);
    },
  );

  test.each([
    ['90', 90],
    ['90 MIN', 90],
    ['45 minutes', 45],
    ['2h', 120],
    ['1,5 hours', 90],
    ['1h 30m', 90],
    ['1:30', 90],
    ['soon', undefined],
    ['', undefined],
    ['1 30', undefined],
  ])('"%s" is %s minutes', (text, minutes) => expect(readMinutes(text)).toBe(minutes));
});

describe('the assignment form', () => {
  const valid = {
    ...blankAssignment(work),
    title: ' Lab \n report ',
    subjectId: 'Maths',
    dueDay: '2027-03-05',
  };
  const schema = assignmentSchema(zone, now);

  test("gives clean details in the student's zone", () => {
    expect(schema.parse(valid)).toMatchObject({
      title: 'Lab report',
      dueAt: at('2027-03-05 09:00'),
      gradeWeightPct: 0,
    });
  });

  test.each([
    [{ title: 'x'.repeat(81) }, 'title', 'Keep it to 80 characters.'],
    [{ subjectId: '' }, 'subjectId', 'Pick a subject.'],
    [{ dueDay: '' }, 'dueDay', 'Pick a day.'],
    [{ dueTime: '' }, 'dueTime', 'Pick a time.'],
    [{ dueDay: '2032-03-02' }, 'dueDay', 'Pick a date within 5 years.'],
    [{ total: '10' }, 'total', 'Enter minutes from 20 to 2400.'],
    [
      withSteps([{ id: 's', title: 'Skim', estMin: '4' }]),
      'steps.0.estMin',
      'Enter minutes from 5 to 600.',
    ],
  ])('refuses %j at its field', (change, path, message) => {
    expect(errorsOf(schema, { ...valid, ...change })).toEqual({ [path]: message });
  });

  test('lets past-due work be edited without a new date', () => {
    const past = { ...valid, dueDay: '2027-02-20' };
    expect(Object.keys(errorsOf(schema, past))).toEqual(['dueDay']);
    expect(errorsOf(assignmentSchema(zone, now, at('2027-02-20 09:00')), past)).toEqual({});
  });

  test('scales the steps to a new total', () => {
    expect(withTotal('240', valid.steps).steps.map(({ estMin }) => estMin)).toEqual([
      '20',
      '100',
      '100',
      '20',
    ]);
    expect(withTotal('2', valid.steps)).toEqual({ total: '2' });
  });
});

test('a subject name is taken whatever its case', () => {
  expect(
    errorsOf(subjectSchema(work.subjects), { ...blankSubject(work.subjects), name: ' maths' }),
  ).toEqual({ name: 'You already have a subject with this name.' });
});

test('a commitment takes its kind as its title, and un-skipping removes the skip', () => {
  const blank = blankCommitment('2027-03-01');
  expect(errorsOf(commitmentSchema, blank)).toEqual({ weekdays: 'Pick at least one day.' });
  const result = commitmentSchema.parse({ ...blank, weekdays: [3, 1], skipDates: ['2027-03-08'] });
  expect(commitmentDrafts(result, { skipDates: ['2027-03-03'] })).toMatchObject([
    { title: 'Practice', weekdays: [1, 3] },
    { date: '2027-03-08' },
    { date: '2027-03-03', deleted: true },
  ]);
});

test('a score may pass its maximum, which may not be 0', () => {
  const score = { categoryId: 'c', title: '', score: '10,5', maxScore: '10' };
  expect(scoreSchema.parse(score)).toMatchObject({ score: 10.5, maxScore: 10 });
  expect(Object.keys(errorsOf(scoreSchema, { ...score, maxScore: '0' }))).toEqual(['maxScore']);
});

test('scanned items that are past or already there start unticked, and only ticked ones are checked', () => {
  const found = [
    ['Old quiz', '2027-02-01'],
    ['MACBETH ESSAY', '2027-03-09'],
    ['Oral', '2027-03-01'],
  ].map(([title, dueDate]) => ({ title, dueDate, weightPct: null, templateId: 'essay' }));
  const values = { ...scanReviewValues(found, work, now), subjectId: 'Maths' };
  expect(values.items.map(({ caution }) => caution)).toEqual(['past', 'imported', undefined]);
  expect(scanReviewSchema(zone, now).parse(values)).toMatchObject([
    { title: 'Oral', source: 'scan', dueAt: at('2027-03-01 23:59'), steps: { length: 5 } },
  ]);
  values.items[0].wanted = true;
  expect(Object.keys(errorsOf(scanReviewSchema(zone, now), values))).toEqual(['items.0.dueDay']);
});
