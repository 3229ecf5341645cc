import type { Instant } from '../time/zone';
import { type Board, capacityOf } from './board';
import { asLateAsPossible, latestFit, type Portion } from './latest-fit';
import { BLOCK_MIN } from './splitting';
import { type Goal, type Placement, type StepTask, tasksOf } from './step-order';

// Aim 5: work backward, over the whole runway.

const SPREADS_FROM_MIN = 50;
/** An evening ends up less than one piece over its even share. */
const LONGEST_PIECE_MIN = 60;

/** Places a goal in the board's open time, spread over as much of its runway as has room. */
export function spreadOut(board: Board, goal: Goal): Placement[] | null {
  const tasks = tasksOf(goal);
  const evenings = eveningsOf(board, goal);
  const spread = latestFit(board, shareOut(goal, tasks, evenings, 0));
  if (spread) return spread;

  const tight = latestFit(board, asLateAsPossible(tasks));
  for (let skip = 1; tight && skip < evenings.length - 1; skip = Math.ceil(skip * 1.5)) {
    const later = latestFit(board, shareOut(goal, tasks, evenings, skip));
    if (later) return later;
  }
  return tight;
}

/** The end of each runway day that has time for a sitting. None for early or small work. */
export function eveningsOf(board: Board, { job, earliest, minutes }: Goal): Instant[] {
  const evenings: Instant[] = [];
  if (earliest < job.planStart || minutes < SPREADS_FROM_MIN) return evenings;
  const lastDay = board.zone.dayNumberOf(job.finishBy - 1);
  for (let dayNumber = board.zone.dayNumberOf(earliest); dayNumber <= lastDay; dayNumber += 1) {
    const day = board.day(dayNumber);
    const enough = evenings.length > 0 ? BLOCK_MIN : Math.min(BLOCK_MIN, job.steps[0]!.owed);
    if (capacityOf(day, earliest, job.finishBy) >= enough) evenings.push(day.end);
  }
  return evenings;
}

/**
 * Gives each piece of the work the evening that is as far through the runway as the piece is
 * through the work, so the first piece gets the first evening and the last piece the last.
 * `skip` leaves out the first evenings, for when they turn out to be too full.
 */
export function shareOut(
  goal: Goal,
  tasks: readonly StepTask[],
  evenings: readonly Instant[],
  skip: number,
): Portion[] {
  const portions: Portion[] = [];
  let firstOpen = 0;
  for (let index = 0; index < tasks.length; index += 1) {
    const task = tasks[index]!;
    while (firstOpen < evenings.length && evenings[firstOpen]! <= task.from) firstOpen += 1;
    let last: Portion | undefined;
    for (let before = task.offset, left = task.minutes; left > 0;) {
      const minutes = task.splits ? nextPiece(left, goal.minutes) : left;
      const after = goal.minutes - before - minutes;
      const share =
        after > 0 ? Math.floor(((evenings.length - skip) * before) / (before + after)) : Infinity;
      const place = skip + (share > firstOpen ? share : firstOpen);
      // The last evening's share runs to the finish-by time, in case a short gap follows it.
      const end = place < evenings.length - 1 ? evenings[place]! : task.until;
      const deadline = end < task.until ? end : task.until;
      if (last?.deadline === deadline) last.minutes += minutes;
      else portions.push((last = { task, minutes, deadline }));
      before += minutes;
      left -= minutes;
    }
  }
  return portions;
}

/** Two blocks where it can, since fewer and longer sittings are easier to keep to. */
function nextPiece(left: number, wholeMin: number): number {
  if (left < 2 * BLOCK_MIN || (left <= LONGEST_PIECE_MIN && left < wholeMin)) return left;
  return left >= 3 * BLOCK_MIN ? 2 * BLOCK_MIN : BLOCK_MIN;
}
