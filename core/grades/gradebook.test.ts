import { expect, test } from 'vitest';
import { gradeCategory, subject } from '../work/testing/drafts';
import { Student } from '../work/testing/student';
import { gradePoints, readGradebook, shownPercent } from './gradebook';

function gradebook(drafts, whatIf) {
  const { ledger, subjects } = new Student(...drafts).work;
  return readGradebook(ledger, subjects, whatIf);
}

test.each([
  [104, 4],
  [93, 4],
  [92.99, 3.7],
  [90, 3.7],
  [87, 3.3],
  [83, 3],
  [80, 2.7],
  [77, 2.3],
  [73, 2],
  [70, 1.7],
  [67, 1.3],
  [60, 1],
  [59.9, 0],
])('%d%% is %d points', (percent, points) => expect(gradePoints(percent)).toBe(points));

test('exactly 93 is 4.0 whatever the weights, and 92.96 does not read as 93', () => {
  for (let weight = 0.1; weight < 100; weight += 3.3) {
    const { gpa } = gradebook([
      subject('Maths'),
      gradeCategory('Maths', 'Tests', weight, [93]),
      gradeCategory('Maths', 'Labs', 100 - weight, [92.9, 93.1]),
    ]);
    expect(gpa).toBe(4);
  }
  expect([shownPercent(92.96), shownPercent(92.99999999999999)]).toEqual([92.9, 93]);
});

test('empty categories and subjects are left out', () => {
  const { subjects, gpa } = gradebook([
    subject('Art'),
    subject('Maths'),
    gradeCategory('Maths', 'Tests', 60, [80]),
    gradeCategory('Maths', 'Homework', 40, []),
  ]);
  expect(subjects.map(({ percent }) => percent)).toEqual([undefined, 80]);
  expect(gpa).toBe(2.7);
});

test('a category is points earned over points possible, extra credit included', () => {
  const whatIf = { categoryId: 'MathsTests', score: 12, maxScore: 10 };
  const { subjects } = gradebook(
    [subject('Maths'), gradeCategory('Maths', 'Tests', 100, [76])],
    whatIf,
  );
  expect(subjects[0].percent).toBeCloseTo(80);
  expect(subjects[0].categories[0].entries).toHaveLength(1);
});

test('the GPA is weighted by credits, and a zero counts', () => {
  const heavy = subject('Maths').map((draft) => ({ ...draft, credits: 3 }));
  expect(
    gradebook([
      heavy,
      subject('Art'),
      gradeCategory('Maths', 'Tests', 100, [95]),
      gradeCategory('Art', 'Tests', 100, [0]),
    ]).gpa,
  ).toBe(3);
});
