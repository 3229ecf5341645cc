import type { LabelledPage } from './labelled-page';

const US = { today: '2027-01-06', locale: 'en-US' };
const UK = { today: '2026-09-21', locale: 'en-GB' };

export const FOURTH_PAGES: LabelledPage[] = [
  {
    name: 'statistics table with notes',
    ...US,
    text: `STAT 200  Winter 2027
TA hours: Thu 3-5, lab 1/7
Work  Opens  Due  Worth  Notes
R tutorial  1/8  1/15  2%  online
Survey design  1/15  1/29/2027  8%  in pairs
Term test  Feb. 10  20%  no calculators
Reading break 2/15-2/19
Regression write-up  2/22  March 12  20 %
Final examination  Apr 20  50%  gym`,
    items: [
      ['R tutorial', '2027-01-15', 2],
      ['Survey design', '2027-01-29', 8],
      ['Term test', '2027-02-10', 20],
      ['Regression write-up', '2027-03-12', 20],
      ['Final examination', '2027-04-20', 50],
    ],
  },
  {
    name: 'Spanish daily list',
    ...US,
    text: `Spanish II, room 114
Jan 11 - Preterite verbs
Jan 12 - Listening practice, finish 3/4 of the packet
Jan 14 - Verb quiz
Jan 18 - MLK Day, no school
Jan 20 - Food unit. Turn in menu project
Jan 22 - Quiz review game
Jan 25 - Oral exam (15%)
Jan 27 - Tests returned
Jan 29 - Workbook pages 40-44 due
Feb 2 - Unit test: food and travel`,
    items: [
      ['Verb quiz', '2027-01-14', null],
      ['Menu project', '2027-01-20', null],
      ['Oral exam', '2027-01-25', 15],
      ['Workbook pages 40-44', '2027-01-29', null],
      ['Unit test: food and travel', '2027-02-02', null],
    ],
  },
  {
    name: 'politics deadlines',
    ...UK,
    text: `Comparative Politics: how you will be assessed
Country profile  15%
Policy brief  25%
Seminar debate  10%
Summer exam  50%

Submission dates
Country profile: noon, Monday 19th October
Policy brief
07/12
Seminar debate:
Wednesday 3 March
Summer exam - 17/05
Term ends 11 December.`,
    items: [
      ['Country profile', '2026-10-19', 15],
      ['Policy brief', '2026-12-07', 25],
      ['Seminar debate', '2027-03-03', 10],
      ['Summer exam', '2027-05-17', 50],
    ],
  },
  {
    name: 'film weeks',
    ...US,
    text: `Week 1 (Jan 14)
* Screening: silent shorts
* Assigned: Shot analysis
Week 2 (Jan 21)
* Read the essay on montage
Week 4 (Feb 4)
* Shot analysis due (15%)
* Guest speaker
Week 7 (Feb 25)
* Midterm, 25%
Week 9 (Mar 11)
* Spring break
Week 12 (Apr 1)
* Submit: Video essay (30%)
* Quiz on genres`,
    items: [
      ['Shot analysis', '2027-02-04', 15],
      ['Midterm', '2027-02-25', 25],
      ['Video essay', '2027-04-01', 30],
      ['Quiz on genres', '2027-04-01', null],
    ],
  },
  {
    name: 'astronomy prose',
    ...US,
    text: `Your grade has four parts. An observing log, worth 10%, is due on February 12. Exam 1 is scheduled for February 24 and Exam 2 for April 7; each exam counts 25%. The term paper (40%) will be assigned on March 1 and is due on April 30. We visit the planetarium on March 5.`,
    items: [
      ['Observing log', '2027-02-12', 10],
      ['Exam 1', '2027-02-24', 25],
      ['Exam 2', '2027-04-07', 25],
      ['Term paper', '2027-04-30', 40],
    ],
  },
  {
    name: 'engineering schedule',
    ...UK,
    text: `Wk  Date  Lecture  Assessment
1  29 Sep  Statics
3  13 Oct  Tensile tests
4  20 Oct  Beams  Problem sheet 1 due (5%)
6  3 Nov  Reading week
7  10 Nov  Torsion  Class test (15%)
10  1 Dec  Buckling  Design report due (30%)
11  8 Dec  Exam revision`,
    items: [
      ['Problem sheet 1', '2026-10-20', 5],
      ['Class test', '2026-11-10', 15],
      ['Design report', '2026-12-01', 30],
    ],
  },
  {
    name: 'government major assignments',
    today: '2026-08-20',
    locale: 'en-US',
    text: `AP Government 2026-2027
Major assignments
• Federalist annotations — Sept 4
• Unit 1 exam — Sept 18 — 10%
• Mock Congress bill — Oct 23 — 15%
• Court case brief — due Nov 13
• Semester final — Dec 17 — 20%
• Civic action project — March 26 — 25%
Back to school night is Sept 2.`,
    items: [
      ['Federalist annotations', '2026-09-04', null],
      ['Unit 1 exam', '2026-09-18', 10],
      ['Mock Congress bill', '2026-10-23', 15],
      ['Court case brief', '2026-11-13', null],
      ['Semester final', '2026-12-17', 20],
      ['Civic action project', '2027-03-26', 25],
    ],
  },
  {
    name: 'nursing tasks in blocks',
    today: '2027-02-20',
    locale: 'en-NZ',
    text: `Assessment 1: Health history
Due date: 22 March 2027, 11.59pm
Weight: 25%
Assessment 2: Online quiz
Opens: 12 April
Due date: 16 April
Weight: 15%
Assessment 3: Case presentation
Due date: Week 12, 28 May
Weight: 60%`,
    items: [
      ['Assessment 1: Health history', '2027-03-22', 25],
      ['Assessment 2: Online quiz', '2027-04-16', 15],
      ['Assessment 3: Case presentation', '2027-05-28', 60],
    ],
  },
];
