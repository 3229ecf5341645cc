import { spanOf } from '@leeway/core/planning/spans';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Slot } from '@leeway/core/work/agenda';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Glyph } from '@/components/ui/glyph';
import { StyledText } from '@/components/ui/styled-text';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/measures';
import { washOf } from '@/constants/palette';
import { paletteStyles } from '@/contexts/palette-context';
import { useNavigator } from '@/hooks/use-navigator';
import { useStepActions } from '@/hooks/use-step-actions';
import type { DayEntries } from '@/lib/calendar/day-entries';
import { columnOf, droppedStart, extentOf } from '@/lib/calendar/grid-geometry';
import { longDate, minutesText, timeText } from '@/lib/format/when';
import { showToast } from '@/lib/toast';

/** On a phone a swipe scrolls the grid, so a drag starts with a short hold. */
const HOLD_MS = Platform.OS === 'web' ? 0 : 200;
/** A browser sends a click when the mouse lets go of a drag. */
const CLICK_AFTER_DRAG_MS = 250;
const TWO_LINES_HEIGHT = 30;
const WIDE_COLUMN = 80;

interface Pointer {
  absoluteX: number;
  absoluteY: number;
}

interface Props {
  slot: Slot;
  entries: DayEntries;
  column: number;
  columnWidth: number;
  zone: Zone;
}

export function SittingBlock({ slot, entries, column, columnWidth, zone }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const { move } = useStepActions();
  const { step, assignment, start, minutes, tick } = slot;
  const [target, setTarget] = useState<Instant>();
  const offset = useSharedValue({ x: 0, y: 0 });
  const grabbedAt = useSharedValue({ x: 0, y: 0 });
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  // The gesture's own translation starts only once it is recognised, and would trail the finger.
  const travel = ({ absoluteX, absoluteY }: Pointer): { x: number; y: number } => ({
    x: absoluteX - grabbedAt.get().x,
    y: absoluteY - grabbedAt.get().y,
  });
  const startAt = (pointer: Pointer): Instant =>
    droppedStart(start, { ...travel(pointer), column, columnWidth }, zone);

  const drag = Gesture.Pan()
    .enabled(!tick)
    .runOnJS(true)
    .minDistance(HOLD_MS ? 10 : 3)
    .activateAfterLongPress(HOLD_MS)
    .onBegin(({ absoluteX, absoluteY }) => grabbedAt.set({ x: absoluteX, y: absoluteY }))
    .onUpdate((event) => {
      offset.set(travel(event));
      setTarget(startAt(event));
    })
    .onEnd((event, completed) => {
      const moved = completed && startAt(event) !== start;
      const refusal = moved ? move({ step, key: slot.key, start: startAt(event) }) : undefined;
      if (refusal) showToast({ text: refusal });
      // An accepted drop replaces this block with one at the new time.
      offset.set(withSpring({ x: 0, y: 0 }));
      setTimeout(() => setTarget(undefined), CLICK_AFTER_DRAG_MS);
    });

  const extent = extentOf(spanOf(slot), entries, zone);
  const title = t('step.ofAssignment', { step: step.title, title: assignment.title });
  const state = tick ? t('step.done') : step.pinned && t('step.pinned');
  const { color } = assignment.subject;
  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[
          styles.block,
          columnOf(column),
          extent,
          target !== undefined && styles.lifted,
          follow,
        ]}
      >
        <Tappable
          label={[title, longDate(entries.day), timeText(start, zone), minutesText(minutes), state]
            .filter(Boolean)
            .join(', ')}
          onPress={() => target === undefined && navigator.navigate('Step', { stepId: step.id })}
          style={[styles.face, { borderColor: color, backgroundColor: washOf(color) }]}
        >
          <StyledText
            size="tiny"
            numberOfLines={1}
            selectable={false}
            maxFontSizeMultiplier={1.2}
            style={tick && styles.done}
          >
            {target === undefined ? step.title : timeText(target, zone)}
          </StyledText>
          {extent.height >= TWO_LINES_HEIGHT && (
            <StyledText
              size="tiny"
              numberOfLines={columnWidth > WIDE_COLUMN && minutes > 35 ? 2 : 1}
              selectable={false}
              maxFontSizeMultiplier={1.2}
              style={styles.light}
            >
              {step.pinned && <Glyph name="pin" size={11} tone="ink" />}
              {assignment.title}
            </StyledText>
          )}
        </Tappable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = paletteStyles((palette) => ({
  block: {
    position: 'absolute',
    paddingHorizontal: 1,
    paddingBottom: 1,
    borderRadius: RADIUS.block,
    backgroundColor: palette.card,
  },
  lifted: { zIndex: 1, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)' },
  face: {
    flex: 1,
    overflow: 'hidden',
    paddingLeft: SPACE.hair,
    borderLeftWidth: 3,
    borderRadius: 4,
  },
  light: { fontWeight: '400' },
  done: { textDecorationLine: 'line-through' },
}));
