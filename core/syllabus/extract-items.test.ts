import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { extractReplySchema, type ExtractRequest } from '../api/contract';
import { extractItems } from './extract-items';
import { LONG_TEXTS } from './testing/long-texts';
import { PAGES } from './testing/pages';

const read = (text: string, options: Partial<ExtractRequest> = {}) =>
  extractItems({ today: '2027-01-06', locale: 'en-US', ...options, text });
const rows = (text: string, options?: Partial<ExtractRequest>) =>
  read(text, options).map(({ title, dueDate, weightPct }) => [title, dueDate, weightPct]);
const days = (text: string, options?: Partial<ExtractRequest>) =>
  read(text, options).map(({ dueDate }) => dueDate);

const RESPELLINGS: Record<string, (text: string) => string> = {
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'old Mac line ends': (text) => text.replaceAll('\n', '\r'),
  'blank and indented lines': (text) => `\ufeff${text.replaceAll('\n', ' \n\n  ')}`,
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'single spaces': (text) => text.replace(/[ \t]+/g, ' '),
  tabs: (text) => text.replace(/ {2,}/g, '\t'),
  'non-breaking spaces': (text) => text.replaceAll(' ', '\u00a0'),
  'table rules': (text) => text.replace(/ {2,}|\t/g, ' | '),
  'long dashes': (text) => text.replaceAll(' - ', ' — '),
};

describe.each(PAGES)('$name', (page) => {
  it('gives the labelled items', () => {
    expect(rows(page.text, page)).toEqual(page.items);
  });

  it('gives the same items with other line ends, letter case and spacing', () => {
    const caseless = (text: string) =>
      read(text, page).map((item) => ({ ...item, title: item.title.toLowerCase() }));
    for (const [name, respell] of Object.entries(RESPELLINGS)) {
      expect(caseless(respell(page.text)), name).toEqual(caseless(page.text));
    }
  });
});

describe('dates', () => {
  afterEach(() => {
    vi.unstubAllEnvs();
    vi.useRealTimers();
  });

  it.each([
    ['March 4', '2027-03-04'],
    ['the 4th of March', '2027-03-04'],
    ['Thu. 4 Mar', '2027-03-04'],
    ['4-Mar-27', '2027-03-04'],
    ['2027-03-04', '2027-03-04'],
    ['3/4/28', '2028-03-04'],
    ['4-8 March', '2027-03-04'],
    ['March 4-8, 2027', '2027-03-04'],
    ['4 March 10:00', '2027-03-04'],
    ['February 29, 2028', '2028-02-29'],
  ])('reads %s', (written, day) => {
    expect(days(`Essay due ${written}`)).toEqual([day]);
  });

  it.each(['February 29', 'April 31', '13/13', 'June 28, 1919'])('refuses %s', (written) => {
    expect(days(`Essay due ${written}`)).toEqual([]);
  });

  it.each([
    ['en-US', '2027-03-04'],
    ['en-GB', '2027-04-03'],
    ['en_GB', '2027-04-03'],
    ['de', '2027-04-03'],
    ['zz', '2027-03-04'],
    ['not a locale!', '2027-03-04'],
  ])('orders 3/4 by the locale %s', (locale, day) => {
    expect(days('Essay due 3/4', { locale })).toEqual([day]);
  });

  it("lets the page's unambiguous dates outrank the locale", () => {
    expect(days('Essay due 3/4\nExam 21/5')).toEqual(['2027-04-03', '2027-05-21']);
  });

  it.each([
    ['keeps a date just past in the past', '2027-01-06', 'Quiz Dec 18', ['2026-12-18']],
    ['looks ahead over New Year', '2026-12-10', 'Quiz Jan 18', ['2027-01-18']],
    ['spans a school year', '2026-09-21', 'Quiz Oct 5\nExam May 20', ['2026-10-05', '2027-05-20']],
    ['keeps a term together', '2027-05-01', 'Quiz Jan 8\nExam May 9', ['2027-01-08', '2027-05-09']],
    ['follows the term on the page', '2027-01-06', 'Fall 2027\nExam Dec 9', ['2027-12-09']],
    ['follows a school year on the page', '2027-01-06', '2027-28\nExam Jan 9', ['2028-01-09']],
  ])('%s', (_, today, text, expected) => {
    expect(days(text, { today })).toEqual(expected);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('ignores a clock set to %s', (zone) => {
    vi.stubEnv('TZ', zone);
    vi.setSystemTime('2040-07-01T00:00:00Z');
    expect(days('Quiz Dec 31\nExam 1/1')).toEqual(['2026-12-31', '2027-01-01']);
  });
});

describe('weights', () => {
  it.each([
    ['30 %', 30],
    ['12,5%', 12.5],
    ['12½%', 12.5],
    ['20 per cent', 20],
    ['150%', null],
    ['5% per day late', null],
    ['100 points', null],
  ])('reads %s', (written, weightPct) => {
    expect(rows(`Essay due March 4 (${written})`)).toEqual([['Essay', '2027-03-04', weightPct]]);
  });

  it("gives a draft none of the essay's weight", () => {
    expect(rows('Essay 30%\nEssay draft due 2/3\nEssay due 3/4')).toEqual([
      ['Essay draft', '2027-02-03', null],
      ['Essay', '2027-03-04', 30],
    ]);
  });

  it("gives no quiz its category's total", () => {
    expect(rows('Quizzes 20%\nQuiz 1 on 2/3')).toEqual([['Quiz 1', '2027-02-03', null]]);
  });
});

describe('titles and templates', () => {
  it.each([
    ['Test on essays', 'test-prep'],
    ['Midterm essay', 'essay'],
    ['Mock exam paper 1', 'test-prep'],
    ['Final project', 'project'],
    ['Assignment 2: Book review', 'essay'],
    ['Problem set 3', 'problem-set'],
    ['Field notebook', 'problem-set'],
  ])('suggests a template for %s', (title, templateId) => {
    expect(read(`${title} due March 4`)).toMatchObject([{ title, templateId }]);
  });

  it('cuts a long title between words', () => {
    expect(read(`Essay on ${'rivers '.repeat(20)} due 3/4`)[0]?.title).toBe(
      `Essay on${' rivers'.repeat(10)}`,
    );
  });

  it('keeps a weekly quiz once for each date', () => {
    expect(days('2/3 Quiz\n2/10 Quiz\nQuiz on 2/10')).toEqual(['2027-02-03', '2027-02-10']);
  });
});

it.each([
  '',
  'Feb 3 Lecture: test design',
  'Feb 3 Project management',
  'Feb 3: Quiz cancelled',
  'No quiz on Feb 3',
  'Final exam review Feb 3',
  'Essay assigned Feb 3',
  'Reading due Feb 3',
  'Midterm grades posted March 3',
  'Quiz 2 may be retaken',
  'Exam in room 3/12',
  'The essay is 1/2 of a page',
])('finds nothing in "%s"', (text) => {
  expect(read(text)).toEqual([]);
});

it('reads text with the slips of recognition', () => {
  expect(rows('«+ Quiz l Feb9 1O%\nT2/l6 | Test2\n‘Essay due 3 / 4')).toEqual([
    ['Quiz 1', '2027-02-09', 10],
    ['Test 2', '2027-02-16', null],
    ['Essay', '2027-03-04', null],
  ]);
});

it("keeps a week's date past a subheading", () => {
  expect(rows('Week 3 (Jan 26)\nAssignments:\n- Essay due')).toEqual([
    ['Essay', '2027-01-26', null],
  ]);
});

it('does not take a subject for a weekday', () => {
  expect(rows('2/3 SAT vocab quiz')).toEqual([['SAT vocab quiz', '2027-02-03', null]]);
});

it('reads a daily list printed in two columns', () => {
  expect(days('3/3 Quiz 1  3/10 Quiz 2')).toEqual(['2027-03-03', '2027-03-10']);
});

describe('every reply fits the contract', () => {
  it.each(Object.entries(LONG_TEXTS))('for the longest text of %s', (_, text) => {
    extractReplySchema.parse({ items: read(text) });
  });

  it('for shuffled words, any characters, any day and any locale', () => {
    const word = fc.constantFrom(...PAGES.flatMap(({ text }) => text.split(/(?<=\s)/)));
    const noise = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', '\ud83d', 'ß'));
    const text = fc.array(fc.oneof(word, word, word, noise), { size: 'medium' });
    const today = fc.constantFrom('2027-01-06', '2028-02-29', '0000-01-01', '9999-12-31');
    fc.assert(
      fc.property(text, today, fc.string(), (words, today, locale) => {
        extractReplySchema.parse({ items: read(words.join(''), { today, locale }) });
      }),
      { numRuns: 500 },
    );
  });
});
