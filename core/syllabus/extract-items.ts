import type { ExtractRequest, SyllabusItem } from '../api/contract';
import { cleanLines } from './clean-lines';
import { dropDetails } from './drop-details';
import { markDates } from './mark-dates';
import { markWeights } from './mark-weights';
import { mergeMentions } from './merge-mentions';
import { readLines } from './read-lines';
import { readMentions } from './read-mentions';
import { repairOcr } from './repair-ocr';
import { suggestTemplate } from './suggest-template';

/** Finds the graded, dated items in the text of a syllabus, in page order. */
export function extractItems({ text, today, locale }: ExtractRequest): SyllabusItem[] {
  const page = repairOcr(cleanLines(text).join('\n'));
  const marked = dropDetails(markWeights(markDates(page, today, locale)));
  const mentions = readMentions(readLines(marked.split('\n')));
  return mergeMentions(mentions).map(({ title, dueDate, weightPct }) => ({
    title,
    dueDate,
    weightPct: weightPct ?? null,
    templateId: suggestTemplate(title),
  }));
}
