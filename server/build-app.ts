import fastifyRateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { addAccountRoutes } from './auth/account-routes';
import { requireSignIn } from './auth/require-sign-in';
import { addSignInRoutes } from './auth/sign-in-routes';
import type { Database } from './database/types';
import { addFamilyRoutes } from './family/family-routes';
import { replyWithError } from './http/error-replies';
import { DEFAULT_HEADERS } from './http/headers';
import { allowEmptyJson } from './http/read-input';
import { Refusal } from './http/refusal';
import { serveWebApp } from './http/web-app';
import { addScanRoute } from './scan/scan-route';
import type { Services } from './services';
import { addLiveRoute, type LiveTimes } from './sync/live-route';
import { addSyncRoutes } from './sync/sync-routes';

export interface AppOptions extends Omit<Services, 'db'> {
  webDir?: string;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  liveTimes?: LiveTimes;
}

export async function buildApp(database: Database, options: AppOptions): Promise<FastifyInstance> {
  const { db } = database;
  const services = { ...options, db };
  const app = Fastify({
    bodyLimit: 32 * 1024,
    requestTimeout: 120_000,
    trustProxy: options.trustProxy,
    frameworkErrors: replyWithError,
    // Fastify's own reply during a shutdown does not have the contract's shape.
    return503OnClosing: false,
  });
  allowEmptyJson(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async () => {
    throw new Refusal('not-found', 'There is nothing at this address.');
  });
  app.addHook('onRequest', async (_, reply) => {
    reply.headers(DEFAULT_HEADERS);
  });
  await app.register(fastifyRateLimit, { global: false });
  await addLiveRoute(app, database, options.liveTimes);

  app.get('/health', async () => {
    await db.execute(sql`select 1`);
    return { ok: true };
  });
  addSignInRoutes(app, services);
  await app.register(async (signedIn) => {
    requireSignIn(signedIn, db);
    addAccountRoutes(signedIn, services);
    addSyncRoutes(signedIn, services);
    addFamilyRoutes(signedIn, services);
    addScanRoute(signedIn);
  });
  if (options.webDir) await serveWebApp(app, options.webDir);
  return app;
}
