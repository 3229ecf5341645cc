import { LIMITS } from '@leeway/core/limits';
import type { TimeRange } from '@leeway/core/planning/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RoundButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import { SPACE } from '@/constants/measures';
import type { Form } from '@/hooks/use-form';
import { MONDAY_FIRST, weekdayName } from '@/lib/format/when';
import type { StudyTimeValues } from '@/lib/forms/preference-forms';

const FIRST_WINDOW = { start: '16:00', end: '21:30' };
const EXTRA_WINDOW = { start: '09:00', end: '12:00' };

type StudyTimeForm = Pick<Form<StudyTimeValues>, 'values' | 'change' | 'errorAt'>;

function DayWindows({ weekday, form }: { weekday: number; form: StudyTimeForm }): ReactNode {
  const { t } = useTranslation();
  const { studyWindows } = form.values;
  const windows = studyWindows[weekday] ?? [];
  const day = weekdayName(weekday, 'long');
  const setWindows = (changed: TimeRange[]): void =>
    form.change({ studyWindows: { ...studyWindows, [weekday]: changed } });
  return (
    <Stack gap="tight">
      <Inline>
        <StyledText size="strong" style={{ flex: 1 }}>
          {windows.length > 0 ? day : t('studyTime.dayOff', { day })}
        </StyledText>
        <RoundButton
          icon="add-circle-outline"
          label={t('studyTime.addWindow', { day })}
          disabled={windows.length >= LIMITS.windowsPerDay}
          onPress={() => setWindows([...windows, windows.length > 0 ? EXTRA_WINDOW : FIRST_WINDOW])}
        />
      </Inline>
      {windows.map((window, index) => (
        <Stack key={index} gap="hair">
          <Inline gap="tight">
            {(['start', 'end'] as const).map((edge) => (
              <Stack key={edge} fill>
                <TimeField
                  quietLabel
                  label={t(`studyTime.${edge}`, { day, number: index + 1 })}
                  value={window[edge]}
                  error={form.errorAt('studyWindows', weekday, index, edge)}
                  onChange={(time) =>
                    setWindows(
                      windows.map((other, at) =>
                        at === index ? { ...other, [edge]: time } : other,
                      ),
                    )
                  }
                />
              </Stack>
            ))}
            <RoundButton
              icon="remove-circle-outline"
              label={t('studyTime.removeWindow', { day, number: index + 1 })}
              onPress={() => setWindows(windows.filter((_, at) => at !== index))}
            />
          </Inline>
          {window.end !== '' && window.end <= window.start && (
            <StyledText size="detail" tone="quiet">
              {t('input.endsNextDay')}
            </StyledText>
          )}
        </Stack>
      ))}
    </Stack>
  );
}

export function StudyTimeFields({ form }: { form: StudyTimeForm }): ReactNode {
  const { t } = useTranslation();
  const { studyWindows, dailyCapMin } = form.values;
  const monday = studyWindows[1] ?? [];
  const copyMonday = (): void =>
    form.change({ studyWindows: { ...studyWindows, 2: monday, 3: monday, 4: monday, 5: monday } });
  return (
    <>
      <TextField
        label={t('studyTime.cap')}
        hint={t('studyTime.capHint')}
        inputMode="numeric"
        value={dailyCapMin}
        error={form.errorAt('dailyCapMin')}
        onChange={(text) => form.change({ dailyCapMin: text })}
      />
      <Card
        gap="hair"
        style={{ paddingTop: SPACE.tight, paddingLeft: SPACE.medium, paddingRight: SPACE.tight }}
      >
        {MONDAY_FIRST.map((weekday) => (
          <Stack key={weekday} gap="hair">
            <DayWindows weekday={weekday} form={form} />
            {weekday === 1 && (
              <Button
                look="plain"
                icon="copy-outline"
                label={t('studyTime.copyMonday')}
                onPress={copyMonday}
              />
            )}
          </Stack>
        ))}
      </Card>
    </>
  );
}
