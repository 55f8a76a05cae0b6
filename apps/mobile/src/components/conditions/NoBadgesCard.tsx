import type { Relief } from '@fellglow/core/terrain/surroundings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** Replaces the lead card when a valid forecast yields no badge. */
export function NoBadgesCard({ relief }: { relief: Relief | null }) {
  const { t } = useTranslation('conditions');
  return (
    <Card contours="none" className="">
      <View className="min-h-[178px] justify-end px-3.5 pb-2">
        <PaintedSky scene="overcast" relief={relief} />
        <Text role="heading" aria-level={2} variant="display" tone="art">
          {t('none.title')}
        </Text>
      </View>
      <Text className="px-3.5 py-3">{t('none.text')}</Text>
    </Card>
  );
}
