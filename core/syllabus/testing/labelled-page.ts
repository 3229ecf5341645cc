import type { SyllabusItem } from '../../api/contract';

/** An invented page and its model-labelled items. */
export interface LabelledPage {
  name: string;
  today: string;
  locale: string;
  text: string;
  items: [title: string, dueDate: string, weightPct: number | null][];
}

export interface Score {
  labelled: number;
  found: number;
  /** Found with the label's date and weight. */
  right: number;
  /** Right, and with the label's title too. */
  titled: number;
}

export function scorePage(page: LabelledPage, found: readonly SyllabusItem[]): Score {
  const unmatched = [...page.items];
  let titled = 0;
  for (const item of found) {
    const fits = unmatched.filter(([, day, pct]) => day === item.dueDate && pct === item.weightPct);
    const exact = fits.find(([title]) => title.toLowerCase() === item.title.toLowerCase());
    const label = exact ?? fits[0];
    if (label) unmatched.splice(unmatched.indexOf(label), 1);
    if (exact) titled += 1;
  }
  const labelled = page.items.length;
  return { labelled, found: found.length, right: labelled - unmatched.length, titled };
}
