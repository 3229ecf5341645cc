import { findRemedies } from '@leeway/core/planning/remedies';
import type { Remedy } from '@leeway/core/planning/types';
import { planInputOf, type Schoolwork } from '@leeway/core/work/schoolwork';
import { useEffect, useState } from 'react';
import { useNow } from './use-now';

const SLICE_MS = 8;

/** Tries remedies through the planner a slice at a time, between taps. Undefined until it is done. */
export function useRemedies(work: Schoolwork, assignmentId: string): Remedy[] | undefined {
  const now = useNow();
  const [found, setFound] = useState<{ work: Schoolwork; remedies: Remedy[] }>();
  useEffect(() => {
    const search = findRemedies(planInputOf(work, now), assignmentId);
    let timer = setTimeout(function carryOn() {
      const until = performance.now() + SLICE_MS;
      let progress = search.next();
      while (!progress.done && performance.now() < until) progress = search.next();
      if (progress.done) setFound({ work, remedies: progress.value });
      else timer = setTimeout(carryOn);
    });
    return () => clearTimeout(timer);
  }, [work, assignmentId, now]);
  return found?.work === work ? found.remedies : undefined;
}
