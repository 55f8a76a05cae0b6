import type { Place } from '@fellglow/core/geo/place';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { Citation } from '@/ai/citation';
import { PaintedSky } from '@/components/art/PaintedSky';
import { openPrediction } from '@/components/conditions/openPrediction';
import { WarningLine } from '@/components/conditions/WarningLine';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { useSize } from '@/hooks/useSize';
import { useSurroundings } from '@/hooks/useSurroundings';

const MIN_BANNER_HEIGHT = 120;

/** The prediction that an answer recommends. Its safety warnings show whatever the model wrote. */
export function CitationBanner({ place, citation }: { place: Place; citation: Citation }) {
  const format = useFormat(place.zone);
  const { relief } = useSurroundings(place).surroundings;
  const [captionSize, onCaptionLayout] = useSize();
  const name = usePredictionTexts().getName(citation.condition);
  const day = format.date(citation.suggestedTime, 'weekdayDay');
  const band = format.band(citation.confLow, citation.confHigh);
  return (
    <>
      <Touchable
        onPress={() => openPrediction(place, citation)}
        style={{ minHeight: MIN_BANNER_HEIGHT }}
        className="justify-between overflow-hidden rounded-[10px]"
      >
        <PaintedSky
          scene={citation.condition}
          relief={relief}
          azimuthDeg={citation.direction.azimuthDeg}
          seed={citation.date}
          captionHeight={captionSize?.height}
        />
        <View className="m-2 self-start rounded-full bg-glass px-2.5 py-1">
          <Text variant="overline" weight="bold" tone="art">
            {day}
          </Text>
        </View>
        <View onLayout={onCaptionLayout} className="flex-row items-center gap-2 px-3 py-2">
          <Text variant="rowTitle" tone="art" className="flex-1">
            {name}
          </Text>
          <Text weight="semibold" mono tone="art">
            {band}
          </Text>
          <Icon glyph={ChevronRight} tone="art" />
        </View>
      </Touchable>
      <WarningLine warnings={citation.warnings} />
    </>
  );
}
