import { type Folder, liveRecord } from '../records/ledger';
import type { RecordOf } from '../records/schema';
import { remember } from './remember';

export type Subject = RecordOf<'subject'> & { paceFactor: number };

/** For an assignment that reached this device ahead of its subject. */
export const SUBJECT_NOT_HERE_YET: Subject = {
  kind: 'subject',
  id: 'unknown',
  updatedAt: 0,
  deleted: true,
  name: '…',
  color: '#8a948c',
  difficulty: 3,
  credits: 1,
  paceFactor: 1,
};

const withPace = remember((subject: RecordOf<'subject'>, paceFactor: number): Subject => ({
  ...subject,
  paceFactor,
}));

/** `byId` holds deleted subjects too: another device may have just added work to one. */
export const readSubjects = remember((subjects: Folder, paces: Folder) => {
  const all = [...subjects.values()].flatMap((record) =>
    record.kind === 'subject'
      ? withPace(record, liveRecord(paces, 'pace', record.id)?.factor ?? 1)
      : [],
  );
  return {
    byId: new Map(all.map((subject) => [subject.id, subject])),
    live: all.filter(({ deleted }) => !deleted).sort((a, b) => a.name.localeCompare(b.name)),
  };
});
