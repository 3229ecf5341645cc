import { field } from '@leeway/core/records/fields';
import type { Draft } from '@leeway/core/records/schema';
import type { Subject } from '@leeway/core/work/subjects';
import { t } from 'i18next';
import { z } from 'zod';
import { SUBJECT_SWATCHES } from '@/constants/palette';
import { newId } from '@/lib/new-id';
import { typedNumber, typedText } from './typed-input';

export interface SubjectValues {
  id: string;
  name: string;
  color: string;
  difficulty: number;
  credits: string;
}

export const subjectSchema = (
  subjects: readonly Subject[],
): z.ZodType<Draft<'subject'>, SubjectValues> =>
  z
    .object({
      id: z.string(),
      name: typedText(field.name, () => t('subjects.nameEmpty')),
      color: field.color,
      difficulty: field.difficulty,
      credits: typedNumber(field.credits),
    })
    .refine(
      ({ id, name }) =>
        !subjects.some(
          (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
        ),
      { path: ['name'], error: () => t('subjects.nameTaken') },
    )
    .transform((subject) => ({ kind: 'subject' as const, ...subject }));

export function blankSubject(subjects: readonly Subject[]): SubjectValues {
  const unused = Object.values(SUBJECT_SWATCHES).find(
    (color) => !subjects.some((s) => s.color === color),
  );
  return {
    id: newId(),
    name: '',
    color: unused ?? SUBJECT_SWATCHES.blue,
    difficulty: 3,
    credits: '1',
  };
}

export const subjectValues = (subject: Subject): SubjectValues => ({
  ...subject,
  credits: String(subject.credits),
});
