import type { PushReply } from '@leeway/core/api/contract';
import { canonicalText, outranks, settlePush } from '@leeway/core/records/merge';
import { type AnyRecord, keyOf, recordSchema } from '@leeway/core/records/schema';
import { eq, max, sql } from 'drizzle-orm';
import { changeAccount } from '../auth/accounts';
import { records } from '../database/tables';
import type { Queries } from '../database/types';
import { describeIssue } from '../http/read-input';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { announceChange } from './announcements';
import { readRecords } from './stored-records';

function checkRecords(candidates: unknown[]): AnyRecord[] {
  const results = candidates.map((candidate) => recordSchema.safeParse(candidate));
  const refused = results.flatMap(({ error }, index) =>
    error ? [{ index, reason: describeIssue(error) }] : [],
  );
  if (refused.length > 0) {
    throw new Refusal('records-refused', 'Some records are not valid. None was stored.', refused);
  }
  return results.flatMap(({ data }) => data ?? []);
}

function latestByKey(versions: AnyRecord[]): Map<string, AnyRecord> {
  const latest = new Map<string, AnyRecord>();
  for (const record of versions) {
    if (outranks(record, latest.get(keyOf(record)))) latest.set(keyOf(record), record);
  }
  return latest;
}

/** Each record gets a receipt time of its own, so that a page can end at any of them. */
async function storeRecords(
  tx: Queries,
  accountId: string,
  changed: AnyRecord[],
  nowMs: number,
): Promise<void> {
  const [last] = await tx
    .select({ receivedAt: max(records.receivedAt) })
    .from(records)
    .where(eq(records.accountId, accountId));
  const first = Math.max(nowMs, (last?.receivedAt ?? 0) + 1);
  await tx
    .insert(records)
    .values(
      changed.map((record, index) => ({
        accountId,
        key: keyOf(record),
        receivedAt: first + index,
        body: JSON.stringify(record),
      })),
    )
    .onConflictDoUpdate({
      target: [records.accountId, records.key],
      set: { receivedAt: sql`excluded.received_at`, body: sql`excluded.body` },
    });
}

export function pushRecords(
  { db, now }: Services,
  accountId: string,
  candidates: unknown[],
): Promise<PushReply> {
  const pushed = latestByKey(checkRecords(candidates));
  // The account's lock is what keeps receipt times in commit order.
  return changeAccount(db, accountId, async (tx) => {
    const held = latestByKey(await readRecords(tx, accountId, [...pushed.keys()]));
    const serverTime = now();
    const changed: AnyRecord[] = [];
    const corrections: AnyRecord[] = [];
    for (const [key, record] of pushed) {
      const settled = settlePush(record, held.get(key), serverTime);
      if (settled !== held.get(key)) changed.push(settled);
      if (settled !== record && canonicalText(settled) !== canonicalText(record)) {
        corrections.push(settled);
      }
    }
    if (changed.length > 0) {
      await storeRecords(tx, accountId, changed, serverTime);
      await announceChange(tx, accountId);
    }
    return { corrections, serverTime };
  });
}
