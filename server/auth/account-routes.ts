import { planRequestSchema } from '@leeway/core/api/contract';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { accounts } from '../database/tables';
import { ensureFamily } from '../family/families';
import { readInput } from '../http/read-input';
import type { Services } from '../services';
import { announceChange } from '../sync/announcements';
import { changeAccount, readAccount } from './accounts';
import { deleteAccount } from './delete-account';
import { bearerToken } from './require-sign-in';
import { endSession } from './sessions';

export function addAccountRoutes(app: FastifyInstance, services: Services): void {
  const { db } = services;

  app.get('/me', async ({ account }) => account);

  // Billing has no vendor and so no receipt to check: the server takes the app's word.
  app.put('/me/plan', async ({ account, body }) => {
    const { plan } = readInput(planRequestSchema, body);
    if (plan === account.purchased) return account;
    return changeAccount(db, account.id, async (tx) => {
      await tx.update(accounts).set({ purchased: plan }).where(eq(accounts.id, account.id));
      if (plan === 'family' && account.role === 'parent') await ensureFamily(tx, account.id);
      await announceChange(tx, account.id);
      return readAccount(tx, account.id);
    });
  });

  app.delete('/me', async ({ account }) => {
    await deleteAccount(services, account);
    return { ok: true };
  });

  app.post('/auth/sign-out', async (request) => {
    await endSession(db, request.account.id, bearerToken(request));
    return { ok: true };
  });
}
