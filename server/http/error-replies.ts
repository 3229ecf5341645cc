import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { reportFailure } from '../failures';
import { Refusal } from './refusal';

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new Refusal('too-large', message);
  if (statusCode === 429) return new Refusal('too-many-requests', message);
  if (statusCode < 500) return new Refusal('bad-request', message);
  reportFailure(`${request.method} ${request.routeOptions.url}`, error);
  return new Refusal('server-error', 'The server could not finish this request. Try again.');
}

/** Gives every failure, Fastify's own included, the contract's shape. */
export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  reply.code(refusal.status).send(refusal.reply);
}
