import 'maplibre-gl/dist/maplibre-gl.css';
import {
  Layer,
  Map as BrowserMap,
  Marker,
  Source,
  type LayerProps,
  type MapLayerMouseEvent,
  type MapRef,
  type SourceProps,
  type StyleSpecification,
} from '@vis.gl/react-maplibre';
import * as maplibre from 'maplibre-gl';
import { memo, useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { MAX_ZOOM, MIN_ZOOM } from '@/map/camera';
import type { MapMarker } from '@/map/content';
import { toLonLat } from '@/map/geoJson';
import { PRESSABLE_LAYER_IDS } from '@/map/style/contentLayers';
import {
  getHitBox,
  type EngineMapProps,
  type EngineSourceProps,
  type SlottedLayer,
} from './engineTypes';
import { useBrowserLongPress } from './useBrowserLongPress';

export function EngineMap({
  mapStyle,
  cameraRequest,
  onCameraIdle,
  onPress,
  onLongPress,
  children,
}: EngineMapProps) {
  const [map, setMap] = useState<MapRef | null>(null);
  const { showBoundary } = useErrorBoundary();
  const { centre, zoom, bearingDeg } = cameraRequest;

  useEffect(() => {
    map?.easeTo({
      center: toLonLat(cameraRequest.centre),
      zoom: cameraRequest.zoom,
      bearing: cameraRequest.bearingDeg,
      duration: cameraRequest.durationMs,
    });
  }, [map, cameraRequest]);

  function handleClick({ target, point, lngLat }: MapLayerMouseEvent) {
    const layers = PRESSABLE_LAYER_IDS.filter((id) => target.getLayer(id));
    const features = target.queryRenderedFeatures(getHitBox(point.x, point.y), { layers });
    onPress({ lat: lngLat.lat, lon: lngLat.lng }, features);
  }

  const pressHandlers = useBrowserLongPress(handleClick, onLongPress);
  return (
    <BrowserMap
      ref={setMap}
      mapLib={maplibre}
      mapStyle={mapStyle as StyleSpecification}
      style={{ position: 'absolute' }}
      initialViewState={{ latitude: centre.lat, longitude: centre.lon, zoom, bearing: bearingDeg }}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      maxPitch={0}
      fadeDuration={0}
      attributionControl={false}
      onMoveEnd={({ viewState }) =>
        onCameraIdle({
          centre: { lat: viewState.latitude, lon: viewState.longitude },
          zoom: viewState.zoom,
          bearingDeg: viewState.bearing,
        })
      }
      // Without a `target` the map failed to start. A failed tile only leaves coarser data visible.
      onError={({ target, error }) => {
        if (!target) showBoundary(error);
      }}
      {...pressHandlers}
    >
      {children}
    </BrowserMap>
  );
}

export function EngineLayer({ layer }: { layer: SlottedLayer }) {
  return <Layer {...(layer as LayerProps)} />;
}

export const EngineSource = memo(function EngineSource({ id, source, layers }: EngineSourceProps) {
  return (
    <Source id={id} {...(source as SourceProps)}>
      {layers.map((layer) => (
        <EngineLayer key={layer.id} layer={layer} />
      ))}
    </Source>
  );
});

export function EngineMarker({ position, offset, view }: MapMarker) {
  const markerRef = useRef<maplibre.Marker>(null);

  // MapLibre exposes every marker as a button named "Map marker", but these are not pressable.
  useEffect(() => {
    const element = markerRef.current?.getElement();
    element?.removeAttribute('role');
    element?.removeAttribute('aria-label');
  }, []);

  return (
    <Marker
      ref={markerRef}
      latitude={position.lat}
      longitude={position.lon}
      offset={offset}
      style={{ pointerEvents: 'none' }}
    >
      {view}
    </Marker>
  );
}
