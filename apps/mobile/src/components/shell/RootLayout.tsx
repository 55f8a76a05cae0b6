import { DefaultTheme, Stack, ThemeProvider as NavigationTheme } from 'expo-router';
import { useMemo } from 'react';
import { AlertsHost } from '@/components/alerts/AlertsHost';
import { AccessGate } from '@/components/paywall/AccessGate';
import { ShareCardHost } from '@/components/share/ShareCardHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/theme/ThemeProvider';
import { ScreenBoundary } from './RouteTrouble';
import { Stage } from './Stage';

function Screens() {
  const { colours, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colours.page },
    }),
    [colours, isDark],
  );
  return (
    <NavigationTheme value={navigationTheme}>
      <Stack
        screenOptions={{
          headerShown: false,
          // From iOS 26, a rightward drag anywhere goes back, which would include sliders and maps.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={({ route, children }) => (
          <ScreenBoundary>
            <AccessGate routeName={route.name}>{children}</AccessGate>
          </ScreenBoundary>
        )}
      />
    </NavigationTheme>
  );
}

export function RootLayout() {
  return (
    <Stage theme={useSetting('theme')}>
      <Screens />
      <AlertsHost />
      <ShareCardHost />
      <ToastHost />
    </Stage>
  );
}
