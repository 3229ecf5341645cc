import { commitmentsOn, windowsOn } from '@leeway/core/planning/availability';
import { runwayOf } from '@leeway/core/planning/runway';
import { overlaps, spanOf } from '@leeway/core/planning/spans';
import type { Span } from '@leeway/core/planning/types';
import { addDays, type Day, daysFrom } from '@leeway/core/time/days';
import type { Instant } from '@leeway/core/time/zone';
import { type Slot, slotsWithin } from '@leeway/core/work/agenda';
import type { Assignment } from '@leeway/core/work/assignment-view';
import type { Commitment } from '@leeway/core/work/commitments';
import type { Schoolwork } from '@leeway/core/work/schoolwork';

export interface Occurrence extends Span {
  commitment: Commitment;
  /** The day on which it starts, which is the one to skip. */
  date: Day;
}

/** All that touches one day. Something that runs past midnight is in both days. */
export interface DayEntries extends Span {
  day: Day;
  windows: Span[];
  occurrences: Occurrence[];
  slots: Slot[];
  due: Assignment[];
  /** A heavy assignment is due on this day, and its work is kept off it. */
  isBuffer: boolean;
}

export function entriesByDay(
  work: Schoolwork,
  first: Day,
  count: number,
  now: Instant,
): DayEntries[] {
  const { zone, availability } = work;
  const whole = { start: zone.at(first), end: zone.at(addDays(first, count)) };
  const fromEve = daysFrom(addDays(first, -1), count + 1);
  const windows = fromEve.flatMap((day) => windowsOn(availability, day));
  const occurrences = fromEve.flatMap((date) =>
    commitmentsOn(availability, date).flatMap(({ commitmentId, start, end }) => {
      const commitment = work.commitments.find(({ id }) => id === commitmentId);
      return commitment ? { start, end, commitment, date } : [];
    }),
  );
  const slots = slotsWithin(work, whole);
  const allDue = work.assignments.filter(({ dueAt }) => dueAt >= whole.start && dueAt < whole.end);

  return fromEve.slice(1).map((day) => {
    const [start, end] = [zone.at(day), zone.at(addDays(day, 1))];
    const touches = (span: Span): boolean => overlaps(span, { start, end });
    const due = allDue.filter(({ dueAt }) => dueAt >= start && dueAt < end);
    return {
      day,
      start,
      end,
      windows: windows.filter(touches),
      occurrences: occurrences.filter(touches),
      slots: slots.filter((slot) => touches(spanOf(slot))),
      due,
      isBuffer: due.some(
        (assignment) => !assignment.finished && runwayOf(assignment, zone, now).keepsBuffer,
      ),
    };
  });
}
