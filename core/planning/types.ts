import type { ClockTime, Day } from '../time/days';
import type { Instant } from '../time/zone';

/** One unbroken stretch of work on one step. */
export interface Sitting {
  start: Instant;
  minutes: number;
}

export interface Span {
  start: Instant;
  end: Instant;
}

/** An end at or before the start falls on the next day. */
export interface TimeRange {
  start: ClockTime;
  end: ClockTime;
}

/** By weekday; 0 is Sunday. */
export type StudyWindows = Partial<Record<number, TimeRange[]>>;

export interface PlanCommitment extends TimeRange {
  id: string;
  weekdays?: readonly number[];
  date?: Day;
  skipDates?: readonly Day[];
}

export interface PlanStep {
  id: string;
  estMin: number;
  pinned: boolean;
  notBefore?: Instant;
  /** The current plan: sittings still to do, in time order. */
  planned: readonly Sitting[];
  /** Work done, standing at the time that it was done. */
  done: readonly Sitting[];
  /** Nothing more is owed, even if `done` holds fewer minutes than the step now takes. */
  finished: boolean;
}

export interface PlanAssignment {
  id: string;
  difficulty: number;
  paceFactor: number;
  dueAt: Instant;
  gradeWeightPct: number;
  bufferReleased: boolean;
  steps: readonly PlanStep[];
}

export interface Availability {
  timeZone: string;
  studyWindows: StudyWindows;
  dailyCapMin: number;
  commitments: readonly PlanCommitment[];
}

export interface PlanInput extends Availability {
  now: Instant;
  assignments: readonly PlanAssignment[];
}

/** Each step's sittings still to do, in time order, by step id. A step with none may be absent. */
export type Plan = ReadonlyMap<string, readonly Sitting[]>;

/** One change that was tried through the planner and makes a short assignment fit. */
export type Remedy =
  | { kind: 'longer-windows'; weekdays: number[]; extraMin: number; studyWindows: StudyWindows }
  | { kind: 'higher-cap'; dailyCapMin: number }
  | { kind: 'skip-commitment'; commitmentId: string; date: Day }
  | { kind: 'unpin'; stepId: string }
  | { kind: 'undo-put-off'; stepId: string }
  | { kind: 'use-buffer-day' };

/** Why a sitting cannot be dropped at a time. */
export type Refusal =
  | { kind: 'past' }
  | { kind: 'after-due' }
  | { kind: 'buffer-day' }
  | { kind: 'commitment'; commitmentId: string }
  | { kind: 'on-pin'; stepId: string }
  | { kind: 'out-of-order'; stepId: string };

/** What a sitting had to come before. */
export type Deadline =
  | { kind: 'due' }
  | { kind: 'buffer-day' }
  | { kind: 'next-step'; stepId: string }
  | { kind: 'share-of-runway' };

/** Why a later day before that deadline was not used. */
export type Obstacle =
  | { kind: 'full'; day: Day }
  | { kind: 'no-window'; day: Day }
  | { kind: 'commitment'; day: Day; commitmentId: string };

/** Why a step stands where it does. */
export type Reason =
  | { kind: 'pinned' }
  | { kind: 'unscheduled' }
  | { kind: 'put-off' }
  | { kind: 'before-runway' }
  /** A later slot is open, but the sitting is still legal, so it was left alone. */
  | { kind: 'kept' }
  | { kind: 'latest-free'; before: Deadline; obstacle?: Obstacle };
