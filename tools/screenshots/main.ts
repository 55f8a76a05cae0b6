import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({
  options: {
    theme: { type: 'string', default: 'light' },
    language: { type: 'string', default: 'en' },
    units: { type: 'string', default: 'metric' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
  },
});

const playwrightCli = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(
  process.execPath,
  [playwrightCli, 'test', '--config', 'test/screenshots'],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) },
  },
);
process.exitCode = status ?? 1;
