import {
  type Day,
  MINUTES_PER_DAY,
  mondayOf,
  toClockTime,
  toMinuteOfDay,
} from '@leeway/core/time/days';
import type { Instant } from '@leeway/core/time/zone';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Card } from '@/components/ui/card';
import { WeekRow } from '@/components/ui/month-grid';
import { StyledText } from '@/components/ui/styled-text';
import { SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { useNavigator } from '@/hooks/use-navigator';
import { entriesByDay } from '@/lib/calendar/day-entries';
import { GRID_HEIGHT, POINTS_PER_MINUTE } from '@/lib/calendar/grid-geometry';
import { hourText } from '@/lib/format/when';
import { DayBlocks, DayGround } from './day-column';
import { WeekDayHeading } from './week-day-heading';

const GUTTER = 40;
const HOURS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);
const NEW_COMMITMENT_SNAP_MIN = 30;

interface Props {
  work: Schoolwork;
  day: Day;
  now: Instant;
  onOpenDay: (day: Day) => void;
}

/** Half an hour before school-day study begins. */
function openingOffset({ preferences }: Schoolwork): number {
  const starts = (['1', '2', '3', '4', '5'] as const).flatMap(
    (weekday) => preferences.studyWindows[weekday] ?? [],
  );
  const minute = Math.min(16 * 60, ...starts.map(({ start }) => toMinuteOfDay(start)));
  return Math.max(0, minute - 30) * POINTS_PER_MINUTE;
}

export function WeekView({ work, day, now, onOpenDay }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const scroller = useRef<ScrollView>(null);
  const [gridWidth, setGridWidth] = useState(0);
  const { zone } = work;
  const days = entriesByDay(work, mondayOf(day), 7, now);

  const addCommitment = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      const minute = Math.min(MINUTES_PER_DAY - 1, y / POINTS_PER_MINUTE);
      const start = toClockTime(minute - (minute % NEW_COMMITMENT_SNAP_MIN));
      navigator.navigate('CommitmentEditor', {
        date: days[Math.floor((7 * x) / gridWidth)]?.day,
        start,
      });
    });
  const drawDay = (heading: Day): ReactNode => {
    const entries = days.find((candidate) => candidate.day === heading);
    return (
      entries && (
        <WeekDayHeading
          entries={entries}
          isToday={heading === zone.dayOf(now)}
          onOpen={onOpenDay}
        />
      )
    );
  };

  return (
    <Card flush style={styles.card}>
      <View style={styles.headings}>
        <WeekRow day={mondayOf(day)} drawDay={drawDay} />
      </View>
      <GestureHandlerRootView>
        <ScrollView
          ref={scroller}
          tabIndex={0}
          aria-label={t('calendar.grid')}
          showsVerticalScrollIndicator={false}
        >
          <View aria-hidden style={styles.gutter}>
            {HOURS.map((minute) => (
              <StyledText
                key={minute}
                size="tiny"
                tone="quiet"
                allowFontScaling={false}
                style={[styles.hour, { top: minute * POINTS_PER_MINUTE - 7 }]}
              >
                {hourText(toClockTime(minute))}
              </StyledText>
            ))}
          </View>
          <View
            style={styles.grid}
            onLayout={({ nativeEvent: { layout } }) => {
              if (gridWidth === 0)
                scroller.current?.scrollTo({ y: openingOffset(work), animated: false });
              // A hidden tab measures 0.
              if (layout.width > 0) setGridWidth(layout.width);
            }}
          >
            <GestureDetector gesture={addCommitment} touchAction="pan-y">
              <View testID="week-grid" collapsable={false} style={styles.ground}>
                {days.map((entries) => (
                  <DayGround key={entries.day} entries={entries} zone={zone} now={now} />
                ))}
                {HOURS.map((minute) => (
                  <View
                    key={minute}
                    style={[styles.hourLine, { top: minute * POINTS_PER_MINUTE }]}
                  />
                ))}
              </View>
            </GestureDetector>
            {days.map((entries, column) => (
              <DayBlocks
                key={entries.day}
                entries={entries}
                column={column}
                columnWidth={gridWidth / 7}
                zone={zone}
              />
            ))}
          </View>
        </ScrollView>
      </GestureHandlerRootView>
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: { flex: 1, marginHorizontal: -SPACE.medium, marginBottom: SPACE.small },
  headings: {
    paddingLeft: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  gutter: { position: 'absolute', width: GUTTER, height: GRID_HEIGHT },
  hour: { position: 'absolute', right: SPACE.tight, fontWeight: '400' },
  grid: { height: GRID_HEIGHT, marginLeft: GUTTER },
  ground: { flex: 1, flexDirection: 'row', backgroundColor: palette.dimmed },
  hourLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.line,
  },
}));
