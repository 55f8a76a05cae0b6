import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { QueryClientProvider } from '@tanstack/react-query';
import { NewerDatabaseError } from '@/db/migrate';
import { DatabaseInUseError } from '@/db/openDatabase';
import { RuntimeContext } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { FONT_FILES } from '@/theme/fontFiles';
import type { AppFrame } from './frame';
import { Stage } from './Stage';
import { TroubleScreen, type Trouble } from './TroubleScreen';

// One element for good: each new render of ExpoRoot would mount every screen afresh.
const screens = <ExpoRoot context={require.context('../../../app', true, /\.tsx$/)} />;

function troubleOf(error: unknown): Trouble {
  if (error instanceof DatabaseInUseError) return 'elsewhere';
  return error instanceof NewerDatabaseError ? 'newer' : 'startup';
}

interface AppRootProps {
  getRuntime(): Promise<Runtime>;
  Frame?: AppFrame;
}

export function AppRoot({ getRuntime, Frame = Fragment }: AppRootProps) {
  const { t } = useTranslation();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [started, setStarted] = useState<{ runtime: Runtime } | { trouble: Trouble }>();
  const isReady = started !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    getRuntime().then(
      (runtime) => setStarted({ runtime }),
      (error: unknown) => setStarted({ trouble: troubleOf(error) }),
    );
  }, [getRuntime]);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if ('trouble' in started) {
    const retry = { label: t('retry'), onPress: () => void reloadAppAsync() };
    return (
      <Stage theme="system">
        <TroubleScreen
          trouble={started.trouble}
          actions={started.trouble === 'newer' ? [] : [retry]}
        />
      </Stage>
    );
  }
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={started.runtime}>
        <QueryClientProvider client={started.runtime.queryClient}>
          <Frame>{screens}</Frame>
        </QueryClientProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
