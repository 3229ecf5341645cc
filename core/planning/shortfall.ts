import { type Effort, effectiveMinutes, minutesIn } from './effective-minutes';
import type { Plan, PlanAssignment, PlanStep } from './types';

export const minutesOwed = (step: PlanStep, effort: Effort): number =>
  step.finished ? 0 : Math.max(0, effectiveMinutes(step.estMin, effort) - minutesIn(step.done));

/** Minutes owed that have no sitting, in `plan` or else in each step's own `planned`. */
export function minutesShort(assignment: PlanAssignment, plan?: Plan): number {
  let short = 0;
  for (const step of assignment.steps) {
    const sittings = plan ? (plan.get(step.id) ?? []) : step.planned;
    short += Math.max(0, minutesOwed(step, assignment) - minutesIn(sittings));
  }
  return short;
}
