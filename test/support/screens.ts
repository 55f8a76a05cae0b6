import { expect, type Page } from '@playwright/test';

interface ScreenEntry {
  name: string;
  path: string;
  /** Buttons to press after opening `path`, for a screen that needs a form's or a row's parameters. */
  buttonNames?: (string | RegExp)[];
}

const NORTH_RIDGE = 'lat=37.5921&lon=-105.1655';

/** The seed with which every screen has content. */
export const SCREENS_SEED = { spots: 'sample', plans: 'sample', history: 'sample' };

export const SCREENS: ScreenEntry[] = [
  { name: 'conditions', path: '/conditions' },
  { name: 'detail-afterglow', path: '/condition/afterglow' },
  { name: 'detail-inversion', path: '/condition/cloudInversion' },
  { name: 'detail-milky-way', path: '/condition/milkyWay' },
  { name: 'raw-weather', path: '/weather' },
  { name: 'history', path: '/history' },
  { name: 'outlook', path: '/spots?segment=outlook' },
  { name: 'spots', path: '/spots?segment=spots' },
  { name: 'plans', path: '/spots?segment=plans' },
  { name: 'spot-edit', path: `/spot-edit?${NORTH_RIDGE}` },
  { name: 'alerts', path: '/alerts' },
  { name: 'alert-edit', path: '/alerts/edit' },
  { name: 'alignment', path: '/alignment' },
  { name: 'alignment-results', path: '/alignment', buttonNames: ['Find alignments'] },
  { name: 'ask', path: '/ask' },
  { name: 'settings', path: '/settings' },
  { name: 'privacy', path: '/settings/privacy' },
  { name: 'credits', path: '/settings/credits' },
  { name: 'paywall', path: '/paywall' },
  { name: 'ar', path: '/ar' },
  { name: 'horizon', path: '/horizon' },
  { name: 'shadows', path: '/shadows' },
  { name: 'diorama', path: '/diorama' },
  { name: 'map', path: '/map' },
  { name: 'spot-detail', path: `/map/place?${NORTH_RIDGE}` },
];

/** Opens `screen` in the running app, and waits until it has stopped loading. */
export async function showScreen(
  page: Page,
  { path, buttonNames = [] }: ScreenEntry,
  timeoutMs = 90_000,
) {
  // Replacing unmounts the previous screen.
  await page.evaluate((href) => Reflect.get(globalThis, 'fellglowDev').router.replace(href), path);
  await page.waitForURL(({ pathname }) => path.split('?')[0] === pathname);
  for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: timeoutMs });
}
