import type { LabelledPage } from './labelled-page';

const US = { today: '2027-01-06', locale: 'en-US' };
const UK = { today: '2026-09-21', locale: 'en-GB' };

export const SECOND_PAGES: LabelledPage[] = [
  {
    name: 'economics table',
    ...US,
    text: `ECON 202 Macroeconomics
Lectures MWF 10:00-10:50, Hall 1/4
Item  Handed out  Due  % of grade
Problem Set #1  Jan 15  Jan 29  4%
Data exercise  Jan 29  Feb 12  6%
Exam I  Feb 24  20%
Policy memo  Mar 1  Mar 26  15%
Guest lecture  Apr 2
Exam II  Apr 7  20%
Participation  ongoing  5%
Final  May 6  30%`,
    items: [
      ['Problem Set #1', '2027-01-29', 4],
      ['Data exercise', '2027-02-12', 6],
      ['Exam I', '2027-02-24', 20],
      ['Policy memo', '2027-03-26', 15],
      ['Exam II', '2027-04-07', 20],
      ['Final', '2027-05-06', 30],
    ],
  },
  {
    name: 'English class calendar',
    ...US,
    text: `English 9 - third quarter
Jan. 11: Introduce Romeo and Juliet
Jan. 13: Read Act 1; journal entry due
Jan. 15: Act 1 quiz
Jan. 19: Essay writing tips
Jan. 21: Acts 2-3. Character map due
Jan. 25: Test review
Jan. 27: Test, Acts 1-3
Feb. 1: Work day for scene performances
Feb. 3: Rough draft due, peer editing
Feb. 10: Final essay due (100 points)
Feb. 15: Presidents' Day`,
    items: [
      ['Journal entry', '2027-01-13', null],
      ['Act 1 quiz', '2027-01-15', null],
      ['Character map', '2027-01-21', null],
      ['Test', '2027-01-27', null],
      ['Rough draft', '2027-02-03', null],
      ['Final essay', '2027-02-10', null],
    ],
  },
  {
    name: 'UK handbook prose',
    ...UK,
    text: `Assessment
This module is assessed by a 2,000-word essay (40%) and an unseen examination (60%).
The essay should be submitted via Turnitin by 2pm on Wednesday 25 November. Marks will be
returned on 16 December. The examination will take place on 13 January.
Seminars start on 28 September and there is a revision lecture on 9 December.`,
    items: [
      ['Essay', '2026-11-25', 40],
      ['Examination', '2027-01-13', 60],
    ],
  },
  {
    name: 'UK weeks',
    ...UK,
    text: `Week 1 - w/c 28 September
Lecture: Contract formation
Week 3 - w/c 12 October
Seminar: Consideration
Case note set
Week 5 - w/c 26 October
Case note due (25%)
Week 6 - w/c 2 November
Reading week
Week 9 - w/c 23 November
Online test (15%), Thursday 26 November
Week 11 - w/c 7 December
Deadline: Problem question (60%)`,
    items: [
      ['Case note', '2026-10-26', 25],
      ['Online test', '2026-11-26', 15],
      ['Problem question', '2026-12-07', 60],
    ],
  },
  {
    name: 'studio course with dates below',
    ...US,
    text: `ART 120 Drawing
How you are graded
Sketchbook - 20%
Still life - 15%
Self-portrait - 25%
Final portfolio - 40%
Due dates
Still life
February 5
Self-portrait
March 12
Sketchbook
April 16
Final portfolio
Friday, April 30
Studio closed March 22-26`,
    items: [
      ['Still life', '2027-02-05', 15],
      ['Self-portrait', '2027-03-12', 25],
      ['Sketchbook', '2027-04-16', 20],
      ['Final portfolio', '2027-04-30', 40],
    ],
  },
  {
    name: 'letter home',
    today: '2026-11-30',
    locale: 'en-US',
    text: `Dear families,
We have a busy month! Students will take a spelling test on December 4 and a fractions quiz on December 9. Book reports are due Friday, December 11. Winter break runs from December 21 to January 1. The science fair project is due January 15 and makes up 30% of the quarter grade. Report cards go home on January 22. Please bring 1/2 cup of flour on December 2.`,
    items: [
      ['Spelling test', '2026-12-04', null],
      ['Fractions quiz', '2026-12-09', null],
      ['Book reports', '2026-12-11', null],
      ['Science fair project', '2027-01-15', 30],
    ],
  },
  {
    name: 'physics schedule',
    ...US,
    text: `Date\tTopic\tAssignment
T 1/12\tKinematics
Th 1/14\tProjectile motion\tHW1 assigned
Th 1/21\tForces\tHW1 due, HW2 assigned
Th 1/28\tFriction\tHW2 due
T 2/2\tReview
Th 2/4\tExam 1 (Ch. 1-4)
T 2/9\tEnergy\tLab 1 due
T 3/9\tExam 2 (Ch. 5-8)
Two exams, 20% each. Homework is 25% of your grade.`,
    items: [
      ['HW1', '2027-01-21', null],
      ['HW2', '2027-01-28', null],
      ['Exam 1', '2027-02-04', 20],
      ['Lab 1', '2027-02-09', null],
      ['Exam 2', '2027-03-09', 20],
    ],
  },
  {
    name: 'sixth-form key dates',
    ...UK,
    text: `A level Biology key dates
- 9 Oct: End of topic test (cells)
- 15 Oct: Parents' evening
- 6 Nov: Required practical write-up due
- 20/11: Trip to the wetland centre
- 1/12: Enzymes homework due
- 11 Jan: Mock exam paper 1
- 25 Jan: Mock results day
- Coursework deadline 19 March (20% of final mark)`,
    items: [
      ['End of topic test', '2026-10-09', null],
      ['Required practical write-up', '2026-11-06', null],
      ['Enzymes homework', '2026-12-01', null],
      ['Mock exam paper 1', '2027-01-11', null],
      ['Coursework', '2027-03-19', 20],
    ],
  },
  {
    name: 'weights first',
    ...US,
    text: `Requirements
10% Map quiz (Jan 28)
20% Primary source analysis (Feb 18)
5% Annotated bibliography (Mar 11)
35% Research paper (Apr 22)
30% Take-home final (May 4)
A = 93-100%, B = 83-92%
Feb 4: The Treaty of 28 June 1919
Apr 22: Research paper due in class`,
    items: [
      ['Map quiz', '2027-01-28', 10],
      ['Primary source analysis', '2027-02-18', 20],
      ['Annotated bibliography', '2027-03-11', 5],
      ['Research paper', '2027-04-22', 35],
      ['Take-home final', '2027-05-04', 30],
    ],
  },
  {
    name: 'due date first in a table',
    today: '2027-02-20',
    locale: 'en-AU',
    text: `Due  Assessment task  Value
12 March  Care plan  25%
2 April  Medication calculation test  15%
7 May  Reflective journal  20%
11 June  Clinical skills exam  40%
Census date 31 March`,
    items: [
      ['Care plan', '2027-03-12', 25],
      ['Medication calculation test', '2027-04-02', 15],
      ['Reflective journal', '2027-05-07', 20],
      ['Clinical skills exam', '2027-06-11', 40],
    ],
  },
];
