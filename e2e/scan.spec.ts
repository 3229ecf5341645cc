import { button, checkbox, openTab, tap, text, toast } from './testing/actions';
import { expect, test } from './testing/fixtures';
import { onboarded, subject, zone } from '@leeway/core/work/testing/drafts';

const SYLLABUS = `<h2>Chemistry 101, Spring 2027</h2>
  <table border="1" cellpadding="10" style="border-collapse: collapse">
    <tr><th>Assignment</th><th>Due</th><th>Weight</th></tr>
    <tr><td>Titration report</td><td>March 12</td><td>10%</td></tr>
    <tr><td>Bonding quiz</td><td>March 19</td><td>5%</td></tr>
    <tr><td>Midterm exam</td><td>April 2</td><td>25%</td></tr>
  </table>`;

async function photograph(browser, html) {
  const page = await browser.newPage({ viewport: { width: 900, height: 600 } });
  await page.setContent(`<body style="font: 26px sans-serif; margin: 50px">${html}</body>`);
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'page.png', mimeType: 'image/png', buffer };
}

async function openScan(world, options) {
  const student = await world.student([onboarded(), subject('Chemistry')], {
    plan: 'pro',
    ...options,
  });
  await openTab(student.page, 'Assignments');
  await tap(student.page, 'Scan a syllabus');
  return student;
}

async function choose(page, ...photos) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose from photo library'),
  ]);
  await chooser.setFiles(photos);
}

const READING = { timeout: 60_000 };

test('acceptance 8: three items are found, one is unticked, and two are planned', async ({
  world,
  browser,
}) => {
  const { page, stored } = await openScan(world);
  const photo = await photograph(browser, SYLLABUS);
  await choose(page, photo);
  await tap(page, 'Read 1 page');
  await expect(text(page, 'Found 3 items')).toBeVisible(READING);
  await checkbox(page, 'Import Bonding quiz').click();
  await tap(page, 'Import 2 assignments');
  await expect(toast(page)).toContainText('2 assignments imported and planned.');

  await expect.poll(async () => (await stored()).active.length).toBe(2);
  const { active } = await stored();
  expect(
    active.map(({ title, dueAt, gradeWeightPct }) => [title, zone.dayOf(dueAt), gradeWeightPct]),
  ).toEqual([
    ['Titration report', '2027-03-12', 10],
    ['Midterm exam', '2027-04-02', 25],
  ]);
  for (const step of active.flatMap(({ steps }) => steps)) expect(step.planned).not.toEqual([]);

  await tap(page, 'Scan a syllabus');
  await choose(page, photo);
  await tap(page, 'Read 1 page');
  await expect(button(page, 'Import 1 assignment')).toBeVisible(READING);
  await expect(checkbox(page, 'Import Midterm exam')).not.toBeChecked();
});

test('the scan says when it is offline, cannot read, or finds nothing', async ({
  world,
  browser,
}) => {
  const { page } = await openScan(world, { permissions: [] });
  await tap(page, 'Take a photo');
  await expect(text(page, /choose a photo from your library instead/)).toBeVisible();

  await choose(
    page,
    await photograph(browser, 'Welcome to chemistry. Please bring goggles to every lesson.'),
  );
  await page.context().setOffline(true);
  await tap(page, 'Read 1 page');
  await expect(text(page, 'Scan needs a connection')).toBeVisible(READING);
  await page.context().setOffline(false);
  await tap(page, 'Read 1 page');
  await expect(text(page, /^No dated assignments were found/)).toBeVisible(READING);

  const blank = await photograph(browser, '');
  await choose(page, blank, blank, blank, blank, blank);
  await expect(text(page, /up to 5 pages, so the rest were left out/)).toBeVisible();
  await tap(page, 'Read 5 pages');
  await expect(text(page, "Couldn't read this page — try better light")).toBeVisible(READING);
  await expect(page.getByRole('img', { name: "Page 2, which couldn't be read" })).toBeAttached();
});

test('the camera adds a page', async ({ world }) => {
  const { page } = await openScan(world, { permissions: ['camera'] });
  await tap(page, 'Take a photo');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await tap(page, 'Take the photo');
  await expect(button(page, 'Read 1 page')).toBeVisible();
});
