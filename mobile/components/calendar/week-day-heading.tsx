import type { Day } from '@leeway/core/time/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/glyph';
import { Inline } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { Tappable } from '@/components/ui/tappable';
import { SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import type { DayEntries } from '@/lib/calendar/day-entries';
import { daySummary } from '@/lib/calendar/day-summary';
import { dayOfMonth, shortWeekday } from '@/lib/format/when';

interface Props {
  entries: DayEntries;
  isToday: boolean;
  onOpen: (day: Day) => void;
}

export function WeekDayHeading({ entries, isToday, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const buffer = entries.isBuffer && t('runway.buffer');
  return (
    <Tappable
      label={daySummary(entries, [shortWeekday(entries.day), dayOfMonth(entries.day), buffer])}
      onPress={() => onOpen(entries.day)}
      style={[styles.heading, isToday && styles.today]}
    >
      <StyledText size="tiny" tone="quiet" maxFontSizeMultiplier={1.3}>
        {shortWeekday(entries.day)}
      </StyledText>
      <Inline gap="hair">
        <StyledText size="strong" maxFontSizeMultiplier={1.3}>
          {dayOfMonth(entries.day)}
        </StyledText>
        {entries.due.length > 0 && <Glyph name="flag" size={12} />}
      </Inline>
      <StyledText size="tiny" tone="accent" maxFontSizeMultiplier={1.2}>
        {buffer || ' '}
      </StyledText>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  heading: {
    width: '100%',
    alignItems: 'center',
    paddingTop: SPACE.small,
    paddingBottom: SPACE.hair,
  },
  today: { backgroundColor: palette.tinted },
}));
