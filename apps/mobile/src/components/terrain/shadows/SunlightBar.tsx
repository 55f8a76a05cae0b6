import { clamp } from '@fellglow/core/math/scalar';
import type { SkylineEvents } from '@fellglow/core/terrain/skylineEvents';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SLIDER_INSET } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSize } from '@/hooks/useSize';
import { SUNLIGHT_BAR_COLOURS } from '@/theme/terrainColours';
import { useTheme } from '@/theme/ThemeProvider';

const TIME_LABEL_WIDTH = 36;
const MIN_CAPTION_WIDTH = 196;

interface SunlightBarProps {
  events: SkylineEvents | null;
  day: TimeSpan;
  zone: string;
}

/** Marks the hours of direct sun under the time slider, with the first and last light. */
export const SunlightBar = memo(function SunlightBar({ events, day, zone }: SunlightBarProps) {
  const { t } = useTranslation('shadows');
  const { paint } = useTheme();
  const format = useFormat(zone);
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const getX = (timeMs: number) => (width * (timeMs - day.startMs)) / (day.endMs - day.startMs);

  const spans = events?.visibleSpans ?? [];
  const firstMs = spans[0]?.startMs ?? day.startMs;
  const lastMs = spans.at(-1)?.endMs ?? day.endMs;
  const sunlitWidth = getX(lastMs) - getX(firstMs);
  const minWidth = Math.min(width, Math.max(MIN_CAPTION_WIDTH, sunlitWidth + TIME_LABEL_WIDTH));
  const marginLeft = clamp(getX(firstMs) + (sunlitWidth - minWidth) / 2, 0, width - minWidth);

  return (
    <View
      pointerEvents="none"
      onLayout={onLayout}
      className="-mt-1 gap-1"
      style={{ marginHorizontal: SLIDER_INSET }}
    >
      <View
        className="h-1 overflow-hidden rounded-full"
        style={{ backgroundColor: paint(SUNLIGHT_BAR_COLOURS.shade) }}
      >
        {spans.map(({ startMs, endMs }) => (
          <View
            key={startMs}
            className="absolute h-full"
            style={{
              left: getX(startMs),
              width: getX(endMs) - getX(startMs),
              backgroundColor: paint(SUNLIGHT_BAR_COLOURS.sunlit),
            }}
          />
        ))}
      </View>
      <View
        accessible
        className="min-h-[17px] flex-row items-center justify-between gap-2 self-start"
        style={{ marginLeft, minWidth, maxWidth: width - marginLeft }}
      >
        <Text variant="meta" weight="semibold" mono testID="first-light">
          {firstMs > day.startMs && format.time(firstMs)}
        </Text>
        <Text variant="meta" tone="quiet" numberOfLines={2} className="shrink text-center">
          {events && t(`bar.${events.always ?? 'between'}`)}
        </Text>
        <Text variant="meta" weight="semibold" mono testID="last-light">
          {lastMs < day.endMs && format.time(lastMs)}
        </Text>
      </View>
    </View>
  );
});
