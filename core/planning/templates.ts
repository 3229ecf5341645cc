import { LIMITS } from '../limits';
import type { TemplateId } from '../records/fields';

/** Minutes at the base total, by step name. The app's text holds each name's wording. */
export const TEMPLATES = {
  essay: { research: 50, outline: 20, draft: 100, revise: 50, proofread: 20 },
  'problem-set': { lookOverNotes: 10, firstHalf: 50, secondHalf: 50, checkAnswers: 10 },
  'test-prep': { gatherNotes: 20, reviewTopics: 50, practiceQuestions: 60, finalReview: 50 },
  project: { plan: 20, research: 60, build: 200, polish: 60, finalCheck: 20 },
} as const satisfies Record<TemplateId, Record<string, number>>;

export type TemplateStepName = { [T in TemplateId]: keyof (typeof TEMPLATES)[T] }[TemplateId];

export const templateSteps = (id: TemplateId): { name: TemplateStepName; estMin: number }[] =>
  Object.entries(TEMPLATES[id]).map(([name, estMin]) => ({
    name: name as TemplateStepName,
    estMin,
  }));

/**
 * Shares `totalMin` out in proportion to `shares`, in fives, with each part a legal step length.
 * The parts add up to any total that such parts can reach; odd minutes go to one part.
 */
export function scaleToTotal(shares: readonly number[], totalMin: number): number[] {
  const whole = shares.reduce((sum, share) => sum + share, 0);
  const parts = shares.map((share) => ({ ideal: (totalMin * share) / whole, given: 5 }));
  for (let left = totalMin - 5 * parts.length; left > 0; left -= 5) {
    const [neediest] = parts
      .filter(({ given }) => given < LIMITS.longestStepMin)
      .sort((a, b) => b.ideal - b.given - (a.ideal - a.given));
    if (!neediest) break;
    neediest.given += Math.min(5, left);
  }
  return parts.map(({ given }) => given);
}
