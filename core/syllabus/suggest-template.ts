import type { TemplateId } from '../records/fields';
import { anyOf, EXAM, EXERCISES, pattern, PROJECT, WRITING } from './vocabulary';

const NOUNS: readonly (readonly [TemplateId, string])[] = [
  ['project', `${PROJECT}|${anyOf('model video podcast performance recital prototype design')}`],
  ['essay', `${WRITING}|${anyOf('analysis narrative story journal summary thesis')}`],
  ['test-prep', `${EXAM}|assessment`],
  ['problem-set', EXERCISES],
];
const KINDS = NOUNS.map(([id, nouns]) => ({ id, noun: pattern(`\\b(?:${nouns})(?![a-z])`) }));
const EXAM_PAPER = pattern(`\\b(?:exam|mock|test) paper`);

/** The name before any topic decides: "Test on essays" is a test, "Midterm essay" an essay. */
export function suggestTemplate(title: string): TemplateId {
  if (EXAM_PAPER.test(title)) return 'test-prep';
  const [name = ''] = title.split(/:| (?:on|about|over|-) /i);
  const kindOf = (text: string): TemplateId | undefined =>
    KINDS.find(({ noun }) => noun.test(text))?.id;
  return (
    kindOf(name.replace(/assignment|assessment|coursework/i, '')) ?? kindOf(title) ?? 'problem-set'
  );
}
