import { minutesIn } from '@leeway/core/planning/effective-minutes';
import { tonightSlots } from '@leeway/core/work/agenda';
import { standingOf } from '@leeway/core/work/outlook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddAssignmentButton } from '@/components/assignments/add-assignment-button';
import { AssignmentRow } from '@/components/assignments/assignment-row';
import { PromoSlot } from '@/components/billing/promo-slot';
import { SlotRow } from '@/components/steps/slot-row';
import { StudyButton } from '@/components/study/study-button';
import { DaysAhead } from '@/components/today/days-ahead';
import { TonightCard } from '@/components/today/tonight-card';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Section, TwoColumns } from '@/components/ui/section';
import { StyledText } from '@/components/ui/styled-text';
import { useAccount } from '@/contexts/account-context';
import { useWork } from '@/contexts/planner-context';
import { useNow } from '@/hooks/use-now';
import { longDate } from '@/lib/format/when';

const MOST_NEEDING_A_LOOK = 5;

export function TodayTab(): ReactNode {
  const { t } = useTranslation();
  const { pro } = useAccount().allowance;
  const work = useWork();
  const now = useNow();
  const { zone, preferences } = work;
  const slots = tonightSlots(work, now);
  const leftMin = minutesIn(slots.filter(({ tick }) => !tick));
  const needALook = work.active.filter((assignment) => standingOf(assignment, now) !== 'fits');
  const hour = zone.minuteOfDay(now) / 60;
  const greeting = t(
    `today.greeting.${hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening'}`,
  );
  const name = preferences.displayName;

  const tonight = (
    <>
      <Section
        title={t('today.tonight')}
        aside={
          slots.length > 0 && (
            <StyledText tone="quiet">
              {leftMin > 0 ? t('today.left', { count: leftMin }) : t('today.allDone')}
            </StyledText>
          )
        }
      >
        {slots.length === 0 && <Notice text={t('today.empty')} />}
        {slots.map((slot) => (
          <SlotRow key={slot.key} slot={slot} zone={zone} now={now} opensTimer={pro} />
        ))}
      </Section>
      {needALook.length > 0 && (
        <Section title={t('today.needALook')}>
          {needALook.slice(0, MOST_NEEDING_A_LOOK).map((assignment) => (
            <AssignmentRow key={assignment.id} assignment={assignment} zone={zone} now={now} />
          ))}
          {needALook.length > MOST_NEEDING_A_LOOK && (
            <StyledText tone="quiet">
              {t('today.moreToLookAt', { count: needALook.length - MOST_NEEDING_A_LOOK })}
            </StyledText>
          )}
        </Section>
      )}
    </>
  );
  return (
    <Page
      wide
      title={name ? t('today.greetingByName', { greeting, name }) : greeting}
      subtitle={longDate(zone.dayOf(now))}
      actions={
        <>
          <StudyButton />
          <AddAssignmentButton />
        </>
      }
      footer={!pro && <PromoSlot place="today" />}
    >
      <TwoColumns
        first={
          <>
            <TonightCard work={work} slots={slots} now={now} />
            <DaysAhead work={work} now={now} />
          </>
        }
        second={tonight}
      />
    </Page>
  );
}
