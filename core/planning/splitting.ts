// Rule 5: only a step of an hour or more splits, into whole blocks of which one carries the rest.

export const BLOCK_MIN = 25;
const SPLITS_FROM_MIN = 60;

export const canSplit = (effectiveMin: number): boolean => effectiveMin >= SPLITS_FROM_MIN;

/** The longest sitting that fits in `space` and leaves a legal rest of `left`, or 0. */
export function longestSitting(left: number, splits: boolean, space: number): number {
  if (left <= space) return left;
  const most = space < left - BLOCK_MIN ? space : left - BLOCK_MIN;
  if (!splits || most < BLOCK_MIN) return 0;
  const blocks = most - (most % BLOCK_MIN);
  const carrying = blocks + (left % BLOCK_MIN);
  return carrying <= most ? carrying : blocks;
}

export const isLegalSitting = (left: number, splits: boolean, minutes: number): boolean =>
  minutes > 0 && longestSitting(left, splits, minutes) === minutes;

/** The longest sitting in `space` that carries the odd minutes of `left`, or 0. */
export function longestCarrying(left: number, space: number): number {
  const blocksLeftOver = Math.max(0, Math.ceil((left - space) / BLOCK_MIN));
  const minutes = left - blocksLeftOver * BLOCK_MIN;
  return minutes >= BLOCK_MIN ? minutes : 0;
}
