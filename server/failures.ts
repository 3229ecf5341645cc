import { DrizzleQueryError } from 'drizzle-orm';

export const hasCode = (error: unknown, code: string): boolean =>
  typeof error === 'object' && error !== null && 'code' in error && error.code === code;

/** An error and its causes on one line. */
export function describeFailure(error: unknown): string {
  // Drizzle's message quotes the query's parameters, which are users' data.
  if (error instanceof DrizzleQueryError) return describeFailure(error.cause);
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  if (!(error instanceof Error)) return JSON.stringify(error);
  const message = error.message.replace(/\s+/g, ' ');
  return error.cause instanceof Error ? `${message}: ${describeFailure(error.cause)}` : message;
}

export function reportFailure(activity: string, error: unknown): void {
  console.error(`${activity} failed: ${describeFailure(error)}`);
}
