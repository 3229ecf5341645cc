import type { Draft } from './draft';
import { minutesIn } from './effective-minutes';
import { fitInGaps } from './gaps';
import { isShort, type Job, type JobStep, layoutOf, type Layout } from './jobs';
import { byStart, endOf } from './spans';
import { BLOCK_MIN, isLegalSitting, longestSitting } from './splitting';
import { goalFor, tasksOf } from './step-order';
import type { Sitting } from './types';

/** Aim 4: starts the draft from every sitting of the current plan that is still legal. */
export function keepWhatIsLegal(draft: Draft): void {
  const jobs = draft.jobs.filter((job) => job.steps.some((step) => step.source.planned.length > 0));
  const faults = jobs.map((job) => keepUpToFault(draft, job));
  const broken = faults.includes('clash') ? jobs : jobs.filter((_, index) => faults[index]);
  keepWithoutClashes(draft, broken);
  for (const job of broken) if (isShort(job)) resizeInPlace(draft, job);
  for (const job of jobs) job.kept = layoutOf(job);
  for (const job of jobs) if (isShort(job)) closeHoles(draft, job);
}

/** The usual case, in one pass: all of the job's coming sittings stay, and there is no fault. */
function keepUpToFault(draft: Draft, job: Job): 'illegal' | 'clash' | undefined {
  const { board, bareBoard, now } = draft;
  const layout: (readonly Sitting[])[] = [];
  let fault: 'illegal' | 'clash' | undefined;
  let after = now;
  for (let index = 0; index < job.steps.length && !fault; index += 1) {
    const step = job.steps[index]!;
    const { planned } = step.source;
    let first = 0;
    while (first < planned.length && planned[first]!.start < now) first += 1;
    let past = first;
    for (let left = step.owed; past < planned.length && !fault;) {
      const sitting = planned[past]!;
      if (sitting.start < after || !suits(step, sitting, left)) fault = 'illegal';
      else if (!board.fits(sitting)) fault = bareBoard.fits(sitting) ? 'clash' : 'illegal';
      else {
        board.take(sitting);
        past += 1;
        left -= sitting.minutes;
        after = endOf(sitting);
      }
    }
    layout.push(past - first === planned.length ? planned : planned.slice(first, past));
  }
  draft.record(job, layout);
  return fault;
}

const suits = (step: JobStep, { start, minutes }: Sitting, left: number): boolean =>
  start >= step.from && start + minutes <= step.until && isLegalSitting(left, step.splits, minutes);

interface Claim {
  step: JobStep;
  sitting: Sitting;
}

/** Where sittings clash, the short ones stay: that leaves the fewest to move. */
function keepWithoutClashes(draft: Draft, jobs: readonly Job[]): void {
  for (const job of jobs) draft.lift(job);
  const claims = jobs.flatMap((job) => longestInOrder(claimsOf(draft, job)));
  const staying = new Map<JobStep, Sitting[]>();
  for (const { step, sitting } of claims.sort((a, b) => a.sitting.minutes - b.sitting.minutes)) {
    const others = staying.get(step) ?? [];
    if (!suits(step, sitting, step.owed - minutesIn(others)) || !draft.board.fits(sitting))
      continue;
    draft.board.take(sitting);
    staying.set(step, [...others, sitting].sort(byStart));
  }
  for (const job of jobs)
    draft.record(
      job,
      job.steps.map((step) => staying.get(step) ?? []),
    );
}

const claimsOf = (draft: Draft, job: Job): Claim[] =>
  job.steps.flatMap((step) =>
    step.source.planned
      .filter((sitting) => suits(step, sitting, step.owed) && draft.bareBoard.fits(sitting))
      .sort(byStart)
      .map((sitting) => ({ step, sitting })),
  );

/** The most claims that follow one another in time as they do in step order. */
function longestInOrder(claims: readonly Claim[]): Claim[] {
  interface Run {
    claim: Claim;
    before?: Run;
  }
  // For each length, the run of that length that ends first.
  const runs: Run[] = [];
  for (const claim of claims) {
    let length = runs.length;
    while (length > 0 && endOf(runs[length - 1]!.claim.sitting) > claim.sitting.start) length -= 1;
    const rival = runs[length];
    if (rival && endOf(rival.claim.sitting) <= endOf(claim.sitting)) continue;
    runs[length] = { claim, before: runs[length - 1] };
  }
  const longest: Claim[] = [];
  for (let run = runs.at(-1); run; run = run.before) longest.push(run.claim);
  return longest.reverse();
}

/** A sitting whose step has grown or shrunk keeps its start, or else its end. */
function resizeInPlace(draft: Draft, job: Job): void {
  job.steps.forEach((step, index) => {
    for (const old of step.source.planned) {
      if (step.sittings.includes(old) || old.start < draft.now) continue;
      const held: Layout = layoutOf(job);
      const tasks = tasksOf({ job, minutes: job.owed, earliest: draft.now, held });
      const task = tasks.find(({ stepIndex }) => stepIndex === index);
      if (!task || isLegalSitting(task.minutes, step.splits, old.minutes)) continue;
      const longest = step.splits ? old.minutes + BLOCK_MIN - 1 : task.minutes;
      const minutes = longestSitting(task.minutes, step.splits, longest);
      const resized = [old.start, endOf(old) - minutes]
        .map((start) => ({ start, minutes }))
        .find((one) => one.start >= task.from && endOf(one) <= task.until && draft.board.fits(one));
      if (!resized || minutes === 0) continue;
      draft.place(
        job,
        held.map((sittings, at) =>
          at === index ? [...sittings, resized].sort(byStart) : sittings,
        ),
      );
    }
  });
}

/** A step cannot be planned while an earlier one is not: fill the hole, or drop what follows. */
function closeHoles(draft: Draft, job: Job): void {
  const layout = layoutOf(job);
  const past = job.steps.findIndex((step) => minutesIn(step.sittings) < step.owed) + 1;
  if (layout.slice(past).every((sittings) => sittings.length === 0)) return;
  if (fitInGaps(draft, goalFor(job, job.owed, draft.earliestFor(job), layout))) return;
  draft.place(job, layout.slice(0, past));
}
