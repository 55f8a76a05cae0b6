import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';
import { ScreenBoundary } from './RouteTrouble';

const TABS = [
  { name: 'map', glyph: MapIcon },
  { name: 'conditions', glyph: CloudSun },
  { name: 'spots', glyph: MapPin },
  { name: 'ask', glyph: MessageCircle },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-outline bg-card"
      style={[shadowStyle('docked', colours.shadow), { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, glyph }) => {
        const isOpen = state.routes[state.index].name === name;
        const tone = isOpen ? 'green' : 'quiet';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isOpen}
            label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            frameClassName="flex-1"
            className="min-h-[59px] items-center justify-center gap-0.5"
          >
            <Icon glyph={glyph} size={22} tone={tone} strokeWidth={isOpen ? 2.5 : 2} />
            <Text
              variant="caption"
              weight={isOpen ? 'bold' : 'medium'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
