import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { WarningLine } from '@/components/conditions/WarningLine';
import { bandAccent } from '@/components/shared/BandBar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { useSize } from '@/hooks/useSize';
import { joinFacts } from '@/i18n/formatter';
import { SCENE_PALETTES } from '@/theme/scenePalettes';
import { useTheme } from '@/theme/ThemeProvider';
import { NoteList } from './NoteList';
import { useRankedEvent, type RankedEventProps } from './rankedSpot';
import type { Departure } from './useRatingTexts';

function DepartureReadout({ label, time }: Departure) {
  if (time === null) {
    return (
      <Text variant="rowTitle" tone="amber" className="max-w-[35%] text-right">
        {label}
      </Text>
    );
  }
  return (
    <View className="items-end">
      <Text variant="meta" tone="quiet" className="-mb-1">
        {label}
      </Text>
      <Text variant="screenTitle" mono>
        {time}
      </Text>
    </View>
  );
}

/** The period's best spot, under the sky of its best event. */
export function LeadSpotCard(props: RankedEventProps) {
  const { spot, relief, prediction, verdictStyle } = props;
  const { t } = useTranslation('outlook');
  const { paint } = useTheme();
  const format = useFormat(spot.zone);
  const texts = usePredictionTexts(spot.zone);
  const { departure, notes, touchableProps } = useRankedEvent(props);
  const [captionSize, onCaptionLayout] = useSize();
  const { condition, date, direction, suggestedTime, confLow, confHigh } = prediction;

  return (
    <Touchable testID="outlook-row" {...touchableProps} frameClassName="mx-4 mb-3.5">
      <Card
        rank="lead"
        contours="none"
        glow={paint(SCENE_PALETTES[condition].tile[1])}
        className=""
      >
        <View className="min-h-[150px] justify-end pt-20">
          <PaintedSky
            scene={condition}
            relief={relief}
            azimuthDeg={direction.azimuthDeg}
            seed={date}
            captionHeight={captionSize?.height}
          />
          <View onLayout={onCaptionLayout} className="flex-row items-end gap-3 px-3.5 pb-2.5">
            <Text variant="screenTitle" tone="art" numberOfLines={2} className="flex-1">
              {spot.name}
            </Text>
            <View className="mb-0.5 flex-row items-center gap-1.5 rounded-full bg-page px-3 py-1">
              <Icon
                glyph={verdictStyle.glyph}
                size={14}
                tone={verdictStyle.accent}
                strokeWidth={2.75}
              />
              <Text variant="label" weight="bold" tone={verdictStyle.accent} className="uppercase">
                {t(verdictStyle.labelKey)}
              </Text>
            </View>
          </View>
        </View>
        <View className="gap-1 px-3.5 py-2.5">
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Text weight="semibold">{texts.getName(condition)}</Text>
                <Text mono weight="semibold" tone={bandAccent(prediction)}>
                  {format.band(confLow, confHigh)}
                </Text>
              </View>
              <Text variant="label" weight="regular" tone="quiet">
                <Text variant="label" mono>
                  {format.time(suggestedTime)}
                </Text>
                {` · ${joinFacts(format.zoneNote(suggestedTime), texts.getReason(prediction))}`}
              </Text>
            </View>
            {departure && <DepartureReadout {...departure} />}
          </View>
          <NoteList notes={notes} />
          <WarningLine warnings={prediction.warnings} />
        </View>
      </Card>
    </Touchable>
  );
}
