import { field } from '@leeway/core/records/fields';
import { t } from 'i18next';
import { z } from 'zod';
import { typedAs, typedNumber, typedText } from './typed-input';

export const categorySchema = z.object({
  name: typedText(field.name, () => t('grades.categoryNameEmpty')),
  weightPct: typedNumber(field.percent, () => t('input.weight')),
});

/** A score above the maximum is extra credit. */
export const scoreSchema = z.object({
  categoryId: typedAs(field.id, () => t('grades.categoryEmpty')),
  title: typedText(field.optionalTitle),
  score: typedNumber(field.score),
  maxScore: typedNumber(field.maxScore, () =>
    t('grades.maxScoreRange', { max: field.maxScore.maxValue }),
  ),
});
