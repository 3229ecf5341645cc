import { endOf } from '../planning/spans';
import type { PlanAssignment } from '../planning/types';
import { type Folder, liveRecord, liveRecords } from '../records/ledger';
import type { RecordOf } from '../records/schema';
import type { Instant, Zone } from '../time/zone';
import { remember } from './remember';
import { readStep, type Step } from './step-view';
import type { Subject } from './subjects';

export interface Assignment extends PlanAssignment {
  title: string;
  subject: Subject;
  steps: readonly Step[];
  /** Marked done, or every step is. */
  finished: boolean;
  /** When work on it was last ticked off, or 0. */
  lastWorkedAt: Instant;
  basis: string;
  records: { assignment: RecordOf<'assignment'>; completion: RecordOf<'completion'> | undefined };
}

export const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

/** A short fingerprint of what lays an assignment out afresh: its due time, weight and steps. */
function basisOf(assignment: RecordOf<'assignment'>, steps: readonly RecordOf<'step'>[]): string {
  const facts = [assignment.dueAt, assignment.gradeWeightPct, steps.map((s) => [s.id, s.estMin])];
  let hash = 0;
  for (const character of facts.join())
    hash = (Math.imul(hash, 131) + character.charCodeAt(0)) >>> 0;
  return hash.toString(36);
}

export const readAssignment = remember(
  (folder: Folder, record: RecordOf<'assignment'>, subject: Subject, zone: Zone): Assignment => {
    const stepRecords = liveRecords(folder, 'step').sort((a, b) => a.order - b.order || byId(a, b));
    const completion = liveRecord(folder, 'completion', record.id);
    const ticks = liveRecords(folder, 'tick').sort(
      (a, b) => a.updatedAt - b.updatedAt || byId(a, b),
    );
    const basis = basisOf(record, stepRecords);
    const context = {
      folder,
      effort: subject,
      zone,
      basis,
      markedDone: completion !== undefined,
      ticks,
      sessions: liveRecords(folder, 'session'),
    };
    const steps = stepRecords.map((step) => readStep(step, context));
    return {
      id: record.id,
      title: record.title,
      dueAt: record.dueAt,
      gradeWeightPct: record.gradeWeightPct,
      bufferReleased: liveRecord(folder, 'bufferRelease', record.id) !== undefined,
      difficulty: subject.difficulty,
      paceFactor: subject.paceFactor,
      subject,
      steps,
      finished: context.markedDone || (steps.length > 0 && steps.every((step) => step.finished)),
      lastWorkedAt: Math.max(completion?.at ?? 0, ...ticks.map(endOf)),
      basis,
      records: { assignment: record, completion },
    };
  },
);
