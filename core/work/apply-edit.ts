import { heldVersion, type Ledger, withRecords } from '../records/ledger';
import { canonicalText, stampAfter } from '../records/merge';
import { type AnyRecord, type Draft, keyOf, recordSchema } from '../records/schema';
import type { Instant } from '../time/zone';
import { replan } from './replan';

export interface AppliedEdit {
  ledger: Ledger;
  /** The student's records and the placements that followed from them. */
  written: AnyRecord[];
}

export const removed = <T extends Draft>(record: T): T => ({ ...record, deleted: true });

/** The drafts that differ from the ledger. Rewriting the others could overrule another device. */
export function changesTo(ledger: Ledger, drafts: readonly Draft[]): AnyRecord[] {
  return drafts.flatMap((draft) => {
    const held = heldVersion(ledger, draft);
    // Parsing drops a view's extra fields, and keeps out anything that could not be read back.
    const record = recordSchema.parse({
      deleted: false,
      ...draft,
      updatedAt: held?.updatedAt ?? 0,
    });
    return canonicalText(record) === canonicalText(held) ? [] : [record];
  });
}

/** Writes the drafts, then plans again. With no drafts it only plans. */
export function applyEdit(
  ledger: Ledger,
  drafts: readonly Draft[],
  now: Instant,
  stampMs: number,
): AppliedEdit {
  const edits = changesTo(ledger, drafts).map((record) => ({
    ...record,
    updatedAt: stampAfter(heldVersion(ledger, record), stampMs),
  }));
  const edited = withRecords(ledger, edits);
  const placements = replan(edited, now);
  return { ledger: withRecords(edited, placements), written: [...edits, ...placements] };
}

/** Drafts that put back what an edit replaced, the plan included. Time spent studying stays. */
export function reversalOf(before: Ledger, { written }: AppliedEdit): Draft[] {
  const latest = new Map(written.map((record) => [keyOf(record), record]));
  return [...latest.values()]
    .filter(({ kind }) => kind !== 'session')
    .map((record) => heldVersion(before, record) ?? removed(record));
}
