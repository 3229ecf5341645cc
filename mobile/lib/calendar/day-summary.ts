import { t } from 'i18next';
import { longDate } from '@/lib/format/when';
import type { DayEntries } from './day-entries';

/** A day in words. It opens with what is shown, so that voice control finds it by that. */
export const daySummary = (
  { day, slots, due, isBuffer }: DayEntries,
  shown: readonly (string | number | false)[],
): string =>
  [
    shown.filter(Boolean).join(' '),
    t('calendar.dayWithSteps', { day: longDate(day), count: slots.length }),
    ...due.map(({ title }) => t('calendar.due', { title })),
    isBuffer && t('calendar.bufferDay'),
  ]
    .filter(Boolean)
    .join(', ');
