import {
  folderNamed,
  folderNameOf,
  heldVersion,
  type Ledger,
  withRecords,
} from '@leeway/core/records/ledger';
import { outranks } from '@leeway/core/records/merge';
import { type AnyRecord, type Draft, keyOf } from '@leeway/core/records/schema';
import { type Instant, instantFromMs } from '@leeway/core/time/zone';
import { type AppliedEdit, applyEdit } from '@leeway/core/work/apply-edit';
import { remember } from '@leeway/core/work/remember';
import { readSchoolwork, type Schoolwork } from '@leeway/core/work/schoolwork';
import { createStore } from 'zustand/vanilla';
import { historyFolders } from './history-folders';
import type { Bookmark, RecordShelf, StoredFolder } from './record-shelf';

const HISTORY_BATCH = 50;
/**
 * Devices whose clocks or releases differ can each find fault with the other's plan. After this
 * many repairs with no edit between them, this device lets the other's plan stand.
 */
const MOST_REPAIRS_IN_A_ROW = 3;

export interface ReplicaState {
  work: Schoolwork;
  /** History is read after the first screen shows. */
  complete: boolean;
  pulledOnce: boolean;
  unpushedCount: number;
  saveFailed: boolean;
  setAsideCount: number;
}

const overlaid = remember(withRecords);

const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** This device's copy of a student's records. Every edit lands here first, and is planned at once. */
export class Replica {
  readonly state = createStore<ReplicaState>(() => ({
    work: readSchoolwork(new Map()),
    complete: false,
    pulledOnce: false,
    unpushedCount: 0,
    saveFailed: false,
    setAsideCount: 0,
  }));
  private ledger: Ledger = new Map();
  private readonly unpushed = new Map<string, AnyRecord>();
  private readonly unsaved = new Set<string>();
  /** Reads and writes of the shelf, one after another. */
  private queue: Promise<unknown> = Promise.resolve();
  private unreadFolders: string[] = [];
  private repairsInARow = 0;
  /** See `catchUp`. */
  private provisional: readonly AnyRecord[] = [];

  private constructor(
    private readonly shelf: RecordShelf,
    private bookmark: Bookmark,
    private readonly nowMs: () => number,
  ) {}

  static async open(shelf: RecordShelf, nowMs: () => number = Date.now): Promise<Replica> {
    const [bookmark, names] = await Promise.all([shelf.readBookmark(), shelf.folderNames()]);
    const replica = new Replica(shelf, bookmark, nowMs);
    const history = new Set(bookmark.history);
    replica.unreadFolders = names.filter((name) => history.has(name));
    await replica.load(names.filter((name) => !history.has(name)));
    replica.catchUp();
    return replica;
  }

  get since(): number {
    return this.bookmark.since ?? 0;
  }

  get clockOffsetMs(): number {
    return this.bookmark.clockOffsetMs;
  }

  get unpushedRecords(): AnyRecord[] {
    return [...this.unpushed.values()];
  }

  /** What an edit would do. Nothing is kept until `commit`. */
  preview(drafts: readonly Draft[]): AppliedEdit {
    return applyEdit(this.shown, drafts, this.now(), this.nowMs() + this.bookmark.clockOffsetMs);
  }

  commit(edit: AppliedEdit): void {
    this.repairsInARow = 0;
    this.keep(edit);
  }

  /**
   * Plans again because time has passed. What looks missed may have been done on another device,
   * so the result is only shown until a pull confirms it or an edit builds on it.
   */
  catchUp(): void {
    this.repairsInARow = 0;
    this.provisional = [...this.provisional, ...this.preview([]).written];
    this.publish();
  }

  /** Takes in a whole pull, then lets the planner repair whatever the merge broke. */
  receive(records: readonly AnyRecord[], since: number, clockOffsetMs: number): void {
    const news = records.filter((record) => outranks(record, heldVersion(this.ledger, record)));
    const moved = since !== this.bookmark.since || clockOffsetMs !== this.bookmark.clockOffsetMs;
    this.bookmark = { ...this.bookmark, since, clockOffsetMs };
    this.adopt(news);
    if (moved || news.length > 0) void this.save();
  }

  /** A record edited again while its push was under way stays in the queue. */
  acknowledge(pushed: readonly AnyRecord[], corrections: readonly AnyRecord[]): void {
    const settled = pushed.filter((record) => this.unpushed.get(keyOf(record)) === record);
    const keys = new Set(settled.map(keyOf));
    for (const record of settled) this.note(record, 'pushed');
    this.adopt(corrections.filter((record) => keys.has(keyOf(record))));
    void this.save();
  }

  /** Reads any history still unread, then stores all that is in memory. A failure shows in `saveFailed`. */
  async save(): Promise<void> {
    this.queue = this.queue.then(async () => {
      // The screen paints first.
      await nextTask();
      const saved = await this.writeUnsaved().then(
        () => true,
        () => false,
      );
      this.state.setState({ saveFailed: !saved });
    });
    await this.queue;
  }

  private async writeUnsaved(): Promise<void> {
    // A folder is written whole, so it has to be read first.
    while (this.unreadFolders.length > 0) {
      await this.load(this.unreadFolders.slice(0, HISTORY_BATCH));
      this.unreadFolders = this.unreadFolders.slice(HISTORY_BATCH);
      this.publish();
      await nextTask();
    }
    const names = [...this.unsaved];
    this.unsaved.clear();
    const history = historyFolders(readSchoolwork(this.shown), this.now());
    try {
      await this.shelf.write(
        names.map((name) => [name, this.toStored(name)]),
        { ...this.bookmark, history },
      );
    } catch (error) {
      for (const name of names) this.unsaved.add(name);
      throw error;
    }
  }

  private toStored(name: string): StoredFolder {
    const stored: StoredFolder = { pushed: [], unpushed: [] };
    folderNamed(this.ledger, name).forEach((record, key) => {
      stored[this.unpushed.has(key) ? 'unpushed' : 'pushed'].push(record);
    });
    return stored;
  }

  private async load(names: readonly string[]): Promise<void> {
    const folders = await this.shelf.readFolders(names);
    if (this.shelf.setAsideCount > 0) this.bookmark = { ...this.bookmark, since: null };
    const isNews = (record: AnyRecord): boolean =>
      outranks(record, heldVersion(this.ledger, record));
    const unpushed = folders.flatMap((folder) => folder.unpushed).filter(isNews);
    const pushed = folders.flatMap((folder) => folder.pushed).filter(isNews);
    for (const record of unpushed) this.unpushed.set(keyOf(record), record);
    this.ledger = withRecords(this.ledger, [...pushed, ...unpushed]);
  }

  private adopt(fromServer: readonly AnyRecord[]): void {
    if (fromServer.length > 0) this.provisional = [];
    this.ledger = withRecords(this.ledger, fromServer);
    for (const record of fromServer) this.note(record, 'pushed');
    if (fromServer.some(({ kind }) => kind !== 'placement')) this.repairsInARow = 0;
    const repairs = fromServer.length > 0 && this.repairsInARow < MOST_REPAIRS_IN_A_ROW;
    const repair = repairs ? this.preview([]) : { ledger: this.shown, written: [] };
    if (repair.written.length > 0) this.repairsInARow += 1;
    this.keep(repair);
  }

  private keep({ ledger, written }: AppliedEdit): void {
    const records = [...this.provisional, ...written];
    this.provisional = [];
    this.ledger = ledger;
    for (const record of records) this.note(record, 'unpushed');
    this.publish();
    if (records.length > 0) void this.save();
  }

  private get shown(): Ledger {
    return overlaid(this.ledger, this.provisional);
  }

  private note(record: AnyRecord, mark: keyof StoredFolder): void {
    if (mark === 'unpushed') this.unpushed.set(keyOf(record), record);
    else this.unpushed.delete(keyOf(record));
    this.unsaved.add(folderNameOf(record));
  }

  private publish(): void {
    this.state.setState({
      work: readSchoolwork(this.shown),
      complete: this.unreadFolders.length === 0,
      pulledOnce: this.bookmark.since !== null,
      unpushedCount: this.unpushed.size,
      setAsideCount: this.shelf.setAsideCount,
    });
  }

  private now(): Instant {
    return instantFromMs(this.nowMs());
  }
}
