import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import licenceGroups from '../../apps/mobile/assets/licences.json';
import { listRuntimePackages } from './dependencies';

test('licences.json lists each runtime dependency of the app', () => {
  const appDirectory = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
  const listedNames = licenceGroups.flatMap(({ names }) => names);
  const missingNames = [...listRuntimePackages(appDirectory).values()]
    .filter((manifest) => !manifest.private && !listedNames.includes(manifest.name))
    .map(({ name }) => name);
  expect(missingNames, 'Run `npm run licences`.').toEqual([]);
});
