import { anyOf, pattern, STAGE } from './vocabulary';

const SPELLINGS: Record<string, string> = {
  hw: 'homework',
  examination: 'exam',
  quizze: 'quiz',
  first: '1',
  one: '1',
  i: '1',
  second: '2',
  two: '2',
  ii: '2',
  third: '3',
  three: '3',
  iii: '3',
};
const IGNORED = pattern(`^${anyOf('the a an of on and in for')}$`);
const IS_STAGE = pattern(`^${STAGE}$`);

/** The words that identify a title, so that "First essay" and "Essay #1" have the same ones. */
export function keyWords(title: string): string[] {
  const text = title
    .toLowerCase()
    .replace(/\bmid-term/, 'midterm')
    .replace(/^(midterm|final)(?= \d|$)/, '$1 exam')
    .replace(/\bfinal (?:draft|version)\b/, '');
  const words = (text.match(/\p{L}+|\d+/gu) ?? [])
    .filter((word) => !IGNORED.test(word))
    .map((word) => word.replace(/(?<=...)s$/, ''))
    .map((word) => (Object.hasOwn(SPELLINGS, word) ? (SPELLINGS[word] ?? word) : word));
  return [...new Set(words)].sort();
}

/** One title is the other with more detail, and that detail is not a stage such as "draft". */
export function isSameWork(a: readonly string[], b: readonly string[]): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  return (
    shorter.length > 0 &&
    shorter.every((word) => longer.includes(word)) &&
    longer.every((word) => shorter.includes(word) || !IS_STAGE.test(word))
  );
}
