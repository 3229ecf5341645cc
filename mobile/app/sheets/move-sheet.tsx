import { findStep } from '@leeway/core/work/schoolwork';
import { unplacedMinutes } from '@leeway/core/work/step-edits';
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
  const step = findStep(work, params.stepId)?.step;
  const { key } = params;
  const sitting = step?.planned.find((planned) => planned.key === key);
  const stillThere = step && (key ? sitting : unplacedMinutes(step) > 0);
  const form = useForm(momentSchema, () => ({
    day: zone.dayOf(sitting?.start ?? now),
    time: zone.timeOf(sitting?.start ?? now),
  }));

  const save = ({ day, time }: z.output<typeof momentSchema>): true | undefined => {
    const why = stillThere
      ? move({ step, key, start: zone.at(day, time) })
      : t('step.movedMeanwhile');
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
