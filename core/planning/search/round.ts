import type { Draft } from '../draft';
import type { Bounds } from './bounds';
import type { Budget } from './budget';

/** One pass over the jobs that are short or start early. */
export interface Round {
  draft: Draft;
  bounds: Bounds;
  budget: Budget;
}
