import { LIMITS } from '@leeway/core/limits';
import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/server-for-suite';
import { signIn } from '../testing/test-device';
import { startFamily } from '../testing/test-family';

const server = await serverForSuite();
const page = { text: 'Essay due March 3, 2027 (25%)', today: '2027-01-06', locale: 'en-US' };
const found = { items: [{ dueDate: '2027-03-03', weightPct: 25 }] };
const pro = await signIn(server);
await pro.call('PUT /me/plan', { plan: 'pro' });

test('a scan needs Pro, which a family can give', async () => {
  const student = await signIn(server);
  expect((await student.call('POST /scan/extract', page)).outcome).toBe('403 needs-pro');
  await startFamily(server, student);
  expect((await student.call('POST /scan/extract', page)).body).toMatchObject(found);
});

test.each(['zz-ZZ', 'en_US', 'not a locale'])('the locale %j still gives items', async (locale) => {
  expect((await pro.call('POST /scan/extract', { ...page, locale })).body).toMatchObject(found);
});

test.each([
  [LIMITS.scanCharacters, '200'],
  [LIMITS.scanCharacters + 1, '413 too-large'],
])('%i characters give %s', async (length, outcome) => {
  const text = '生'.repeat(length);
  expect((await pro.call('POST /scan/extract', { ...page, text })).outcome).toBe(outcome);
});
