import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Stack } from '@/components/ui/stack';
import { RequestProgress } from '@/components/ui/waiting';
import { useAccount } from '@/contexts/account-context';
import { useNavigator } from '@/hooks/use-navigator';
import { useRequest } from '@/hooks/use-request';
import { confirmLoss } from '@/lib/platform/confirm';
import { deleteAccount, leaveAccount } from '@/lib/session/session';

interface Props {
  /** Whether changes are stuck on this device. */
  hasUnsynced?: () => boolean;
  children?: ReactNode;
}

export function AccountMenu({ hasUnsynced, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { account, backend, billing } = useAccount();
  const request = useRequest({ offline: t('account.deleteOffline') });
  const signOut = async (): Promise<void> => {
    const [question, detail] = [t('account.signOutQuestion'), t('account.signOutDetail')];
    if (hasUnsynced?.() && !(await confirmLoss(question, detail, t('account.signOut')))) return;
    await leaveAccount(backend);
  };
  const askToDelete = async (): Promise<void> => {
    if (
      await confirmLoss(t('account.deleteQuestion'), t('account.deleteDetail'), t('common.delete'))
    ) {
      request.run(() => deleteAccount(backend));
    }
  };
  return (
    <Stack>
      <MenuGroup title={t('account.title')}>
        <MenuRow
          icon="sparkles-outline"
          label={t('account.subscription')}
          value={t(`plans.tier.${billing.status()}`)}
          onPress={() => navigator.navigate('Plans')}
        />
        {children}
        <MenuRow
          icon="log-out-outline"
          label={t('account.signOut')}
          value={account.email ?? undefined}
          onPress={signOut}
        />
        <MenuRow icon="trash-outline" label={t('account.delete')} onPress={askToDelete} />
      </MenuGroup>
      <RequestProgress request={request} />
    </Stack>
  );
}
