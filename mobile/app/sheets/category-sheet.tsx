import type { CategoryGrade } from '@leeway/core/grades/gradebook';
import { removed } from '@leeway/core/work/apply-edit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import type { RouteProps } from '@/constants/routes';
import { useEditor } from '@/hooks/use-editor';
import { useForm } from '@/hooks/use-form';
import { useGradebook } from '@/hooks/use-gradebook';
import { categorySchema } from '@/lib/forms/grade-forms';
import { newId } from '@/lib/new-id';
import { confirmLoss } from '@/lib/platform/confirm';

export function CategorySheet({ route: { params } }: RouteProps<'CategoryEditor'>): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const existing = useGradebook()
    .subjects.flatMap(({ categories }) => categories)
    .find(({ record }) => record.id === params.id);
  const form = useForm(categorySchema, () => ({
    name: existing?.record.name ?? '',
    weightPct: String(existing?.record.weightPct ?? ''),
  }));

  const remove = async ({ record, entries }: CategoryGrade): Promise<unknown> => {
    const question = t('subjects.deleteQuestion', { name: record.name });
    const detail = t('grades.deleteScores', { count: entries.length });
    if (entries.length > 0 && !(await confirmLoss(question, detail, t('common.delete'))))
      return false;
    return edit([removed(record)], { say: () => t('common.deleted', { title: record.name }) });
  };
  return (
    <FormSheet
      title={t(existing ? 'grades.editCategory' : 'grades.newCategory')}
      height={440}
      form={form}
      onSave={(values) =>
        edit([
          {
            kind: 'gradeCategory',
            id: params.id ?? newId(),
            subjectId: params.subjectId,
            ...values,
          },
        ])
      }
      remove={existing && { label: t('grades.deleteCategory'), run: () => remove(existing) }}
    >
      <TextField
        label={t('subjects.name')}
        placeholder={t('grades.categoryExample')}
        autoFocus={!existing}
        {...form.field('name')}
      />
      <TextField label={t('editor.weight')} inputMode="decimal" {...form.field('weightPct')} />
    </FormSheet>
  );
}
