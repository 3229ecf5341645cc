// The search is limited by work done, never by time, so that every device gets the same plan.
// One unit is about one look at one chain.

const ALLOWANCES = { quick: 3_000, modest: 15_000, deep: 200_000 };
const PER_ROUND = 1_000_000;
const DEEP_PER_ROUND = 400_000;
const PER_JOB = 3_000;

export type Depth = keyof typeof ALLOWANCES;

/** What one round of planning may spend on searching. */
export class Budget {
  private left: number;
  private deepLeft: number;

  constructor(jobCount: number) {
    this.left = PER_ROUND + jobCount * PER_JOB;
    this.deepLeft = DEEP_PER_ROUND + jobCount * PER_JOB;
  }

  get isSpent(): boolean {
    return this.left <= 0;
  }

  /** A deep search gets at most half of what is left for them, so one cannot starve the next. */
  allowance(depth: Depth): number {
    const share = Math.max(ALLOWANCES.modest, this.deepLeft / 2);
    return Math.min(ALLOWANCES[depth], share);
  }

  spend(work: number): void {
    this.left -= work;
    if (work > ALLOWANCES.modest) this.deepLeft -= work;
  }
}
