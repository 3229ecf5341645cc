import type { Instant } from '../../time/zone';
import type { Draft } from '../draft';
import type { Job } from '../jobs';
import { asLateAsPossible, latestFit } from '../latest-fit';
import { goalFor, tasksOf } from '../step-order';
import { OpenTime } from './open-time';

/** Cheap proofs that no search can succeed, so that a standing shortfall costs little. */
export class Bounds {
  private readonly draft: Draft;
  /** Each job with the minutes that there are before its finish-by time, soonest first. */
  private deadlines: { job: Job; ceiling: number }[] | undefined;

  constructor(draft: Draft) {
    this.draft = draft;
  }

  /** The latest that the job's first `minutes` could start if it had all the time to itself. */
  latestStart(job: Job, minutes: number): Instant | undefined {
    const { bareBoard, now } = this.draft;
    const tasks = tasksOf(goalFor(job, minutes, now));
    return latestFit(bareBoard, asLateAsPossible(tasks))?.at(-1)?.start;
  }

  /** The most minutes that the job can have while every other job has `minutesOf` it. */
  mostFor(job: Job, minutesOf: (other: Job) => number): number {
    const deadlines = (this.deadlines ??= this.listDeadlines());
    let most = Infinity;
    let taken = 0;
    for (let index = 0; index < deadlines.length; index += 1) {
      const { job: other, ceiling } = deadlines[index]!;
      if (other !== job) taken += minutesOf(other);
      if (other.finishBy >= job.finishBy && ceiling - taken < most) most = ceiling - taken;
    }
    return most;
  }

  /** Some work will be left out whatever is done for this job, so a long search buys little. */
  isOverloaded(job: Job): boolean {
    return this.mostFor(job, (other) => other.owed) < job.owed;
  }

  private listDeadlines(): { job: Job; ceiling: number }[] {
    const { bareBoard, jobs, now } = this.draft;
    const openTime = new OpenTime(bareBoard, bareBoard.zone.dayNumberOf(now));
    return jobs
      .map((job) => ({ job, ceiling: openTime.ceilingAt(job.finishBy) }))
      .sort((a, b) => a.job.finishBy - b.job.finishBy);
  }
}
