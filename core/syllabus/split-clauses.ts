import { DATE_MARK, WEIGHT_MARK } from './marks';
import { anyOf, DETERMINER, DUE, pattern, WEEKDAY, WORK } from './vocabulary';

/** No real clause is longer, and the cut keeps the time of every later rule linear. */
const LONGEST_CLAUSE = /.{1,400}(?: |$)|.{1,400}/gu;
const ABBREVIATION = anyOf(`ch chs chap pp? pg no vs dr mr mrs ms prof st sec ex approx e\\.g i\\.e
  u\\.s`);
const SENTENCE_END = pattern(`(?<!\\b(?:${ABBREVIATION}|${WEEKDAY}))[.!] |; ?| [•·] `);
/** Two columns of a daily list read as one line: "3/3 Quiz 1 3/10 Quiz 2". */
const NEXT_ENTRY = pattern(
  `(?<!(?:>|\\b(?:${DUE}|on|by)):?) (?=${DATE_MARK}[ :-]{1,3}(?:[a-z]{1,20} ){0,2}${WORK})`,
);
const JOINT = pattern(
  String.raw`(,(?! ?\d+\b(?! ?[a-z])) ?(?:(?:and|but|then|while|with|followed by) )?| (?:and|but|then|while|followed by|[&+/]) |(?<=${WEIGHT_MARK}\)?|${DATE_MARK}|\bdue) )`,
);

/** The label reaches every entry of "Due: quiz; log". */
const LISTS_DUE_WORK = pattern(`^${DUE}: (?!<)`);
const NAMES_WORK = pattern(WORK);
const IS_COMPLETE = pattern(`[\\d}]|\\b${DUE}\\b`);
const OPENS_PHRASE = pattern(`^${DETERMINER} `);
const NAMED_WEIGHT = pattern(
  `^(?!worth|counts|is|it|which)[a-z].*${WEIGHT_MARK}|^${WEIGHT_MARK} [a-z]`,
);
const HAS_FACT = pattern(`[<{]|\\b${DUE}\\b`);
const REFERS_BACK = pattern(`^${anyOf('of for is are will which worth on toward towards')}\\b`);

function startsClause(clause: string, joint: string, piece: string): boolean {
  if (clause.includes('{') && NAMED_WEIGHT.test(piece)) return true;
  if (REFERS_BACK.test(piece) || !NAMES_WORK.test(piece)) return false;
  if (!NAMES_WORK.test(clause)) return joint !== ' ' && clause.includes('<') && piece.includes('<');
  if (joint === ' ') return HAS_FACT.test(piece);
  // "Essay and presentation" may be one title; "the essay and the presentation" are two.
  return joint.startsWith(',') || IS_COMPLETE.test(clause) || OPENS_PHRASE.test(piece);
}

function splitSentence(sentence: string): string[] {
  const [first = '', ...rest] = sentence.split(JOINT);
  const clauses: string[] = [];
  let clause = first;
  for (let index = 0; index < rest.length; index += 2) {
    const [joint = '', piece = ''] = rest.slice(index, index + 2);
    if (startsClause(clause, joint, piece)) {
      clauses.push(clause);
      clause = piece;
    } else {
      clause += joint + piece;
    }
  }
  return [...clauses, clause];
}

/** A line's sentences, each cut into clauses that speak of one piece of work at most. */
export const splitClauses = (line: string): string[][] =>
  (LISTS_DUE_WORK.test(line) ? line.replaceAll(';', '; due') : line)
    .split(SENTENCE_END)
    .flatMap((sentence) => (sentence.startsWith('<') ? sentence.split(NEXT_ENTRY) : sentence))
    .flatMap((sentence) => sentence.match(LONGEST_CLAUSE) ?? [])
    .map(splitSentence);
