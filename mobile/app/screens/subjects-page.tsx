import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubjectGrid } from '@/components/subjects/subject-grid';
import { Page } from '@/components/ui/page';

export function SubjectsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page leave="back" title={t('subjects.title')} subtitle={t('subjects.subtitle')}>
      <SubjectGrid />
    </Page>
  );
}
