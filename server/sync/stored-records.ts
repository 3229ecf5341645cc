import type { AnyRecord } from '@leeway/core/records/schema';
import { and, eq, inArray } from 'drizzle-orm';
import { records } from '../database/tables';
import type { Queries } from '../database/types';

/** A body was checked against the schema when it was pushed. */
export const toRecord = ({ body }: { body: string }): AnyRecord => JSON.parse(body) as AnyRecord;

/** All of an account's records, or those with the given keys. */
export async function readRecords(
  db: Queries,
  accountId: string,
  keys?: string[],
): Promise<AnyRecord[]> {
  const rows = await db
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.accountId, accountId), keys && inArray(records.key, keys)));
  return rows.map(toRecord);
}
