import { type Board, type BoardDay, capacityOf } from '../board';
import type { Chain, Move } from './chains';
import { seededDice } from './dice';
import { DayFill } from './fill-day';
import { OpenTime } from './open-time';

// The results change little over a wide range of these.
const WAYS_PER_DAY = 14;
const BLAME_MIN = 60;
const BLAME_FADES_TO = 0.9;
const NOISE_MIN = 500;
const WAIT_CHANCE = 0.25;
const SLACK_PAD_MIN = 40;
const BACK_DAYS = 3;
const BACK_DAYS_PER_FAILURE = 0.3;

/**
 * Places chains by sweeping backward through the days, across all of them at once. When what is
 * left can no longer fit, it takes back a few days and fills them another way, by seeded chance
 * and in favour of the chains that were left out.
 */
export function sweep(board: Board, chains: readonly Chain[], allowance: number): Outcome {
  if (chains.length === 0) return { moves: [], work: 0 };
  const search = new Sweep(board, chains);
  const found = !search.isHopeless() && search.run(allowance);
  return { moves: found ? search.moves : null, work: search.work };
}

interface Outcome {
  /** Latest first, or null if no way was found. */
  moves: Move[] | null;
  work: number;
}

class Sweep {
  readonly moves: Move[] = [];
  work = 0;
  private readonly lastDay: number;
  private readonly board: Board;
  /** Those that cannot start until latest come first. */
  private readonly chains: Chain[];
  private readonly openTime: OpenTime;
  private readonly roll = seededDice(1);
  private hasFailed = false;

  constructor(board: Board, chains: readonly Chain[]) {
    this.board = board;
    const firstDay = board.zone.dayNumberOf(Math.min(...chains.map(({ from }) => from)));
    this.lastDay = board.zone.dayNumberOf(Math.max(...chains.map(({ until }) => until)) - 1);
    this.openTime = new OpenTime(board, firstDay);
    for (const chain of chains) {
      chain.floor = this.openTime.floorAt(chain.from);
      chain.runwayFloor = this.openTime.floorAt(chain.planStart);
      chain.ceiling = this.openTime.ceilingAt(chain.until);
    }
    this.chains = [...chains].sort((a, b) => b.floor - a.floor);
    this.work = this.lastDay - firstDay;
  }

  /** Some span of time has more work that must lie in it than it can hold. */
  isHopeless(): boolean {
    const { chains } = this;
    this.work += (chains.length * chains.length) / 2;
    for (let top = 0; top < chains.length; top += 1) {
      const { ceiling } = chains[top]!;
      let needed = 0;
      for (let index = 0; index < chains.length; index += 1) {
        const chain = chains[index]!;
        if (chain.ceiling > ceiling) continue;
        needed += chain.left;
        if (needed > ceiling - chain.floor) return true;
      }
    }
    return false;
  }

  /** True once every chain is placed; false at the first failure after `allowance` is used up. */
  run(allowance: number): boolean {
    // For each day filled, how many moves came before it.
    const marks: number[] = [];
    let furthest = 0;
    let failuresSince = 0;
    for (;;) {
      const dayNumber = this.lastDay - marks.length;
      const state = this.takeStock(dayNumber);
      if (state === 'placed') return true;
      if (state === 'open') {
        marks.push(this.moves.length);
        this.fill(dayNumber);
        continue;
      }
      if (this.work > allowance || marks.length === 0) return false;
      this.hasFailed = true;
      failuresSince = marks.length > furthest ? 0 : failuresSince + 1;
      furthest = Math.max(furthest, marks.length);
      // Mostly a day or two, and further the longer that it has been stuck.
      const chance = this.roll();
      const back =
        1 + Math.floor(chance * chance * (BACK_DAYS + failuresSince * BACK_DAYS_PER_FAILURE));
      const [mark = 0] = marks.splice(Math.max(0, marks.length - back));
      while (this.moves.length > mark) {
        const { chain, task, minutes } = this.moves.pop()!;
        chain.retreat(task, minutes);
      }
    }
  }

  /** Checks what is left against the days up to this one, and values each chain by its slack. */
  private takeStock(dayNumber: number): 'placed' | 'open' | 'stuck' {
    const { chains } = this;
    const ceiling = this.openTime.beforeDay(dayNumber + 1);
    const { end } = this.board.day(dayNumber);
    this.work += chains.length + 4;
    let needed = 0;
    for (let index = 0; index < chains.length; index += 1) {
      const chain = chains[index]!;
      if (chain.task === undefined) continue;
      needed += chain.left;
      const slack = ceiling - chain.floor - needed;
      if (slack < 0 || chain.task.from >= end) {
        this.blame(index, end);
        return 'stuck';
      }
      chain.worth = 1 / ((slack + SLACK_PAD_MIN) * (slack + SLACK_PAD_MIN));
    }
    // A minute of one chain also eases every chain that can start earlier.
    for (let index = chains.length - 1, worth = 0; index >= 0; index -= 1) {
      const chain = chains[index]!;
      if (chain.left > 0) chain.worth = worth += chain.worth;
    }
    return needed === 0 ? 'placed' : 'open';
  }

  private blame(lastIndex: number, sweptFrom: number): void {
    for (let index = 0; index < this.chains.length; index += 1) {
      const chain = this.chains[index]!;
      chain.blame *= BLAME_FADES_TO;
      if (index <= lastIndex && chain.left > 0 && chain.until > sweptFrom) chain.blame += BLAME_MIN;
    }
  }

  private fill(dayNumber: number): void {
    const day = this.board.day(dayNumber);
    // The last sitting placed may have reached back past midnight into this day.
    const cursor = Math.min(day.end, this.moves[this.moves.length - 1]?.start ?? Infinity);
    const room = day.room - (day.end - cursor);
    const capacity = Math.min(room, capacityOf(day, day.start, cursor));
    const chains = capacity > 0 ? this.queueFor(day) : [];
    if (chains.length === 0) return;
    let waiting = 0;
    for (let index = 0; index < chains.length; index += 1) waiting += chains[index]!.left;

    const reach = this.board.reachBefore(dayNumber);
    const ways = this.hasFailed ? WAYS_PER_DAY : 1;
    const fill = new DayFill({
      day,
      reach,
      chains,
      ways,
      mostMin: Math.min(waiting, capacity + reach),
    });
    fill.explore(day.gaps.length - 1, cursor, room);
    this.work += fill.work + this.chains.length;
    for (let index = 0; index < fill.best.length; index += 1) {
      const move = fill.best[index]!;
      move.chain.advance(move.minutes);
      this.moves.push(move);
    }
  }

  /** The chains that can use the day, those nearest to running out of runway first. */
  private queueFor({ gaps }: BoardDay): Chain[] {
    const opens = gaps[0]!.start;
    const closes = gaps[gaps.length - 1]!.end;
    const heat = this.hasFailed ? this.roll() : 0;
    const queue: Chain[] = [];
    for (let index = 0; index < this.chains.length; index += 1) {
      const chain = this.chains[index]!;
      if (chain.task === undefined || chain.task.until <= opens) continue;
      chain.urgency = chain.runwayFloor + chain.left + chain.blame;
      if (heat > 0) {
        const boost = heat * this.roll();
        chain.urgency += boost * NOISE_MIN;
        chain.worth *= 1 + boost;
        // Holding back leaves some of the cap for work that can only use the start of the day.
        const waits = this.roll() < heat * WAIT_CHANCE;
        chain.waitsUntil = waits ? opens + Math.floor(this.roll() * (closes - opens)) : Infinity;
      }
      let at = queue.length;
      for (; at > 0 && queue[at - 1]!.urgency < chain.urgency; at -= 1) queue[at] = queue[at - 1]!;
      queue[at] = chain;
    }
    return queue;
  }
}
