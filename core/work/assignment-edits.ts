import type { Draft } from '../records/schema';
import type { Instant } from '../time/zone';
import { removed } from './apply-edit';
import type { Assignment } from './assignment-view';
import { findAssignment, type Schoolwork } from './schoolwork';
import { cancelPutOff, releaseBuffer } from './step-edits';

export type AssignmentDetails = Omit<Draft<'assignment'>, 'kind'> & {
  steps: readonly { id: string; title: string; estMin: number }[];
};

export function saveAssignment(work: Schoolwork, details: AssignmentDetails): Draft[] {
  const { steps, ...assignment } = details;
  const drafts: Draft[] = [
    { kind: 'assignment', ...assignment },
    ...steps.map((step, order): Draft => ({
      kind: 'step',
      assignmentId: details.id,
      order,
      ...step,
    })),
  ];
  const before = findAssignment(work, details.id);
  if (!before) return drafts;

  // A released buffer day and "Not tonight" were answers to the old date.
  const dateMoved = before.dueAt !== details.dueAt;
  if (dateMoved && before.bufferReleased) drafts.push(removed(releaseBuffer(details.id)));
  if (dateMoved) drafts.push(...before.steps.flatMap(cancelPutOff));
  const { completion } = before.records;
  const grew = steps.some(({ id }) => !before.steps.some((step) => step.id === id));
  if (completion && grew) drafts.push(removed(completion));
  const dropped = before.steps.filter(({ id }) => !steps.some((step) => step.id === id));
  return [...drafts, ...dropped.map((step) => removed(step.records.step))];
}

export const markDone = ({ id }: Assignment, now: Instant): Draft[] => [
  { kind: 'completion', id, assignmentId: id, at: now },
];

/** Takes back "mark done", or else the tick that finished the work. */
export function reopenAssignment({ records, steps }: Assignment): Draft[] {
  if (records.completion) return [removed(records.completion)];
  const [lastTick] = steps.flatMap(({ done }) => done).sort((a, b) => b.updatedAt - a.updatedAt);
  return lastTick ? [removed(lastTick)] : [];
}

/** Its other records stay: Undo needs them, and the streak keeps the days that were worked. */
export const removeAssignment = ({ records }: Assignment): Draft[] => [removed(records.assignment)];
