import { heldVersion, type Ledger, withRecords } from '../records/ledger';
import { canonicalText, stampAfter } from '../records/merge';
import { type AnyRecord, type Draft, keyOf, recordSchema } from '../records/schema';
import type { Instant } from '../time/zone';
import { blockedPins } from './blocked-pins';
import { replan } from './replan';
import { readSchoolwork } from './schoolwork';

export interface AppliedEdit {
  ledger: Ledger;
  /** The student's records and the placements that followed from them. */
  written: AnyRecord[];
}

export const removed = <T extends Draft>(record: T): T => ({ ...record, deleted: true });

/** The drafts that differ from the ledger. Rewriting the others could overrule another device. */
function changesTo(ledger: Ledger, drafts: readonly Draft[]): AnyRecord[] {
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

/** Carries a form's changes to `base` over to `current`, keeping fields that were changed elsewhere. */
export function rebase(drafts: readonly Draft[], base: Ledger, current: Ledger): Draft[] {
  return changesTo(base, drafts).map((record) => {
    const [was, is]: (Record<string, unknown> | undefined)[] = [
      heldVersion(base, record),
      heldVersion(current, record),
    ];
    if (!was || !is) return record;
    const mine: Record<string, unknown> = record;
    const fields = Object.keys({ ...is, ...mine }).map((name) => {
      const untouched =
        name !== 'deleted' && canonicalText(mine[name]) === canonicalText(was[name]);
      return [name, untouched ? is[name] : mine[name]];
    });
    return recordSchema.parse(Object.fromEntries(fields));
  });
}

/** Writes the drafts, lets go of pins that they block, and plans again. With no drafts it only plans. */
export function applyEdit(
  ledger: Ledger,
  drafts: readonly Draft[],
  now: Instant,
  stampMs: number,
): AppliedEdit {
  const applied: AppliedEdit = { ledger, written: [] };
  const write = (records: AnyRecord[]): void => {
    applied.ledger = withRecords(applied.ledger, records);
    applied.written = [...applied.written, ...records];
  };
  const stamped = (changes: readonly Draft[]): AnyRecord[] =>
    changesTo(applied.ledger, changes).map((record) => ({
      ...record,
      updatedAt: stampAfter(heldVersion(applied.ledger, record), stampMs),
    }));

  write(stamped(drafts));
  if (drafts.length > 0)
    write(stamped(blockedPins(readSchoolwork(applied.ledger), now).map(removed)));
  write(replan(applied.ledger, now));
  return applied;
}

/** Drafts that put back what an edit replaced, the plan included. Time spent studying stays. */
export function reversalOf(before: Ledger, { written }: AppliedEdit): Draft[] {
  const latest = new Map(written.map((record) => [keyOf(record), record]));
  return [...latest.values()]
    .filter(({ kind }) => kind !== 'session')
    .map((record) => heldVersion(before, record) ?? removed(record));
}
