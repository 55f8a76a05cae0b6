import type { LatLon } from '@fellglow/core/geo/place';
import { useSuspenseQuery } from '@tanstack/react-query';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useSetting } from '@/hooks/useSettings';
import { loadBaseMapUrls } from '@/map/baseMapUrls';
import { normalisePosition, type MapViewport } from '@/map/camera';
import type { MapContent, MapPressHandlers } from '@/map/content';
import { findPressTarget } from '@/map/pressTarget';
import { createBaseStyle } from '@/map/style/baseStyle';
import { playHaptic } from '@/utils/haptics';
import { useMapColours } from '../useMapColours';
import { GroundImageSource, LineSource, PinSource, SelectionSource } from './ContentSources';
import { EngineMap, EngineMarker } from './engine';
import type { EngineMapProps } from './engineTypes';
import { FeatureSources } from './FeatureSources';
import { ReliefSources } from './ReliefSources';

interface MapCanvasProps
  extends MapContent, MapPressHandlers, Pick<EngineMapProps, 'cameraRequest' | 'onCameraIdle'> {
  viewport: MapViewport;
  onClusterPress(position: LatLon): void;
}

/** The lazily loaded part of `MapView`: MapLibre and everything that it draws. */
export default function MapCanvas({
  viewport,
  cameraRequest,
  pins,
  selectedPin,
  lines,
  markers,
  groundImage,
  onCameraIdle,
  onPress,
  onPinPress,
  onLinePress,
  onClusterPress,
  onLongPress,
}: MapCanvasProps) {
  const colours = useMapColours();
  const language = useSetting('language');
  const { data: urls } = useSuspenseQuery({
    queryKey: ['baseMapUrls'],
    queryFn: loadBaseMapUrls,
    staleTime: 'static',
    gcTime: Infinity,
  });
  const mapStyle = useMemo(
    () => createBaseStyle(urls, colours, language),
    [urls, colours, language],
  );

  function handlePress(pressed: LatLon, features: Feature[]) {
    const position = normalisePosition(pressed);
    const target = findPressTarget(features, position);
    const pin =
      target.kind === 'pin' &&
      [selectedPin, ...(pins ?? [])].find((each) => each?.id === target.id);
    const line = target.kind === 'line' && lines?.find(({ id }) => id === target.id);
    if (target.kind === 'cluster') onClusterPress(target.position);
    else if (pin && onPinPress) onPinPress(pin);
    else if (line && onLinePress) onLinePress(line, position);
    else onPress?.(position);
  }

  function handleLongPress(pressed: LatLon) {
    if (!onLongPress) return;
    playHaptic('hold');
    onLongPress(normalisePosition(pressed));
  }

  return (
    <EngineMap
      mapStyle={mapStyle}
      cameraRequest={cameraRequest}
      onCameraIdle={onCameraIdle}
      onPress={handlePress}
      onLongPress={handleLongPress}
    >
      <ReliefSources bundledUrl={urls.relief} viewport={viewport} />
      <FeatureSources kind="land" viewport={viewport} />
      <FeatureSources kind="buildings" viewport={viewport} />
      <FeatureSources kind="peaks" viewport={viewport} />
      {groundImage && <GroundImageSource png={groundImage.png} bounds={groundImage.bounds} />}
      <LineSource lines={lines} />
      <PinSource pins={pins} selectedId={selectedPin?.id} />
      <SelectionSource pin={selectedPin} />
      {markers?.map((marker) => (
        <EngineMarker key={marker.id} {...marker} />
      ))}
    </EngineMap>
  );
}
