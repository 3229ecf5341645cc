import type { Day } from '../time/days';
import { dueDateIn, possibleDueDates, statedDueDate } from './due-date';
import { DATE_MARK, weightsIn } from './marks';
import type { TableHeader } from './table-header';
import { titleAround, titleInSchedule, titleWithoutName } from './title';
import { anyOf, DETERMINER, DUE, pattern, VERB, wholeWord, WORK } from './vocabulary';
import { findWorkNames, type WorkName } from './work-names';

/** What one clause says about one piece of work. */
export interface Statement {
  clause: string;
  /** Empty when the clause only adds a date or a weight to what came before. */
  title: string;
  dueDate: Day | undefined;
  weightPct: number | undefined;
  /** The weight is that of each of several: "Quizzes, 5% each". */
  isEach: boolean;
  saysDue: boolean;
  isGraded: boolean;
  /** The work is being set or talked about here, so the date around the clause is not its own. */
  isAside: boolean;
  isSentence: boolean;
}

const SAYS_DUE = wholeWord(DUE);
const SENTENCE = wholeWord(VERB);
const NEVER_WORK = wholeWord(
  anyOf(`no_(?:class(?:es)?|school|lecture|lab) holidays?(?!_[a-z]) (?:spring|fall|winter|autumn|easter)_break
    recess half[_-]term office_hours? reading_(?:week|day) tuition fees? payment permission
    (?:consent|signature|order)_(?:form|slip|page)s? registration enroll?ment add/drop withdraw(?:al)? ^total
    last_day_(?:to|of) (?:classes|term)_(?:begins?|starts?|ends?) nothing late_work library_books`),
);
const EVENT = wholeWord(
  anyOf(`lectures? seminars? workshops? trip visit evening meeting conferences? closed break vacation day
    begins? starts? ends? resumes? cancell?ed thanksgiving census graduation hours`),
);
const CLASS_TIME = pattern(
  `^${anyOf(`read readings? lectures? review revision attendance
    participation grades ch chapters?`)}\\b(?! (?:log|journal|questions|notes|summary))`,
);
const BEING_SET = pattern(
  `^(?:${DATE_MARK}[ :-]{0,3})?${anyOf('set assigned out issued homework hw readings? lecture topic')}:`,
);
const LIST_OF_DATES = pattern(`${DATE_MARK}(?:,| and| &|, and) (?:on )?${DATE_MARK}`);
const PLURAL = /(?<=quiz)zes\b|(?<=test|exam|term|essay|paper|report|set|response|assignment)s\b/i;
const REFERS_BACK = pattern(
  `^(?:(?:it|this|they|these) ${VERB} (?!${DETERMINER} )|this ${WORK} ${VERB} )`,
);

/** A row needs no telling word under "Deadlines", unless it lacks the weight that others have. */
const isListedWork = (clause: string, table: TableHeader | null): boolean =>
  table?.listsWork === true && !table.hasWeights && !SENTENCE.test(clause) && !EVENT.test(clause);

/** Among a schedule's topics, a plural such as "Tensile tests" is one more topic. */
const namesWork = (name: WorkName | undefined, table: TableHeader | null): boolean =>
  name?.isHead === true && !(table?.isSchedule && PLURAL.test(name.text));

function describe(
  clause: string,
  name: WorkName | undefined,
  table: TableHeader | null,
): Statement {
  const [weightPct] = weightsIn(clause);
  const saysDue = SAYS_DUE.test(clause);
  const isWeighted = weightPct !== undefined;
  const titleOf = table?.isSchedule ? titleInSchedule : titleAround;
  const title = name ? titleOf(clause, name) : titleWithoutName(clause);
  const isOtherBusiness =
    !name?.isHead && (NEVER_WORK.test(clause) || (!name && !isWeighted && CLASS_TIME.test(title)));
  const isOnlyMentioned =
    (BEING_SET.test(clause) && !saysDue) ||
    (name?.isAside === true && !(table?.listsWork && isWeighted));
  const isAside = isOtherBusiness || (isOnlyMentioned && !statedDueDate(clause));
  return {
    clause,
    title: REFERS_BACK.test(clause) ? '' : title,
    dueDate: isAside ? undefined : dueDateIn(clause, table),
    weightPct,
    isEach: /\b(?:each|apiece)\b/i.test(clause),
    saysDue,
    isGraded:
      !isOtherBusiness &&
      (saysDue || isWeighted || namesWork(name, table) || isListedWork(clause, table)),
    isAside,
    isSentence: SENTENCE.test(clause),
  };
}

/** "Quizzes: Feb 3, Feb 17" is one numbered item for each date. */
function spreadSeries(clause: string, statement: Statement): Statement[] {
  if (statement.isAside || !PLURAL.test(statement.title) || !LIST_OF_DATES.test(clause))
    return [statement];
  const singular = statement.title
    .replace(PLURAL, '')
    .replace(/^(?:two|three|four|five|six|\d) /i, '');
  return possibleDueDates(clause).map((dueDate, index) => ({
    ...statement,
    title: titleWithoutName(`${singular} ${index + 1}`),
    dueDate,
    weightPct: statement.isEach ? statement.weightPct : undefined,
  }));
}

/** A schedule's cells run together, so each name of work takes the words up to the next one. */
const cutAtNames = (clause: string, names: readonly WorkName[]): string[] =>
  names.map((_, index) => clause.slice(index && names[index]?.start, names[index + 1]?.start));

function readSingle(clause: string, table: TableHeader | null): Statement[] {
  const names = findWorkNames(clause);
  const name = names.find(({ isAside, isHead }) => isHead && !isAside) ?? names[0];
  const [first] = names;
  // In "review for the test on essays", the second name is only part of the first.
  const isTopic = first?.isAside && name && /^ (?:on|for|of|about) /i.test(clause.slice(first.end));
  return spreadSeries(clause, describe(clause, isTopic ? first : name, table));
}

export function readClause(clause: string, table: TableHeader | null): Statement[] {
  const names = table?.isSchedule ? findWorkNames(clause) : [];
  const parts = names.length > 1 ? cutAtNames(clause, names) : [clause];
  return parts.flatMap((part) => readSingle(part, table));
}
