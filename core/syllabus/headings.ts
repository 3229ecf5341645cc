import { DATE_MARK } from './marks';
import { anyOf, pattern, WEEK_LABEL, WEEKDAY, WORK } from './vocabulary';

const TOPIC = anyOf(`grading grades? graded evaluation weight(?:ing)?s? breakdown deadlines dates
  schedule calendar polic(?:y|ies) requirements (?<=^|:_|course_|module_|of_)assessments?`);
const KIND_OF_WORK = anyOf('assignments exams tests quizzes essays papers projects coursework');
const MAIN_WORK = `${anyOf('major graded main key course')} ${KIND_OF_WORK}`;
const SECTION = pattern(`^(?:(?:[a-z]+:? ){0,3}${TOPIC}(?: (?:and|&) [a-z]+)?|${MAIN_WORK}):?$`);
const SUBHEADING = pattern(`^(?:${KIND_OF_WORK})(?: due)?:?$|^(?:assignment|homework):?$`);
const LISTS_WORK = pattern(`\\b(?:deadlines|(?:due|submission|hand-in) dates|${MAIN_WORK})\\b`);
const WEEK = pattern(`^${WEEK_LABEL}`);
const LEADING_DATE = pattern(
  `^(?:${WEEK_LABEL}|\\d\\d?)?[ :,.([-]{0,4}(?:(?:[mtwrf]|th|tu|${WEEKDAY})[ :,.(-]{1,3})?${DATE_MARK}`,
);
const NAMES_WORK = pattern(WORK);

export const isSectionHeading = (line: string): boolean => SECTION.test(line);

/** "Assignments:" within a week names no work, and leaves the week's date in force. */
export const isSubheading = (line: string): boolean => SUBHEADING.test(line);

export const announcesWork = (heading: string): boolean => LISTS_WORK.test(heading);

export const startsWeek = (line: string): boolean => WEEK.test(line);

/** The line's first date is that of the whole row or week, not of one item in it. */
export const isLedByDate = (line: string): boolean =>
  LEADING_DATE.test(line) || (startsWeek(line) && !NAMES_WORK.test(line));
