import { minutesIn } from '@leeway/core/planning/effective-minutes';
import type { Draft } from '@leeway/core/records/schema';
import { instantFromMs, type Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';
import { finishStep, measureStep } from '@leeway/core/work/step-edits';
import type { Step } from '@leeway/core/work/step-view';
import { focusMinutes, type StudyTimer } from './study-timer';

/** The StudySession for a timer that has been stopped, unless it held no work. */
export function sessionOf(step: Step, timer: StudyTimer, nowMs: number): Draft<'session'>[] {
  if (focusMinutes(timer) === 0) return [];
  return [
    {
      kind: 'session',
      id: `${step.id}@${timer.startedAtMs.toString(36)}`,
      assignmentId: step.assignmentId,
      stepId: step.id,
      startedAt: instantFromMs(timer.startedAtMs),
      endedAt: instantFromMs(nowMs),
      focusMin: focusMinutes(timer),
      pomodoros: timer.pomodoros,
    },
  ];
}

/**
 * The step's minutes over all its sittings, or 0 if none was timed. Sittings ticked on days without
 * the timer count as planned; leaving them out would teach a pace that is too fast.
 */
export function minutesWorked(step: Step, timer: StudyTimer, zone: Zone): number {
  const timedMin = step.sessions.reduce(
    (total, { focusMin }) => total + focusMin,
    focusMinutes(timer),
  );
  const timedDays = step.sessions.map(({ endedAt }) => zone.dayOf(endedAt));
  return timedMin && timedMin + minutesIn(step.done.filter(({ day }) => !timedDays.includes(day)));
}

/** Finishes the step with the total that the student confirmed. A total of 0 teaches the pace nothing. */
export function finishInStudyMode(
  { assignment, step }: { assignment: Assignment; step: Step },
  timer: StudyTimer,
  actualMin: number,
  zone: Zone,
  nowMs: number,
): Draft[] {
  // A correction applies to this sitting, since the earlier ones are already on record.
  const thisSittingMin = focusMinutes(timer) + actualMin - minutesWorked(step, timer, zone);
  return [
    ...sessionOf(step, timer, nowMs),
    ...(step.finished
      ? []
      : [finishStep(step, zone, instantFromMs(nowMs), actualMin > 0 ? thisSittingMin : undefined)]),
    ...(actualMin > 0 ? measureStep(assignment, step, actualMin) : []),
  ];
}
