import {
  type Day,
  MINUTES_PER_DAY,
  toDayNumber,
  toMinuteOfDay,
  weekdayOfDayNumber,
} from '../time/days';
import { type Instant, Zone } from '../time/zone';
import { byStart, clipSpans, mergeSpans, withoutSpan } from './spans';
import type { Availability, PlanCommitment, Span, TimeRange } from './types';

export type Occurrence = Span & { commitmentId: string };

/** A student's windows and commitments as instants, asked for by day number. */
export class Timetable {
  readonly zone: Zone;
  private readonly availability: Availability;
  /** The days that some commitment names, to happen on or to skip. */
  private readonly namedDays = new Map<number, Day>();
  /** By weekday: an ordinary day's free time, in minutes from its midnight. */
  private readonly ordinary: (Span[] | undefined)[] = [];

  constructor(availability: Availability) {
    this.availability = availability;
    this.zone = Zone.named(availability.timeZone);
    for (const { date, skipDates = [] } of availability.commitments) {
      for (const day of date ? [date, ...skipDates] : skipDates)
        this.namedDays.set(toDayNumber(day), day);
    }
  }

  windowsOn(day: number): Span[] {
    const windows = this.availability.studyWindows[weekdayOfDayNumber(day)] ?? [];
    return mergeSpans(windows.map((window) => this.spanOn(day, window)));
  }

  commitmentsOn(day: number): Occurrence[] {
    const weekday = weekdayOfDayNumber(day);
    const date = this.namedDays.get(day);
    const happens = (commitment: PlanCommitment): boolean =>
      !(date && commitment.skipDates?.includes(date)) &&
      ((date !== undefined && commitment.date === date) ||
        !!commitment.weekdays?.includes(weekday));
    return this.availability.commitments
      .filter(happens)
      .map((commitment) => ({ ...this.spanOn(day, commitment), commitmentId: commitment.id }))
      .sort((a, b) => byStart(a, b) || (a.commitmentId < b.commitmentId ? -1 : 1));
  }

  /** The free time between the day's midnight and the next, in minutes from the first. */
  freeOn(day: number): readonly Span[] {
    const isOrdinary =
      !this.namedDays.has(day) && !this.namedDays.has(day - 1) && this.zone.isSteadyAround(day);
    return isOrdinary
      ? (this.ordinary[weekdayOfDayNumber(day)] ??= this.workOutFree(day))
      : this.workOutFree(day);
  }

  private workOutFree(day: number): Span[] {
    const midnight = this.zone.instantAt(day, 0);
    const windows = mergeSpans([...this.windowsOn(day - 1), ...this.windowsOn(day)]);
    return [...this.commitmentsOn(day - 1), ...this.commitmentsOn(day)]
      .reduce<readonly Span[]>(
        (free, busy) => withoutSpan(free, busy.start, busy.end),
        clipSpans(windows, midnight, this.zone.instantAt(day + 1, 0)),
      )
      .map(({ start, end }) => ({ start: start - midnight, end: end - midnight }));
  }

  private spanOn(day: number, range: TimeRange): Span {
    const { start, end } = minutesOfRange(range);
    return { start: this.zone.instantAt(day, start), end: this.zone.instantAt(day, end) };
  }
}

/** Minutes from midnight on the wall clock. The end passes 1,440 if it falls on the next day. */
export function minutesOfRange(range: TimeRange): Span {
  const start = toMinuteOfDay(range.start);
  const end = toMinuteOfDay(range.end);
  return { start, end: end <= start ? end + MINUTES_PER_DAY : end };
}

/** The study windows that start on the day, merged and sorted. */
export const windowsOn = (availability: Availability, day: Day): Span[] =>
  new Timetable(availability).windowsOn(toDayNumber(day));

/** The occurrences that start on the day, sorted. */
export const commitmentsOn = (availability: Availability, day: Day): Occurrence[] =>
  new Timetable(availability).commitmentsOn(toDayNumber(day));

/** Study windows minus commitments. */
export function freeTimeBetween(availability: Availability, from: Instant, to: Instant): Span[] {
  const timetable = new Timetable(availability);
  const { zone } = timetable;
  const free: Span[] = [];
  for (let day = zone.dayNumberOf(from); day <= zone.dayNumberOf(to); day += 1) {
    const midnight = zone.instantAt(day, 0);
    for (const { start, end } of timetable.freeOn(day)) {
      free.push({ start: midnight + start, end: midnight + end });
    }
  }
  return clipSpans(mergeSpans(free), from, to);
}
