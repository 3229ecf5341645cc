import { setPreferences } from '@leeway/core/work/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Page } from '@/components/ui/page';
import { StyledText } from '@/components/ui/styled-text';
import { TextField } from '@/components/ui/text-field';
import { TickBox } from '@/components/ui/tick-box';
import { RequestProgress } from '@/components/ui/waiting';
import { useAccount } from '@/contexts/account-context';
import { useWork } from '@/contexts/planner-context';
import { useEdit } from '@/hooks/use-edit';
import { useForm } from '@/hooks/use-form';
import { useRequest } from '@/hooks/use-request';
import { joinFormSchema } from '@/lib/forms/account-forms';
import { confirmLoss } from '@/lib/platform/confirm';
import { refreshAccount } from '@/lib/session/session';

/** A student's side of Family: joining, sharing grades and leaving. */
export function FamilyPage(): ReactNode {
  const { t } = useTranslation();
  const { account, backend } = useAccount();
  const { shareGrades } = useWork().preferences;
  const edit = useEdit();
  const form = useForm(joinFormSchema, () => ({ code: '' }));
  const request = useRequest({ 'not-found': t('family.unknownCode') });

  const join = (): void =>
    form.submit(({ code }) => {
      // Sharing agreed with one family does not carry over to the next.
      if (shareGrades) edit(setPreferences({ shareGrades: false }));
      request.run(async () => refreshAccount(await backend.joinFamily(code)));
    });
  const leave = async (): Promise<void> => {
    if (await confirmLoss(t('family.leaveQuestion'), t('family.leaveDetail'), t('family.leave'))) {
      request.run(async () => refreshAccount(await backend.leaveFamily()));
    }
  };

  return (
    <Page
      leave="back"
      title={t('family.title')}
      subtitle={t(account.familyId ? 'family.joined' : 'family.notJoined')}
    >
      <StyledText tone="quiet">{t('family.whatParentSees')}</StyledText>
      {account.familyId ? (
        <MenuGroup>
          <MenuRow
            icon="school-outline"
            label={t('family.shareGrades')}
            value={t(shareGrades ? 'family.gradesShared' : 'family.gradesPrivate')}
            trailing={
              <TickBox
                label={t('family.shareGrades')}
                ticked={shareGrades}
                onToggle={() => edit(setPreferences({ shareGrades: !shareGrades }))}
              />
            }
          />
          <MenuRow icon="exit-outline" label={t('family.leave')} onPress={leave} />
        </MenuGroup>
      ) : (
        <Card gap="card">
          <TextField
            label={t('family.code')}
            hint={t('family.codeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={join}
            {...form.field('code')}
          />
          <Button look="filled" label={t('family.join')} onPress={join} />
        </Card>
      )}
      <RequestProgress request={request} />
    </Page>
  );
}
