import { instantFromMs } from '@leeway/core/time/zone';
import { findStep, type Schoolwork } from '@leeway/core/work/schoolwork';
import { t } from 'i18next';
import { z } from 'zod';
import type { AccountStorage } from '@/lib/storage/account-storage';
import { phaseEnds, type StudyTimer } from '@/lib/study/study-timer';
import { dailyNudges } from './daily-nudges';
import { type Notifier, type Reminder, replaceReminders } from './notifier';

const NUDGE_LOG = 'nudge-log';
const nudgeLogSchema = z.object({ lastAt: z.int(), nextAt: z.int().nullable() });

/** Keeps the pending reminders equal to what the plan and the study timer call for. */
export class ReminderKeeper {
  private queue: Promise<void> = Promise.resolve();

  constructor(
    private readonly notifier: Notifier,
    private readonly storage: AccountStorage,
  ) {}

  update(work: Schoolwork, timer: StudyTimer | null, nowMs: number): Promise<void> {
    return this.replaceWith(async () => {
      const now = instantFromMs(nowMs);
      const log = await this.storage.readOne(NUDGE_LOG, nudgeLogSchema);
      const lastAt = log?.nextAt && log.nextAt <= now ? log.nextAt : (log?.lastAt ?? 0);
      const nudges = dailyNudges(work, now, lastAt);
      const nextAt = nudges[0] ? instantFromMs(nudges[0].at.getTime()) : null;
      await this.storage.write([[NUDGE_LOG, { lastAt, nextAt }]]);
      const ends = (timer && findStep(work, timer.stepId) ? phaseEnds(timer, nowMs) : []).map(
        ({ atMs, next }) => ({
          at: new Date(atMs),
          text: t(`reminders.${next}`),
        }),
      );
      return [...ends, ...nudges];
    });
  }

  clear(): Promise<void> {
    return this.replaceWith(async () => []);
  }

  private replaceWith(wanted: () => Promise<Reminder[]>): Promise<void> {
    this.queue = this.queue
      .then(async () => replaceReminders(this.notifier, await wanted()))
      // Today still shows the nudge, and the next change tries again.
      .catch((error: unknown) => console.warn('Reminders could not be scheduled', error));
    return this.queue;
  }
}
