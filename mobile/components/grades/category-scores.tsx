import type { CategoryGrade } from '@leeway/core/grades/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useNavigator } from '@/hooks/use-navigator';
import { percentText } from '@/lib/format/grade-text';

export function CategoryScores({
  category: { record, entries, percent },
}: {
  category: CategoryGrade;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { subjectId, weightPct } = record;
  return (
    <MenuGroup>
      <MenuRow
        icon="pie-chart-outline"
        label={record.name}
        value={t(percent === undefined ? 'grades.categoryUnscored' : 'grades.categoryLine', {
          weight: weightPct,
          average: percentText(percent),
        })}
        onPress={() => navigator.navigate('CategoryEditor', { subjectId, id: record.id })}
      />
      {entries.map(({ id, title, score, maxScore }) => (
        <MenuRow
          key={id}
          label={title}
          value={t('grades.outOf', {
            score,
            maxScore,
            percent: percentText((100 * score) / maxScore),
          })}
          onPress={() => navigator.navigate('ScoreEditor', { subjectId, id })}
        />
      ))}
    </MenuGroup>
  );
}
