/** A calendar date, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
/** A time on the wall clock, `HH:MM`. */
export type ClockTime = string;

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** 0 is Sunday. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** Days since 1970-01-01, for code that counts days in a loop. */
export const toDayNumber = (day: Day): number => Date.parse(`${day}T00:00:00Z`) / MS_PER_DAY;

export const fromDayNumber = (dayNumber: number): Day =>
  new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (day: Day, count: number): Day => fromDayNumber(toDayNumber(day) + count);

export const daysBetween = (from: Day, to: Day): number => toDayNumber(to) - toDayNumber(from);

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, offset) => addDays(first, offset));

export const weekdayOfDayNumber = (dayNumber: number): number => (((dayNumber + 4) % 7) + 7) % 7;

export const weekdayOf = (day: Day): number => weekdayOfDayNumber(toDayNumber(day));

export const mondayOf = (day: Day): Day => addDays(day, -((weekdayOf(day) + 6) % 7));

export const toMinuteOfDay = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function toClockTime(minuteOfDay: number): ClockTime {
  const minute = ((minuteOfDay % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minute / 60), minute % 60].map((n) => String(n).padStart(2, '0')).join(':');
}
