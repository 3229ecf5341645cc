import { type Day, daysFrom } from '@leeway/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickMany } from '@/components/ui/chips';
import type { FieldProps } from '@/hooks/use-form';
import { dateText } from '@/lib/format/when';

const DATES_OFFERED = 4;

interface Props extends FieldProps<Day[]> {
  happensOn: (day: Day) => boolean;
  today: Day;
  /** Dates to offer however far off they are. */
  alsoOffer: readonly Day[];
}

/** The next few dates of a commitment, each of which can be skipped. */
export function SkipChips({ happensOn, today, alsoOffer, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const happens = (day: Day): boolean => day >= today && happensOn(day);
  const soon = daysFrom(today, 7 * DATES_OFFERED)
    .filter(happens)
    .slice(0, DATES_OFFERED);
  const choices = [...new Set([...soon, ...alsoOffer.filter(happens)])].sort().map((day) => ({
    value: day,
    label: dateText(day, today),
    spoken: t('commitments.skipOn', { day: dateText(day, today) }),
  }));
  return choices.length > 0 ? (
    <PickMany label={t('commitments.skip')} choices={choices} {...props} />
  ) : null;
}
