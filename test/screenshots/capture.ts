import { SCREENS, SCREENS_SEED, showScreen } from '../support/screens';
import { test } from '../support/test';

/** Maps and 3D views report no progress while they draw. */
const DRAW_DELAY_MS = 2000;

const { theme, language, units, width, height } = JSON.parse(process.env.SCREENSHOT_OPTIONS);
const outputDirectory = `screenshots/${theme}-${language}-${width}x${height}`;

test.use({ viewport: { width: Number(width), height: Number(height) }, permissions: ['camera'] });

test(`write ${outputDirectory}`, async ({ app, page }) => {
  await app.open('/conditions', { seed: { ...SCREENS_SEED, settings: { theme, units } } });
  for (const screen of SCREENS) {
    // Buttons are located by their English names.
    await app.updateSettings({ language: screen.buttonNames ? 'en' : language });
    await showScreen(page, screen);
    await app.updateSettings({ language });
    await page.waitForTimeout(DRAW_DELAY_MS);
    await page.screenshot({ path: `${outputDirectory}/${screen.name}.png` });
  }
});
