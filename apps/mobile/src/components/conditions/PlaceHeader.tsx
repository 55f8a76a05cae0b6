import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LiveConditions } from '@/hooks/useConditions';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { useSelectPlace } from '@/hooks/usePlace';
import { usePlaceName } from '@/hooks/usePlaceName';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';

export function PlaceHeader({ place, conditions }: { place: Place; conditions: LiveConditions }) {
  const { t } = useTranslation(['conditions', 'common']);
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  const name = usePlaceName(place);
  const selectPlace = useSelectPlace();
  const [isPickerOpen, setPickerOpen] = useState(false);

  const { forecast, surroundings } = conditions;
  const elevationM = place.elevationM ?? surroundings.relief?.groundM;
  const subtitle = joinFacts(
    elevationM !== undefined && format.height(elevationM),
    format.date(nowMs),
    forecast && texts.getAsOfLabel(forecast.fetchedAtMs, nowMs),
    format.zoneNote(nowMs),
  );

  function pickPlace(picked: Place) {
    setPickerOpen(false);
    selectPlace(picked);
  }

  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4 py-2.5">
      <Touchable
        label={t('changePlace', { name: joinFacts(name, subtitle) })}
        onPress={() => setPickerOpen(true)}
        frameClassName="flex-1"
      >
        <View className="flex-row items-center gap-1.5">
          <Text variant="screenTitle" numberOfLines={2} className="shrink">
            {name}
          </Text>
          <Icon glyph={ChevronDown} size={20} />
        </View>
        <Text variant="meta" tone="quiet">
          {subtitle}
        </Text>
      </Touchable>
      {place.spotId === undefined && (
        <IconButton
          glyph={BookmarkPlus}
          label={t('saveSpot')}
          onPress={() => router.push(links.spotEdit(place))}
        />
      )}
      <IconButton glyph={Bell} label={t('alerts')} onPress={() => router.push(links.alerts)} />
      {isPickerOpen && (
        <PlacePicker
          title={t('common:noPlace.choose')}
          near={place}
          onPick={pickPlace}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </View>
  );
}
