import pg from 'pg';
import { reportFailure } from '../failures';
import type { Subscriber } from './types';

const CHECK_EVERY_MS = 15_000;
const RETRY_AFTER_MS = 1000;

/** Holds one LISTEN connection, and replaces it when it drops. Returns the way to stop. */
export async function keepListening(
  config: pg.ClientConfig,
  { channels, onResume }: Subscriber,
): Promise<() => Promise<void>> {
  let current: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const client = new pg.Client({
      ...config,
      application_name: 'leeway-listener',
      query_timeout: CHECK_EVERY_MS,
    });
    client.on('error', (error) => replace(client, error));
    client.on('notification', ({ channel, payload }) => channels[channel]?.(payload ?? ''));
    try {
      await client.connect();
      for (const channel of Object.keys(channels)) {
        await client.query(`listen ${client.escapeIdentifier(channel)}`);
      }
    } catch (error) {
      await client.end();
      throw error;
    }
    if (stopped) return client.end();
    current = client;
    // A connection that only listens would never notice that the network has dropped it.
    timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => replace(client, error));
    }, CHECK_EVERY_MS);
  }

  function replace(client: pg.Client, error: unknown): void {
    if (client !== current) return;
    reportFailure('Listening for changes', error);
    void disconnect();
    reconnectSoon();
  }

  function reconnectSoon(): void {
    if (stopped) return;
    timer = setTimeout(() => connect().then(onResume, reconnectSoon), RETRY_AFTER_MS);
  }

  async function disconnect(): Promise<void> {
    const client = current;
    current = undefined;
    clearTimeout(timer);
    await client?.end();
  }

  await connect();
  return () => {
    stopped = true;
    return disconnect();
  };
}
