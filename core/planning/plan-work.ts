import { Draft } from './draft';
import { shortenEarlyStarts } from './early-starts';
import { hasChanged, isShort, type Job, startsEarly } from './jobs';
import { planShortWork } from './make-room';
import { putBack } from './put-back';
import { Bounds } from './search/bounds';
import { Budget } from './search/budget';
import { keepWhatIsLegal } from './still-legal';
import { spreadSweptWork, startOnMarks } from './tidy';
import type { Plan, PlanInput } from './types';

const isTroubled = (job: Job): boolean => isShort(job) || startsEarly(job);

/** The plan for the student's work. Pure: it reads no clock, device zone or random source. */
export function planWork(input: PlanInput): Plan {
  const draft = new Draft(input);
  const bounds = new Bounds(draft);
  keepWhatIsLegal(draft);
  startOnMarks(draft);

  // Each round gains on aims 1 to 3 or is the last. The last tries all that planning the result
  // again would try, so a settled plan never changes.
  const searched = new Set<Job>();
  let newlyTroubled: Job[] = [];
  while (draft.jobs.some(isTroubled)) {
    const round = { draft, bounds, budget: new Budget(draft.jobs.length, new Set(newlyTroubled)) };
    const added = planShortWork(round);
    const later = shortenEarlyStarts(round);
    if (!added && !later) break;
    putBack(draft);
    spreadSweptWork(draft);
    startOnMarks(draft);

    for (const job of newlyTroubled) searched.add(job);
    newlyTroubled = draft.jobs.filter(
      (job) => isTroubled(job) && !searched.has(job) && (job.planned === 0 || hasChanged(job)),
    );
  }
  return draft.toPlan();
}
