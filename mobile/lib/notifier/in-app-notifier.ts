import { type Notifier, reminderId } from './notifier';

/** Timers stop while the app sleeps, and an old reminder would only be noise. */
const STALE_AFTER_MS = 5 * 60_000;

export function inAppNotifier(show: (text: string) => void): Notifier {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    async schedule(at, text) {
      const id = reminderId({ at, text });
      const fire = (): void => {
        timers.delete(id);
        if (Date.now() - at.getTime() < STALE_AFTER_MS) show(text);
      };
      timers.set(id, setTimeout(fire, at.getTime() - Date.now()));
      return id;
    },
    async cancel(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    },
    permission: async () => 'denied',
    pending: async () => [...timers.keys()],
  };
}
