import type { Role, SignInReply } from '@leeway/core/api/contract';
import { and, eq, sql } from 'drizzle-orm';
import { identities } from '../database/tables';
import type { Queries } from '../database/types';
import { ensureAccount } from './accounts';
import { openSession } from './sessions';

export type Identity = Omit<typeof identities.$inferInsert, 'accountId'> & {
  /** Only an address that the provider vouches for, since it opens that address's account. */
  email: string | null;
};

export function signInWithIdentity(
  db: Queries,
  { email, ...identity }: Identity,
  role: Role,
): Promise<SignInReply> {
  const { provider, subject } = identity;
  return db.transaction(async (tx) => {
    // Two first sign-ins at once must not make two accounts.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`,
    );
    const [known] = await tx
      .select({ accountId: identities.accountId })
      .from(identities)
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    const accountId = known?.accountId ?? (await ensureAccount(tx, email, role));
    await tx
      .insert(identities)
      .values({ ...identity, accountId })
      .onConflictDoUpdate({ target: [identities.provider, identities.subject], set: identity });
    return openSession(tx, accountId);
  });
}
