import { TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { FONTS } from '@/theme/type';
import { useOverlay } from './overlayContext';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);
const BASE_STYLE = { fontFamily: FONTS.mono.semibold, padding: 0, pointerEvents: 'none' } as const;

/** Text that changes with each frame. Only an input's text can be set without a React render. */
export function LiveText({ textId, style, ...rest }: TextInputProps & { textId: string }) {
  const { frame } = useOverlay();
  const animatedProps = useAnimatedProps(() => {
    const text = frame.get().texts[textId] ?? '';
    return { text, defaultValue: text };
  });
  return (
    <AnimatedTextInput
      readOnly
      tabIndex={-1}
      maxFontSizeMultiplier={1.1}
      animatedProps={animatedProps}
      style={[BASE_STYLE, style]}
      {...rest}
    />
  );
}
