import type { Instant, Zone } from '../time/zone';
import { type Effort, effectiveMinutes } from './effective-minutes';
import type { PlanAssignment } from './types';

const HEAVY_FROM_PCT = 20;
const HEAVY_RUNWAY_FACTOR = 1.5;
const SHORTEST_RUNWAY_DAYS = 3;
const LAST_MINUTE_OF_DAY = 23 * 60 + 59;

type Work = Effort &
  Pick<PlanAssignment, 'dueAt' | 'gradeWeightPct' | 'bufferReleased'> & {
    steps: readonly { estMin: number }[];
  };

export interface Runway {
  totalMin: number;
  heavy: boolean;
  days: number;
  /** What `days` would be if the assignment were not heavy. */
  ordinaryDays: number;
  /** 00:00 on the runway's first day, which may have passed. */
  from: Instant;
  finishBy: Instant;
  /** The due date is being kept free of this assignment's work. */
  keepsBuffer: boolean;
}

export const isHeavy = (gradeWeightPct: number): boolean => gradeWeightPct >= HEAVY_FROM_PCT;

export function runwayOf(work: Work, zone: Zone, now: Instant): Runway {
  let totalMin = 0;
  for (const { estMin } of work.steps) totalMin += effectiveMinutes(estMin, work);
  const heavy = isHeavy(work.gradeWeightPct);
  const ordinaryDays = Math.max(SHORTEST_RUNWAY_DAYS, Math.ceil(totalMin / 60));
  const days = heavy ? Math.ceil(ordinaryDays * HEAVY_RUNWAY_FACTOR) : ordinaryDays;
  const dueDay = zone.dayNumberOf(work.dueAt);
  const keepsBuffer = heavy && !work.bufferReleased && zone.dayNumberOf(now) < dueDay;
  return {
    totalMin,
    heavy,
    days,
    ordinaryDays,
    from: zone.instantAt(dueDay - days, 0),
    finishBy: keepsBuffer ? zone.instantAt(dueDay - 1, LAST_MINUTE_OF_DAY) : work.dueAt,
    keepsBuffer,
  };
}
