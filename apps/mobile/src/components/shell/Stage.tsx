import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme, type ThemeChoice } from '@/theme/ThemeProvider';

function ThemedStatusBar() {
  const { name, isDark } = useTheme();
  // The system draws it in white, which would undo the red theme.
  return <StatusBar style={isDark ? 'light' : 'dark'} hidden={name === 'red'} />;
}

/** The themed ground under every screen. A wide window gets a column of phone width. */
export function Stage({ theme, children }: { theme: ThemeChoice; children: ReactNode }) {
  return (
    <ThemeProvider choice={theme}>
      <ThemedStatusBar />
      <View className="flex-1 bg-well">
        <View className="w-full max-w-[520px] flex-1 self-center overflow-hidden bg-page">
          {children}
        </View>
      </View>
    </ThemeProvider>
  );
}
