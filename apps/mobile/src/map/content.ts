import type { LatLon, Place } from '@fellglow/core/geo/place';
import type { Bounds } from '@fellglow/core/geo/tiles';
import type { ReactElement } from 'react';

export interface MapPin extends LatLon {
  id: string;
  /** A `spot` belongs to the user and is blue. A `point` is green. */
  kind: 'spot' | 'point';
  name: string | null;
}

export interface MapLine {
  id: string;
  points: readonly LatLon[];
  colour: string;
  /** In screen points. */
  width?: number;
  dashed?: boolean;
  /** Drawn along the line. */
  label?: string;
}

/** A non-interactive view, centred on `position`. */
export interface MapMarker {
  id: string;
  position: LatLon;
  /** In screen points, rightward and downward. */
  offset?: [x: number, y: number];
  view: ReactElement;
}

/** A north-up ground overlay whose rows are evenly spaced in Web Mercator. */
export interface MapImage {
  /** Not a typed array, whose elements React’s development build would enumerate in changed props. */
  png: ArrayBuffer;
  bounds: Bounds;
}

/** What a screen draws on the base map. Arrays and images are compared by identity. */
export interface MapContent {
  /** Overlapping pins are clustered. */
  pins?: readonly MapPin[];
  /** Drawn larger, inside a ring. It replaces the pin with the same `id` and is never clustered. */
  selectedPin?: MapPin | null;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  groundImage?: MapImage | null;
}

export interface MapPressHandlers {
  /** Receives each press that `onPinPress`, `onLinePress` or a cluster does not consume. */
  onPress?(position: LatLon): void;
  onPinPress?(pin: MapPin): void;
  onLinePress?(line: MapLine, position: LatLon): void;
  onLongPress?(position: LatLon): void;
}

/** The pin of `place`. It takes the `id` of any pin at the same position, so as to replace it. */
export function createPlacePin({ spotId, name, lat, lon }: Place, pins: readonly MapPin[]): MapPin {
  const id = spotId ?? pins.find((pin) => pin.lat === lat && pin.lon === lon)?.id ?? 'place';
  return { id, kind: spotId ? 'spot' : 'point', name, lat, lon };
}
