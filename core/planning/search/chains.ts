import type { Instant } from '../../time/zone';
import type { Placement, StepTask } from '../step-order';

/** Tasks that must follow one another, and how far back the sweep has placed them. */
export class Chain {
  readonly tasks: readonly StepTask[];
  /** The start of the runway, which the first task may be allowed to come before. */
  readonly planStart: Instant;
  readonly from: Instant;
  readonly until: Instant;
  /** The last task with minutes to place, and how many it has. */
  task: StepTask | undefined;
  taskLeft = 0;
  left = 0;
  /** `from`, `planStart` and `until`, as positions in the stretch's `OpenTime`. */
  floor = 0;
  runwayFloor = 0;
  ceiling = 0;
  /** Raised each time that the chain is among those left out. */
  blame = 0;
  /** For the day being filled: its place in the queue, and the value of a minute of it. */
  urgency = 0;
  worth = 0;
  /** It takes no sitting on that day that ends after this. */
  waitsUntil: Instant = Infinity;
  private index: number;

  constructor(tasks: readonly StepTask[], planStart: Instant) {
    this.tasks = tasks;
    this.index = tasks.length - 1;
    this.task = tasks[this.index]!;
    this.taskLeft = this.task.minutes;
    this.from = tasks[0]!.from;
    this.until = this.task.until;
    this.planStart = planStart > this.from ? planStart : this.from;
    for (let index = 0; index < tasks.length; index += 1) this.left += tasks[index]!.minutes;
  }

  advance(minutes: number): void {
    this.left -= minutes;
    this.taskLeft -= minutes;
    if (this.taskLeft > 0) return;
    this.index -= 1;
    this.task = this.index < 0 ? undefined : this.tasks[this.index]!;
    this.taskLeft = this.task ? this.task.minutes : 0;
  }

  retreat(task: StepTask, minutes: number): void {
    if (task !== this.task) {
      this.index += 1;
      this.task = task;
      this.taskLeft = 0;
    }
    this.left += minutes;
    this.taskLeft += minutes;
  }
}

export interface Move extends Placement {
  chain: Chain;
}

/** A pin or a held sitting between two tasks keeps them in order, so each side is its own chain. */
export function chainsOf(tasks: readonly StepTask[], planStart: Instant): Chain[] {
  const chains: Chain[] = [];
  for (let first = 0, past = 1; past <= tasks.length; past += 1) {
    if (past < tasks.length && tasks[past - 1]!.until > tasks[past]!.from) continue;
    chains.push(new Chain(tasks.slice(first, past), planStart));
    first = past;
  }
  return chains;
}
