import { folderNamed, type Ledger, liveRecords } from '../records/ledger';
import type { RecordOf } from '../records/schema';
import type { Subject } from '../work/subjects';

type Score = Pick<RecordOf<'gradeEntry'>, 'categoryId' | 'score' | 'maxScore'>;

export interface CategoryGrade {
  record: RecordOf<'gradeCategory'>;
  entries: RecordOf<'gradeEntry'>[];
  /** Points earned over points possible. Undefined, here and below, while there are no scores. */
  percent: number | undefined;
}

export interface SubjectGrade {
  subject: Subject;
  categories: CategoryGrade[];
  percent: number | undefined;
}

export interface Gradebook {
  subjects: SubjectGrade[];
  gpa: number | undefined;
}

const POINTS_FROM_PERCENT = [
  [93, 4],
  [90, 3.7],
  [87, 3.3],
  [83, 3],
  [80, 2.7],
  [77, 2.3],
  [73, 2],
  [70, 1.7],
  [67, 1.3],
  [60, 1],
] as const;
const FLOAT_ERROR = 1e-9;

export const gradePoints = (percent: number): number =>
  POINTS_FROM_PERCENT.find(([lowest]) => percent + FLOAT_ERROR >= lowest)?.[1] ?? 0;

/** Rounded down to one decimal, so that 92.96 never reads as the 93 that it has not reached. */
export const shownPercent = (percent: number): number =>
  Math.floor(percent * 10 + FLOAT_ERROR) / 10;

function weightedMean(pairs: [value: number | undefined, weight: number][]): number | undefined {
  let [total, weights] = [0, 0];
  for (const [value, weight] of pairs) {
    if (value === undefined) continue;
    total += value * weight;
    weights += weight;
  }
  return weights > 0 ? total / weights : undefined;
}

/** `whatIf` counts as one more score, without being stored. */
export function readGradebook(
  ledger: Ledger,
  subjects: readonly Subject[],
  whatIf?: Score,
): Gradebook {
  const entriesByCategory = new Map<string, RecordOf<'gradeEntry'>[]>();
  for (const entry of liveRecords(folderNamed(ledger, 'gradeEntry'), 'gradeEntry')) {
    const entries = entriesByCategory.get(entry.categoryId) ?? [];
    entries.push(entry);
    entriesByCategory.set(entry.categoryId, entries);
  }
  const allCategories = liveRecords(folderNamed(ledger, 'gradeCategory'), 'gradeCategory')
    .sort((a, b) => b.weightPct - a.weightPct || a.name.localeCompare(b.name))
    .map((record): CategoryGrade => {
      const entries = entriesByCategory.get(record.id) ?? [];
      const scores: Score[] = whatIf?.categoryId === record.id ? [...entries, whatIf] : entries;
      const percent = weightedMean(scores.map((s) => [(100 * s.score) / s.maxScore, s.maxScore]));
      return { record, entries, percent };
    });
  const graded = subjects.map((subject): SubjectGrade => {
    const categories = allCategories.filter(({ record }) => record.subjectId === subject.id);
    const percent = weightedMean(categories.map((c) => [c.percent, c.record.weightPct]));
    return { subject, categories, percent };
  });
  const gpa = weightedMean(
    graded.map(({ subject, percent }) => [percent && gradePoints(percent), subject.credits]),
  );
  return { subjects: graded, gpa };
}
