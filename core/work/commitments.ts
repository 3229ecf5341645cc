import { type Folder, liveRecords } from '../records/ledger';
import type { Draft, RecordOf } from '../records/schema';
import type { Day } from '../time/days';
import { byId } from './assignment-view';
import { remember } from './remember';

export type Commitment = RecordOf<'commitment'> & { skipDates: Day[] };

export const readCommitments = remember((commitments: Folder, skipFolder: Folder): Commitment[] => {
  const skipped = new Map<string, Day[]>();
  for (const { commitmentId, date } of liveRecords(skipFolder, 'skip')) {
    skipped.set(commitmentId, [...(skipped.get(commitmentId) ?? []), date].sort());
  }
  return liveRecords(commitments, 'commitment')
    .sort(byId)
    .map((commitment) => ({ ...commitment, skipDates: skipped.get(commitment.id) ?? [] }));
});

/** Commitments that repeat or are still to come. Only these count toward the limit. */
export const currentCommitments = (all: readonly Commitment[], today: Day): Commitment[] =>
  all.filter(({ date }) => date === undefined || date >= today);

export const skipOnce = (commitmentId: string, date: Day): Draft<'skip'> => ({
  kind: 'skip',
  id: `${commitmentId}@${date}`,
  commitmentId,
  date,
});
