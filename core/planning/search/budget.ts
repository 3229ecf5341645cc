// The search is limited by work done, never by time, so that every device gets the same plan.
// One unit is about one look at one chain.

/**
 * A first round only glances, and a thorough one follows if it gains anything. So a standing
 * shortfall is cheap to plan again, and is not reshuffled by a lucky search as time passes.
 */
const ALLOWANCES = {
  slight: { glance: 500, thorough: 3_000 },
  quick: { glance: 2_000, thorough: 4_000 },
  modest: { glance: 1_500, thorough: 10_000 },
  deep: { glance: 25_000, thorough: 250_000 },
};
const GLANCES_PER_ROUND = 900_000;
const DEPTH_PER_ROUND = 500_000;
const PER_JOB = 3_000;

export type Depth = keyof typeof ALLOWANCES;

/** What one round of planning may spend on searching. A thorough round tries all that a glance does. */
export class Budget {
  private glancesLeft: number;
  private depthLeft: number;

  constructor(jobCount: number, thorough: boolean) {
    this.glancesLeft = GLANCES_PER_ROUND + jobCount * PER_JOB;
    this.depthLeft = thorough ? DEPTH_PER_ROUND + jobCount * PER_JOB : 0;
  }

  get isSpent(): boolean {
    return this.glancesLeft <= 0;
  }

  /** One search gets at most half of the depth that is left, so that it cannot starve the next. */
  allowance(depth: Depth): number {
    const { glance, thorough } = ALLOWANCES[depth];
    return Math.max(glance, Math.min(thorough, this.depthLeft / 2));
  }

  spendOnSetup(work: number): void {
    this.glancesLeft -= work;
  }

  spendOnSearch(work: number, depth: Depth): void {
    const glanced = Math.min(work, ALLOWANCES[depth].glance);
    this.glancesLeft -= glanced;
    this.depthLeft -= work - glanced;
  }
}
