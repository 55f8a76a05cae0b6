import type { LatLon } from '@fellglow/core/geo/place';
import type {
  GeoJSONSourceSpecification,
  ImageSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import type { Camera } from '@/map/camera';
import type { ElevationSource } from '@/map/style/reliefLayers';
import type { Slot } from '@/map/style/slots';

/** Half of a 44-point touch target. */
const HIT_RADIUS_PT = 22;

type ScreenPoint = [x: number, y: number];

export function getHitBox(x: number, y: number): [ScreenPoint, ScreenPoint] {
  return [
    [x - HIT_RADIUS_PT, y - HIT_RADIUS_PT],
    [x + HIT_RADIUS_PT, y + HIT_RADIUS_PT],
  ];
}

/** Each new object starts one camera movement. */
export interface CameraRequest extends Camera {
  durationMs: number;
}

export interface EngineMapProps {
  mapStyle: StyleSpecification;
  cameraRequest: CameraRequest;
  onCameraIdle(camera: Camera): void;
  /** `features` are those of the pressable layers inside the hit box. */
  onPress(position: LatLon, features: Feature[]): void;
  onLongPress(position: LatLon): void;
  children: ReactNode;
}

export type SlottedLayer = LayerSpecification & { beforeId: Slot };

export function assignSlot(beforeId: Slot, layers: LayerSpecification[]): SlottedLayer[] {
  return layers.map((layer) => ({ ...layer, beforeId }));
}

export interface EngineSourceProps {
  id: string;
  source: GeoJSONSourceSpecification | Required<ImageSourceSpecification> | ElevationSource;
  layers: SlottedLayer[];
}
