import type { Instant, Zone } from '../time/zone';
import type { Timetable } from './availability';
import { firstEndingAfter, withoutSpan, withSpan } from './spans';
import type { Sitting, Span } from './types';

/** One calendar day, from its midnight to the next. */
export interface BoardDay extends Span {
  /** Free time that no sitting holds, sorted. Replaced on change, so that forks can share it. */
  gaps: readonly Span[];
  /** Minutes left under the daily cap. */
  room: number;
}

/** Rules 1 and 2: the time still open from now on. Days are worked out when first asked for. */
export class Board {
  readonly zone: Zone;
  private readonly days = new Map<number, BoardDay>();
  private readonly newDay: (dayNumber: number) => BoardDay;

  private constructor(zone: Zone, newDay: (dayNumber: number) => BoardDay) {
    this.zone = zone;
    this.newDay = newDay;
  }

  static empty(timetable: Timetable, dailyCapMin: number, now: Instant): Board {
    const { zone } = timetable;
    return new Board(zone, (dayNumber) => {
      const midnight = zone.instantAt(dayNumber, 0);
      const free = timetable
        .freeOn(dayNumber)
        .map(({ start, end }) => ({ start: midnight + start, end: midnight + end }));
      const gaps = midnight < now ? withoutSpan(free, midnight, now) : free;
      return { start: midnight, end: zone.instantAt(dayNumber + 1, 0), gaps, room: dailyCapMin };
    });
  }

  /** A copy to try things on. This board must not change while the copy is in use. */
  fork(): Board {
    return new Board(this.zone, (dayNumber) => {
      const { start, end, gaps, room } = this.day(dayNumber);
      return { start, end, gaps, room };
    });
  }

  day(dayNumber: number): BoardDay {
    let day = this.days.get(dayNumber);
    if (day === undefined) this.days.set(dayNumber, (day = this.newDay(dayNumber)));
    return day;
  }

  /** How far a sitting can reach back past the midnight that starts this day. */
  reachBefore(dayNumber: number): number {
    const { start, gaps } = this.day(dayNumber);
    if (gaps[0]?.start !== start) return 0;
    const eve = this.day(dayNumber - 1);
    const last = eve.gaps[eve.gaps.length - 1];
    return last?.end === start ? Math.max(0, Math.min(start - last.start, eve.room)) : 0;
  }

  /** The sitting lies in open time and, unless `overCap`, keeps its days under the cap. */
  fits({ start, minutes }: Sitting, overCap = false): boolean {
    const end = start + minutes;
    for (let from = start, dayNumber = this.zone.dayNumberOf(start); from < end; dayNumber += 1) {
      const { gaps, room, end: midnight } = this.day(dayNumber);
      const to = end < midnight ? end : midnight;
      const gap = gaps[firstEndingAfter(gaps, from)];
      if (!gap || gap.start > from || gap.end < to || (to - from > room && !overCap)) return false;
      from = to;
    }
    return true;
  }

  /** Takes the sitting's time, whether or not it fits. */
  take(sitting: Sitting): void {
    this.change(sitting, withoutSpan, -1);
  }

  /** Gives back the time of a sitting that fitted. */
  release(sitting: Sitting): void {
    this.change(sitting, withSpan, 1);
  }

  private change({ start, minutes }: Sitting, edit: typeof withoutSpan, sign: number): void {
    const end = start + minutes;
    for (let from = start, dayNumber = this.zone.dayNumberOf(start); from < end; dayNumber += 1) {
      const day = this.day(dayNumber);
      const to = end < day.end ? end : day.end;
      day.gaps = edit(day.gaps, from, to);
      day.room += sign * (to - from);
      from = to;
    }
  }
}

/** The most minutes that the day can still hold between two instants. */
export function capacityOf({ gaps, room }: BoardDay, from: Instant, to: Instant): number {
  let open = 0;
  for (let index = 0; index < gaps.length; index += 1) {
    const { start, end } = gaps[index]!;
    if (end > from && start < to) open += (end < to ? end : to) - (start > from ? start : from);
  }
  return open < room ? open : room > 0 ? room : 0;
}
