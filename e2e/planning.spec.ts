import { minutesIn } from '@leeway/core/planning/effective-minutes';
import {
  acceptNextQuestion,
  addAssignment,
  button,
  checkbox,
  draftAssignment,
  fill,
  input,
  openAssignment,
  openTab,
  pick,
  radio,
  signIn,
  tap,
  text,
  toast,
} from './testing/actions';
import { expect, test } from './testing/fixtures';
import {
  assignment,
  at,
  commitment,
  onboarded,
  subject,
  windows,
  zone,
} from '@leeway/core/work/testing/drafts';

const sittingsOf = (work, title) =>
  work.assignments.find((one) => one.title === title)?.steps.flatMap(({ planned }) => planned) ??
  [];
const endOf = ({ start, minutes }) => start + minutes;

async function synced(student, count) {
  await expect.poll(async () => (await student.stored()).assignments.length).toBe(count);
  return student.stored();
}

test('a new student sets up, plans a heavy essay offline, and finds it after a restart', async ({
  world,
}) => {
  const page = await world.device();
  await signIn(world, page, '  New.Student@Example.com ');
  await expect(text(page, 'America/New York, from this device')).toBeVisible();
  await expect(input(page, 'Daily cap (minutes)')).toHaveValue('180');
  await fill(page, { 'Monday window 1 ends': '21:00' });
  await tap(page, 'Use for Tuesday to Friday too');
  await tap(page, 'Continue');
  await tap(page, 'Add a subject');
  await fill(page, { Name: 'English' });
  await tap(page, 'Save');
  await tap(page, 'Continue');
  await tap(page, 'Add a commitment');
  await checkbox(page, 'Monday').click();
  await tap(page, 'Save');
  await tap(page, 'Go to Today');
  await expect(text(page, 'Nothing planned today — add an assignment.')).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
  await addAssignment(page, {
    title: 'Macbeth',
    due: 'Tuesday, March 9',
    weight: '25%',
    template: 'Essay',
  });
  await expect(toast(page)).toContainText(/Fits: \d evenings, done by Mon, Mar 8/);
  await expect(
    text(page, 'Offline. Your changes are saved here and waiting to sync.'),
  ).toBeVisible();

  await page.reload();
  await expect(checkbox(page, 'Done: Research · Macbeth')).toBeVisible();
  await openAssignment(page, 'Macbeth');
  await expect(
    text(page, 'Worth 25%: an 8-day runway instead of 5, and a buffer day.'),
  ).toBeVisible();
  await expect(text(page, '240 min × 1.1 for difficulty 3 rounds up to 270 min')).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'Tuesday, March 9, Buffer, Due' })).toBeVisible();
});

test('acceptance 2: work is planned around practice and ends before it is due', async ({
  world,
}) => {
  const studyWindows = windows([1, 2, 3, 4, 5], '16:00', '21:00');
  const student = await world.student([
    onboarded({ studyWindows }),
    subject('Maths', 3),
    commitment('Practice', [1], '16:00', '18:00'),
  ]);
  await addAssignment(student.page, { title: 'Set 4', due: 'Thursday, March 4' });

  const sittings = sittingsOf(await synced(student, 1), 'Set 4');
  expect(minutesIn(sittings)).toBe(140);
  expect(zone.dayOf(sittings[0].start)).toBe('2027-03-01');
  expect(sittings[0].start).toBeGreaterThanOrEqual(at('2027-03-01 18:00'));
  expect(endOf(sittings.at(-1))).toBeLessThanOrEqual(at('2027-03-04 09:00'));
  await expect(checkbox(student.page, 'Done: Look over notes · Set 4')).toBeVisible();
});

test('acceptance 3: 25% gets a longer runway and a buffer day', async ({ world }) => {
  const plans = {};
  for (const weight of ['10', '25']) {
    const student = await world.student([onboarded(), subject('Maths', 3)]);
    await draftAssignment(student.page, {
      title: 'Report',
      due: 'Friday, March 12',
      time: '09:00',
      weight,
    });
    await expect(
      text(student.page, 'Worth 25%: a 5-day runway instead of 3, and a buffer day.'),
    ).toHaveCount(weight === '25' ? 1 : 0);
    await tap(student.page, 'Save');
    plans[weight] = sittingsOf(await synced(student, 1), 'Report');
  }
  expect(endOf(plans[25].at(-1))).toBeLessThanOrEqual(at('2027-03-11 23:59'));
  expect(zone.dayOf(plans[25][0].start)).toBe('2027-03-07');
  expect(zone.dayOf(plans[10][0].start)).toBe('2027-03-09');
});

test('acceptance 4: difficulty 5 gets 1.45 times the minutes of difficulty 1', async ({
  world,
}) => {
  const student = await world.student([onboarded(), subject('Art', 1), subject('Physics', 5)]);
  for (const name of ['Art', 'Physics'])
    await addAssignment(student.page, { title: name, subject: name, due: 'Friday, March 12' });
  const work = await synced(student, 2);
  expect([minutesIn(sittingsOf(work, 'Art')), minutesIn(sittingsOf(work, 'Physics'))]).toEqual([
    110, 160,
  ]);
});

test('a plain assignment takes four taps and its title', async ({ world }) => {
  const { page } = await world.student([onboarded(), subject('Maths'), subject('English')]);
  await tap(page, 'Add assignment');
  await expect(input(page, 'Title')).toBeFocused();
  await page.keyboard.type('<b>Fractions</b> & {{title}} $t(app.name)');
  await pick(page, 'Maths');
  await pick(page, /^Due Thu/);
  await tap(page, 'Save');
  await expect(toast(page)).toContainText(/Fits: \d evenings, done by Wed/);
  await expect(
    checkbox(page, 'Done: Look over notes · <b>Fractions</b> & {{title}} $t(app.name)'),
  ).toBeVisible();
});

test('the editor names each mistake at its field and keeps what was typed', async ({ world }) => {
  const student = await world.student([onboarded(), subject('Maths')]);
  const { page } = student;
  await draftAssignment(page, { title: '  ', due: 'Monday, March 1', weight: '120' });
  await fill(page, { 'Step 2 minutes': '601' });
  await tap(page, 'Save');
  for (const message of [
    'Give it a title.',
    "That's in the past. Pick a later date or time.",
    'Enter a weight from 0 to 100, like 25 or 12.5.',
    'Enter minutes from 5 to 600.',
  ]) {
    await expect(text(page, message)).toBeVisible();
  }
  await expect(input(page, 'Grade weight (%)')).toHaveValue('120');

  page.once('dialog', (dialog) => dialog.dismiss());
  await tap(page, 'Close');
  await fill(page, {
    Title: 'Proofs',
    'Grade weight (%)': '12,5',
    'Step 2 minutes': '50',
    'Total time (minutes)': '4h',
    'Step 1 name': 'Warm up',
  });
  await pick(page, /^Due Sun/);
  await tap(page, 'Move step 3 up');
  await tap(page, 'Delete step 4');
  await tap(page, 'Add a step');
  await fill(page, { 'Step 4 name': 'Hand in' });
  await tap(page, 'Save');
  const [saved] = (await synced(student, 1)).assignments;
  expect(saved.gradeWeightPct).toBe(12.5);
  expect(saved.steps.map(({ title, estMin }) => `${title} ${estMin}`)).toEqual([
    'Warm up 20',
    'Second half 100',
    'First half 100',
    'Hand in 30',
  ]);
});

test('a subject made from the editor is chosen there', async ({ world }) => {
  const { page } = await world.student([onboarded()]);
  await tap(page, 'Add assignment');
  await fill(page, { Title: 'Verbs' });
  await tap(page, 'New subject');
  await fill(page, { Name: 'French' });
  await tap(page, 'Save');
  await expect(radio(page, 'French')).toBeChecked();
  await expect(input(page, 'Title')).toHaveValue('Verbs');
});

test('deleting has Undo, and a subject with assignments asks first', async ({ world }) => {
  const { page } = await world.student([
    onboarded(),
    subject('Maths'),
    assignment('Set 4', '2027-03-04 09:00'),
  ]);
  await openAssignment(page, 'Set 4');
  await tap(page, 'Delete assignment');
  await expect(text(page, '0 of 5 active')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^Set 4,/)).toBeVisible();

  await openTab(page, 'Settings');
  await tap(page, /^Subjects/);
  await tap(page, /active, Maths,/);
  const question = acceptNextQuestion(page);
  await tap(page, 'Delete subject');
  expect(await question).toContain('Its assignment is deleted with it.');
  await expect(text(page, 'No subjects yet.')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^1 active, Maths/)).toBeVisible();
});
