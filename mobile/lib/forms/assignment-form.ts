import { LIMITS } from '@leeway/core/limits';
import { scaleToTotal, templateSteps } from '@leeway/core/planning/templates';
import { field, type TemplateId } from '@leeway/core/records/fields';
import type { ClockTime, Day } from '@leeway/core/time/days';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { AssignmentDetails } from '@leeway/core/work/assignment-edits';
import type { Assignment } from '@leeway/core/work/assignment-view';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { t } from 'i18next';
import { z } from 'zod';
import { newId } from '@/lib/new-id';
import {
  pickedDay,
  pickedTime,
  readMinutes,
  typedAs,
  typedMinutes,
  typedText,
  typedWeight,
} from './typed-input';

export interface StepValues {
  id: string;
  title: string;
  estMin: string;
}

export interface AssignmentValues {
  id: string;
  source: 'manual' | 'scan';
  title: string;
  subjectId: string;
  dueDay: Day;
  dueTime: ClockTime;
  gradeWeightPct: string;
  templateId: TemplateId;
  total: string;
  steps: StepValues[];
}

/** Most work is handed in during the school day, and a plan that ends early is the safe mistake. */
const USUAL_DUE_TIME = '09:00';

const minutesOf = (steps: readonly StepValues[]): number[] =>
  steps.map(({ estMin }) => readMinutes(estMin) ?? 0);

/** New steps, with the total that they add up to. */
export const withSteps = (steps: StepValues[]): Pick<AssignmentValues, 'steps' | 'total'> => ({
  steps,
  total: String(minutesOf(steps).reduce((sum, minutes) => sum + minutes, 0)),
});

export const withTemplate = (
  templateId: TemplateId,
): Pick<AssignmentValues, 'templateId' | 'steps' | 'total'> => ({
  templateId,
  ...withSteps(
    templateSteps(templateId).map(({ name, estMin }) => ({
      id: newId(),
      title: t(`templateStep.${name}`),
      estMin: String(estMin),
    })),
  ),
});

/** Whether the student has renamed, added, removed or reordered the template's steps. */
export const hasOwnSteps = ({ steps, templateId }: AssignmentValues): boolean =>
  steps.map(({ title }) => title).join() !==
  withTemplate(templateId)
    .steps.map(({ title }) => title)
    .join();

const totalRule = (stepCount: number): z.ZodNumber =>
  z
    .int()
    .min(stepCount * LIMITS.shortestStepMin)
    .max(stepCount * LIMITS.longestStepMin);

/** Scales `shape`, the steps as they were before the total was touched, so typing cannot skew them. */
export function withTotal(total: string, shape: readonly StepValues[]): Partial<AssignmentValues> {
  const totalMin = totalRule(shape.length).safeParse(readMinutes(total)).data;
  if (!totalMin) return { total };
  const parts = scaleToTotal(
    minutesOf(shape).map((minutes) => Math.max(1, minutes)),
    totalMin,
  );
  return { total, steps: shape.map((step, index) => ({ ...step, estMin: String(parts[index]) })) };
}

export const blankStep = (): StepValues => ({ id: newId(), title: '', estMin: '30' });

export const blankAssignment = ({ subjects }: Pick<Schoolwork, 'subjects'>): AssignmentValues => ({
  id: newId(),
  source: 'manual',
  title: '',
  subjectId: (subjects.length === 1 && subjects[0]?.id) || '',
  dueDay: '',
  dueTime: USUAL_DUE_TIME,
  gradeWeightPct: '',
  ...withTemplate('problem-set'),
});

export const assignmentValues = ({ records, steps }: Assignment, zone: Zone): AssignmentValues => ({
  ...records.assignment,
  dueDay: zone.dayOf(records.assignment.dueAt),
  dueTime: zone.timeOf(records.assignment.dueAt),
  gradeWeightPct: String(records.assignment.gradeWeightPct || ''),
  ...withSteps(steps.map(({ id, title, estMin }) => ({ id, title, estMin: String(estMin) }))),
});

/** `keptDueAt` is the due time being edited, which may stay in the past. */
export function assignmentSchema(
  zone: Zone,
  now: Instant,
  keptDueAt?: Instant,
): z.ZodType<AssignmentDetails, AssignmentValues> {
  const today = zone.dayOf(now);
  const lastDay = `${Number(today.slice(0, 4)) + LIMITS.yearsAhead}${today.slice(4)}`;
  const due = z
    .object({ dueDay: pickedDay, dueTime: pickedTime })
    .transform(({ dueDay, dueTime }, context) => {
      const dueAt = zone.at(dueDay, dueTime);
      const refuse = (message: string): void =>
        context.addIssue({ code: 'custom', path: ['dueDay'], message });
      if (dueAt <= now && dueAt !== keptDueAt) refuse(t('editor.duePast'));
      if (dueDay > lastDay) refuse(t('editor.dueTooFar', { count: LIMITS.yearsAhead }));
      return { dueAt };
    });
  const work = z
    .object({
      total: z.string(),
      steps: z
        .array(
          z.object({
            id: z.string(),
            title: typedText(field.title, () => t('editor.stepTitleEmpty')),
            estMin: typedMinutes(field.estMin),
          }),
        )
        .min(1, t('editor.noSteps')),
    })
    .transform(({ total, steps }, context) => {
      const message = typedMinutes(totalRule(steps.length)).safeParse(total).error?.issues[0]
        ?.message;
      if (message) context.addIssue({ code: 'custom', path: ['total'], message });
      return { steps };
    });
  const about = z.object({
    id: z.string(),
    source: z.enum(['manual', 'scan']),
    title: typedText(field.title, () => t('editor.titleEmpty')),
    subjectId: typedAs(field.id, () => t('editor.subjectEmpty')),
    gradeWeightPct: typedWeight,
    templateId: field.templateId,
  });
  return about.and(due).and(work);
}
