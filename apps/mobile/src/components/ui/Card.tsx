import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadowStyle } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';
import type { AccentName } from '@/theme/tokens';
import { CornerContours, WaveContours } from './Contours';
import { Text } from './Text';

interface CardProps extends Omit<ViewProps, 'style'> {
  rank?: 'card' | 'prompt' | 'lead';
  contours?: 'corner' | 'full' | 'none';
  /** Colours the outline. */
  accent?: AccentName;
  /** Colours the shadow. */
  glow?: string;
  /** Places the card among its siblings: flex, margins, position. */
  frameClassName?: string;
  /** Padding and the layout of the children. */
  className?: string;
}

export function Card({
  rank = 'card',
  contours = 'corner',
  accent,
  glow,
  frameClassName = '',
  className = 'p-3.5',
  children,
  ...rest
}: CardProps) {
  const { colours } = useTheme();
  // The shadow and the clipping are on separate views, because clipping cuts shadows off on iOS.
  return (
    <View
      className={`rounded-xl bg-card ${frameClassName}`}
      style={shadowStyle(rank, glow ?? colours.shadow)}
      {...rest}
    >
      <View
        className={`shrink grow overflow-hidden rounded-xl border ${className}`}
        style={{ borderColor: accent ? colours[accent].line : colours.outline }}
      >
        <View className="pointer-events-none absolute inset-x-0 top-0 h-px bg-edge" />
        {contours === 'corner' && <CornerContours />}
        {contours === 'full' && <WaveContours count={6} seed="card" />}
        {children}
      </View>
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  /** Quiet text, or a control, at the right. */
  aside?: ReactNode;
  className?: string;
}

/** The small spaced capitals over a card or inside its top edge. */
export function SectionHeader({ title, aside, className = '' }: SectionHeaderProps) {
  return (
    <View className={`flex-row items-center justify-between gap-3 ${className}`}>
      <Text role="heading" aria-level={2} variant="overline" tone="quiet" className="shrink">
        {title}
      </Text>
      {typeof aside === 'string' ? (
        <Text variant="meta" tone="quiet" className="shrink text-right">
          {aside}
        </Text>
      ) : (
        aside
      )}
    </View>
  );
}
