import { rankPredictions } from '@fellglow/core/conditions/ranking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { LiveConditions } from '@/hooks/useConditions';
import { useSize } from '@/hooks/useSize';

/** The empty chat, under the sky of the place's best chance. */
export function IntroCard({ conditions }: { conditions: LiveConditions }) {
  const { t } = useTranslation('ask');
  const [captionSize, onCaptionLayout] = useSize();
  const bestBadge = rankPredictions(conditions.predictions?.badges ?? []).at(0);
  return (
    <Card rank="prompt" contours="none" className="">
      <View className="min-h-[178px] justify-end">
        <PaintedSky
          scene={bestBadge?.condition ?? 'colourfulDawn'}
          relief={conditions.surroundings.relief}
          azimuthDeg={bestBadge?.direction.azimuthDeg}
          seed={bestBadge?.date}
          captionHeight={captionSize?.height}
        />
        <View onLayout={onCaptionLayout} className="px-3.5 pb-2 pt-1">
          <Text role="heading" aria-level={2} variant="screenTitle" weight="semibold" tone="art">
            {t('intro.title')}
          </Text>
        </View>
      </View>
      <Text className="px-3.5 py-3">{t('intro.text')}</Text>
    </Card>
  );
}
