import { type Day, mondayOf } from '@leeway/core/time/days';
import type { Instant } from '@leeway/core/time/zone';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '@/components/ui/card';
import { MonthGrid } from '@/components/ui/month-grid';
import { TwoColumns } from '@/components/ui/section';
import { SPACE } from '@/constants/measures';
import { entriesByDay } from '@/lib/calendar/day-entries';
import { firstOfMonth } from '@/lib/calendar/months';
import { DayTimeline } from './day-timeline';
import { MonthCell } from './month-cell';

const MOST_DAYS_SHOWN = 42;

interface Props {
  work: Schoolwork;
  day: Day;
  now: Instant;
  onPick: (day: Day) => void;
}

export function MonthView({ work, day: chosen, now, onPick }: Props): ReactNode {
  const month = firstOfMonth(chosen);
  const days = new Map(
    entriesByDay(work, mondayOf(month), MOST_DAYS_SHOWN, now).map((entries) => [
      entries.day,
      entries,
    ]),
  );
  const today = work.zone.dayOf(now);
  const chosenEntries = days.get(chosen);
  const drawDay = (day: Day): ReactNode => {
    const entries = days.get(day);
    const inMonth = firstOfMonth(day) === month;
    return (
      entries && (
        <MonthCell
          entries={entries}
          isToday={day === today}
          chosen={day === chosen}
          inMonth={inMonth}
          onPick={onPick}
        />
      )
    );
  };
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: SPACE.section }}>
      <TwoColumns
        first={
          <Card style={{ padding: SPACE.tight }}>
            <MonthGrid day={month} drawDay={drawDay} />
          </Card>
        }
        second={chosenEntries && <DayTimeline entries={chosenEntries} zone={work.zone} now={now} />}
      />
    </ScrollView>
  );
}
