import type { LatLon } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import { router, Slot, useIsFocused } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaceSearch, SEARCH_HEIGHT_PT } from '@/components/places/PlaceSearch';
import { MIN_POI_ZOOM } from '@/components/places/usePins';
import { IconButton } from '@/components/ui/IconButton';
import { useSelectedPlace, useSelectPlace } from '@/hooks/usePlace';
import { useSize } from '@/hooks/useSize';
import { deviceZone } from '@/i18n/deviceDefaults';
import type { MapPin } from '@/map/content';
import { getPlaceTarget } from '@/map/placeTarget';
import { isFilterActive, NO_POI_FILTER } from '@/places/poiFilter';
import { links } from '@/utils/links';
import { MapView } from '../MapView';
import { DateChip } from './DateChip';
import { getSheetHeights, MapSheet, SHEET_STOPS } from './MapSheet';
import { MapTabContext } from './mapTabContext';
import { useMapDate } from './useMapDate';
import { useSheetNavigation } from './useSheetNavigation';
import { useTabCamera } from './useTabCamera';
import { useTabContent } from './useTabContent';
import { useUserPosition } from './useUserPosition';

const CONTROL_GAP_PT = 12;
const OVERVIEW_PRESS_ZOOM_STEP = 2;

function MeasuredMapTab({ height }: { height: number }) {
  const { t } = useTranslation(['map', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const place = useSelectedPlace() ?? null;
  const selectPlace = useSelectPlace();
  const [filter, setFilter] = useState(NO_POI_FILTER);
  const { date, isToday, setDate } = useMapDate(place?.zone ?? deviceZone());
  const { userPosition, requestPosition, isLocating } = useUserPosition();
  const { openPlace, openResult, openList } = useSheetNavigation();
  const { mapRef, initialTarget, viewport, setViewport, sheetStop, setSheetStop, showTarget } =
    useTabCamera();
  const { content, origin, ...nearby } = useTabContent({
    place,
    date,
    viewport,
    filter,
    userPosition,
  });
  const { pins } = content;
  const top = insets.top + SEARCH_HEIGHT_PT;
  const sheetHeights = useMemo(() => getSheetHeights(height, top + CONTROL_GAP_PT), [height, top]);

  function handlePress(position: LatLon) {
    // In the overview, a fingertip covers tens of kilometres, so a press zooms in instead.
    if (viewport && viewport.zoom < MIN_POI_ZOOM) {
      mapRef.current?.moveTo({ centre: position, zoom: viewport.zoom + OVERVIEW_PRESS_ZOOM_STEP });
    } else {
      openPlace(placeAt(position));
    }
  }

  function handlePinPress({ id }: MapPin) {
    const result = pins.find((pin) => pin.id === id);
    if (result) openResult(result);
    else if (place) openPlace(place);
  }

  function handleLongPress(position: LatLon) {
    const pressedPlace = placeAt(position);
    selectPlace(pressedPlace);
    openList();
    router.navigate(links.conditions(pressedPlace));
  }

  async function showUserPosition() {
    const position = await requestPosition();
    if (position) mapRef.current?.moveTo(getPlaceTarget(position, viewport));
  }

  function showFilter() {
    openList();
    setSheetStop(SHEET_STOPS.full);
  }

  return (
    <>
      <MapView
        {...content}
        ref={mapRef}
        label={t('common:tabs.map')}
        initialTarget={initialTarget}
        padding={{ top, bottom: sheetHeights[Math.min(sheetStop, SHEET_STOPS.middle)] }}
        controls={
          <IconButton
            kind="floating"
            glyph={LocateFixed}
            label={t('locate')}
            disabled={isLocating}
            onPress={showUserPosition}
          />
        }
        onViewportChange={setViewport}
        onPress={handlePress}
        onPinPress={handlePinPress}
        onLongPress={handleLongPress}
      />
      {place && (
        <View className="absolute left-4" style={{ top: top + CONTROL_GAP_PT }}>
          <DateChip date={date} isToday={isToday} onChange={setDate} />
        </View>
      )}
      {viewport && origin && (
        <MapTabContext
          value={{ ...nearby, pins, viewport, origin, date, filter, setFilter, showTarget }}
        >
          <MapSheet heights={sheetHeights} stop={sheetStop} onStopChange={setSheetStop}>
            <Slot />
          </MapSheet>
        </MapTabContext>
      )}
      <KeyboardAvoidingView
        pointerEvents="box-none"
        behavior="padding"
        className="absolute inset-0"
      >
        <PlaceSearch
          origin={origin}
          filter={filter}
          topInset={insets.top}
          closesOnBack={isFocused}
          onSelect={openResult}
          accessory={
            <View>
              <IconButton
                kind="plain"
                glyph={SlidersHorizontal}
                label={t('filter.open')}
                onPress={showFilter}
              />
              {isFilterActive(filter) && (
                <View className="pointer-events-none absolute right-1.5 top-1.5 h-2 w-2 rounded-full bg-green-fill" />
              )}
            </View>
          }
        />
      </KeyboardAvoidingView>
    </>
  );
}

/** The layout of `/map`. Its routes render inside the sheet, so the map stays mounted. */
export function MapTab() {
  const [size, onLayout] = useSize();
  return (
    <View className="flex-1 overflow-hidden bg-page" onLayout={onLayout}>
      {size && <MeasuredMapTab height={size.height} />}
    </View>
  );
}
