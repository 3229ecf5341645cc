import { type AnyRecord, keyOf, type Kind, type RecordOf } from './schema';

/** Records that are stored, and turned into views, together. By `keyOf`. */
export type Folder = ReadonlyMap<string, AnyRecord>;
/** All of one student's records, by folder name. Never changed in place. */
export type Ledger = ReadonlyMap<string, Folder>;

const ASSIGNMENT_PREFIX = 'assignment.';
const NO_RECORDS: Folder = new Map();

export const assignmentFolderName = (assignmentId: string): string =>
  ASSIGNMENT_PREFIX + assignmentId;

export const isAssignmentFolder = (name: string): boolean => name.startsWith(ASSIGNMENT_PREFIX);

/** Each assignment has a folder for everything about it. Other records are filed by kind. */
export function folderNameOf(
  record: Pick<AnyRecord, 'kind' | 'id'> & { assignmentId?: string },
): string {
  const assignmentId = record.kind === 'assignment' ? record.id : record.assignmentId;
  return assignmentId ? assignmentFolderName(assignmentId) : record.kind;
}

export const folderNamed = (ledger: Ledger, name: string): Folder => ledger.get(name) ?? NO_RECORDS;

/** The version of a record that the ledger holds, deleted or not. */
export const heldVersion = (
  ledger: Ledger,
  record: Parameters<typeof folderNameOf>[0],
): AnyRecord | undefined => ledger.get(folderNameOf(record))?.get(keyOf(record));

export function withRecords(ledger: Ledger, records: readonly AnyRecord[]): Ledger {
  if (records.length === 0) return ledger;
  const changed = new Map<string, Map<string, AnyRecord>>();
  for (const record of records) {
    const name = folderNameOf(record);
    const folder = changed.get(name) ?? new Map(ledger.get(name));
    changed.set(name, folder.set(keyOf(record), record));
  }
  return new Map([...ledger, ...changed]);
}

export function liveRecords<K extends Kind>(folder: Folder, kind: K): RecordOf<K>[] {
  return [...folder.values()].filter(
    (record): record is RecordOf<K> => record.kind === kind && !record.deleted,
  );
}

export function liveRecord<K extends Kind>(
  folder: Folder,
  kind: K,
  id: string,
): RecordOf<K> | undefined {
  const record = folder.get(keyOf({ kind, id }));
  return record?.deleted === false ? (record as RecordOf<K>) : undefined;
}
