import type { Day } from '../time/days';

// Dates and weights are rewritten in place as <2027-03-04> and {12.5}, so that later rules see one
// spelling of each. cleanLines removes these brackets from the page itself.

export const DATE_MARK = String.raw`<[\d-]{10}>`;
export const WEIGHT_MARK = String.raw`\{[\d.]{1,6}\}`;

export const dateMark = (day: Day): string => `<${day}>`;
export const weightMark = (percent: number): string => `{${percent}}`;

const marked = (mark: string): ((text: string) => string[]) => {
  const everyMark = new RegExp(mark, 'g');
  return (text) => (text.match(everyMark) ?? []).map((found) => found.slice(1, -1));
};

export const datesIn: (text: string) => Day[] = marked(DATE_MARK);

const weightTextsIn = marked(WEIGHT_MARK);
export const weightsIn = (text: string): number[] => weightTextsIn(text).map(Number);
