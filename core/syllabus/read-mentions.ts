import type { Day } from '../time/days';
import { dayUnder } from './due-date';
import { isLedByDate, startsWeek } from './headings';
import { datesIn } from './marks';
import type { Statement } from './read-clause';
import type { Line } from './read-lines';

export interface Mention extends Statement {
  /** The date comes from a heading or the start of a row, so a stated one outranks it. */
  hasBorrowedDate: boolean;
}

/** What the lines read so far mean for the next one. */
interface Context {
  /** The date that the lines below belong to: a heading's, or that of the last dated row. */
  above?: { day: Day; isHeading: boolean };
  /** The mention that a lone date or weight would complete. */
  open?: Mention;
  openBeforeLine?: Mention;
}

const hasDate = ({ clause }: Statement): boolean => datesIn(clause).length > 0;

/** Gives a lone date or weight to the open mention, and says whether it took the date. */
function complete(open: Mention, { dueDate, weightPct, isEach, saysDue }: Statement): boolean {
  if (weightPct !== undefined && open.weightPct === undefined) {
    Object.assign(open, { weightPct, isEach, isGraded: true });
  }
  const wantsDate = saysDue
    ? !open.dueDate || open.hasBorrowedDate
    : !open.dueDate && open.isGraded && !open.isAside;
  if (!dueDate || !wantsDate) return false;
  Object.assign(open, { dueDate, hasBorrowedDate: false, isGraded: true });
  return true;
}

/** A sentence about the course, or a grading list after a schedule, is not about the date above. */
function dateFromAbove(statement: Statement, { above }: Context): Day | undefined {
  const { clause, title, isSentence, saysDue, weightPct } = statement;
  const belongs = isSentence
    ? saysDue && !/s$/i.test(title)
    : saysDue || weightPct === undefined || above?.isHeading;
  return above && belongs ? dayUnder(above.day, clause) : undefined;
}

function toMention(
  statement: Statement,
  rowDate: Day | undefined,
  nearDate: Day | undefined,
): Mention {
  const isOnRowDate = rowDate !== undefined && statement.dueDate === rowDate;
  const hasBorrowedDate = !statement.isAside && (isOnRowDate || !hasDate(statement));
  const borrowed = rowDate ? dayUnder(rowDate, statement.clause) : nearDate;
  return { ...statement, hasBorrowedDate, dueDate: hasBorrowedDate ? borrowed : statement.dueDate };
}

/** A description between a title and its due date leaves the title open. */
const describes = (mention: Mention, open: Mention | undefined): boolean =>
  open?.isGraded === true &&
  !open.dueDate &&
  !hasDate(mention) &&
  mention.weightPct === undefined &&
  (mention.isSentence || !mention.isGraded);

/** "Midterm (25%). Short answers, on March 4" dates the work that its line began with. */
const addsDate = (statement: Statement, { open, openBeforeLine }: Context): boolean =>
  open !== openBeforeLine &&
  open?.weightPct !== undefined &&
  !open.dueDate &&
  !statement.isGraded &&
  statement.dueDate !== undefined;

function readSentence(
  sentence: Statement[],
  rowDate: Day | undefined,
  context: Context,
): Mention[] {
  // "The essay and the poster are due on 4 May" gives one date for both.
  const sharedDate = sentence.find(({ isGraded, dueDate }) => isGraded && dueDate)?.dueDate;
  return sentence.flatMap((statement) => {
    if (!statement.title || addsDate(statement, context)) {
      if (context.open) complete(context.open, statement);
      return [];
    }
    const mention = toMention(statement, rowDate, sharedDate ?? dateFromAbove(statement, context));
    if (!describes(mention, context.open)) context.open = mention;
    return [mention];
  });
}

function readLine({ text: line, sentences }: Line, context: Context): Mention[] {
  const { open } = context;
  context.openBeforeLine = open;
  const rowDate = isLedByDate(line) ? datesIn(line)[0] : undefined;
  const isWeek = startsWeek(line);
  const statements = sentences.flat();
  const isLoneDate = rowDate !== undefined && !isWeek && statements.every(({ title }) => !title);
  if (isLoneDate && open && statements.filter((lone) => complete(open, lone)).length > 0) return [];
  // A row whose own date is unreadable must not take that of the row above.
  const isLostRow = /^[\d/]/.test(line) && context.above?.isHeading === false;
  if (rowDate || isWeek || isLostRow) {
    context.above = rowDate ? { day: rowDate, isHeading: isWeek || isLoneDate } : undefined;
    context.open = undefined;
  }
  return sentences.flatMap((sentence) => readSentence(sentence, rowDate, context));
}

/** Every mention of graded work, with the date that the lines around it give, in page order. */
export function readMentions(lines: readonly Line[]): Mention[] {
  let context: Context = {};
  const mentions = lines.flatMap((line) => {
    if (line.startsSection) context = {};
    return readLine(line, context);
  });
  return mentions.filter(({ isGraded }) => isGraded);
}
