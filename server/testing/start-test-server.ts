import { emailSchema } from '@leeway/core/api/contract';
import { type RunningServer, type ServerOptions, startServer } from '../start-server';
import { freshDatabase } from './fresh-database';

export interface TestServer extends RunningServer {
  /** The last sign-in code sent to the address. */
  codeFor(email: string): string;
}

/** The real server on a free loopback port, with a fresh database unless one is given. */
export async function startTestServer(options: Partial<ServerOptions> = {}): Promise<TestServer> {
  const codes = new Map<string, string>();
  const fresh = options.database ? undefined : await freshDatabase();
  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    database: { url: fresh?.url },
    signInsPerMinute: 1_000_000,
    codeSender: { delivery: 'terminal', send: async (email, code) => void codes.set(email, code) },
    ...options,
    now: options.now ?? (() => Date.now()),
  });
  return {
    url: server.url,
    codeFor(email) {
      const code = codes.get(emailSchema.parse(email));
      if (!code) throw new Error(`No code was sent to ${email}`);
      return code;
    },
    async close() {
      await server.close();
      await fresh?.drop();
    },
  };
}
