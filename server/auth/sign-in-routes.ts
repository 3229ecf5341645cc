import {
  appleRequestSchema,
  type CodeReply,
  codeRequestSchema,
  googleRequestSchema,
  verifyRequestSchema,
} from '@leeway/core/api/contract';
import type { FastifyInstance } from 'fastify';
import { readInput } from '../http/read-input';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { createAppleVerifier } from './apple';
import { sendCode, signInWithCode } from './email-codes';
import { createGoogleVerifier } from './google';
import { signInWithIdentity } from './identities';

const notConfigured = (provider: string): Refusal =>
  new Refusal('provider-not-configured', `${provider} sign-in is not set up on this server.`);

export function addSignInRoutes(app: FastifyInstance, services: Services): void {
  const { db, now, codeSender, apple, google, signInsPerMinute } = services;
  const limited = { config: { rateLimit: { max: signInsPerMinute, timeWindow: '1 minute' } } };
  const verifyApple = apple && createAppleVerifier(apple, now);
  const verifyGoogle = google && createGoogleVerifier(google, now);

  app.post('/auth/code', limited, async ({ body }): Promise<CodeReply> => {
    await sendCode(services, readInput(codeRequestSchema, body).email);
    return { delivery: codeSender.delivery };
  });

  app.post('/auth/verify', limited, async ({ body }) =>
    signInWithCode(services, readInput(verifyRequestSchema, body)),
  );

  app.post('/auth/apple', limited, async ({ body }) => {
    if (!verifyApple) throw notConfigured('Apple');
    const request = readInput(appleRequestSchema, body);
    return signInWithIdentity(db, await verifyApple(request), request.role);
  });

  app.post('/auth/google', limited, async ({ body }) => {
    if (!verifyGoogle) throw notConfigured('Google');
    const request = readInput(googleRequestSchema, body);
    return signInWithIdentity(db, await verifyGoogle(request), request.role);
  });
}
