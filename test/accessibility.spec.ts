import axe from 'axe-core';
import { SCREENS, SCREENS_SEED, showScreen } from './support/screens';
import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'link']
  .map((role) => `[role=${role}]`)
  .join();

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findSmallControls(page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
      label: ariaLabel,
      size: Math.min(offsetWidth, offsetHeight),
    })),
  );
  return controls.filter(({ size }) => size > 0 && size < MIN_TARGET_SIZE);
}

test.use({ permissions: ['camera'] });

test('every screen passes axe and has 44-point controls', async ({ app, page }) => {
  test.slow();
  await app.open('/conditions', { seed: SCREENS_SEED });
  for (const screen of SCREENS) {
    await showScreen(page, screen);
    expect.soft(await findSeriousViolations(page), screen.name).toEqual([]);
    expect.soft(await findSmallControls(page), screen.name).toEqual([]);
  }
});
