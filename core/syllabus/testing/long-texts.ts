import { LIMITS } from '../../limits';
import { daysFrom } from '../../time/days';
import { PAGES } from './pages';

const fill = (unit: string): string =>
  unit.repeat(Math.ceil(LIMITS.scanCharacters / unit.length)).slice(0, LIMITS.scanCharacters);

const DAYS = daysFrom('2023-01-01', 3200);

/** The longest text that a scan may hold, in the shapes that would show a slow rule. */
export const LONG_TEXTS: Record<string, string> = {
  pages: fill(PAGES.map(({ text }) => text).join('\n')),
  'one line of prose': fill('the essay is worth a quiz and the test will be '),
  'one word': fill('a'),
  digits: fill('1'),
  numbers: fill('1 2,3-4.'),
  spaces: fill(' '),
  punctuation: `quiz 1/2 ${fill('(-:!')}`.slice(0, LIMITS.scanCharacters),
  'one date': fill('1/2 '),
  'different dates': fill(
    DAYS.map((day) => `${Number(day.slice(5, 7))}/${day.slice(8)}/${day.slice(2, 4)}`).join(' '),
  ),
  'names of work': fill('quiz '),
  'a schedule of names': fill(`Date Topic Due\n1/2 ${'hw '.repeat(2000)}\n`),
  'a series': fill(`Quizzes ${'1/2, '.repeat(25)}\n`),
  'weighted items': fill(
    DAYS.map((_, index) => `Quiz ${index} 5%\nQuiz ${index} a 1/2\n`).join(''),
  ),
  'short lines': fill('a\n'),
  ligatures: fill('\ufdfa'),
};
