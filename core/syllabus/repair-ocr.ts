import { anyOf, MONTH, pattern } from './vocabulary';

const NUMBERED = anyOf('week quiz test exam midterm essay paper project report lab set unit');

const REPAIRS: readonly (readonly [slip: RegExp, repair: string])[] = [
  // "HW?2": a doubtful digit is read twice.
  [/(?<=[a-z])\?(?=\d)/gi, ''],
  // "1O%", "2/l4", "Feb l2", "Quiz l"
  [/(?<=\d)o(?= ?%|\/\d)/gi, '0'],
  [/(?<=\d\/)[il](?=\d?\b)|\b[il](?=\d?\/\d|\d ?%)/gi, '1'],
  [
    pattern(`(?<=\\b${MONTH}\\.? )[il](?=\\d\\b)|(?<=\\b(?:${MONTH}\\.?|${NUMBERED}) )l\\b`, 'g'),
    '1',
  ],
  // "T2/9", "Test1", "2 / 9"
  [pattern(`\\b(th|[mtwrf])(?=\\d\\d?/\\d)`, 'g'), '$1 '],
  [pattern(`\\b(${NUMBERED})(?=\\d)`, 'g'), '$1 '],
  [/(?<=(?<![\d/])\d\d?) ?\/ ?(?=\d\d?\b(?!\/))/g, '/'],
];

/** Undoes the slips that text recognition often makes around numbers. */
export const repairOcr = (page: string): string =>
  REPAIRS.reduce((text, [slip, repair]) => text.replace(slip, repair), page);
