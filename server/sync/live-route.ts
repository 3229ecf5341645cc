import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Database } from '../database/types';
import { Refusal } from '../http/refusal';
import { CLOSE_SIGNED_OUT, LiveDevices } from './live-devices';

export interface LiveTimes {
  tokenWaitMs: number;
  pingEveryMs: number;
}

const LIVE_TIMES: LiveTimes = { tokenWaitMs: 10_000, pingEveryMs: 30_000 };
/** Not 4401, which would sign out a device whose network is only slow. */
const CLOSE_TOO_SLOW = 4408;
const greetingSchema = z.object({ token: z.string() });

function tokenIn(message: string): string | undefined {
  try {
    return greetingSchema.parse(JSON.parse(message)).token;
  } catch {
    return undefined;
  }
}

function dropWhenSilent(socket: WebSocket, pingEveryMs: number): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, pingEveryMs);
  socket.on('pong', () => (answered = true));
  socket.once('close', () => clearInterval(timer));
}

export async function addLiveRoute(
  app: FastifyInstance,
  database: Database,
  { tokenWaitMs, pingEveryMs } = LIVE_TIMES,
): Promise<void> {
  const devices = await LiveDevices.following(database);
  await app.register(fastifyWebsocket, {
    options: { maxPayload: 1024 },
    // A closing handshake with a phone that has gone away would hold up the shutdown.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });

  const wsHandler = (socket: WebSocket): void => {
    dropWhenSilent(socket, pingEveryMs);
    const waiting = setTimeout(() => socket.close(CLOSE_TOO_SLOW), tokenWaitMs);
    socket.once('close', () => clearTimeout(waiting));
    socket.once('message', (message) => {
      clearTimeout(waiting);
      const token = tokenIn(String(message));
      if (token) void devices.admit(socket, token);
      else socket.close(CLOSE_SIGNED_OUT, 'signed-out');
    });
  };
  app.route({
    method: 'GET',
    url: '/sync/live',
    wsHandler,
    handler: async () => {
      throw new Refusal('bad-request', 'This address takes only a WebSocket.');
    },
  });
}
