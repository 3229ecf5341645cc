import { recordSchema } from '@leeway/core/records/schema';
import { z } from 'zod';
import { AccountStorage, type KeyValueStore } from './account-storage';

const FOLDER = 'records/';
const BOOKMARK = 'bookmark';

/** A record and its "not yet pushed" mark are in one stored value, so they cannot part. */
const storedFolderSchema = z.object({
  pushed: z.array(recordSchema),
  unpushed: z.array(recordSchema),
});

const bookmarkSchema = z.object({
  /** Null until the first pull. */
  since: z.int().nullable(),
  /** What to add to this device's clock to get the server's. */
  clockOffsetMs: z.int(),
  /** Folders that the first screen does not need. Only a hint: all of them are read in the end. */
  history: z.array(z.string()),
});

export type StoredFolder = z.infer<typeof storedFolderSchema>;
export type Bookmark = z.infer<typeof bookmarkSchema>;

const FIRST_BOOKMARK: Bookmark = { since: null, clockOffsetMs: 0, history: [] };

/** One account's records on this device, a stored value for each folder of the ledger. */
export class RecordShelf {
  /** How many stored values could not be read and were set aside. */
  setAsideCount = 0;
  private readonly storage: AccountStorage;

  constructor(store: KeyValueStore, accountId: string) {
    this.storage = new AccountStorage(store, accountId, async () => {
      this.setAsideCount += 1;
      // The server may still have what was lost here, so the next pull starts from the beginning.
      await this.storage.write([[BOOKMARK, FIRST_BOOKMARK]]);
    });
  }

  async folderNames(): Promise<string[]> {
    const names = await this.storage.names();
    return names.filter((name) => name.startsWith(FOLDER)).map((name) => name.slice(FOLDER.length));
  }

  async readFolders(names: readonly string[]): Promise<StoredFolder[]> {
    const folders = await this.storage.read(
      names.map((name) => FOLDER + name),
      storedFolderSchema,
    );
    return [...folders.values()];
  }

  async readBookmark(): Promise<Bookmark> {
    return (await this.storage.readOne(BOOKMARK, bookmarkSchema)) ?? FIRST_BOOKMARK;
  }

  /** The bookmark goes last: it must never claim a pull whose records were not stored. */
  async write(
    folders: readonly [name: string, folder: StoredFolder][],
    bookmark: Bookmark,
  ): Promise<void> {
    await this.storage.write(folders.map(([name, folder]) => [FOLDER + name, folder]));
    await this.storage.write([[BOOKMARK, bookmark]]);
  }

  holdsSetAsideData(): Promise<boolean> {
    return this.storage.holdsSetAsideData();
  }

  erase(): Promise<void> {
    return this.storage.erase(BOOKMARK);
  }
}
