import type { Instant } from '../time/zone';
import type { Board } from './board';
import { type Effort, effectiveMinutes } from './effective-minutes';
import { type Job, type JobStep, NO_SITTINGS } from './jobs';
import { holdsPin } from './pins';
import { byPriority } from './priority';
import { runwayOf } from './runway';
import { minutesOwed } from './shortfall';
import { endOf } from './spans';
import { canSplit, isLegalSitting } from './splitting';
import type { PlanAssignment, PlanInput, PlanStep, Sitting } from './types';

/**
 * Puts the work that the planner may not move on the board, and turns the rest into jobs. Pins
 * (rule 6) and being put off (rule 7) become the bounds of the steps that are left.
 */
export class FixedWork {
  /** Pinned sittings, and unticked ones from earlier today, by step id. */
  readonly sittings = new Map<string, readonly Sitting[]>();
  /** Everything else, in order of priority. */
  readonly jobs: Job[];
  private readonly board: Board;
  private readonly now: Instant;
  private readonly today: Instant;
  /** Work that is begun or done. */
  private readonly spent: Sitting[] = [];

  constructor({ assignments, now }: PlanInput, board: Board) {
    this.board = board;
    this.now = now;
    this.today = board.zone.midnightOf(now);
    for (const { steps } of assignments) steps.forEach((step) => this.setAside(step));
    // A sitting under way gives way to a pin but not to a tick, so spent time goes on last.
    const jobs = assignments.map((assignment) => this.toJob(assignment));
    for (const sitting of this.spent) board.take(sitting);
    this.jobs = jobs.filter((job) => job.owed > 0).sort(byPriority);
  }

  private setAside(step: PlanStep): void {
    if (step.done.length > 0)
      this.spent.push(...step.done.filter((one) => endOf(one) > this.today));
    if (!holdsPin(step, this.today)) return;
    this.sittings.set(step.id, step.planned);
    for (const pin of step.planned) this.board.take(pin);
  }

  private toJob(assignment: PlanAssignment): Job {
    const { now } = this;
    const { from: runwayStart, finishBy, heavy } = runwayOf(assignment, this.board.zone, now);
    const steps: JobStep[] = [];
    let after = -Infinity;
    let owed = 0;
    let underWay = false;

    for (let index = 0; index < assignment.steps.length; index += 1) {
      const source = assignment.steps[index]!;
      let fixed = NO_SITTINGS;
      if (holdsPin(source, this.today)) {
        fixed = source.planned;
        for (const earlier of steps) earlier.until = Math.min(earlier.until, fixed[0]!.start);
      } else {
        const step = openStep(source, assignment, after, finishBy);
        // Nothing can be planned before a begun sitting, so it goes if an earlier step waits.
        if (steps.length === 0 || finishBy <= now) fixed = this.keepBegun(step, assignment);
        if (step.from < now) step.from = now;
        if (step.owed > 0) steps.push(step);
        owed += step.owed;
      }
      if (fixed.length > 0) after = Math.max(after, ...fixed.map(endOf));
      underWay ||= source.done.length > 0 || (fixed.length > 0 && fixed[0]!.start < now);
    }

    return {
      id: assignment.id,
      heavy,
      dueAt: assignment.dueAt,
      planStart: runwayStart > now ? runwayStart : now,
      finishBy,
      underWay,
      steps,
      owed: finishBy > now ? owed : 0,
      kept: [],
      planned: 0,
      startsAt: Infinity,
    };
  }

  /** Fixes the step's sittings that started earlier today, and leaves it the other minutes. */
  private keepBegun(step: JobStep, { steps }: PlanAssignment): readonly Sitting[] {
    const { source } = step;
    if (source.planned.length === 0 || source.planned[0]!.start >= this.now) return NO_SITTINGS;
    const laterPins = steps
      .slice(steps.indexOf(source) + 1)
      .flatMap((later) => (holdsPin(later, this.today) ? later.planned : []));
    const begun: Sitting[] = [];
    for (const sitting of source.planned) {
      const inOrder =
        sitting.start >= step.from && laterPins.every(({ start }) => start >= endOf(sitting));
      if (!inOrder || !this.isBegun(sitting, step.until)) continue;
      if (!isLegalSitting(step.owed, step.splits, sitting.minutes)) continue;
      begun.push(sitting);
      step.owed -= sitting.minutes;
      step.from = endOf(sitting);
    }
    const unchanged = begun.length === source.planned.length;
    if (begun.length > 0) this.sittings.set(source.id, unchanged ? source.planned : begun);
    this.spent.push(...begun);
    return begun;
  }

  /** It started earlier today, and is either over or still free to run to its end. */
  private isBegun(sitting: Sitting, finishBy: Instant): boolean {
    const { board, now, today } = this;
    const end = endOf(sitting);
    if (sitting.start >= now || end <= today) return false;
    return end <= now || (end <= finishBy && board.fits({ start: now, minutes: end - now }, true));
  }
}

const openStep = (source: PlanStep, effort: Effort, after: Instant, until: Instant): JobStep => ({
  source,
  owed: minutesOwed(source, effort),
  splits: canSplit(effectiveMinutes(source.estMin, effort)),
  from: source.notBefore !== undefined && source.notBefore > after ? source.notBefore : after,
  until,
  sittings: NO_SITTINGS,
});
