import { currentCommitments } from '@leeway/core/work/commitments';
import { setPreferences } from '@leeway/core/work/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '@/components/settings/account-menu';
import { PickOne } from '@/components/ui/chips';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Page } from '@/components/ui/page';
import { TwoColumns } from '@/components/ui/section';
import { Stack } from '@/components/ui/stack';
import { SPACE } from '@/constants/measures';
import { useAccount } from '@/contexts/account-context';
import { usePlanner, useWork } from '@/contexts/planner-context';
import { useEdit } from '@/hooks/use-edit';
import { useNavigator } from '@/hooks/use-navigator';
import { useDeviceTimeZone } from '@/hooks/use-device-time-zone';
import { useNow } from '@/hooks/use-now';
import { clockText, zoneName } from '@/lib/format/when';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsTab(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { account } = useAccount();
  const { preferences, subjects, commitments, zone } = useWork();
  const { replica, syncer } = usePlanner();
  const edit = useEdit();
  const commitmentCount = currentCommitments(commitments, zone.dayOf(useNow())).length;
  const timeZone = useDeviceTimeZone();
  const switchZone = (): void =>
    void edit(setPreferences({ timeZone }), {
      say: () => t('settings.zoneChanged', { zone: zoneName(timeZone) }),
    });

  const planning = (
    <MenuGroup title={t('settings.planning')}>
      <MenuRow
        icon="time-outline"
        label={t('studyTime.title')}
        value={t('settings.capValue', { count: preferences.dailyCapMin })}
        onPress={() => navigator.navigate('StudyTime')}
      />
      <MenuRow
        icon="fitness-outline"
        label={t('commitments.title')}
        value={t('settings.commitmentCount', { count: commitmentCount })}
        onPress={() => navigator.navigate('Commitments')}
      />
      <MenuRow
        icon="folder-open-outline"
        label={t('subjects.title')}
        value={t('settings.subjectCount', { count: subjects.length })}
        onPress={() => navigator.navigate('Subjects')}
      />
      <MenuRow
        icon="notifications-outline"
        label={t('settings.nudgeTime')}
        value={clockText(preferences.nudgeTime)}
        onPress={() => navigator.navigate('NudgeTime')}
      />
      <MenuRow
        icon="globe-outline"
        label={t('settings.timeZone')}
        value={zoneName(preferences.timeZone)}
      />
      {timeZone !== preferences.timeZone && (
        <MenuRow
          icon="airplane-outline"
          label={t('settings.useDeviceZone')}
          value={zoneName(timeZone)}
          onPress={switchZone}
        />
      )}
    </MenuGroup>
  );
  const personal = (
    <>
      <MenuGroup title={t('settings.appearance')}>
        <Stack style={{ padding: SPACE.medium }}>
          <PickOne
            quietLabel
            label={t('settings.theme')}
            choices={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={preferences.theme}
            onChange={(theme) => edit(setPreferences({ theme }))}
          />
        </Stack>
      </MenuGroup>
      <AccountMenu
        hasUnsynced={() => syncer.state.getState().offline && replica.unpushedRecords.length > 0}
      >
        <MenuRow
          icon="person-outline"
          label={t('settings.name')}
          value={preferences.displayName}
          onPress={() => navigator.navigate('DisplayName')}
        />
        <MenuRow
          icon="people-outline"
          label={t('family.title')}
          value={t(account.familyId ? 'family.joined' : 'family.notJoined')}
          onPress={() => navigator.navigate('Family')}
        />
      </AccountMenu>
    </>
  );
  return (
    <Page wide title={t('tabs.Settings')}>
      <TwoColumns first={planning} second={personal} />
    </Page>
  );
}
