import { freeTimeBetween } from '../planning/availability';
import { minutesIn } from '../planning/effective-minutes';
import { runwayOf } from '../planning/runway';
import { minutesShort } from '../planning/shortfall';
import type { Instant } from '../time/zone';
import type { Schoolwork } from './schoolwork';

export interface Nudge {
  tone: 'short' | 'last-chance' | 'steady' | 'plenty';
  title: string;
  /** Evenings with free time that are left before the finish-by time. */
  evenings: number;
}

/** Free time at least this many times the work makes it "plenty". */
const PLENTY_RATIO = 2;
const SHORTEST_EVENING_MIN = 15;

/** What to say at `at` about the work that needs it most, or nothing if no work is waiting. */
export function nudgeAt(
  { active, availability, zone }: Schoolwork,
  at: Instant,
): Nudge | undefined {
  const waiting = active.filter(({ dueAt }) => dueAt > at);
  const short = waiting.find((assignment) => minutesShort(assignment) > 0);
  const next = short ?? waiting[0];
  if (!next) return undefined;

  const { finishBy } = runwayOf(next, zone, at);
  const freeByDay = new Map<number, number>();
  for (const { start, end } of freeTimeBetween(availability, at, finishBy)) {
    const day = zone.dayNumberOf(start);
    freeByDay.set(day, Math.min(availability.dailyCapMin, (freeByDay.get(day) ?? 0) + end - start));
  }
  const evenings = [...freeByDay.values()].filter((minutes) => minutes >= SHORTEST_EVENING_MIN);
  const about = { title: next.title, evenings: evenings.length };
  if (short) return { tone: 'short', ...about };
  if (about.evenings === 0) return { tone: 'last-chance', ...about };

  const freeMin = evenings.reduce((total, minutes) => total + minutes);
  const sittings = waiting.flatMap(({ steps }) => steps.flatMap(({ planned }) => planned));
  const workMin = minutesIn(sittings.filter(({ start }) => start < finishBy));
  const plenty = about.evenings > 1 && freeMin >= PLENTY_RATIO * workMin;
  return { tone: plenty ? 'plenty' : 'steady', ...about };
}
