import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or a transaction in it. */
export type Queries = PgDatabase<PgQueryResultHKT>;

export interface Subscriber {
  /** What to do with the payload of each NOTIFY channel. */
  channels: Record<string, (payload: string) => void>;
  /** The subscription was down for a while, so messages may have been missed. */
  onResume(): void;
}

export interface Database {
  db: Queries;
  /** Follows the channels until the database is closed. */
  listen(subscriber: Subscriber): Promise<void>;
  close(): Promise<void>;
}

/** With neither a URL nor a folder, the database lives in memory. */
export interface DatabaseLocation {
  url?: string;
  dataDir?: string;
}
