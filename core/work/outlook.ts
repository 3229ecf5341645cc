import { type Runway, runwayOf } from '../planning/runway';
import { minutesShort } from '../planning/shortfall';
import type { Instant, Zone } from '../time/zone';
import type { Assignment } from './assignment-view';

export type Standing = 'done' | 'past-due' | 'short' | 'fits';

/** How an assignment stands in the current plan. */
export interface Outlook {
  standing: Standing;
  runway: Runway;
  shortMin: number;
  /** Days with a sitting still to do, and the start of the last such sitting. */
  evenings: number;
  lastSittingAt: Instant | undefined;
  /** How many days before its runway the work starts. */
  earlyDays: number;
  /** Nothing is done or missed yet, and the due date is closer than the runway is long. */
  compressed: boolean;
}

export function standingOf(assignment: Assignment, now: Instant): Standing {
  if (assignment.finished) return 'done';
  if (assignment.dueAt <= now) return 'past-due';
  return minutesShort(assignment) > 0 ? 'short' : 'fits';
}

export function outlookOf(assignment: Assignment, zone: Zone, now: Instant): Outlook {
  const runway = runwayOf(assignment, zone, now);
  const standing = standingOf(assignment, now);
  const starts = assignment.steps.flatMap(({ planned }) => planned.map(({ start }) => start));
  const untouched = assignment.steps.every(({ done, misses }) => done.length + misses.length === 0);
  const byPlanner = assignment.steps.find(({ pinned, planned }) => !pinned && planned.length > 0);
  const plannerStart = byPlanner?.planned[0]?.start ?? runway.from;
  return {
    standing,
    runway,
    shortMin: standing === 'short' ? minutesShort(assignment) : 0,
    evenings: new Set(starts.map((start) => zone.dayNumberOf(start))).size,
    lastSittingAt: starts.length > 0 ? Math.max(...starts) : undefined,
    earlyDays: Math.max(0, zone.dayNumberOf(runway.from) - zone.dayNumberOf(plannerStart)),
    compressed: untouched && runway.from < zone.midnightOf(now),
  };
}
