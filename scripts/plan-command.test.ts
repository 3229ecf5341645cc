import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { readWeek } from './plan-week';

const step = { id: 'read', estMin: 30 };
const assignment = {
  id: 'a',
  subjectId: 's',
  dueAt: '2026-10-07T09:00:00Z',
  gradeWeightPct: 5,
  steps: [step],
};
const WEEK = {
  now: '2026-10-05T08:00:00Z',
  timeZone: 'UTC',
  preferences: { studyWindows: { 2: [{ start: '16:00', end: '18:00' }] }, dailyCapMin: 180 },
  subjects: [{ id: 's', difficulty: 2, paceFactor: 1 }],
  commitments: [],
  assignments: [assignment],
};
const line = (fields: object = {}) => JSON.stringify({ ...WEEK, ...fields });
const one = (fields: object) => ({ assignments: [{ ...assignment, ...fields }] });

describe('npm run plan', () => {
  it('answers each line, and goes on after a bad one', () => {
    const script = fileURLToPath(new URL('plan.ts', import.meta.url));
    const input = ['{', '', line()].join('\n');
    const output = execFileSync(process.execPath, ['--import', 'tsx', script], {
      input,
      encoding: 'utf8',
    });
    expect(
      output
        .trim()
        .split('\n')
        .map((answer) => JSON.parse(answer)),
    ).toEqual([
      { error: 'week: Not valid JSON' },
      {
        steps: { read: [{ start: '2026-10-06T17:30:00.000Z', minutes: 30 }] },
        elapsedMs: expect.any(Number),
      },
    ]);
  });

  it.each([
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['now', { now: 'Monday' }],
    ['preferences.dailyCapMin', { preferences: { studyWindows: {}, dailyCapMin: -1 } }],
    ['commitments.0.weekdays', { commitments: [{ id: 'c', start: '16:00', end: '17:00' }] }],
    ['assignments', { assignments: Array.from({ length: 1001 }, () => assignment) }],
    ['assignments.0.subjectId', one({ subjectId: 'none' })],
    ['assignments.0.dueAt', one({ dueAt: '2031-10-06T09:00:00Z' })],
    ['assignments.0.steps', one({ steps: Array.from({ length: 51 }, () => step) })],
    ['assignments.0.steps.0.estMin', one({ steps: [{ ...step, estMin: 601 }] })],
    ['assignments.0.steps.1.id', one({ steps: [step, step] })],
  ])('refuses a bad %s by name', (path, fields) => {
    expect(() => readWeek(line(fields))).toThrow(new RegExp(`^${path}: `));
  });
});
