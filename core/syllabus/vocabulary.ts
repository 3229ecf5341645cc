// The words that several rules share, as regular expression source.

/** Turns a list written with spaces into alternatives; `_` is a space within one entry. */
export const anyOf = (list: string): string =>
  `(?:${list.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;

/** Letter case never carries meaning, because headings and OCR both change it. */
export const pattern = (source: string, flags = ''): RegExp => new RegExp(source, `i${flags}`);

export const wholeWord = (source: string, flags = ''): RegExp => pattern(`\\b${source}\\b`, flags);

export const MONTH = anyOf(`jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july?
  aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);

export const WEEKDAY = anyOf(`sun(?:day)? mon(?:day)? tue(?:s|sday)? wed(?:s|nesday)?
  thu(?:r|rs|rsday)? fri(?:day)? sat(?:urday)?`);

/** With no date beside them, "SAT" and "sun" are more often subjects than days. */
export const LONE_WEEKDAY = `(?!(?<!due )(?:sat|sun)\\b(?!:))${WEEKDAY}`;

export const WEEK_LABEL = String.raw`(?:(?:week|wk|session|class|day|lesson)\.? ?\d{1,2}\b|week (?:of|beginning|commencing|starting)\b|w/[cb]\b)`;

export const EXAM = anyOf(`quiz(?:zes)? tests? exam(?:ination)?s? mid-?terms? prelims? mocks?
  finals?(?!_[a-z]{4})`);

export const WRITING = anyOf(`essays? papers? reports? responses? reflections? drafts? proposals?
  bibliograph(?:y|ies) dissertations? critiques? commentary memos? write-?ups? outlines?
  (?:book|literature|lit|film|article)_reviews? case_stud(?:y|ies)`);

export const PROJECT = anyOf(`projects? presentations? portfolios? posters? speech(?:es)?
  coursework milestones?`);

export const EXERCISES = anyOf(`problem_(?:set|sheet)s? p-?sets? ps(?=_?\\d) homeworks? hw
  worksheets? assignments?`);

/** A noun that names graded work. */
export const WORK = `\\b(?:${WRITING}|${PROJECT}|${EXERCISES}|${EXAM}|assessments?)(?![a-z])`;

/** A stage of a larger piece of work, which has its own date and not the whole one's weight. */
export const STAGE = anyOf(`drafts? proposals? outlines? bibliography topics? plan abstract
  milestones? checkpoint corrections revision(?:s|(?=_due))`);

export const DUE = anyOf(`due(?!_to\\b) deadlines? submit(?:ted)? submissions?
  (?:hand|turn)(?:ed)?[_-]in`);

/** Marks a sentence, as opposed to a row or a heading. */
export const VERB = anyOf(`is are was were will must should shall be have has can may_be
  counts? accounts?_for carries makes?_up takes?_place falls?_on`);

export const DETERMINER = anyOf('the a an your our their this');
