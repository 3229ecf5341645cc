import { strict } from 'chrono-node/en';
import type { DateOrder } from './date-order';

export interface WrittenDate {
  month: number;
  day: number;
  year: number | null;
}

/** In a leap year, so that 29 February parses. The year that chrono implies is never used. */
const REFERENCE = { instant: new Date('2028-03-01T12:00:00Z'), timezone: 0 };

const END_OF_RANGE = /(?<=\d(?:st|nd|rd|th)?)-\d\d?(?:st|nd|rd|th)?\b/i;

/** Puts the month first, as chrono's strict parser expects, and drops the end of a range. */
function respell(text: string, order: DateOrder): string {
  if (/[a-z]/i.test(text)) return text.replace(END_OF_RANGE, '').replace(/ the /i, ' ');
  const numeric = /^(\d\d?)\D(\d\d?)(?:\D(\d+))?$/.exec(text);
  if (!numeric) return text;
  const [, first, second, year] = numeric;
  const monthAndDay = order === 'dayFirst' ? [second, first] : [first, second];
  return [...monthAndDay, year].filter(Boolean).join('/');
}

export function parseDate(text: string, order: DateOrder): WrittenDate | null {
  const start = strict.parse(respell(text, order), REFERENCE)[0]?.start;
  const month = start?.get('month');
  const day = start?.get('day');
  if (!month || !day || !start?.isCertain('day')) return null;
  return { month, day, year: start.isCertain('year') ? start.get('year') : null };
}
