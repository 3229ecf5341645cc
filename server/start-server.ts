import { type AddressInfo, isIPv6 } from 'node:net';
import { type AppOptions, buildApp } from './build-app';
import { openDatabase } from './database/open-database';
import type { DatabaseLocation } from './database/types';
import { hasCode } from './failures';

export interface ServerOptions extends AppOptions {
  host: string;
  port: number;
  database: DatabaseLocation;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** How long requests under way may take to finish at shutdown. */
const GRACE_MS = 2000;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port } = options;
  const database = await openDatabase(options.database);
  try {
    const app = await buildApp(database, options);
    await app.listen({ host, port });
    const bound = app.server.address() as AddressInfo;
    return {
      url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`,
      async close() {
        const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
        await app.close();
        clearTimeout(cutOff);
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    if (!hasCode(error, 'EADDRINUSE')) throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set PORT.`);
  }
}
