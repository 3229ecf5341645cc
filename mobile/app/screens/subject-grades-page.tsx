import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryScores } from '@/components/grades/category-scores';
import { Button, RoundButton } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { GonePage } from '@/components/ui/gone-page';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Inline, Stack } from '@/components/ui/stack';
import type { RouteProps } from '@/constants/routes';
import { useGradebook } from '@/hooks/use-gradebook';
import { gpaText, percentText } from '@/lib/format/grade-text';

export function SubjectGradesPage({ route, navigation }: RouteProps<'SubjectGrades'>): ReactNode {
  const { t } = useTranslation();
  const { subjectId } = route.params;
  const { subjects, gpa } = useGradebook();
  const grade = subjects.find(({ subject }) => subject.id === subjectId);
  if (!grade) return <GonePage />;
  const { subject, categories, percent } = grade;
  const footer = (
    <Inline>
      <Stack fill>
        <Button
          label={t('grades.whatIf')}
          onPress={() => navigation.navigate('ScoreEditor', { subjectId, whatIf: true })}
        />
      </Stack>
      <Stack fill>
        <Button
          look="filled"
          label={t('grades.addScore')}
          onPress={() => navigation.navigate('ScoreEditor', { subjectId })}
        />
      </Stack>
    </Inline>
  );
  return (
    <Page
      leave="back"
      title={subject.name}
      subtitle={t('grades.credits', { count: subject.credits })}
      actions={
        <RoundButton
          look="outlined"
          icon="create-outline"
          label={t('subjects.edit')}
          onPress={() => navigation.navigate('SubjectEditor', { id: subjectId })}
        />
      }
      footer={categories.length > 0 && footer}
    >
      <FigureCard
        figures={[
          { label: t('grades.subjectGrade'), value: percentText(percent) },
          { label: t('grades.gpa'), value: gpaText(gpa) },
        ]}
        note={t('grades.averageNote')}
      />
      <Stack gap="card">
        {categories.length === 0 && <Notice text={t('grades.noCategories')} />}
        {categories.map((category) => (
          <CategoryScores key={category.record.id} category={category} />
        ))}
        <Button
          look="outlined"
          icon="add"
          label={t('grades.addCategory')}
          onPress={() => navigation.navigate('CategoryEditor', { subjectId })}
        />
      </Stack>
    </Page>
  );
}
