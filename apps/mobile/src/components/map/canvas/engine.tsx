import {
  Camera,
  GeoJSONSource,
  ImageSource,
  Layer,
  Map as NativeMap,
  Marker,
  RasterDEMSource,
  type CameraRef,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '@/map/camera';
import type { MapMarker } from '@/map/content';
import { toLonLat } from '@/map/geoJson';
import { PRESSABLE_LAYER_IDS } from '@/map/style/contentLayers';
import {
  getHitBox,
  type CameraRequest,
  type EngineMapProps,
  type EngineSourceProps,
  type SlottedLayer,
} from './engineTypes';

function toViewState({ centre, zoom, bearingDeg }: CameraRequest) {
  return { center: toLonLat(centre), zoom, bearing: bearingDeg };
}

function FixedStyleMap({
  mapStyle,
  cameraRequest,
  onCameraIdle,
  onPress,
  onLongPress,
  children,
}: EngineMapProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => toViewState(cameraRequest));
  // Until the style has loaded, the native camera drops commands and reports a default position.
  const [isStyleLoaded, setStyleLoaded] = useState(false);

  useEffect(() => {
    if (!isStyleLoaded) return;
    cameraRef.current?.easeTo({
      ...toViewState(cameraRequest),
      duration: cameraRequest.durationMs,
    });
  }, [isStyleLoaded, cameraRequest]);

  async function handlePress({ lngLat: [lon, lat], point }: PressEvent) {
    const features = await mapRef.current?.queryRenderedFeatures(getHitBox(...point), {
      layers: PRESSABLE_LAYER_IDS,
    });
    onPress({ lat, lon }, features ?? []);
  }

  return (
    <NativeMap
      mapStyle={mapStyle}
      // A SurfaceView ignores the rounded corners and fades of cards and modals.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setStyleLoaded(true)}
      onRegionDidChange={({ nativeEvent: { center, zoom, bearing } }) => {
        if (!isStyleLoaded) return;
        onCameraIdle({ centre: { lon: center[0], lat: center[1] }, zoom, bearingDeg: bearing });
      }}
      onPress={({ nativeEvent }) => void handlePress(nativeEvent)}
      onLongPress={({ nativeEvent: { lngLat } }) => onLongPress({ lon: lngLat[0], lat: lngLat[1] })}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {children}
    </NativeMap>
  );
}

/** Each style gets a new native map: after a style change, Android does not restore `EngineLayer`s. */
export function EngineMap({ mapStyle, cameraRequest, onCameraIdle, ...rest }: EngineMapProps) {
  const styleKey = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  const [idleCamera, setIdleCamera] = useState<CameraRequest>(cameraRequest);
  const current = { styleKey, cameraRequest, idleCamera };
  const [atMount, setAtMount] = useState(current);
  if (atMount.styleKey !== styleKey) setAtMount(current);

  return (
    <FixedStyleMap
      {...rest}
      key={styleKey}
      mapStyle={mapStyle}
      // The user may have panned since the last request, so a new map resumes where the old one rested.
      cameraRequest={cameraRequest === atMount.cameraRequest ? atMount.idleCamera : cameraRequest}
      onCameraIdle={(camera) => {
        setIdleCamera({ ...camera, durationMs: 0 });
        onCameraIdle(camera);
      }}
    />
  );
}

export function EngineLayer({ layer }: { layer: SlottedLayer }) {
  return <Layer {...layer} />;
}

/** Memoized because `GeoJSONSource` serialises its data on every render. */
export const EngineSource = memo(function EngineSource({ id, source, layers }: EngineSourceProps) {
  const children = layers.map((layer) => <Layer key={layer.id} {...layer} />);
  switch (source.type) {
    case 'geojson':
      return (
        <GeoJSONSource id={id} {...source}>
          {children}
        </GeoJSONSource>
      );
    case 'image':
      return (
        <ImageSource id={id} {...source}>
          {children}
        </ImageSource>
      );
    case 'raster-dem':
      return (
        <RasterDEMSource id={id} {...source}>
          {children}
        </RasterDEMSource>
      );
  }
});

export function EngineMarker({ position, offset, view }: MapMarker) {
  return (
    <Marker lngLat={toLonLat(position)} offset={offset} pointerEvents="none">
      <View>{view}</View>
    </Marker>
  );
}
