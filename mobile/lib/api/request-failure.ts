import type { ErrorReply } from '@leeway/core/api/contract';

export type FailureCode = ErrorReply['error'] | 'offline' | 'unreadable-reply';

export class RequestFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly refused: ErrorReply['refused'] = [],
  ) {
    super(code);
  }
}

export const failureCodeOf = (error: unknown): FailureCode | undefined =>
  error instanceof RequestFailure ? error.code : undefined;
