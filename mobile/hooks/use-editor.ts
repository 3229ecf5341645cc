import { rebase } from '@leeway/core/work/apply-edit';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { useState } from 'react';
import { usePlanner } from '@/contexts/planner-context';
import { type Edit, useEdit } from './use-edit';

/** For a form: the work as it stood at opening, and an `edit` that saves only what was changed since. */
export function useEditor(): { atOpen: Schoolwork; edit: Edit } {
  const { replica } = usePlanner();
  const edit = useEdit();
  const [atOpen] = useState(() => replica.state.getState().work);
  return {
    atOpen,
    edit: (drafts, options) =>
      edit(rebase(drafts, atOpen.ledger, replica.state.getState().work.ledger), options),
  };
}
