import type { Instant } from '../time/zone';
import { minutesIn } from './effective-minutes';
import { type Job, type Layout, NO_SITTINGS } from './jobs';
import { byStart, endOf } from './spans';
import { isLegalSitting } from './splitting';
import type { Sitting } from './types';

/** What a job should get: its first `minutes`, none of them before `earliest`. */
export interface Goal {
  job: Job;
  minutes: number;
  earliest: Instant;
  /** Sittings that stay where they are. */
  held: Layout;
}

/** The minutes of one step that still need a place, and the bounds that keep the steps in order. */
export interface StepTask {
  stepIndex: number;
  minutes: number;
  splits: boolean;
  from: Instant;
  until: Instant;
  /** Minutes of the goal that belong to earlier steps. */
  offset: number;
}

export interface Placement extends Sitting {
  task: StepTask;
}

/** A goal that holds those of `wanted` that suit it. */
export function goalFor(job: Job, minutes: number, earliest: Instant, wanted?: Layout): Goal {
  let offset = 0;
  const held = wanted?.map((sittings, index) => {
    const { owed, splits } = job.steps[index]!;
    let left = Math.min(owed, minutes - offset);
    offset += owed;
    return sittings.filter((sitting) => {
      if (sitting.start < earliest || !isLegalSitting(left, splits, sitting.minutes)) return false;
      left -= sitting.minutes;
      return true;
    });
  });
  return { job, minutes, earliest, held: held ?? [] };
}

/** Rule 3: a task lies after the held sittings of earlier steps and before those of later ones. */
export function tasksOf({ job, minutes, earliest, held }: Goal): StepTask[] {
  const tasks: StepTask[] = [];
  let from = earliest;
  for (let stepIndex = 0, offset = 0; offset < minutes; stepIndex += 1) {
    const { owed, splits, until, from: notBefore } = job.steps[stepIndex]!;
    const staying = held[stepIndex] ?? NO_SITTINGS;
    let left = owed < minutes - offset ? owed : minutes - offset;
    if (staying.length > 0) {
      left -= minutesIn(staying);
      for (const earlier of tasks) earlier.until = Math.min(earlier.until, staying[0]!.start);
    }
    if (notBefore > from) from = notBefore;
    if (left > 0) tasks.push({ stepIndex, minutes: left, splits, from, until, offset });
    if (staying.length > 0) from = Math.max(from, endOf(staying[staying.length - 1]!));
    offset += owed;
  }
  return tasks;
}

/** The goal's held sittings together with its placements, which come latest first. */
export function layoutFrom({ job, held }: Goal, placements: readonly Placement[]): Layout {
  const layout = job.steps.map(() => NO_SITTINGS);
  for (let index = placements.length - 1; index >= 0; index -= 1) {
    const { task, start, minutes } = placements[index]!;
    const sittings = layout[task.stepIndex]!;
    const last = sittings[sittings.length - 1];
    if (!last) layout[task.stepIndex] = [{ start, minutes }];
    else if (endOf(last) === start) last.minutes += minutes;
    else layout[task.stepIndex] = sittings.concat({ start, minutes });
  }
  if (held.length === 0) return layout;
  return layout.map((sittings, index) => sittings.concat(held[index] ?? []).sort(byStart));
}
