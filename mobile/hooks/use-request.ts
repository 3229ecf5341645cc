import { useState } from 'react';
import { failureLine, type FailureLines } from '@/lib/format/failure-line';

export interface PendingRequest {
  busy: boolean;
  failure: string | undefined;
  run(task: () => Promise<unknown>): void;
}

/** One call that the person is waiting for, and the sentence for its failure. */
export function useRequest(lines?: FailureLines): PendingRequest {
  const [state, setState] = useState<Omit<PendingRequest, 'run'>>({
    busy: false,
    failure: undefined,
  });
  return {
    ...state,
    run(task) {
      if (state.busy) return;
      setState({ busy: true, failure: undefined });
      task().then(
        () => setState({ busy: false, failure: undefined }),
        (error: unknown) => setState({ busy: false, failure: failureLine(error, lines) }),
      );
    },
  };
}
