import { difficultyFactor } from '@leeway/core/planning/effective-minutes';
import type { Obstacle, Reason, Refusal, Remedy } from '@leeway/core/planning/types';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';
import type { Nudge } from '@leeway/core/work/nudge';
import { type Outlook, outlookOf } from '@leeway/core/work/outlook';
import { findAssignment, findStep, type Schoolwork } from '@leeway/core/work/schoolwork';
import type { SideEffects } from '@leeway/core/work/side-effects';
import type { Step } from '@leeway/core/work/step-view';
import { t } from 'i18next';
import { dayText, dayTextAt, missedDayText, momentText, sentenceCase, weekdaysText } from './when';

// The planner's findings, as sentences.

const stepTitle = (work: Schoolwork, stepId: string): string =>
  findStep(work, stepId)?.step.title ?? '';

const commitmentTitle = (work: Schoolwork, commitmentId: string): string =>
  work.commitments.find(({ id }) => id === commitmentId)?.title ?? '';

export const nudgeLine = ({ tone, title, evenings }: Nudge): string =>
  t(`nudge.${tone}`, { title, count: evenings });

export function verdictLine(
  { standing, evenings, lastSittingAt }: Outlook,
  zone: Zone,
  now: Instant,
): string {
  if (standing !== 'fits') return t(`verdict.${standing}`);
  const lastAt = Math.max(now, lastSittingAt ?? now);
  if (zone.dayOf(lastAt) === zone.dayOf(now)) return t('verdict.fitsToday');
  return t('verdict.fits', { count: evenings, day: dayTextAt(lastAt, zone, now) });
}

/** The verdict on an assignment that was just changed. */
export function savedLine(
  work: Schoolwork,
  assignmentId: string,
  now: Instant,
): string | undefined {
  const assignment = findAssignment(work, assignmentId);
  return assignment && verdictLine(outlookOf(assignment, work.zone, now), work.zone, now);
}

/** "a 5-day" or "an 8-day". */
const dayCount = (days: number): string =>
  t(/^(8|1[18]$)/.test(String(days)) ? 'verdict.anNDay' : 'verdict.aNDay', { days });

/** What being worth 20% or more changes. */
export function heavyLine(
  { gradeWeightPct }: Assignment,
  { runway, standing }: Outlook,
): string | undefined {
  if (!runway.heavy || standing === 'done' || standing === 'past-due') return undefined;
  return t(runway.keepsBuffer ? 'verdict.heavy' : 'verdict.heavyWithoutBuffer', {
    weight: gradeWeightPct,
    length: dayCount(runway.days),
    usual: runway.ordinaryDays,
  });
}

/** Why the work starts before its runway, or has less of one than usual. */
export function startLine({
  runway,
  standing,
  earlyDays,
  compressed,
}: Outlook): string | undefined {
  if (standing === 'done' || standing === 'past-due') return undefined;
  if (earlyDays > 0) return t('verdict.early', { count: earlyDays });
  return compressed ? t('verdict.compressed', { days: runway.days }) : undefined;
}

/** "100 min × 1.3 for difficulty 5", with the learned pace once there is one. */
export function minutesLine(
  { difficulty, paceFactor }: Assignment,
  steps: readonly Step[],
): string {
  const sum = (pick: (step: Step) => number): number =>
    steps.reduce((total, step) => total + pick(step), 0);
  const [estimate, total] = [sum(({ estMin }) => estMin), sum(({ effectiveMin }) => effectiveMin)];
  const factor = difficultyFactor(difficulty);
  const product = t(paceFactor === 1 ? 'verdict.product' : 'verdict.productWithPace', {
    estimate,
    factor,
    difficulty,
    pace: paceText(paceFactor),
  });
  const exact = Math.round(estimate * factor * paceFactor) === total;
  return t(exact ? 'verdict.comesTo' : 'verdict.roundsTo', { product, total });
}

export const paceText = (paceFactor: number): string => String(Number(paceFactor.toFixed(2)));

function obstacleClause(obstacle: Obstacle, work: Schoolwork, now: Instant): string {
  return t(`why.obstacle.${obstacle.kind}`, {
    day: dayText(obstacle.day, work.zone.dayOf(now), 'long'),
    commitment: obstacle.kind === 'commitment' ? commitmentTitle(work, obstacle.commitmentId) : '',
  });
}

export function reasonLine(reason: Reason, work: Schoolwork, now: Instant): string {
  if (reason.kind !== 'latest-free') return t(`why.${reason.kind}`);
  const { before, obstacle } = reason;
  const latest = t(`why.before.${before.kind}`, {
    step: before.kind === 'next-step' ? stepTitle(work, before.stepId) : '',
  });
  return obstacle
    ? t('why.withObstacle', { latest, obstacle: obstacleClause(obstacle, work, now) })
    : t('why.plain', { latest });
}

export const refusalLine = (refusal: Refusal, work: Schoolwork): string =>
  t(`refusal.${refusal.kind}`, {
    step: 'stepId' in refusal ? stepTitle(work, refusal.stepId) : '',
    commitment: 'commitmentId' in refusal ? commitmentTitle(work, refusal.commitmentId) : '',
  });

export function remedyLine(remedy: Remedy, work: Schoolwork, now: Instant): string {
  switch (remedy.kind) {
    case 'longer-windows':
      return t('remedy.longer-windows', {
        minutes: remedy.extraMin,
        weekdays: weekdaysText(remedy.weekdays),
      });
    case 'higher-cap':
      return t('remedy.higher-cap', { minutes: remedy.dailyCapMin });
    case 'skip-commitment':
      return t('remedy.skip-commitment', {
        commitment: commitmentTitle(work, remedy.commitmentId),
        day: dayText(remedy.date, work.zone.dayOf(now)),
      });
    case 'unpin':
    case 'undo-put-off':
      return t(`remedy.${remedy.kind}`, { step: stepTitle(work, remedy.stepId) });
    case 'use-buffer-day':
      return t('remedy.use-buffer-day');
  }
}

/** "Missed Tue — moved to Thu", for as long as the step still has work to do. */
export function missLine(step: Step, zone: Zone, now: Instant): string | undefined {
  const miss = step.misses.at(-1);
  if (!miss || step.finished) return undefined;
  const missed = missedDayText(miss.day, zone.dayOf(now));
  const next = step.planned[0];
  return next
    ? t('step.missedAndMoved', { missed, day: dayTextAt(next.start, zone, now) })
    : t('step.missed', { missed });
}

export function sideEffectsLine(
  { moved, shortened }: SideEffects,
  zone: Zone,
  now: Instant,
): string {
  const [firstMoved] = moved;
  const [firstShort] = shortened;
  if (firstShort) {
    return t(shortened.length > 1 ? 'moved.shortenedMany' : 'moved.shortened', {
      title: firstShort.title,
      count: shortened.length - 1,
    });
  }
  if (!firstMoved) return '';
  return sentenceCase(
    t(moved.length > 1 ? 'moved.many' : 'moved.single', {
      step: firstMoved.step.title,
      title: firstMoved.assignment.title,
      day: momentText(firstMoved.to, zone, now),
      count: moved.length - 1,
    }),
  );
}
