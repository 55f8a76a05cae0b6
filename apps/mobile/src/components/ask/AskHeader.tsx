import type { Forecast } from '@fellglow/core/api/forecast';
import type { Place } from '@fellglow/core/geo/place';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { useSelectPlace } from '@/hooks/usePlace';
import { usePlaceName } from '@/hooks/usePlaceName';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { ProviderBadge } from './providers/ProviderBadge';

export function AskHeader({ place, forecast }: { place: Place; forecast: Forecast | null }) {
  const { t } = useTranslation(['common', 'conditions']);
  const { zoneNote } = useFormat(place.zone);
  const { getAsOfLabel } = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  const selectPlace = useSelectPlace();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const subtitle = joinFacts(
    usePlaceName(place),
    forecast && getAsOfLabel(forecast.fetchedAtMs, nowMs),
    zoneNote(nowMs),
  );

  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4 py-2.5">
      <Touchable
        label={t('conditions:changePlace', { name: joinFacts(t('tabs.ask'), subtitle) })}
        onPress={() => setPickerOpen(true)}
        frameClassName="flex-1"
      >
        <Text variant="screenTitle">{t('tabs.ask')}</Text>
        <View className="flex-row items-center gap-1">
          <Text variant="meta" tone="quiet" numberOfLines={2} className="shrink">
            {subtitle}
          </Text>
          <Icon glyph={ChevronDown} size={14} />
        </View>
      </Touchable>
      <ProviderBadge />
      {isPickerOpen && (
        <PlacePicker
          title={t('noPlace.choose')}
          near={place}
          onPick={(pickedPlace) => {
            setPickerOpen(false);
            selectPlace(pickedPlace);
          }}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </View>
  );
}
