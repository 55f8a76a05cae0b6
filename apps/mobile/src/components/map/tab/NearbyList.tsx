import { placeAt } from '@fellglow/core/geo/zone';
import { isInBounds, sortByDistance } from '@fellglow/core/search/proximity';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceRow } from '@/components/places/PlaceRow';
import { IconButton } from '@/components/ui/IconButton';
import { RefreshLine } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/hooks/useSettings';
import { joinFacts } from '@/i18n/formatter';
import type { PinResult } from '@/places/placeResult';
import { getRadiusM, isTypeAllowed } from '@/places/poiFilter';
import { links } from '@/utils/links';
import { useMapTab } from './mapTabContext';
import { NearbyStatus } from './NearbyStatus';
import { PoiFilterControls } from './PoiFilterControls';
import { useSheetNavigation } from './useSheetNavigation';

/** The pins that pass the filter and lie in view, or within its radius, nearest first. */
function useNearbyResults(): PinResult[] {
  const { pins, filter, origin, viewport } = useMapTab();
  const radiusM = getRadiusM(filter.radiusId, useSetting('units'));
  return useMemo(() => {
    const candidates = pins.filter(
      (pin) =>
        isTypeAllowed(filter, pin.type) &&
        (filter.radiusId !== null || isInBounds(pin, viewport.bounds)),
    );
    return sortByDistance(candidates, origin, radiusM);
  }, [pins, filter, viewport, origin, radiusM]);
}

/** The sheet's content at `/map`. */
export function NearbyList() {
  const { t } = useTranslation(['map', 'common']);
  const { origin, isOriginUser, viewport, status } = useMapTab();
  const { openPlace, openResult } = useSheetNavigation();
  const results = useNearbyResults();
  const spotCount = results.filter(({ kind }) => kind === 'spot').length;
  const pointCount = results.length - spotCount;
  const counts = joinFacts(
    spotCount > 0 && t('nearby.spotCount', { count: spotCount }),
    (pointCount > 0 || status === 'complete') && t('nearby.pointCount', { count: pointCount }),
  );

  return (
    <View role="region" aria-label={t('nearby.label')} className="flex-1">
      <View className="flex-row items-center gap-2 px-4 pb-3">
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={1}>
            {t(isOriginUser ? 'nearby.nearUser' : 'nearby.nearCentre')}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {counts || t('nearby.label')}
          </Text>
        </View>
        <IconButton
          glyph={MapPinPlus}
          label={t('openCentre')}
          onPress={() => openPlace(placeAt(viewport.centre))}
        />
        <IconButton
          glyph={Settings}
          label={t('settings')}
          onPress={() => router.push(links.settings)}
        />
      </View>
      <View className="flex-1">
        {status === 'loading' && results.length > 0 && <RefreshLine />}
        <BottomSheetFlatList
          data={results}
          keyExtractor={({ id }: PinResult) => id}
          renderItem={({ item }: { item: PinResult }) => (
            <PlaceRow result={item} origin={origin} onPress={openResult} />
          )}
          windowSize={3}
          ListHeaderComponent={
            <>
              <PoiFilterControls />
              <View className="px-4 pt-2">
                <NearbyStatus isEmpty={results.length === 0} />
              </View>
            </>
          }
          ListFooterComponent={
            <Text variant="meta" tone="quiet" className="px-14 pb-5 pt-3 text-center">
              {t('nearby.hint')}
            </Text>
          }
        />
      </View>
    </View>
  );
}
