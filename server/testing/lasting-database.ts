import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freshDatabase } from './fresh-database';

/** A place for a database that outlives a server and goes when the test ends. */
export async function lastingDatabase(): Promise<{ url?: string; dataDir: string }> {
  const { url, drop } = await freshDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'leeway-'));
  onTestFinished(async () => {
    await drop();
    await rm(dataDir, { recursive: true });
  });
  return { url, dataDir };
}
