import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { Refusal } from './refusal';

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** `bulkField` is the one that carries the payload: too much in it is a 413, not a 400. */
export function readInput<T>(schema: z.ZodType<T>, input: unknown, bulkField?: keyof T): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const tooLarge = issue?.code === 'too_big' && issue.path[0] === bulkField;
  throw new Refusal(tooLarge ? 'too-large' : 'bad-request', describeIssue(result.error));
}

/** Many clients label every request as JSON, even one with no body, which Fastify refuses. */
export function allowEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}
