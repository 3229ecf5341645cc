import { LIMITS } from '../limits';
import { DATE_MARK, WEIGHT_MARK } from './marks';
import {
  anyOf,
  DETERMINER,
  DUE,
  LONE_WEEKDAY,
  pattern,
  VERB,
  WEEK_LABEL,
  WEEKDAY,
  WORK,
} from './vocabulary';
import type { WorkName } from './work-names';

const SHARE_OF_GRADE = String.raw`(?:of|towards?) (?:the |your )?(?:\w+ ){0,2}(?:grade|mark|total)`;
const FIELD = anyOf('worth weight(?:ed|ing)? assigned set(?=:|_<|_on_<)');
const BREAK = pattern(
  String.raw`${DATE_MARK}|${WEIGHT_MARK}|[()[\]]|,(?! ?\d)|\b(?:${DUE}|${WEEK_LABEL}|${FIELD}|${SHARE_OF_GRADE}|${WEEKDAY}(?=:| -))\b`,
);
const LABEL = anyOf(`reminder note grading grades evaluation set homework hw assignment assessment
  task title class`);
const INSTRUCTION = anyOf('write complete take sit give deliver bring upload finish expect forget');
const LEAD_IN = pattern(
  `^.*(?:\\b(?:${VERB}|${INSTRUCTION}) (?:\\S+ ){0,4}${DETERMINER} |\\b(?:${VERB}|${LABEL}:) | - )`,
);
const FOLLOW_ON = pattern(
  ` (?:${VERB}|${anyOf('which that covers? covering moved rescheduled scheduled opens closes')})\\b.*`,
);
const LINK_WORD = `${DETERMINER}|${VERB}|${LONE_WEEKDAY}|${anyOf(`on by at in of for to from and or with
  it they which each dates? no later than before until today tomorrow next please also then`)}`;
const NEVER_FIRST = pattern(`^(?:${LINK_WORD})?$`);
const NEVER_LAST = pattern(
  `^(?:${LINK_WORD}|${anyOf('held scheduled moved rescheduled start beginning end class')})?$`,
);
const EDGE_PUNCTUATION = /^[^\p{L}\d"']+|[^\p{L}\d"'?+]+$/gu;
const SHOUTED_WORK = pattern(WORK, 'g');

function trimFiller(phrase: string): string {
  const words = phrase.split(' ');
  const letters = words.map((word) => word.replace(/[^\p{L}\d]/gu, ''));
  const first = letters.findIndex((word) => !NEVER_FIRST.test(word));
  const last = letters.map((word) => NEVER_LAST.test(word)).lastIndexOf(false);
  return words
    .slice(first, last + 1)
    .join(' ')
    .replace(EDGE_PUNCTUATION, '')
    .replace(/^"([^"]*)"?$|^([^"]*)"$/, '$1$2');
}

function tidy(phrase: string): string {
  const text = trimFiller(phrase);
  if (!/\p{L}/u.test(text)) return '';
  const isShouted = text === text.toUpperCase() && /\p{L}{4}/u.test(text);
  const calm = isShouted
    ? text.toLowerCase()
    : text.replace(SHOUTED_WORK, (word) => (/[A-Z]{4}/.test(word) ? word.toLowerCase() : word));
  const title = calm.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
  if (title.length <= LIMITS.titleLength) return title;
  const cut = title.slice(0, LIMITS.titleLength + 1);
  return cut.includes(' ')
    ? trimFiller(cut.slice(0, cut.lastIndexOf(' ')))
    : cut.slice(0, -1).replace(/\p{Cs}$/u, '');
}

/** The words around a name of work, up to the nearest date, weight or verb on each side. */
export function titleAround(clause: string, name: WorkName): string {
  const before = (clause.slice(0, name.start).split(BREAK).at(-1) ?? '').replace(LEAD_IN, '');
  const [after = ''] = clause.slice(name.end).split(BREAK);
  const hasSubtitle = /^(?::| -| ")/.test(after);
  return tidy(before + name.text + (hasSubtitle ? after : after.replace(FOLLOW_ON, '')));
}

const SUBJECT_WORD = pattern(`(?<![a-z])[a-z]{3,} $`);
const NEEDS_SUBJECT = pattern(`^${anyOf('essay paper report response project presentation')}$`);

/** In a schedule the topic runs into the name, so little beyond the name itself is safe to take. */
export function titleInSchedule(clause: string, name: WorkName): string {
  const subject = NEEDS_SUBJECT.test(name.text) && SUBJECT_WORD.exec(clause.slice(0, name.start));
  const [topic = ''] = /^(?: on|:) .*/i.exec(clause.slice(name.end))?.[0].split(BREAK) ?? [];
  return tidy((subject ? subject[0] : '') + name.text + topic);
}

/** The first words that say anything, for work that goes by a name of its own. */
export const titleWithoutName = (clause: string): string =>
  clause
    .split(BREAK)
    .map((phrase) => tidy(` ${phrase}`.replace(FOLLOW_ON, '')))
    .find(Boolean) ?? '';
