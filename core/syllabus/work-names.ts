import { anyOf, DUE, pattern, STAGE, VERB, WEEKDAY, WORK } from './vocabulary';

const MODIFIER = anyOf(`final mid-?term first second third last rough group team individual oral
  class written research term lab reading unit chapter vocab(?:ulary)? spelling pop online take-home
  annotated reflective short programming practical mock cumulative response position`);
const NUMBER = String.raw`(?: ?#?\d{1,2}[a-z]?\b(?![-.]\d)| (?:i{1,3}|iv)\b)`;
const TAIL = `(?: (?:${STAGE}|${anyOf('exam(?:ination)? paper report presentation project essay')})\\b(?! \\d))`;
const NAMED_WORK = `(?:${WORK}|\\blab(?= ?#?\\d\\d? due))`;

/** "Lab report 2", "Unit 3 test" or "Essay 1 rough draft", without the topic around it. */
const WORK_NAME = pattern(
  `(?:\\b(?:(?:unit|lab) \\d\\d? |(?!chapter)${MODIFIER} )){0,3}${NAMED_WORK}${NUMBER}?(?:(?: ${MODIFIER})?${TAIL}${NUMBER}?){0,2}`,
  'g',
);

const TALKED_ABOUT = pattern(
  `\\b(?:${anyOf(`(?:review|revision|revise|study|prep|prepare|preparation|practice)_for review_of
    revise go(?:ing)?_over discuss(?:ion_of)? intro(?:duction)?_(?:to|of) introduce work(?:ing)?_on
    begin start continue assign return hand_(?:out|back) how_to writing brainstorm choose
    (?:lecture|workshop|feedback|seminar)_(?:on|for) read(?!_ch)`)}(?: [a-z\\d']+){0,3}|${anyOf(
    'no retake review practice sample past before after t chi-squared? hypothesis',
  )}):?[ -]$`,
);
const NOT_THE_WORK_ITSELF = pattern(
  `^[ :(-]{0,3}(?:${VERB} ){0,2}${anyOf(`review revision prep(?:aration)? workshop week period
    assigned set released posted issued introduced handed_(?:out|back) out opens? begins? starts?
    returned results feedback grades solutions cancell?ed postponed work(?:day)? study practice`)}\\b`,
);
/** What may follow a noun that is the head of its phrase, unlike the one in "essay structure". */
const ENDS_PHRASE = pattern(
  `^(?:$|[^ a-z]| [^a-z]| (?:${DUE}|${VERB}|${WEEKDAY}|${anyOf(`on in about over of for by at and
    with from day today ch chapters? units? parts? one two three covers? covering worth moved
    rescheduled scheduled`)})\\b)`,
);
const DUE_NEXT = pattern(`^[ :(-]{0,3}(?:${VERB} ){0,2}${DUE}\\b`);

export interface WorkName {
  text: string;
  start: number;
  end: number;
  /** The text only talks about the work: "review for the test", "essay assigned". */
  isAside: boolean;
  /** The noun is not just describing another one. */
  isHead: boolean;
}

function toWorkName(clause: string, text: string, start: number): WorkName {
  const end = start + text.length;
  const before = clause.slice(Math.max(0, start - 60), start);
  const after = clause.slice(end, end + 40);
  const isDue = DUE_NEXT.test(after) && !/\bno $/i.test(before);
  return {
    text,
    start,
    end,
    isAside: !isDue && (TALKED_ABOUT.test(before) || NOT_THE_WORK_ITSELF.test(after)),
    isHead: /\d$|quiz$/i.test(text) || ENDS_PHRASE.test(after),
  };
}

/** Every name of graded work in a clause. */
export function findWorkNames(clause: string): WorkName[] {
  const names: WorkName[] = [];
  // matchAll copies the long pattern for each clause, which costs more than the search.
  for (let match = WORK_NAME.exec(clause); match; match = WORK_NAME.exec(clause)) {
    names.push(toWorkName(clause, match[0], match.index));
  }
  return names;
}
