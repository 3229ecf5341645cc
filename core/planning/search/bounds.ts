import type { Instant } from '../../time/zone';
import type { Draft } from '../draft';
import type { Job } from '../jobs';
import { asLateAsPossible, latestFit } from '../latest-fit';
import { goalFor, tasksOf } from '../step-order';
import { OpenTime } from './open-time';

/** Cheap proofs that no search can succeed, so that a standing shortfall costs little. */
export class Bounds {
  private readonly draft: Draft;
  private knownTotals: Totals | undefined;

  constructor(draft: Draft) {
    this.draft = draft;
  }

  /** The latest that the job's first `minutes` could start if it had all the time to itself. */
  latestStart(job: Job, minutes: number): Instant | undefined {
    const { bareBoard, now } = this.draft;
    const tasks = tasksOf(goalFor(job, minutes, now));
    return latestFit(bareBoard, asLateAsPossible(tasks))?.at(-1)?.start;
  }

  /** There are enough minutes in all for the job to have these while the others keep theirs. */
  leavesRoom(job: Job, minutes: number, yields?: (other: Job) => boolean): boolean {
    if (!this.isOverloaded(job)) return true;
    const { deadlines } = this.totals();
    for (let index = 0, taken = minutes; index < deadlines.length; index += 1) {
      const { job: other, ceiling } = deadlines[index]!;
      if (other.planned > 0 && other !== job && !yields?.(other)) taken += other.planned;
      if (taken > ceiling && other.finishBy >= job.finishBy) return false;
    }
    return true;
  }

  /** By the job's finish-by time or a later one, more work is owed than there is time for. */
  isOverloaded(job: Job): boolean {
    return job.finishBy <= this.totals().overloadedUntil;
  }

  private totals(): Totals {
    return (this.knownTotals ??= totalsOf(this.draft));
  }
}

interface Totals {
  /** Each job with the minutes that there are before its finish-by time, soonest first. */
  deadlines: { job: Job; ceiling: number }[];
  overloadedUntil: Instant;
}

function totalsOf({ bareBoard, jobs, now }: Draft): Totals {
  const openTime = new OpenTime(bareBoard, bareBoard.zone.dayNumberOf(now));
  let owed = 0;
  let overloadedUntil = -Infinity;
  const deadlines = [...jobs]
    .sort((a, b) => a.finishBy - b.finishBy)
    .map((job) => {
      const ceiling = openTime.ceilingAt(job.finishBy);
      owed += job.owed;
      if (owed > ceiling) overloadedUntil = job.finishBy;
      return { job, ceiling };
    });
  return { deadlines, overloadedUntil };
}
