import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export const DEVICE_FORMAT = 1;
const SET_ASIDE = 'unreadable/';

const envelopeSchema = z.object({ format: z.int().min(1), value: z.unknown() });

/** Data from a later release must be left exactly as it is. */
export class NewerFormatError extends Error {}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One account's values on this device, each with a format version and checked when read. */
export class AccountStorage {
  private readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    accountId: string,
    private readonly onSetAside: () => Promise<void> | void = () => {},
  ) {
    this.prefix = `leeway/${accountId}/`;
  }

  async names(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** The values that are there and readable. An unreadable one is moved aside, never overwritten. */
  async read<Value>(
    names: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    if (names.length === 0) return values;
    for (const [key, text] of await this.store.multiGet(names.map((name) => this.prefix + name))) {
      if (text === null) continue;
      const name = key.slice(this.prefix.length);
      const envelope = envelopeSchema.safeParse(parseJson(text)).data;
      if (envelope && envelope.format > DEVICE_FORMAT) throw new NewerFormatError();
      const parsed = schema.safeParse(envelope?.value);
      if (parsed.success) values.set(name, parsed.data);
      else await this.setAside(name, text);
    }
    return values;
  }

  async readOne<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return (await this.read([name], schema)).get(name);
  }

  async write(values: readonly (readonly [name: string, value: unknown])[]): Promise<void> {
    // AsyncStorage throws on an empty list.
    if (values.length === 0) return;
    await this.store.multiSet(
      values.map(([name, value]) => [
        this.prefix + name,
        JSON.stringify({ format: DEVICE_FORMAT, value }),
      ]),
    );
  }

  async holdsSetAsideData(): Promise<boolean> {
    return (await this.names()).some((name) => name.startsWith(SET_ASIDE));
  }

  /** Removes `firstName` before the rest, for a value that must not outlive them. */
  async erase(firstName: string): Promise<void> {
    await this.store.multiRemove([this.prefix + firstName]);
    const names = await this.names();
    if (names.length > 0) await this.store.multiRemove(names.map((name) => this.prefix + name));
  }

  private async setAside(name: string, text: string): Promise<void> {
    await this.store.multiSet([[`${this.prefix}${SET_ASIDE}${Date.now()}/${name}`, text]]);
    await this.onSetAside();
    await this.store.multiRemove([this.prefix + name]);
  }
}
