import { strict } from 'chrono-node/en';
import type { ExtractRequest, SyllabusItem } from '../api/contract';
import { LIMITS } from '../limits';

const GRADED = /\b(quiz|test|exam|essay|paper|report|project|problem set|due)\b/i;

/** Finds the graded, dated items in the text of a syllabus. */
export function extractItems(request: ExtractRequest): SyllabusItem[] {
  const reference = { instant: new Date(`${request.today}T12:00:00Z`), timezone: 0 };
  return request.text.split(/[\r\n]+/).flatMap((line): SyllabusItem[] => {
    if (line.length > 300 || !GRADED.test(line)) return [];
    const date = strict.parse(line, reference).find((found) => found.start.isCertain('day'));
    if (!date) return [];
    const weight = /\b(\d{1,2}) ?%/.exec(line);
    const title = line.replace(date.text, '').replace(weight?.[0] ?? '', '');
    return [
      {
        title: title.trim().slice(0, LIMITS.titleLength),
        dueDate: date.date().toISOString().slice(0, 10),
        weightPct: weight ? Number(weight[1]) : null,
        templateId: 'problem-set',
      },
    ];
  });
}
