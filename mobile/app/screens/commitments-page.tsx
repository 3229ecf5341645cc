import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommitmentList } from '@/components/commitments/commitment-list';
import { Page } from '@/components/ui/page';

export function CommitmentsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page leave="back" title={t('commitments.title')} subtitle={t('commitments.subtitle')}>
      <CommitmentList />
    </Page>
  );
}
