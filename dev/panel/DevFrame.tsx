import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/hooks/useSettings';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useSwitches } from '../standIns/switches';
import { DevPanel } from './DevPanel';

const MIN_SIDE_BY_SIDE_WIDTH = 900;

const styles = StyleSheet.create({
  sidePanel: { width: 380, flexGrow: 0 },
  bottomPanel: { height: 280, flexGrow: 0 },
  toggle: { alignItems: 'center', padding: 4, marginBottom: initialWindowMetrics?.insets.bottom },
});

function BottomPanel() {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <View className="bg-well">
      {isExpanded && (
        <ScrollView style={styles.bottomPanel}>
          <DevPanel />
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => setExpanded(!isExpanded)}
      >
        <Text variant="caption" tone="quiet">
          {isExpanded ? 'Close dev panel' : 'Dev panel'}
        </Text>
      </Pressable>
    </View>
  );
}

/** Gives the dev panel its own space beside or below the app, so that it never covers a screen. */
export function DevFrame({ children }: { children: ReactNode }) {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const showsPanel = useSwitches((switches) => switches.showsPanel);
  const theme = useSetting('theme');
  return (
    <ThemeProvider choice={theme}>
      <View style={{ flex: 1, flexDirection: isWide ? 'row' : 'column' }}>
        <View className="flex-1">{children}</View>
        {showsPanel && !isWide && <BottomPanel />}
        {showsPanel && isWide && (
          <ScrollView className="bg-page" style={styles.sidePanel}>
            <DevPanel />
          </ScrollView>
        )}
      </View>
    </ThemeProvider>
  );
}
