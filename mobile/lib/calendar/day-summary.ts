import { t } from 'i18next';
import { longDate } from '@/lib/format/when';
import type { DayEntries } from './day-entries';

/** A day in words, for screen readers. */
export const daySummary = ({ day, slots, due, isBuffer }: DayEntries): string =>
  [
    t('calendar.dayWithSteps', { day: longDate(day), count: slots.length }),
    ...due.map(({ title }) => t('calendar.due', { title })),
    isBuffer && t('calendar.bufferDay'),
  ]
    .filter(Boolean)
    .join(', ');
