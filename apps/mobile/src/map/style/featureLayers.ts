import type { FilterSpecification, LayerSpecification } from '@maplibre/maplibre-react-native';
import type { MapColours } from '@/theme/mapColours';
import { createWaterFillLayer } from './baseStyle';
import { createTextPaint, FONT_STACK } from './text';

function filterByKind(kind: string): FilterSpecification {
  return ['==', ['get', 'kind'], kind];
}

export function createWaterLayers(source: string, colours: MapColours): LayerSpecification[] {
  return [
    { ...createWaterFillLayer(`${source}-water`, source, colours), filter: filterByKind('water') },
    {
      id: `${source}-coastline`,
      type: 'line',
      source,
      filter: filterByKind('coastline'),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colours.shore, 'line-width': 1.5 },
    },
  ];
}

export function createPathLayers(source: string, colours: MapColours): LayerSpecification[] {
  const base = { type: 'line', source, layout: { 'line-join': 'round' } } as const;
  return [
    {
      ...base,
      id: `${source}-trail`,
      filter: filterByKind('trail'),
      paint: { 'line-color': colours.trail, 'line-width': 1.2, 'line-dasharray': [2, 1.5] },
    },
    {
      ...base,
      id: `${source}-track`,
      filter: filterByKind('track'),
      paint: { 'line-color': colours.trail, 'line-width': 1.2, 'line-opacity': 0.75 },
    },
    {
      ...base,
      id: `${source}-road-casing`,
      filter: filterByKind('road'),
      paint: {
        'line-color': colours.roadCasing,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 11, 2.6, 18, 14],
      },
    },
    {
      ...base,
      id: `${source}-road`,
      filter: filterByKind('road'),
      paint: {
        'line-color': colours.road,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 11, 1.8, 18, 12],
      },
    },
  ];
}

export function createBuildingFillLayer(source: string, colours: MapColours): LayerSpecification {
  return {
    id: `${source}-building`,
    type: 'fill',
    source,
    paint: { 'fill-color': colours.building },
  };
}

export function createBuildingOutlineLayer(
  source: string,
  colours: MapColours,
): LayerSpecification {
  return {
    id: `${source}-building-outline`,
    type: 'line',
    source,
    minzoom: 15,
    paint: { 'line-color': colours.border },
  };
}

export function createPeakLayers(source: string, colours: MapColours): LayerSpecification[] {
  return [
    {
      id: `${source}-peak`,
      type: 'symbol',
      source,
      layout: {
        // The bullet marks the summit. As part of the label, it is hidden together with the name.
        'text-field': ['concat', '•\n', ['get', 'label']],
        'text-font': [FONT_STACK],
        'text-size': 11,
        'text-line-height': 1.1,
        'text-anchor': 'top',
        'text-offset': [0, -0.55],
        'text-padding': 14,
        'symbol-sort-key': ['get', 'sortKey'],
      },
      paint: createTextPaint(colours, colours.trail),
    },
  ];
}
