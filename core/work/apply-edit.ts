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

/** Writes the drafts that change something, then plans again. With no drafts it only plans. */
export function applyEdit(
  ledger: Ledger,
  drafts: readonly Draft[],
  now: Instant,
  stampMs: number,
): AppliedEdit {
  const edits = drafts.flatMap((draft) => {
    const held = heldVersion(ledger, draft);
    // Parsing drops a view's extra fields, and keeps out anything that could not be read back.
    const record = recordSchema.parse({
      deleted: false,
      ...draft,
      updatedAt: held?.updatedAt ?? 0,
    });
    // Rewriting an unchanged record could overrule another device's edit to it.
    if (canonicalText(record) === canonicalText(held)) return [];
    return [{ ...record, updatedAt: stampAfter(held, stampMs) }];
  });
  const edited = withRecords(ledger, edits);
  const placements = replan(edited, now);
  return { ledger: withRecords(edited, placements), written: [...edits, ...placements] };
}

/** Drafts that put back what an edit replaced, the plan included. */
export function reversalOf(before: Ledger, { written }: AppliedEdit): Draft[] {
  const latest = new Map(written.map((record) => [keyOf(record), record]));
  return [...latest.values()].map((record) => heldVersion(before, record) ?? removed(record));
}
