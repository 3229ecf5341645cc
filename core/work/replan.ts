import { planWork } from '../planning/plan-work';
import { byStart, endOf } from '../planning/spans';
import type { Sitting } from '../planning/types';
import { type Folder, heldVersion, type Ledger } from '../records/ledger';
import { stampAfter } from '../records/merge';
import type { Draft, RecordOf } from '../records/schema';
import type { Instant, Zone } from '../time/zone';
import { remember } from './remember';
import { planInputOf, readSchoolwork } from './schoolwork';
import { type KeyedSitting, type Miss, sittingKey, type Step } from './step-view';

const newestEditIn = remember((folder: Folder): number => {
  let newest = 0;
  for (const { kind, updatedAt } of folder.values()) {
    if (kind !== 'placement' && updatedAt > newest) newest = updatedAt;
  }
  return newest;
});

const sameSittings = (a: readonly Sitting[], b: readonly Sitting[]): boolean =>
  a.length === b.length &&
  a.every(({ start, minutes }, index) => start === b[index]?.start && minutes === b[index].minutes);

/** The step's new placement, or nothing if the stored one says the same. */
function placementFor(
  step: Step,
  basis: string,
  planned: readonly Sitting[],
  missed: readonly Miss[],
  zone: Zone,
): Draft<'placement'> | undefined {
  const { sittings = [], misses = [], basis: storedBasis } = step.records.placement ?? {};
  const isTicked = ({ key }: { key: string }): boolean => step.done.some(({ id }) => id === key);
  const stored = sittings.filter((sitting) => !isTicked(sitting));
  const upToDate = sameSittings(stored, planned) && (planned.length === 0 || storedBasis === basis);
  if (upToDate && missed.length === 0) return undefined;
  const staying = step.shown.filter((shown) => planned.some(({ start }) => start === shown.start));
  const keyed: KeyedSitting[] = [];
  for (const { start, minutes } of planned) {
    const key =
      staying.find((shown) => shown.start === start)?.key ??
      sittingKey(step, zone.dayNumberOf(start), [...staying, ...keyed, ...missed]);
    keyed.push({ key, start, minutes });
  }
  return {
    kind: 'placement',
    id: step.id,
    assignmentId: step.assignmentId,
    basis,
    // Ticked sittings stay listed, so that undoing a tick brings the sitting back where it was.
    sittings: [...sittings.filter(isTicked), ...keyed].sort(byStart),
    misses: [...misses, ...missed],
  };
}

/**
 * Runs the planner and returns the placements that changed.
 *
 * They are stamped with the newest edit that they account for, not with the clock. So the
 * better-informed device's plan wins, and two that know the same things write the same record.
 */
export function replan(ledger: Ledger, now: Instant): RecordOf<'placement'>[] {
  const work = readSchoolwork(ledger);
  const plan = planWork(planInputOf(work, now));
  const midnight = work.zone.midnightOf(now);
  const drafts: Draft<'placement'>[] = [];
  for (const { steps, basis } of work.assignments) {
    for (const step of steps) {
      if (step.finished && step.shown.length === 0) continue;
      const missed = step.shown
        .filter((sitting) => !step.finished && endOf(sitting) <= midnight)
        .map(({ key, start, minutes }) => ({ key, day: work.zone.dayOf(start), minutes }));
      const draft = placementFor(step, basis, plan.get(step.id) ?? [], missed, work.zone);
      if (draft) drafts.push(draft);
    }
  }
  if (drafts.length === 0) return [];
  const newestEdit = Math.max(...[...ledger.values()].map((folder) => newestEditIn(folder)));
  return drafts.map((draft) => ({
    ...draft,
    deleted: false,
    updatedAt: stampAfter(heldVersion(ledger, draft), newestEdit),
  }));
}
