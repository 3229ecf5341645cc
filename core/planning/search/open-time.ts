import type { Instant } from '../../time/zone';
import { type Board, capacityOf } from '../board';

/** A running total of the minutes that a board can hold, counted from one day on. */
export class OpenTime {
  private readonly board: Board;
  private readonly firstDay: number;
  private readonly totals = [0];

  constructor(board: Board, firstDay: number) {
    this.board = board;
    this.firstDay = firstDay;
  }

  beforeDay(dayNumber: number): number {
    const { totals, firstDay } = this;
    while (totals.length <= dayNumber - firstDay) {
      const day = this.board.day(firstDay + totals.length - 1);
      totals.push(totals[totals.length - 1]! + capacityOf(day, day.start, day.end));
    }
    return dayNumber < firstDay ? 0 : totals[dayNumber - firstDay]!;
  }

  /** The most minutes that can end by this instant. */
  ceilingAt(instant: Instant): number {
    const dayNumber = this.board.zone.dayNumberOf(instant);
    return this.beforeDay(dayNumber) + capacityOf(this.board.day(dayNumber), -Infinity, instant);
  }

  /** The minutes that are lost to work that cannot start before this instant. */
  floorAt(instant: Instant): number {
    const dayNumber = this.board.zone.dayNumberOf(instant);
    return this.beforeDay(dayNumber + 1) - capacityOf(this.board.day(dayNumber), instant, Infinity);
  }
}
