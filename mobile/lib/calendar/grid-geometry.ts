import type { Span } from '@leeway/core/planning/types';
import { MINUTES_PER_DAY, toDayNumber } from '@leeway/core/time/days';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { DayEntries } from './day-entries';

export const POINTS_PER_MINUTE = 1.25;
export const GRID_HEIGHT = MINUTES_PER_DAY * POINTS_PER_MINUTE;
const SNAP_MIN = 5;

/** Where the part of a span that is on this day stands in its column, by the wall clock. */
export function extentOf(
  { start, end }: Span,
  day: DayEntries,
  zone: Zone,
): { top: number; height: number } {
  const from = start <= day.start ? 0 : zone.minuteOfDay(start);
  const to = end >= day.end ? MINUTES_PER_DAY : zone.minuteOfDay(end);
  return {
    top: from * POINTS_PER_MINUTE,
    height: Math.max(SNAP_MIN, to - from) * POINTS_PER_MINUTE,
  };
}

/** Where a sitting starts after a drag of `x` by `y` points from its column. */
export function droppedStart(
  start: Instant,
  drag: { x: number; y: number; column: number; columnWidth: number },
  zone: Zone,
): Instant {
  const columns = Math.max(
    -drag.column,
    Math.min(6 - drag.column, Math.round(drag.x / drag.columnWidth)),
  );
  const minute =
    Math.round((zone.minuteOfDay(start) + drag.y / POINTS_PER_MINUTE) / SNAP_MIN) * SNAP_MIN;
  return zone.instantAt(toDayNumber(zone.dayOf(start)) + columns, minute);
}

export const columnOf = (column: number): { left: `${number}%`; width: `${number}%` } => ({
  left: `${(100 * column) / 7}%`,
  width: `${100 / 7}%`,
});
