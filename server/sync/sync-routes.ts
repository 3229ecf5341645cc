import { type PullReply, pushRequestSchema } from '@leeway/core/api/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { requireRole } from '../auth/accounts';
import { readInput } from '../http/read-input';
import type { Services } from '../services';
import { readPage } from './pull';
import { pushRecords } from './push';

const PUSH_BYTES = 8 * 1024 * 1024;
const pullQuerySchema = z.object({ since: z.coerce.number().pipe(z.int().min(0)).default(0) });

export function addSyncRoutes(app: FastifyInstance, services: Services): void {
  app.post('/sync/push', { bodyLimit: PUSH_BYTES }, async ({ account, body }) => {
    requireRole(account, 'student');
    return pushRecords(services, account.id, readInput(pushRequestSchema, body, 'records').records);
  });

  app.get('/sync/pull', async ({ account, query }): Promise<PullReply> => {
    const page = await readPage(services.db, account.id, readInput(pullQuerySchema, query).since);
    return { ...page, serverTime: services.now(), user: account };
  });
}
