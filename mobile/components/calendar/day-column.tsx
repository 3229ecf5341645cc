import type { Instant, Zone } from '@leeway/core/time/zone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/glyph';
import { StyledText } from '@/components/ui/styled-text';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { useNavigator } from '@/hooks/use-navigator';
import type { DayEntries } from '@/lib/calendar/day-entries';
import { columnOf, extentOf, POINTS_PER_MINUTE } from '@/lib/calendar/grid-geometry';
import { longDate, rangeText, timeText } from '@/lib/format/when';
import { SittingBlock } from './sitting-block';

const FLAG_HEIGHT = 18;

/** A day's background in the week grid: dimmed, but for its study windows. */
export function DayGround({
  entries,
  zone,
  now,
}: {
  entries: DayEntries;
  zone: Zone;
  now: Instant;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      {entries.windows.map((window) => (
        <View key={window.start} style={[styles.window, extentOf(window, entries, zone)]} />
      ))}
      {now >= entries.start && now < entries.end && (
        <View style={[styles.now, { top: zone.minuteOfDay(now) * POINTS_PER_MINUTE }]} />
      )}
    </View>
  );
}

interface Props {
  entries: DayEntries;
  column: number;
  columnWidth: number;
  zone: Zone;
}

/** A day's blocks. They all stand in the grid itself, so that a dragged one passes over other days. */
export function DayBlocks({ entries, column, columnWidth, zone }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const day = longDate(entries.day);
  return (
    <>
      {entries.occurrences.map((occurrence) => {
        const { commitment, date } = occurrence;
        return (
          <Tappable
            key={`${commitment.id} ${date}`}
            label={[commitment.title, day, rangeText(commitment)].join(', ')}
            onPress={() => navigator.navigate('CommitmentEditor', { id: commitment.id, date })}
            style={[styles.commitment, columnOf(column), extentOf(occurrence, entries, zone)]}
          >
            <StyledText
              size="tiny"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.light}
            >
              {commitment.title}
            </StyledText>
          </Tappable>
        );
      })}
      {entries.due.map(({ id, title, dueAt, subject }, index) => {
        const sameTimeBefore = entries.due
          .slice(0, index)
          .filter((other) => other.dueAt === dueAt).length;
        const top = Math.max(
          0,
          zone.minuteOfDay(dueAt) * POINTS_PER_MINUTE - FLAG_HEIGHT * (sameTimeBefore + 1),
        );
        return (
          <Tappable
            key={id}
            label={[t('calendar.due', { title }), day, timeText(dueAt, zone)].join(', ')}
            hitSlop={SPACE.small}
            onPress={() => navigator.navigate('Assignment', { id })}
            style={[styles.flag, columnOf(column), { top, borderColor: subject.color }]}
          >
            <Glyph name="flag" size={12} />
            <StyledText
              size="tiny"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.shrink}
            >
              {title}
            </StyledText>
          </Tappable>
        );
      })}
      {entries.slots.map((slot) => (
        <SittingBlock
          key={`${slot.key} ${slot.start}`}
          {...{ slot, entries, column, columnWidth, zone }}
        />
      ))}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  ground: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  window: { position: 'absolute', left: 0, right: 0, backgroundColor: palette.card },
  now: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: palette.accent },
  commitment: {
    position: 'absolute',
    overflow: 'hidden',
    padding: SPACE.hair,
    borderRadius: RADIUS.block,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.busy,
  },
  flag: {
    position: 'absolute',
    height: FLAG_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 2,
  },
  light: { fontWeight: '400' },
  shrink: { flexShrink: 1 },
}));
