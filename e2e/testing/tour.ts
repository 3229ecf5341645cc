import {
  button,
  draftAssignment,
  fill,
  openAssignment,
  openTab,
  pick,
  signIn,
  tap,
  text,
} from './actions';
import { assignment, busyWeek, gradeCategory, subject } from '@leeway/core/work/testing/drafts';

const LONG_TITLE =
  'A very long comparative essay on the causes and consequences of industrialisation'.slice(0, 80);
const LONG_SUBJECT = 'Advanced Placement Comparative Politics!';

const drafts = () => [
  ...busyWeek(),
  subject(LONG_SUBJECT, 5, '#c2637f'),
  assignment(LONG_TITLE, '2027-03-03 09:00', {
    subject: LONG_SUBJECT,
    steps: { [LONG_TITLE]: 45, Review: 30 },
  }),
  assignment('Revision notes', '2027-03-03 09:00', { weight: 2, steps: { Notes: 50 } }),
  gradeCategory('Maths', 'Tests', 60, [78, 82]),
  gradeCategory('Maths', 'Homework', 40, [100]),
];

async function firstRun(world, options, look) {
  const page = await world.device(undefined, options);
  await button(page, 'Send me a code').waitFor();
  await look(page, 'welcome');
  await signIn(world, page, world.newEmail());
  for (const stage of ['time', 'subjects']) {
    await button(page, 'Continue').waitFor();
    await look(page, `onboarding-${stage}`);
    await tap(page, 'Continue');
  }
  await look(page, 'onboarding-commitments');
  await tap(page, 'Go to Today');
  await look(page, 'today-empty');
  await openTab(page, 'Grades');
  await look(page, 'paywall');
}

async function asParent(world, student, options, look) {
  const parent = await world.account([], { role: 'parent', plan: 'family' });
  await student.backend.joinFamily((await parent.backend.family()).joinCode);
  const page = await world.device(parent, options);
  await text(page, 'Due dates').waitFor();
  await look(page, 'parent-home');
  await tap(page, 'Manage family');
  await text(page, 'Invite code').waitFor();
  await look(page, 'manage-family');
}

/** Visits every screen, with the longest titles allowed, and calls `look(page, name)` on each. */
export async function tour(world, options, look) {
  await firstRun(world, options, look);
  const student = await world.student(drafts(), { plan: 'pro', ...options });
  const { page } = student;
  const visit = async (name, label, leave) => {
    await tap(page, label);
    await look(page, name);
    if (leave) await tap(page, leave);
  };

  await look(page, 'today');
  await visit('study-pick', 'Study Mode');
  await button(page, /^Write up results/).click();
  await visit('study', 'Start timer');
  await visit('study-finish', 'Finish step', 'Close');
  await tap(page, 'Stop for now');
  await visit('step', /^Details: Label diagrams/);
  await visit('move', /^Move to/, 'Close');
  await tap(page, 'Back');

  await openTab(page, 'Calendar');
  await look(page, 'week');
  await pick(page, 'Month');
  await look(page, 'month');

  await openTab(page, 'Assignments');
  await look(page, 'assignments');
  await visit('scan', 'Scan a syllabus', 'Back');
  for (const [name, title] of [
    ['assignment', 'Macbeth essay'],
    ['assignment-short', 'Revision notes'],
    ['assignment-long', LONG_TITLE],
  ]) {
    await openAssignment(page, title);
    await text(page, 'Looking for ways to make it fit').waitFor({ state: 'detached' });
    await look(page, name);
    await tap(page, 'Back');
  }
  await draftAssignment(page, {
    title: 'Ecology project',
    subject: 'Biology',
    due: 'Friday, March 26',
    weight: '25',
    template: 'Project',
  });
  await look(page, 'editor');
  await button(page, 'Move step 2 up').scrollIntoViewIfNeeded();
  await look(page, 'editor-steps');
  await tap(page, 'Save');
  await look(page, 'saved');

  await openTab(page, 'Grades');
  await look(page, 'grades');
  await visit('subject-grades', /^Maths,/);
  await visit('category', 'Add a category', 'Close');
  await tap(page, 'What-If?');
  await fill(page, { Score: '100' });
  await look(page, 'what-if');
  await tap(page, 'Close');
  await tap(page, 'Back');

  await openTab(page, 'Settings');
  await look(page, 'settings');
  await visit('study-time', /^Study windows/, 'Close');
  await visit('nudge-time', /^Nudge time/, 'Close');
  await visit('family', /^Family/, 'Back');
  await visit('subjects', /^Subjects/);
  await visit('subject', /active, Maths,/);
  await pick(page, 'Custom');
  await look(page, 'subject-color');
  await tap(page, 'Close');
  await tap(page, 'Back');
  await visit('commitments', /^Commitments/);
  await visit('commitment', /^Swim practice/, 'Close');
  await asParent(world, student, options, look);
}
