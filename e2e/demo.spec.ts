import { addAssignment, checkbox, fill, tap, text } from './testing/actions';
import { expect, test } from './testing/fixtures';
import { World } from './testing/world';

test('the demo is marked, signs in with 000000, and plans without calling the API', async ({
  browser,
}) => {
  const world = await World.start(browser, 'dist/demo');
  const page = await world.device();
  await page.route(/\/(auth|sync|me)\b/, (route) => world.complaints.push(route.request().url()));
  await expect(text(page, /^Demo: /)).toBeVisible();
  await fill(page, { 'E-mail': 'anyone@example.com' });
  await tap(page, 'Send me a code');
  await fill(page, { Code: '000000' });
  for (const label of ['Sign in', 'Continue', 'Add a subject']) await tap(page, label);
  await fill(page, { Name: 'Maths' });
  for (const label of ['Save', 'Continue', 'Go to Today']) await tap(page, label);
  await addAssignment(page, { title: 'Set 4', due: 'Thursday, March 4' });
  await expect(checkbox(page, 'Done: Look over notes · Set 4')).toBeVisible();
  expect(world.complaints).toEqual([]);
  await world.closeDevices();
  await world.server.close();
});

test('the real build has no demo mark and refuses 000000', async ({ world }) => {
  const page = await world.device();
  await fill(page, { 'E-mail': world.newEmail() });
  await tap(page, 'Send me a code');
  await fill(page, { Code: '000000' });
  await tap(page, 'Sign in');
  await expect(text(page, "That code didn't work")).toBeVisible();
  await expect(text(page, /^Demo: /)).toHaveCount(0);
});
