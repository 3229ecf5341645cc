import type { Board } from '../board';
import type { Draft } from '../draft';
import { NO_SITTINGS } from '../jobs';
import { type Goal, layoutFrom, tasksOf } from '../step-order';
import type { Budget, Depth } from './budget';
import { chainsOf } from './chains';
import { sweep } from './sweep';

const SETUP_WORK_PER_STEP = 30;

/**
 * Searches for a way to meet all of the goals at once, around every other job. Puts it in the
 * draft if it finds one, and otherwise changes nothing. The search is for the first goal's sake.
 */
export function rearrange(
  draft: Draft,
  goals: readonly Goal[],
  budget: Budget,
  depth: Depth,
): boolean {
  if (budget.isSpent) return false;
  budget.spendOnSetup(
    goals.reduce((steps, { job }) => steps + job.steps.length, 0) * SETUP_WORK_PER_STEP,
  );
  const board = boardFor(draft, goals);
  if (!board) return false;
  const chainsByGoal = goals.map((goal) => chainsOf(tasksOf(goal), goal.job.planStart));
  const allowance = budget.allowance(goals[0]!.job, depth);
  const { moves, work } = sweep(board, chainsByGoal.flat(), allowance);
  budget.spendOnSearch(work, depth);
  if (!moves) return false;

  for (const { job } of goals) draft.lift(job);
  goals.forEach((goal, index) => {
    const chains = chainsByGoal[index]!;
    const own = moves.filter((move) => chains.includes(move.chain));
    draft.place(goal.job, layoutFrom(goal, own));
    draft.swept.add(goal.job);
  });
  return true;
}

/** The draft's board with only the goals' held sittings on it, or null if one has no place. */
function boardFor(draft: Draft, goals: readonly Goal[]): Board | null {
  const board = draft.board.fork();
  for (const { job, held } of goals) {
    for (let index = 0; index < job.steps.length; index += 1) {
      const { sittings } = job.steps[index]!;
      const staying = held[index] ?? NO_SITTINGS;
      for (let at = 0; at < sittings.length; at += 1) {
        if (!staying.includes(sittings[at]!)) board.release(sittings[at]!);
      }
    }
  }
  for (const { job, held } of goals) {
    for (let index = 0; index < held.length; index += 1) {
      for (const sitting of held[index]!) {
        if (job.steps[index]!.sittings.includes(sitting)) continue;
        if (!board.fits(sitting)) return null;
        board.take(sitting);
      }
    }
  }
  return board;
}
