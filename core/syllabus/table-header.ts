import { DATE_MARK, weightMark } from './marks';
import { anyOf, pattern, wholeWord } from './vocabulary';

export interface TableHeader {
  /** For each column of dates, whether it holds due dates. */
  dateColumns: boolean[];
  /** A schedule has a column of topics, so only part of a row names work. */
  isSchedule: boolean;
  /** Every row is a piece of work, whatever it is called. */
  listsWork: boolean;
  hasWeights: boolean;
}

/** A plain list under a heading such as "Deadlines". */
export const LIST_OF_WORK: TableHeader = {
  dateColumns: [],
  isSchedule: false,
  listsWork: true,
  hasWeights: false,
};

const DUE_COLUMN = anyOf(`due deadline submission submit hand[_-]in closes?`);
const OTHER_DATE_COLUMN = anyOf(`assigned set issued released? out opens? starts? given posted
  available feedback return(?:ed)? results`);
const DATE_COLUMN = wholeWord(
  `(?:date )?(?:(${DUE_COLUMN})(?: deadline)?|(?:feedback|results) (?:due|return(?:ed)?)|${OTHER_DATE_COLUMN})(?: date)?`,
  'g',
);
const TOPIC_COLUMN = anyOf('topics? readings? lectures? lessons? content themes? activit(?:y|ies)');
const WEIGHT_COLUMN = anyOf('weight(?:ing)? worth value percent(?:age)?');
const WORK_COLUMN = anyOf(`assignments? assessments? tasks? items? components? work coursework
  deliverables? title name homework exams?`);
const COLUMN = wholeWord(
  `(?:${DUE_COLUMN}|${OTHER_DATE_COLUMN}|${TOPIC_COLUMN}|${WEIGHT_COLUMN}|${WORK_COLUMN}|${anyOf(
    'dates? week wk day class session unit notes? type format points marks grade length time',
  )})`,
  'g',
);

export function readTableHeader(line: string): TableHeader | null {
  if (/[\d:.]/.test(line.replaceAll('No.', ''))) return null;
  const names = line.match(COLUMN) ?? [];
  const words = line.match(/[a-z]+/gi) ?? [];
  if (names.length < 2 || names.length < words.length * 0.6) return null;
  const dateColumns = Array.from(line.matchAll(DATE_COLUMN), ([, due]) => due !== undefined);
  const isSchedule = wholeWord(TOPIC_COLUMN).test(line);
  const hasWeights = wholeWord(WEIGHT_COLUMN).test(line) || line.includes('%');
  // "Homework due" is an item, and "Exam dates" a heading.
  if (names.length === 2 && !isSchedule && !hasWeights) return null;
  return {
    dateColumns,
    isSchedule,
    hasWeights,
    listsWork: !isSchedule && dateColumns.includes(true),
  };
}

const BARE_WEIGHT = pattern(String.raw`(?<=${DATE_MARK}[ ,;]{1,2})\d\d?(?:[.,]\d\d?)?$`);

/** A weight column may give its percent sign once, in the header. */
export const markBareWeight = (row: string): string =>
  row.includes('{')
    ? row
    : row.replace(BARE_WEIGHT, (number) => weightMark(Number(number.replace(',', '.'))));
