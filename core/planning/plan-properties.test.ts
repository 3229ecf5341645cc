import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Zone } from '../time/zone';
import { planWork } from './plan-work';
import { minutesShort } from './shortfall';
import { anyWeek } from './testing/arbitrary-weeks';
import { settle, sittingsMoved, stepsOf, withSteps } from './testing/examples';
import { brokenRules } from './testing/hard-rules';
import { inventFullFortnight, inventTerm } from './testing/invented-students';
import type { PlanInput } from './types';

const RUNS = { seed: 7, numRuns: 250 };
const seeds = (count: number) => Array.from({ length: count }, (_, seed) => seed);
const planOf = (input: PlanInput) =>
  Object.fromEntries(stepsOf(input).map((step) => [step.id, step.planned]));
const totalShort = ({ assignments }: PlanInput) =>
  assignments.reduce((sum, one) => sum + minutesShort(one), 0);

/** A pin that has been missed is let go by the app before it plans. */
const appWeek = anyWeek.map((input) => {
  const holding = new Set(stepsOf(settle(input)).flatMap(({ id, pinned }) => (pinned ? [id] : [])));
  return withSteps(input, ({ id }) => ({ pinned: holding.has(id) }));
});

describe('on any week, whatever its current plan', () => {
  it('breaks no hard rule', () => {
    fc.assert(
      fc.property(anyWeek, (input) => void expect(brokenRules(input, planWork(input))).toEqual([])),
      RUNS,
    );
  });

  it('gives the same plan for any order of the input', () => {
    const property = fc.property(anyWeek, (input) => {
      const assignments = [...input.assignments].reverse();
      const commitments = [...input.commitments].reverse();
      expect(planWork({ ...input, assignments, commitments })).toEqual(planWork(input));
    });
    fc.assert(property, RUNS);
  });

  it('changes nothing in its own plan', () => {
    const property = fc.property(appWeek, (input) => {
      const settled = settle(input);
      const again = planWork(settled);
      for (const { id, planned } of stepsOf(settled))
        expect(again.get(id) ?? planned).toBe(planned);
      expect(planOf(settle(settled, again))).toEqual(planOf(settled));
    });
    fc.assert(property, RUNS);
  });

  it('repairs a merge of the plans of two devices', () => {
    const property = fc.property(
      anyWeek,
      fc.nat(600),
      fc.func(fc.boolean()),
      (input, later, takesOther) => {
        const other = planWork({
          ...input,
          now: input.now + later,
          dailyCapMin: 240,
          commitments: [],
        });
        const merged = withSteps(settle(input), ({ id, planned }) => ({
          planned: takesOther(id) ? (other.get(id) ?? []) : planned,
        }));
        merged.now += later;
        expect(brokenRules(merged, planWork(merged))).toEqual([]);
      },
    );
    fc.assert(property, RUNS);
  });

  it('leaves its input as it was', () => {
    const property = fc.property(anyWeek, (input) => {
      const before = JSON.stringify(input);
      planWork(input);
      expect(JSON.stringify(input)).toBe(before);
    });
    fc.assert(property, { ...RUNS, numRuns: 50 });
  });
});

describe('on invented students', () => {
  it('plans all of the work when a plan exists', () => {
    expect(seeds(150).filter((seed) => totalShort(settle(inventFullFortnight(seed))) > 0)).toEqual(
      [],
    );
  });

  it('keeps heavy work whole whatever other work there is', () => {
    for (const seed of seeds(30)) {
      const term = inventTerm(seed, 8);
      const heavy = term.assignments.filter(({ gradeWeightPct }) => gradeWeightPct >= 20);
      const crowd = inventFullFortnight(seed).assignments.map((one) => ({
        ...one,
        id: `crowd-${one.id}`,
        steps: one.steps.map((step) => ({ ...step, id: `crowd-${step.id}` })),
      }));
      const crowded = settle({ ...term, assignments: crowd });
      const after = settle({ ...crowded, assignments: [...heavy, ...crowded.assignments] });
      const alone = settle({ ...term, assignments: heavy });
      expect(totalShort({ ...after, assignments: after.assignments.slice(0, heavy.length) })).toBe(
        totalShort(alone),
      );
    }
  });

  it('moves nothing as the day passes and sittings are ticked', () => {
    for (const seed of seeds(40)) {
      const morning = settle(inventFullFortnight(seed));
      const midnight = Zone.named(morning.timeZone).midnightOf(morning.now, 1);
      for (let now = morning.now; now < midnight; now += 173) {
        const ticked = withSteps({ ...morning, now }, ({ planned }) => ({
          done: planned.filter(({ start, minutes }) => start + minutes <= now && start % 2 === 0),
          planned: planned.filter(({ start, minutes }) => start + minutes > now || start % 2 !== 0),
        }));
        expect(planOf(settle(ticked))).toEqual(planOf(ticked));
      }
    }
  });

  it('moves nothing for an addition that fits in the gaps', () => {
    for (const seed of seeds(60)) {
      const whole = settle(inventTerm(seed, 8));
      const added = whole.assignments[seed % 8]!;
      const without = withSteps(whole, (step) =>
        added.steps.includes(step) ? { planned: [] } : {},
      );
      expect(sittingsMoved(without, settle(without))).toBe(0);
    }
  });
});
