import { field } from '@leeway/core/records/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/ui/form-sheet';
import { StyledText } from '@/components/ui/styled-text';
import { TextField } from '@/components/ui/text-field';
import type { RouteProps } from '@/constants/routes';
import { useWork } from '@/contexts/planner-context';
import { useForm } from '@/hooks/use-form';
import { useStudyTimer } from '@/hooks/use-study-timer';
import { typedMinutes } from '@/lib/forms/typed-input';
import { minutesWorked } from '@/lib/study/study-records';

const minutesSchema = z.object({ actualMin: typedMinutes(field.timedMin) });

export function FinishStepSheet({ navigation }: RouteProps<'FinishStep'>): ReactNode {
  const { t } = useTranslation();
  const { zone } = useWork();
  const { timed, finish } = useStudyTimer();
  const form = useForm(minutesSchema, () => ({
    actualMin: String(timed ? minutesWorked(timed.step, timed.timer, zone) : 0),
  }));
  const laterCount = (timed?.step.planned.length ?? 0) - 1;
  const save = ({ actualMin }: z.output<typeof minutesSchema>): true => {
    finish(actualMin);
    return true;
  };
  return (
    <FormSheet
      scratch
      title={t('study.howLong')}
      height={380}
      form={form}
      onSave={save}
      afterSave={() => navigation.popTo('Tabs')}
      saveLabel={t('study.saveAndFinish')}
    >
      {laterCount > 0 && (
        <StyledText tone="amber">{t('study.clearsLater', { count: laterCount })}</StyledText>
      )}
      <TextField
        label={t('study.minutes')}
        hint={t('study.minutesHint')}
        inputMode="numeric"
        {...form.field('actualMin')}
      />
    </FormSheet>
  );
}
