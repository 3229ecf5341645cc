import { MINUTES_PER_DAY } from '../time/days';
import type { Draft } from './draft';
import { minutesIn } from './effective-minutes';
import type { Job } from './jobs';
import { Budget } from './search/budget';
import { rearrange } from './search/rearrange';
import { goalFor, tasksOf } from './step-order';
import type { Sitting } from './types';

const MOST_SINGLE_TRIES = 40;

/** Aim 4: after the search has had its way, returns as many sittings as it can to where they were. */
export function putBack(draft: Draft): void {
  if (!draft.jobs.some(hasMoved)) return;
  const changed = draft.jobs.filter((job) => job.planned > 0 && hasChanged(job));
  const budget = new Budget(changed.length, false);
  for (const jobs of stretchesOf(draft, changed)) {
    if (jobs.some(hasMoved)) putBackAmong(draft, jobs, budget);
  }
}

const hasMoved = (job: Job): boolean =>
  job.kept.some((kept, index) => kept.some((one) => !job.steps[index]!.sittings.includes(one)));

const hasChanged = (job: Job): boolean =>
  hasMoved(job) || job.planned !== minutesIn(job.kept.flat());

/** Groups of jobs that share no day with another group. */
function stretchesOf(draft: Draft, jobs: readonly Job[]): Job[][] {
  const stretches: Job[][] = [];
  let until = -Infinity;
  for (const job of [...jobs].sort((a, b) => draft.earliestFor(a) - draft.earliestFor(b))) {
    if (draft.earliestFor(job) >= until) stretches.push([]);
    stretches.at(-1)!.push(job);
    until = Math.max(until, job.finishBy);
  }
  return stretches;
}

function putBackAmong(draft: Draft, jobs: readonly Job[], budget: Budget): void {
  const goals = jobs.map((job) => goalFor(job, job.planned, draft.earliestFor(job), job.kept));
  const byJob = goals.map(({ held }) => held.flat());
  const all = byJob.flat();
  const holdAllBut = (loose: readonly Sitting[]): boolean => {
    const moving = new Set(loose);
    const holding = goals.map((goal) => ({
      ...goal,
      held: goal.held.map((sittings) => sittings.filter((sitting) => !moving.has(sitting))),
    }));
    return rearrange(draft, holding, budget, 'quick');
  };
  if (holdAllBut([])) return;

  // Only a sitting that lies where the unplaced work could go can be in its way.
  const wanting = goals.flatMap(tasksOf);
  const isInTheWay = (sitting: Sitting): boolean =>
    wanting.some(
      ({ from, until }) =>
        sitting.start < until + MINUTES_PER_DAY && sitting.start > from - MINUTES_PER_DAY,
    );
  const suspects = all.filter(isInTheWay).sort((a, b) => b.minutes - a.minutes);
  if (suspects.slice(0, MOST_SINGLE_TRIES).some((sitting) => holdAllBut([sitting]))) return;

  let loose = byJob
    .filter((own) => own.length > 1 && own.some(isInTheWay))
    .sort((a, b) => a.length - b.length)
    .find(holdAllBut) ?? [...all.filter((sitting) => !isInTheWay(sitting)), ...suspects.reverse()];

  /** Holds the whole batch if it can, and otherwise as much of each half. */
  const holdMostOf = (batch: readonly Sitting[], mayFit: boolean): boolean => {
    const rest = loose.filter((sitting) => !batch.includes(sitting));
    if (mayFit && holdAllBut(rest)) {
      loose = rest;
      return true;
    }
    if (batch.length > 1 && !budget.isSpent) {
      const half = batch.length >> 1;
      holdMostOf(batch.slice(half), !holdMostOf(batch.slice(0, half), true));
    }
    return false;
  };
  holdMostOf(loose, false);
}
