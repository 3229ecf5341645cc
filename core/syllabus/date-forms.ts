import { anyOf, MONTH, pattern, WEEKDAY } from './vocabulary';

// Where a date is written. A range counts as its first day, the safe one to plan for.

const ORDINAL = '(?:st|nd|rd|th)';
const DAY_NUMBER = String.raw`(?:3[01]|[12]\d|0?[1-9])`;
const NOT_A_QUANTITY = String.raw`(?![\da-z]|[:/]\d|(?:[.,]\d{1,2})? ?(?:%|[ap]\.?m\b|percent|points|pts|marks))`;
const DAY = `${DAY_NUMBER}${ORDINAL}?${NOT_A_QUANTITY}`;
const YEAR = String.raw`(?:(?:, ?|[ -])(?:1\d|20)\d\d\b(?![ -]?word))`;
const NAME = `${MONTH}(?![a-z])(?! (?:be|not|also|include|have)\\b)`;
const THROUGH = '(?: ?- ?|(?<!(?:moved|changed|postponed|rescheduled) from .{3,25}) to | through )';

const NAME_THEN_DAY = `${NAME}\\.?[ -]?(?:the )?${DAY}`;
const DAY_THEN_NAME = `${DAY_NUMBER}${ORDINAL}?(?: of |[ -])?${NAME}`;
const RANGE_OF_DAYS = `${DAY_NUMBER}${ORDINAL}?-(?=${DAY_THEN_NAME})`;

const ISO = String.raw`20\d\d[-/.]\d\d?[-/.]\d\d?`;
const NUMERIC = String.raw`\d\d?/\d\d?(?:/(?:20)?\d\d)?|\d\d?\.\d\d?\.(?:20)?\d\d|\d\d?-\d\d?-(?:20)?\d\d`;
const COUNTED = anyOf(`rooms? rm parts? chapters? ch pages? pp? sections? questions? problems
  exercises grades? years? periods? scored? scores least best top about building`);
const MEASURED = anyOf('of pages? inch(?:es)? credits? letter hours? time cups? majority');
const NUMERIC_DATE = `(?<!\\b${COUNTED}[.:]? )(?:${NUMERIC})(?![\\d/%]|[ -]${MEASURED}\\b)`;

const START = String.raw`(?<![a-z\d/#]|\d[.:])`;
const LEADING_WEEKDAY = `(?:${WEEKDAY}\\.?,? (?:the )?)?`;

function everyDate(dayThenName: string): RegExp {
  const named = `${NAME_THEN_DAY}(?:-${DAY}(?! ${NAME}))?${YEAR}?|(?:${RANGE_OF_DAYS})?${dayThenName}(?:${YEAR}|-\\d\\d\\b(?! ${NAME}))?`;
  const date = `(?:${ISO}|${NUMERIC_DATE}|${named})`;
  return pattern(
    `${START}${LEADING_WEEKDAY}(${date})(?:${THROUGH}${LEADING_WEEKDAY}${date})?`,
    'g',
  );
}

/** In "Quiz 1 Feb 3" either number could be the day, so each habit has its own pattern. */
export const EVERY_DATE = {
  dayFirst: everyDate(`${DAY_THEN_NAME}(?!\\.? ${DAY_NUMBER}(?:${ORDINAL}|, 20))`),
  monthFirst: everyDate(`(?:(?=\\d+${ORDINAL})|(?!${DAY_THEN_NAME}\\.? ?${DAY}))${DAY_THEN_NAME}`),
};

/** Named dates that can be read only one way. */
export const PLAIN_NAMED_DATE = {
  dayFirst: pattern(`${START}${DAY_THEN_NAME}(?!\\.? ?${DAY})`, 'g'),
  monthFirst: pattern(`${START}(?<!\\d${ORDINAL}?[ -])${NAME_THEN_DAY}`, 'g'),
};

export const EVERY_NUMERIC_DATE = pattern(`${START}${NUMERIC_DATE}`, 'g');
