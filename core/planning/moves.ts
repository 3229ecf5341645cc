import type { Instant } from '../time/zone';
import { Timetable } from './availability';
import { holdsPin } from './pins';
import { runwayOf } from './runway';
import { overlaps, spanOf } from './spans';
import type { PlanInput, PlanStep, Refusal, Span } from './types';

/** Why the step's sitting at `fromStart` cannot be dropped at `toStart`, or null if it can. */
export function refuseMove(
  input: PlanInput,
  stepId: string,
  fromStart: Instant,
  toStart: Instant,
): Refusal | null {
  const assignment = input.assignments.find(({ steps }) => steps.some(({ id }) => id === stepId));
  const step = assignment?.steps.find(({ id }) => id === stepId);
  const dragged = step?.planned.find(({ start }) => start === fromStart);
  if (!assignment || !step || !dragged) return null;

  const timetable = new Timetable(input);
  const { zone } = timetable;
  const drop = { start: toStart, end: toStart + dragged.minutes };
  if (drop.start < input.now) return { kind: 'past' };
  if (drop.end > assignment.dueAt) return { kind: 'after-due' };
  if (drop.end > runwayOf(assignment, zone, input.now).finishBy) return { kind: 'buffer-day' };

  for (let day = zone.dayNumberOf(drop.start) - 1; day <= zone.dayNumberOf(drop.end); day += 1) {
    const clash = timetable.commitmentsOn(day).find((busy) => overlaps(busy, drop));
    if (clash) return { kind: 'commitment', commitmentId: clash.commitmentId };
  }

  const today = zone.midnightOf(input.now);
  const isFixed = (other: PlanStep): boolean => other === step || holdsPin(other, today);
  const staying = (other: PlanStep): Span[] =>
    isFixed(other) ? other.planned.filter((sitting) => sitting !== dragged).map(spanOf) : [];
  const under = input.assignments
    .flatMap(({ steps }) => steps)
    .find((other) => staying(other).some((span) => overlaps(span, drop)));
  if (under) return { kind: 'on-pin', stepId: under.id };

  const place = assignment.steps.indexOf(step);
  const crossed = assignment.steps.find(
    (other, index) =>
      index !== place &&
      staying(other).some(({ start }) => (index < place ? start > drop.start : start < drop.start)),
  );
  return crossed ? { kind: 'out-of-order', stepId: crossed.id } : null;
}
