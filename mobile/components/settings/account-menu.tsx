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

export function AccountMenu({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { account, backend, billing } = useAccount();
  const request = useRequest({ offline: t('account.deleteOffline') });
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
          onPress={() => void leaveAccount(backend)}
        />
        <MenuRow icon="trash-outline" label={t('account.delete')} onPress={askToDelete} />
      </MenuGroup>
      <RequestProgress request={request} />
    </Stack>
  );
}
