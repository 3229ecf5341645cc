import { sql } from 'drizzle-orm';
import type { Queries } from '../database/types';

// NOTIFY is delivered at commit, to every instance, and not at all after a rollback.
// The payload is an account's id.

export const CHANGE_CHANNEL = 'leeway_change';
export const SIGN_OUT_CHANNEL = 'leeway_sign_out';

/** Tells the account's devices to pull, and those of its parent or its students. */
export async function announceChange(tx: Queries, accountId: string): Promise<void> {
  await tx.execute(sql`
    with links as not materialized (
      select student_id, owner_id from members join families on families.id = family_id
    )
    select pg_notify(${CHANGE_CHANNEL}, id) from (
      select ${accountId}::text as id
      union all select owner_id from links where student_id = ${accountId}
      union all select student_id from links where owner_id = ${accountId}
    ) as concerned`);
}

/** Has the tokens of the account's open sockets checked again. */
export async function announceSignOut(tx: Queries, accountId: string): Promise<void> {
  await tx.execute(sql`select pg_notify(${SIGN_OUT_CHANNEL}, ${accountId})`);
}
