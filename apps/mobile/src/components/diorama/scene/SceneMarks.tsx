import type { ScreenPoint } from '@fellglow/core/ar/overlay/screen';
import type { Anchor } from '@fellglow/core/diorama/picture';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { DIORAMA_MARK_COLOURS } from '@/theme/dioramaColours';
import { useTheme } from '@/theme/ThemeProvider';

export const PIN_DIAMETERS = { photographer: 16, subject: 10, peak: 6 };
const MIN_OUTLINE_DIAMETER = 8;

export function getPositionStyle({ x, y }: ScreenPoint) {
  return { position: 'absolute', transform: [{ translateX: x }, { translateY: y }] } as const;
}

export function Pin({ kind, point }: { kind: keyof typeof PIN_DIAMETERS; point: ScreenPoint }) {
  const { colours, paint } = useTheme();
  const diameter = PIN_DIAMETERS[kind];
  const appearance = {
    width: diameter,
    height: diameter,
    margin: -diameter / 2,
    borderRadius: diameter / 2,
    borderWidth: Math.max(1, diameter / 7),
    borderColor: colours.art,
    backgroundColor: paint(DIORAMA_MARK_COLOURS[kind]),
  };
  return <View style={[getPositionStyle(point), appearance]} />;
}

export function DiscOutline({ point, radiusPx }: { point: ScreenPoint; radiusPx: number }) {
  const diameter = Math.max(MIN_OUTLINE_DIAMETER, 2 * radiusPx);
  const size = { width: diameter, height: diameter, margin: -diameter / 2 };
  return (
    <View
      className="rounded-full border border-dashed border-art"
      style={[getPositionStyle(point), size]}
    />
  );
}

export const Label = memo(function Label({ kind, text }: { kind: Anchor['kind']; text: string }) {
  const { colours } = useTheme();
  if (kind === 'compass' || kind === 'time') {
    const halo = { textShadowColor: colours.glass, textShadowRadius: 3 };
    return (
      <Text
        variant="caption"
        weight="medium"
        tone="art"
        mono={kind === 'time'}
        className="px-1"
        style={halo}
      >
        {text}
      </Text>
    );
  }
  const isEndpoint = kind === 'photographer' || kind === 'subject';
  return (
    <View
      className={`max-w-44 rounded-full bg-glass ${isEndpoint ? 'px-2.5 py-0.5' : 'px-2 py-px'}`}
    >
      <Text
        variant={isEndpoint ? 'meta' : 'caption'}
        weight={isEndpoint ? 'semibold' : 'medium'}
        tone="art"
        mono={kind === 'body'}
        numberOfLines={1}
      >
        {text}
      </Text>
    </View>
  );
});
