import type { Account } from '@leeway/core/api/contract';
import type { AnyRecord } from '@leeway/core/records/schema';
import { createStore } from 'zustand/vanilla';
import type { Backend } from '@/lib/api/backend';
import { failureCodeOf, RequestFailure } from '@/lib/api/request-failure';
import type { Replica } from '@/lib/storage/replica';
import { retryDelayMs } from './retry-delay';

const RECORDS_PER_PUSH = 250;
const LONGEST_RETRY_MS = 60_000;
/** A slower reply says too little about when the server read its clock. */
const CLOCK_READING_MS = 5000;
const CLOCK_TOLERANCE_MS = 500;

export interface SyncState {
  offline: boolean;
  /** Changes that the server would not take. They stay on the device, and are offered again next start. */
  refusedCount: number;
}

/** Keeps a replica and the server in step, behind the screens. */
export class Syncer {
  readonly state = createStore<SyncState>(() => ({ offline: false, refusedCount: 0 }));
  private readonly refused = new WeakSet<AnyRecord>();
  private running = false;
  private wanted = false;
  private stopped = false;
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly replica: Replica,
    private readonly backend: Backend,
    private readonly onAccount: (account: Account) => void,
    private readonly nowMs: () => number = Date.now,
  ) {}

  /** Syncs now, after each edit and on news from the server, until the result is called. */
  start(): () => void {
    const stopListening = this.backend.listen(() => this.wake());
    const unsubscribe = this.replica.state.subscribe((state, before) => {
      const hasWork = state.work !== before.work && state.unpushedCount > 0;
      // While the server is out of reach, the retry timer sets the pace.
      if (state.complete !== before.complete || (hasWork && this.failures === 0)) this.wake();
    });
    this.wake();
    return () => {
      this.stopped = true;
      clearTimeout(this.retry);
      stopListening();
      unsubscribe();
    };
  }

  wake(): void {
    this.wanted = true;
    if (!this.running && this.replica.state.getState().complete) void this.run();
  }

  /** One pull, so that the plan is repaired on all that is known, then one push of the queue. Rejects if the server cannot be reached. */
  async exchange(): Promise<void> {
    await this.pull();
    const { waiting } = this;
    for (let from = 0; from < waiting.length; from += RECORDS_PER_PUSH) {
      await this.push(waiting.slice(from, from + RECORDS_PER_PUSH));
    }
    const refused = this.replica.unpushedRecords.filter((record) => this.refused.has(record));
    this.state.setState({ offline: false, refusedCount: refused.length });
  }

  private get waiting(): AnyRecord[] {
    return this.replica.unpushedRecords.filter((record) => !this.refused.has(record));
  }

  private async run(): Promise<void> {
    this.running = true;
    clearTimeout(this.retry);
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      try {
        await this.exchange();
        this.failures = 0;
        this.wanted ||= this.waiting.length > 0;
      } catch {
        this.failures += 1;
        this.state.setState({ offline: true });
      }
    }
    this.running = false;
    if (this.failures === 0 || this.stopped) return;
    this.retry = setTimeout(() => this.wake(), retryDelayMs(this.failures - 1, LONGEST_RETRY_MS));
  }

  private async push(records: readonly AnyRecord[]): Promise<void> {
    if (records.length === 0 || this.stopped) return;
    try {
      const { corrections } = await this.backend.push(records);
      if (!this.stopped) this.replica.acknowledge(records, corrections);
    } catch (error) {
      await this.pushAround(records, error);
    }
  }

  /** Sets aside just the records that the server objects to, and sends the rest. */
  private async pushAround(records: readonly AnyRecord[], error: unknown): Promise<void> {
    const named = error instanceof RequestFailure ? error.refused : [];
    const culprits = (named ?? []).flatMap(({ index }) => records[index] ?? []);
    if (culprits.length === 0) {
      const code = failureCodeOf(error);
      if (code !== 'too-large' && code !== 'bad-request') throw error;
      if (records.length > 1) {
        await this.push(records.slice(0, records.length >> 1));
        return this.push(records.slice(records.length >> 1));
      }
      culprits.push(...records);
    }
    for (const record of culprits) this.refused.add(record);
    await this.push(records.filter((record) => !culprits.includes(record)));
  }

  /** Pages are gathered first, so that the planner never sees half of an assignment. */
  private async pull(): Promise<void> {
    const records: AnyRecord[] = [];
    let { since, clockOffsetMs } = this.replica;
    for (let more = true; more;) {
      const sentAt = this.nowMs();
      const page = await this.backend.pull(since);
      if (this.stopped) return;
      const roundTripMs = this.nowMs() - sentAt;
      const offsetMs = Math.round(page.serverTime - sentAt - roundTripMs / 2);
      const drifted = Math.abs(offsetMs - clockOffsetMs) > CLOCK_TOLERANCE_MS + roundTripMs;
      if (drifted && roundTripMs < CLOCK_READING_MS) clockOffsetMs = offsetMs;
      records.push(...page.records);
      this.onAccount(page.user);
      ({ since, more } = page);
    }
    this.replica.receive(records, since, clockOffsetMs);
  }
}
