import { test as base, expect } from '@playwright/test';
import { appOn, type App } from './app';

export { expect };

/** Every test also fails on an uncaught error, and on any request to another host. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      const isLocal = !protocol.startsWith('http') || ['localhost', '127.0.0.1'].includes(hostname);
      if (!isLocal) faults.push(`Request to ${request.url()}`);
    });
    // Against `npm run dev`, saving a file would otherwise reload the page in mid-test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);

    const app = appOn(page);
    await app.prepare();
    await provide(app);
    expect(faults).toEqual([]);
  },
});
