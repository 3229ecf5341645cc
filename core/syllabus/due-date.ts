import { addDays, type Day, weekdayOf } from '../time/days';
import { DATE_MARK, datesIn } from './marks';
import type { TableHeader } from './table-header';
import { anyOf, DUE, LONE_WEEKDAY, pattern, wholeWord } from './vocabulary';

const LINK = String.raw`(?:[ :,(-]{1,3}(?:date|on|by|is|in|of|before|online|no later than)\b){0,3}[ :,(-]{0,4}`;
const NOT_DUE = anyOf(`assigned (?<!problem_)set issued released posted opens? out given available
  (?:moved|changed|postponed|rescheduled)_from instead_of not was
  (?:feedback|results|marks|grades)(?:_due)? returned review(?:_session)?(?<=,_review(?:_session)?)
  accepted_until`);
const OTHER_DATE = pattern(`\\b${NOT_DUE}${LINK}${DATE_MARK}`, 'g');
const DUE_DATE = pattern(`\\b(?:${DUE}|closes|to)${LINK}${DATE_MARK}`);

/** The dates in a clause, less those on which work is set, opened or given back. */
export const possibleDueDates = (clause: string): Day[] => datesIn(clause.replace(OTHER_DATE, ''));

/** The date that the clause itself calls the due date. */
export const statedDueDate = (clause: string): Day | undefined =>
  datesIn(DUE_DATE.exec(clause.replace(OTHER_DATE, ''))?.[0] ?? '')[0];

export function dueDateIn(clause: string, table: TableHeader | null): Day | undefined {
  const dates = possibleDueDates(clause);
  const column = table?.dateColumns.lastIndexOf(true) ?? -1;
  // Empty cells leave no trace, so a short row is taken to have left out the earlier columns.
  const emptyCells = Math.max(0, (table?.dateColumns.length ?? 0) - dates.length);
  const inColumn =
    column < 0 || table?.isSchedule ? dates.at(-1) : dates[Math.max(0, column - emptyCells)];
  return statedDueDate(clause) ?? inColumn;
}

const NAMED_WEEKDAY = wholeWord(`(next )?(${LONE_WEEKDAY})`);
const WEEKDAY_STARTS = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];

/** "Quiz on Friday" under a date means the Friday on or after it. */
export function dayUnder(heading: Day, clause: string): Day {
  if (/\btomorrow\b/i.test(clause)) return addDays(heading, 1);
  const [, next, name] = NAMED_WEEKDAY.exec(clause) ?? [];
  if (!name) return heading;
  const ahead = WEEKDAY_STARTS.indexOf(name.slice(0, 2).toLowerCase()) - weekdayOf(heading);
  return addDays(heading, next || ahead < 0 ? ahead + 7 : ahead);
}
