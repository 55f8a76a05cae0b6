import type { Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import Check from 'lucide-react-native/icons/check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapView, type MapViewHandle } from '@/components/map/MapView';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useDescriptiveName } from '@/hooks/usePlaceName';
import { useSetting } from '@/hooks/useSettings';
import type { MapViewport } from '@/map/camera';
import { createPlacePin, type MapPin } from '@/map/content';
import { getPlaceTarget } from '@/map/placeTarget';
import { getResultPlace, type PlaceResult } from '@/places/placeResult';
import { PickerShortlist } from './PickerShortlist';
import { PlaceSearch, SEARCH_HEIGHT_PT } from './PlaceSearch';
import { usePins } from './usePins';

interface CandidatePanelProps {
  place: Place;
  onConfirm(): void;
  onClear(): void;
}

function CandidatePanel({ place, onConfirm, onClear }: CandidatePanelProps) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const name = useDescriptiveName(place);
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View role="status" className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {name ?? t('picker.point')}
          </Text>
          <Text variant="meta" mono tone="quiet">
            {format.position(place)}
          </Text>
        </View>
        <IconButton glyph={X} label={t('picker.clear')} onPress={onClear} />
      </View>
      <Button label={t('picker.confirm')} glyph={Check} onPress={onConfirm} />
    </View>
  );
}

export interface PlacePickerProps {
  title: string;
  /** Where the map starts, and what distances are measured from. */
  near?: Place | null;
  /** The caller closes the picker. */
  onPick(place: Place): void;
  onClose(): void;
}

/** A list row or search result is picked at once. A press on the map is confirmed first. */
export function PlacePicker({ title, near, onPick, onClose }: PlacePickerProps) {
  const { t } = useTranslation('map');
  const selectedPlace = useSetting('selectedPlace');
  const lastPosition = useSetting('lastPosition');
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [candidate, setCandidate] = useState<Place | null>(null);
  const { pins } = usePins(viewport);
  const markedPlace = candidate ?? near;
  const selectedPin = useMemo(
    () => markedPlace && createPlacePin(markedPlace, pins),
    [markedPlace, pins],
  );
  const startPosition = near ?? selectedPlace ?? lastPosition;
  const origin = startPosition ?? viewport?.centre ?? null;

  function handlePinPress({ id }: MapPin) {
    const result = pins.find((pin) => pin.id === id);
    setCandidate(result ? getResultPlace(result) : (markedPlace ?? null));
  }

  function handleSearchResult(result: PlaceResult) {
    const place = getResultPlace(result);
    if (result.kind !== 'town' && result.kind !== 'nature') return onPick(place);
    // A gazetteer entry is rarely the exact position, so it can be refined on the map first.
    setCandidate(place);
    mapRef.current?.moveTo(getPlaceTarget(place));
  }

  return (
    <FormSheet title={title} subtitle={t('picker.hint')} onClose={onClose} scrolls={false}>
      <MapView
        ref={mapRef}
        label={title}
        initialTarget={getPlaceTarget(startPosition)}
        padding={{ top: SEARCH_HEIGHT_PT }}
        pins={pins}
        selectedPin={selectedPin}
        controls={
          viewport && (
            <IconButton
              kind="floating"
              glyph={MapPinPlus}
              label={t('picker.markCentre')}
              onPress={() => setCandidate(placeAt(viewport.centre))}
            />
          )
        }
        onViewportChange={setViewport}
        onPress={(position) => setCandidate(placeAt(position))}
        onPinPress={handlePinPress}
      />
      {/* The height is fixed, so that the map does not shift under a press. */}
      <View className="h-[30%] min-h-40 justify-center border-t border-outline">
        {candidate ? (
          <CandidatePanel
            place={candidate}
            onConfirm={() => onPick(candidate)}
            onClear={() => setCandidate(null)}
          />
        ) : (
          origin && <PickerShortlist origin={origin} onPick={onPick} />
        )}
      </View>
      <View pointerEvents="box-none" className="absolute inset-0">
        <PlaceSearch origin={origin} onSelect={handleSearchResult} />
      </View>
    </FormSheet>
  );
}
