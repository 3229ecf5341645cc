import { afterAll } from 'vitest';
import type { ServerOptions } from '../start-server';
import { startTestServer } from './start-test-server';

/** Wednesday 2027-01-06, 15:00 UTC. */
export const START_MS = Date.UTC(2027, 0, 6, 15);
export const MINUTE_MS = 60_000;

/** One server for a test file, on a clock that only the tests move. */
export async function serverForSuite(options?: Partial<ServerOptions>) {
  const clock = { ms: START_MS };
  const server = await startTestServer({ now: () => clock.ms, ...options });
  afterAll(() => server.close());
  return { ...server, clock };
}
