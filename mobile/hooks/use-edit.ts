import type { Draft } from '@leeway/core/records/schema';
import { reversalOf } from '@leeway/core/work/apply-edit';
import { readSchoolwork, type Schoolwork } from '@leeway/core/work/schoolwork';
import { sideEffectsOf } from '@leeway/core/work/side-effects';
import { useTranslation } from 'react-i18next';
import { usePlanner } from '@/contexts/planner-context';
import { sideEffectsLine } from '@/lib/format/plan-lines';
import { currentInstant } from '@/lib/minute-clock';
import { showToast } from '@/lib/toast';
import { useRoomFor } from './use-room-for';

interface EditOptions {
  /** What happened, in a sentence, given the work as it now stands. */
  say?: (after: Schoolwork) => string | undefined;
  /** The assignment or step acted on, whose own movement is no news. */
  about?: string;
}

/** Returns the work after the edit, or nothing if the student's plan does not allow it. */
export type Edit = (drafts: readonly Draft[], options?: EditOptions) => Schoolwork | undefined;

/** The one way that screens change records: save, plan again, say what moved, and offer Undo. */
export function useEdit(): Edit {
  const { t } = useTranslation();
  const { replica } = usePlanner();
  const hasRoomFor = useRoomFor();
  return (drafts, { say, about } = {}) => {
    const before = replica.state.getState().work;
    const applied = replica.preview(drafts);
    const after = readSchoolwork(applied.ledger);
    if (!hasRoomFor(after.active.length - before.active.length)) return undefined;
    replica.commit(applied);

    const now = currentInstant();
    const lines = [
      say?.(after),
      sideEffectsLine(sideEffectsOf(before, after, now, about), after.zone, now),
    ];
    const text = lines.filter(Boolean).join('\n');
    const reversal = reversalOf(before.ledger, applied);
    const undo = (): void => {
      replica.commit(replica.preview(reversal));
      showToast({ text: t('common.undone') });
    };
    showToast(text ? { text, undo: reversal.length > 0 ? undo : undefined } : undefined);
    return after;
  };
}
