import type { Runway } from '@leeway/core/planning/runway';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/glyph';
import { Inline } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { RADIUS, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { type RunwayDay, runwayDays } from '@/lib/assignments/runway-days';
import { dayOfMonth, longDate, minutesText, shortWeekday } from '@/lib/format/when';

const BARS_HEIGHT = 40;
const DAYS_PER_LINE = 7;

interface Props {
  assignment: Assignment;
  runway: Runway;
  zone: Zone;
  now: Instant;
}

/** The runway as a row of days: its start, a bar for each sitting, the buffer day and the due flag. */
export function RunwayRow({ assignment, runway, zone, now }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = runwayDays(assignment, runway, zone, now);
  const busiestMin = Math.max(60, ...days.map(({ minutes }) => minutes));
  const perLine = Math.ceil(days.length / Math.ceil(days.length / DAYS_PER_LINE));
  const marksOf = ({ isStart, isBuffer, isDue }: RunwayDay): string[] =>
    [isStart && t('runway.start'), isBuffer && t('runway.buffer'), isDue && t('runway.due')].filter(
      (mark) => mark !== false,
    );
  return (
    <Inline wrap top role="list" aria-label={t('runway.title')} style={styles.row}>
      {days.map((day) => (
        <View
          key={day.day}
          accessible
          role="listitem"
          aria-label={[
            longDate(day.day),
            day.minutes > 0 && minutesText(day.minutes),
            ...marksOf(day),
          ]
            .filter(Boolean)
            .join(', ')}
          style={[styles.day, { width: `${100 / perLine}%` }]}
        >
          <View style={[styles.cell, day.isBuffer && styles.buffer]}>
            <StyledText size="tiny" tone="quiet" maxFontSizeMultiplier={1.3}>
              {shortWeekday(day.day)}
            </StyledText>
            <StyledText size="strong" maxFontSizeMultiplier={1.3}>
              {dayOfMonth(day.day)}
            </StyledText>
            <View style={styles.bars}>
              {day.isDue && <Glyph name="flag" size={16} />}
              {day.sittings.map(({ start, minutes, done }, index) => (
                <View
                  key={`${start} ${index}`}
                  style={[
                    styles.bar,
                    done && styles.doneBar,
                    {
                      height: (BARS_HEIGHT * minutes) / busiestMin,
                      backgroundColor: assignment.subject.color,
                    },
                  ]}
                />
              ))}
            </View>
            <StyledText size="tiny" tone="quiet" maxFontSizeMultiplier={1.3}>
              {day.minutes > 0 ? t('runway.minutes', { count: day.minutes }) : ' '}
            </StyledText>
          </View>
          {marksOf(day).map((mark) => (
            <StyledText
              key={mark}
              size="tiny"
              tone="accent"
              maxFontSizeMultiplier={1.2}
              style={styles.mark}
            >
              {mark}
            </StyledText>
          ))}
        </View>
      ))}
    </Inline>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { gap: 0, rowGap: SPACE.small },
  day: { paddingHorizontal: 1, gap: 1 },
  cell: {
    alignItems: 'center',
    gap: SPACE.hair,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.block,
    borderWidth: 1,
    borderColor: palette.page,
    backgroundColor: palette.page,
  },
  buffer: { borderStyle: 'dashed', borderColor: palette.accent, backgroundColor: palette.tinted },
  bars: { height: BARS_HEIGHT + 4, alignItems: 'center', justifyContent: 'flex-end', gap: 1 },
  bar: { width: 20, flexShrink: 1, minHeight: 2, borderRadius: 3 },
  doneBar: { opacity: 0.35 },
  mark: { textAlign: 'center' },
}));
