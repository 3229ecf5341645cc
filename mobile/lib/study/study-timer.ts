import { MS_PER_MINUTE } from '@leeway/core/time/days';
import { z } from 'zod';

/** A timer that nobody touches stops after this many rounds, so a forgotten one counts little. */
const UNATTENDED_ROUNDS = 4;

/** Only timestamps and totals, so the timer is right whenever the app next looks at it. */
export const studyTimerSchema = z.object({
  stepId: z.string(),
  startedAtMs: z.int(),
  lengthMs: z.object({ focus: z.int().positive(), break: z.int().positive() }),
  phase: z.enum(['focus', 'break']),
  /** `phaseMs` and `focusMs` are as they stood at this time. Null while paused. */
  runningSinceMs: z.int().nullable(),
  phaseMs: z.int(),
  focusMs: z.int(),
  pomodoros: z.int(),
});

export type StudyTimer = z.infer<typeof studyTimerSchema>;

export const startTimer = (
  stepId: string,
  focusMin: number,
  breakMin: number,
  nowMs: number,
): StudyTimer => ({
  stepId,
  startedAtMs: nowMs,
  lengthMs: { focus: focusMin * MS_PER_MINUTE, break: breakMin * MS_PER_MINUTE },
  phase: 'focus',
  runningSinceMs: nowMs,
  phaseMs: 0,
  focusMs: 0,
  pomodoros: 0,
});

export const msLeftInPhase = ({ lengthMs, phase, phaseMs }: StudyTimer): number =>
  lengthMs[phase] - phaseMs;

const ranFor = (timer: StudyTimer, ms: number): StudyTimer => ({
  ...timer,
  phaseMs: timer.phaseMs + ms,
  focusMs: timer.focusMs + (timer.phase === 'focus' ? ms : 0),
});

/** The timer as it will stand at the end of each phase, if it is left alone. */
function statesAhead(timer: StudyTimer): { atMs: number; timer: StudyTimer }[] {
  const states = [];
  for (let current = timer; current.runningSinceMs !== null;) {
    const atMs = current.runningSinceMs + msLeftInPhase(current);
    const pomodoros = current.pomodoros + (current.phase === 'focus' ? 1 : 0);
    current = {
      ...ranFor(current, msLeftInPhase(current)),
      phase: current.phase === 'focus' ? 'break' : 'focus',
      phaseMs: 0,
      pomodoros,
      runningSinceMs: pomodoros - timer.pomodoros < UNATTENDED_ROUNDS ? atMs : null,
    };
    states.push({ atMs, timer: current });
  }
  return states;
}

export function timerAt(stored: StudyTimer, nowMs: number): StudyTimer {
  const timer =
    statesAhead(stored)
      .filter(({ atMs }) => atMs <= nowMs)
      .at(-1)?.timer ?? stored;
  if (timer.runningSinceMs === null) return timer;
  return { ...ranFor(timer, Math.max(0, nowMs - timer.runningSinceMs)), runningSinceMs: nowMs };
}

export const phaseEnds = (
  stored: StudyTimer,
  nowMs: number,
): { atMs: number; next: StudyTimer['phase'] | 'paused' }[] =>
  statesAhead(stored)
    .filter(({ atMs }) => atMs > nowMs)
    .map(({ atMs, timer }) => ({
      atMs,
      next: timer.runningSinceMs === null ? 'paused' : timer.phase,
    }));

export const pauseTimer = (timer: StudyTimer, nowMs: number): StudyTimer => ({
  ...timerAt(timer, nowMs),
  runningSinceMs: null,
});

export const resumeTimer = (timer: StudyTimer, nowMs: number): StudyTimer => ({
  ...timerAt(timer, nowMs),
  runningSinceMs: nowMs,
});

export const skipBreak = (timer: StudyTimer, nowMs: number): StudyTimer => ({
  ...resumeTimer(timer, nowMs),
  phase: 'focus',
  phaseMs: 0,
});

export const focusMinutes = ({ focusMs }: StudyTimer): number =>
  Math.round(focusMs / MS_PER_MINUTE);
