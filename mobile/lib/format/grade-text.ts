import { shownPercent } from '@leeway/core/grades/gradebook';
import { t } from 'i18next';

export const percentText = (percent: number | null | undefined): string =>
  typeof percent === 'number'
    ? t('common.percent', { value: shownPercent(percent) })
    : t('common.noValue');

export const gpaText = (gpa: number | null | undefined): string =>
  gpa?.toFixed(2) ?? t('common.noValue');
