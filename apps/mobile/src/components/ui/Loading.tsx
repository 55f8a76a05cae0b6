import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { Card } from './Card';

function useSwing(durationMs: number) {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
    return () => cancelAnimation(phase);
  }, [phase, durationMs]);
  return phase;
}

/** Pulses the `Bone`s inside it, which are laid out like the content that is on its way. */
export function Skeleton({
  children,
  className = 'gap-4',
}: {
  children: ReactNode;
  className?: string;
}) {
  const { t } = useTranslation();
  const phase = useSwing(750);
  const pulse = useAnimatedStyle(() => ({ opacity: 1 - 0.35 * phase.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulse}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function Bone({ className }: { className: string }) {
  return <View className={`rounded-lg bg-track ${className}`} />;
}

export function RowBones({ count = 4 }: { count?: number }) {
  return (
    <Card className="gap-3 p-3">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Bone className="h-10 w-10" />
          <View className="flex-1 gap-2">
            <Bone className="h-3.5 w-3/5" />
            <Bone className="h-3 w-2/5" />
          </View>
          <Bone className="h-3 w-16" />
        </View>
      ))}
    </Card>
  );
}

/** A thin line across the top of its parent, shown while old content is being refreshed. */
export function RefreshLine() {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const phase = useSwing(1000);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: `${phase.get() * 100}%` }] }));
  return (
    <View
      role="progressbar"
      aria-label={t('loading')}
      className="pointer-events-none absolute inset-x-0 top-0 z-10 h-0.5 bg-green-soft"
    >
      <Animated.View
        style={[{ width: '50%', height: 2, backgroundColor: colours.green.fill }, slide]}
      />
    </View>
  );
}

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  share: number;
  accent?: AccentName;
  /** `meter` shows a fixed value, and not work in progress. */
  role?: 'progressbar' | 'meter';
}

export function ProgressBar({
  label,
  share,
  accent = 'green',
  role = 'progressbar',
}: ProgressBarProps) {
  const { colours } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      role={role}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-track"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colours[accent].fill }}
      />
    </View>
  );
}
