import { fromDayNumber } from '../time/days';
import type { Instant } from '../time/zone';
import { freeTimeBetween, Timetable } from './availability';
import { Draft } from './draft';
import { layoutOf } from './jobs';
import { latestFit } from './latest-fit';
import { holdsPin } from './pins';
import { runwayOf } from './runway';
import { clipSpans, endOf, mergeSpans } from './spans';
import { eveningsOf, shareOut } from './spread';
import { goalFor, tasksOf } from './step-order';
import { keepWhatIsLegal } from './still-legal';
import { MARK_MIN } from './tidy';
import type { Deadline, Obstacle, PlanInput, Reason, Sitting, Span } from './types';

/** Why a step of the settled plan stands where it does. For a split step, why it ends there. */
export function explainStep(input: PlanInput, stepId: string): Reason {
  const assignment = input.assignments.find(({ steps }) => steps.some(({ id }) => id === stepId));
  const [step, ...laterSteps] =
    assignment?.steps.slice(assignment.steps.findIndex(({ id }) => id === stepId)) ?? [];
  const sitting = step?.planned.at(-1);
  if (!assignment || !step || !sitting) return { kind: 'unscheduled' };

  const draft = new Draft(input);
  const { zone } = draft.board;
  const runway = runwayOf(assignment, zone, input.now);
  if (holdsPin(step, zone.midnightOf(input.now))) return { kind: 'pinned' };
  if (step.notBefore !== undefined && step.notBefore > input.now) return { kind: 'put-off' };
  if (step.planned.some(({ start }) => start < runway.from)) return { kind: 'before-runway' };

  keepWhatIsLegal(draft);
  const next = laterSteps.find(({ planned }) => planned.length > 0);
  const nextStart = next?.planned[0]?.start ?? Infinity;
  const deadlines: [Deadline, Instant][] = [
    next && nextStart <= runway.finishBy
      ? [{ kind: 'next-step', stepId: next.id }, nextStart]
      : [{ kind: runway.keepsBuffer ? 'buffer-day' : 'due' }, runway.finishBy],
    [{ kind: 'share-of-runway' }, endOfShare(draft, assignment.id, stepId)],
  ];

  if (sitting.start >= input.now) draft.board.release(sitting);
  for (const [before, deadline] of deadlines) {
    if (deadline < endOf(sitting) || fitsLater(draft, sitting, deadline)) continue;
    const obstacle = obstacleAfter(input, sitting, deadline);
    return { kind: 'latest-free', before, ...(obstacle && { obstacle }) };
  }
  return { kind: 'kept' };
}

/** Where the step's share of the runway ends, with the work spread from the day that it starts. */
function endOfShare(draft: Draft, assignmentId: string, stepId: string): Instant {
  const job = draft.jobs.find(({ id }) => id === assignmentId);
  if (!job || job.planned === 0) return -Infinity;
  const { startsAt } = job;
  const layout = layoutOf(job);
  const goal = goalFor(job, job.planned, draft.earliestFor(job));
  draft.lift(job);
  const evenings = eveningsOf(draft.board, goal);
  draft.place(job, layout);
  const unused = evenings.filter((end) => end <= startsAt).length;
  const portions = shareOut(goal, tasksOf(goal), evenings, unused);
  const own = portions.filter(({ task }) => job.steps[task.stepIndex]?.source.id === stepId);
  return own.at(-1)?.deadline ?? -Infinity;
}

function fitsLater({ board }: Draft, { start, minutes }: Sitting, until: Instant): boolean {
  const task = { stepIndex: 0, offset: 0, minutes, splits: false, from: start + MARK_MIN, until };
  return latestFit(board, [{ task, minutes, deadline: until }]) !== null;
}

/** What stood in the way on the last day between the sitting and its deadline. */
function obstacleAfter(
  input: PlanInput,
  sitting: Sitting,
  deadline: Instant,
): Obstacle | undefined {
  const timetable = new Timetable(input);
  const { zone } = timetable;
  const isLongEnough = ({ start, end }: Span): boolean => end - start >= sitting.minutes;

  for (
    let number = zone.dayNumberOf(deadline - 1);
    number > zone.dayNumberOf(endOf(sitting) - 1);
    number -= 1
  ) {
    const day = fromDayNumber(number);
    const from = zone.instantAt(number, 0);
    const midnight = zone.instantAt(number + 1, 0);
    const to = Math.min(deadline, midnight);
    if (freeTimeBetween(input, from, to).some(isLongEnough)) return { kind: 'full', day };

    const days = [number - 1, number];
    const allDay = clipSpans(
      mergeSpans(days.flatMap((near) => timetable.windowsOn(near))),
      from,
      midnight,
    );
    if (allDay.length === 0) return { kind: 'no-window', day };
    const windows = clipSpans(allDay, from, to).filter(isLongEnough);
    const taken = ({ start, end }: Span): number =>
      clipSpans(windows, start, end).reduce((sum, span) => sum + span.end - span.start, 0);
    const [busiest] = days
      .flatMap((near) => timetable.commitmentsOn(near))
      .sort((a, b) => taken(b) - taken(a));
    if (busiest && taken(busiest) > 0)
      return { kind: 'commitment', day, commitmentId: busiest.commitmentId };
  }
  return undefined;
}
