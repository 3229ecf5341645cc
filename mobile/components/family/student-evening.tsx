import type { TonightReply } from '@leeway/core/api/contract';
import { Zone } from '@leeway/core/time/zone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '@/components/ui/figure-card';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Notice } from '@/components/ui/notice';
import { RailRow } from '@/components/ui/rail-row';
import { Section, TwoColumns } from '@/components/ui/section';
import { useNow } from '@/hooks/use-now';
import { gpaText, percentText } from '@/lib/format/grade-text';
import { deviceTimeZone } from '@/lib/format/locale';
import { minutesText, momentText, timeText, zoneName } from '@/lib/format/when';

/** One student as their parent sees them, in the student's time zone. Nothing here can be changed. */
export function StudentEvening({ tonight }: { tonight: TonightReply }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { steps, upcoming, grades, timeZone } = tonight;
  const zone = Zone.named(timeZone);
  const first = (
    <>
      <FigureCard
        figures={[
          { label: t('parent.week'), value: percentText(tonight.weekCompletionPct) },
          { label: t('parent.streak'), value: t('parent.days', { count: tonight.streak }) },
        ]}
        note={
          timeZone === deviceTimeZone() ? undefined : t('parent.zone', { zone: zoneName(timeZone) })
        }
      />
      <Section title={t('today.tonight')}>
        {steps.length === 0 && <Notice text={t('parent.nothingTonight')} />}
        {steps.map(({ key, title, assignment, subject, color, start, minutes, done }) => (
          <RailRow
            key={key}
            color={color}
            title={t('step.ofAssignment', { step: title, title: assignment })}
            details={[subject, done ? t('step.done') : timeText(start, zone), minutesText(minutes)]}
            done={done}
          />
        ))}
      </Section>
    </>
  );
  const second = (
    <>
      <Section title={t('today.dueSoon')}>
        {upcoming.length === 0 && <Notice text={t('parent.nothingDue')} />}
        {upcoming.map(({ id, title, subject, color, dueAt }) => (
          <RailRow
            key={id}
            color={color}
            title={title}
            details={[subject, t('assignment.due', { when: momentText(dueAt, zone, now) })]}
            caution={dueAt <= now ? t('parent.pastDue') : undefined}
          />
        ))}
      </Section>
      {grades && (
        <Section title={t('tabs.Grades')}>
          <MenuGroup>
            <MenuRow label={t('grades.gpa')} value={gpaText(grades.gpa)} />
            {grades.subjects.map(({ id, name, percent }) => (
              <MenuRow key={id} label={name} value={percentText(percent)} />
            ))}
          </MenuGroup>
        </Section>
      )}
    </>
  );
  return <TwoColumns first={first} second={second} />;
}
