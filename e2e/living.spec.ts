import {
  acceptNextQuestion,
  button,
  checkbox,
  drag,
  fill,
  input,
  openAssignment,
  openTab,
  pick,
  tap,
  text,
  toast,
  addAssignment,
} from './testing/actions';
import { expect, test } from './testing/fixtures';
import {
  assignment,
  commitment,
  onboarded,
  subject,
  wallClock,
  windows,
} from '@leeway/core/work/testing/drafts';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const HOUR = 75;

/** Read is planned for Monday at 20:50, and Write for Wednesday at 20:50. */
const twoSteps = () => [
  onboarded(),
  subject('Maths'),
  assignment('Notes', '2027-03-04 09:00', { steps: { Read: 40, Write: 40 } }),
];
const block = (page, step) => button(page, new RegExp(`^${step} · Notes, \\w+day`));
const columnWidth = async (page) => (await page.getByTestId('week-grid').boundingBox()).width / 7;

test('acceptance 11: a step left unticked yesterday is missed and planned again', async ({
  world,
}) => {
  const student = await world.student(twoSteps());
  await expect(checkbox(student.page, 'Done: Read · Notes')).toBeVisible();
  await world.closeDevices();
  await world.moveClock('2027-03-02 07:30');

  const page = await world.device(student);
  await openAssignment(page, 'Notes');
  await expect(text(page, 'Missed Mon — moved to today')).toBeVisible();
  await expect
    .poll(async () => (await student.stored()).active[0].steps[0].misses.map(({ day }) => day))
    .toEqual(['2027-03-01']);
  const [read] = (await student.stored()).active[0].steps;
  expect(wallClock(read.planned[0].start)).toBe('2027-03-02 20:50');
});

test('an unticked step stays until midnight, and moves then with the app open', async ({
  world,
}) => {
  const { page } = await world.student(twoSteps());
  await world.moveClock('2027-03-01 23:58');
  await expect(button(page, /^Read · Notes, Maths · 8:50.PM · 40.min$/)).toBeVisible();
  await world.moveClock('2027-03-02 00:01');
  await expect(text(page, 'Tuesday, March 2')).toBeVisible();
  await expect(text(page, 'Missed Mon — moved to today')).toBeVisible();
});

test('a tick builds the streak and can be taken back', async ({ world }) => {
  const { page } = await world.student(twoSteps());
  await expect(text(page, 'You have 3 evenings for Notes — plenty of time.')).toBeVisible();
  await checkbox(page, 'Done: Read · Notes').click();
  await expect(text(page, '1-day streak')).toBeVisible();
  await expect(text(page, /^Next · Wed, 8:50.PM$/)).toBeVisible();
  await checkbox(page, 'Done: Read · Notes').click();
  await expect(button(page, /^Read · Notes, Maths · 8:50.PM/)).toBeVisible();
  await expect(text(page, 'Tick a step to start a streak')).toBeVisible();
});

test('"Not tonight" moves a step to another day, with Undo', async ({ world }) => {
  const { page } = await world.student(twoSteps());
  await tap(page, /^Read · Notes/);
  await expect(text(page, /^Latest free time/)).toBeVisible();
  await tap(page, 'Not tonight');
  await expect(toast(page)).toContainText('Read moved to tomorrow.');
  await tap(page, 'Back');
  await expect(text(page, 'Nothing planned today — add an assignment.')).toBeVisible();
  await tap(page, 'Undo');
  await expect(checkbox(page, 'Done: Read · Notes')).toBeVisible();
});

test('dragging a sitting to another day snaps it to five minutes and pins it', async ({
  world,
}) => {
  const { page } = await world.student(twoSteps());
  await openTab(page, 'Calendar');
  await block(page, 'Read').waitFor();
  await drag(page, block(page, 'Read'), await columnWidth(page), -2 * HOUR - 2);
  await expect(block(page, 'Read')).toHaveAccessibleName(
    /Tuesday, March 2, 6:50.PM, 40.min, Pinned/,
  );
  await block(page, 'Read').click();
  await expect(text(page, 'You pinned it here, so it stays.')).toBeVisible();
  await tap(page, 'Unpin');
  await expect(button(page, 'Unpin')).toHaveCount(0);
});

test('a sitting can be dragged by touch', async ({ world }) => {
  const { page } = await world.student(twoSteps(), { hasTouch: true });
  await openTab(page, 'Calendar');
  await block(page, 'Write').scrollIntoViewIfNeeded();
  const { x, y } = await block(page, 'Write').boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, dy) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: dy === undefined ? [] : [{ x: x + 20, y: y + 20 + dy }],
    });
  await touch('touchStart', 0);
  for (let dy = 5; dy <= HOUR; dy += 5) await touch('touchMove', -dy);
  await touch('touchEnd');
  await expect(block(page, 'Write')).toHaveAccessibleName(
    /Wednesday, March 3, 7:50.PM, 40.min, Pinned/,
  );
});

test('a bad drop springs back with its reason', async ({ world }) => {
  const { page } = await world.student([
    ...twoSteps(),
    commitment('Swim practice', [3], '17:00', '19:30'),
  ]);
  await openTab(page, 'Calendar');
  await block(page, 'Write').waitFor();
  const home = await block(page, 'Write').boundingBox();
  for (const [dx, dy, reason] of [
    [0, -3 * HOUR, "That's during Swim practice."],
    [await columnWidth(page), 0, 'That would end after the work is due.'],
  ]) {
    await drag(page, block(page, 'Write'), dx, dy);
    await expect(toast(page)).toContainText(reason);
    await expect.poll(() => block(page, 'Write').boundingBox()).toEqual(home);
  }
  await expect(block(page, 'Write')).toHaveAccessibleName(/Wednesday, March 3, 8:50.PM, 40.min$/);
});

test('"Move to…" pins without a gesture, and says what else moved', async ({ world }) => {
  const { page } = await world.student(twoSteps());
  await tap(page, /^Read · Notes/);
  await tap(page, /^Move to…/);
  await fill(page, { Starts: '09:00' });
  await tap(page, 'Move and pin');
  await expect(text(page, 'That time has already passed.')).toBeVisible();
  await tap(page, /^Date,/);
  await tap(page, 'Wednesday, March 3');
  await fill(page, { Starts: '20:00' });
  await tap(page, 'Move and pin');
  await expect(toast(page)).toContainText(/Read is pinned to Wed, 8:00.PM\./);
});

test('tapping empty time adds a commitment, and the plan makes way', async ({ world }) => {
  const { page } = await world.student(twoSteps());
  await openTab(page, 'Calendar');
  await block(page, 'Write').waitFor();
  await page
    .getByTestId('week-grid')
    .click({ position: { x: 2.5 * (await columnWidth(page)), y: 20.1 * HOUR } });
  await expect(input(page, 'Starts')).toHaveValue('20:00');
  await fill(page, { Title: 'Concert', Ends: '22:00' });
  await tap(page, 'Save');
  await expect(toast(page)).toContainText(/Write for Notes moved to Wed, 7:20.PM\./);
  await expect(block(page, 'Write')).toHaveAccessibleName(/Wednesday, March 3, 7:20.PM/);
  await pick(page, 'Month');
  await tap(page, /Thursday, March 4, 0 steps, Due: Notes/);
  await expect(button(page, /^Due: Notes, Maths · 9:00.AM/)).toBeVisible();
});

test('a shortfall offers remedies that work, with Undo', async ({ world }) => {
  const studyWindows = windows(EVERY_DAY, '16:00', '19:00');
  const { page } = await world.student([
    onboarded({ studyWindows }),
    subject('Maths'),
    commitment('Swim practice', [1], '16:00', '18:00'),
  ]);
  await addAssignment(page, { title: 'Set 4', due: 'Tuesday, March 2' });
  await expect(text(page, '60 min still to place.')).toBeVisible();
  await expect(button(page, 'Study 60 min longer each week: Mon')).toBeVisible();
  await tap(page, 'Skip Swim practice once (today)');
  await expect(toast(page)).toContainText('Fits: 1 evening, done today');
  await tap(page, 'Undo');
  await expect(text(page, 'Needs more time — extend windows or move a commitment')).toBeVisible();
});

test('a save that leaves other work short names it', async ({ world }) => {
  const drafts = [onboarded(), subject('Maths'), assignment('Worksheet', '2027-03-02 09:00')];
  const { page } = await world.student(drafts);
  await addAssignment(page, { title: 'Portfolio', due: 'Tuesday, March 2', weight: '30' });
  await expect(toast(page)).toContainText('Worksheet now needs more time.');
});

test('past-due work stays listed until it gets a new date or is marked done', async ({ world }) => {
  const { page } = await world.student(twoSteps());
  await world.moveClock('2027-04-05 08:00');
  await tap(page, /^Notes,.*The due date has passed/);
  await expect(button(page, 'Mark done')).toBeVisible();
  await tap(page, 'Pick a new date');
  await pick(page, /^Due Thu/);
  await tap(page, 'Save');
  await expect(toast(page)).toContainText('Fits: 2 evenings, done by Wed');
});

test("Settings offers the device's time zone, and study times follow it", async ({ world }) => {
  const student = await world.student(twoSteps(), { timezoneId: 'America/Los_Angeles' });
  await openTab(student.page, 'Settings');
  await tap(student.page, "Use this device's time zone, America/Los Angeles");
  await expect(button(student.page, /^Use this device's time zone/)).toHaveCount(0);
  await expect
    .poll(async () => (await student.stored()).preferences.timeZone)
    .toBe('America/Los_Angeles');
  const { active, zone } = await student.stored();
  for (const { planned } of active[0].steps)
    expect(zone.timeOf(planned[0].start) >= '16:00').toBe(true);
});

test('a sitting that was done but not ticked can be ticked the next day', async ({ world }) => {
  const { page } = await world.student(twoSteps());
  await world.moveClock('2027-03-02 07:30');
  await tap(page, /^Read · Notes/);
  await checkbox(page, 'Done after all: Missed Mon').click();
  await expect(text(page, 'This step is finished.')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, '1-day streak')).toBeVisible();
  await expect(checkbox(page, 'Done: Read · Notes')).toHaveCount(0);
});

test('a step with no room can be placed by hand, outside the windows', async ({ world }) => {
  const { page } = await world.student([
    onboarded(),
    subject('Maths'),
    assignment('Notes', '2027-03-01 15:55', { steps: { Read: 40 } }),
  ]);
  await openAssignment(page, 'Notes');
  await tap(page, /^Read,.*40 min unscheduled/);
  await tap(page, 'Pick a time…');
  await fill(page, { Starts: '15:10' });
  await tap(page, 'Move and pin');
  await tap(page, 'Back');
  await expect(text(page, 'Fits: 1 evening, done today')).toBeVisible();
});

test('a double tap counts once', async ({ world }) => {
  const { page } = await world.student(twoSteps());
  await button(page, 'Add assignment').dblclick({ delay: 60 });
  await expect(input(page, 'Title')).toBeVisible();
  await tap(page, 'Close');
  await openAssignment(page, 'Notes');
  await button(page, 'Mark done').dblclick({ delay: 60 });
  await expect(text(page, 'All done')).toBeVisible();
});

test("the browser's Back goes back a screen, and asks before dropping a draft", async ({
  world,
}) => {
  const { page } = await world.student(twoSteps());
  await openAssignment(page, 'Notes');
  await tap(page, 'Edit assignment');
  await fill(page, { Title: 'Changed' });
  const place = await page.evaluate('navigation.currentEntry.index');
  const declined = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await Promise.all([declined, page.goBack()]);
  await expect(input(page, 'Title')).toHaveValue('Changed');
  await expect.poll(() => page.evaluate('navigation.currentEntry.index')).toBe(place);
  const question = acceptNextQuestion(page);
  await page.goBack();
  expect(await question).toContain('Discard your changes?');
  await expect(button(page, 'Mark done')).toBeVisible();
  await page.goBack();
  await expect(text(page, '1 of 5 active')).toBeVisible();
});
