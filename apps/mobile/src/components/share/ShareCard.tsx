import { clamp } from '@fellglow/core/math/scalar';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg from 'react-native-svg';
import { paintScene } from '@/components/art/paint/paintScene';
import { Painting } from '@/components/art/Painting';
import { Wordmark } from '@/components/brand/Wordmark';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import type { ShareCardContent } from '@/store/shareCard';
import { withAlpha } from '@/theme/colour';
import { SHARE_CARD_COLOURS } from '@/theme/evidenceColours';
import { ShareCardBand } from './ShareCardBand';

/** The units of every length in this file. The card is laid out at a multiple of them. */
export const CARD_FRAME = { width: 432, height: 540, captionHeight: 168 };
const MARGIN = 24;
const MAX_TITLE_SIZE = 44;
/** The title's font size times its character count that fits beside the time. */
const TITLE_CAPACITY = 500;
const MIN_TITLE_SIZE = 30;

interface ShareCardProps {
  content: ShareCardContent;
  /** Never coordinates. */
  placeName: string | null;
  relief: Relief | null;
  width: number;
}

export function ShareCard({ content, placeName, relief, width }: ShareCardProps) {
  const { place, prediction, forecastFetchedAt } = content;
  const { condition, suggestedTime, confLow, confHigh, direction } = prediction;
  const { t } = useTranslation('detail');
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);

  // A transform would enlarge rasterised text on iOS, so each length is scaled instead.
  const scale = width / CARD_FRAME.width;
  const height = CARD_FRAME.height * scale;
  const getTextProps = (size: number, extraStyle?: TextStyle) =>
    ({
      tone: 'art',
      allowFontScaling: false,
      style: { fontSize: size * scale, lineHeight: size * 1.25 * scale, ...extraStyle },
    }) as const;

  const title = texts.getName(condition);
  const titleSize = clamp(TITLE_CAPACITY / title.length, MIN_TITLE_SIZE, MAX_TITLE_SIZE);
  const view = { relief, azimuthDeg: direction.azimuthDeg, seed: prediction.date };
  const safetyLabel = texts.getSafetyLabel(prediction.warnings);
  const { shade, accent } = SHARE_CARD_COLOURS;
  const clear = withAlpha(shade, 0);

  return (
    <View className="justify-between" style={{ width, height, padding: MARGIN * scale }}>
      <View className="absolute inset-0">
        <Svg width={width} height={height} viewBox={`0 0 ${CARD_FRAME.width} ${CARD_FRAME.height}`}>
          <Painting marks={paintScene(condition, CARD_FRAME, view)} />
        </Svg>
      </View>
      <LinearGradient
        colors={[
          withAlpha(shade, 0.6),
          clear,
          clear,
          withAlpha(shade, 0.62),
          withAlpha(shade, 0.7),
        ]}
        locations={[0, 0.24, 0.5, 0.7, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center justify-between">
        <Wordmark size={20 * scale} onArt />
        <Text mono weight="medium" {...getTextProps(13)}>
          {texts.getDateLabel(prediction, 'full')}
        </Text>
      </View>
      <View style={{ gap: 6 * scale }}>
        <View className="flex-row justify-between" style={{ gap: 12 * scale }}>
          <Text
            variant="overline"
            numberOfLines={2}
            className="flex-1"
            {...getTextProps(12, { letterSpacing: scale })}
          >
            {placeName}
          </Text>
          <Text mono {...getTextProps(12)}>
            {format.zoneNote(suggestedTime)}
          </Text>
        </View>
        <View className="flex-row items-baseline" style={{ gap: 12 * scale }}>
          <Text weight="semibold" className="flex-1" {...getTextProps(titleSize)}>
            {title}
          </Text>
          <Text mono weight="semibold" {...getTextProps(30)}>
            {format.time(suggestedTime)}
          </Text>
        </View>
        <View className="flex-row items-center" style={{ gap: 20 * scale }}>
          <Text mono weight="semibold" {...getTextProps(18, { color: accent })}>
            {format.band(confLow, confHigh)}
          </Text>
          <ShareCardBand confLow={confLow} confHigh={confHigh} scale={scale} />
          <Text mono weight="semibold" {...getTextProps(15)}>
            {format.bearing(direction.azimuthDeg)}
          </Text>
        </View>
        {safetyLabel !== null && (
          <Text weight="semibold" {...getTextProps(13, { color: accent })}>
            {safetyLabel}
          </Text>
        )}
        <Text {...getTextProps(11.5, { marginTop: 4 * scale })}>
          {joinFacts(
            t('share.estimate'),
            forecastFetchedAt !== undefined && texts.getAsOfLabel(forecastFetchedAt, suggestedTime),
          )}
        </Text>
      </View>
    </View>
  );
}
