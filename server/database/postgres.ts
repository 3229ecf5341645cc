import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { reportFailure } from '../failures';
import { keepListening } from './postgres-listener';
import type { Database } from './types';

export async function openPostgres(connectionString: string): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool(config);
  // Without these listeners a dropped connection, idle or in use, would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => reportFailure('A database connection', error));
  });
  await pool.query('select 1').catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL cannot be reached', { cause });
  });

  const db = drizzle(pool);
  // Drizzle's own version never returns a connection to the pool if BEGIN fails on it.
  db.transaction = async (work) => {
    const client = await pool.connect();
    return drizzle(client)
      .transaction(work)
      .finally(() => client.release());
  };

  const stops: (() => Promise<void>)[] = [];
  return {
    db,
    async listen(subscriber) {
      stops.push(await keepListening(config, subscriber));
    },
    async close() {
      await Promise.all([...stops.map((stop) => stop()), pool.end()]);
    },
  };
}
