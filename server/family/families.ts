import { randomUUID } from 'node:crypto';
import type { Account, FamilyReply } from '@leeway/core/api/contract';
import { keyOf } from '@leeway/core/records/schema';
import { and, eq } from 'drizzle-orm';
import { requireRole } from '../auth/accounts';
import { randomCode } from '../auth/secrets';
import { accounts, families, members, records } from '../database/tables';
import type { Queries } from '../database/types';
import { Refusal } from '../http/refusal';
import { toRecord } from '../sync/stored-records';

const NAME_KEY = keyOf({ kind: 'preference', id: 'displayName' });

/** Leaves out the characters that are read as one another: 0 and O; 1, I and L. */
export const newJoinCode = (): string => randomCode('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 8);

export const needsFamilyPlan = (): Refusal =>
  new Refusal('needs-family-plan', 'This needs a parent with the Family plan.');

export async function ensureFamily(tx: Queries, ownerId: string): Promise<void> {
  await tx
    .insert(families)
    .values({ id: randomUUID(), ownerId, joinCode: newJoinCode() })
    .onConflictDoNothing({ target: families.ownerId });
}

function chosenName(body: string | null): string | undefined {
  const record = body ? toRecord({ body }) : undefined;
  if (record?.kind !== 'preference' || record.deleted) return undefined;
  return record.value.displayName?.trim();
}

export async function readFamily(db: Queries, parent: Account): Promise<FamilyReply> {
  requireRole(parent, 'parent');
  const [family] = await db
    .select({ id: families.id, joinCode: families.joinCode })
    .from(families)
    .where(eq(families.ownerId, parent.id));
  if (!family) throw needsFamilyPlan();
  const students = await db
    .select({ id: accounts.id, email: accounts.email, nameRecord: records.body })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.studentId))
    .leftJoin(records, and(eq(records.accountId, accounts.id), eq(records.key, NAME_KEY)))
    .where(eq(members.familyId, family.id))
    .orderBy(members.joinOrder);
  return {
    ...family,
    students: students.map(({ id, email, nameRecord }) => ({
      id,
      name: chosenName(nameRecord) || email || '',
    })),
  };
}
