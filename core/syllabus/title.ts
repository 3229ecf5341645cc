import { LIMITS } from '../limits';
import { DATE_MARK, WEIGHT_MARK } from './marks';
import {
  anyOf,
  DETERMINER,
  DUE,
  pattern,
  VERB,
  WEEK_LABEL,
  WEEKDAY,
  wholeWord,
  WORK,
} from './vocabulary';
import type { WorkName } from './work-names';

const BREAK = pattern(
  String.raw`${DATE_MARK}|${WEIGHT_MARK}|[()[\]]|,(?! ?\d)|\b(?:${DUE}|${WEEK_LABEL}|worth|weight(?:ed|ing)?|assigned|set(?=:| <| on <)|(?:of|towards?) (?:the |your )?(?:\w+ ){0,2}(?:grade|mark|total)|${WEEKDAY}(?=:| -|\.?$|\)))\b`,
  'g',
);
const LEAD_IN = pattern(
  `^.*(?:\\b(?:${VERB}|${anyOf('write complete take sit give deliver bring upload finish expect forget')}) (?=${DETERMINER} )|\\b${VERB} | - |\\b${anyOf('reminder note set homework hw assignment assessment task title')}: )`,
);
const FOLLOW_ON = pattern(
  ` (?:${VERB}|${anyOf('which that covers? covering moved rescheduled scheduled opens closes')})\\b.*`,
);
const FILLER = pattern(
  `^(?:${DETERMINER}|${VERB}|${WEEKDAY}|${anyOf(`on by at in of for to from and or with it they which
    each date dates no later than before until today tomorrow next please also then held
    scheduled start beginning end class`)})?$`,
);
const EDGE_PUNCTUATION = /^[^\p{L}\d"']+|[^\p{L}\d"'?+]+$/gu;
const SHOUTED_WORK = pattern(WORK, 'g');
const CLASS_WORK = wholeWord('class [a-z]+');

function trimFiller(phrase: string): string {
  const words = phrase.split(' ');
  const isFiller = words.map((word) => FILLER.test(word.replace(/[^\p{L}\d]/gu, '')));
  const first = isFiller.indexOf(false);
  if (first < 0) return '';
  const kept = words.slice(first, isFiller.lastIndexOf(false) + 1).join(' ');
  const opening = words.slice(Math.max(0, first - 1), first + 1).join(' ');
  const title = first > 0 && CLASS_WORK.test(opening) ? `${words[first - 1]} ${kept}` : kept;
  return title.replace(EDGE_PUNCTUATION, '').replace(/^"([^"]*)"?$|^([^"]*)"$/, '$1$2');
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
