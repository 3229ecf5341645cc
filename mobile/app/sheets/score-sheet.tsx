import { removed } from '@leeway/core/work/apply-edit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { PickOne } from '@/components/ui/chips';
import { FigureCard } from '@/components/ui/figure-card';
import { FormSheet } from '@/components/ui/form-sheet';
import { Inline, Stack } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import type { RouteProps } from '@/constants/routes';
import { useEditor } from '@/hooks/use-editor';
import { useForm } from '@/hooks/use-form';
import { useGradebook } from '@/hooks/use-gradebook';
import { gpaText, percentText } from '@/lib/format/grade-text';
import { scoreSchema } from '@/lib/forms/grade-forms';
import { newId } from '@/lib/new-id';

type Score = z.output<typeof scoreSchema>;

function WhatIfResult({
  subjectId,
  score,
}: {
  subjectId: string;
  score: Score | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { subjects, gpa } = useGradebook(score);
  const percent = subjects.find(({ subject }) => subject.id === subjectId)?.percent;
  const tense = score ? 'wouldBe' : 'now';
  return (
    <FigureCard
      figures={[
        { label: t(`grades.${tense}.grade`), value: percentText(percent) },
        { label: t(`grades.${tense}.gpa`), value: gpaText(gpa) },
      ]}
      note={t('grades.whatIfNote')}
    />
  );
}

/** A score. As a What-If it shows its effect, and is stored only if the student confirms it. */
export function ScoreSheet({ route }: RouteProps<'ScoreEditor'>): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { subjectId, id, whatIf } = route.params;
  const categories =
    useGradebook().subjects.find(({ subject }) => subject.id === subjectId)?.categories ?? [];
  const existing = categories.flatMap(({ entries }) => entries).find((entry) => entry.id === id);
  const form = useForm(scoreSchema, () => ({
    categoryId: existing?.categoryId ?? categories[0]?.record.id ?? '',
    title: existing?.title ?? '',
    score: String(existing?.score ?? ''),
    maxScore: String(existing?.maxScore ?? 100),
  }));

  const save = (score: Score): unknown =>
    edit([
      { kind: 'gradeEntry', id: id ?? newId(), ...score, title: score.title || t('grades.score') },
    ]);
  return (
    <FormSheet
      title={t(whatIf ? 'grades.whatIf' : existing ? 'grades.editScore' : 'grades.newScore')}
      height={whatIf ? 620 : 540}
      scratch={whatIf}
      form={form}
      onSave={save}
      saveLabel={whatIf ? t('grades.keepWhatIf') : undefined}
      remove={
        existing && {
          label: t('grades.deleteScore'),
          run: () =>
            edit([removed(existing)], {
              say: () => t('common.deleted', { title: existing.title }),
            }),
        }
      }
    >
      {whatIf && <WhatIfResult subjectId={subjectId} score={form.result} />}
      <PickOne
        label={t('grades.category')}
        choices={categories.map(({ record }) => ({ value: record.id, label: record.name }))}
        {...form.field('categoryId')}
      />
      <Inline top gap="medium">
        <Stack fill>
          <TextField
            label={t('grades.score')}
            inputMode="decimal"
            autoFocus={!existing}
            {...form.field('score')}
          />
        </Stack>
        <Stack fill>
          <TextField label={t('grades.maxScore')} inputMode="decimal" {...form.field('maxScore')} />
        </Stack>
      </Inline>
      <TextField
        label={t('editor.title')}
        placeholder={t('common.optional')}
        {...form.field('title')}
      />
    </FormSheet>
  );
}
