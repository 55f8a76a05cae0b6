import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { getScaleBar } from '@/map/scaleBar';
import { withAlpha } from '@/theme/colour';
import { MapCredits } from './MapCredits';
import { useMapColours } from './useMapColours';

/** The scale bar, and the attribution that opens the full credits. */
export function MapFooter({ metresPerPoint }: { metresPerPoint: number }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const backdrop = { backgroundColor: withAlpha(useMapColours().halo, 0.72) };
  const [isCreditsOpen, setCreditsOpen] = useState(false);
  const { value, symbol, widthPt } = getScaleBar(metresPerPoint, format.units);
  const length = `${format.number(value)} ${symbol}`;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('scale', { length })}
        className="pointer-events-none absolute bottom-2 left-3 rounded-md px-1.5 pb-1 pt-0.5"
        style={backdrop}
      >
        <Text variant="caption" mono weight="medium">
          {length}
        </Text>
        <View className="h-1 border border-t-0 border-ink" style={{ width: widthPt }} />
      </View>
      <Touchable
        label={joinFacts(t('credits.title'), t('credits.short'))}
        onPress={() => setCreditsOpen(true)}
        frameClassName="absolute bottom-0 right-3"
        className="justify-end pb-2"
      >
        <View className="rounded-md px-1.5 py-0.5" style={backdrop}>
          <Text variant="caption">{t('credits.short')}</Text>
        </View>
      </Touchable>
      {isCreditsOpen && (
        <FormSheet title={t('credits.title')} onClose={() => setCreditsOpen(false)}>
          <MapCredits />
        </FormSheet>
      )}
    </>
  );
}
