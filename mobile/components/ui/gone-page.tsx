import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './notice';
import { Page } from './page';

/** Stands in for a page whose record was deleted, here or on another device. */
export function GonePage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page leave="back" title={t('common.goneTitle')}>
      <Notice text={t('common.gone')} />
    </Page>
  );
}
