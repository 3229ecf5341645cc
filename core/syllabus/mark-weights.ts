import { weightMark } from './marks';
import { anyOf, pattern } from './vocabulary';

const NOT_A_WEIGHT_AFTER = anyOf(`loses? lost deduct(?:ed)? penalty penalty_of minus least above
  below under over score score_of capped_at reduced_by docked`);
const NOT_A_WEIGHT_BEFORE = anyOf(`per a_day each_day off late penalty deduct(?:ed|ion)
  or_(?:higher|more|better|above) to_pass`);

const PERCENTAGE = pattern(
  String.raw`(?<![\d.]|\d%?-|\b${NOT_A_WEIGHT_AFTER} )(\d{1,3}(?:[.,]\d{1,2})?) ?(?:%|per ?cent\b)(?!-\d| ${NOT_A_WEIGHT_BEFORE}\b)`,
  'g',
);

/** Rewrites each share of the grade as a mark. Penalties and pass marks stay as text. */
export const markWeights = (page: string): string =>
  page.replace(PERCENTAGE, (written, number: string) => {
    const percent = Number(number.replace(',', '.'));
    return percent <= 100 ? weightMark(percent) : written;
  });
