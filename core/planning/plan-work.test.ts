import { describe, expect, it } from 'vitest';
import { LIMITS } from '../limits';
import { MINUTES_PER_DAY } from '../time/days';
import { Zone } from '../time/zone';
import { planWork } from './plan-work';
import { minutesShort } from './shortfall';
import {
  everyDay,
  homework,
  on,
  planned,
  settle,
  sitting,
  sittingsMoved,
  week,
} from './testing/examples';
import type { PlanInput } from './types';

const HEAVY = { gradeWeightPct: 25 };
const shortOf = (input: PlanInput) => settle(input).assignments.map((one) => minutesShort(one));
const away = (...dates: number[]) =>
  dates.map((date) => ({
    id: `away${date}`,
    date: `2026-10-${date}`,
    start: '06:00',
    end: '23:00',
  }));

describe('working backward', () => {
  it('starts on the first day of the runway and ends in the last free slot', () => {
    expect(planned(week([homework('a', on(16, '09:00'), [40, 40, 40])]))).toEqual({
      a1: '13 20:20+40',
      a2: '14 20:20+40',
      a3: '15 20:20+40',
    });
  });

  it('gives heavy work a longer runway and keeps its due date free', () => {
    expect(planned(week([homework('a', on(16, '23:00'), [40, 40, 40], HEAVY)]))).toEqual({
      a1: '11 20:20+40',
      a2: '13 20:20+40',
      a3: '15 20:20+40',
    });
  });

  it('uses the buffer day only when it is released or has come', () => {
    const late = { now: on(5, '22:00') };
    const essay = homework('a', on(6, '23:00'), [40], HEAVY);
    expect(shortOf(week([essay], late))).toEqual([40]);
    expect(shortOf(week([{ ...essay, bufferReleased: true }], late))).toEqual([0]);
    expect(shortOf(week([essay], { now: on(6, '00:00') }))).toEqual([0]);
  });

  it('puts small work in the last free slot', () => {
    expect(planned(week([homework('a', on(16, '18:00'), [15, 30])]))).toEqual({
      a1: '16 17:15+15',
      a2: '16 17:30+30',
    });
  });

  it('splits a long step over its runway', () => {
    expect(planned(week([homework('a', on(16, '09:00'), [180])])).a1).toBe(
      '13 20:10+50, 14 20:10+50, 15 19:40+80',
    );
  });

  it('spreads an addition over the evenings that other work leaves', () => {
    const other = homework('b', on(15, '09:00'), [
      { estMin: 180, planned: [sitting(14, '18:00', 180)] },
    ]);
    expect(planned(week([homework('a', on(16, '09:00'), [30, 30, 30, 30]), other]))).toEqual({
      a1: '13 20:00+30',
      a2: '13 20:30+30',
      a3: '15 20:00+30',
      a4: '15 20:30+30',
      b1: '14 18:00+180',
    });
  });

  it('starts on five-minute marks, unless that would leave work out', () => {
    const studyWindows = everyDay('16:00-16:58');
    const due = on(6, '09:00');
    expect(planned(week([homework('a', due, [20, 25])], { studyWindows }))).toEqual({
      a1: '5 16:10+20',
      a2: '5 16:30+25',
    });
    expect(
      planned(week([homework('a', due, [55])], { studyWindows, now: on(5, '16:03') })).a1,
    ).toBe('5 16:03+55');
  });

  it('runs a sitting through midnight, and counts each part toward its own day', () => {
    const night = { studyWindows: everyDay('23:30-00:30'), dailyCapMin: 30 };
    expect(planned(week([homework('a', on(6, '09:00'), [55])], night)).a1).toBe('5 23:35+55');
  });

  it('carries the odd minutes of a step in the one gap that is long enough', () => {
    const studyWindows = {
      1: everyDay('16:00-16:25', '17:00-17:25', '18:00-18:25', '20:00-20:50')[0],
    };
    expect(shortOf(week([homework('a', on(6, '09:00'), [105])], { studyWindows }))).toEqual([0]);
  });

  it('keeps to the wall clock when the clocks change', () => {
    const zone = Zone.named('America/Chicago');
    const input = week([homework('a', zone.at('2026-11-03', '09:00'), [30, 30, 30])], {
      studyWindows: everyDay('16:00-16:30'),
    });
    expect(planned(input)).toEqual({ a1: '31 16:00+30', a2: '1 16:00+30', a3: '2 16:00+30' });
  });
});

describe('starting early', () => {
  const essay = homework('a', on(16, '09:00'), [30, 40]);

  it('starts before a blocked runway by as little as it can', () => {
    expect(planned(week([essay], { commitments: away(13, 14, 15) }))).toEqual({
      a1: '12 19:50+30',
      a2: '12 20:20+40',
    });
  });

  it('goes back into the runway when room appears', () => {
    const early = settle(week([essay], { commitments: away(13, 14, 15) }));
    expect(planned({ ...early, commitments: away(13, 15) })).toEqual({
      a1: '14 19:50+30',
      a2: '14 20:20+40',
    });
  });

  it('moves other work rather than start early', () => {
    const other = homework('b', on(17, '09:00'), [
      { estMin: 150, planned: [sitting(15, '18:30', 150)] },
    ]);
    const plan = planned(week([essay, other], { commitments: away(13, 14) }));
    expect([plan.a1, plan.a2].map((text) => text?.slice(0, 2))).toEqual(['15', '15']);
  });
});

describe('when it does not fit', () => {
  const tomorrow = on(6, '09:00');

  it('plans the first steps, and the blocks that fit of the next', () => {
    const plan = planned(week([homework('a', tomorrow, [50, 200, 10])]));
    expect(plan).toEqual({ a1: '5 18:05+50', a2: '5 18:55+125', a3: '' });
  });

  it('keeps heavy work whole first, even against work that is already planned', () => {
    const light = settle(week([homework('b', tomorrow, [50, 50, 50])]));
    const heavy = homework('a', on(6, '23:00'), [120], HEAVY);
    expect(shortOf({ ...light, assignments: [heavy, ...light.assignments] })).toEqual([0, 100]);
  });

  it('then keeps the earlier due date whole', () => {
    expect(
      shortOf(week([homework('a', on(6, '10:00'), [150]), homework('b', tomorrow, [150])])),
    ).toEqual([125, 0]);
  });

  it('does not let work that cannot be finished leave the next assignment short too', () => {
    expect(
      shortOf(week([homework('a', tomorrow, [600]), homework('b', on(6, '10:00'), [50])])),
    ).toEqual([475, 0]);
  });

  it('moves later work out of the way of what can be begun', () => {
    const other = homework('b', on(8, '09:00'), [
      { estMin: 150, planned: [sitting(5, '18:30', 150)] },
    ]);
    expect(shortOf(week([homework('a', tomorrow, [600]), other]))).toEqual([425, 0]);
  });

  it('takes the room when room appears', () => {
    const short = settle(week([homework('a', tomorrow, [100, 100])]));
    expect(shortOf({ ...short, dailyCapMin: 200 })).toEqual([0]);
  });

  it('plans nothing for work that is past due', () => {
    expect(planWork(week([homework('a', on(5, '07:00'), [30])])).size).toBe(0);
  });
});

describe('keeping the plan still', () => {
  const at = (estMin: number, date: number, time: string) => ({
    estMin,
    planned: [sitting(date, time, estMin)],
  });

  it('leaves an unticked sitting until midnight, and then plans it again', () => {
    const essay = homework('a', on(8, '09:00'), [at(30, 5, '16:00'), at(30, 7, '16:00')]);
    expect(planned(week([essay], { now: on(5, '23:59') }))).toEqual({
      a1: '5 16:00+30',
      a2: '7 16:00+30',
    });
    expect(planned(week([essay], { now: on(6, '00:00') }))).toEqual({
      a1: '6 20:30+30',
      a2: '7 16:00+30',
    });
  });

  it('moves a sitting that is under way for a new commitment, but not for a tick', () => {
    const now = on(5, '16:10');
    const essay = homework('a', on(6, '09:00'), [at(30, 5, '16:00')]);
    const ticked = homework('b', on(9), [{ done: [sitting(5, '15:50', 30)] }]);
    const commitments = [{ id: 'c', date: '2026-10-05', start: '16:15', end: '17:00' }];
    expect(planned(week([essay, ticked], { now })).a1).toBe('5 16:00+30');
    expect(planned(week([essay], { now, commitments })).a1).toBe('5 20:30+30');
  });

  it('moves one sitting to make room where one is enough', () => {
    const before = week([
      homework('b', on(8, '09:00'), [
        at(40, 5, '16:00'),
        at(40, 5, '17:00'),
        at(50, 5, '19:00'),
        at(30, 7, '16:00'),
      ]),
    ]);
    const after = settle({
      ...before,
      assignments: [...before.assignments, homework('a', on(6, '09:00'), [50, 45])],
    });
    expect(shortOf(after)).toEqual([0, 0]);
    expect(sittingsMoved(before, after)).toBe(1);
  });

  it('keeps the start of a sitting whose step has changed length', () => {
    const essay = homework('a', on(9), [
      at(50, 6, '16:00'),
      { estMin: 100, planned: [sitting(7, '16:00', 50), sitting(8, '20:10', 50)] },
    ]);
    expect(planned(week([{ ...essay, paceFactor: 1.1 }]))).toEqual({
      a1: '6 16:00+55',
      a2: '7 16:00+50, 8 20:00+60',
    });
  });

  it('moves the one long sitting that a merge laid over several short ones', () => {
    const merged = week([
      homework('a', on(8), [at(55, 6, '16:00')], HEAVY),
      homework('b', on(8), [at(15, 6, '16:00'), at(15, 6, '16:15'), at(15, 6, '16:30')]),
    ]);
    expect(sittingsMoved(merged, settle(merged))).toBe(1);
  });

  it('moves the one step that a merge put out of order', () => {
    const merged = week([
      homework('a', on(8), [
        at(20, 7, '20:00'),
        at(20, 6, '16:00'),
        at(20, 6, '17:00'),
        at(20, 7, '16:00'),
      ]),
    ]);
    expect(sittingsMoved(merged, settle(merged))).toBe(1);
  });

  it('keeps steps in order around a pin, wherever it is', () => {
    const plan = planned(
      week([homework('a', on(16, '09:00'), [30, { ...at(30, 10, '07:00'), pinned: true }, 30])]),
    );
    expect(plan).toEqual({ a1: '9 20:30+30', a2: '10 07:00+30', a3: '15 20:30+30' });
  });

  it('moves a step that was put off to a later day', () => {
    const plan = planned(
      week([
        homework('a', on(8, '09:00'), [
          { ...at(30, 5, '20:30'), notBefore: on(6) },
          at(30, 7, '20:30'),
        ]),
      ]),
    );
    expect(plan).toEqual({ a1: '6 20:30+30', a2: '7 20:30+30' });
  });

  it('counts the work of a finished step toward the cap, and plans no more of it', () => {
    const finished = { estMin: 300, finished: true, done: [sitting(5, '06:00', 160)] };
    expect(planned(week([homework('a', on(6, '09:00'), [20, finished, 20])]))).toEqual({
      a1: '5 20:40+20',
      a2: '',
      a3: '',
    });
  });
});

describe('at the limits', () => {
  const most = (steps: number[], dueOf: (index: number) => number) =>
    Array.from({ length: LIMITS.activeAssignments }, (_, index) =>
      homework(`a${index}.`, dueOf(index), steps),
    );
  const fiftySteps = Array.from({ length: LIMITS.stepsPerAssignment }, () => 45);

  it('ends with no windows at all and everything due in five years', () => {
    const input = week(
      most(fiftySteps, () => on(5) + 1825 * MINUTES_PER_DAY),
      { studyWindows: {} },
    );
    expect(planWork(input).size).toBe(0);
  });

  it('ends on a hopeless week, and fills it', () => {
    const plan = planWork(week(most(fiftySteps, (index) => on(6 + (index % 7)))));
    expect(plan.size).toBe(7 * 4);
  });
});
