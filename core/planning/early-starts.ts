import { fitInGaps } from './gaps';
import { isShort, type Job, startsEarly } from './jobs';
import { shuffleFor } from './search/neighbours';
import type { Round } from './search/round';
import { goalFor } from './step-order';

/** Aim 3: brings work that starts before its runway as close to it as it can. True if any moved. */
export function shortenEarlyStarts(round: Round): boolean {
  let moved = false;
  for (const job of round.draft.jobs) {
    while (startsEarly(job) && startLater(round, job)) moved = true;
  }
  return moved;
}

function startLater(round: Round, job: Job): boolean {
  const { draft, bounds } = round;
  const nextDay = draft.board.zone.midnightOf(job.startsAt, 1);
  if ((bounds.latestStart(job, job.planned) ?? -Infinity) < nextDay) return false;
  const goal = goalFor(job, job.planned, nextDay);
  if (fitInGaps(draft, goal)) return true;
  // Moving others cannot undo a start that has been made, and a tick must move nothing.
  if (job.underWay) return false;
  return shuffleFor(round, goal, isShort(job) || bounds.isOverloaded(job) ? 'quick' : 'patient');
}
