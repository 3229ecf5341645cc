import { minutesIn } from '../planning/effective-minutes';
import type { Remedy } from '../planning/types';
import { LIMITS } from '../limits';
import type { Draft } from '../records/schema';
import type { Instant, Zone } from '../time/zone';
import { removed } from './apply-edit';
import type { Assignment } from './assignment-view';
import { skipOnce } from './commitments';
import { setPreferences } from './preferences';
import { findStep, type Schoolwork } from './schoolwork';
import { type KeyedSitting, type Miss, sittingKey, type Step } from './step-view';

// What the student can do to a step, as the records to write.

const PACE_MEMORY = 0.8;

const removedIfThere = (record: Draft | undefined): Draft[] => (record ? [removed(record)] : []);

/** A tick ahead of time stands just before now, so that it counts toward today. */
export function tickSitting(
  step: Step,
  sitting: KeyedSitting,
  zone: Zone,
  now: Instant,
): Draft<'tick'> {
  const { key, minutes } = sitting;
  return {
    kind: 'tick',
    id: key,
    assignmentId: step.assignmentId,
    stepId: step.id,
    day: zone.dayOf(now),
    start: Math.min(sitting.start, Math.max(zone.midnightOf(now), now - minutes)),
    minutes,
    stepMin: step.effectiveMin,
  };
}

/** For a sitting that was done but not ticked. It counts toward its own day, not today. */
export function tickMiss(step: Step, { key, day, minutes }: Miss, zone: Zone): Draft<'tick'> {
  const lastMinute = zone.at(day, '23:59');
  return tickSitting(step, { key, start: lastMinute, minutes }, zone, lastMinute);
}

export const unplacedMinutes = (step: Step): number =>
  step.finished ? 0 : Math.max(0, step.effectiveMin - minutesIn([...step.done, ...step.planned]));

/** Finishes a step whatever it still owes. Today is charged `workedMin`, or else one sitting. */
export function finishStep(
  step: Step,
  zone: Zone,
  now: Instant,
  workedMin?: number,
): Draft<'tick'> {
  const doneMin = minutesIn(step.done);
  const next = step.planned[0] ?? {
    key: sittingKey(step, zone.dayNumberOf(now), []),
    start: now,
    minutes: step.effectiveMin - doneMin,
  };
  const minutes = Math.max(1, workedMin ?? next.minutes);
  return {
    ...tickSitting(step, { ...next, minutes }, zone, now),
    stepMin: Math.min(step.effectiveMin, doneMin + minutes),
  };
}

export function learnedPace(paceFactor: number, actualMin: number, estMin: number): number {
  const blended = PACE_MEMORY * paceFactor + (1 - PACE_MEMORY) * (actualMin / estMin);
  const clamped = Math.min(LIMITS.slowestPace, Math.max(LIMITS.fastestPace, blended));
  return Math.round(clamped * 10_000) / 10_000;
}

/** Saves a step's time from Study Mode. The subject's pace learns from each step once. */
export function measureStep({ subject }: Assignment, step: Step, actualMin: number): Draft[] {
  const drafts: Draft[] = [
    { kind: 'measurement', id: step.id, assignmentId: step.assignmentId, actualMin },
  ];
  if (step.actualMin !== undefined) return drafts;
  const factor = learnedPace(subject.paceFactor, actualMin, step.estMin);
  return [...drafts, { kind: 'pace', id: subject.id, factor }];
}

export const unpinStep = (step: Step): Draft[] => removedIfThere(step.records.pin);

export const cancelPutOff = (step: Step): Draft[] => removedIfThere(step.records.deferral);

export const putOffStep = (step: Step, notBefore: Instant): Draft[] => [
  { kind: 'deferral', id: step.id, assignmentId: step.assignmentId, notBefore },
  ...unpinStep(step),
];

export const releaseBuffer = (assignmentId: string): Draft<'bufferRelease'> => ({
  kind: 'bufferRelease',
  id: assignmentId,
  assignmentId,
});

export function takeRemedy(work: Schoolwork, assignmentId: string, remedy: Remedy): Draft[] {
  switch (remedy.kind) {
    case 'longer-windows':
      return setPreferences({ studyWindows: remedy.studyWindows });
    case 'higher-cap':
      return setPreferences({ dailyCapMin: remedy.dailyCapMin });
    case 'skip-commitment':
      return [skipOnce(remedy.commitmentId, remedy.date)];
    case 'use-buffer-day':
      return [releaseBuffer(assignmentId)];
    case 'unpin':
    case 'undo-put-off': {
      const step = findStep(work, remedy.stepId)?.step;
      if (!step) return [];
      return remedy.kind === 'unpin' ? unpinStep(step) : cancelPutOff(step);
    }
  }
}
