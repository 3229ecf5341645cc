import type { PlanAssignment, Sitting } from './types';

export type Effort = Pick<PlanAssignment, 'difficulty' | 'paceFactor'>;

const FLOAT_ERROR = 1e-9;

export const difficultyFactor = (difficulty: number): number => (8 + difficulty) / 10;

/** estMin × pace × (0.8 + 0.1 × difficulty), rounded up to 5. */
export const effectiveMinutes = (estMin: number, { difficulty, paceFactor }: Effort): number =>
  Math.ceil((estMin * paceFactor * difficultyFactor(difficulty)) / 5 - FLOAT_ERROR) * 5;

export function minutesIn(sittings: readonly Pick<Sitting, 'minutes'>[]): number {
  let total = 0;
  for (const { minutes } of sittings) total += minutes;
  return total;
}
