import { ALL_WEEKDAYS, MINUTES_PER_DAY, toClockTime } from '../time/days';
import { minutesOfRange } from './availability';
import type { Span, StudyWindows, TimeRange } from './types';

/** The end of the evening that grows first. The other takes what it cannot. */
export type Side = 'end' | 'start';

const EARLIEST_START = 6 * 60;
const USUAL_START = 16 * 60;
/** For a window that already runs past midnight. */
const LATEST_NIGHT_END = MINUTES_PER_DAY + 3 * 60;

/** The weekday's windows with `extraMin` more in its last one, or undefined if there is no room. */
export function lengthened(
  studyWindows: StudyWindows,
  weekday: number,
  extraMin: number,
  side: Side,
): TimeRange[] | undefined {
  const ranges = studyWindows[weekday] ?? [];
  const last = lastOf(ranges);
  const others = ranges.filter((range) => range !== last);
  const { start, end } = last ? minutesOfRange(last) : emptyEvening(studyWindows);

  const latest = end > MINUTES_PER_DAY ? LATEST_NIGHT_END : MINUTES_PER_DAY;
  const earliest = Math.max(EARLIEST_START, ...others.map((range) => minutesOfRange(range).end));
  const roomAfter = Math.max(0, latest - end);
  const roomBefore = Math.max(0, start - earliest);
  if (extraMin > Math.min(roomAfter + roomBefore, MINUTES_PER_DAY - (end - start)))
    return undefined;

  const after = side === 'end' ? Math.min(extraMin, roomAfter) : Math.max(0, extraMin - roomBefore);
  const longer = { start: toClockTime(start - (extraMin - after)), end: toClockTime(end + after) };
  return last ? ranges.map((range) => (range === last ? longer : range)) : [longer];
}

const lastOf = (ranges: readonly TimeRange[]): TimeRange | undefined =>
  [...ranges].sort((a, b) => minutesOfRange(a).end - minutesOfRange(b).end).at(-1);

/** A day with no window gains one where the student's other evenings start. */
function emptyEvening(studyWindows: StudyWindows): Span {
  const starts = ALL_WEEKDAYS.flatMap((weekday) => lastOf(studyWindows[weekday] ?? []) ?? [])
    .map((range) => minutesOfRange(range).start)
    .sort((a, b) => a - b);
  const start = starts[starts.length >> 1] ?? USUAL_START;
  return { start, end: start };
}
