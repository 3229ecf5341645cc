import type { LabelledPage } from './labelled-page';

const US = { today: '2027-01-06', locale: 'en-US' };
const UK = { today: '2026-09-21', locale: 'en-GB' };

export const FIRST_PAGES: LabelledPage[] = [
  {
    name: 'ruled table with three date columns',
    ...UK,
    text: `GEOG2041 Rivers and Coasts 2026/27
| Assessment | Set | Deadline | Feedback | Weighting |
|---|---|---|---|---|
| Field notebook | 05/10 | 02/11 | 23/11 | 12,5% |
| Flood risk briefing | 02/11 | 07/12 | 11/01 | 37.5% |
| Poster | 11/01 | 08/02 | 01/03 | 10 % |
| Written exam (2 hours) | | 12/05 | | 40% |
Late work loses 5% per day. The pass mark is 40%.`,
    items: [
      ['Field notebook', '2026-11-02', 12.5],
      ['Flood risk briefing', '2026-12-07', 37.5],
      ['Poster', '2027-02-08', 10],
      ['Written exam', '2027-05-12', 40],
    ],
  },
  {
    name: 'schedule with a topic column',
    ...US,
    text: `PSY 101 - Spring 2027
Week  Date  Topic  Reading  Due
1  Jan 12  What is psychology?  Ch. 1
2  Jan 19  Research methods  Ch. 2  Quiz 1
3  Jan 26  Hypothesis testing  Ch. 3  HW 1 due
4  Feb 2  Sensation and perception  Ch. 4  Quiz 2  Reflection paper due
5  Feb 9  Midterm review
6  Feb 16  Midterm exam
7  Feb 23  Memory  Ch. 7  Final project assigned
8  Mar 2  Spring break - no class
9  Mar 9  Learning  Ch. 8  Final project due
Grading
Quizzes 10%
Homework 15%
Reflection paper 15%
Midterm 25%
Final project 35%`,
    items: [
      ['Quiz 1', '2027-01-19', null],
      ['HW 1', '2027-01-26', null],
      ['Quiz 2', '2027-02-02', null],
      ['Reflection paper', '2027-02-02', 15],
      ['Midterm exam', '2027-02-16', 25],
      ['Final project', '2027-03-09', 35],
    ],
  },
  {
    name: 'wrapped prose',
    ...US,
    text: `Ethics and Society
We meet on Mondays in Room 2/14, starting January 11. Your first essay is due on
February 8 and is worth 15% of the final grade. The midterm will be held in class on March
1 (20%), and the second essay, worth 25%, must be submitted by 11:59 p.m. on April 5.
There is no class on March 15. You will also give a short presentation. It is due April 19 and
counts for 10 percent. The final exam (30%) takes place on Monday, May 10, 2027.`,
    items: [
      ['First essay', '2027-02-08', 15],
      ['Midterm', '2027-03-01', 20],
      ['Second essay', '2027-04-05', 25],
      ['Short presentation', '2027-04-19', 10],
      ['Final exam', '2027-05-10', 30],
    ],
  },
  {
    name: 'daily list',
    ...US,
    text: `Chemistry, block B
Mon 1/4 - Quiz: lab safety
Tue 1/5 - Moles, part 1/2. HW: p. 112 #1-15
Thu 1/7 - Flame test demo
Fri 1/8 - Mole worksheet due; begin lab report
Mon 1/18 - No school
Tue 1/19 - Study for Unit 4 test
Wed 1/20 - UNIT 4 TEST
Fri 1/22 - Gases. Lab report due, vocab quiz
Mon 1/25 - Go over test
Tue 1/26 - Field trip permission slip due`,
    items: [
      ['Quiz: lab safety', '2027-01-04', null],
      ['Mole worksheet', '2027-01-08', null],
      ['Unit 4 test', '2027-01-20', null],
      ['Lab report', '2027-01-22', null],
      ['Vocab quiz', '2027-01-22', null],
    ],
  },
  {
    name: 'week headings with weekdays',
    ...US,
    text: `Week 1: Origins (January 11-15)
• Lecture: the personal essay as a form
• Read pp. 1-40
Week 2: January 18-22
• Essay structure
• Reading quiz on Friday
• Assigned: Memoir essay (20%)
Week 4 (Feb 1 - Feb 5)
• Tuesday: peer workshop
• Thursday: Memoir essay draft due
Week 6 (Feb 15)
• Memoir essay due Feb 19
Week 8 (Mar 1)
• Midterm exam (30%)`,
    items: [
      ['Reading quiz', '2027-01-22', null],
      ['Memoir essay draft', '2027-02-04', null],
      ['Memoir essay', '2027-02-19', 20],
      ['Midterm exam', '2027-03-01', 30],
    ],
  },
  {
    name: 'blocks with labelled lines',
    ...UK,
    text: `Module handbook: Marketing
Assignment 1: Brand audit
Weighting: 30%
Length: 1,500 words
Submission deadline: Thursday 12th November 2026, 12 noon
Feedback by 3rd December

Mapping a customer journey (20%)
Work in pairs. The map should fit on one sheet.
Due: 14 Jan

Final examination
50%
Date: 18 May`,
    items: [
      ['Assignment 1: Brand audit', '2026-11-12', 30],
      ['Mapping a customer journey', '2027-01-14', 20],
      ['Final examination', '2027-05-18', 50],
    ],
  },
  {
    name: 'dates above their items',
    ...UK,
    text: `Year 10 French
Monday 5 October
Vocabulary test
Monday 12 October
Listening practice
26-30 October
Half term
Monday 9 November
Hand in holiday postcard
Speaking assessment`,
    items: [
      ['Vocabulary test', '2026-10-05', null],
      ['Holiday postcard', '2026-11-09', null],
      ['Speaking assessment', '2026-11-09', null],
    ],
  },
  {
    name: 'series and an inline grading list',
    today: '2026-08-25',
    locale: 'en-US',
    text: `MATH 221, Fall 2026
Grading: quizzes 5% each, first midterm 20%, second midterm 25%, final exam 40%.
Important dates
Quizzes: Sept. 9, Oct. 14 and Nov. 18
Midterm 1 ........ Sept. 30
Midterm 2 ........ Nov. 4
Last day to withdraw ........ Nov. 6
Thanksgiving ........ Nov. 25-27
Final exam ........ Dec. 15, 8:00-10:00 am`,
    items: [
      ['Quiz 1', '2026-09-09', 5],
      ['Quiz 2', '2026-10-14', 5],
      ['Quiz 3', '2026-11-18', 5],
      ['Midterm 1', '2026-09-30', 20],
      ['Midterm 2', '2026-11-04', 25],
      ['Final exam', '2026-12-15', 40],
    ],
  },
  {
    name: 'numbered list',
    ...US,
    text: `CS 150 deliverables
1. Programming assignment 1 (10%) - assigned 1/14, due 1/28
2. Project proposal (5%), due 2/9 at 5pm
3. Exam 1 - moved from 2/18 to 2/25 - 20%
4. Literature review, 15%, due 2027-03-11
5. Team project: 30% (due April 22nd)
Exam 1 review session: 2/16
Tuition is due January 20.`,
    items: [
      ['Programming assignment 1', '2027-01-28', 10],
      ['Project proposal', '2027-02-09', 5],
      ['Exam 1', '2027-02-25', 20],
      ['Literature review', '2027-03-11', 15],
      ['Team project', '2027-04-22', 30],
    ],
  },
  {
    name: 'day-first page on a month-first phone',
    today: '2026-10-01',
    locale: 'en-US',
    text: `Task  Due date  Weight (%)
Circuit analysis 1  16.10.2026  15
Circuit analysis 2  06.11.2026  15
Design log  04/12  20
Class test  11-Jan-27  50`,
    items: [
      ['Circuit analysis 1', '2026-10-16', 15],
      ['Circuit analysis 2', '2026-11-06', 15],
      ['Design log', '2026-12-04', 20],
      ['Class test', '2027-01-11', 50],
    ],
  },
];
