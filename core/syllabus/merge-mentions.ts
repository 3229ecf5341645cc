import type { Day } from '../time/days';
import type { Mention } from './read-mentions';
import { isSameWork, keyWords } from './same-work';

export interface DatedWork {
  title: string;
  dueDate: Day;
  weightPct: number | undefined;
}

type Keyed<T> = T & { words: string[] };

/** Both are far above any real page, and keep the comparing of titles linear. */
const MOST_WEIGHTS = 60;
const MOST_PER_DAY = 20;

function mergeRepeats(mentions: readonly Keyed<Mention>[]): Keyed<DatedWork>[] {
  const stated = new Set(
    mentions.filter((m) => m.dueDate && !m.hasBorrowedDate).map(({ words }) => words.join()),
  );
  const byDay = new Map<Day, Keyed<DatedWork>[]>();
  const merged: Keyed<DatedWork>[] = [];
  for (const { title, dueDate, weightPct, words, hasBorrowedDate, saysDue } of mentions) {
    // "Essay 2" under a week's heading is only a reminder if the page dates it elsewhere.
    const isReminder = hasBorrowedDate && !saysDue && words.length > 1 && stated.has(words.join());
    if (!dueDate || isReminder) continue;
    const sameDay = byDay.get(dueDate) ?? [];
    const earlier = sameDay.find((work) => isSameWork(work.words, words));
    if (earlier) {
      earlier.weightPct ??= weightPct;
    } else {
      const work = { title, dueDate, weightPct, words };
      merged.push(work);
      byDay.set(dueDate, [...sameDay.slice(-MOST_PER_DAY), work]);
    }
  }
  return merged;
}

/** A weight that several items could claim is a category's total, and goes to none of them. */
function claimants(entry: Keyed<Mention>, works: readonly Keyed<DatedWork>[]): DatedWork[] {
  const similar = works.filter(({ words }) => isSameWork(words, entry.words));
  if (entry.isEach) return similar;
  const exact = similar.filter(({ words }) => words.length === entry.words.length);
  const best = exact.length > 0 ? exact : similar;
  const isCategory = exact.length === 0 && /(?:[^si]s|homework)$/i.test(entry.title);
  return best.length === 1 && !isCategory ? best : [];
}

/** One entry for each dated piece of work, with weights brought in from the grading section. */
export function mergeMentions(mentions: readonly Mention[]): DatedWork[] {
  const keyed = mentions.map((mention) => ({ ...mention, words: keyWords(mention.title) }));
  const grading = keyed
    .filter(({ dueDate, weightPct }) => !dueDate && weightPct !== undefined)
    .slice(0, MOST_WEIGHTS)
    .sort((a, b) => b.words.length - a.words.length);
  const works = mergeRepeats(keyed);
  for (const entry of grading) {
    const unweighted = works.filter(({ weightPct }) => weightPct === undefined);
    for (const work of claimants(entry, unweighted)) work.weightPct = entry.weightPct;
  }
  return works;
}
