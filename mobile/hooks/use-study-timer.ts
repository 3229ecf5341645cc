import type { Assignment } from '@leeway/core/work/assignment-view';
import { findStep } from '@leeway/core/work/schoolwork';
import { tickSitting } from '@leeway/core/work/step-edits';
import type { Step } from '@leeway/core/work/step-view';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePlanner, useWork } from '@/contexts/planner-context';
import { currentInstant } from '@/lib/minute-clock';
import { finishInStudyMode, sessionOf } from '@/lib/study/study-records';
import { focusMinutes, pauseTimer, startTimer, type StudyTimer } from '@/lib/study/study-timer';
import { useStepActions } from './use-step-actions';

interface StudyControls {
  /** The timer and its step. Undefined if there is no timer, or its step was deleted. */
  timed: { timer: StudyTimer; assignment: Assignment; step: Step } | undefined;
  start(step: Step): void;
  change(how: (timer: StudyTimer, nowMs: number) => StudyTimer): void;
  /** Saves the minutes so far, and perhaps ticks the sitting. */
  stop(options: { tick: boolean }): void;
  finish(actualMin: number): void;
}

export function useStudyTimer(): StudyControls {
  const { t } = useTranslation();
  const { timer: store } = usePlanner();
  const { record } = useStepActions();
  const work = useWork();
  const timer = useStore(store);
  const found = timer && findStep(work, timer.stepId);
  const timed = found ? { timer, ...found } : undefined;
  const { zone, preferences } = work;

  return {
    timed,
    start(step) {
      const { pomodoroWorkMin, pomodoroBreakMin } = preferences;
      store.setState(startTimer(step.id, pomodoroWorkMin, pomodoroBreakMin, Date.now()), true);
    },
    change(how) {
      if (timer) store.setState(how(timer, Date.now()), true);
    },
    stop({ tick }) {
      if (!timed) return;
      const { step } = timed;
      const stopped = pauseTimer(timed.timer, Date.now());
      const count = focusMinutes(stopped);
      const ticks = step.planned
        .slice(0, tick ? 1 : 0)
        .map((sitting) => tickSitting(step, sitting, zone, currentInstant()));
      record(
        step,
        [...sessionOf(step, stopped, Date.now()), ...ticks],
        count > 0 ? t('study.saved', { count }) : undefined,
      );
      store.setState(null, true);
    },
    finish(actualMin) {
      if (!timed) return;
      const drafts = finishInStudyMode(timed, timed.timer, actualMin, zone, Date.now());
      record(timed.step, drafts, t('step.nowDone', { step: timed.step.title }));
      store.setState(null, true);
    },
  };
}
