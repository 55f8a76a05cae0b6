import concurrently from 'concurrently';

const APP_PORT = 8081;

// No Expo account, no version check and no DevTools download, so it starts without the internet.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

console.log(
  `\nFellglow: open http://localhost:${APP_PORT}. Ctrl-C stops the app and the server.\n`,
);

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx server/main.ts' },
    { name: 'app', command: `expo start --port ${APP_PORT}`, env: EXPO_ENV },
  ],
  { cwd: __dirname, killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
result.catch(() => (process.exitCode = 1));
