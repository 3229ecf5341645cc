import { useEffect, useState } from 'react';
import type { Backend } from '@/lib/api/backend';
import { openPlanner, type Planner } from '@/lib/planner';

interface Opened {
  planner?: Planner;
  error?: unknown;
}

/** Closing one planner must finish before the next opens, or it could erase what that one reads. */
let lastClosed: Promise<unknown> = Promise.resolve();

/** The student's planner once its records are read, or why they could not be. */
export function useOpenedPlanner(
  accountId: string,
  backend: Backend,
): Opened & { retry: () => void } {
  const [state, setState] = useState<Opened>({});
  const [tries, setTries] = useState(0);
  useEffect(() => {
    const opening = lastClosed.then(() => openPlanner(accountId, backend));
    opening.then(
      (planner) => setState({ planner }),
      (error: unknown) => setState({ error }),
    );
    return () => {
      // A failure to open was shown above, and leaves nothing to close.
      lastClosed = opening
        .then(
          (planner) => planner.close(),
          () => {},
        )
        .catch(console.error);
    };
  }, [accountId, backend, tries]);
  return { ...state, retry: () => setTries(tries + 1) };
}
