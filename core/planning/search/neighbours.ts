import { MINUTES_PER_DAY } from '../../time/days';
import type { Job } from '../jobs';
import { type Goal, goalFor } from '../step-order';
import type { Depth } from './budget';
import { rearrange } from './rearrange';
import type { Round } from './round';

// Only the stretch that is in trouble is searched: the jobs near the one that needs room.

const MOST_NEIGHBOURS = 80;
const SHUFFLE_DAYS = 10;

/** The other jobs that have sittings within `days` of the job's own time, in order of priority. */
export function neighboursOf({ draft }: Round, job: Job, days: number): Job[] {
  const from = Math.min(job.planStart, job.startsAt) - days * MINUTES_PER_DAY;
  const until = job.finishBy + days * MINUTES_PER_DAY;
  const near = draft.jobs.filter(
    (other) => other.startsAt < until && other.finishBy > from && other !== job,
  );
  if (near.length <= MOST_NEIGHBOURS) return near;
  const distance = (other: Job): number => Math.abs(other.finishBy - job.finishBy);
  const nearest = new Set(
    [...near].sort((a, b) => distance(a) - distance(b)).slice(0, MOST_NEIGHBOURS),
  );
  return near.filter((other) => nearest.has(other));
}

/** Meets the goal by moving other jobs, none of which loses minutes or starts any more early. */
export function shuffleFor(round: Round, goal: Goal, depth: Depth): boolean {
  const { draft, budget } = round;
  if (budget.isSpent) return false;
  const among = (others: Job[], howDeep: Depth): boolean => {
    const goals = others.map((other) => goalFor(other, other.planned, draft.earliestFor(other)));
    return rearrange(draft, [goal, ...goals], budget, howDeep);
  };
  const close = neighboursOf(round, goal.job, 0);
  const wide = neighboursOf(round, goal.job, SHUFFLE_DAYS);
  return (
    (close.length < wide.length && among(close, depth === 'slight' ? depth : 'quick')) ||
    among(wide, depth)
  );
}
