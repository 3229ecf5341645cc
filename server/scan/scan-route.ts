import { type ExtractReply, extractRequestSchema } from '@leeway/core/api/contract';
import { extractItems } from '@leeway/core/syllabus/extract-items';
import type { FastifyInstance } from 'fastify';
import { limitPerAccount } from '../auth/require-sign-in';
import { readInput } from '../http/read-input';
import { Refusal } from '../http/refusal';

/** A character can take six bytes in JSON. */
const SCAN_BYTES = 512 * 1024;

export function addScanRoute(app: FastifyInstance): void {
  const options = { ...limitPerAccount(30, '1 minute'), bodyLimit: SCAN_BYTES };
  app.post('/scan/extract', options, async ({ account, body }): Promise<ExtractReply> => {
    if (account.plan === 'free') throw new Refusal('needs-pro', 'Syllabus scan is part of Pro.');
    return { items: extractItems(readInput(extractRequestSchema, body, 'text')) };
  });
}
