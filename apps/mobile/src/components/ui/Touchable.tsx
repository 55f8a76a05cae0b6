import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { playHaptic } from '@/utils/haptics';

const PRESS_SPRING = { damping: 15, stiffness: 400, mass: 0.8 };
const FILL_FRAME = { flexGrow: 1 };

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onLongPress'
> {
  /**
   * Replaces the children's text for screen readers, so it must contain that text (WCAG 2.5.3).
   * Omit it for a row or a card, and pass facts that it does not show as `accessibilityHint`.
   */
  label?: string;
  /** Places the control among its siblings: flex, margins, position. */
  frameClassName?: string;
  /** The control's own look, and the layout of its children. */
  className?: string;
  style?: ViewProps['style'];
  onPress?(): void;
  onLongPress?(): void;
  children?: ReactNode;
}

/** The app's one pressable: at least 44 points, with a spring and a tick. */
export function Touchable({
  label,
  frameClassName = '',
  className = '',
  style,
  onPress,
  onLongPress,
  disabled,
  children,
  ...rest
}: TouchableProps) {
  const pressed = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * Math.max(0, pressed.get()),
    transform: [{ scale: 1 - 0.03 * pressed.get() }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`min-h-11 min-w-11 ${disabled ? 'opacity-55' : ''} ${frameClassName}`}
      onPressIn={() => pressed.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressed.set(withSpring(0, PRESS_SPRING))}
      onPress={() => {
        playHaptic('tap');
        onPress?.();
      }}
      onLongPress={
        onLongPress &&
        (() => {
          playHaptic('hold');
          onLongPress();
        })
      }
      {...rest}
    >
      <Animated.View style={[FILL_FRAME, pressStyle]}>
        <View className={`grow ${className}`} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
