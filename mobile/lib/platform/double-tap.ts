import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 300;
const WITHIN_POINTS = 24;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** The second half of a double tap would land on whatever the first one put under the finger. */
export function isSecondTap(event: GestureResponderEvent): boolean {
  const before = last;
  const { timestamp, pageX, pageY } = event.nativeEvent;
  last = { timestamp, pageX, pageY };
  return (
    timestamp - before.timestamp < WITHIN_MS &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < WITHIN_POINTS
  );
}
