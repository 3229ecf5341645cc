import type { Instant } from '@leeway/core/time/zone';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { ColorDot } from '@/components/ui/color-dot';
import { Inline } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { useNavigator } from '@/hooks/use-navigator';
import { entriesByDay } from '@/lib/calendar/day-entries';
import { daySummary } from '@/lib/calendar/day-summary';
import { dayOfMonth, shortWeekday } from '@/lib/format/when';

const MOST_DOTS = 3;

/** Seven days from today, with a dot for each subject. A day opens in Calendar. */
export function DaysAhead({ work, now }: { work: Schoolwork; now: Instant }): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  return (
    <Card style={styles.strip}>
      {entriesByDay(work, work.zone.dayOf(now), 7, now).map((entries, index) => (
        <Tappable
          key={entries.day}
          label={daySummary(entries, [shortWeekday(entries.day), dayOfMonth(entries.day)])}
          onPress={() =>
            navigator.navigate('Tabs', { screen: 'Calendar', params: { day: entries.day } })
          }
          style={[styles.day, index === 0 && styles.today]}
        >
          <StyledText size="tiny" tone="quiet" maxFontSizeMultiplier={1.3}>
            {shortWeekday(entries.day)}
          </StyledText>
          <StyledText size="strong" maxFontSizeMultiplier={1.5}>
            {dayOfMonth(entries.day)}
          </StyledText>
          <Inline gap="hair" style={styles.dots}>
            {[...new Set(entries.slots.map(({ assignment }) => assignment.subject.color))]
              .slice(0, MOST_DOTS)
              .map((color) => (
                <ColorDot key={color} color={color} size={6} />
              ))}
          </Inline>
        </Tappable>
      ))}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  strip: { flexDirection: 'row', gap: 0, padding: SPACE.tight },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.hair,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: palette.tinted },
  dots: { height: 6 },
}));
