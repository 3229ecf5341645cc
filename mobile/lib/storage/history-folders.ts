import { assignmentFolderName, isAssignmentFolder } from '@leeway/core/records/ledger';
import { MINUTES_PER_DAY } from '@leeway/core/time/days';
import type { Instant } from '@leeway/core/time/zone';
import type { Schoolwork } from '@leeway/core/work/schoolwork';

const RECENT_MIN = 7 * MINUTES_PER_DAY;

/** The folders that neither Today nor the planner needs: scores, and work finished a while ago. */
export function historyFolders({ ledger, assignments }: Schoolwork, now: Instant): string[] {
  const current = new Set(
    assignments
      .filter(({ finished, lastWorkedAt }) => !finished || lastWorkedAt > now - RECENT_MIN)
      .map(({ id }) => assignmentFolderName(id)),
  );
  return [...ledger.keys()].filter(
    (name) => name === 'gradeEntry' || (isAssignmentFolder(name) && !current.has(name)),
  );
}
