import { field } from '@leeway/core/records/fields';
import type { Preferences } from '@leeway/core/records/schema';
import { t } from 'i18next';
import { z } from 'zod';
import { clockText } from '@/lib/format/when';
import { NUDGE_HOURS } from '@/lib/notifier/daily-nudges';
import { pickedTime, typedMinutes, typedText } from './typed-input';

export const studyTimeSchema = z.object({
  studyWindows: z.record(z.string(), z.array(z.object({ start: pickedTime, end: pickedTime }))),
  dailyCapMin: typedMinutes(field.dailyCapMin),
});

export type StudyTimeValues = z.input<typeof studyTimeSchema>;

export const studyTimeValues = ({ studyWindows, dailyCapMin }: Preferences): StudyTimeValues => ({
  studyWindows,
  dailyCapMin: String(dailyCapMin),
});

export const nameSchema = z.object({ displayName: typedText(field.displayName) });

export const onboardingSchema = studyTimeSchema.extend(nameSchema.shape);

export const nudgeTimeSchema = z.object({
  nudgeTime: pickedTime.refine(
    (time) => time >= NUDGE_HOURS.earliest && time <= NUDGE_HOURS.latest,
    {
      error: () =>
        t('settings.nudgeHours', {
          earliest: clockText(NUDGE_HOURS.earliest),
          latest: clockText(NUDGE_HOURS.latest),
        }),
    },
  ),
});

export const timerLengthsSchema = z.object({
  pomodoroWorkMin: typedMinutes(field.focusMin),
  pomodoroBreakMin: typedMinutes(field.breakMin),
});
