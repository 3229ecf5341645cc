import { type Effort, effectiveMinutes, minutesIn } from '../planning/effective-minutes';
import type { PlanStep } from '../planning/types';
import { type Folder, liveRecord } from '../records/ledger';
import type { RecordOf } from '../records/schema';
import { addDays } from '../time/days';
import type { Zone } from '../time/zone';

export type KeyedSitting = RecordOf<'placement'>['sittings'][number];
export type Miss = RecordOf<'placement'>['misses'][number];

/** The spec's Step: its wording joined with its ticks, pin and placement. */
export interface Step extends PlanStep {
  title: string;
  assignmentId: string;
  effectiveMin: number;
  planned: readonly KeyedSitting[];
  done: readonly RecordOf<'tick'>[];
  /** Misses that no tick outranks, oldest first. */
  misses: readonly Miss[];
  /** Where the student last saw the unticked sittings, even if they must now move. */
  shown: readonly KeyedSitting[];
  sessions: readonly RecordOf<'session'>[];
  /** The total that the student confirmed on finishing in Study Mode. */
  actualMin: number | undefined;
  records: {
    step: RecordOf<'step'>;
    placement: RecordOf<'placement'> | undefined;
    pin: RecordOf<'pin'> | undefined;
    deferral: RecordOf<'deferral'> | undefined;
  };
}

export interface StepContext {
  folder: Folder;
  effort: Effort;
  zone: Zone;
  basis: string;
  markedDone: boolean;
  ticks: readonly RecordOf<'tick'>[];
  sessions: readonly RecordOf<'session'>[];
}

/** Lengthens or trims the last sittings so that together they hold `totalMin`. */
function resized(sittings: readonly KeyedSitting[], totalMin: number): KeyedSitting[] {
  let left = totalMin;
  return sittings.flatMap((sitting, index) => {
    const minutes = index === sittings.length - 1 ? left : Math.min(left, sitting.minutes);
    left -= minutes;
    return minutes > 0 ? [{ ...sitting, minutes }] : [];
  });
}

export function readStep(step: RecordOf<'step'>, context: StepContext): Step {
  const { folder, zone } = context;
  const placement = liveRecord(folder, 'placement', step.id);
  const pin = liveRecord(folder, 'pin', step.id);
  const deferral = liveRecord(folder, 'deferral', step.id);
  const done = context.ticks.filter(({ stepId }) => stepId === step.id);
  const unticked = <T extends { key: string }>(items: readonly T[] = []): T[] =>
    items.filter(({ key }) => !done.some(({ id }) => id === key));

  const effectiveMin = effectiveMinutes(step.estMin, context.effort);
  // The length at the last tick counts too, so that a slower pace does not reopen finished work.
  const owedMin = effectiveMin - minutesIn(done);
  const finished =
    context.markedDone || owedMin <= 0 || minutesIn(done) >= (done.at(-1)?.stepMin ?? Infinity);

  const misses = unticked(placement?.misses);
  const lastMiss = misses.at(-1);
  // After a miss, a device whose clock is behind must not put the step back on that day.
  const afterMiss = lastMiss ? zone.at(addDays(lastMiss.day, 1)) : 0;
  const notBefore = Math.max(deferral?.notBefore ?? 0, afterMiss);

  const onPin = unticked(pin?.sittings);
  const pinned =
    !finished &&
    onPin.length > 0 &&
    !onPin.some(({ key }) => misses.some((miss) => miss.key === key));
  const grownMin = Math.max(0, effectiveMin - (pin?.stepMin ?? 0));
  const shown = pinned
    ? resized(onPin, Math.min(owedMin, minutesIn(onPin) + grownMin))
    : unticked(placement?.sittings);
  const stillStands = !finished && placement?.basis === context.basis;

  return {
    id: step.id,
    assignmentId: step.assignmentId,
    title: step.title,
    estMin: step.estMin,
    effectiveMin,
    finished,
    pinned,
    notBefore: notBefore || undefined,
    planned: pinned ? shown : shown.filter(({ start }) => stillStands && start >= notBefore),
    shown,
    done,
    misses,
    sessions: context.sessions.filter(({ stepId }) => stepId === step.id),
    actualMin: liveRecord(folder, 'measurement', step.id)?.actualMin,
    records: { step, placement, pin, deferral },
  };
}

/**
 * The key of a new sitting. It names the day and not the time, so that two devices that disagree
 * on tonight's times still tick the same sitting. It is never that of a tick, a miss or a sibling.
 */
export function sittingKey(
  step: Step,
  dayNumber: number,
  siblings: readonly { key: string }[],
): string {
  const used = [
    ...step.done.map(({ id }) => id),
    ...[...step.misses, ...siblings].map(({ key }) => key),
  ];
  const first = `${step.id}@${dayNumber.toString(36)}`;
  let key = first;
  for (let round = 2; used.includes(key); round += 1) key = `${first}+${round}`;
  return key;
}
