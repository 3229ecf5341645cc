import { addDays, type Day } from '@leeway/core/time/days';

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

/** The first day of the month before or after the day's own. */
export const turnMonth = (day: Day, direction: -1 | 1): Day =>
  firstOfMonth(addDays(firstOfMonth(day), direction > 0 ? 31 : -1));
