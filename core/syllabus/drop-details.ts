import { pattern } from './vocabulary';

const CLOCK = String.raw`\d\d?(?:[:.]\d\d)?`;
const TIME = String.raw`(?:${CLOCK} ?- ?)?${CLOCK} ?[ap](?:m\b|\.m\.?)|\d\d?:\d\d(?: ?- ?\d\d?:\d\d)?|(?:12 )?(?:noon|midday|midnight)\b`;
const SIZE = String.raw`\d[\d,-]{0,10}[ -]?(?:points?|pts?|marks|words?|pages?|minutes?|mins?|hours?)\b`;
const PLACE = String.raw`(?:in )?(?:room|rm\.?) [a-z]?\d[\w/.]{0,6}\b|in[ -]class\b|(?:on|via|to|through) (?:canvas|moodle|blackboard|turnitin|gradescope|google classroom)\b`;

const DETAIL = pattern(
  String.raw` ?(?<![\w<{./-])(?:(?:at|by|before) )?(?:${TIME}|${SIZE}|${PLACE})`,
  'g',
);

/** Removes times, lengths, points and places, which belong to no title and look like numbering. */
export const dropDetails = (page: string): string => page.replace(DETAIL, '');
