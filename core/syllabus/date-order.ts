import { EVERY_NUMERIC_DATE, PLAIN_NAMED_DATE } from './date-forms';

export type DateOrder = 'dayFirst' | 'monthFirst';

function orderOfLocale(locale: string): DateOrder {
  try {
    // Intl falls back on the machine's own locale unless it is given another.
    const parts = new Intl.DateTimeFormat([locale.replaceAll('_', '-'), 'en-US']).formatToParts(0);
    const first = parts.find(({ type }) => type === 'day' || type === 'month');
    return first?.type === 'day' ? 'dayFirst' : 'monthFirst';
  } catch {
    return 'monthFirst';
  }
}

function majority(dayFirst: number, monthFirst: number): DateOrder | null {
  if (dayFirst === monthFirst) return null;
  return dayFirst > monthFirst ? 'dayFirst' : 'monthFirst';
}

/** How the page orders `3/4` and `1 Feb 3`: as its unambiguous dates do, else as the locale does. */
export function dateOrders(page: string, locale: string): Record<'numeric' | 'named', DateOrder> {
  const found = (form: RegExp): string[] => page.match(form) ?? [];
  const pairs = found(EVERY_NUMERIC_DATE).map((date) => date.split(/\D/).map(Number));
  const numeric =
    majority(
      pairs.filter(([first = 0, second = 0]) => first > 12 && second <= 12).length,
      pairs.filter(([first = 0, second = 0]) => second > 12 && first <= 12).length,
    ) ?? orderOfLocale(locale);
  const named = majority(
    found(PLAIN_NAMED_DATE.dayFirst).length,
    found(PLAIN_NAMED_DATE.monthFirst).length,
  );
  return { numeric, named: named ?? numeric };
}
