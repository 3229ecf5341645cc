import { Zone } from '../time/zone';
import { freeTimeBetween } from './availability';
import { minutesIn } from './effective-minutes';
import { holdsPin } from './pins';
import { runwayOf } from './runway';
import { minutesOwed } from './shortfall';
import { endOf, spanOf, withoutSpan } from './spans';
import type { Plan, PlanInput, Sitting } from './types';

export function planWork(input: PlanInput): Plan {
  const zone = Zone.named(input.timeZone);
  const today = zone.midnightOf(input.now);
  const last = Math.max(input.now, ...input.assignments.map(({ dueAt }) => dueAt));
  let free = freeTimeBetween(input, input.now, last);
  const load = new Map<number, number>();
  const plan = new Map<string, readonly Sitting[]>();
  const room = (at: number): number => input.dailyCapMin - (load.get(zone.dayNumberOf(at)) ?? 0);
  const take = (sitting: Sitting): void => {
    free = withoutSpan(free, spanOf(sitting));
    load.set(
      zone.dayNumberOf(sitting.start),
      input.dailyCapMin - room(sitting.start) + sitting.minutes,
    );
  };
  const open = input.assignments.filter((assignment) => {
    const settled = assignment.steps.every(
      (step) =>
        minutesIn(step.planned) === minutesOwed(step, assignment) &&
        step.planned.every((sitting) => endOf(sitting) > today),
    );
    for (const step of assignment.steps) {
      step.done.forEach(take);
      if (!settled && !holdsPin(step, today)) continue;
      step.planned.forEach(take);
      plan.set(step.id, step.planned);
    }
    return !settled;
  });
  for (const assignment of open) {
    const runway = runwayOf(assignment, zone, input.now);
    let cursor = runway.from;
    for (const step of assignment.steps) {
      if (plan.has(step.id)) continue;
      const sittings: Sitting[] = [];
      let left = minutesOwed(step, assignment);
      for (const span of free) {
        const start = Math.max(span.start, cursor, step.notBefore ?? 0);
        const space = Math.min(Math.min(span.end, runway.finishBy) - start, room(start));
        const part = left < 60 ? 0 : Math.floor(Math.min(space, left - 25) / 25) * 25;
        const minutes = space >= left ? left : part;
        if (minutes <= 0) continue;
        sittings.push({ start, minutes });
        take({ start, minutes });
        cursor = start + minutes;
        left -= minutes;
      }
      plan.set(step.id, sittings);
      if (left > 0) break;
    }
  }
  return plan;
}
