import type { ConditionId } from '@fellglow/core/conditions/ids';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SCENE_PALETTES } from '@/theme/scenePalettes';
import { useTheme } from '@/theme/ThemeProvider';
import { CONDITION_GLYPHS } from './conditionGlyphs';

interface ConditionIconProps {
  condition: ConditionId;
  size?: number;
  round?: boolean;
  /** Without its colours, for a condition that is not expected. */
  muted?: boolean;
}

export function ConditionIcon({ condition, size = 40, round, muted }: ConditionIconProps) {
  const { paint } = useTheme();
  const [top, bottom] = SCENE_PALETTES[condition].tile;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-well"
      style={{ width: size, height: size, borderRadius: size / (round ? 2 : 4) }}
    >
      {!muted && (
        <LinearGradient colors={[paint(top), paint(bottom)]} style={StyleSheet.absoluteFill} />
      )}
      <Icon
        glyph={CONDITION_GLYPHS[condition]}
        size={2 * Math.round(size * 0.28)}
        tone={muted ? 'quiet' : 'art'}
        strokeWidth={size < 32 ? 2 : 1.75}
      />
    </View>
  );
}
