import type { Account } from '@leeway/core/api/contract';
import { eq } from 'drizzle-orm';
import { accounts, identities, signInCodes } from '../database/tables';
import type { Services } from '../services';
import { announceChange, announceSignOut } from '../sync/announcements';
import { changeAccount } from './accounts';
import { revokeAppleGrant } from './apple';

export async function deleteAccount(
  { db, apple }: Services,
  { id, email }: Account,
): Promise<void> {
  const removed = await changeAccount(db, id, async (tx) => {
    // Announced first, while the family links still say whom to tell.
    await announceChange(tx, id);
    await announceSignOut(tx, id);
    if (email) await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    const linked = await tx.delete(identities).where(eq(identities.accountId, id)).returning();
    // Records, the family and memberships go by cascade.
    await tx.delete(accounts).where(eq(accounts.id, id));
    return linked;
  });
  for (const { grant, clientId } of removed) {
    if (apple && grant && clientId) await revokeAppleGrant(apple, clientId, grant);
  }
}
