import type { LabelledPage } from './labelled-page';

const US = { today: '2027-01-06', locale: 'en-US' };
const UK = { today: '2026-10-05', locale: 'en-GB' };

export const FIFTH_PAGES: LabelledPage[] = [
  {
    name: 'economics table',
    ...US,
    text: `ECON 101 Microeconomics, Spring 2027
Section 4, MWF 10:00-10:50, Hall 2/14
Item  Handed out  Due date  % of grade
Homework 1  1/15  1/22  4%
Homework 2  1/29  2/5  4%
Exam 1  Feb 17  22%
Presidents' Day 2/15, no class
Policy memo  3/1  3/26/2027  15%
Final exam  May 7  35%`,
    items: [
      ['Homework 1', '2027-01-22', 4],
      ['Homework 2', '2027-02-05', 4],
      ['Exam 1', '2027-02-17', 22],
      ['Policy memo', '2027-03-26', 15],
      ['Final exam', '2027-05-07', 35],
    ],
  },
  {
    name: 'physics daily list',
    ...US,
    text: `Honors Physics, 3rd quarter
Mon 1/25 - Momentum notes
Wed 1/27 - Collisions lab (bring calculator)
Fri 1/29 - Momentum quiz
Tue 2/2 - Energy, sections 6.1-6.3. Collisions lab report due
Thu 2/4 - Test review day
Fri 2/5 - Unit 4 test
Mon 2/8 - Teacher work day, no school
Fri 2/12 - Egg drop project due`,
    items: [
      ['Momentum quiz', '2027-01-29', null],
      ['Collisions lab report', '2027-02-02', null],
      ['Unit 4 test', '2027-02-05', null],
      ['Egg drop project', '2027-02-12', null],
    ],
  },
  {
    name: 'philosophy weeks',
    ...US,
    text: `Introduction to Ethics
Week 2 (January 19)
* Reading: chapters 2 and 3
* Assigned: First paper
Week 5 (February 9)
* Lecture: duty and consequences
* Due: First paper (20%)
Week 8 (March 2)
* Midterm exam (25%)
Week 9 (March 9)
* Spring break
Week 14 (April 13)
* Due: Case study (30%)`,
    items: [
      ['First paper', '2027-02-09', 20],
      ['Midterm exam', '2027-03-02', 25],
      ['Case study', '2027-04-13', 30],
    ],
  },
  {
    name: 'geography with weights apart',
    ...UK,
    text: `Physical Geography: how you are assessed
Field notebook  15%
River study report  35%
Summer examination  50%

Key dates
Field trip: 14/10
Field notebook: noon, Monday 2nd November
River study report
11/01
Summer examination: 18 May
Half term starts 26 October.`,
    items: [
      ['Field notebook', '2026-11-02', 15],
      ['River study report', '2027-01-11', 35],
      ['Summer examination', '2027-05-18', 50],
    ],
  },
  {
    name: 'art history prose',
    ...US,
    text: `Coursework
The museum response (10%) is due on February 3. There is a slide quiz on Feb. 24, worth 15%.
Your research paper, worth 35% of the grade, is due April 14 at 5 pm.
We will visit the print room on March 10. The last day to drop is March 19.
The final exam (40%) is on Tuesday, May 4.`,
    items: [
      ['Museum response', '2027-02-03', 10],
      ['Slide quiz', '2027-02-24', 15],
      ['Research paper', '2027-04-14', 35],
      ['Final exam', '2027-05-04', 40],
    ],
  },
  {
    name: 'computing table, day first',
    ...UK,
    text: `Programming 1: assessment schedule
Assessment | Set | Deadline | Weighting
Lab exercise 1 | 12/10/2026 | 23/10/2026 | 10%
Class test | | 05/11/2026 | 20%
Coursework | 09/11/2026 | 10/12/2026 | 30%
Written exam | | 12/01/2027 | 40%
Feedback is returned within 15 working days.`,
    items: [
      ['Lab exercise 1', '2026-10-23', 10],
      ['Class test', '2026-11-05', 20],
      ['Coursework', '2026-12-10', 30],
      ['Written exam', '2027-01-12', 40],
    ],
  },
  {
    name: 'English daily list',
    ...US,
    text: `English 10
Jan 11: Start the novel, read pp. 1-30
Jan 14: Vocabulary quiz 5
Jan 18: MLK Day
Jan 21: Discussion; character journal due
Jan 26: Peer review of essay drafts
Feb 1: Theme essay due (20%)
Feb 4: Oral presentations`,
    items: [
      ['Vocabulary quiz 5', '2027-01-14', null],
      ['Character journal', '2027-01-21', null],
      ['Theme essay', '2027-02-01', 20],
      ['Oral presentations', '2027-02-04', null],
    ],
  },
  {
    name: 'nursing weeks, day first',
    ...UK,
    text: `Week 4 (12 Oct)
- Seminar: consent
- Set: Reflective account
Week 7 (2 Nov)
- Due: Reflective account (25%)
- Lecture: infection control
Week 10 (23 Nov)
- Drug calculations test (15%)
Week 12 (7 Dec)
- Revision session
- Due: Care plan (60%)`,
    items: [
      ['Reflective account', '2026-11-02', 25],
      ['Drug calculations test', '2026-11-23', 15],
      ['Care plan', '2026-12-07', 60],
    ],
  },
];
