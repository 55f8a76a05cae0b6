import './intl';
import './textDecoder';
import '@expo/metro-runtime';
import '../../global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { refreshAlertsInBackground } from '@/alerts/refreshAlerts';
import { AppRoot } from '@/components/shell/AppRoot';
import type { AppFrame } from '@/components/shell/frame';
import { openDatabase } from '@/db/openDatabase';
import { deviceDefaults } from '@/i18n/deviceDefaults';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { tieQueriesToDevice } from './connectivity';
import { createRuntime, type Runtime } from './runtime';

interface StartOptions {
  /** Drawn around the screens. */
  Frame?: AppFrame;
  /** Runs once the database is open, before the first screen. */
  prepare?(runtime: Runtime): Promise<void>;
}

async function openRuntime(services: Services, prepare: StartOptions['prepare']) {
  const defaults = deviceDefaults();
  await i18n.changeLanguage(defaults.language);
  const runtime = await createRuntime(services, await openDatabase(), defaults);
  await prepare?.(runtime);

  await i18n.changeLanguage(runtime.settings.getState().language);
  runtime.settings.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  return runtime;
}

export function startApp(services: Services, { Frame, prepare }: StartOptions = {}): void {
  void preventAutoHideAsync();
  tieQueriesToDevice();

  let opening: Promise<Runtime> | undefined;
  const getRuntime = () =>
    (opening ??= openRuntime(services, prepare).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));

  services.backgroundTask.define(async () => refreshAlertsInBackground(await getRuntime()));
  registerRootComponent(() => <AppRoot getRuntime={getRuntime} Frame={Frame} />);
}
