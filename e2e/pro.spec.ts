import {
  button,
  checkbox,
  fill,
  input,
  openAssignment,
  openTab,
  pick,
  tap,
  text,
  toast,
} from './testing/actions';
import { expect, test } from './testing/fixtures';
import { assignment, onboarded, subject } from '@leeway/core/work/testing/drafts';

const several = (count) =>
  Array.from({ length: count }, (_, n) => assignment(`Set ${n + 1}`, `2027-03-${10 + n} 09:00`));
const oneStep = (minutes) => [
  onboarded(),
  subject('Maths'),
  assignment('Notes', '2027-03-02 09:00', { steps: { Read: minutes } }),
];
const figure = (page, name) =>
  page.getByRole('group', { name, exact: true }).and(page.locator(':not([inert] *)'));

test('acceptance 1: a sixth assignment on the free plan opens the upgrade sheet', async ({
  world,
}) => {
  const student = await world.student([onboarded(), subject('Maths'), ...several(5)]);
  const { page } = student;
  await openTab(page, 'Assignments');
  await expect(button(page, /^Pro adds unlimited/)).toBeVisible();
  await tap(page, 'Add assignment');
  await expect(page.getByRole('dialog', { name: 'Up to 5 at a time' })).toBeVisible();
  await expect(input(page, 'Title')).toHaveCount(0);
  expect((await student.stored()).assignments).toHaveLength(5);

  await tap(page, 'See plans');
  await expect(text(page, /^No money is taken in this build/)).toBeVisible();
  await page.context().setOffline(true);
  await tap(page, 'Pro monthly');
  await expect(text(page, 'Purchases need a connection.')).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, 'Pro monthly');
  await tap(page, 'Add assignment');
  await expect(input(page, 'Title')).toBeVisible();
});

test('after a downgrade extras stay planned, and reopening counts toward the cap', async ({
  world,
}) => {
  const { page } = await world.student([onboarded(), subject('Maths'), ...several(6)], {
    plan: 'pro',
  });
  await openTab(page, 'Settings');
  await tap(page, /^Subscription/);
  await tap(page, 'Switch to Free');
  await expect(text(page, "You're on Free.")).toBeVisible();
  await tap(page, 'Close');
  await openAssignment(page, 'Set 6');
  await expect(text(page, /^Fits: /)).toBeVisible();
  await tap(page, 'Mark done');
  await tap(page, 'Reopen');
  await tap(page, 'Not now');
  await expect(text(page, 'All done')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Grades');
  await expect(text(page, 'Grades are part of Pro')).toBeVisible();
});

test('acceptance 5: a 30-minute step that took 45 sets the pace to 1.1', async ({ world }) => {
  const { page } = await world.student(oneStep(30), { plan: 'pro' });
  await tap(page, /^Read · Notes/);
  await tap(page, 'Start timer');
  await world.moveClock(26);
  await tap(page, 'Skip break');
  await world.moveClock(5);
  await tap(page, 'Pause');
  await world.moveClock(40);
  await tap(page, 'Resume');
  await world.moveClock(15);
  await tap(page, 'Finish step');
  await expect(input(page, 'Minutes of work')).toHaveValue('45');
  await tap(page, 'Save and finish');
  await expect(checkbox(page, 'Done: Read · Notes')).toBeChecked();
  await openTab(page, 'Settings');
  await tap(page, /^Subjects/);
  await expect(text(page, 'Difficulty 2 · pace 1.1×')).toBeVisible();
});

test('the timer survives a restart, and says in the app when a phase ends', async ({ world }) => {
  const { page } = await world.student(oneStep(30), { plan: 'pro' });
  await tap(page, /^Read · Notes/);
  await tap(page, 'Start timer');
  await world.moveClock(10);
  await page.reload();
  await tap(page, 'Back to the running timer');
  await expect(page.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);
  await page.clock.runFor(1000);
  await world.moveClock(15);
  await expect(toast(page)).toContainText("That's a round done. Take a break.");
});

test('the daily nudge shows in the app at the chosen time, and never at night', async ({
  world,
}) => {
  const { page } = await world.student(oneStep(30));
  await openTab(page, 'Settings');
  await tap(page, /^Nudge time/);
  await fill(page, { 'Nudge me at': '22:30' });
  await tap(page, 'Save');
  await expect(text(page, /Nudges never come at night/)).toBeVisible();
  await fill(page, { 'Nudge me at': '19:00' });
  await tap(page, 'Save');
  await page.clock.runFor(1000);
  await world.moveClock('2027-03-01 19:01');
  await expect(toast(page)).toContainText('You have 1 evening for Notes.');
});

test('acceptance 7: What-If shows the new grade and saves nothing', async ({ world }) => {
  const { page } = await world.student([onboarded(), subject('Maths')], { plan: 'pro' });
  await openTab(page, 'Grades');
  await tap(page, /^Maths,/);
  for (const [name, weight, score, grade] of [
    ['Tests', '60', '80', '80%'],
    ['Homework', '40 %', '100', '88%'],
  ]) {
    await tap(page, 'Add a category');
    await fill(page, { Name: name, 'Grade weight (%)': weight });
    await tap(page, 'Save');
    await tap(page, 'Add a score');
    await pick(page, name);
    await fill(page, { Score: score });
    await tap(page, 'Save');
    await expect(figure(page, `Grade: ${grade}`)).toBeVisible();
  }
  await tap(page, 'What-If?');
  await pick(page, 'Tests');
  await fill(page, { Score: '100' });
  await expect(figure(page, 'Grade would be: 94%')).toBeVisible();
  await expect(figure(page, 'GPA would be: 4.00')).toBeVisible();
  await tap(page, 'Close');
  await expect(figure(page, 'Grade: 88%')).toBeVisible();
  await page.reload();
  await openTab(page, 'Grades');
  await expect(figure(page, 'Weighted GPA: 3.30')).toBeVisible();
});
