import { LinearGradient } from 'expo-linear-gradient';
import Compass from 'lucide-react-native/icons/compass';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Move from 'lucide-react-native/icons/move';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { withAlpha } from '@/theme/colour';
import { useTheme } from '@/theme/ThemeProvider';
import { goBack } from '@/utils/navigation';
import { LiveText } from '../overlay/LiveText';
import { CompassTape } from './CompassTape';

const READOUT_STYLE = { fontSize: 14, letterSpacing: -0.4, textAlign: 'center' } as const;
const SCRIM_STYLE = [StyleSheet.absoluteFill, { bottom: -24, pointerEvents: 'none' } as const];

/** Switches the whole app to the red theme, and back to the theme that the screen opened with. */
function NightModeButton() {
  const { t } = useTranslation('ar');
  const theme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  const isOn = theme === 'red';
  const [dayTheme] = useState(isOn ? 'system' : theme);
  return (
    <IconButton
      kind="floating"
      role="switch"
      aria-checked={isOn}
      glyph={MoonStar}
      label={t('nightMode')}
      filled={isOn}
      onPress={() => updateSettings({ theme: isOn ? dayTheme : 'red' })}
    />
  );
}

interface TopBarProps {
  hasSensor: boolean;
  isAdjusting: boolean;
  onToggleAdjusting(): void;
}

export function TopBar({ hasSensor, isAdjusting, onToggleAdjusting }: TopBarProps) {
  const { t } = useTranslation(['ar', 'common']);
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <LinearGradient
        colors={[
          colours.glass,
          colours.glass,
          withAlpha(colours.glass, 0.2),
          withAlpha(colours.glass, 0),
        ]}
        locations={[0, 0.68, 0.87, 1]}
        style={SCRIM_STYLE}
      />
      <View className="flex-row gap-2 px-4 pb-2 pt-3">
        <IconButton kind="floating" glyph={X} label={t('common:close')} onPress={goBack} />
        <View className="flex-1 justify-center rounded-full border border-outline bg-card">
          <LiveText
            textId="readout"
            aria-label={t('readout.label')}
            style={[READOUT_STYLE, { color: colours.ink }]}
          />
        </View>
        <IconButton
          kind="floating"
          aria-expanded={isAdjusting}
          glyph={hasSensor ? Compass : Move}
          label={t(hasSensor ? 'calibration.title' : 'lookAround.title')}
          filled={isAdjusting}
          onPress={onToggleAdjusting}
        />
        <NightModeButton />
      </View>
      <CompassTape />
    </View>
  );
}
