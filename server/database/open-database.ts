import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import type { Database, DatabaseLocation } from './types';

export async function openDatabase({ url, dataDir }: DatabaseLocation): Promise<Database> {
  const database = await (url ? openPostgres(url) : openEmbedded(dataDir));
  try {
    await migrate(database.db);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
