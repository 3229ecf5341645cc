import type { Instant } from '../time/zone';
import { Timetable } from './availability';
import { Board } from './board';
import { FixedWork } from './fixed-work';
import { type Job, type Layout, NO_SITTINGS } from './jobs';
import type { Plan, PlanInput, Sitting } from './types';

/** The plan while it is being made. The stages of `planWork` each improve it for one aim. */
export class Draft {
  readonly now: Instant;
  /** In order of priority. */
  readonly jobs: readonly Job[];
  /** The time that would be open if no job had any. */
  readonly bareBoard: Board;
  readonly board: Board;
  /** Jobs that the search has placed, which packs work tight instead of spreading it. */
  readonly swept = new Set<Job>();
  private readonly fixed: FixedWork;

  constructor(input: PlanInput) {
    this.now = input.now;
    this.bareBoard = Board.empty(new Timetable(input), input.dailyCapMin, input.now);
    this.fixed = new FixedWork(input, this.bareBoard);
    this.jobs = this.fixed.jobs;
    this.board = this.bareBoard.fork();
  }

  /** Takes the job's sittings off the board. */
  lift(job: Job): void {
    if (job.planned === 0) return;
    for (const step of job.steps) {
      const { sittings } = step;
      for (let at = 0; at < sittings.length; at += 1) this.board.release(sittings[at]!);
    }
    this.record(job, []);
  }

  /** Gives the job these sittings in place of those that it has. */
  place(job: Job, layout: Layout): void {
    this.lift(job);
    for (let index = 0; index < layout.length; index += 1) {
      const sittings = layout[index]!;
      for (let at = 0; at < sittings.length; at += 1) this.board.take(sittings[at]!);
    }
    this.record(job, layout);
  }

  /** Notes sittings that are already on the board. */
  record(job: Job, layout: Layout): void {
    let planned = 0;
    let startsAt = Infinity;
    for (let index = job.steps.length - 1; index >= 0; index -= 1) {
      const sittings = (job.steps[index]!.sittings = layout[index] ?? NO_SITTINGS);
      for (let at = sittings.length - 1; at >= 0; at -= 1) {
        planned += sittings[at]!.minutes;
        startsAt = sittings[at]!.start;
      }
    }
    job.planned = planned;
    job.startsAt = startsAt;
  }

  /** The earliest that a job may start without starting on an earlier day than it does. */
  earliestFor(job: Job): Instant {
    return job.startsAt < job.planStart ? this.board.zone.midnightOf(job.startsAt) : job.planStart;
  }

  toPlan(): Plan {
    const plan = new Map(this.fixed.sittings);
    for (const { steps } of this.jobs) {
      for (let index = 0; index < steps.length; index += 1) {
        const { source, sittings } = steps[index]!;
        if (sittings.length === 0) continue;
        const all = plan.get(source.id)?.concat(sittings) ?? sittings;
        plan.set(source.id, areSame(all, source.planned) ? source.planned : all);
      }
    }
    return plan;
  }
}

const areSame = (a: readonly Sitting[], b: readonly Sitting[]): boolean =>
  a === b || (a.length === b.length && a.every((sitting, index) => sitting === b[index]));
