import { windowsOn } from '../planning/availability';
import { byStart, overlaps, spanOf } from '../planning/spans';
import type { Sitting, Span } from '../planning/types';
import type { RecordOf } from '../records/schema';
import type { Instant } from '../time/zone';
import type { Assignment } from './assignment-view';
import type { Schoolwork } from './schoolwork';
import type { Step } from './step-view';

/** A sitting, planned or done, with what it belongs to. */
export interface Slot extends Sitting {
  key: string;
  assignment: Assignment;
  step: Step;
  tick?: RecordOf<'tick'>;
}

export const slotsOfStep = (assignment: Assignment, step: Step): Slot[] => [
  ...step.done.map((tick) => ({
    key: tick.id,
    start: tick.start,
    minutes: tick.minutes,
    tick,
    assignment,
    step,
  })),
  ...step.planned.map((sitting) => ({ ...sitting, assignment, step })),
];

/** Sittings that touch the span, in time order. */
export function slotsWithin(work: Schoolwork, span: Span): Slot[] {
  const touches = (sitting: Sitting): boolean => overlaps(spanOf(sitting), span);
  const slots: Slot[] = [];
  for (const assignment of work.assignments) {
    if (assignment.finished && assignment.lastWorkedAt <= span.start) continue;
    for (const step of assignment.steps) {
      if (step.planned.some(touches) || step.done.some(touches)) {
        slots.push(...slotsOfStep(assignment, step).filter(touches));
      }
    }
  }
  return slots.sort(byStart);
}

/** Today, and on past midnight if one of today's windows runs that late. */
export function tonightSpan({ zone, availability }: Schoolwork, now: Instant): Span {
  const lastWindow = windowsOn(availability, zone.dayOf(now)).at(-1);
  return {
    start: zone.midnightOf(now),
    end: Math.max(zone.midnightOf(now, 1), lastWindow?.end ?? 0),
  };
}

/** Where "Not tonight" sends a sitting: past tonight, or past last night's window if it is still in that. */
export function eveningEndFor(work: Schoolwork, start: Instant, now: Instant): Instant {
  const lastNightEnd = tonightSpan(work, work.zone.midnightOf(now, -1)).end;
  return Math.max(now, start) < lastNightEnd ? lastNightEnd : tonightSpan(work, now).end;
}

/** Tonight's list. A row keeps its place when it is ticked early. */
export function tonightSlots(work: Schoolwork, now: Instant): Slot[] {
  const span = tonightSpan(work, now);
  const listedAt = ({ step, key, start }: Slot): Instant => {
    const planned = step.records.placement?.sittings.find((sitting) => sitting.key === key)?.start;
    return planned !== undefined && planned < span.end ? planned : start;
  };
  return slotsWithin(work, span).sort((a, b) => listedAt(a) - listedAt(b));
}

export function firstSlotFrom(work: Schoolwork, from: Instant): Slot | undefined {
  let first: Slot | undefined;
  for (const assignment of work.active) {
    for (const step of assignment.steps) {
      const sitting = step.planned.find(({ start }) => start >= from);
      if (sitting && (!first || sitting.start < first.start))
        first = { ...sitting, assignment, step };
    }
  }
  return first;
}
