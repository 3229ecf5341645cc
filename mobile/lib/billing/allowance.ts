import { LIMITS } from '@leeway/core/limits';
import type { Billing } from './billing';

/** What a plan allows. Every limit in the app is read from here. */
export interface Allowance {
  /** Study Mode, grades, syllabus scan, and no promos. */
  pro: boolean;
  activeAssignments: number;
}

export function allowanceOf(billing: Billing): Allowance {
  const pro = billing.status() !== 'free';
  return { pro, activeAssignments: pro ? LIMITS.activeAssignments : LIMITS.freeAssignments };
}
