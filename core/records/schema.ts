import { z } from 'zod';
import { field, studyWindowsSchema } from './fields';

// The last write wins per record, so facts that change independently are separate records.

const envelope = { id: field.id, updatedAt: z.int().min(0), deleted: z.boolean() };
/** Records about one assignment. Where there is one per step, its id is the step's. */
const ofAssignment = { ...envelope, assignmentId: field.id };

/** `key` tells a step's sittings apart, the same way on every device. */
const sittings = z
  .array(z.object({ key: field.id, start: field.instant, minutes: field.minutes }))
  .max(200);

const preferencesSchema = z.object({
  displayName: field.displayName,
  timeZone: field.timeZone,
  studyWindows: studyWindowsSchema,
  dailyCapMin: field.dailyCapMin,
  nudgeTime: field.clockTime,
  theme: z.enum(['system', 'light', 'dark']),
  pomodoroWorkMin: field.focusMin,
  pomodoroBreakMin: field.breakMin,
  shareGrades: z.boolean(),
  onboarded: z.boolean(),
});

export const recordSchema = z.discriminatedUnion('kind', [
  // One record per preference: the id is its name, and `value` holds that one field.
  z.object({ kind: z.literal('preference'), ...envelope, value: preferencesSchema.partial() }),
  z.object({
    kind: z.literal('subject'),
    ...envelope,
    name: field.name,
    color: field.color,
    difficulty: field.difficulty,
    credits: field.credits,
  }),
  // The id is the subject's.
  z.object({ kind: z.literal('pace'), ...envelope, factor: field.paceFactor }),
  z.object({
    kind: z.literal('commitment'),
    ...envelope,
    title: field.title,
    category: z.enum(['practice', 'shift', 'family', 'other']),
    weekdays: z.array(field.weekday).min(1).max(7).optional(),
    date: field.day.optional(),
    start: field.clockTime,
    end: field.clockTime,
  }),
  z.object({ kind: z.literal('skip'), ...envelope, commitmentId: field.id, date: field.day }),
  z.object({
    kind: z.literal('assignment'),
    ...envelope,
    subjectId: field.id,
    title: field.title,
    dueAt: field.instant,
    gradeWeightPct: field.percent,
    templateId: field.templateId,
    source: z.enum(['manual', 'scan']),
  }),
  // "Mark done" and "use the buffer day". The id is the assignment's.
  z.object({ kind: z.literal('completion'), ...ofAssignment, at: field.instant }),
  z.object({ kind: z.literal('bufferRelease'), ...ofAssignment }),
  z.object({
    kind: z.literal('step'),
    ...ofAssignment,
    order: z.int().min(0),
    title: field.title,
    estMin: field.estMin,
  }),
  // The only kind that the planner writes. `basis` is what the assignment was when laid out.
  z.object({
    kind: z.literal('placement'),
    ...ofAssignment,
    basis: z.string().regex(/^\w{1,16}$/),
    sittings,
    misses: z.array(z.object({ key: field.id, day: field.day, minutes: field.minutes })).max(5000),
  }),
  // `stepMin`, here and on a tick, is the step's effective length at that moment.
  z.object({ kind: z.literal('pin'), ...ofAssignment, stepMin: field.minutes, sittings }),
  z.object({ kind: z.literal('deferral'), ...ofAssignment, notBefore: field.instant }),
  // The id is the ticked sitting's key.
  z.object({
    kind: z.literal('tick'),
    ...ofAssignment,
    stepId: field.id,
    day: field.day,
    start: field.instant,
    minutes: field.minutes,
    stepMin: field.minutes,
  }),
  z.object({
    kind: z.literal('session'),
    ...ofAssignment,
    stepId: field.id,
    startedAt: field.instant,
    endedAt: field.instant,
    focusMin: z.int().min(0),
    pomodoros: z.int().min(0),
  }),
  // A step's time as confirmed in Study Mode. It also marks that the pace has learned from it.
  z.object({ kind: z.literal('measurement'), ...ofAssignment, actualMin: field.minutes }),
  z.object({
    kind: z.literal('gradeCategory'),
    ...envelope,
    subjectId: field.id,
    name: field.name,
    weightPct: field.percent,
  }),
  z.object({
    kind: z.literal('gradeEntry'),
    ...envelope,
    categoryId: field.id,
    title: field.title,
    score: field.score,
    maxScore: field.maxScore,
  }),
]);

export type AnyRecord = z.infer<typeof recordSchema>;
export type Kind = AnyRecord['kind'];
export type RecordOf<K extends Kind> = Extract<AnyRecord, { kind: K }>;
export type Preferences = z.infer<typeof preferencesSchema>;

/** A record before the store has stamped it. */
export type Draft<K extends Kind = Kind> = K extends Kind
  ? Omit<RecordOf<K>, 'updatedAt' | 'deleted'> & { deleted?: boolean }
  : never;

export const keyOf = ({ kind, id }: { kind: string; id: string }): string => `${kind}:${id}`;
