import type { Page } from '@playwright/test';

/** Thursday 15:40 in the demo region. */
export const DEFAULT_NOW = '2027-10-21T21:40:00Z';
export const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 8790);

const offsetTo = (now: string) => Date.parse(now) - Date.now();

/** Drives the dev build through its switches (`dev/standIns/switches.ts`). */
export function appOn(page: Page) {
  const started = () => page.waitForFunction(() => 'fellglowDev' in globalThis);

  /** Takes effect at once, and lasts through a restart. */
  const set = ({ now, ...switches }: { now?: string; [name: string]: unknown }) =>
    page.evaluate(
      (changes) => Reflect.get(globalThis, 'fellglowDev').switches.setState(changes),
      now ? { ...switches, clockOffsetMs: offsetTo(now) } : switches,
    );

  return {
    set,

    /**
     * The first start of a test: onboarded, in its trial, with North Ridge selected and no spots.
     * `seed: null` is a fresh install. Later, use `goto`, `restart` and `set`.
     */
    async open(
      path: string,
      { now = DEFAULT_NOW, ...switches }: { now?: string; [name: string]: unknown } = {},
    ) {
      const state = {
        serverPort: SERVER_PORT,
        clockOffsetMs: offsetTo(now),
        notifications: 'granted',
        seed: {},
        showsPanel: false,
        ...switches,
      };
      await page.addInitScript(
        (stored) => {
          if (location.protocol === 'http:') localStorage['fellglow-dev'] ??= stored;
        },
        JSON.stringify({ state, version: 0 }),
      );
      await this.goto(path);
    },

    /** Starts the app again at a link, with its data kept. */
    async goto(path: string) {
      await page.goto(path);
      await started();
    },

    /** Opens `path` in the running app, as a deep link or a notification does. */
    navigate: (path: string) =>
      page.evaluate((href) => Reflect.get(globalThis, 'fellglowDev').router.navigate(href), path),

    updateSettings: (changes: Record<string, unknown>) =>
      page.evaluate(
        (values) => Reflect.get(globalThis, 'fellglowDev').runtime.settings.update(values),
        changes,
      ),

    async restart() {
      await page.reload();
      await started();
    },

    /** Cuts the app off from its server, as on a phone, where its own files still load. */
    async setAirplaneMode(isOn: boolean) {
      if (isOn)
        await page.context().route('**/with/**', (route) => route.abort('internetdisconnected'));
      else await page.context().unroute('**/with/**');
      await page.evaluate((isOffline) => {
        localStorage.airplaneMode = isOffline;
        dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
        Reflect.get(navigator, 'connection').dispatchEvent(new Event('change'));
      }, isOn);
    },

    /** Call once, before `open`. */
    prepare: () =>
      page.addInitScript(`Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage.airplaneMode !== 'true' && Reflect.get(Navigator.prototype, 'onLine', navigator),
      })`),
  };
}

export type App = ReturnType<typeof appOn>;
