import { field } from '@leeway/core/records/fields';
import { findStep } from '@leeway/core/work/schoolwork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import type { RouteProps } from '@/constants/routes';
import { usePlanner, useWork } from '@/contexts/planner-context';
import { useForm } from '@/hooks/use-form';
import { useStepActions } from '@/hooks/use-step-actions';
import { typedMinutes } from '@/lib/forms/typed-input';
import { finishInStudyMode, minutesWorked } from '@/lib/study/study-records';

const minutesSchema = z.object({ actualMin: typedMinutes(field.timedMin) });

export function FinishStepSheet({ route, navigation }: RouteProps<'FinishStep'>): ReactNode {
  const { t } = useTranslation();
  const planner = usePlanner();
  const work = useWork();
  const { record } = useStepActions();
  const found = findStep(work, route.params.stepId);
  const form = useForm(minutesSchema, () => {
    const timer = planner.timer.getState();
    return { actualMin: String(found && timer ? minutesWorked(found.step, timer, work.zone) : 0) };
  });

  const save = ({ actualMin }: z.output<typeof minutesSchema>): true => {
    const timer = planner.timer.getState();
    if (found && timer) {
      const drafts = finishInStudyMode(found, timer, actualMin, work.zone, Date.now());
      record(found.step, drafts, t('step.nowDone', { step: found.step.title }));
    }
    planner.timer.setState(null, true);
    return true;
  };
  return (
    <FormSheet
      scratch
      title={t('study.howLong')}
      height={320}
      form={form}
      onSave={save}
      afterSave={() => navigation.popTo('Tabs')}
      saveLabel={t('study.saveAndFinish')}
    >
      <TextField
        label={t('study.minutes')}
        hint={t('study.minutesHint')}
        inputMode="numeric"
        {...form.field('actualMin')}
      />
    </FormSheet>
  );
}
