import type { Instant } from '../../time/zone';
import type { BoardDay } from '../board';
import { longestSitting } from '../splitting';
import type { Chain, Move } from './chains';

interface DayToFill {
  day: BoardDay;
  /** How far a sitting may start before the day's midnight. */
  reach: number;
  /** Most urgent first. */
  chains: readonly Chain[];
  /** No way can place more minutes than this. */
  mostMin: number;
  /** How many ways to compare. */
  ways: number;
}

/**
 * Fills one day from its end to its start. The first way gives each chain in turn all that it can
 * take; later ways take less of the last chains, to leave less of the day unused.
 */
export class DayFill {
  /** The most valuable way found, latest first. */
  best: Move[] = [];
  work = 0;
  private bestValue = -Infinity;
  private readonly moves: Move[] = [];
  private readonly brief: DayToFill;
  private waysLeft: number;

  constructor(brief: DayToFill) {
    this.brief = brief;
    this.waysLeft = brief.ways;
  }

  /**
   * Goes on backward from `cursor` in a gap. The chains before `first` had their turn at
   * `lastCursor`, and get no other in this gap: the order within a gap makes no new way.
   */
  explore(gapIndex: number, cursor: Instant, room: number, first = 0, lastCursor = Infinity): void {
    const { day, chains } = this.brief;
    const gap = day.gaps[gapIndex];
    if (gap === undefined || room <= 0 || cursor <= day.start) return this.finish();
    if (cursor > gap.end) cursor = gap.end;
    const reach = gap.start === day.start ? this.brief.reach : 0;
    const capBinds = cursor - gap.start > room;
    const open = capBinds ? room : cursor - gap.start + reach;
    // The next point in the gap at which more becomes possible.
    let opensAt = capBinds && reach > 0 ? gap.start + room : gap.start;
    let moved = false;
    this.work += chains.length + 4;

    for (let index = 0; index < chains.length; index += 1) {
      const chain = chains[index]!;
      const { task, taskLeft } = chain;
      if (task === undefined) continue;
      if (task.until < cursor && task.until > opensAt) opensAt = task.until;
      if (task.until < cursor || chain.waitsUntil < cursor) continue;
      if (index < first && task.until >= lastCursor) continue;
      const space = cursor - task.from < open ? cursor - task.from : open;
      let minutes = longestSitting(taskLeft, task.splits, space);
      for (; minutes > 0; minutes = longestSitting(taskLeft, task.splits, minutes - 1)) {
        const start = cursor - minutes;
        this.moves.push({ chain, task, start, minutes });
        chain.advance(minutes);
        this.explore(
          gapIndex,
          start,
          room - minutes,
          minutes < taskLeft ? index + 1 : index,
          cursor,
        );
        chain.retreat(task, minutes);
        this.moves.pop();
        if (this.waysLeft <= 0) return;
        moved = true;
      }
    }
    if (opensAt > gap.start) this.explore(gapIndex, opensAt, room);
    else if (gapIndex > 0) this.explore(gapIndex - 1, cursor, room);
    else if (!moved) this.finish();
  }

  private finish(): void {
    const { moves } = this;
    let filled = 0;
    let value = 0;
    for (let index = 0; index < moves.length; index += 1) {
      const { minutes, chain } = moves[index]!;
      filled += minutes;
      value += minutes * chain.worth;
    }
    if (value > this.bestValue) {
      this.bestValue = value;
      this.best = moves.slice();
    }
    this.waysLeft = filled >= this.brief.mostMin ? 0 : this.waysLeft - 1;
  }
}
