import type { AnyRecord, Preferences, RecordOf } from '@leeway/core/records/schema';

const LONG_AGO = { updatedAt: 1000, deleted: false };

export const subject = (
  id: string,
  changes?: Partial<RecordOf<'subject'>>,
): RecordOf<'subject'> => ({
  kind: 'subject',
  id,
  ...LONG_AGO,
  name: 'Biology',
  color: '#336699',
  difficulty: 3,
  credits: 1,
  ...changes,
});

export const subjects = (count: number, prefix = 's'): AnyRecord[] =>
  Array.from({ length: count }, (_, index) => subject(`${prefix}${index}`));

export const preference = <Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name],
): RecordOf<'preference'> => ({
  kind: 'preference',
  id: name,
  ...LONG_AGO,
  value: { [name]: value },
});

/** A subject with one score of 90%, and a one-step assignment. */
export const someSchoolwork = (dueAt: number): AnyRecord[] => [
  preference('timeZone', 'America/Chicago'),
  subject('bio'),
  {
    kind: 'assignment',
    id: 'lab',
    ...LONG_AGO,
    subjectId: 'bio',
    title: 'Lab report',
    dueAt,
    gradeWeightPct: 10,
    templateId: 'essay',
    source: 'manual',
  },
  {
    kind: 'step',
    id: 'write',
    ...LONG_AGO,
    assignmentId: 'lab',
    order: 0,
    title: 'Write up',
    estMin: 30,
  },
  {
    kind: 'gradeCategory',
    id: 'tests',
    ...LONG_AGO,
    subjectId: 'bio',
    name: 'Tests',
    weightPct: 100,
  },
  {
    kind: 'gradeEntry',
    id: 'cells',
    ...LONG_AGO,
    categoryId: 'tests',
    title: 'Cells',
    score: 45,
    maxScore: 50,
  },
];
