import type { PlanInput, Reason } from './types';

export function explainStep(input: PlanInput, stepId: string): Reason {
  const step = input.assignments.flatMap(({ steps }) => steps).find(({ id }) => id === stepId);
  if (!step || step.planned.length === 0) return { kind: 'unscheduled' };
  return { kind: step.pinned ? 'pinned' : 'kept' };
}
