import { useEffect, useMemo } from 'react';
import type { MapImage, MapLine, MapPin } from '@/map/content';
import { createLineCollection, createPinCollection } from '@/map/geoJson';
import { createImageUrl, revokeImageUrl } from '@/map/imageUrl';
import {
  CONTENT_SOURCES,
  createLineLayers,
  createPinLayers,
  createSelectionLayers,
  GROUND_IMAGE_LAYER,
  PIN_CLUSTERING,
} from '@/map/style/contentLayers';
import { useMapColours } from '../useMapColours';
import { EngineSource } from './engine';
import { assignSlot, type EngineSourceProps } from './engineTypes';

type SourceSpecification = EngineSourceProps['source'];

const IMAGE_LAYERS = assignSlot('image-slot', [GROUND_IMAGE_LAYER]);

export function GroundImageSource({ png, bounds }: MapImage) {
  const url = useMemo(() => createImageUrl(png), [png]);
  useEffect(() => () => revokeImageUrl(url), [url]);

  const { west, south, north } = bounds;
  const east = bounds.east < west ? bounds.east + 360 : bounds.east;
  const source = useMemo<SourceSpecification>(
    () => ({
      type: 'image',
      url,
      coordinates: [
        [west, north],
        [east, north],
        [east, south],
        [west, south],
      ],
    }),
    [url, west, south, east, north],
  );
  return <EngineSource id={CONTENT_SOURCES.image} source={source} layers={IMAGE_LAYERS} />;
}

export function LineSource({ lines }: { lines?: readonly MapLine[] }) {
  const colours = useMapColours();
  const source = useMemo<SourceSpecification>(
    () => ({ type: 'geojson', data: createLineCollection(lines ?? []) }),
    [lines],
  );
  const layers = useMemo(() => assignSlot('line-slot', createLineLayers(colours)), [colours]);
  return <EngineSource id={CONTENT_SOURCES.lines} source={source} layers={layers} />;
}

export function PinSource({ pins, selectedId }: { pins?: readonly MapPin[]; selectedId?: string }) {
  const colours = useMapColours();
  const source = useMemo<SourceSpecification>(() => {
    const unselectedPins = pins?.filter(({ id }) => id !== selectedId) ?? [];
    return { ...PIN_CLUSTERING, type: 'geojson', data: createPinCollection(unselectedPins) };
  }, [pins, selectedId]);
  const layers = useMemo(() => assignSlot('pin-slot', createPinLayers(colours)), [colours]);
  return <EngineSource id={CONTENT_SOURCES.pins} source={source} layers={layers} />;
}

export function SelectionSource({ pin }: { pin?: MapPin | null }) {
  const colours = useMapColours();
  const source = useMemo<SourceSpecification>(
    () => ({ type: 'geojson', data: createPinCollection(pin ? [pin] : []) }),
    [pin],
  );
  const layers = useMemo(
    () => assignSlot('selection-slot', createSelectionLayers(colours)),
    [colours],
  );
  return <EngineSource id={CONTENT_SOURCES.selection} source={source} layers={layers} />;
}
