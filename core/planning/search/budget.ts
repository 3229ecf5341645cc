import type { Job } from '../jobs';

// The search is limited by work done, never by time, so that every device gets the same plan.
// One unit is about one look at one chain.

/**
 * Only a job whose trouble is new gets a thorough search; the rest get a glance. So a standing
 * shortfall is cheap to plan again, and is seldom reshuffled by a lucky search as time passes.
 */
const ALLOWANCES = {
  slight: { glance: 500, thorough: 3_000 },
  quick: { glance: 2_000, thorough: 6_000 },
  modest: { glance: 2_000, thorough: 45_000 },
  patient: { glance: 6_000, thorough: 150_000 },
  deep: { glance: 25_000, thorough: 250_000 },
};
const GLANCES_PER_ROUND = 900_000;
const DEPTH_PER_ROUND = 500_000;
const PER_JOB = 3_000;

export type Depth = keyof typeof ALLOWANCES;

/** What one round may spend on searching. Depth is counted apart, so it costs no job its glance. */
export class Budget {
  private glancesLeft: number;
  private depthLeft: number;
  private readonly thorough: ReadonlySet<Job>;

  constructor(jobCount: number, thorough: ReadonlySet<Job> = new Set()) {
    this.thorough = thorough;
    this.glancesLeft = GLANCES_PER_ROUND + jobCount * PER_JOB;
    this.depthLeft = DEPTH_PER_ROUND + jobCount * PER_JOB;
  }

  get isSpent(): boolean {
    return this.glancesLeft <= 0;
  }

  /** One search gets at most half of the depth that is left, so that it cannot starve the next. */
  allowance(job: Job, depth: Depth): number {
    const { glance, thorough } = ALLOWANCES[depth];
    if (!this.thorough.has(job)) return glance;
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
