import { expect, test } from 'vitest';
import { Backend } from '@/lib/api/backend';
import { standInTransport } from '@/lib/api/stand-in-transport';
import { allowanceOf } from './allowance';
import { localBilling } from './billing';

async function billingThat(outcome) {
  const backend = new Backend(standInTransport(), 'student');
  let account = await backend.account();
  return () =>
    localBilling({ account, backend, outcome, onAccount: (latest) => (account = latest) });
}

test('a purchase changes the plan and its limits, and can be ended', async () => {
  const billing = await billingThat();
  expect(
    billing()
      .offers()
      .map(({ productId }) => productId),
  ).toEqual(['pro-monthly', 'pro-annual', 'family-monthly', 'family-annual']);
  expect(allowanceOf(billing())).toEqual({ pro: false, activeAssignments: 5 });
  expect(await billing().purchase('pro-annual')).toBe('purchased');
  expect(allowanceOf(billing())).toEqual({ pro: true, activeAssignments: 1000 });
  expect(await billing().restore()).toBe('pro');
  await billing().unsubscribe();
  expect(billing().status()).toBe('free');
});

test('a purchase set to fail or cancel leaves the plan free', async () => {
  const [failing, cancelling] = [await billingThat('fail'), await billingThat('cancel')];
  await expect(failing().purchase('pro-monthly')).rejects.toThrow('failed');
  expect(await cancelling().purchase('pro-monthly')).toBe('cancelled');
  expect([await failing().restore(), await cancelling().restore()]).toEqual(['free', 'free']);
});
