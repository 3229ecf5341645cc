import type { LabelledPage } from './labelled-page';

const US = { today: '2027-01-06', locale: 'en-US' };
const UK = { today: '2026-09-21', locale: 'en-GB' };

export const THIRD_PAGES: LabelledPage[] = [
  {
    name: 'whole first page of a syllabus',
    ...US,
    text: `SOC 210: Cities and Inequality
Spring Semester 2027, 3 credits
Office: Social Sciences 4/22. Office hours: Wednesdays 1-3 and by appointment
Course description
This course examines how cities sort people. Assignments are due at the start of class.
Course requirements
Attendance and participation (10%). Come prepared.
Neighborhood observation (15%). Visit one neighborhood and write 3-4 pages. Due Feb. 11.
Midterm examination (25%). Short answers, in class on Thursday, March 4.
Op-ed (15%). Argue for one policy. Due April 1.
Final research paper (35%). A one-page proposal is due March 18. The paper is due May 6.
Late policy
Papers lose 10% for each day late. No work is accepted after May 10.`,
    items: [
      ['Neighborhood observation', '2027-02-11', 15],
      ['Midterm examination', '2027-03-04', 25],
      ['Op-ed', '2027-04-01', 15],
      ['One-page proposal', '2027-03-18', null],
      ['Paper', '2027-05-06', 35],
    ],
  },
  {
    name: 'algebra daily list',
    ...US,
    text: `Algebra 2 - Unit 5
1/7 5.1 Polynomials
1/8 5.2 Dividing, do 1/2 of the odd problems
1/12 Quiz 5.1-5.2
1/14 5.3 Roots (retake quiz by appointment)
1/19 Practice test
1/20 Review day
1/21 Chapter 5 Test
1/22 Notebook check due
1/25 Test corrections due
1/27 Start statistics project`,
    items: [
      ['Quiz 5.1-5.2', '2027-01-12', null],
      ['Chapter 5 Test', '2027-01-21', null],
      ['Notebook check', '2027-01-22', null],
      ['Test corrections', '2027-01-25', null],
    ],
  },
  {
    name: 'weight before the dates',
    ...UK,
    text: `Component Weighting Release date Submission date
Lab report 1 10% Mon 5 Oct Mon 19 Oct
Lab report 2 10% Mon 2 Nov Mon 16 Nov
Group design review 20% Mon 9 Nov Fri 11 Dec
MCQ test 15% n/a Wed 2 Dec
Examination 45% n/a 20 January 2027
Total 100%`,
    items: [
      ['Lab report 1', '2026-10-19', 10],
      ['Lab report 2', '2026-11-16', 10],
      ['Group design review', '2026-12-11', 20],
      ['MCQ test', '2026-12-02', 15],
      ['Examination', '2027-01-20', 45],
    ],
  },
  {
    name: 'weeks with dated days',
    ...US,
    text: `Grade breakdown
Paper 1: 15%   Paper 2: 25%
Midterm: 20%   Final exam: 30%
Schedule
WEEK 1
Tues, Jan 12: Introductions
Thurs, Jan 14: Plato, Apology
WEEK 4
Tues, Feb 2: Descartes
*** Paper 1 due ***
Thurs, Feb 4: Discuss paper topics
WEEK 8
Tues, Mar 2: Catch up and review for the midterm
Thurs, Mar 4: IN-CLASS MIDTERM
WEEK 13
Tues, Apr 6: Hume (Paper 2 due Friday by 5 pm)
Final exam: Tuesday, May 4, 3:30-5:30`,
    items: [
      ['Paper 1', '2027-02-02', 15],
      ['Midterm', '2027-03-04', 20],
      ['Paper 2', '2027-04-09', 25],
      ['Final exam', '2027-05-04', 30],
    ],
  },
  {
    name: 'prose with several items in a sentence',
    ...UK,
    text: `There will be two class tests, on 14 October and 18 November, each worth 10%. A commentary
(20%) is due on 30 October, a translation (25%) on 27 November and the oral exam (35%) is on 15
January. Essay titles will be released on 5 October.`,
    items: [
      ['Class test 1', '2026-10-14', 10],
      ['Class test 2', '2026-11-18', 10],
      ['Commentary', '2026-10-30', 20],
      ['Translation', '2026-11-27', 25],
      ['Oral exam', '2027-01-15', 35],
    ],
  },
  {
    name: 'homework timetable',
    ...UK,
    text: `Year 8 Geography homework, autumn term
Homework  Date set  Date due
Volcano model  22/9  6/10
Map skills sheet  6/10  13/10
Earthquake newspaper article  3/11  17/11
Revise for assessment  24/11  1/12
End of unit assessment on 2nd December
INSET day 4/1`,
    items: [
      ['Volcano model', '2026-10-06', null],
      ['Map skills sheet', '2026-10-13', null],
      ['Earthquake newspaper article', '2026-11-17', null],
      ['End of unit assessment', '2026-12-02', null],
    ],
  },
  {
    name: 'online modules',
    ...US,
    text: `Module 1: Foundations (Jan 11 - Jan 24)
- Watch the welcome video
- Discussion post 1, due Jan 17 at 11:59 PM (2%)
- Module 1 quiz, opens Jan 20, closes Jan 24 (5%)
Module 2: Cash flow (Jan 25 - Feb 7)
- Read the annual report
- Case study: Budget airline - due 2/7 - 15% of grade
Module 3: Valuation (Feb 8 - Feb 21)
- Spreadsheet model (18%)
  Due Sunday, February 21`,
    items: [
      ['Discussion post 1', '2027-01-17', 2],
      ['Module 1 quiz', '2027-01-24', 5],
      ['Case study: Budget airline', '2027-02-07', 15],
      ['Spreadsheet model', '2027-02-21', 18],
    ],
  },
  {
    name: 'date, item and weight',
    today: '2026-10-20',
    locale: 'en-CA',
    text: `Date  Evaluation  Weight
Oct 6  Test 1  15%
Oct 27  Lab practical  10%
Nov 10  Fall reading week
Nov 17  Test 2  15%
Dec 1  Infographic  12.5%
Dec 14  Final Exam  40%
TBA  Pop quizzes  7.5%`,
    items: [
      ['Test 1', '2026-10-06', 15],
      ['Lab practical', '2026-10-27', 10],
      ['Test 2', '2026-11-17', 15],
      ['Infographic', '2026-12-01', 12.5],
      ['Final Exam', '2026-12-14', 40],
    ],
  },
  {
    name: 'weeks with lists of what is due',
    ...US,
    text: `Week 2 (1/18)
Topic: Writing a lab report
Due: Safety quiz; Prelab 1
Week 3 (1/25)
Topic: Statistical tests
Readings: Paper on enzyme kinetics
Due:
- Lab report 1 (8%)
- Problem set 1 (3%)
Week 5 (2/8)
Topic: Exam preparation
Due: nothing
Week 6 (2/15)
Exam 1 (20%), Wednesday`,
    items: [
      ['Safety quiz', '2027-01-18', null],
      ['Prelab 1', '2027-01-18', null],
      ['Lab report 1', '2027-01-25', 8],
      ['Problem set 1', '2027-01-25', 3],
      ['Exam 1', '2027-02-17', 20],
    ],
  },
  {
    name: 'grading apart from deadlines',
    ...UK,
    text: `Music Technology
Marks
Recording portfolio ..... 35 %
Listening test ..... 15 %
Composition ..... 30 %
Evaluation report ..... 20 %
Key dates
Studio induction - 1st Oct
Listening test - Thurs 12th Nov, room 2/10
Composition -
3/12
Recording portfolio hand-in: 11th February
Evaluation report: 4.30pm on 4/3/27
Christmas concert - 15th Dec`,
    items: [
      ['Listening test', '2026-11-12', 15],
      ['Composition', '2026-12-03', 30],
      ['Recording portfolio', '2027-02-11', 35],
      ['Evaluation report', '2027-03-04', 20],
    ],
  },
];
