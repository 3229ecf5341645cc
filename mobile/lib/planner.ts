import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Backend } from '@/lib/api/backend';
import { minuteClock, onForeground } from '@/lib/minute-clock';
import { deviceNotifier } from '@/lib/notifier/device-notifier';
import { ReminderKeeper } from '@/lib/notifier/reminder-keeper';
import { refreshAccount, sessionStore } from '@/lib/session/session';
import { AccountStorage } from '@/lib/storage/account-storage';
import { RecordShelf } from '@/lib/storage/record-shelf';
import { Replica } from '@/lib/storage/replica';
import { type StudyTimer, studyTimerSchema } from '@/lib/study/study-timer';
import { Syncer } from '@/lib/sync/syncer';
import { showToast } from '@/lib/toast';

const TIMER = 'study-timer';
/** Lets a tap paint, and a run of edits finish, before reminders are worked out. */
const REMINDER_DELAY_MS = 300;
/** Lets the first screen paint before older records are read. */
const HISTORY_DELAY_MS = 500;

/** Everything that runs for a signed-in student. */
export interface Planner {
  replica: Replica;
  syncer: Syncer;
  timer: StoreApi<StudyTimer | null>;
  close(): Promise<void>;
}

const notifier = deviceNotifier((text) => showToast({ text }));

/** After a sign-out, records leave the device unless it holds the only copy of some of them. */
async function eraseIfDue(shelf: RecordShelf, replica: Replica): Promise<void> {
  const session = sessionStore.getState();
  const ending = session.phase === 'signed-out' && session.ending;
  const { complete, unpushedCount } = replica.state.getState();
  const allOnServer = complete && unpushedCount === 0 && !(await shelf.holdsSetAsideData());
  if (ending === 'account-deleted' || (ending === 'by-choice' && allOnServer)) await shelf.erase();
}

export async function openPlanner(accountId: string, backend: Backend): Promise<Planner> {
  const shelf = new RecordShelf(AsyncStorage, accountId);
  const storage = new AccountStorage(AsyncStorage, accountId);
  const [replica, storedTimer] = await Promise.all([
    Replica.open(shelf),
    storage.readOne(TIMER, studyTimerSchema.nullable()),
  ]);
  const timer = createStore<StudyTimer | null>(() => storedTimer ?? null);
  const syncer = new Syncer(replica, backend, refreshAccount);
  const reminders = new ReminderKeeper(notifier, storage);

  let remindersDue: ReturnType<typeof setTimeout> | undefined;
  const remindNow = (): void =>
    void reminders.update(replica.state.getState().work, timer.getState(), Date.now());
  const remindSoon = (): void => {
    clearTimeout(remindersDue);
    remindersDue = setTimeout(remindNow, REMINDER_DELAY_MS);
  };
  remindSoon();

  const historyDue = setTimeout(() => void replica.save(), HISTORY_DELAY_MS);
  const network = addNetworkStateListener(() => syncer.wake());
  const stops = [
    syncer.start(),
    onForeground(() => syncer.wake()),
    () => network.remove(),
    () => clearTimeout(historyDue),
    replica.state.subscribe(({ work }, before) => work !== before.work && remindSoon()),
    timer.subscribe((running) => {
      storage.write([[TIMER, running]]).catch(() => showToast({ text: t('study.notSaved') }));
      // The phone may be locked straight after, and then no timer would run.
      remindNow();
    }),
    minuteClock.subscribe((now, before) => {
      const { zone } = replica.state.getState().work;
      if (zone.dayNumberOf(now) === zone.dayNumberOf(before)) return;
      // Yesterday's Undo would put back yesterday's plan.
      showToast(undefined);
      replica.catchUp();
      syncer.wake();
      remindSoon();
    }),
  ];

  return {
    replica,
    syncer,
    timer,
    async close() {
      for (const stop of stops) stop();
      clearTimeout(remindersDue);
      showToast(undefined);
      await reminders.clear();
      await replica.save();
      await eraseIfDue(shelf, replica);
    },
  };
}
