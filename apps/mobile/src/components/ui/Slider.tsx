import { clamp } from '@fellglow/core/math/scalar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSize } from '@/hooks/useSize';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { playHaptic } from '@/utils/haptics';

const THUMB_SIZE = 28;
/** The track is inset by this much on each side; labels under it should be too. */
export const SLIDER_INSET = THUMB_SIZE / 2;
/** Centres the 44-point target on the visible thumb. */
const THUMB_FRAME = { position: 'absolute', left: (THUMB_SIZE - 44) / 2, top: 0 } as const;
const STEPS_BY_INPUT: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 12,
  PageDown: -12,
};

export interface SliderThumb {
  label: string;
  value: number;
  /** The value as a screen reader should say it. */
  valueText: string;
  onChange(value: number): void;
}

interface Drag {
  index: number;
  x: number;
}

interface ThumbProps extends SliderThumb {
  index: number;
  share: number;
  trackWidth: number;
  drag: SharedValue<Drag | null>;
  accent: AccentName;
  onStep(steps: number): void;
}

function Thumb({ label, valueText, index, share, trackWidth, drag, accent, onStep }: ThumbProps) {
  const { fill } = useTheme().colours[accent];
  // Under a finger the thumb moves on the UI thread, so it never waits for the value's work.
  const position = useAnimatedStyle(() => {
    const held = drag.get();
    return { transform: [{ translateX: held?.index === index ? held.x : share * trackWidth }] };
  });
  const step = (input: string) => input in STEPS_BY_INPUT && onStep(STEPS_BY_INPUT[input]);
  const keyboard = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
  };

  return (
    <Animated.View style={[THUMB_FRAME, position]}>
      <View
        accessible
        // iOS derives no trait from `role="slider"`, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(share * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...keyboard}
        className="h-11 w-11 items-center justify-center rounded-full"
      >
        <View
          className="h-7 w-7 items-center justify-center rounded-full border-2"
          style={{ borderColor: fill }}
        >
          <View
            className="h-5 w-5 rounded-full border-[2.5px] border-art"
            style={{ backgroundColor: fill }}
          />
        </View>
      </View>
    </Animated.View>
  );
}

interface SliderProps {
  /** One thumb, or two in rising order for a range. */
  thumbs: SliderThumb[];
  min: number;
  max: number;
  step: number;
  accent?: AccentName;
  /** Painted in place of the plain track, such as the day's sky. It fills a 14-high pill. */
  track?: ReactNode;
}

export function Slider({ thumbs, min, max, step, accent = 'amber', track }: SliderProps) {
  const { colours } = useTheme();
  const [size, onLayout] = useSize();
  const drag = useSharedValue<Drag | null>(null);
  const trackWidth = Math.max(1, (size?.width ?? 0) - THUMB_SIZE);
  const shares = thumbs.map(({ value }) => clamp((value - min) / (max - min || 1), 0, 1));
  const [firstShare, lastShare] = [shares[0], shares[shares.length - 1]];
  const isRange = thumbs.length > 1;

  function change(index: number, wanted: number) {
    const stepped = min + Math.round((wanted - min) / step) * step;
    const value = clamp(stepped, thumbs[index - 1]?.value ?? min, thumbs[index + 1]?.value ?? max);
    if (value === thumbs[index].value) return;
    playHaptic('tick');
    thumbs[index].onChange(value);
  }

  const follow = ({ x: touchX }: { x: number }) => {
    'worklet';
    const share = (touchX - SLIDER_INSET) / trackWidth;
    const index = drag.get()?.index ?? (isRange && share > (firstShare + lastShare) / 2 ? 1 : 0);
    const lowest = index === 1 ? firstShare : 0;
    const highest = isRange && index === 0 ? lastShare : 1;
    const allowed = Math.min(highest, Math.max(lowest, share));
    drag.set({ index, x: allowed * trackWidth });
    scheduleOnRN(change, index, min + allowed * (max - min));
  };
  const release = () => {
    'worklet';
    drag.set(null);
  };
  // A drag that starts vertically scrolls the screen, and leaves the value unchanged.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-5, 5])
      .failOffsetY([-10, 10])
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(release),
    Gesture.Tap()
      .maxDistance(10)
      .onEnd((touch) => {
        follow(touch);
        release();
      }),
  );

  const filledFrom = isRange ? firstShare : 0;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} className="h-11 justify-center px-3.5">
        <View
          className={`overflow-hidden rounded-full bg-track ${track ? 'h-3.5 border border-outline' : 'h-2'}`}
        >
          {track ?? (
            <View
              className="h-full"
              style={{
                marginLeft: filledFrom * trackWidth,
                width: (lastShare - filledFrom) * trackWidth,
                backgroundColor: colours[accent].fill,
              }}
            />
          )}
        </View>
        {thumbs.map((thumb, index) => (
          <Thumb
            key={index}
            {...thumb}
            {...{ index, trackWidth, drag, accent }}
            share={shares[index]}
            onStep={(steps) => change(index, thumb.value + steps * step)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
