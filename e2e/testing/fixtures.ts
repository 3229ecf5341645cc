import { test as base, expect } from '@playwright/test';
import { World } from './world';

/** Each test also checks that the console stayed clean and that no other host was asked for anything. */
export const test = base.extend({
  sharedWorld: [
    async ({ browser }, use) => {
      const world = await World.start(browser);
      await use(world);
      await world.server.close();
    },
    { scope: 'worker' },
  ],
  async world({ sharedWorld }, use) {
    sharedWorld.reset();
    await use(sharedWorld);
    await sharedWorld.closeDevices();
    expect(sharedWorld.complaints).toEqual([]);
  },
});

export { expect };
