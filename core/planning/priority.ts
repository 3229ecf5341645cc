import { isShort, type Job } from './jobs';

// Aim 2: who gets the time when not all of the work fits.

/** Heavy assignments first, then earlier due dates. Ids settle ties, so input order never does. */
export const byPriority = (a: Job, b: Job): number =>
  a.heavy !== b.heavy ? (a.heavy ? -1 : 1) : a.dueAt - b.dueAt || (a.id < b.id ? -1 : 1);

/**
 * Whether `other` must give up its time so that `job` can have `minutes` planned. Heavy work comes
 * before other work. Among equals, a whole assignment comes before part of one, so that one that
 * cannot be finished does not leave all that follow it short too.
 */
export function givesWay(other: Job, job: Job, minutes: number): boolean {
  if (other.heavy !== job.heavy) return job.heavy;
  const becomesWhole = minutes === job.owed;
  return isShort(other) === becomesWhole ? becomesWhole : byPriority(job, other) < 0;
}
