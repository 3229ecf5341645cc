import { daysFrom, MS_PER_MINUTE } from '@leeway/core/time/days';
import type { Instant } from '@leeway/core/time/zone';
import { nudgeAt } from '@leeway/core/work/nudge';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { nudgeLine } from '@/lib/format/plan-lines';
import type { Reminder } from './notifier';

export const NUDGE_HOURS = { earliest: '05:00', latest: '22:00' };
const DAYS_AHEAD = 7;

/** One a day at the chosen time. `lastNudgeAt` keeps a changed time from nudging twice in a day. */
export function dailyNudges(work: Schoolwork, now: Instant, lastNudgeAt: Instant): Reminder[] {
  const { zone, preferences } = work;
  if (preferences.nudgeTime > NUDGE_HOURS.latest) return [];
  const from = Math.max(now + 1, zone.midnightOf(lastNudgeAt, 1));
  return daysFrom(zone.dayOf(now), DAYS_AHEAD).flatMap((day) => {
    const at = zone.at(day, preferences.nudgeTime);
    const nudge = at >= from && nudgeAt(work, at);
    return nudge ? [{ at: new Date(at * MS_PER_MINUTE), text: nudgeLine(nudge) }] : [];
  });
}
