import { setPreferences } from '@leeway/core/work/preferences';
import { assignment, onboarded, subject, wallClock } from '@leeway/core/work/testing/drafts';
import { Student } from '@leeway/core/work/testing/student';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AccountStorage } from '@/lib/storage/account-storage';
import { startTimer } from '@/lib/study/study-timer';
import { MemoryStore } from '@/lib/testing/memory-store';
import { inAppNotifier } from './in-app-notifier';
import { ReminderKeeper } from './reminder-keeper';

let student, shown, notifier, keeper;

beforeEach(() => {
  student = new Student(
    onboarded({ nudgeTime: '18:00' }),
    subject('Maths'),
    assignment('A', '2027-03-03 09:00'),
  );
  vi.useFakeTimers({ now: student.now * 60_000 });
  shown = [];
  notifier = inAppNotifier((text) => shown.push(text));
  keeper = new ReminderKeeper(notifier, new AccountStorage(new MemoryStore(), 'a'));
});
afterEach(() => vi.useRealTimers());

const pendingTimes = async () =>
  (await notifier.pending()).map((id) => wallClock(parseInt(id) / 60_000)).sort();

async function nudgeAt(nudgeTime) {
  student.edit(setPreferences({ nudgeTime }));
  await keeper.update(student.work, null, Date.now());
}

test('moving the nudge leaves only the new time pending, and signing out leaves none', async () => {
  await nudgeAt('18:00');
  await nudgeAt('19:00');
  expect(await pendingTimes()).toEqual(['2027-03-01 19:00', '2027-03-02 19:00']);
  await keeper.clear();
  expect(await pendingTimes()).toEqual([]);
});

test('a day that has had its nudge gets no second one', async () => {
  await nudgeAt('18:00');
  vi.advanceTimersByTime(3.5 * 3_600_000);
  await nudgeAt('19:00');
  expect(shown).toEqual(['You have 2 evenings for A — plenty of time.']);
  expect(await pendingTimes()).toEqual(['2027-03-02 19:00']);
});

test('nothing is scheduled after 22:00, whatever is stored', async () => {
  await nudgeAt('22:01');
  expect(await pendingTimes()).toEqual([]);
});

test("the timer's phase ends are scheduled while it runs", async () => {
  await keeper.update(student.work, startTimer('A.1', 25, 5, Date.now()), Date.now());
  expect((await pendingTimes()).slice(0, 2)).toEqual(['2027-03-01 15:25', '2027-03-01 15:30']);
  await keeper.update(student.work, null, Date.now());
  expect(await pendingTimes()).toHaveLength(2);
});
