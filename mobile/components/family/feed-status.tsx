import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Waiting } from '@/components/ui/waiting';
import { useAccount } from '@/contexts/account-context';
import type { FamilyFeed } from '@/hooks/use-family-feed';
import { useNavigator } from '@/hooks/use-navigator';

/** What stands between a parent and their students: loading, a failure, or no Family plan. */
export function FeedStatus({ feed: { news, failure, reload } }: { feed: FamilyFeed }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { billing } = useAccount();
  if (failure) {
    return (
      <Notice problem text={news ? t('parent.stale') : failure}>
        <Button look="outlined" label={t('common.tryAgain')} onPress={reload} />
      </Notice>
    );
  }
  if (!news) return <Waiting />;
  return (
    billing.status() !== 'family' && (
      <Notice text={t('parent.needsPlan')}>
        <Button look="filled" label={t('plans.see')} onPress={() => navigator.navigate('Plans')} />
      </Notice>
    )
  );
}
