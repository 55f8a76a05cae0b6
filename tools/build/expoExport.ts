import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` in an app's folder. It needs neither the internet nor an Expo account. */
export function expoExport(appFolder: string, options: string[]): void {
  execFileSync(process.execPath, [expoCli, 'export', ...options], {
    cwd: appFolder,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
