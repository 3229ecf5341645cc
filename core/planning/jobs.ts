import type { Instant } from '../time/zone';
import { minutesIn } from './effective-minutes';
import type { PlanStep, Sitting } from './types';

/** A step with minutes that the planner may place: not pinned, and not all done or begun. */
export interface JobStep {
  readonly source: PlanStep;
  owed: number;
  readonly splits: boolean;
  /** The bounds set by now, the finish-by time, pins, begun work and being put off. */
  from: Instant;
  until: Instant;
  /** Where the draft has it, in time order. */
  sittings: readonly Sitting[];
}

/** An assignment as the planner works on it. */
export interface Job {
  readonly id: string;
  readonly heavy: boolean;
  readonly dueAt: Instant;
  /** The plan start: the runway's first midnight, or now if that is later. */
  readonly planStart: Instant;
  readonly finishBy: Instant;
  /** Some of it is done, or was due to start earlier today. */
  readonly underWay: boolean;
  readonly steps: readonly JobStep[];
  readonly owed: number;
  /** The sittings of the current plan that are still legal. */
  kept: Layout;
  /** Minutes in the draft. Between stages these are always the first minutes of the work. */
  planned: number;
  /** The start of its first sitting in the draft, or Infinity. */
  startsAt: Instant;
}

export const isShort = (job: Job): boolean => job.planned < job.owed;

export const startsEarly = (job: Job): boolean => job.startsAt < job.planStart;

/** Sittings for each of a job's steps, in step order. */
export type Layout = readonly (readonly Sitting[])[];

export const NO_SITTINGS: readonly Sitting[] = [];

/** Whether one of a step's sittings stands as it did in the current plan. */
export const isKept = (job: Job, stepIndex: number, sitting: Sitting): boolean =>
  job.kept[stepIndex]?.includes(sitting) ?? false;

export const hasMoved = (job: Job): boolean =>
  job.kept.some((kept, index) => kept.some((one) => !job.steps[index]!.sittings.includes(one)));

export const hasChanged = (job: Job): boolean =>
  hasMoved(job) || job.planned !== minutesIn(job.kept.flat());

export const layoutOf = (job: Job): Layout => job.steps.map((step) => step.sittings);
