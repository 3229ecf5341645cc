import axe from 'axe-core';
import { expect, test } from './testing/fixtures';
import { tour } from './testing/tour';

const DEVICES = [
  { viewport: { width: 360, height: 640 }, colorScheme: 'light' },
  { viewport: { width: 1180, height: 820 }, colorScheme: 'dark' },
];

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Controls that stick out past the sides of the window. */
const cutOffControls = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll(':is(button, input, [role=radio], [role=tab]):not([inert] *)')]
      .filter((control) => {
        const { left, right } = control.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((control) => control.ariaLabel),
  );

const gapBelowSheet = (page) =>
  page.evaluate(() => {
    const sheet = document.querySelector('[role=dialog]:not([inert] *)');
    return sheet ? Math.abs(Math.round(innerHeight - sheet.getBoundingClientRect().bottom)) : 0;
  });

for (const device of DEVICES) {
  test(`every screen is accessible and fits at ${device.viewport.width} wide, ${device.colorScheme}`, async ({
    world,
  }) => {
    test.slow();
    await tour(world, device, async (page, name) => {
      expect.soft(await seriousFaults(page), name).toEqual([]);
      expect.soft(await cutOffControls(page), name).toEqual([]);
      await expect.poll(() => gapBelowSheet(page), { message: name }).toBe(0);
    });
  });
}
