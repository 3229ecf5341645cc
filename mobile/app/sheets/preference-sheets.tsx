import type { Preferences } from '@leeway/core/records/schema';
import { setPreferences } from '@leeway/core/work/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { StudyTimeFields } from '@/components/settings/study-time-fields';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import { useEditor } from '@/hooks/use-editor';
import { type Form, useForm } from '@/hooks/use-form';
import {
  nameSchema,
  nudgeTimeSchema,
  studyTimeSchema,
  studyTimeValues,
  timerLengthsSchema,
} from '@/lib/forms/preference-forms';

function usePreferenceForm<Values extends object>(
  schema: z.ZodType<Partial<Preferences>, Values>,
  start: (preferences: Preferences) => Values,
): { form: Form<Values, Partial<Preferences>>; onSave: (values: Partial<Preferences>) => unknown } {
  const { atOpen, edit } = useEditor();
  return {
    form: useForm(schema, () => start(atOpen.preferences)),
    onSave: (values) => edit(setPreferences(values)),
  };
}

export function StudyTimeSheet(): ReactNode {
  const { t } = useTranslation();
  const sheet = usePreferenceForm(studyTimeSchema, studyTimeValues);
  return (
    <FormSheet title={t('studyTime.title')} {...sheet}>
      <StudyTimeFields form={sheet.form} />
    </FormSheet>
  );
}

export function NudgeTimeSheet(): ReactNode {
  const { t } = useTranslation();
  const sheet = usePreferenceForm(nudgeTimeSchema, ({ nudgeTime }) => ({ nudgeTime }));
  return (
    <FormSheet title={t('settings.nudgeTime')} height={320} {...sheet}>
      <TimeField
        label={t('settings.nudgeAt')}
        hint={t('settings.nudgeHint')}
        {...sheet.form.field('nudgeTime')}
      />
    </FormSheet>
  );
}

export function TimerLengthsSheet(): ReactNode {
  const { t } = useTranslation();
  const sheet = usePreferenceForm(timerLengthsSchema, ({ pomodoroWorkMin, pomodoroBreakMin }) => ({
    pomodoroWorkMin: String(pomodoroWorkMin),
    pomodoroBreakMin: String(pomodoroBreakMin),
  }));
  return (
    <FormSheet title={t('study.lengths')} height={400} {...sheet}>
      <TextField
        label={t('study.focusLength')}
        inputMode="numeric"
        {...sheet.form.field('pomodoroWorkMin')}
      />
      <TextField
        label={t('study.breakLength')}
        inputMode="numeric"
        {...sheet.form.field('pomodoroBreakMin')}
      />
    </FormSheet>
  );
}

export function NameSheet(): ReactNode {
  const { t } = useTranslation();
  const sheet = usePreferenceForm(nameSchema, ({ displayName }) => ({ displayName }));
  return (
    <FormSheet title={t('settings.name')} height={320} {...sheet}>
      <TextField
        label={t('subjects.name')}
        hint={t('settings.nameHint')}
        autoFocus
        autoComplete="given-name"
        {...sheet.form.field('displayName')}
      />
    </FormSheet>
  );
}
