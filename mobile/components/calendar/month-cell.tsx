import type { Day } from '@leeway/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/glyph';
import { StyledText } from '@/components/ui/styled-text';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/measures';
import { paletteStyles, usePalette } from '@/contexts/palette-context';
import type { DayEntries } from '@/lib/calendar/day-entries';
import { daySummary } from '@/lib/calendar/day-summary';
import { dayOfMonth } from '@/lib/format/when';

const MOST_PREVIEWS = 2;

interface Props {
  entries: DayEntries;
  isToday: boolean;
  chosen: boolean;
  inMonth: boolean;
  onPick: (day: Day) => void;
}

export function MonthCell({ entries, isToday, chosen, inMonth, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const previews = [
    ...entries.due.map(({ title, subject }) => ({ title, color: subject.color })),
    ...entries.slots.map(({ step, assignment }) => ({
      title: step.title,
      color: assignment.subject.color,
    })),
    ...entries.occurrences.map(({ commitment }) => ({
      title: commitment.title,
      color: palette.controlLine,
    })),
  ];
  const shown = previews.slice(0, MOST_PREVIEWS);
  const more =
    previews.length > shown.length && t('calendar.more', { count: previews.length - shown.length });
  return (
    <Tappable
      label={daySummary(entries, [
        dayOfMonth(entries.day),
        ...shown.map(({ title }) => title),
        more,
      ])}
      onPress={() => onPick(entries.day)}
      style={[styles.cell, chosen && styles.chosen, entries.isBuffer && styles.buffer]}
    >
      <View style={styles.top}>
        <StyledText
          size="tiny"
          tone={isToday ? 'onAccent' : inMonth ? 'ink' : 'quiet'}
          maxFontSizeMultiplier={1.3}
          style={[styles.number, isToday && styles.today, !inMonth && styles.light]}
        >
          {dayOfMonth(entries.day)}
        </StyledText>
        {entries.due.length > 0 && <Glyph name="flag" size={12} />}
      </View>
      {shown.map(({ title, color }, index) => (
        <StyledText
          key={index}
          size="tiny"
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={1.2}
          style={[styles.preview, styles.light, { borderColor: color }]}
        >
          {title}
        </StyledText>
      ))}
      {more && (
        <StyledText size="tiny" tone="quiet" maxFontSizeMultiplier={1.2}>
          {more}
        </StyledText>
      )}
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  cell: {
    width: '100%',
    minHeight: 68,
    gap: 1,
    padding: 1,
    borderRadius: RADIUS.block,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.tinted },
  buffer: { borderStyle: 'dashed', borderColor: palette.accent },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  number: {
    minWidth: 20,
    paddingVertical: 3,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
  },
  today: { backgroundColor: palette.accent },
  light: { fontWeight: '400' },
  preview: { paddingLeft: SPACE.hair, borderLeftWidth: 2 },
}));
