import type { Account } from '@leeway/core/api/contract';
import { LIMITS } from '@leeway/core/limits';
import { and, eq } from 'drizzle-orm';
import { changeAccount, readAccount, requireRole } from '../auth/accounts';
import { families, members } from '../database/tables';
import type { Queries } from '../database/types';
import { Refusal } from '../http/refusal';
import { announceChange } from '../sync/announcements';
import { needsFamilyPlan, newJoinCode } from './families';

export interface Seat {
  familyId: string;
  studentId: string;
}

const isSeat = ({ familyId, studentId }: Seat): ReturnType<typeof and> =>
  and(eq(members.familyId, familyId), eq(members.studentId, studentId));

/** Another family's student and one who does not exist get the same answer. */
export async function requireOwnStudent(db: Queries, parent: Account, seat: Seat): Promise<void> {
  requireRole(parent, 'parent');
  if (seat.familyId !== parent.familyId || (await db.$count(members, isSeat(seat))) === 0) {
    throw new Refusal('not-found', 'That student is not in your family.');
  }
}

export function joinFamily(db: Queries, student: Account, code: string): Promise<Account> {
  requireRole(student, 'student');
  return changeAccount(db, student.id, async (tx) => {
    // Students who join together count the seats one after the other.
    const [family] = await tx
      .select()
      .from(families)
      .where(eq(families.joinCode, code))
      .for('update');
    if (!family) throw new Refusal('not-found', 'No family has that code.');
    const current = await readAccount(tx, student.id);
    if (current.familyId === family.id) return current;
    if (current.familyId) throw new Refusal('already-in-family', 'Leave your family first.');
    if ((await readAccount(tx, family.ownerId)).purchased !== 'family') throw needsFamilyPlan();
    if ((await tx.$count(members, eq(members.familyId, family.id))) >= LIMITS.familySeats) {
      throw new Refusal('family-full', 'Family is full.');
    }
    await tx.insert(members).values({ familyId: family.id, studentId: student.id });
    await announceChange(tx, student.id);
    return readAccount(tx, student.id);
  });
}

async function vacate(tx: Queries, seat: Seat): Promise<void> {
  // Announced first, while the link still says which parent to tell.
  await announceChange(tx, seat.studentId);
  await tx.delete(members).where(isSeat(seat));
}

export async function leaveFamily(db: Queries, student: Account): Promise<Account> {
  requireRole(student, 'student');
  const { id: studentId, familyId } = student;
  if (familyId) await db.transaction((tx) => vacate(tx, { familyId, studentId }));
  return readAccount(db, studentId);
}

export function removeStudent(db: Queries, parent: Account, seat: Seat): Promise<void> {
  return changeAccount(db, parent.id, async (tx) => {
    await requireOwnStudent(tx, parent, seat);
    // The removed student knows the old code.
    await tx
      .update(families)
      .set({ joinCode: newJoinCode() })
      .where(eq(families.id, seat.familyId));
    await vacate(tx, seat);
  });
}
