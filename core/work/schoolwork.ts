import type { Availability, PlanInput } from '../planning/types';
import {
  type Folder,
  folderNamed,
  isAssignmentFolder,
  type Ledger,
  liveRecords,
} from '../records/ledger';
import type { Preferences } from '../records/schema';
import { addDays } from '../time/days';
import { type Instant, Zone } from '../time/zone';
import { type Assignment, byId, readAssignment } from './assignment-view';
import { type Commitment, currentCommitments, readCommitments } from './commitments';
import { readPreferences } from './preferences';
import { remember } from './remember';
import type { Step } from './step-view';
import { readSubjects, type Subject, SUBJECT_NOT_HERE_YET } from './subjects';

/** A student's records joined into what the screens and the planner read. */
export interface Schoolwork {
  ledger: Ledger;
  preferences: Preferences;
  zone: Zone;
  availability: Availability;
  subjects: readonly Subject[];
  commitments: readonly Commitment[];
  /** By due time. */
  assignments: readonly Assignment[];
  active: readonly Assignment[];
}

const assignmentRecordIn = remember((folder: Folder) => liveRecords(folder, 'assignment')[0]);

const availabilityOf = remember(
  (
    { timeZone, studyWindows, dailyCapMin }: Preferences,
    commitments: Commitment[],
  ): Availability => ({
    timeZone,
    studyWindows,
    dailyCapMin,
    commitments,
  }),
);

export const readSchoolwork = remember((ledger: Ledger): Schoolwork => {
  const preferences = readPreferences(folderNamed(ledger, 'preference'));
  const zone = Zone.named(preferences.timeZone);
  const subjects = readSubjects(folderNamed(ledger, 'subject'), folderNamed(ledger, 'pace'));
  const commitments = readCommitments(
    folderNamed(ledger, 'commitment'),
    folderNamed(ledger, 'skip'),
  );
  const assignments: Assignment[] = [];
  ledger.forEach((folder, name) => {
    const record = isAssignmentFolder(name) && assignmentRecordIn(folder);
    if (!record) return;
    const subject = subjects.byId.get(record.subjectId) ?? SUBJECT_NOT_HERE_YET;
    assignments.push(readAssignment(folder, record, subject, zone));
  });
  assignments.sort((a, b) => a.dueAt - b.dueAt || byId(a, b));
  return {
    ledger,
    preferences,
    zone,
    availability: availabilityOf(preferences, commitments),
    subjects: subjects.live,
    commitments,
    assignments,
    active: assignments.filter(({ finished }) => !finished),
  };
});

/** Finished assignments matter to the planner only while today's cap counts their work. */
export function planInputOf(work: Schoolwork, now: Instant): PlanInput {
  const midnight = work.zone.midnightOf(now);
  return {
    ...work.availability,
    commitments: currentCommitments(work.commitments, addDays(work.zone.dayOf(now), -1)),
    now,
    assignments: work.assignments.filter(
      ({ finished, lastWorkedAt }) => !finished || lastWorkedAt > midnight,
    ),
  };
}

export const findAssignment = (work: Schoolwork, id: string): Assignment | undefined =>
  work.assignments.find((assignment) => assignment.id === id);

export function findStep(
  work: Schoolwork,
  stepId: string,
): { assignment: Assignment; step: Step } | undefined {
  for (const assignment of work.assignments) {
    const step = assignment.steps.find(({ id }) => id === stepId);
    if (step) return { assignment, step };
  }
  return undefined;
}
