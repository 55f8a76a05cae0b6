import type { Language } from '@fellglow/core/api/ai';
import type {
  FillLayerSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { MapColours } from '@/theme/mapColours';
import { createSlotLayer } from './slots';
import { createTextPaint, FONT_STACK } from './text';

/** Above this zoom, Natural Earth's lines are visibly displaced from the terrain. */
const MAX_RIVER_ZOOM = 9.5;
const MAX_BORDER_ZOOM = 11;

export interface BaseMapUrls {
  land: string;
  relief: string;
  water: string;
  glyphs: string;
}

function createIceAndRiverLayers(colours: MapColours): LayerSpecification[] {
  return [
    {
      id: 'ice',
      type: 'fill',
      source: 'land',
      'source-layer': 'ice',
      paint: {
        'fill-color': colours.snow,
        'fill-antialias': false,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 3, 0.8, 5, 0],
      },
    },
    {
      id: 'rivers',
      type: 'line',
      source: 'land',
      'source-layer': 'rivers',
      maxzoom: MAX_RIVER_ZOOM,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colours.shore,
        'line-width': ['interpolate', ['linear'], ['zoom'], 2, 0.4, 8, 1.3],
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 8, 0.9, MAX_RIVER_ZOOM, 0],
      },
    },
  ];
}

function createBorderLayers(colours: MapColours): LayerSpecification[] {
  const base = { type: 'line', source: 'land', maxzoom: MAX_BORDER_ZOOM } as const;
  const paint = { 'line-color': colours.border, 'line-opacity': 0.7, 'line-width': 1 };
  return [
    {
      ...base,
      id: 'states',
      'source-layer': 'states',
      paint: { ...paint, 'line-opacity': 0.35, 'line-width': 0.7 },
    },
    {
      ...base,
      id: 'borders',
      'source-layer': 'borders',
      filter: ['!=', ['get', 'disputed'], true],
      paint,
    },
    {
      ...base,
      id: 'disputed-borders',
      'source-layer': 'borders',
      filter: ['==', ['get', 'disputed'], true],
      paint: { ...paint, 'line-dasharray': [3, 2] },
    },
  ];
}

function createLabelLayers(colours: MapColours, language: Language): LayerSpecification[] {
  const layout: SymbolLayerSpecification['layout'] = {
    'text-field': ['coalesce', ['get', language], ['get', 'name']],
    'text-font': [FONT_STACK],
    'text-max-width': 7,
  };
  // MapLibre places the top layer's labels first, so a city displaces its country's name.
  return [
    {
      id: 'countries',
      type: 'symbol',
      source: 'land',
      'source-layer': 'countries',
      maxzoom: 6,
      layout: {
        ...layout,
        'text-size': 11,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.14,
        'text-variable-anchor': ['center', 'top', 'bottom'],
        'text-radial-offset': 0.9,
      },
      paint: createTextPaint(colours, colours.quietLabel),
    },
    {
      id: 'towns',
      type: 'symbol',
      source: 'land',
      'source-layer': 'towns',
      filter: ['<=', ['get', 'fromZoom'], ['zoom']],
      layout: {
        ...layout,
        'text-size': ['interpolate', ['linear'], ['get', 'magnitude'], 3, 11, 5, 12, 7, 14],
        'text-padding': 6,
        'symbol-sort-key': ['get', 'fromZoom'],
      },
      paint: createTextPaint(colours, colours.quietLabel),
    },
  ];
}

/**
 * The static part of the map. Native MapLibre reloads everything when the style changes, so the
 * layers that depend on the viewport or on a screen's data are added into its slots at run time.
 */
export function createBaseStyle(
  urls: BaseMapUrls,
  colours: MapColours,
  language: Language,
): StyleSpecification {
  return {
    version: 8,
    glyphs: urls.glyphs,
    transition: { duration: 0 },
    sources: {
      land: { type: 'vector', url: urls.land },
      water: { type: 'vector', url: urls.water },
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': colours.lowland } },
      createSlotLayer('bundled-relief-slot'),
      createSlotLayer('secondary-relief-slot'),
      createSlotLayer('primary-relief-slot'),
      ...createIceAndRiverLayers(colours),
      createSlotLayer('water-slot'),
      ...createBorderLayers(colours),
      createSlotLayer('building-slot'),
      createSlotLayer('image-slot'),
      createSlotLayer('path-slot'),
      createSlotLayer('line-slot'),
      createSlotLayer('feature-label-slot'),
      ...createLabelLayers(colours, language),
      createSlotLayer('pin-slot'),
      createSlotLayer('selection-slot'),
    ],
  };
}

export function createWaterFillLayer(
  id: string,
  source: string,
  colours: MapColours,
): FillLayerSpecification {
  return { id, type: 'fill', source, paint: { 'fill-color': colours.water } };
}
