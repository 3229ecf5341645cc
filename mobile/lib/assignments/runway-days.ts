import { minutesIn } from '@leeway/core/planning/effective-minutes';
import type { Runway } from '@leeway/core/planning/runway';
import type { Sitting } from '@leeway/core/planning/types';
import { type Day, fromDayNumber } from '@leeway/core/time/days';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';

/** Past this length, days with nothing on them are left out. */
const LONGEST_FULL_ROW = 31;

export interface RunwayDay {
  day: Day;
  sittings: (Sitting & { done: boolean })[];
  minutes: number;
  isStart: boolean;
  isDue: boolean;
  isBuffer: boolean;
}

/** From the plan's start, or the first work if that is earlier, to the due date. */
export function runwayDays(
  assignment: Assignment,
  runway: Runway,
  zone: Zone,
  now: Instant,
): RunwayDay[] {
  const sittings = assignment.steps.flatMap(({ done, planned }) => [
    ...done.map(({ start, minutes }) => ({ start, minutes, done: true })),
    ...planned.map(({ start, minutes }) => ({ start, minutes, done: false })),
  ]);
  const planStart = Math.min(Math.max(runway.from, now), assignment.dueAt);
  const busy = sittings.map(({ start }) => zone.dayNumberOf(start));
  const first = Math.min(zone.dayNumberOf(planStart), ...busy);
  const due = zone.dayNumberOf(assignment.dueAt);
  const length = Math.max(due, ...busy) - first + 1;
  const shown =
    length <= LONGEST_FULL_ROW
      ? Array.from({ length }, (_, n) => first + n)
      : [first, ...busy, due];
  return [...new Set(shown)]
    .sort((a, b) => a - b)
    .map((dayNumber) => {
      const onDay = sittings.filter((_, index) => busy[index] === dayNumber);
      return {
        day: fromDayNumber(dayNumber),
        sittings: onDay,
        minutes: minutesIn(onDay),
        isStart: dayNumber === first,
        isDue: dayNumber === due,
        isBuffer: dayNumber === due && runway.keepsBuffer,
      };
    });
}
