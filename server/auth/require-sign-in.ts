import type { Account } from '@leeway/core/api/contract';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { Queries } from '../database/types';
import { authenticate } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes under `requireSignIn`. */
    account: Account;
  }
}

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Guards every route of this scope, before any body is read. */
export function requireSignIn(scope: FastifyInstance, db: Queries): void {
  scope.decorateRequest('account');
  scope.addHook('onRequest', async (request) => {
    request.account = await authenticate(db, bearerToken(request));
  });
}

/** Counts by account, since a whole school can share one IP address. */
export const limitPerAccount = (max: number, timeWindow: string): RouteShorthandOptions => ({
  config: { rateLimit: { max, timeWindow, keyGenerator: ({ account }) => account.id } },
});
