import type { TimeRange } from '@leeway/core/planning/types';
import { addDays, type ClockTime, type Day, daysBetween } from '@leeway/core/time/days';
import type { Instant, Zone } from '@leeway/core/time/zone';
import { t } from 'i18next';
import { DISPLAY_LOCALE, USES_24_HOURS } from './locale';

const A_SUNDAY = '2023-01-01';

/**
 * Days and clock times are already in the student's zone, so they are formatted as UTC. Making a
 * formatter and using one are both slow on phones, so both are remembered.
 */
function formatter(options: Intl.DateTimeFormatOptions): (day: Day, time?: ClockTime) => string {
  const texts = new Map<string, string>();
  let format: Intl.DateTimeFormat | undefined;
  return (day, time = '00:00') => {
    format ??= new Intl.DateTimeFormat(DISPLAY_LOCALE, { ...options, timeZone: 'UTC' });
    const moment = `${day}T${time}:00Z`;
    const text = texts.get(moment) ?? format.format(new Date(moment));
    texts.set(moment, text);
    return text;
  };
}

const hourCycle = USES_24_HOURS === undefined ? undefined : USES_24_HOURS ? 'h23' : 'h12';
const clock = formatter({
  hour: USES_24_HOURS ? '2-digit' : 'numeric',
  minute: '2-digit',
  hourCycle,
});
const hour = formatter({ hour: 'numeric', hourCycle });
const weekdayInFull = formatter({ weekday: 'long' });
const withYear = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

export const shortWeekday = formatter({ weekday: 'short' });
export const dayAndMonth = formatter({ day: 'numeric', month: 'short' });
const shortDate = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
export const longDate = formatter({ weekday: 'long', day: 'numeric', month: 'long' });
export const monthAndYear = formatter({ month: 'long', year: 'numeric' });

export const dayOfMonth = (day: Day): number => Number(day.slice(8));
export const clockText = (time: ClockTime): string => clock(A_SUNDAY, time);
export const hourText = (time: ClockTime): string => hour(A_SUNDAY, time);
export const timeText = (instant: Instant, zone: Zone): string => clockText(zone.timeOf(instant));
export const rangeText = ({ start, end }: TimeRange): string =>
  `${clockText(start)} – ${clockText(end)}`;

export const weekdayName = (weekday: number, length: 'short' | 'long' = 'short'): string =>
  (length === 'short' ? shortWeekday : weekdayInFull)(addDays(A_SUNDAY, weekday));

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const weekdaysText = (weekdays: readonly number[]): string =>
  weekdays.length === 7
    ? t('when.everyDay')
    : MONDAY_FIRST.filter((weekday) => weekdays.includes(weekday))
        .map((weekday) => weekdayName(weekday))
        .join(', ');

/** The date, with its year only when that is not plain. */
export const dateText = (day: Day, today: Day): string =>
  Math.abs(daysBetween(today, day)) < 180 ? shortDate(day) : withYear(day);

/** "today", "tomorrow", "Wed" for the week ahead, and otherwise the date. */
export function dayText(day: Day, today: Day, length: 'short' | 'long' = 'short'): string {
  const distance = daysBetween(today, day);
  if (distance === 0) return t('when.today');
  if (distance === 1) return t('when.tomorrow');
  if (distance === -1) return t('when.yesterday');
  if (distance > 0 && distance < 7) return (length === 'short' ? shortWeekday : weekdayInFull)(day);
  return dateText(day, today);
}

/** After "Missed", a weekday can only be a past one. */
export const missedDayText = (day: Day, today: Day): string =>
  daysBetween(day, today) < 7 ? shortWeekday(day) : dateText(day, today);

export const dayTextAt = (instant: Instant, zone: Zone, now: Instant): string =>
  dayText(zone.dayOf(instant), zone.dayOf(now));

export const momentText = (instant: Instant, zone: Zone, now: Instant): string =>
  t('when.dayAtTime', { day: dayTextAt(instant, zone, now), time: timeText(instant, zone) });

export const minutesText = (count: number): string => t('when.minutes', { count });

export const sentenceCase = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "24:59". */
export function countdownText(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const zoneName = (timeZone: string): string => timeZone.replaceAll('_', ' ');
