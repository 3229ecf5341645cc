import {
  acceptNextQuestion,
  button,
  checkbox,
  fill,
  input,
  openTab,
  pick,
  signIn,
  tap,
  text,
} from './testing/actions';
import { expect, test } from './testing/fixtures';
import { assignment, gradeCategory, onboarded, subject } from '@leeway/core/work/testing/drafts';

const READ = 'Done: Read · Notes';
const withWork = (preferences) => [
  onboarded(preferences),
  subject('Maths'),
  assignment('Notes', '2027-03-04 09:00', { steps: { Read: 40, Write: 40 } }),
];
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

async function signOut(page) {
  await openTab(page, 'Settings');
  await tap(page, /^Sign out/);
}

async function join(page, code) {
  await openTab(page, 'Settings');
  await tap(page, /^Family/);
  await fill(page, { 'Join code': code });
  await tap(page, 'Join family');
}

test('sign-in says what went wrong, and allows a new code', async ({ world }) => {
  const page = await world.device();
  const email = world.newEmail();
  await tap(page, 'Continue with Apple');
  await expect(text(page, /isn't set up here/)).toBeVisible();
  await fill(page, { 'E-mail': email });
  await page.context().setOffline(true);
  await tap(page, 'Send me a code');
  await expect(text(page, 'Sign-in needs a connection')).toBeVisible();
  await page.context().setOffline(false);

  let release;
  await page.route('**/auth/code', (route) => (release = () => route.continue()), { times: 1 });
  await tap(page, 'Send me a code');
  await expect.poll(() => release).toBeDefined();
  await page.clock.fastForward(10_000);
  await expect(text(page, 'Still trying')).toBeVisible();
  await release();

  await input(page, 'Code').waitFor();
  await fill(page, { Code: world.server.codeFor(email) === '000000' ? '111111' : '000000' });
  await tap(page, 'Sign in');
  await expect(text(page, "That code didn't work")).toBeVisible();
  await Promise.all([page.waitForResponse('**/auth/code'), tap(page, 'Send a new code')]);
  await fill(page, { Code: world.server.codeFor(email).replace(/^.../, '$& ') });
  await tap(page, 'Sign in');
  await expect(text(page, 'When can you study?')).toBeVisible();
});

test('acceptance 6: a tick made offline reaches the tablet after reconnecting', async ({
  world,
}) => {
  const { page: phone, email } = await world.student(withWork());
  const tablet = await world.device(undefined, { viewport: { width: 1024, height: 768 } });
  await signIn(world, tablet, email);
  await expect(checkbox(tablet, READ)).not.toBeChecked();

  await phone.context().setOffline(true);
  await checkbox(phone, READ).click();
  await expect(text(phone, /waiting to sync/)).toBeVisible();
  await phone.context().setOffline(false);
  await expect(checkbox(tablet, READ)).toBeChecked({ timeout: 10_000 });
  await expect(text(phone, /waiting to sync/)).toHaveCount(0);
});

test('signing out keeps unpushed work, and the next account sees none of it', async ({ world }) => {
  const student = await world.student(withWork());
  const { page } = student;
  await page.context().setOffline(true);
  await checkbox(page, READ).click();
  await text(page, /waiting to sync/).waitFor();
  const question = acceptNextQuestion(page);
  await signOut(page);
  expect(await question).toContain('They are kept here');
  await page.context().setOffline(false);

  await signIn(world, page, (await world.account([onboarded()])).email);
  await expect(text(page, 'Nothing planned today — add an assignment.')).toBeVisible();
  await signOut(page);
  await signIn(world, page, student.email);
  await expect(checkbox(page, READ)).toBeChecked();
  await expect.poll(async () => (await student.stored()).active[0].steps[0].finished).toBe(true);
});

test('a refused token leads to sign-in with the queue kept', async ({ world }) => {
  const student = await world.student(withWork());
  const { page } = student;
  await page.context().setOffline(true);
  await checkbox(page, READ).click();
  await student.backend.signOut();
  await page.context().setOffline(false);
  await expect(text(page, /^Please sign in again/)).toBeVisible();
  await signIn(world, page, student.email);
  await expect(checkbox(page, READ)).toBeChecked();
});

test('deleting the account clears the server and every device', async ({ world }) => {
  const student = await world.student(withWork());
  const tablet = await world.device(student);
  await checkbox(tablet, READ).waitFor();
  await openTab(student.page, 'Settings');
  acceptNextQuestion(student.page);
  await tap(student.page, 'Delete account');
  for (const page of [student.page, tablet]) {
    await expect(text(page, 'The account and all its records were deleted.')).toBeVisible();
    await expect.poll(() => storedKeys(page)).toEqual([]);
  }
  await signIn(world, tablet, student.email);
  await expect(text(tablet, 'When can you study?')).toBeVisible();
});

test('a second tab takes over, so two never write at once', async ({ world }) => {
  const { page } = await world.student(withWork());
  const second = await page.context().newPage();
  await second.goto(world.server.url);
  await checkbox(second, READ).click();
  await tap(page, 'Use it here');
  await expect(checkbox(page, READ)).toBeChecked();
  await expect(text(second, 'Leeway is open in another tab.')).toBeVisible();
});

test('acceptance 9: a parent sees the plan and cannot tick it', async ({ world }) => {
  const parent = await world.device();
  await signIn(world, parent, world.newEmail(), 'Parent');
  await tap(parent, 'See plans');
  await tap(parent, 'Family annual');
  await tap(parent, 'Show the invite code');
  const code = await text(parent, /^[A-Z\d]{8}$/).textContent();
  await tap(parent, 'Back');

  const { page } = await world.student([
    ...withWork({ displayName: 'Eldest' }),
    gradeCategory('Maths', 'Tests', 100, [95]),
  ]);
  await join(page, ` ${code.toLowerCase()} `);
  await pick(parent, 'Eldest');
  await expect(text(parent, 'Read · Notes')).toBeVisible();
  await expect(parent.getByRole('checkbox')).toHaveCount(0);
  await expect(text(parent, 'Weighted GPA')).toHaveCount(0);

  await checkbox(page, 'Share my grades').click();
  await expect(text(parent, '4.00')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Subscription, Pro')).toBeVisible();
  await openTab(page, 'Today');
  await checkbox(page, READ).click();
  await expect(parent.getByRole('group', { name: 'Done this week: 50%' })).toBeVisible();
  await expect(parent.getByRole('group', { name: 'Streak: 1 day' })).toBeVisible();

  await tap(parent, 'Manage family');
  acceptNextQuestion(parent);
  await tap(parent, 'Remove Eldest');
  await tap(parent, 'Back');
  await expect(text(parent, 'No students have joined yet.')).toBeVisible();
  await expect(button(page, /^Pro adds/)).toBeVisible();
});

test('acceptance 10: a fourth student is told that the family is full', async ({ world }) => {
  const owner = await world.account([], { role: 'parent', plan: 'family' });
  const { joinCode } = await owner.backend.family();
  for (let seat = 0; seat < 3; seat += 1)
    await (await world.account()).backend.joinFamily(joinCode);
  const { page } = await world.student([onboarded()]);
  await join(page, joinCode);
  await expect(text(page, 'Family is full')).toBeVisible();
});
