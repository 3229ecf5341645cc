import type { Board } from '../board';
import type { Budget, Depth } from './budget';
import type { Chain, Move } from './chains';
import { Sweep } from './sweep';

const MOST_DEAD_ENDS = 64;

/**
 * Searches that ran out, with the allowance that each had. A sweep depends on nothing but its
 * problem, so remembering them changes no answer. It spares a standing shortfall the same long
 * search after every edit.
 */
const deadEnds = new Map<string, number>();

/** Placements for all of the chains, latest first, or null if none were found. */
export function solve(
  board: Board,
  chains: readonly Chain[],
  budget: Budget,
  depth: Depth,
): Move[] | null {
  if (chains.length === 0) return [];
  const sweep = new Sweep(board, chains);
  if (sweep.isHopeless()) {
    budget.spend(sweep.work);
    return null;
  }
  const allowance = budget.allowance(depth);
  const problem = depth === 'quick' ? undefined : describe(board, chains, sweep);
  const failedBefore = problem !== undefined && (deadEnds.get(problem) ?? 0) >= allowance;
  if (!failedBefore && sweep.run(allowance)) {
    budget.spend(sweep.work);
    return sweep.moves;
  }
  if (problem !== undefined && !failedBefore) {
    if (deadEnds.size >= MOST_DEAD_ENDS) deadEnds.clear();
    deadEnds.set(problem, allowance);
  }
  // The same charge whether or not the failure was remembered.
  budget.spend(allowance);
  return null;
}

function describe(board: Board, chains: readonly Chain[], { firstDay, lastDay }: Sweep): string {
  const days = Array.from({ length: lastDay - firstDay + 3 }, (_, index) =>
    board.day(firstDay - 1 + index),
  );
  return JSON.stringify([days, chains.map(({ tasks, planStart }) => [tasks, planStart])]);
}
