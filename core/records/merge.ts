import type { AnyRecord } from './schema';

/** JSON with sorted keys and no undefined fields, so that equal values give equal text. */
export function canonicalText(value: unknown): string {
  return JSON.stringify(value, (_, inner: unknown) =>
    inner && typeof inner === 'object' && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );
}

/** The last write wins. Equal times are settled by content, so every device agrees. */
export function outranks(challenger: AnyRecord, holder: AnyRecord | undefined): boolean {
  if (!holder) return true;
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  return canonicalText(challenger) > canonicalText(holder);
}

/** A time for a new version that is later than the version it replaces, whatever the clock says. */
export const stampAfter = (previous: AnyRecord | undefined, nowMs: number): number =>
  Math.max(nowMs, (previous?.updatedAt ?? -1) + 1);

/**
 * What the server holds after a push: `held` itself if that wins, else the pushed record, with a
 * time from the future pulled back to now.
 */
export function settlePush(
  pushed: AnyRecord,
  held: AnyRecord | undefined,
  nowMs: number,
): AnyRecord {
  if (held && !outranks(pushed, held)) return held;
  const latest = stampAfter(held, nowMs);
  return pushed.updatedAt > latest ? { ...pushed, updatedAt: latest } : pushed;
}
