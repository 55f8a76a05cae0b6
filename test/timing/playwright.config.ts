import baseConfig from '../../playwright.config';

export default {
  ...baseConfig,
  testDir: '.',
  testMatch: 'measure.ts',
  workers: 1,
  timeout: 900_000,
};
