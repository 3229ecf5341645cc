import { randomBytes } from 'node:crypto';
import type { Account, SignInReply } from '@leeway/core/api/contract';
import { eq, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { sessions } from '../database/tables';
import type { Queries } from '../database/types';
import { Refusal } from '../http/refusal';
import { announceSignOut } from '../sync/announcements';
import { accountDeleted, accountFinder, readAccount } from './accounts';
import { hashSecret } from './secrets';

export async function openSession(tx: Queries, accountId: string): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({ tokenHash: hashSecret(token), accountId });
  return { token, user: await readAccount(tx, accountId) };
}

const findByTokenHash = accountFinder(
  'account_by_token',
  new QueryBuilder()
    .select({ id: sessions.accountId })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('key'))),
);

export async function authenticate(db: Queries, token: string): Promise<Account> {
  const tokenHash = hashSecret(token);
  const account = await findByTokenHash(db, tokenHash);
  if (account) return account;
  const orphaned = (await db.$count(sessions, eq(sessions.tokenHash, tokenHash))) > 0;
  throw orphaned ? accountDeleted() : new Refusal('signed-out', 'Sign in again.');
}

export async function endSession(db: Queries, accountId: string, token: string): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
    await announceSignOut(tx, accountId);
  });
}
