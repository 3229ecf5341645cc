import { LIMITS } from '../limits';
import { fromDayNumber, weekdayOfDayNumber } from '../time/days';
import { Zone } from '../time/zone';
import { Timetable } from './availability';
import { minutesIn } from './effective-minutes';
import { lengthened, type Side } from './longer-windows';
import { holdsPin } from './pins';
import type { Runway } from './runway';
import { overlaps } from './spans';
import type { PlanAssignment, PlanInput, PlanStep, Remedy } from './types';

/** A short assignment, and the way to try a remedy on it. */
export interface Trouble {
  input: PlanInput;
  assignment: PlanAssignment;
  runway: Runway;
  works(remedy: Remedy): Generator<void, boolean>;
}

type Search<Found = Remedy> = Generator<void, Found | undefined>;

const NOTCH_MIN = 5;
const MOST_EXTRA_MIN = 300;
const MOST_TRIES = 60;
const SKIP_WITHIN_DAYS = 21;

/** Each finds the smallest remedy of its kind. Those that change least of a student's life lead. */
export const REMEDY_KINDS: readonly ((trouble: Trouble) => Search)[] = [
  undoPutOff,
  unpin,
  releaseBufferDay,
  longerWindows,
  higherCap,
  skipCommitment,
];

function undoPutOff(trouble: Trouble): Search {
  const { input } = trouble;
  const isPutOff = ({ notBefore = -Infinity, finished }: PlanStep): boolean =>
    !finished && notBefore > input.now;
  const steps = stepsInTheWay(trouble, isPutOff);
  return firstThatWorks(
    trouble,
    steps.map(({ id }) => ({ kind: 'undo-put-off', stepId: id })),
  );
}

function unpin(trouble: Trouble): Search {
  const { input } = trouble;
  const today = Zone.named(input.timeZone).midnightOf(input.now);
  const steps = stepsInTheWay(trouble, (step) => holdsPin(step, today));
  return firstThatWorks(
    trouble,
    steps.map(({ id }) => ({ kind: 'unpin', stepId: id })),
  );
}

function releaseBufferDay(trouble: Trouble): Search {
  return firstThatWorks(trouble, trouble.runway.keepsBuffer ? [{ kind: 'use-buffer-day' }] : []);
}

/** The fewest extra minutes a day, and then only the weekdays that are needed. */
function* longerWindows(trouble: Trouble): Search {
  const { input, runway } = trouble;
  const zone = Zone.named(input.timeZone);
  const today = zone.dayNumberOf(input.now);
  const dayCount = Math.min(7, zone.dayNumberOf(runway.finishBy - 1) - today + 1);
  const coming = Array.from({ length: dayCount }, (_, offset) =>
    weekdayOfDayNumber(today + offset),
  );

  const remedyOf = (
    wanted: number[],
    extraMin: number,
    side: Side,
  ): Remedy & { weekdays: number[] } => {
    const studyWindows = { ...input.studyWindows };
    const weekdays = wanted.filter((weekday) => {
      const ranges = lengthened(input.studyWindows, weekday, extraMin, side);
      if (ranges) studyWindows[weekday] = ranges;
      return ranges !== undefined;
    });
    return { kind: 'longer-windows', weekdays, extraMin, studyWindows };
  };

  let best: { extraMin: number; side: Side } | undefined;
  for (const side of ['end', 'start'] as const) {
    const most = best ? best.extraMin - NOTCH_MIN : MOST_EXTRA_MIN;
    const extraMin = yield* fewestMinutes(trouble, most, (extra) => remedyOf(coming, extra, side));
    if (extraMin) best = { extraMin, side };
  }
  if (!best) return undefined;

  let remedy = remedyOf(coming, best.extraMin, best.side);
  for (const weekday of remedy.weekdays) {
    const others = remedy.weekdays.filter((other) => other !== weekday);
    const smaller = remedyOf(others, best.extraMin, best.side);
    if (others.length > 0 && (yield* trouble.works(smaller))) remedy = smaller;
  }
  return remedy;
}

function* higherCap(trouble: Trouble): Search {
  const { dailyCapMin } = trouble.input;
  const remedyOf = (extraMin: number): Remedy => ({
    kind: 'higher-cap',
    dailyCapMin: dailyCapMin + extraMin,
  });
  const extraMin = yield* fewestMinutes(trouble, LIMITS.highestCapMin - dailyCapMin, remedyOf);
  return extraMin ? remedyOf(extraMin) : undefined;
}

/** The shortest occurrence that takes study time, and of equals the latest. */
function skipCommitment(trouble: Trouble): Search {
  const { input, runway } = trouble;
  const timetable = new Timetable(input);
  const usable = { start: input.now, end: runway.finishBy };
  const lastDay = timetable.zone.dayNumberOf(usable.end);
  const firstDay = Math.max(
    timetable.zone.dayNumberOf(usable.start) - 1,
    lastDay - SKIP_WITHIN_DAYS,
  );
  const skips: { remedy: Remedy; minutes: number }[] = [];
  for (let day = lastDay; day >= firstDay; day -= 1) {
    const windows = [day - 1, day, day + 1].flatMap((near) => timetable.windowsOn(near));
    for (const busy of timetable.commitmentsOn(day)) {
      if (!overlaps(busy, usable) || !windows.some((window) => overlaps(window, busy))) continue;
      const { commitmentId, start, end } = busy;
      skips.push({
        remedy: { kind: 'skip-commitment', commitmentId, date: fromDayNumber(day) },
        minutes: end - start,
      });
    }
  }
  return firstThatWorks(
    trouble,
    skips.sort((a, b) => a.minutes - b.minutes).map(({ remedy }) => remedy),
  );
}

/** Its own matching steps, then others' that start before its finish-by time; shortest first. */
function stepsInTheWay(
  { input, assignment, runway }: Trouble,
  matches: (step: PlanStep) => boolean,
): PlanStep[] {
  const shortestFirst = (steps: readonly PlanStep[]): PlanStep[] =>
    steps
      .filter(matches)
      .sort((a, b) => minutesIn(a.planned) - minutesIn(b.planned) || (a.id < b.id ? -1 : 1));
  const others = input.assignments
    .flatMap((other) => (other === assignment ? [] : other.steps))
    .filter(({ planned }) => planned.some(({ start }) => start < runway.finishBy));
  return [...shortestFirst(assignment.steps), ...shortestFirst(others)];
}

function* firstThatWorks(trouble: Trouble, remedies: readonly Remedy[]): Search {
  for (const remedy of remedies.slice(0, MOST_TRIES)) {
    if (yield* trouble.works(remedy)) return remedy;
  }
  return undefined;
}

/** By halving: minutes that work, where one notch fewer do not. */
function* fewestMinutes(
  trouble: Trouble,
  mostMin: number,
  remedyOf: (minutes: number) => Remedy,
): Search<number> {
  let enough = Math.floor(mostMin / NOTCH_MIN);
  if (enough < 1 || !(yield* trouble.works(remedyOf(enough * NOTCH_MIN)))) return undefined;
  for (let tooFew = 0; enough - tooFew > 1;) {
    const middle = (tooFew + enough) >> 1;
    if (yield* trouble.works(remedyOf(middle * NOTCH_MIN))) enough = middle;
    else tooFew = middle;
  }
  return enough * NOTCH_MIN;
}
