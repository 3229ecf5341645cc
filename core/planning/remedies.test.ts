import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { studyWindowsSchema } from '../records/fields';
import { lengthened } from './longer-windows';
import { applyRemedy, findRemedies } from './remedies';
import { minutesShort } from './shortfall';
import { anyWeek } from './testing/arbitrary-weeks';
import { everyDay, homework, on, settle, sitting, week } from './testing/examples';
import type { PlanInput, Remedy } from './types';

function remediesFor(input: PlanInput, assignmentId = 'a'): Remedy[] {
  const search = findRemedies(settle(input), assignmentId);
  for (;;) {
    const next = search.next();
    if (next.done) return next.value;
  }
}

const tomorrow = on(6, '09:00');

describe('remedies', () => {
  it('raises the cap by no more than it must', () => {
    expect(remediesFor(week([homework('a', tomorrow, [215])]))).toEqual([
      { kind: 'higher-cap', dailyCapMin: 215 },
    ]);
  });

  it('lengthens only the windows that it must, or skips the shortest commitment that is enough', () => {
    const commitments = [
      { id: 'call', weekdays: [2], start: '16:00', end: '16:10' },
      { id: 'practice', weekdays: [1], start: '15:00', end: '16:30' },
      { id: 'shift', weekdays: [3], start: '12:00', end: '23:59' },
    ];
    const studyWindows = everyDay('16:00-17:00');
    const input = week([homework('a', on(8, '09:00'), [50, 50])], { studyWindows, commitments });
    expect(remediesFor(input)).toEqual([
      {
        kind: 'longer-windows',
        weekdays: [1],
        extraMin: 20,
        studyWindows: { ...studyWindows, 1: [{ start: '16:00', end: '17:20' }] },
      },
      { kind: 'skip-commitment', commitmentId: 'practice', date: '2026-10-05' },
    ]);
  });

  it('offers the buffer day, an unpin and an end to putting off', () => {
    const heavy = homework('a', on(6, '22:00'), [200], { gradeWeightPct: 25 });
    const pinned = homework('a', on(9), [30, { pinned: true, planned: [sitting(5, '09:00', 30)] }]);
    const putOff = homework('a', tomorrow, [{ notBefore: on(6) }]);
    expect(remediesFor(week([heavy]))[0]).toEqual({ kind: 'use-buffer-day' });
    expect(remediesFor(week([pinned]))[0]).toEqual({ kind: 'unpin', stepId: 'a2' });
    expect(remediesFor(week([putOff]))[0]).toEqual({ kind: 'undo-put-off', stepId: 'a1' });
  });

  it('offers none when nothing works, nothing is short or the work is past due', () => {
    expect(remediesFor(week([homework('a', tomorrow, [600, 600, 600])]))).toEqual([]);
    expect(remediesFor(week([homework('a', tomorrow, [30])]))).toEqual([]);
    expect(remediesFor(week([homework('a', on(4), [30])]))).toEqual([]);
  });

  it('each one offered makes the work fit, and no other work shorter', () => {
    let offered = 0;
    const property = fc.property(anyWeek, (input) => {
      const before = settle(input);
      const short = before.assignments.find(
        (one) => one.dueAt > input.now && minutesShort(one) > 0,
      );
      if (!short) return;
      const remedies = remediesFor(before, short.id);
      expect(remedies.length).toBeLessThanOrEqual(3);
      for (const remedy of remedies) {
        const after = settle(applyRemedy(before, short.id, remedy));
        after.assignments.forEach((one, index) => {
          expect(minutesShort(one)).toBeLessThanOrEqual(
            one.id === short.id ? 0 : minutesShort(before.assignments[index]!),
          );
        });
        expect(studyWindowsSchema.safeParse(after.studyWindows).success).toBe(true);
        offered += 1;
      }
    });
    fc.assert(property, { seed: 7, numRuns: 150 });
    expect(offered).toBeGreaterThan(20);
  });
});

describe('a longer window', () => {
  const longer = (ranges: string[], extraMin: number) =>
    lengthened({ ...everyDay('15:30-20:00'), 1: everyDay(...ranges)[1] }, 1, extraMin, 'end')?.map(
      ({ start, end }) => `${start}-${end}`,
    );

  it('ends later, up to midnight, and then starts earlier', () => {
    expect(longer(['07:00-08:00', '16:00-21:00'], 30)).toEqual(['07:00-08:00', '16:00-21:30']);
    expect(longer(['19:00-23:30'], 45)).toEqual(['18:45-00:00']);
  });

  it('passes midnight only if it already does', () => {
    expect(longer(['22:00-00:30'], 30)).toEqual(['22:00-01:00']);
    expect(longer(['06:00-23:45'], 30)).toBeUndefined();
  });

  it('opens a day with no window at the usual time', () => {
    expect(longer([], 40)).toEqual(['15:30-16:10']);
  });
});
