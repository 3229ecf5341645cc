import type { SignInReply, VerifyRequest } from '@leeway/core/api/contract';
import { MS_PER_MINUTE } from '@leeway/core/time/days';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { signInCodes } from '../database/tables';
import { reportFailure } from '../failures';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { ensureAccount } from './accounts';
import { CODE_LIFE_MIN } from './code-senders';
import { hashSecret, randomCode } from './secrets';
import { openSession } from './sessions';

const TRIES_PER_CODE = 5;
/** After this many unused codes, an address waits until the last one is an hour old. */
const CODES_PER_ADDRESS = 5;
const FORGET_AFTER_MS = 60 * MS_PER_MINUTE;

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);

/** A new code replaces the address's previous one. */
export async function sendCode({ db, now, codeSender }: Services, email: string): Promise<void> {
  const code = randomCode('0123456789', 6);
  const fresh = {
    codeHash: hashCode(email, code),
    expiresAt: now() + CODE_LIFE_MIN * MS_PER_MINUTE,
    tries: 0,
    lastSentAt: now(),
  };
  await db.delete(signInCodes).where(lte(signInCodes.lastSentAt, now() - FORGET_AFTER_MS));
  const [stored] = await db
    .insert(signInCodes)
    .values({ email, sent: 1, ...fresh })
    .onConflictDoUpdate({
      target: signInCodes.email,
      set: { ...fresh, sent: sql`${signInCodes.sent} + 1` },
      setWhere: lt(signInCodes.sent, CODES_PER_ADDRESS),
    })
    .returning();
  if (!stored) {
    throw new Refusal(
      'too-many-requests',
      'Too many codes for this address. Try again in an hour.',
    );
  }

  try {
    await codeSender.send(email, code);
  } catch (error) {
    reportFailure('Sending a sign-in code', error);
    // A mail outage must not use up the address's codes, nor hand out free guesses.
    await db
      .update(signInCodes)
      .set({ expiresAt: 0, sent: sql`${signInCodes.sent} - 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          eq(signInCodes.codeHash, fresh.codeHash),
          eq(signInCodes.tries, 0),
        ),
      );
    throw new Refusal('mail-failed', 'The code could not be sent. Try again later.');
  }
}

export async function signInWithCode(
  { db, now }: Services,
  { email, code, role }: VerifyRequest,
): Promise<SignInReply> {
  const ofAddress = eq(signInCodes.email, email);
  const reply = await db.transaction(async (tx) => {
    // Counting the try locks the row, so guesses sent together are counted too.
    const [pending] = await tx
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(
        and(ofAddress, lt(signInCodes.tries, TRIES_PER_CODE), gt(signInCodes.expiresAt, now())),
      )
      .returning();
    if (pending?.codeHash !== hashCode(email, code)) return undefined;
    await tx.delete(signInCodes).where(ofAddress);
    return openSession(tx, await ensureAccount(tx, email, role));
  });
  // Thrown out here, so that the counted try is not rolled back.
  if (!reply) throw new Refusal('wrong-code', "That code didn't work.");
  return reply;
}
