import type { Day } from '../time/days';
import { dayUnder } from './due-date';
import { DATE_MARK, datesIn } from './marks';
import { readClause, type Statement } from './read-clause';
import { splitClauses } from './split-clauses';
import { markBareWeight, readTableHeader, type TableHeader } from './table-header';
import { anyOf, pattern, WEEK_LABEL, WEEKDAY, WORK } from './vocabulary';

export interface Mention extends Statement {
  /** The date comes from a heading or the start of a row, so a stated one outranks it. */
  hasBorrowedDate: boolean;
}

/** What the lines read so far mean for the next one. */
interface Context {
  table: TableHeader | null;
  /** The date that the lines below belong to. */
  heading: Day | undefined;
  /** The heading is only the start of an earlier row, and may not reach this far. */
  headingIsRow: boolean;
  /** The mention that a lone date or weight would complete. */
  open: Mention | undefined;
}

const SECTION = pattern(
  `^(?:[a-z]+:? ){0,3}${anyOf(`grading grades? assessments? evaluation weight(?:ing)?s? breakdown
    deadlines dates schedule calendar polic(?:y|ies) requirements`)}(?: (?:and|&) [a-z]+)?:?$|^${anyOf(
    'grading grades evaluation',
  )}:|^${anyOf('assignments exams tests quizzes essays papers projects coursework')}$`,
);
const WEEK = pattern(`^${WEEK_LABEL}`);
const LEADING_DATE = pattern(
  `^(?:${WEEK_LABEL}|\\d\\d?|[mtwrf]|th|tu|${WEEKDAY})?[ :,.([-]{0,4}${DATE_MARK}`,
);
const NAMES_WORK = pattern(WORK);

const freshContext = (table: TableHeader | null): Context => ({
  table,
  heading: undefined,
  headingIsRow: false,
  open: undefined,
});

/** Gives a lone date or weight to the open mention, and says whether it took the date. */
function complete(open: Mention | undefined, statement: Statement): boolean {
  if (!open) return false;
  if (statement.weightPct !== undefined && open.weightPct === undefined) {
    Object.assign(open, {
      weightPct: statement.weightPct,
      isEach: statement.isEach,
      isGraded: true,
    });
  }
  const wantsDate =
    open.dueDate === undefined
      ? open.isGraded || statement.isGraded
      : open.hasBorrowedDate && statement.saysDue;
  if (!statement.dueDate || !wantsDate || (open.isAside && !statement.saysDue)) return false;
  Object.assign(open, { dueDate: statement.dueDate, hasBorrowedDate: false, isGraded: true });
  return true;
}

/** A sentence about the course, or a grading list after a schedule, is not about the date above. */
function mayBorrowHeading(
  statement: Statement,
  context: Context,
  startsWithDate: boolean,
): boolean {
  if (startsWithDate) return true;
  if (statement.isSentence) return statement.saysDue && !/s$/i.test(statement.title);
  return !context.headingIsRow || statement.saysDue || statement.weightPct === undefined;
}

function readLine(line: string, context: Context): Mention[] {
  const isWeek = WEEK.test(line);
  const startsWithDate = LEADING_DATE.test(line) || (isWeek && !NAMES_WORK.test(line));
  const sentences = splitClauses(context.table?.hasWeights ? markBareWeight(line) : line).map(
    (clauses) =>
      clauses.flatMap((clause) =>
        readClause(clause, context.table).map((statement) => ({ clause, statement })),
      ),
  );
  const isBare = sentences.flat().every(({ statement }) => !statement.title);
  if (isWeek || (startsWithDate && !isBare)) {
    const heading = startsWithDate ? datesIn(line)[0] : undefined;
    Object.assign(context, { heading, headingIsRow: !isWeek, open: undefined });
  }

  const mentions: Mention[] = [];
  for (const sentence of sentences) {
    const sharedDate = sentence.find(({ statement }) => statement.isGraded && statement.dueDate)
      ?.statement.dueDate;
    for (const { clause, statement } of sentence) {
      if (!statement.title) {
        const tookDate = complete(context.open, statement);
        if (!tookDate && isBare && startsWithDate && statement.dueDate) {
          Object.assign(context, {
            heading: statement.dueDate,
            headingIsRow: false,
            open: undefined,
          });
        }
        continue;
      }
      const { heading, open } = context;
      const isOnHeading = startsWithDate && statement.dueDate === heading;
      const borrows = !statement.isAside && (isOnHeading || !clause.includes('<'));
      const fromHeading =
        heading && mayBorrowHeading(statement, context, startsWithDate)
          ? dayUnder(heading, clause)
          : undefined;
      const dueDate = borrows
        ? ((startsWithDate ? undefined : sharedDate) ?? fromHeading)
        : statement.dueDate;
      const mention = { ...statement, dueDate, hasBorrowedDate: borrows };
      mentions.push(mention);
      // A description between a title and its due date leaves the title open.
      const isDescription =
        !clause.includes('<') &&
        statement.weightPct === undefined &&
        (statement.isSentence || !statement.isGraded);
      if (!(isDescription && open?.isGraded && !open.dueDate)) context.open = mention;
    }
  }
  return mentions;
}

/** Every mention of graded work in the marked lines, in page order. */
export function readMentions(lines: readonly string[]): Mention[] {
  let context = freshContext(null);
  const mentions = lines.flatMap((line) => {
    const table = readTableHeader(line);
    const isSection = SECTION.test(line);
    if (table || isSection) context = freshContext(table);
    return table || (isSection && !/\d/.test(line)) ? [] : readLine(line, context);
  });
  return mentions.filter(({ isGraded }) => isGraded);
}
