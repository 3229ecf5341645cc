import type { Instant } from '@leeway/core/time/zone';
import { useStore } from 'zustand';
import { minuteClock } from '@/lib/minute-clock';

export const useNow = (): Instant => useStore(minuteClock);
