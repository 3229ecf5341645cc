import { useSyncExternalStore } from 'react';
import { deviceTimeZone } from '@/lib/format/locale';
import { minuteClock } from '@/lib/minute-clock';

/** Read again each minute and on each return to the app, since travel changes it. */
export const useDeviceTimeZone = (): string =>
  useSyncExternalStore(minuteClock.subscribe, deviceTimeZone);
