import { refuseMove } from '@leeway/core/planning/moves';
import type { Draft } from '@leeway/core/records/schema';
import type { Instant } from '@leeway/core/time/zone';
import { type Slot, tonightSpan } from '@leeway/core/work/agenda';
import { removed } from '@leeway/core/work/apply-edit';
import { standingOf } from '@leeway/core/work/outlook';
import { findStep, planInputOf, type Schoolwork } from '@leeway/core/work/schoolwork';
import {
  finishStep,
  moveSitting,
  putOffStep,
  tickSitting,
  unpinStep,
} from '@leeway/core/work/step-edits';
import type { Step } from '@leeway/core/work/step-view';
import { useTranslation } from 'react-i18next';
import { usePlanner } from '@/contexts/planner-context';
import { refusalLine } from '@/lib/format/plan-lines';
import { dayTextAt, momentText } from '@/lib/format/when';
import { currentInstant } from '@/lib/minute-clock';
import { useEdit } from './use-edit';

interface StepActions {
  toggle(slot: Slot): void;
  /** Saves drafts that include a tick, and says so if they finish the assignment. */
  record(step: Step, drafts: readonly Draft[], line?: string): void;
  finish(step: Step): void;
  putOff(step: Step): void;
  unpin(step: Step): void;
  /** Returns the reason if the sitting cannot go there. */
  move(slot: Slot, start: Instant): string | undefined;
}

export function useStepActions(): StepActions {
  const { t } = useTranslation();
  const { replica } = usePlanner();
  const edit = useEdit();
  const work = (): Schoolwork => replica.state.getState().work;

  const record: StepActions['record'] = (step, drafts, line) =>
    edit(drafts, {
      about: step.id,
      say(after) {
        const assignment = findStep(after, step.id)?.assignment;
        return assignment?.finished ? t('assignment.nowDone', { title: assignment.title }) : line;
      },
    });

  return {
    record,
    toggle({ step, tick, ...sitting }) {
      if (tick) edit([removed(tick)], { about: step.id });
      else record(step, [tickSitting(step, sitting, work().zone, currentInstant())]);
    },
    finish(step) {
      record(
        step,
        [finishStep(step, work().zone, currentInstant())],
        t('step.nowDone', { step: step.title }),
      );
    },
    putOff(step) {
      const now = currentInstant();
      edit(putOffStep(step, tonightSpan(work(), now).end), {
        about: step.assignmentId,
        say(after) {
          const found = findStep(after, step.id);
          const next = found?.step.planned[0];
          const moved =
            next &&
            t('step.putOffTo', { step: step.title, day: dayTextAt(next.start, after.zone, now) });
          const short =
            found && standingOf(found.assignment, now) === 'short' && t('verdict.short');
          return [moved, short].filter(Boolean).join('\n');
        },
      });
    },
    unpin(step) {
      edit(unpinStep(step), {
        about: step.id,
        say: () => t('step.unpinned', { step: step.title }),
      });
    },
    move({ step, key, start: from }, start) {
      const now = currentInstant();
      const refusal = refuseMove(planInputOf(work(), now), step.id, from, start);
      if (refusal) return refusalLine(refusal, work());
      edit(moveSitting(step, key, start), {
        about: step.id,
        say: ({ zone }) =>
          t('step.pinnedTo', { step: step.title, when: momentText(start, zone, now) }),
      });
      return undefined;
    },
  };
}
