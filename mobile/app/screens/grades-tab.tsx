import { gradePoints } from '@leeway/core/grades/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { RailRow } from '@/components/ui/rail-row';
import { Section, TwoColumns } from '@/components/ui/section';
import { Waiting } from '@/components/ui/waiting';
import { useHistoryRead } from '@/contexts/planner-context';
import { useGradebook } from '@/hooks/use-gradebook';
import { useNavigator } from '@/hooks/use-navigator';
import { gpaText, percentText } from '@/lib/format/grade-text';

export function GradesTab(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { subjects, gpa } = useGradebook();
  const list = (
    <Section title={t('subjects.title')}>
      {subjects.length === 0 && (
        <Notice text={t('grades.noSubjects')}>
          <Button
            icon="add"
            label={t('subjects.add')}
            onPress={() => navigator.navigate('SubjectEditor')}
          />
        </Notice>
      )}
      {subjects.map(({ subject: { id, name, color, credits }, percent }) => (
        <RailRow
          key={id}
          color={color}
          title={name}
          details={[
            percent === undefined ? t('grades.noScores') : percentText(percent),
            percent !== undefined &&
              t('grades.points', { points: gradePoints(percent).toFixed(1) }),
            t('grades.credits', { count: credits }),
          ]}
          onPress={() => navigator.navigate('SubjectGrades', { subjectId: id })}
        />
      ))}
    </Section>
  );
  return (
    <Page wide title={t('tabs.Grades')}>
      {useHistoryRead() ? (
        <TwoColumns
          first={
            <FigureCard
              figures={[{ label: t('grades.gpa'), value: gpaText(gpa) }]}
              note={t('grades.gpaNote')}
            />
          }
          second={list}
        />
      ) : (
        <Waiting />
      )}
    </Page>
  );
}
