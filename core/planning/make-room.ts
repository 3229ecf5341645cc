import { MINUTES_PER_DAY } from '../time/days';
import { fitInGaps } from './gaps';
import { isShort, type Job, layoutOf } from './jobs';
import { givesWay } from './priority';
import type { Depth } from './search/budget';
import { neighboursOf, shuffleFor } from './search/neighbours';
import { rearrange } from './search/rearrange';
import type { Round } from './search/round';
import { BLOCK_MIN } from './splitting';
import { type Goal, goalFor } from './step-order';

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
    for (let part = BLOCK_MIN; splits && part <= owed - BLOCK_MIN; part += BLOCK_MIN) {
      stops.push(offset + part);
    }
    stops.push((offset += owed));
  }
  return stops.filter((stop) => stop > job.planned && stop < job.owed);
}

/** Gets the job's first `minutes` planned, in the least disturbing way that works. */
function claim(round: Round, job: Job, minutes: number): boolean {
  const { draft, bounds } = round;
  const afresh = goalFor(job, minutes, draft.earliestFor(job));
  const adding = job.planned > 0 ? goalFor(job, minutes, afresh.earliest, layoutOf(job)) : afresh;
  if (fitInGaps(draft, adding)) return true;

  if (!bounds.leavesRoom(job, minutes, (other) => givesWay(other, job, minutes))) return false;
  const latestStart = bounds.latestStart(job, minutes);
  if (latestStart === undefined) return false;
  const early = goalFor(job, minutes, Math.min(latestStart, afresh.earliest));

  if (bounds.leavesRoom(job, minutes)) {
    if (adding !== afresh && fitInGaps(draft, afresh)) return true;
    if (minutes === job.owed && latestStart >= afresh.earliest) {
      if (shuffleFor(round, afresh, bounds.isOverloaded(job) ? 'slight' : 'quick')) return true;
    }
    if (fitInGaps(draft, goalFor(job, minutes, draft.now)) || pushBack(round, early, false))
      return true;
  }
  return pushBack(round, early, true);
}

/** Searches with every job nearby free to start early. If it `evicts`, lesser ones give way. */
function pushBack(round: Round, goal: Goal, evicts: boolean): boolean {
  const { draft, budget } = round;
  const yields = (other: Job): boolean => givesWay(other, goal.job, goal.minutes);
  for (const days of PUSH_DAYS) {
    if (budget.isSpent) break;
    const earliest = Math.max(draft.now, goal.earliest - days * MINUTES_PER_DAY);
    const others = neighboursOf(round, goal.job, days);
    const canEvict = others.some(yields);
    if (canEvict || !evicts) {
      const goals = others.map((other) => {
        const minutes = evicts && yields(other) ? 0 : other.planned;
        return goalFor(other, minutes, Math.min(earliest, draft.earliestFor(other)));
      });
      const depth = depthFor(round, goal, evicts || !canEvict);
      if (rearrange(draft, [{ ...goal, earliest }, ...goals], budget, depth)) return true;
    }
    if (earliest === draft.now) break;
  }
  return false;
}

/** A long search is for a plan that may hold all the work, or a job's last chance to be whole. */
function depthFor({ bounds }: Round, { job, minutes }: Goal, lastChance: boolean): Depth {
  if (minutes < job.owed) return 'slight';
  if (!bounds.isOverloaded(job)) return 'deep';
  if (!lastChance) return 'slight';
  return job.heavy ? 'deep' : 'modest';
}
