import { MS_PER_MINUTE } from '@leeway/core/time/days';
import { type Instant, instantFromMs } from '@leeway/core/time/zone';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

export const currentInstant = (): Instant => instantFromMs(Date.now());

export const minuteClock = createStore<Instant>(currentInstant);

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  );
  return () => subscription.remove();
}

/** Timers stop in the background, so the clock is also read on each return. */
export function runMinuteClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    minuteClock.setState(currentInstant(), true);
  };
  tick();
  const stopWatching = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
