import type { Day } from '@leeway/core/time/days';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import Week from 'react-native-calendars/src/expandableCalendar/week';
import { SPACE } from '@/constants/measures';
import { MONDAY_FIRST, weekdayName } from '@/lib/format/when';
import { Inline } from './stack';
import { StyledText } from './styled-text';

type DrawDay = (day: Day) => ReactNode;

// The library redraws a day only when its own props change, so the drawing reaches it by context.
const DrawDayContext = createContext<DrawDay>(() => null);

function LibraryDay({ date }: { date?: { dateString: string } }): ReactNode {
  const drawDay = use(DrawDayContext);
  return date ? drawDay(date.dateString) : null;
}

function WeekdayNames(): ReactNode {
  return (
    <Inline aria-hidden style={styles.names}>
      {MONDAY_FIRST.map((weekday) => (
        <StyledText
          key={weekday}
          size="tiny"
          tone="quiet"
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {weekdayName(weekday)}
        </StyledText>
      ))}
    </Inline>
  );
}

const BARE = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The month around `day`, Monday first. */
export function MonthGrid({ day, drawDay }: { day: Day; drawDay: DrawDay }): ReactNode {
  const month = `${day.slice(0, 7)}-15`;
  return (
    <DrawDayContext value={drawDay}>
      <Calendar
        key={month}
        current={month}
        firstDay={1}
        customHeader={WeekdayNames}
        dayComponent={LibraryDay}
        theme={BARE}
        style={styles.bare}
      />
    </DrawDayContext>
  );
}

/** The week around `day`, as one row. */
export function WeekRow({ day, drawDay }: { day: Day; drawDay: DrawDay }): ReactNode {
  return (
    <DrawDayContext value={drawDay}>
      <Week current={day} firstDay={1} dayComponent={LibraryDay} theme={BARE} style={styles.bare} />
    </DrawDayContext>
  );
}

const styles = StyleSheet.create({
  bare: { paddingLeft: 0, paddingRight: 0, marginTop: 0, marginBottom: 0 },
  names: { gap: 0, paddingVertical: SPACE.tight },
  name: { flex: 1, textAlign: 'center' },
});
