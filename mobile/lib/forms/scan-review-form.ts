import type { SyllabusItem } from '@leeway/core/api/contract';
import { field } from '@leeway/core/records/fields';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { AssignmentDetails } from '@leeway/core/work/assignment-edits';
import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { t } from 'i18next';
import { z } from 'zod';
import {
  assignmentSchema,
  type AssignmentValues,
  blankAssignment,
  withTemplate,
} from './assignment-form';
import { typedAs } from './typed-input';

export interface FoundItem extends AssignmentValues {
  wanted: boolean;
  /** Why it started unticked. */
  caution?: 'past' | 'imported';
}

export interface ScanReviewValues {
  subjectId: string;
  items: FoundItem[];
}

export function scanReviewValues(
  found: readonly SyllabusItem[],
  work: Schoolwork,
  now: Instant,
): ScanReviewValues {
  const { zone } = work;
  const nameOf = (title: string, day: string): string => `${day} ${title.toLowerCase()}`;
  const known = new Set(
    work.assignments.map(({ title, dueAt }) => nameOf(title, zone.dayOf(dueAt))),
  );
  const items = found.map(({ title, dueDate, weightPct, templateId }): FoundItem => {
    const blank = blankAssignment(work);
    const past = dueDate < zone.dayOf(now);
    const caution = known.has(nameOf(title, dueDate)) ? 'imported' : past ? 'past' : undefined;
    return {
      ...blank,
      ...withTemplate(templateId),
      source: 'scan',
      title,
      dueDay: dueDate,
      dueTime: dueDate === zone.dayOf(now) ? '23:59' : blank.dueTime,
      gradeWeightPct: String(weightPct ?? ''),
      wanted: !caution,
      caution,
    };
  });
  return { subjectId: blankAssignment(work).subjectId, items };
}

/** Ticked items follow the assignment editor's own rules. The others are not checked. */
export function scanReviewSchema(
  zone: Zone,
  now: Instant,
): z.ZodType<AssignmentDetails[], ScanReviewValues> {
  const assignment = assignmentSchema(zone, now);
  return z
    .object({
      subjectId: typedAs(field.id, () => t('editor.subjectEmpty')),
      items: z.array(z.custom<FoundItem>()),
    })
    .transform(({ subjectId, items }, context) =>
      items.flatMap((item, index) => {
        if (!item.wanted) return [];
        const result = assignment.safeParse({ ...item, subjectId });
        for (const { path, message } of result.error?.issues ?? []) {
          context.addIssue({ code: 'custom', path: ['items', index, ...path], message });
        }
        return result.data ?? [];
      }),
    );
}
