import { z } from 'zod';
import { LIMITS } from '../core/limits';
import { byStart } from '../core/planning/spans';
import type { PlanInput, Sitting } from '../core/planning/types';
import { field, studyWindowsSchema, timeRangeSchema } from '../core/records/fields';
import { MS_PER_MINUTE } from '../core/time/days';
import { instantFromMs } from '../core/time/zone';

// One line of `npm run plan`'s input, as docs/planner.md describes it.

const moment = z.iso
  .datetime({ offset: true })
  .transform((text) => instantFromMs(Date.parse(text)))
  .pipe(field.instant);

const stepSchema = z.object({
  id: field.id,
  estMin: field.estMin,
  pinned: z.boolean().default(false),
  notBefore: moment.optional(),
  sittings: z
    .array(z.object({ start: moment, minutes: field.minutes, done: z.boolean().default(false) }))
    .default([]),
});

const assignmentSchema = z.object({
  id: field.id,
  subjectId: field.id,
  dueAt: moment,
  gradeWeightPct: field.percent,
  bufferReleased: z.boolean().default(false),
  steps: z.array(stepSchema).max(LIMITS.stepsPerAssignment),
});

const commitmentSchema = timeRangeSchema
  .extend({
    id: field.id,
    weekdays: z.array(field.weekday).optional(),
    date: field.day.optional(),
    skipDates: z.array(field.day).optional(),
  })
  .refine(({ weekdays, date }) => weekdays ?? date, {
    path: ['weekdays'],
    error: 'A commitment needs weekdays or a date',
  });

const weekSchema = z.object({
  now: moment,
  timeZone: field.timeZone,
  preferences: z.object({ studyWindows: studyWindowsSchema, dailyCapMin: field.dailyCapMin }),
  subjects: z.array(
    z.object({ id: field.id, difficulty: field.difficulty, paceFactor: field.paceFactor }),
  ),
  commitments: z.array(commitmentSchema).max(LIMITS.commitments),
  assignments: z.array(assignmentSchema).max(LIMITS.activeAssignments),
});

/** A week that cannot be planned. The message starts with the field at fault. */
export class BadWeek extends Error {}

/** Returns a check that refuses an id that it has met before. */
function uniqueIds(): (id: string, path: string) => string {
  const seen = new Set<string>();
  return (id, path) => {
    if (seen.has(id)) throw new BadWeek(`${path}.id: "${id}" is used twice`);
    seen.add(id);
    return id;
  };
}

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    throw new BadWeek('week: Not valid JSON');
  }
}

export function readWeek(line: string): PlanInput {
  const parsed = weekSchema.safeParse(parseJson(line));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new BadWeek(`${issue?.path.join('.') || 'week'}: ${issue?.message}`);
  }
  const { now, timeZone, preferences, subjects, commitments, assignments } = parsed.data;
  const horizon = new Date(now * MS_PER_MINUTE);
  horizon.setUTCFullYear(horizon.getUTCFullYear() + LIMITS.yearsAhead);
  const [subjectId, assignmentId, stepId] = [uniqueIds(), uniqueIds(), uniqueIds()];
  const subjectsById = new Map(
    subjects.map((subject, index) => [subjectId(subject.id, `subjects.${index}`), subject]),
  );

  return {
    now,
    timeZone,
    ...preferences,
    commitments,
    assignments: assignments.map((assignment, index) => {
      const path = `assignments.${index}`;
      const subject = subjectsById.get(assignment.subjectId);
      if (!subject) throw new BadWeek(`${path}.subjectId: No such subject`);
      if (assignment.dueAt > instantFromMs(horizon.getTime())) {
        throw new BadWeek(`${path}.dueAt: More than ${LIMITS.yearsAhead} years ahead`);
      }
      return {
        id: assignmentId(assignment.id, path),
        difficulty: subject.difficulty,
        paceFactor: subject.paceFactor,
        dueAt: assignment.dueAt,
        gradeWeightPct: assignment.gradeWeightPct,
        bufferReleased: assignment.bufferReleased,
        steps: assignment.steps.map(({ id, estMin, pinned, notBefore, sittings }, place) => {
          const those = (ticked: boolean): Sitting[] =>
            sittings
              .filter(({ done }) => done === ticked)
              .map(({ start, minutes }) => ({ start, minutes }))
              .sort(byStart);
          return {
            id: stepId(id, `${path}.steps.${place}`),
            estMin,
            pinned,
            notBefore,
            planned: those(false),
            done: those(true),
            finished: false,
          };
        }),
      };
    }),
  };
}
