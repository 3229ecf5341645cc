import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { StyledText } from '@/components/ui/styled-text';
import type { RouteProps } from '@/constants/routes';
import { useAccount } from '@/contexts/account-context';

/** Opens in place of an assignment that the plan has no room for. */
export function UpgradeSheet({ navigation }: RouteProps<'Upgrade'>): ReactNode {
  const { t } = useTranslation();
  const { pro, activeAssignments: count } = useAccount().allowance;
  const footer = (
    <>
      {!pro && (
        <Button look="filled" label={t('plans.see')} onPress={() => navigation.replace('Plans')} />
      )}
      <Button look="plain" label={t('upgrade.notNow')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Sheet title={t('upgrade.title', { count })} height={320} footer={footer}>
      <StyledText>{t(pro ? 'upgrade.atLimit' : 'upgrade.free', { count })}</StyledText>
    </Sheet>
  );
}
