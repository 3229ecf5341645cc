import type { ExtractRequest, SyllabusItem } from '../api/contract';
import { cleanLines } from './clean-lines';
import { dropDetails } from './drop-details';
import { markDates } from './mark-dates';
import { markWeights } from './mark-weights';
import { mergeMentions } from './merge-mentions';
import { readMentions } from './read-mentions';
import { suggestTemplate } from './suggest-template';

/** Finds the graded, dated items in the text of a syllabus, in page order. */
export function extractItems({ text, today, locale }: ExtractRequest): SyllabusItem[] {
  const page = cleanLines(text).join('\n');
  const marked = dropDetails(markWeights(markDates(page, today, locale)));
  return mergeMentions(readMentions(marked.split('\n'))).map(({ title, dueDate, weightPct }) => ({
    title,
    dueDate,
    weightPct: weightPct ?? null,
    templateId: suggestTemplate(title),
  }));
}
