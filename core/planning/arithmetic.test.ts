import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Zone } from '../time/zone';
import { effectiveMinutes } from './effective-minutes';
import { runwayOf } from './runway';
import { minutesOwed, minutesShort } from './shortfall';
import { longestSitting } from './splitting';
import { scaleToTotal, TEMPLATES } from './templates';
import { homework, on, sitting } from './testing/examples';

const sum = (numbers: number[]) => numbers.reduce((total, one) => total + one, 0);

describe('effective minutes', () => {
  it.each([
    [100, 1, 1, 90],
    [100, 5, 1, 130],
    [50, 3, 1, 55],
    [30, 2, 1.1, 35],
    [5, 1, 0.5, 5],
    [600, 5, 2.5, 1950],
  ])('%i at difficulty %i and pace %f is %i', (estMin, difficulty, paceFactor, minutes) => {
    expect(effectiveMinutes(estMin, { difficulty, paceFactor })).toBe(minutes);
  });

  it.each(Object.entries(TEMPLATES))(
    '%s takes about 1.45 times as long at difficulty 5 as at 1',
    (_, steps) => {
      const at = (difficulty: number) =>
        sum(
          Object.values(steps).map((estMin) =>
            effectiveMinutes(estMin, { difficulty, paceFactor: 1 }),
          ),
        );
      expect(at(5) / at(1)).toBeCloseTo(1.45, 1);
    },
  );
});

describe('the runway', () => {
  const due = on(16, '09:00');
  const runway = (steps: number[], gradeWeightPct: number, now = on(5)) =>
    runwayOf(homework('a', due, steps, { gradeWeightPct }), Zone.named('America/Chicago'), now);

  it('is a day for each hour, and at least three', () => {
    expect(runway([30], 10)).toMatchObject({ days: 3, from: on(13), finishBy: due });
    expect(runway([200, 45], 19.9)).toMatchObject({ days: 5, heavy: false });
  });

  it('is half as long again from 20%, with a buffer day', () => {
    expect(runway([30], 20)).toMatchObject({
      days: 5,
      ordinaryDays: 3,
      from: on(11),
      finishBy: on(15, '23:59'),
    });
  });

  it('gives up the buffer on the due date', () => {
    expect(runway([30], 20, on(16))).toMatchObject({ keepsBuffer: false, finishBy: due });
  });
});

describe('splitting', () => {
  it('never leaves less than a block', () => {
    expect([80, 79, 54, 49, 29, 24].map((space) => longestSitting(80, true, space))).toEqual([
      80, 55, 50, 30, 25, 0,
    ]);
  });

  it('takes a short step whole or not at all', () => {
    expect([55, 54].map((space) => longestSitting(55, false, space))).toEqual([55, 0]);
  });
});

describe('shortfall', () => {
  const essay = homework('a', on(9), [
    { estMin: 100, done: [sitting(5, '16:00', 25)], planned: [sitting(6, '16:00', 50)] },
    { estMin: 40, finished: true },
    { estMin: 40, pinned: true, planned: [sitting(7, '16:00', 30)] },
    20,
  ]);

  it('owes what is neither done nor finished', () => {
    expect(essay.steps.map((step) => minutesOwed(step, essay))).toEqual([75, 0, 40, 20]);
  });

  it("counts minutes with no sitting, a pinned step's too", () => {
    expect(minutesShort(essay)).toBe(55);
    expect(minutesShort(essay, new Map([['a3', [sitting(7, '16:00', 30)]]]))).toBe(105);
  });
});

describe('scaling a template', () => {
  it('gives the template itself at its base total', () => {
    for (const steps of Object.values(TEMPLATES).map(Object.values<number>)) {
      expect(scaleToTotal(steps, sum(steps))).toEqual(steps);
    }
  });

  it('gives legal parts, in fives, that add up to the total', () => {
    const template = fc.constantFrom(...Object.values(TEMPLATES).map(Object.values<number>));
    const property = fc.property(template, fc.integer({ min: 25, max: 2400 }), (shares, total) => {
      const parts = scaleToTotal(shares, total);
      expect(sum(parts)).toBe(total);
      expect(parts.every((part) => part >= 5 && part <= 600)).toBe(true);
      expect(parts.filter((part) => part % 5 > 0).length).toBeLessThanOrEqual(1);
    });
    fc.assert(property, { seed: 7 });
  });
});
