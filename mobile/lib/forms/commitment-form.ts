import { field } from '@leeway/core/records/fields';
import type { Draft } from '@leeway/core/records/schema';
import {
  type ClockTime,
  type Day,
  toClockTime,
  toMinuteOfDay,
  weekdayOf,
} from '@leeway/core/time/days';
import { removed } from '@leeway/core/work/apply-edit';
import { type Commitment, skipOnce } from '@leeway/core/work/commitments';
import { t } from 'i18next';
import { z } from 'zod';
import { newId } from '@/lib/new-id';
import { pickedDay, pickedTime, typedText } from './typed-input';

export const COMMITMENT_CATEGORIES = ['practice', 'shift', 'family', 'other'] as const;

export const commitmentSchema = z
  .object({
    id: z.string(),
    title: typedText(field.optionalTitle),
    category: z.enum(COMMITMENT_CATEGORIES),
    repeats: z.boolean(),
    weekdays: z.array(field.weekday),
    date: pickedDay,
    skipDates: z.array(field.day),
    start: pickedTime,
    end: pickedTime,
  })
  .refine(({ repeats, weekdays }) => !repeats || weekdays.length > 0, {
    path: ['weekdays'],
    error: () => t('commitments.weekdaysEmpty'),
  })
  .transform(({ repeats, weekdays, date, skipDates, ...rest }) => {
    const commitment: Draft<'commitment'> = {
      kind: 'commitment',
      ...rest,
      title: rest.title || t(`commitments.category.${rest.category}`),
      ...(repeats ? { weekdays: [...weekdays].sort() } : { date }),
    };
    return { commitment, skipDates };
  });

export function commitmentDrafts(
  { commitment, skipDates }: z.output<typeof commitmentSchema>,
  before: Commitment | undefined,
): Draft[] {
  const unskipped = before?.skipDates.filter((date) => !skipDates.includes(date)) ?? [];
  return [
    commitment,
    ...skipDates.map((date) => skipOnce(commitment.id, date)),
    ...unskipped.map((date) => removed(skipOnce(commitment.id, date))),
  ];
}

export type CommitmentValues = z.input<typeof commitmentSchema>;

/** With `start`, it comes from a tap on the calendar, and so begins as a one-off at that time. */
export const blankCommitment = (date: Day, start?: ClockTime): CommitmentValues => ({
  id: newId(),
  title: '',
  category: start ? 'other' : 'practice',
  repeats: !start,
  weekdays: start ? [weekdayOf(date)] : [],
  date,
  skipDates: [],
  start: start ?? '16:00',
  end: start ? toClockTime(toMinuteOfDay(start) + 60) : '18:00',
});

export const commitmentValues = (commitment: Commitment, today: Day): CommitmentValues => ({
  ...commitment,
  repeats: commitment.weekdays !== undefined,
  weekdays: commitment.weekdays ?? [],
  date: commitment.date ?? today,
});
