import { applyEdit } from '@leeway/core/work/apply-edit';
import { type AssignmentDetails, saveAssignment } from '@leeway/core/work/assignment-edits';
import type { Assignment } from '@leeway/core/work/assignment-view';
import { findAssignment, readSchoolwork, type Schoolwork } from '@leeway/core/work/schoolwork';
import { sideEffectsOf } from '@leeway/core/work/side-effects';
import type { Instant } from '@leeway/core/time/zone';
import { useDeferredValue, useMemo } from 'react';
import type { z } from 'zod';
import type { AssignmentValues } from '@/lib/forms/assignment-form';

export interface PlanPreview {
  assignment: Assignment;
  /** Other assignments that would no longer fit. */
  shortened: Assignment[];
}

/** The plan that saving would give. Titles play no part, so typing one never runs the planner. */
export function usePlanPreview(
  work: Schoolwork,
  schema: z.ZodType<AssignmentDetails, AssignmentValues>,
  values: AssignmentValues,
  now: Instant,
): PlanPreview | undefined {
  const facts = useDeferredValue(
    JSON.stringify(values, (key, value: unknown) => (key === 'title' ? '…' : value)),
  );
  return useMemo(() => {
    const details = schema.safeParse(JSON.parse(facts)).data;
    if (!details) return undefined;
    const after = readSchoolwork(
      applyEdit(work.ledger, saveAssignment(work, details), now, 0).ledger,
    );
    const assignment = findAssignment(after, details.id);
    return (
      assignment && { assignment, shortened: sideEffectsOf(work, after, now, details.id).shortened }
    );
  }, [work, schema, facts, now]);
}
