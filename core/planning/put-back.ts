import { MINUTES_PER_DAY } from '../time/days';
import type { Draft } from './draft';
import { minutesIn } from './effective-minutes';
import { hasChanged, hasMoved, isKept, type Job, type Layout, layoutOf } from './jobs';
import { Budget } from './search/budget';
import { rearrange } from './search/rearrange';
import { type Goal, goalFor, tasksOf } from './step-order';
import type { Sitting } from './types';

const MOST_SINGLE_TRIES = 40;
/** One pass for each. Small searches come first, and again last to gather what the others freed. */
const NEARBY_DAYS = [0, 1, 3, 0];

/** Aim 4: after a search, returns as many sittings as it can to where they were. */
export function putBack(draft: Draft): void {
  if (!draft.jobs.some(hasMoved)) return;
  const changed = draft.jobs.filter((job) => job.planned > 0 && hasChanged(job));
  const budget = new Budget(changed.length);
  for (const jobs of stretchesOf(draft, changed)) {
    if (!jobs.some(hasMoved)) continue;
    // What the search gave each job, holding the sittings that the job had before.
    const homes = jobs.map((job) => goalFor(job, job.planned, draft.earliestFor(job), job.kept));
    if (moveFewest(draft, homes, budget) <= 1) continue;
    for (const days of NEARBY_DAYS) returnOneByOne(draft, homes, days, budget);
  }
}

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

/** Tries moving no sitting, then just one, then one job's. Returns how many it was free to move. */
function moveFewest(draft: Draft, homes: readonly Goal[], budget: Budget): number {
  // Only a sitting that lies near where the unplaced work could go can be in its way.
  const unplaced = homes.flatMap(tasksOf);
  const isInTheWay = ({ start }: Sitting): boolean =>
    unplaced.some(
      ({ from, until }) => start > from - MINUTES_PER_DAY && start < until + MINUTES_PER_DAY,
    );
  const byJob = homes.map(({ held }) => held.flat()).filter((own) => own.some(isInTheWay));
  const singles = byJob
    .flat()
    .filter(isInTheWay)
    .sort((a, b) => b.minutes - a.minutes);

  const tries = [
    [],
    ...singles.slice(0, MOST_SINGLE_TRIES).map((sitting) => [sitting]),
    ...byJob.filter((own) => own.length > 1).sort((a, b) => a.length - b.length),
  ];
  const moving = tries.find((loose) => {
    const goals = homes.map((home) => holding(home, home.held, (one) => !loose.includes(one)));
    return rearrange(draft, goals, budget, 'quick');
  });
  return moving?.length ?? Infinity;
}

/** Sends each moved sitting home if only other moved sittings, within `days`, have to make way. */
function returnOneByOne(draft: Draft, homes: readonly Goal[], days: number, budget: Budget): void {
  const { zone } = draft.board;
  for (const home of homes) {
    home.held.forEach((sittings, index) => {
      for (const sitting of sittings) {
        const layout = layoutOf(home.job);
        if (layout[index]!.includes(sitting) || budget.isSpent) continue;
        const starts = [sitting, ...layout[index]!].map(({ start }) => start);
        const from = zone.midnightOf(Math.min(...starts), -days);
        const until = zone.midnightOf(Math.max(...starts), days + 1);

        const goals = [
          holding(home, home.held, (one, at) => one === sitting || layout[at]!.includes(one)),
        ];
        for (const other of homes) {
          const { job } = other;
          if (other === home || job.startsAt >= until || job.finishBy <= from) continue;
          const stays = (one: Sitting, at: number): boolean =>
            one.start < from || one.start >= until || isKept(job, at, one);
          const goal = holding(other, layoutOf(job), stays);
          if (minutesIn(goal.held.flat()) < job.planned) goals.push(goal);
        }
        rearrange(draft, goals, budget, 'quick');
      }
    });
  }
}

const holding = (
  goal: Goal,
  layout: Layout,
  stays: (sitting: Sitting, stepIndex: number) => boolean,
): Goal => ({
  ...goal,
  held: layout.map((sittings, index) => sittings.filter((sitting) => stays(sitting, index))),
});
