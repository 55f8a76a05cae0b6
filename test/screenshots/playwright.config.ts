import baseConfig from '../../playwright.config';

export default { ...baseConfig, testDir: '.', testMatch: 'capture.ts', timeout: 900_000 };
