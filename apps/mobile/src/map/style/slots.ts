import type { LayerSpecification } from '@maplibre/maplibre-react-native';

/** Invisible layers of the base style. Inserting before one fixes a layer's drawing order. */
export type Slot =
  | 'bundled-relief-slot'
  | 'secondary-relief-slot'
  | 'primary-relief-slot'
  | 'water-slot'
  | 'building-slot'
  | 'image-slot'
  | 'path-slot'
  | 'line-slot'
  | 'feature-label-slot'
  | 'pin-slot'
  | 'selection-slot';

export function createSlotLayer(id: Slot): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}
