import { setPreferences } from '@leeway/core/work/preferences';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommitmentList } from '@/components/commitments/commitment-list';
import { StudyTimeFields } from '@/components/settings/study-time-fields';
import { SubjectGrid } from '@/components/subjects/subject-grid';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/labelled';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Page } from '@/components/ui/page';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/contexts/account-context';
import { useWork } from '@/contexts/planner-context';
import { useEdit } from '@/hooks/use-edit';
import { useForm } from '@/hooks/use-form';
import { deviceTimeZone } from '@/lib/format/locale';
import { zoneName } from '@/lib/format/when';
import { onboardingSchema, studyTimeValues } from '@/lib/forms/preference-forms';
import { leaveAccount } from '@/lib/session/session';

const STAGES = ['time', 'subjects', 'commitments'] as const;

export function OnboardingPage(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const { preferences } = useWork();
  const edit = useEdit();
  const [index, setIndex] = useState(0);
  const form = useForm(onboardingSchema, () => ({
    ...studyTimeValues(preferences),
    displayName: preferences.displayName,
  }));
  const stage = STAGES[index] ?? 'time';
  const onboarded = stage === 'commitments';

  const goOn = (): void =>
    form.submit((values) => {
      edit(
        setPreferences({ ...values, timeZone: deviceTimeZone(), ...(onboarded && { onboarded }) }),
      );
      if (!onboarded) setIndex(index + 1);
    });
  const footer = (
    <>
      {form.hasErrors && <FieldError error={t('common.checkFields')} />}
      <Inline>
        {index > 0 && (
          <Button look="outlined" label={t('common.back')} onPress={() => setIndex(index - 1)} />
        )}
        <Stack fill>
          <Button
            look="filled"
            label={t(onboarded ? 'onboarding.finish' : 'onboarding.next')}
            onPress={goOn}
          />
        </Stack>
      </Inline>
    </>
  );
  return (
    <Page
      key={stage}
      title={t(`onboarding.${stage}.title`)}
      subtitle={t('onboarding.stage', { number: index + 1, total: STAGES.length })}
      footer={footer}
    >
      <Stack gap="card">
        <StyledText tone="quiet">{t(`onboarding.${stage}.intro`)}</StyledText>
        {stage === 'time' && (
          <>
            <TextField
              label={t('settings.name')}
              placeholder={t('common.optional')}
              autoComplete="given-name"
              {...form.field('displayName')}
            />
            <StudyTimeFields form={form} />
            <MenuGroup>
              <MenuRow
                icon="globe-outline"
                label={t('settings.timeZone')}
                value={t('onboarding.zone', { zone: zoneName(deviceTimeZone()) })}
              />
            </MenuGroup>
            <Button
              look="plain"
              label={t('account.signOut')}
              onPress={() => void leaveAccount(backend)}
            />
          </>
        )}
        {stage === 'subjects' && <SubjectGrid />}
        {stage === 'commitments' && <CommitmentList />}
      </Stack>
    </Page>
  );
}
