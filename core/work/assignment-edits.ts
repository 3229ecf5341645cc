import { runwayOf } from '../planning/runway';
import type { Draft } from '../records/schema';
import type { Instant } from '../time/zone';
import { removed } from './apply-edit';
import type { Assignment } from './assignment-view';
import { findAssignment, type Schoolwork } from './schoolwork';
import { cancelPutOff, releaseBuffer, unpinStep } from './step-edits';

export type AssignmentDetails = Omit<Draft<'assignment'>, 'kind'> & {
  steps: readonly { id: string; title: string; estMin: number }[];
};

/** Lets go of pins that the new due time or step order has made impossible. */
function unpinOutOfPlace(
  before: Assignment,
  details: AssignmentDetails,
  finishBy: Instant,
): Draft[] {
  let pinnedUntil = 0;
  return details.steps.flatMap(({ id }) => {
    const step = before.steps.find((old) => old.id === id && old.pinned);
    const [first, last] = [step?.planned[0], step?.planned.at(-1)];
    if (!step || !first || !last) return [];
    if (first.start < pinnedUntil || last.start + last.minutes > finishBy) return unpinStep(step);
    pinnedUntil = last.start + last.minutes;
    return [];
  });
}

export function saveAssignment(
  work: Schoolwork,
  details: AssignmentDetails,
  now: Instant,
): Draft[] {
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
  const bufferReleased = before.bufferReleased && !dateMoved;
  const { finishBy } = runwayOf({ ...before, ...details, bufferReleased }, work.zone, now);
  const dropped = before.steps.filter(({ id }) => !steps.some((step) => step.id === id));
  return [
    ...drafts,
    ...dropped.map((step) => removed(step.records.step)),
    ...unpinOutOfPlace(before, details, finishBy),
  ];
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
