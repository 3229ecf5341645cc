import { type Day, daysBetween, toDayNumber } from '../time/days';
import type { WrittenDate } from './parse-date';

const DAYS_PER_YEAR = 365;
const LEAP_YEAR = 2028;
/** An older date with a year is a revision note or history, not a sign of the term. */
const RECENT_DAYS = 120;

const TERM = /\b(spring|summer|fall|autumn)(?: term| semester| quarter)?,? (20\d\d)\b(?![-/]\d)/i;
const SCHOOL_YEAR = /\b(20\d\d) ?[-/] ?(?:20)?(\d\d)(?![\d/-])/;
const MIDDLE_OF_TERM: Record<string, string> = { spring: '03-15', summer: '07-01' };

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const inYear = ({ month, day }: Omit<WrittenDate, 'year'>, year: number): Day =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`;
const dayOfYear = (date: Omit<WrittenDate, 'year'>): number =>
  daysBetween(`${LEAP_YEAR}-01-01`, inYear(date, LEAP_YEAR));

const MIDSUMMER = dayOfYear({ month: 7, day: 31 });

/** A day in the term that the page is about. */
function dayInTerm(page: string, dates: readonly WrittenDate[], today: Day): Day {
  const [, season, year] = TERM.exec(page) ?? [];
  if (season) return `${year}-${MIDDLE_OF_TERM[season.toLowerCase()] ?? '10-15'}`;
  const [, from, to] = SCHOOL_YEAR.exec(page) ?? [];
  if (Number(from) + 1 === Number(`20${to}`)) return `20${to}-01-15`;
  const fullDates = dates.flatMap((date) => (date.year ? [inYear(date, date.year)] : []));
  return fullDates.find((day) => daysBetween(day, today) < RECENT_DAYS) ?? today;
}

/** The course starts after the longest gap between its dates. A summer gap counts double. */
function courseSpan(dates: readonly WrittenDate[]): { start: number; length: number } {
  const days = [...new Set(dates.map(dayOfYear))].sort((a, b) => a - b);
  const spans = days.map((start, index) => {
    const before = days[index - 1] ?? (days.at(-1) ?? start) - DAYS_PER_YEAR - 1;
    const gap = start - before;
    const overSummer = (start - MIDSUMMER + DAYS_PER_YEAR) % DAYS_PER_YEAR < gap;
    return { start, length: DAYS_PER_YEAR + 1 - gap, score: overSummer ? 2 * gap : gap };
  });
  return spans.sort((a, b) => b.score - a.score)[0] ?? { start: 0, length: 0 };
}

/** Completes dates that have no year, keeping the whole course together and near its term. */
export function chooseYears(
  page: string,
  dates: readonly WrittenDate[],
  today: Day,
): (date: WrittenDate) => Day {
  const term = dayInTerm(page, dates, today);
  const { start, length } = courseSpan(dates.filter(({ year }) => year === null));
  const distance = (year: number): number => {
    const daysAhead = toDayNumber(`${year}-01-01`) + start - toDayNumber(term);
    // A course that is over is less likely to be scanned than one that is as far ahead.
    return Math.max(0, daysAhead, -2 * (daysAhead + length));
  };
  const firstYear = [-1, 0, 1]
    .map((offset) => Number(term.slice(0, 4)) + offset)
    .reduce((best, year) => (distance(year) < distance(best) ? year : best));
  return (date) => inYear(date, date.year ?? firstYear + (dayOfYear(date) < start ? 1 : 0));
}
