import type { Span } from '@leeway/core/planning/types';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Slot } from '@leeway/core/work/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Inline } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { RADIUS } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { timeText } from '@/lib/format/when';

interface Props {
  evening: Span;
  slots: readonly Slot[];
  zone: Zone;
  now: Instant;
}

/** Tonight's study window as a line, with the sittings on it and a dot for now. */
export function EveningLine({ evening: { start, end }, slots, zone, now }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const share = (instant: Instant): number =>
    100 * Math.min(1, Math.max(0, (instant - start) / (end - start)));
  const times = { from: timeText(start, zone), to: timeText(end, zone) };
  return (
    <Inline accessible role="img" aria-label={t('today.window', times)}>
      <StyledText size="tiny" tone="quiet">
        {times.from}
      </StyledText>
      <View style={styles.line}>
        <View style={styles.track} />
        {slots.map(({ key, start: from, minutes, assignment }) => (
          <View
            key={key}
            style={[
              styles.sitting,
              {
                left: `${share(from)}%`,
                right: `${100 - share(from + minutes)}%`,
                backgroundColor: assignment.subject.color,
              },
            ]}
          />
        ))}
        <View style={[styles.now, { left: `${share(now)}%` }]} />
      </View>
      <StyledText size="tiny" tone="quiet">
        {times.to}
      </StyledText>
    </Inline>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: { flex: 1, height: 16, marginHorizontal: 4, justifyContent: 'center' },
  track: {
    height: 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.controlLine,
    opacity: 0.5,
  },
  sitting: { position: 'absolute', top: 5, height: 6, borderRadius: RADIUS.round },
  now: {
    position: 'absolute',
    top: 0,
    width: 16,
    height: 16,
    marginLeft: -8,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: palette.tinted,
    backgroundColor: palette.accent,
  },
}));
