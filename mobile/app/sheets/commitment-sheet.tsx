import { LIMITS } from '@leeway/core/limits';
import { weekdayOf } from '@leeway/core/time/days';
import { removed } from '@leeway/core/work/apply-edit';
import { currentCommitments } from '@leeway/core/work/commitments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkipChips } from '@/components/commitments/skip-chips';
import { PickMany, PickOne } from '@/components/ui/chips';
import { DayField } from '@/components/ui/day-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { FieldError } from '@/components/ui/labelled';
import { Inline, Stack } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import type { RouteProps } from '@/constants/routes';
import { useEditor } from '@/hooks/use-editor';
import { useForm } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import { MONDAY_FIRST, weekdayName } from '@/lib/format/when';
import {
  blankCommitment,
  COMMITMENT_CATEGORIES,
  commitmentDrafts,
  commitmentSchema,
  commitmentValues,
} from '@/lib/forms/commitment-form';

export function CommitmentSheet({ route: { params } }: RouteProps<'CommitmentEditor'>): ReactNode {
  const { t } = useTranslation();
  const { atOpen, edit } = useEditor();
  const { commitments, zone } = atOpen;
  const today = zone.dayOf(useNow());
  const existing = commitments.find(({ id }) => id === params?.id);
  const date = params?.date ?? today;
  const form = useForm(commitmentSchema, () =>
    existing ? commitmentValues(existing, date) : blankCommitment(date, params?.start),
  );
  const { category, repeats, weekdays, start, end } = form.values;
  const full = !existing && currentCommitments(commitments, today).length >= LIMITS.commitments;

  return (
    <FormSheet
      title={t(existing ? 'commitments.edit' : 'commitments.new')}
      height={existing ? undefined : 680}
      form={form}
      summary={full && <FieldError error={t('commitments.full', { count: LIMITS.commitments })} />}
      onSave={(result) => (full ? undefined : edit(commitmentDrafts(result, existing)))}
      remove={
        existing && {
          label: t('commitments.delete'),
          run: () =>
            edit([removed(existing)], {
              say: () => t('common.deleted', { title: existing.title }),
            }),
        }
      }
    >
      {existing && (
        <SkipChips
          happensOn={(day) =>
            repeats
              ? weekdays.includes(weekdayOf(day))
              : day === form.values.date && existing.skipDates.includes(day)
          }
          today={today}
          alsoOffer={[date, ...existing.skipDates]}
          {...form.field('skipDates')}
        />
      )}
      <TextField
        label={t('editor.title')}
        placeholder={t(`commitments.category.${category}`)}
        {...form.field('title')}
      />
      <PickOne
        label={t('commitments.kind')}
        choices={COMMITMENT_CATEGORIES.map((value) => ({
          value,
          label: t(`commitments.category.${value}`),
        }))}
        {...form.field('category')}
      />
      <PickOne
        label={t('commitments.repeats')}
        choices={[
          { value: true, label: t('commitments.weekly') },
          { value: false, label: t('commitments.once') },
        ]}
        {...form.field('repeats')}
      />
      {repeats ? (
        <PickMany
          even
          label={t('commitments.weekdays')}
          choices={MONDAY_FIRST.map((value) => ({
            value,
            label: weekdayName(value),
            spoken: weekdayName(value, 'long'),
          }))}
          {...form.field('weekdays')}
        />
      ) : (
        <DayField label={t('input.date')} today={today} {...form.field('date')} />
      )}
      <Inline top gap="medium">
        <Stack fill>
          <TimeField label={t('commitments.start')} {...form.field('start')} />
        </Stack>
        <Stack fill>
          <TimeField
            label={t('commitments.end')}
            hint={end && end <= start ? t('input.endsNextDay') : undefined}
            {...form.field('end')}
          />
        </Stack>
      </Inline>
    </FormSheet>
  );
}
