import type { WebSocket } from '@fastify/websocket';
import { authenticate } from '../auth/sessions';
import type { Database, Queries } from '../database/types';
import { reportFailure } from '../failures';
import { Refusal } from '../http/refusal';
import { CHANGE_CHANNEL, SIGN_OUT_CHANNEL } from './announcements';

export const CLOSE_SIGNED_OUT = 4401;
const CLOSE_SERVER_ERROR = 1011;

interface Device {
  socket: WebSocket;
  token: string;
}

function turnAway(socket: WebSocket, error: unknown): void {
  if (error instanceof Refusal) return socket.close(CLOSE_SIGNED_OUT, error.reply.error);
  reportFailure('Checking a live connection', error);
  socket.close(CLOSE_SERVER_ERROR);
}

/** The signed-in sockets of this instance, by account. */
export class LiveDevices {
  private readonly byAccount = new Map<string, Set<Device>>();

  private constructor(private readonly db: Queries) {}

  static async following(database: Database): Promise<LiveDevices> {
    const devices = new LiveDevices(database.db);
    await database.listen({
      channels: {
        [CHANGE_CHANNEL]: (accountId) => devices.tellToPull(accountId),
        [SIGN_OUT_CHANNEL]: (accountId) => devices.confirmAll(accountId),
      },
      onResume: () => devices.byAccount.forEach((_, accountId) => devices.confirmAll(accountId)),
    });
    return devices;
  }

  async admit(socket: WebSocket, token: string): Promise<void> {
    const account = await authenticate(this.db, token).catch((error) => turnAway(socket, error));
    if (!account || socket.readyState !== socket.OPEN) return;
    const device = { socket, token };
    const devices = this.byAccount.get(account.id) ?? new Set();
    this.byAccount.set(account.id, devices.add(device));
    socket.once('close', () => {
      devices.delete(device);
      if (devices.size === 0) this.byAccount.delete(account.id);
    });
    // A sign-out during the first check was announced before this device could hear it.
    this.confirm(device);
  }

  private tellToPull(accountId: string): void {
    this.byAccount.get(accountId)?.forEach(({ socket }) => socket.send('pull'));
  }

  private confirmAll(accountId: string): void {
    this.byAccount.get(accountId)?.forEach((device) => this.confirm(device));
  }

  private confirm({ socket, token }: Device): void {
    authenticate(this.db, token).then(
      () => socket.send('pull'),
      (error: unknown) => turnAway(socket, error),
    );
  }
}
