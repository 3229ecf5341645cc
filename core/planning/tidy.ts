import type { Draft } from './draft';
import { fitInGaps } from './gaps';
import { isKept, type Job, layoutOf } from './jobs';
import { goalFor } from './step-order';
import type { Sitting } from './types';

export const MARK_MIN = 5;

/** Aim 5 for work that the search packed tight. Sittings that never moved stay. */
export function spreadSweptWork(draft: Draft): void {
  for (const job of draft.jobs) {
    if (!draft.swept.delete(job) || job.planned === 0) continue;
    const unmoved = layoutOf(job).map((all, index) => all.filter((one) => isKept(job, index, one)));
    fitInGaps(draft, goalFor(job, job.planned, draft.earliestFor(job), unmoved));
  }
}

/** Starts each new sitting on a five-minute mark, where the minutes just before it are open. */
export function startOnMarks(draft: Draft): void {
  const odd: { job: Job; from: number; sitting: Sitting }[] = [];
  for (const job of draft.jobs) {
    for (let index = 0; index < job.steps.length; index += 1) {
      const { sittings, from } = job.steps[index]!;
      for (let at = 0; at < sittings.length; at += 1) {
        const sitting = sittings[at]!;
        if (sitting.start % MARK_MIN > 0 && !isKept(job, index, sitting))
          odd.push({ job, from, sitting });
      }
    }
  }
  // Earliest first, so that each one opens the way for the sitting that abuts it.
  for (const { job, from, sitting } of odd.sort((a, b) => a.sitting.start - b.sitting.start)) {
    // A few odd minutes could hop over the step before them.
    if (sitting.minutes < MARK_MIN) continue;
    const shifted = { start: sitting.start - (sitting.start % MARK_MIN), minutes: sitting.minutes };
    draft.board.release(sitting);
    const final = shifted.start >= from && draft.board.fits(shifted) ? shifted : sitting;
    draft.board.take(final);
    draft.record(
      job,
      layoutOf(job).map((all) => all.map((one) => (one === sitting ? final : one))),
    );
  }
}
