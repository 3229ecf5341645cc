import { LIMITS } from '../limits';
import { field } from '../records/fields';
import type { Day } from '../time/days';
import { chooseYears } from './choose-years';
import { EVERY_DATE } from './date-forms';
import { dateOrders } from './date-order';
import { dateMark } from './marks';
import { parseDate } from './parse-date';

/** Rewrites each date as a mark. Impossible dates and those of history lessons stay as text. */
export function markDates(page: string, today: Day, locale: string): string {
  const orders = dateOrders(page, locale);
  const form = EVERY_DATE[orders.named];
  const texts = new Set(Array.from(page.matchAll(form), ([, text = '']) => text));
  const thisYear = Number(today.slice(0, 4));
  const dates = new Map(
    [...texts].flatMap((text) => {
      const date = parseDate(text, orders.numeric);
      const isNear = date && Math.abs((date.year ?? thisYear) - thisYear) <= LIMITS.yearsAhead;
      return isNear ? [[text, date] as const] : [];
    }),
  );
  const withYear = chooseYears(page, [...dates.values()], today);
  return page.replace(form, (written, text: string) => {
    const date = dates.get(text);
    const day = date && field.day.safeParse(withYear(date)).data;
    return day ? dateMark(day) : written;
  });
}
