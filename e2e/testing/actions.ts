// What a person does on the screens. Names match whole labels unless they are patterns.

/** The screen in sight: not the ones behind it, which stay mounted. */
const inSight = (page, locator) => locator.and(page.locator(':not([inert] *)'));

const byRole = (role) => (page, name) => inSight(page, page.getByRole(role, { name, exact: true }));
export const [button, radio, checkbox] = ['button', 'radio', 'checkbox'].map(byRole);
export const text = (page, words) => inSight(page, page.getByText(words, { exact: true }));
export const input = (page, label) =>
  inSight(page, page.locator('input').and(page.getByLabel(label, { exact: true })));
export const toast = (page) => inSight(page, page.getByRole('status')).first();

export const tap = (page, name) => button(page, name).click();
export const pick = (page, name) => radio(page, name).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const acceptNextQuestion = (page) =>
  new Promise((resolve) =>
    page.once('dialog', (dialog) => dialog.accept().then(() => resolve(dialog.message()))),
  );

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await input(page, label).fill(value);
}

export async function signIn(world, page, email, role = 'Student') {
  await pick(page, role);
  await fill(page, { 'E-mail': email });
  await tap(page, 'Send me a code');
  await input(page, 'Code').waitFor();
  await fill(page, { Code: world.server.codeFor(email) });
  await tap(page, 'Sign in');
}

/** Fills in the editor without saving. `due` is a day in words, such as "Friday, March 12". */
export async function draftAssignment(page, { title, subject, due, time, weight, template }) {
  await tap(page, 'Add assignment');
  await fill(page, { Title: title });
  if (subject) await pick(page, subject);
  await tap(page, /^Due date/);
  await tap(page, due);
  await fill(page, {
    ...(time && { 'Due time': time }),
    ...(weight && { 'Grade weight (%)': weight }),
  });
  if (template) await pick(page, template);
}

export async function addAssignment(page, details) {
  await draftAssignment(page, details);
  await tap(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function openAssignment(page, title) {
  await openTab(page, 'Assignments');
  await tap(page, new RegExp(`^${title},`));
}

export async function drag(page, locator, dx, dy) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 12 });
  await page.mouse.up();
}
