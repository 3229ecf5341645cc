import { MINUTES_PER_DAY } from '../time/days';
import type { Instant } from '../time/zone';
import { fitInGaps } from './gaps';
import { isShort, type Job, layoutOf } from './jobs';
import { givesWay } from './priority';
import { neighboursOf, shuffleFor } from './search/neighbours';
import { rearrange } from './search/rearrange';
import type { Round } from './search/round';
import { BLOCK_MIN } from './splitting';
import { goalFor } from './step-order';

/** How far work may be pushed back to make room: a little way first, then a long one. */
const PUSH_DAYS = [14, 90];

/** Aims 1 and 2: plans all of the work that it can, in order of priority. True if any was added. */
export function planShortWork(round: Round): boolean {
  let added = false;
  for (const heavy of [true, false]) {
    const jobs = round.draft.jobs.filter((job) => job.heavy === heavy);
    for (const job of jobs) if (isShort(job) && claim(round, job, job.owed)) added = true;
    for (const job of jobs) if (isShort(job) && claimFirstSteps(round, job)) added = true;
  }
  return added;
}

/** A job that cannot be whole gets its first steps, and the blocks that fit of the next. */
function claimFirstSteps(round: Round, job: Job): boolean {
  const stops = stoppingPoints(job);
  let reached = -1;
  // The first try is the smallest gain, so that a job with nothing to gain costs one try.
  for (let past = stops.length, next = 0; reached + 1 < past; next = (reached + past) >> 1) {
    if (claim(round, job, stops[next]!)) reached = next;
    else past = next;
  }
  return reached >= 0;
}

/** The amounts, over what it has and short of the whole, at which a job's plan can break off. */
function stoppingPoints(job: Job): number[] {
  const stops: number[] = [];
  let offset = 0;
  for (const { owed, splits } of job.steps) {
    for (let part = BLOCK_MIN; splits && part <= owed - BLOCK_MIN; part += BLOCK_MIN)
      stops.push(offset + part);
    stops.push((offset += owed));
  }
  return stops.filter((stop) => stop > job.planned && stop < job.owed);
}

/** Gets the job's first `minutes` planned, in the least disturbing way that works. */
function claim(round: Round, job: Job, minutes: number): boolean {
  const { draft, bounds } = round;
  const held = job.planned > 0 ? layoutOf(job) : undefined;
  const usual = goalFor(job, minutes, draft.earliestFor(job));
  if (fitInGaps(draft, held ? goalFor(job, minutes, usual.earliest, held) : usual)) return true;

  const yields = (other: Job): boolean => other.planned === 0 || givesWay(other, job, minutes);
  if (!bounds.leavesRoom(job, minutes, (other) => (yields(other) ? 0 : other.planned)))
    return false;
  const latestStart = bounds.latestStart(job, minutes);
  if (latestStart === undefined) return false;
  const from = Math.min(latestStart, usual.earliest);

  const couldAllStay = bounds.leavesRoom(job, minutes, (other) => other.planned);
  const mayFitRunway = minutes === job.owed && latestStart >= usual.earliest;
  return (
    (couldAllStay &&
      ((held && fitInGaps(draft, usual)) ||
        (mayFitRunway && shuffleFor(round, usual, bounds.isOverloaded(job) ? 'slight' : 'quick')) ||
        fitInGaps(draft, goalFor(job, minutes, draft.now)) ||
        pushBack(round, job, minutes, from))) ||
    pushBack(round, job, minutes, from, yields)
  );
}

/** Searches with the job and its neighbours free to start early, and without those that yield. */
function pushBack(
  round: Round,
  job: Job,
  minutes: number,
  start: Instant,
  yields?: (other: Job) => boolean,
): boolean {
  const { draft, bounds, budget } = round;
  if (budget.isSpent) return false;
  const depth =
    minutes < job.owed ? 'slight' : job.heavy || !bounds.isOverloaded(job) ? 'deep' : 'modest';
  for (const days of PUSH_DAYS) {
    const from = Math.max(draft.now, start - days * MINUTES_PER_DAY);
    const others = neighboursOf(round, job, days);
    if (!yields || others.some(yields)) {
      const goals = others.map((other) =>
        goalFor(
          other,
          yields?.(other) ? 0 : other.planned,
          Math.min(from, draft.earliestFor(other)),
        ),
      );
      if (rearrange(draft, [goalFor(job, minutes, from), ...goals], budget, depth)) return true;
    }
    if (from === draft.now) break;
  }
  return false;
}
