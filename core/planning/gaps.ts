import type { Draft } from './draft';
import { spreadOut } from './spread';
import { type Goal, layoutFrom } from './step-order';
import { layoutOf } from './jobs';

/** Meets the goal in open time, moving no other job. The draft is unchanged if it cannot. */
export function fitInGaps(draft: Draft, goal: Goal): boolean {
  const { job } = goal;
  const before = job.planned > 0 ? layoutOf(job) : [];
  draft.place(job, goal.held);
  const placements = spreadOut(draft.board, goal);
  draft.place(job, placements ? layoutFrom(goal, placements) : before);
  return placements !== null;
}
