import type { Instant } from '../time/zone';
import type { Board } from './board';
import { effectiveMinutes } from './effective-minutes';
import { type Job, type JobStep, NO_SITTINGS } from './jobs';
import { holdsPin } from './pins';
import { byPriority } from './priority';
import { isHeavy, runwayOf } from './runway';
import { minutesOwed } from './shortfall';
import { endOf } from './spans';
import { canSplit, isLegalSitting } from './splitting';
import type { PlanAssignment, PlanInput, PlanStep, Sitting } from './types';

export interface FixedWork {
  /** Pinned sittings, and unticked ones from earlier today, by step id. */
  fixed: Map<string, readonly Sitting[]>;
  /** Everything else, in order of priority. */
  jobs: Job[];
}

/** Puts the work that the planner may not move on the board, and turns the rest into jobs. */
export function setAsideFixedWork({ assignments, now }: PlanInput, board: Board): FixedWork {
  const today = board.zone.midnightOf(now);
  const fixed = new Map<string, readonly Sitting[]>();
  const done: Sitting[] = [];
  for (const { steps } of assignments) {
    for (let index = 0; index < steps.length; index += 1) {
      const step = steps[index]!;
      if (step.pinned && holdsPin(step, today)) fixed.set(step.id, step.planned);
      if (step.done.length > 0) done.push(...step.done.filter((one) => endOf(one) > today));
    }
  }
  fixed.forEach((pins) => pins.forEach((pin) => board.take(pin)));

  // A sitting under way gives way to a pin but not to a tick, so done work goes on last.
  const reading: Reading = { board, now, today, fixed, begun: [] };
  const jobs = assignments.map((assignment) => toJob(assignment, reading));
  for (const sitting of [...reading.begun, ...done]) board.take(sitting);
  return { fixed, jobs: jobs.filter((job) => job.owed > 0).sort(byPriority) };
}

interface Reading {
  board: Board;
  now: Instant;
  today: Instant;
  fixed: FixedWork['fixed'];
  begun: Sitting[];
}

function toJob(assignment: PlanAssignment, reading: Reading): Job {
  const { board, now, today, fixed } = reading;
  const { from: runwayStart, finishBy } = runwayOf(assignment, board.zone, now);
  const steps: JobStep[] = [];
  let after = -Infinity;
  let total = 0;
  let underWay = false;

  for (let index = 0; index < assignment.steps.length; index += 1) {
    const source = assignment.steps[index]!;
    const started = source.planned.length > 0 && source.planned[0]!.start < now;
    underWay ||= source.done.length > 0;
    if (source.pinned && holdsPin(source, today)) {
      underWay ||= started;
      for (const pin of source.planned) {
        for (const earlier of steps) earlier.until = Math.min(earlier.until, pin.start);
        after = Math.max(after, endOf(pin));
      }
      continue;
    }
    const splits = canSplit(effectiveMinutes(source.estMin, assignment));
    let owed = minutesOwed(source, assignment);
    let from =
      source.notBefore !== undefined && source.notBefore > after ? source.notBefore : after;

    // Nothing can be planned ahead of a begun sitting, so it stays only if no earlier step waits.
    if ((steps.length === 0 || finishBy <= now) && started) {
      const until = firstPinAfter(source, assignment, today);
      for (const sitting of source.planned) {
        const inOrder = sitting.start >= from && endOf(sitting) <= until;
        if (!inOrder || !isBegun(sitting, finishBy, reading)) continue;
        if (!isLegalSitting(owed, splits, sitting.minutes)) continue;
        const begun = [...(fixed.get(source.id) ?? []), sitting];
        fixed.set(source.id, begun.length === source.planned.length ? source.planned : begun);
        reading.begun.push(sitting);
        underWay = true;
        owed -= sitting.minutes;
        after = from = endOf(sitting);
      }
    }
    if (owed === 0) continue;
    if (from < now) from = now;
    steps.push({ source, owed, splits, from, until: finishBy, sittings: NO_SITTINGS });
    total += owed;
  }

  return {
    id: assignment.id,
    heavy: isHeavy(assignment.gradeWeightPct),
    dueAt: assignment.dueAt,
    planStart: runwayStart > now ? runwayStart : now,
    finishBy,
    underWay,
    steps,
    owed: finishBy > now ? total : 0,
    kept: [],
    planned: 0,
    startsAt: Infinity,
  };
}

/** It started earlier today and is either over or still free to run to its end. */
function isBegun(sitting: Sitting, finishBy: Instant, { board, now, today }: Reading): boolean {
  const end = endOf(sitting);
  if (sitting.start >= now || end <= today) return false;
  return end <= now || (end <= finishBy && board.fits({ start: now, minutes: end - now }, true));
}

function firstPinAfter(step: PlanStep, { steps }: PlanAssignment, today: Instant): Instant {
  let first = Infinity;
  for (let index = steps.length - 1; steps[index] !== step; index -= 1) {
    const later = steps[index]!;
    if (holdsPin(later, today)) first = Math.min(first, ...later.planned.map(({ start }) => start));
  }
  return first;
}
