import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { useState } from 'react';
import { usePlanner } from '@/contexts/planner-context';

/**
 * The work as it stood when an editor opened. Saving only what differs from it keeps whatever
 * another device changed in the meantime.
 */
export function useWorkAtOpen(): Schoolwork {
  const { replica } = usePlanner();
  return useState(() => replica.state.getState().work)[0];
}
