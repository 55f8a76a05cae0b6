import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PredictionSummary } from '@/history/queries';
import { joinFacts } from '@/i18n/formatter';
import { useEventLabels } from './useEventLabels';

interface EventRowProps {
  prediction: PredictionSummary;
  note?: string;
  hint?: string;
  testID: string;
  onPress(): void;
  children?: ReactNode;
}

export function EventRow({ prediction, note, hint, children, ...rest }: EventRowProps) {
  const { title, placeName, day, time, band } = useEventLabels(prediction);
  return (
    <Touchable
      accessibilityHint={joinFacts(time, hint)}
      frameClassName="shrink grow"
      className="gap-1 px-2.5 py-1.5"
      {...rest}
    >
      <View className="flex-row items-center gap-3">
        <View className="overflow-hidden rounded-lg">
          <PaintedSky scene={prediction.condition} seed={prediction.date} width={64} height={52} />
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="rowTitle" className="shrink">
              {title}
            </Text>
            {children}
          </View>
          <View className="flex-row items-baseline pt-0.5">
            <Text variant="meta" tone="quiet" numberOfLines={1} className="shrink">
              {placeName}
            </Text>
            <Text variant="meta" tone="quiet" className="grow pr-2">
              {` · ${day}`}
            </Text>
            <Text variant="meta" weight="medium" tone="quiet" mono className="pr-1">
              {band}
            </Text>
          </View>
        </View>
      </View>
      {note !== undefined && (
        <Text variant="meta" numberOfLines={2} className="pl-[76px]">
          {note}
        </Text>
      )}
    </Touchable>
  );
}
