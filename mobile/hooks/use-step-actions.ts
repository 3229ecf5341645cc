import type { Draft } from '@leeway/core/records/schema';
import { eveningEndFor, type Slot } from '@leeway/core/work/agenda';
import { removed } from '@leeway/core/work/apply-edit';
import { type Move, moveSitting, refusalOf } from '@leeway/core/work/move-sitting';
import { standingOf } from '@leeway/core/work/outlook';
import { findStep, type Schoolwork } from '@leeway/core/work/schoolwork';
import { finishStep, putOffStep, tickSitting, unpinStep } from '@leeway/core/work/step-edits';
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
  move(move: Move): string | undefined;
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
      edit(putOffStep(step, eveningEndFor(work(), step.planned[0]?.start ?? now, now)), {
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
    move(move) {
      const { step, start } = move;
      const now = currentInstant();
      const refusal = refusalOf(move, work(), now);
      if (refusal) return refusalLine(refusal, work());
      edit(moveSitting(move, work().zone), {
        about: step.id,
        say: ({ zone }) =>
          t('step.pinnedTo', { step: step.title, when: momentText(start, zone, now) }),
      });
      return undefined;
    },
  };
}
