/** AsyncStorage's four calls in memory. Writes fail while `full` is set. */
export class MemoryStore {
  full = false;

  constructor(entries = {}) {
    this.values = new Map(Object.entries(entries));
  }

  getAllKeys = async () => [...this.values.keys()];
  multiGet = async (keys) => keys.map((key) => [key, this.values.get(key) ?? null]);
  multiRemove = async (keys) => keys.forEach((key) => this.values.delete(key));
  multiSet = async (pairs) => {
    if (this.full || pairs.length === 0) throw new Error('Not stored');
    for (const [key, value] of pairs) this.values.set(key, value);
  };
}
