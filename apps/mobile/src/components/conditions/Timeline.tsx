import { compareByTime } from '@fellglow/core/conditions/predict';
import {
  eventRefKey,
  PREDICTED_HOURS,
  type Prediction,
} from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { clamp } from '@fellglow/core/math/scalar';
import { HOUR_MS } from '@fellglow/core/time/durations';
import { addDays, instantOf, localDateOf } from '@fellglow/core/time/zoned';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConditionIcon } from '@/components/art/ConditionIcon';
import { SkyGradient } from '@/components/shared/SkyGradient';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PREDICTION_STEP_MS } from '@/forecast/predictionCache';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { useSize } from '@/hooks/useSize';
import { selectMarkers } from './selectMarkers';
import { useBadgeProps } from './useBadgeProps';

const SPAN_MS = PREDICTED_HOURS * HOUR_MS;
const GRADIENT_STOP_COUNT = PREDICTED_HOURS * 2 + 1;
const MARKER_WIDTH = 44;
/** Keeps a marker at either end of the track inside the card. */
const TRACK_INSET = MARKER_WIDTH / 2;
const DAY_LABEL_WIDTH = 50;
const LABEL_GAP = 4;
const TITLE_WIDTH = 124;

function Marker({ place, badge }: { place: Place; badge: Prediction }) {
  const badgeProps = useBadgeProps(place, badge);
  const { getBadgeLabel } = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  return (
    <Touchable {...badgeProps} label={getBadgeLabel(badge, nowMs)} className="items-center pt-1">
      <ConditionIcon condition={badge.condition} size={26} round />
      <View className="h-3 w-[1.5px] bg-quiet" />
      <View className="h-2 w-2 rounded-full border border-glass bg-art" />
    </Touchable>
  );
}

interface TimelineProps {
  place: Place;
  /** Best first: where markers would overlap, the better badge is shown. */
  rankedBadges: Prediction[];
}

/** The next 72 hours as a strip of sky, with a marker for each of the best badges. */
export function Timeline({ place, rankedBadges }: TimelineProps) {
  const { t } = useTranslation(['conditions', 'common']);
  const format = useFormat(place.zone);
  const nowMs = useNowMs(PREDICTION_STEP_MS);
  const [size, onLayout] = useSize();
  const [nowLabelSize, onNowLabelLayout] = useSize();

  const width = size?.width ?? 0;
  const getX = (timeMs: number) =>
    TRACK_INSET + clamp((timeMs - nowMs) / SPAN_MS, 0, 1) * (width - 2 * TRACK_INSET);
  const getBadgeX = (badge: Prediction) => getX(badge.suggestedTime);

  const markers = size ? selectMarkers(rankedBadges, getBadgeX, MARKER_WIDTH) : [];
  markers.sort(compareByTime);
  const hasRoomForTitle = markers.every((badge) => getBadgeX(badge) < width - TITLE_WIDTH);

  const today = localDateOf(nowMs, place.zone);
  const midnightsMs = [1, 2, 3]
    .map((dayCount) => instantOf(addDays(today, dayCount), 0, place.zone))
    .filter((midnightMs) => getX(midnightMs) < width - DAY_LABEL_WIDTH);
  const hasRoomForNow =
    !!nowLabelSize && getX(midnightsMs[0]) > TRACK_INSET + nowLabelSize.width + LABEL_GAP;

  return (
    <Card className="pb-2 pt-1" role="group" aria-label={t('timeline.title')}>
      <View onLayout={onLayout} className="h-[78px]">
        {hasRoomForTitle && (
          <Text variant="overline" tone="quiet" className="absolute right-3.5 top-2.5">
            {t('timeline.title')}
          </Text>
        )}
        <View
          className="mt-9 h-5 overflow-hidden rounded-md"
          style={{ marginHorizontal: TRACK_INSET }}
        >
          <SkyGradient
            lat={place.lat}
            lon={place.lon}
            startMs={nowMs}
            endMs={nowMs + SPAN_MS}
            stopCount={GRADIENT_STOP_COUNT}
          />
        </View>
        <Text
          variant="caption"
          weight="semibold"
          maxFontSizeMultiplier={1}
          onLayout={onNowLabelLayout}
          className="absolute bottom-0"
          style={{ left: TRACK_INSET, opacity: hasRoomForNow ? 1 : 0 }}
        >
          {t('common:now')}
        </Text>
        {midnightsMs.map((midnightMs) => (
          <View
            key={midnightMs}
            className="absolute bottom-0 border-l border-inactive pl-1.5 pt-1"
            style={{ left: getX(midnightMs) }}
          >
            <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1}>
              {format.date(midnightMs, 'weekdayDay')}
            </Text>
          </View>
        ))}
        {markers.map((badge) => (
          <View
            key={eventRefKey(badge)}
            className="absolute"
            style={{ left: getBadgeX(badge) - MARKER_WIDTH / 2 }}
          >
            <Marker place={place} badge={badge} />
          </View>
        ))}
      </View>
    </Card>
  );
}
