import { addDays, type Day, mondayOf } from '@leeway/core/time/days';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthView } from '@/components/calendar/month-view';
import { WeekView } from '@/components/calendar/week-view';
import { Button } from '@/components/ui/button';
import { PickOne } from '@/components/ui/chips';
import { Page } from '@/components/ui/page';
import { Pager } from '@/components/ui/pager';
import { Inline, Stack } from '@/components/ui/stack';
import type { TabRoutes } from '@/constants/routes';
import { useWork } from '@/contexts/planner-context';
import { useNow } from '@/hooks/use-now';
import { turnMonth } from '@/lib/calendar/months';
import { dayAndMonth, monthAndYear } from '@/lib/format/when';

const UNITS = ['week', 'month'] as const;

export function CalendarTab({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const work = useWork();
  const now = useNow();
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('week');
  const day = route.params?.day ?? work.zone.dayOf(now);
  const monday = mondayOf(day);
  const goTo = (chosen: Day | undefined): void => navigation.setParams({ day: chosen });
  const openDay = (chosen: Day): void => {
    goTo(chosen);
    setUnit('month');
  };
  return (
    <Page
      fixed
      wide
      title={t('tabs.Calendar')}
      actions={
        <PickOne
          quietLabel
          label={t('calendar.view')}
          choices={UNITS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      }
    >
      <Inline gap="hair">
        <Stack fill>
          <Pager
            unit={unit}
            title={
              unit === 'week'
                ? `${dayAndMonth(monday)} – ${dayAndMonth(addDays(monday, 6))}`
                : monthAndYear(day)
            }
            onTurn={(direction) =>
              goTo(unit === 'week' ? addDays(day, 7 * direction) : turnMonth(day, direction))
            }
          />
        </Stack>
        <Button
          look="plain"
          label={t('calendar.today')}
          spoken={t('calendar.goToToday')}
          onPress={() => goTo(undefined)}
        />
      </Inline>
      {unit === 'week' ? (
        <WeekView work={work} day={day} now={now} onOpenDay={openDay} />
      ) : (
        <MonthView work={work} day={day} now={now} onPick={goTo} />
      )}
    </Page>
  );
}
