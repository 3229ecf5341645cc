import { difficultyFactor } from '@leeway/core/planning/effective-minutes';
import { removed } from '@leeway/core/work/apply-edit';
import { removeAssignment } from '@leeway/core/work/assignment-edits';
import type { Subject } from '@leeway/core/work/subjects';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorField } from '@/components/subjects/color-field';
import { PickOne } from '@/components/ui/chips';
import { FormSheet } from '@/components/ui/form-sheet';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { TextField } from '@/components/ui/text-field';
import type { RouteProps } from '@/constants/routes';
import { useWork } from '@/contexts/planner-context';
import { useEditor } from '@/hooks/use-editor';
import { useForm } from '@/hooks/use-form';
import { useGradebook } from '@/hooks/use-gradebook';
import { paceText } from '@/lib/format/plan-lines';
import { blankSubject, subjectSchema, subjectValues } from '@/lib/forms/subject-form';
import { confirmLoss } from '@/lib/platform/confirm';

const DIFFICULTIES = [1, 2, 3, 4, 5];

export function SubjectSheet({ route }: RouteProps<'SubjectEditor'>): ReactNode {
  const { t } = useTranslation();
  const { subjects, assignments } = useWork();
  const { edit } = useEditor();
  const grade = useGradebook().subjects.find(({ subject }) => subject.id === route.params?.id);
  const existing = grade?.subject;
  const form = useForm(subjectSchema(subjects), () =>
    existing ? subjectValues(existing) : blankSubject(subjects),
  );

  const remove = async (subject: Subject): Promise<unknown> => {
    const own = assignments.filter((assignment) => assignment.subject.id === subject.id);
    const losses = [
      own.length > 0 && t('subjects.deleteAssignments', { count: own.length }),
      grade?.percent !== undefined && t('subjects.deleteGrades'),
    ].filter(Boolean);
    const question = t('subjects.deleteQuestion', { name: subject.name });
    if (losses.length > 0 && !(await confirmLoss(question, losses.join(' '), t('common.delete'))))
      return false;
    return edit([removed(subject), ...own.flatMap(removeAssignment)], {
      say: () => t('common.deleted', { title: subject.name }),
    });
  };
  return (
    <FormSheet
      title={t(existing ? 'subjects.edit' : 'subjects.new')}
      height={existing ? 720 : 600}
      form={form}
      onSave={(subject) => edit([subject])}
      remove={existing && { label: t('subjects.delete'), run: () => remove(existing) }}
    >
      <TextField label={t('subjects.name')} autoFocus={!existing} {...form.field('name')} />
      <PickOne
        label={t('subjects.difficulty')}
        hint={t('subjects.difficultyHint', { factor: difficultyFactor(form.values.difficulty) })}
        choices={DIFFICULTIES.map((value) => ({
          value,
          label: String(value),
          spoken: t('subjects.difficultyOf', { value }),
        }))}
        {...form.field('difficulty')}
      />
      <ColorField {...form.field('color')} />
      <TextField label={t('subjects.credits')} inputMode="decimal" {...form.field('credits')} />
      {existing && (
        <MenuGroup>
          <MenuRow
            icon="speedometer-outline"
            label={t('subjects.pace', { pace: paceText(existing.paceFactor) })}
            value={t('subjects.paceHint')}
          />
        </MenuGroup>
      )}
    </FormSheet>
  );
}
