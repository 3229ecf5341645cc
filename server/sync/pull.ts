import type { PullReply } from '@leeway/core/api/contract';
import { remember } from '@leeway/core/work/remember';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { records } from '../database/tables';
import type { Queries } from '../database/types';
import { toRecord } from './stored-records';

const PAGE_RECORDS = 1000;
/** A page ends with the record that reaches this size. */
const PAGE_BYTES = 1024 * 1024;

const pageQuery = remember((db: Queries) => {
  const size = sql`octet_length(${records.body})`;
  const inOrder = sql`(order by ${records.receivedAt})`;
  const next = db
    .select({
      body: records.body,
      receivedAt: records.receivedAt,
      bytesBefore: sql`sum(${size}) over ${inOrder} - ${size}`.as('bytes_before'),
      more: sql<boolean>`lead(true, 1, false) over ${inOrder}`.as('more'),
    })
    .from(records)
    .where(
      and(
        eq(records.accountId, sql.placeholder('accountId')),
        gt(records.receivedAt, sql.placeholder('since')),
      ),
    )
    .orderBy(records.receivedAt)
    .limit(PAGE_RECORDS)
    .as('next');
  return db
    .select({ body: next.body, receivedAt: next.receivedAt, more: next.more })
    .from(next)
    .where(lt(next.bytesBefore, PAGE_BYTES))
    .orderBy(next.receivedAt)
    .prepare('pull_page');
});

export async function readPage(
  db: Queries,
  accountId: string,
  since: number,
): Promise<Pick<PullReply, 'records' | 'since' | 'more'>> {
  const rows = await pageQuery(db).execute({ accountId, since });
  const last = rows.at(-1);
  return {
    records: rows.map(toRecord),
    since: last?.receivedAt ?? since,
    more: last?.more ?? false,
  };
}
