import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const postgresUrl = process.env.TEST_DATABASE_URL || undefined;

export interface FreshDatabase {
  /** Unset without TEST_DATABASE_URL, which leaves the server on PGlite. */
  url?: string;
  drop(): Promise<void>;
}

export async function runSql(connectionString: string, text: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(text).finally(() => client.end());
}

export async function freshDatabase(): Promise<FreshDatabase> {
  if (!postgresUrl) return { drop: async () => undefined };
  const name = `leeway_test_${randomBytes(8).toString('hex')}`;
  await runSql(postgresUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(postgresUrl), { pathname: name }).href,
    drop: async () => void (await runSql(postgresUrl, `drop database ${name} with (force)`)),
  };
}
