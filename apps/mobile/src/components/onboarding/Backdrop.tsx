import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaintedSky } from '@/components/art/PaintedSky';
import { withAlpha } from '@/theme/colour';
import type { Scene } from '@/theme/scenePalettes';
import { useTheme } from '@/theme/ThemeProvider';

/** About the height of the tallest step's card, which the ridges rise above. */
const CARD_HEIGHT = 360;
const FADE_TIMING = { duration: 700 };

/** One step's sky, which fades in over those of the steps before. */
export function Backdrop({ scene, isShown }: { scene: Scene; isShown: boolean }) {
  const { glass } = useTheme().colours;
  const { bottom } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isShown ? 1 : 0, FADE_TIMING) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <PaintedSky scene={scene} captionHeight={CARD_HEIGHT + bottom} />
      {/* Keeps the tagline's contrast over bright clouds. */}
      <LinearGradient
        colors={[withAlpha(glass, 0.4), withAlpha(glass, 0.3), withAlpha(glass, 0)]}
        locations={[0, 0.36, 0.62]}
        style={[StyleSheet.absoluteFill, { bottom: CARD_HEIGHT + bottom }]}
      />
    </Animated.View>
  );
}
