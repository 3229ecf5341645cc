import type { ErrorReply } from '@leeway/core/api/contract';

const STATUS: Record<ErrorReply['error'], number> = {
  'bad-request': 400,
  'wrong-code': 400,
  'wrong-identity-token': 400,
  'signed-out': 401,
  'account-deleted': 401,
  forbidden: 403,
  'needs-family-plan': 403,
  'needs-pro': 403,
  'not-found': 404,
  'family-full': 409,
  'already-in-family': 409,
  'too-large': 413,
  'records-refused': 422,
  'too-many-requests': 429,
  'server-error': 500,
  'provider-not-configured': 501,
  'mail-failed': 502,
};

/** Thrown anywhere under a route, it becomes the reply and rolls back any open transaction. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(error: ErrorReply['error'], message: string, refused?: ErrorReply['refused']) {
    super(message);
    this.status = STATUS[error];
    this.reply = { error, message, refused };
  }
}
