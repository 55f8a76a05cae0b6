import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { BandBar, bandAccent } from '@/components/shared/BandBar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { useSize } from '@/hooks/useSize';
import { SUN } from '@/theme/motifColours';
import { SCENE_PALETTES } from '@/theme/scenePalettes';
import { useTheme } from '@/theme/ThemeProvider';
import { useBadgeProps } from './useBadgeProps';
import { WarningLine } from './WarningLine';

interface LeadCardProps {
  place: Place;
  prediction: Prediction;
  relief: Relief | null;
}

/** The best-ranked prediction, under its sky painted behind the place's skyline. */
export function LeadCard({ place, prediction, relief }: LeadCardProps) {
  const { t } = useTranslation('conditions');
  const { paint } = useTheme();
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  const badgeProps = useBadgeProps(place, prediction);
  const [captionSize, onCaptionLayout] = useSize();
  const { condition, date, suggestedTime, confLow, confHigh } = prediction;
  const { azimuthDeg } = prediction.direction;

  return (
    <Touchable
      testID="badge"
      {...badgeProps}
      accessibilityHint={t('face', { bearing: format.compassWord(azimuthDeg) })}
    >
      <Card
        rank="lead"
        contours="none"
        glow={paint(SCENE_PALETTES[condition].tile[1])}
        className=""
      >
        <View className="min-h-[178px] justify-between gap-20 px-3.5 pt-3">
          <PaintedSky
            scene={condition}
            relief={relief}
            azimuthDeg={azimuthDeg}
            seed={date}
            captionHeight={captionSize?.height}
          />
          <View className="flex-row items-center gap-1.5 self-start rounded-full bg-glass px-2.5 py-1">
            <Icon glyph={Star} size={12} colour={paint(SUN.dusk)} strokeWidth={2.5} />
            <Text variant="overline" weight="bold" tone="art">
              {t('bestChance')}
            </Text>
          </View>
          <View onLayout={onCaptionLayout} className="flex-row items-end gap-3 pb-2">
            <Text variant="display" tone="art" className="flex-1">
              {texts.getName(condition)}
            </Text>
            <View className="items-end">
              <Text variant="meta" weight="medium" tone="art" className="-mb-1">
                {texts.getDayLabel(prediction, nowMs)}
              </Text>
              <Text variant="screenTitle" mono tone="art">
                {format.time(suggestedTime)}
              </Text>
            </View>
          </View>
        </View>
        <View className="gap-1.5 px-3.5 pb-3 pt-2.5">
          <Text>{texts.getSummary(prediction)}</Text>
          <WarningLine warnings={prediction.warnings} />
          <View className="flex-row items-center gap-4">
            <Text variant="headline" mono tone={bandAccent(prediction)}>
              {format.band(confLow, confHigh)}
            </Text>
            <BandBar confLow={confLow} confHigh={confHigh} className="flex-1" />
            <View className="flex-row items-center gap-1.5">
              <View style={{ transform: [{ rotate: `${azimuthDeg}deg` }] }}>
                <Icon glyph={Navigation2} size={14} tone="amber" />
              </View>
              <Text variant="label" mono>
                {format.bearing(azimuthDeg)}
              </Text>
            </View>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
