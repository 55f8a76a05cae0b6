import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{apps,packages,dev,tools}/**/*.test.ts'],
    // Nothing is asserted by time: this only ends a test that hangs.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // A zone far from UTC and from every test place exposes any use of the machine's own.
    env: { TZ: 'America/New_York' },
  },
});
