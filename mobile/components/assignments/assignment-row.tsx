import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';
import { standingOf } from '@leeway/core/work/outlook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RailRow } from '@/components/ui/rail-row';
import { StyledText } from '@/components/ui/styled-text';
import { useNavigator } from '@/hooks/use-navigator';
import { dayTextAt } from '@/lib/format/when';

export function AssignmentRow({
  assignment,
  zone,
  now,
}: {
  assignment: Assignment;
  zone: Zone;
  now: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id, title, subject, steps, gradeWeightPct, finished } = assignment;
  const standing = standingOf(assignment, now);
  const progress = { done: steps.filter((step) => step.finished).length, total: steps.length };
  return (
    <RailRow
      color={subject.color}
      title={title}
      details={[
        subject.name,
        t('assignment.due', { when: dayTextAt(assignment.dueAt, zone, now) }),
        gradeWeightPct > 0 && t('common.percent', { value: gradeWeightPct }),
      ]}
      caution={
        standing === 'short' || standing === 'past-due' ? t(`verdict.${standing}`) : undefined
      }
      done={finished}
      trailing={
        <StyledText
          size="detail"
          tone="quiet"
          accessibilityLabel={t('assignment.progressSpoken', progress)}
        >
          {t('assignment.progress', progress)}
        </StyledText>
      }
      onPress={() => navigator.navigate('Assignment', { id })}
    />
  );
}
