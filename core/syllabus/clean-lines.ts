import {
  anyOf,
  DETERMINER,
  MONTH,
  pattern,
  VERB,
  WEEK_LABEL,
  WEEKDAY,
  wholeWord,
} from './vocabulary';

const LINE_END = /[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE = /[\p{Cf}\p{Cs}]/gu;
/** Ligatures, full-width and raised letters, and the ellipsis. */
const TYPESET_FORM = /[\ufb00-\ufb06\uff01-\uff5eˢᵗⁿᵈʳʰ…]/g;
const SPACING = /(?:[\s\p{Cc}|¦\u2500-\u257f<>{}_*=~]|\.{3,}|-{3,})+/gu;
const BULLET = /^(?:[-•◦▪■□●○☐‣·»«+¢©®#']+ ?|[oe] |\(?(?:\d{1,2}|[a-h])[.)] )/i;

/** Shorter lines were ended by their writer, not by the edge of the page. */
const FULL_LINE_LENGTH = 45;
const SENTENCE = wholeWord(VERB);
const ENDS_MID_PHRASE = pattern(`(?:,| ${anyOf('the an your and of is are be will worth')})$`);
const ENDS_BEFORE_DATE = pattern(
  ` (?:(?:due|on|by|${WEEKDAY},?)(?: \\d\\d?(?:st|nd|rd|th)?)?|for|a|(?<!\\d(?:\\w\\w)? )${MONTH}\\.?)$`,
);
const STARTS_MID_PHRASE = pattern(`^${anyOf('is are will and which')} `);
const STARTS_ROW = pattern(`^(?:\\d|${WEEK_LABEL}|(?:${MONTH}|${WEEKDAY})\\b|[a-z ]{1,20}:)`);
const ENDS_ON_FACT = pattern(`(?:[\\d%)]|\\d(?:st|nd|rd|th)|${MONTH})$`);
const STARTS_SENTENCE = pattern(`^(?:${DETERMINER}\\b|(?:\\S+ ){1,3}(?:is|are|will) )`);

function continues(line: string, next: string): boolean {
  if (BULLET.test(next)) return false;
  const isSentence = SENTENCE.test(line);
  if (isSentence && ENDS_BEFORE_DATE.test(line)) return true;
  if (/[.!?:]$/.test(line)) return false;
  if (STARTS_MID_PHRASE.test(next)) return true;
  if (ENDS_MID_PHRASE.test(line)) return isSentence || !STARTS_ROW.test(next);
  if (!isSentence || line.length < FULL_LINE_LENGTH) return false;
  if (next.length < FULL_LINE_LENGTH && next.endsWith('%')) return false;
  if (STARTS_ROW.test(next)) return /^[\d.,]+ ?%/.test(next);
  return !(ENDS_ON_FACT.test(line) && STARTS_SENTENCE.test(next));
}

/**
 * The page's lines with one spelling of spaces, dashes and quotes, no bullets or table rules, and
 * wrapped sentences joined. Cell borders go too: OCR loses them, so no rule may lean on them.
 */
export function cleanLines(text: string): string[] {
  const lines = text
    .replace(/(?<=\d) ?½/g, '.5')
    .normalize('NFC')
    .replace(TYPESET_FORM, (character) => character.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .split(LINE_END)
    .map((line) => line.replace(SPACING, ' ').trim())
    .filter((line) => /[\p{L}\d]/u.test(line));
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      return line.replace(BULLET, '') + (next && continues(line, next) ? ' ' : '\n');
    })
    .join('')
    .split('\n')
    .filter(Boolean);
}
