import { slotsOfStep } from '@leeway/core/work/agenda';
import { findStep } from '@leeway/core/work/schoolwork';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DayField } from '@/components/ui/day-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { FieldError } from '@/components/ui/labelled';
import { StyledText } from '@/components/ui/styled-text';
import { TimeField } from '@/components/ui/time-field';
import type { RouteProps } from '@/constants/routes';
import { useWork } from '@/contexts/planner-context';
import { useForm } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import { useStepActions } from '@/hooks/use-step-actions';
import { pickedDay, pickedTime } from '@/lib/forms/typed-input';

const momentSchema = z.object({ day: pickedDay, time: pickedTime });

/** "Move to…": what a drag does, without the gesture. */
export function MoveSheet({ route: { params } }: RouteProps<'MoveSitting'>): ReactNode {
  const { t } = useTranslation();
  const work = useWork();
  const now = useNow();
  const { move } = useStepActions();
  const [refusal, setRefusal] = useState<string>();
  const { zone } = work;
  const found = findStep(work, params.stepId);
  const slot =
    found &&
    slotsOfStep(found.assignment, found.step).find(({ key, tick }) => key === params.key && !tick);
  const form = useForm(momentSchema, () => ({
    day: zone.dayOf(slot?.start ?? now),
    time: zone.timeOf(slot?.start ?? now),
  }));

  const save = ({ day, time }: z.output<typeof momentSchema>): true | undefined => {
    const why = slot ? move(slot, zone.at(day, time)) : t('step.movedMeanwhile');
    setRefusal(why);
    return why ? undefined : true;
  };
  return (
    <FormSheet
      scratch
      title={t('step.moveTo')}
      height={640}
      form={form}
      onSave={save}
      saveLabel={t('step.moveAndPin')}
      summary={<FieldError error={refusal} />}
    >
      <StyledText tone="quiet">{t('step.moveHint')}</StyledText>
      <DayField
        label={t('input.date')}
        today={zone.dayOf(now)}
        beside={<TimeField label={t('commitments.start')} {...form.field('time')} />}
        {...form.field('day')}
      />
    </FormSheet>
  );
}
