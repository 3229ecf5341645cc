import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { explainStep } from './reasons';
import { anyWeek } from './testing/arbitrary-weeks';
import { everyDay, homework, on, settle, sitting, stepsOf, week } from './testing/examples';
import { brokenRules } from './testing/hard-rules';
import type { PlanInput, PlanStep } from './types';

const why = (
  steps: (number | Partial<PlanStep>)[],
  fields: Partial<PlanInput> = {},
  gradeWeightPct = 10,
) => {
  const essay = homework('a', on(16, '09:00'), steps, { gradeWeightPct });
  return explainStep(settle(week([essay], fields)), 'a1');
};
const busy = (...dates: number[]) => ({
  commitments: dates.map((date) => ({
    id: 'game',
    date: `2026-10-${date}`,
    start: '15:00',
    end: '22:00',
  })),
});

describe('why a step is where it is', () => {
  it('names the deadline that it had to come before', () => {
    expect(why([30])).toEqual({ kind: 'latest-free', before: { kind: 'due' } });
    expect(why([30], {}, 20)).toEqual({ kind: 'latest-free', before: { kind: 'buffer-day' } });
    expect(why([15, 15])).toEqual({
      kind: 'latest-free',
      before: { kind: 'next-step', stepId: 'a2' },
    });
    expect(why([40, 40, 40])).toEqual({ kind: 'latest-free', before: { kind: 'share-of-runway' } });
  });

  it('names what stood in the way of a later day', () => {
    const day = '2026-10-15';
    expect(why([30], busy(15))).toMatchObject({
      obstacle: { kind: 'commitment', day, commitmentId: 'game' },
    });
    expect(why([30], { studyWindows: { ...everyDay('16:00-21:00'), 4: [] } })).toMatchObject({
      obstacle: { kind: 'no-window', day },
    });
    expect(why([30, { finished: true, done: [sitting(15, '08:00', 180)] }])).toMatchObject({
      obstacle: { kind: 'full', day },
    });
  });

  it('tells apart what the student chose, what was kept and what did not fit', () => {
    const planned = [sitting(14, '16:00', 30)];
    expect(why([{ planned, pinned: true }]).kind).toBe('pinned');
    expect(why([{ notBefore: on(6) }]).kind).toBe('put-off');
    expect(why([{ planned }]).kind).toBe('kept');
    expect(why([30], busy(13, 14, 15)).kind).toBe('before-runway');
    expect(why([30], { studyWindows: {} }).kind).toBe('unscheduled');
  });

  it('says "latest free time" only when no later time is legal', () => {
    const property = fc.property(anyWeek, (input) => {
      const settled = settle(input);
      const plan = new Map(stepsOf(settled).map(({ id, planned }) => [id, planned]));
      for (const { id, planned } of stepsOf(settled).slice(0, 4)) {
        const reason = explainStep(settled, id);
        const last = planned.at(-1);
        if (
          !last ||
          last.start < settled.now ||
          reason.kind !== 'latest-free' ||
          reason.before.kind === 'share-of-runway'
        )
          continue;
        for (const delay of [5, 60, 1440]) {
          const later = [...planned.slice(0, -1), { ...last, start: last.start + delay }];
          expect(brokenRules(settled, new Map([...plan, [id, later]]))).not.toEqual([]);
        }
      }
    });
    fc.assert(property, { seed: 7, numRuns: 80 });
  });
});
