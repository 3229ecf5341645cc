import { randomUUID } from 'node:crypto';
import type { Account, Role } from '@leeway/core/api/contract';
import { remember } from '@leeway/core/work/remember';
import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { accounts, families, members } from '../database/tables';
import type { Queries } from '../database/types';
import { Refusal } from '../http/refusal';

const owned = alias(families, 'owned');
const owner = alias(accounts, 'owner');

export const accountDeleted = (): Refusal =>
  new Refusal('account-deleted', 'This account has been deleted.');

type Finder = (db: Queries, key: string) => Promise<Account | undefined>;

/** Finds the account whose id `idQuery` gives for the placeholder `key`. */
export function accountFinder(name: string, idQuery: SQLWrapper): Finder {
  // Every request looks up its account, so the query is built and planned once.
  const prepared = remember((db: Queries) =>
    db
      .select({
        account: accounts,
        ownedId: owned.id,
        joinedId: members.familyId,
        ownerPurchased: owner.purchased,
      })
      .from(accounts)
      .leftJoin(owned, eq(owned.ownerId, accounts.id))
      .leftJoin(members, eq(members.studentId, accounts.id))
      .leftJoin(families, eq(families.id, members.familyId))
      .leftJoin(owner, eq(owner.id, families.ownerId))
      .where(eq(accounts.id, idQuery))
      .prepare(name),
  );
  return async (db, key) => {
    const [row] = await prepared(db).execute({ key });
    if (!row) return undefined;
    const { account, ownedId, joinedId, ownerPurchased } = row;
    const hasFamilyPro = account.purchased === 'free' && ownerPurchased === 'family';
    return {
      ...account,
      plan: hasFamilyPro ? 'pro' : account.purchased,
      familyId: ownedId ?? joinedId,
    };
  };
}

const findById = accountFinder('account_by_id', sql.placeholder('key'));

export async function readAccount(db: Queries, id: string): Promise<Account> {
  const account = await findById(db, id);
  if (!account) throw accountDeleted();
  return account;
}

/** Runs one account's changes one at a time, on every instance, and none after its deletion. */
export function changeAccount<T>(
  db: Queries,
  id: string,
  change: (tx: Queries) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const [locked] = await tx
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, id))
      .for('no key update');
    if (!locked) throw accountDeleted();
    return change(tx);
  });
}

/** The id of the address's account, which keeps its role, or of a new one. */
export async function ensureAccount(
  tx: Queries,
  email: string | null,
  role: Role,
): Promise<string> {
  const id = randomUUID();
  const [stored] = await tx
    .insert(accounts)
    .values({ id, role, email, purchased: 'free' })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id });
  return stored?.id ?? id;
}

export function requireRole(account: Account, role: Role): void {
  if (account.role !== role) throw new Refusal('forbidden', `Only a ${role} can do this.`);
}
