import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

const PAUSE_MS = 400;

/** Builds the other tabs one at a time after the start, so that the first tap on each is quick. */
export function usePreloadedTabs(
  navigation: BottomTabBarProps['navigation'],
  names: readonly string[],
): void {
  useEffect(() => {
    const timers = names
      .slice(1)
      .map((name, index) => setTimeout(() => navigation.preload(name), PAUSE_MS * (index + 1)));
    return () => timers.forEach(clearTimeout);
  }, [navigation, names]);
}
