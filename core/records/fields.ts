import { z } from 'zod';
import { LIMITS } from '../limits';
import { Zone } from '../time/zone';

// Each input's rule, declared once for the forms, the device store, the server and the commands.

const LAST_INSTANT = Date.UTC(2200, 0, 1) / 60_000;

/** PostgreSQL cannot store NUL or half of a surrogate pair, and no keyboard types them. */
const STORABLE = /^[^\0\uD800-\uDFFF]*$/u;
const text = (longest: number): z.ZodString => z.string().max(longest).regex(STORABLE);

export const field = {
  id: z.string().regex(/^[\w.@+-]{1,80}$/),
  instant: z.int().min(0).max(LAST_INSTANT),
  day: z.iso.date(),
  clockTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  weekday: z.int().min(0).max(6),
  timeZone: z.string().max(64).refine(Zone.exists, 'Not a time zone'),
  title: text(LIMITS.titleLength).min(1),
  name: text(LIMITS.nameLength).min(1),
  optionalTitle: text(LIMITS.titleLength),
  displayName: text(LIMITS.nameLength),
  color: z.string().regex(/^#[0-9a-f]{6}$/),
  difficulty: z.int().min(1).max(5),
  paceFactor: z.number().min(LIMITS.fastestPace).max(LIMITS.slowestPace),
  percent: z.number().min(0).max(100),
  estMin: z.int().min(LIMITS.shortestStepMin).max(LIMITS.longestStepMin),
  /** Long enough for the longest step at the slowest pace in the hardest subject. */
  minutes: z.int().min(1).max(2000),
  timedMin: z.int().min(0).max(2000),
  dailyCapMin: z.int().min(LIMITS.lowestCapMin).max(LIMITS.highestCapMin),
  focusMin: z.int().min(15).max(50),
  breakMin: z.int().min(3).max(15),
  credits: z.number().min(0).max(100),
  score: z.number().min(0).max(100_000),
  maxScore: z.number().positive().max(100_000),
  templateId: z.enum(['essay', 'problem-set', 'test-prep', 'project']),
};

export const timeRangeSchema = z.object({ start: field.clockTime, end: field.clockTime });

export const studyWindowsSchema = z.partialRecord(
  z.enum(['0', '1', '2', '3', '4', '5', '6']),
  z.array(timeRangeSchema).max(LIMITS.windowsPerDay),
);

export type TemplateId = z.infer<typeof field.templateId>;
