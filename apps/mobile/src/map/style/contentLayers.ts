import type {
  CircleLayerSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { MapColours } from '@/theme/mapColours';
import { createTextPaint, FONT_STACK } from './text';

export const CONTENT_SOURCES = {
  image: 'ground-image',
  lines: 'lines',
  pins: 'pins',
  selection: 'selection',
} as const;

export const PRESSABLE_LAYER_IDS = [
  'solid-lines',
  'dashed-lines',
  'clusters',
  'pins',
  'selected-pin',
];

export const PIN_CLUSTERING: Partial<GeoJSONSourceSpecification> = {
  cluster: true,
  clusterRadius: 26,
  clusterMaxZoom: 14,
  clusterProperties: {
    spotCount: [
      ['+', ['accumulated'], ['get', 'spotCount']],
      ['get', 'spotCount'],
    ],
  },
};

export const GROUND_IMAGE_LAYER: LayerSpecification = {
  id: 'ground-image',
  type: 'raster',
  source: CONTENT_SOURCES.image,
  paint: { 'raster-fade-duration': 0 },
};

export function createLineLayers(colours: MapColours): LayerSpecification[] {
  const source = CONTENT_SOURCES.lines;
  const paint: LineLayerSpecification['paint'] = {
    'line-color': ['get', 'colour'],
    'line-width': ['get', 'width'],
  };
  return [
    {
      id: 'line-casings',
      type: 'line',
      source,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colours.halo,
        'line-opacity': 0.55,
        'line-width': ['+', ['get', 'width'], 2.5],
      },
    },
    {
      id: 'solid-lines',
      type: 'line',
      source,
      filter: ['==', ['get', 'dashed'], false],
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint,
    },
    {
      id: 'dashed-lines',
      type: 'line',
      source,
      filter: ['==', ['get', 'dashed'], true],
      paint: { ...paint, 'line-dasharray': [2.5, 1.75] },
    },
    {
      id: 'line-labels',
      type: 'symbol',
      source,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'label'],
        'text-font': [FONT_STACK],
        'text-size': 12,
        'text-offset': [0, -0.9],
      },
      paint: createTextPaint(colours),
    },
  ];
}

/** A cluster is blue if it contains at least one spot. */
function createPinPaint(colours: MapColours): CircleLayerSpecification['paint'] {
  return {
    'circle-color': ['case', ['>', ['get', 'spotCount'], 0], colours.spot, colours.point],
    'circle-stroke-color': colours.pinRim,
    'circle-stroke-width': 2,
  };
}

export function createPinLayers(colours: MapColours): LayerSpecification[] {
  const source = CONTENT_SOURCES.pins;
  const clusters: Pick<CircleLayerSpecification, 'source' | 'filter'> = {
    source,
    filter: ['has', 'point_count'],
  };
  const pins: typeof clusters = {
    source,
    filter: ['has', 'pinId'],
  };
  return [
    {
      ...pins,
      id: 'pins',
      type: 'circle',
      paint: { ...createPinPaint(colours), 'circle-radius': 6 },
    },
    {
      ...pins,
      id: 'pin-labels',
      type: 'symbol',
      minzoom: 7,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [FONT_STACK],
        'text-size': 12,
        'text-max-width': 9,
        'text-variable-anchor': ['top', 'right', 'left', 'bottom'],
        'text-radial-offset': 0.95,
        'text-padding': 4,
        'symbol-sort-key': ['-', 0, ['get', 'spotCount']],
      },
      paint: createTextPaint(colours),
    },
    {
      ...clusters,
      id: 'clusters',
      type: 'circle',
      paint: {
        ...createPinPaint(colours),
        'circle-radius': ['step', ['get', 'point_count'], 10, 10, 12, 100, 15],
      },
    },
    {
      ...clusters,
      id: 'cluster-counts',
      type: 'symbol',
      layout: {
        'text-field': ['get', 'point_count_abbreviated'],
        'text-font': [FONT_STACK],
        'text-size': 12,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colours.pinText },
    },
  ];
}

export function createSelectionLayers(colours: MapColours): LayerSpecification[] {
  const source = CONTENT_SOURCES.selection;
  return [
    {
      id: 'selection-ring',
      type: 'circle',
      source,
      paint: {
        'circle-radius': 15,
        'circle-color': colours.halo,
        'circle-opacity': 0.6,
        'circle-stroke-color': colours.selectionRing,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'selected-pin',
      type: 'circle',
      source,
      paint: { ...createPinPaint(colours), 'circle-radius': 8.5, 'circle-stroke-width': 3 },
    },
    {
      // Circles take no part in label collision, so an invisible glyph keeps labels off the pin.
      id: 'selected-pin-clearance',
      type: 'symbol',
      source,
      layout: {
        'text-field': 'O',
        'text-font': [FONT_STACK],
        'text-size': 26,
        'text-allow-overlap': true,
      },
      paint: { 'text-opacity': 0 },
    },
    {
      id: 'selected-pin-label',
      type: 'symbol',
      source,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [FONT_STACK],
        'text-size': 13,
        'text-anchor': 'top',
        'text-offset': [0, 1.55],
        'text-allow-overlap': true,
      },
      paint: createTextPaint(colours),
    },
  ];
}
