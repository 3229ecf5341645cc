import type { TonightReply } from '../api/contract';
import { readGradebook } from '../grades/gradebook';
import { minutesIn } from '../planning/effective-minutes';
import { minutesOwed } from '../planning/shortfall';
import { withRecords } from '../records/ledger';
import type { AnyRecord } from '../records/schema';
import { addDays, mondayOf } from '../time/days';
import type { Instant } from '../time/zone';
import { tonightSlots } from './agenda';
import { replan } from './replan';
import { readSchoolwork, type Schoolwork } from './schoolwork';
import { streakOf } from './streak';

const UPCOMING_SHOWN = 10;
const PAST_DUE_SHOWN = 3;

/** Minutes done since Monday, out of those plus what the week still holds or has missed. */
function weekCompletionPct({ assignments, zone }: Schoolwork, now: Instant): number | null {
  const monday = mondayOf(zone.dayOf(now));
  const weekEnd = zone.at(addDays(monday, 7));
  let [doneMin, openMin] = [0, 0];
  for (const assignment of assignments) {
    const markedAt = assignment.records.completion?.at;
    const markedThisWeek = markedAt !== undefined && zone.dayOf(markedAt) >= monday;
    for (const step of assignment.steps) {
      if (markedThisWeek) doneMin += Math.max(0, step.effectiveMin - minutesIn(step.done));
      const missedMin = minutesIn(step.misses.filter(({ day }) => day >= monday));
      doneMin += minutesIn(step.done.filter(({ day }) => day >= monday));
      openMin += Math.max(
        minutesIn(step.planned.filter(({ start }) => start < weekEnd)),
        Math.min(missedMin, minutesOwed(step, assignment)),
      );
    }
  }
  return doneMin + openMin > 0 ? Math.round((100 * doneMin) / (doneMin + openMin)) : null;
}

function sharedGrades({ ledger, subjects, preferences }: Schoolwork): TonightReply['grades'] {
  if (!preferences.shareGrades) return null;
  const gradebook = readGradebook(ledger, subjects);
  return {
    gpa: gradebook.gpa ?? null,
    subjects: gradebook.subjects.flatMap(({ subject: { id, name }, percent }) =>
      percent === undefined ? [] : { id, name, percent },
    ),
  };
}

/** The Parent View. It plans first, so it is right even if the student's app has not opened today. */
export function summarizeForParent(records: readonly AnyRecord[], now: Instant): TonightReply {
  const stored = withRecords(new Map(), records);
  const work = readSchoolwork(withRecords(stored, replan(stored, now)));
  return {
    timeZone: work.preferences.timeZone,
    today: work.zone.dayOf(now),
    steps: tonightSlots(work, now).map(({ key, step, assignment, start, minutes, tick }) => ({
      key,
      title: step.title,
      assignment: assignment.title,
      subject: assignment.subject.name,
      color: assignment.subject.color,
      start,
      minutes,
      done: tick !== undefined,
    })),
    weekCompletionPct: weekCompletionPct(work, now),
    streak: streakOf(work),
    upcoming: [
      ...work.active.filter(({ dueAt }) => dueAt <= now).slice(-PAST_DUE_SHOWN),
      ...work.active.filter(({ dueAt }) => dueAt > now).slice(0, UPCOMING_SHOWN),
    ].map(({ id, title, subject, dueAt }) => ({
      id,
      title,
      subject: subject.name,
      color: subject.color,
      dueAt,
    })),
    grades: sharedGrades(work),
  };
}
