import { randomBytes } from 'node:crypto';
import type { Account, SignInReply } from '@leeway/core/api/contract';
import { eq } from 'drizzle-orm';
import { sessions } from '../database/tables';
import type { Queries } from '../database/types';
import { Refusal } from '../http/refusal';
import { announceSignOut } from '../sync/announcements';
import { accountDeleted, findAccount, readAccount } from './accounts';
import { hashSecret } from './secrets';

export async function openSession(tx: Queries, accountId: string): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({ tokenHash: hashSecret(token), accountId });
  return { token, user: await readAccount(tx, accountId) };
}

export async function authenticate(db: Queries, token: string): Promise<Account> {
  const session = db
    .select({ accountId: sessions.accountId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashSecret(token)));
  const account = await findAccount(db, session);
  if (account) return account;
  const [orphaned] = await session;
  throw orphaned ? accountDeleted() : new Refusal('signed-out', 'Sign in again.');
}

export async function endSession(db: Queries, accountId: string, token: string): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
    await announceSignOut(tx, accountId);
  });
}
