import Car from 'lucide-react-native/icons/car';
import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { WarningLine } from '@/components/conditions/WarningLine';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { NoteList } from './NoteList';
import { useRankedEvent, type RankedEventProps } from './rankedSpot';
import { RowFrame, THUMBNAIL_SIZE } from './RowFrame';

export function EventRow(props: RankedEventProps) {
  const { spot, relief, rating, prediction, verdictStyle } = props;
  const format = useFormat(spot.zone);
  const texts = usePredictionTexts(spot.zone);
  const { departure, notes, touchableProps } = useRankedEvent(props);
  const { condition, direction, suggestedTime, confLow, confHigh } = prediction;
  const thumbnail = (
    <PaintedSky
      scene={rating.verdict === 'skip' ? 'overcast' : condition}
      relief={relief}
      azimuthDeg={direction.azimuthDeg}
      seed={spot.name}
      {...THUMBNAIL_SIZE}
    />
  );

  return (
    <RowFrame
      name={spot.name}
      verdictStyle={verdictStyle}
      thumbnail={thumbnail}
      {...touchableProps}
    >
      <Text variant="meta" tone="quiet">
        <Text variant="meta" weight="semibold">
          {`${texts.getName(condition)} `}
        </Text>
        <Text variant="meta" weight="medium" mono>
          {format.time(suggestedTime)}
        </Text>
        {` · ${joinFacts(format.zoneNote(suggestedTime), texts.getReason(prediction))}`}
      </Text>
      {departure && <NoteList notes={notes} />}
      <WarningLine warnings={prediction.warnings} />
      <View className="flex-row items-center gap-1.5">
        {departure ? (
          <>
            <Icon glyph={Car} size={13} />
            <Text variant="meta" weight="medium" className="flex-1">
              {`${departure.label} `}
              <Text variant="label" mono>
                {departure.time}
              </Text>
            </Text>
          </>
        ) : (
          <View className="flex-1">
            <NoteList notes={notes} />
          </View>
        )}
        <Text variant="meta" weight="medium" mono tone="quiet">
          {format.band(confLow, confHigh)}
        </Text>
      </View>
    </RowFrame>
  );
}
