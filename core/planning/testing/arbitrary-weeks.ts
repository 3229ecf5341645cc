import fc from 'fast-check';
import { addDays, MINUTES_PER_DAY, toClockTime } from '../../time/days';
import { Zone } from '../../time/zone';
import { effectiveMinutes } from '../effective-minutes';
import type { PlanInput, Sitting } from '../types';

// Unkind inputs: odd minutes, windows past midnight, and current plans that break every rule.

/** Each is a few days before the zone's clocks change, where they do. */
const PLACES = [
  ['America/Chicago', '2026-10-29'],
  ['Europe/Berlin', '2027-03-25'],
  ['America/Santiago', '2026-09-03'],
  ['America/Santiago', '2027-04-01'],
  ['America/Havana', '2026-10-30'],
  ['Australia/Lord_Howe', '2026-10-01'],
  ['Asia/Kathmandu', '2027-02-08'],
  ['Pacific/Kiritimati', '2026-12-29'],
] as const;

const DAYS = 9;
const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const fives = (min: number, max: number) => between(min / 5, max / 5).map((count) => count * 5);
const rarely = <T>(usual: T, other: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 7 }, { arbitrary: other, weight: 1 });

const range = fc
  .tuple(fc.oneof(fives(900, 1400), between(0, 1439)), fc.oneof(fives(20, 360), between(1, 1440)))
  .map(([start, length]) => ({ start: toClockTime(start), end: toClockTime(start + length) }));

const commitment = fc.record({
  range,
  weekdays: fc.option(fc.uniqueArray(between(0, 6), { minLength: 1 }), { nil: undefined, freq: 3 }),
  day: between(-1, DAYS),
});

/** Minutes after now. A sitting with no length takes its whole step. */
const loose = fc.record({
  after: fc.oneof(between(-2 * MINUTES_PER_DAY, DAYS * MINUTES_PER_DAY), between(-300, 300)),
  minutes: fc.constantFrom(undefined, undefined, 25, 30, 50, 7),
});

const step = fc.record({
  estMin: fc.oneof(fives(5, 60), between(5, 200)),
  pinned: rarely(false, fc.constant(true)),
  finished: rarely(false, fc.boolean()),
  putOffMin: rarely<number | undefined>(undefined, between(-600, 3 * MINUTES_PER_DAY)),
  planned: fc.array(loose, { maxLength: 2 }),
  done: rarely([], fc.array(loose, { maxLength: 2 })),
});

const assignment = fc.record({
  difficulty: between(1, 5),
  paceFactor: fc.constantFrom(1, 1, 0.5, 1.13),
  dueInMin: between(-300, DAYS * MINUTES_PER_DAY),
  gradeWeightPct: fc.constantFrom(5, 19.9, 20, 40),
  bufferReleased: rarely(false, fc.constant(true)),
  steps: fc.array(step, { minLength: 1, maxLength: 4 }),
});

export const anyWeek: fc.Arbitrary<PlanInput> = fc
  .record({
    place: fc.constantFrom(...PLACES),
    minuteOfDay: between(0, 1439),
    windows: fc.array(fc.array(range, { maxLength: 3 }), { minLength: 7, maxLength: 7 }),
    dailyCapMin: fc.oneof(fc.constant(180), between(15, 400), fc.constant(1440)),
    commitments: fc.array(commitment, { maxLength: 3 }),
    assignments: fc.array(assignment, { minLength: 1, maxLength: 8 }),
  })
  .map(
    ({ place: [timeZone, today], minuteOfDay, windows, dailyCapMin, commitments, assignments }) => {
      const now = Zone.named(timeZone).at(today, toClockTime(minuteOfDay));
      return {
        now,
        timeZone,
        dailyCapMin,
        studyWindows: Object.fromEntries(windows.entries()),
        commitments: commitments.map(({ range: times, weekdays, day }, index) => ({
          id: `c${index}`,
          ...times,
          ...(weekdays
            ? { weekdays, skipDates: [addDays(today, day)] }
            : { date: addDays(today, day) }),
        })),
        assignments: assignments.map(({ dueInMin, steps, ...fields }, index) => ({
          ...fields,
          id: `a${index}`,
          dueAt: now + dueInMin,
          steps: steps.map(({ putOffMin, planned, done, ...rest }, place) => {
            const whole = effectiveMinutes(rest.estMin, fields);
            const placed = (sittings: typeof planned): Sitting[] =>
              sittings
                .map(({ after, minutes = whole }) => ({ start: now + after, minutes }))
                .sort((a, b) => a.start - b.start);
            return {
              ...rest,
              id: `a${index}.${place}`,
              notBefore: putOffMin === undefined ? undefined : now + putOffMin,
              planned: placed(planned),
              done: placed(done),
            };
          }),
        })),
      };
    },
  );
