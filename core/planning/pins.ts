import type { Instant } from '../time/zone';
import { endOf } from './spans';
import type { PlanStep } from './types';

/** Rule 6: a pinned step stays where it is. It lets go once one of its sittings is missed. */
export const holdsPin = (step: PlanStep, today: Instant): boolean =>
  step.pinned &&
  !step.finished &&
  step.planned.length > 0 &&
  step.planned.every((sitting) => endOf(sitting) > today);
