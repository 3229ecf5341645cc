import { minutesShort } from '../planning/shortfall';
import type { Instant } from '../time/zone';
import type { Assignment } from './assignment-view';
import type { Schoolwork } from './schoolwork';
import type { Step } from './step-view';

/** What an edit did to work that it was not about. */
export interface SideEffects {
  moved: { assignment: Assignment; step: Step; to: Instant }[];
  shortened: Assignment[];
}

/** `aboutId` is the assignment or step that the student acted on. */
export function sideEffectsOf(
  before: Schoolwork,
  after: Schoolwork,
  now: Instant,
  aboutId?: string,
): SideEffects {
  const earlier = new Map(before.active.map((assignment) => [assignment.id, assignment]));
  const effects: SideEffects = { moved: [], shortened: [] };
  for (const assignment of after.active) {
    const was = earlier.get(assignment.id);
    if (!was || was === assignment || assignment.id === aboutId || assignment.dueAt <= now)
      continue;
    if (minutesShort(assignment) > minutesShort(was)) effects.shortened.push(assignment);
    for (const step of assignment.steps) {
      const old = was.steps.find(({ id }) => id === step.id);
      if (step.id === aboutId || !old?.planned.length) continue;
      const arrived = step.planned.find(({ start }) => !old.planned.some((s) => s.start === start));
      if (arrived) effects.moved.push({ assignment, step, to: arrived.start });
    }
  }
  return effects;
}
