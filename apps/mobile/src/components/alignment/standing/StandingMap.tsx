import type { Endpoint } from '@fellglow/core/alignment/shot';
import {
  findLinePoint,
  LINE_POINT_COUNT,
  type StandingLine,
} from '@fellglow/core/alignment/standingLine';
import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { courseBetween, destination, roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView, type MapViewHandle } from '@/components/map/MapView';
import { useMapColours } from '@/components/map/useMapColours';
import { useFormat } from '@/hooks/useFormat';
import type { CameraTarget } from '@/map/camera';
import type { MapLine, MapPin } from '@/map/content';
import { mixColours } from '@/theme/colour';

/** The map also draws this many lines before and after the selected one. */
const NEIGHBOUR_COUNT = 6;
const TOUCH_RADIUS_PT = 12;
const FIT_MARGIN = 0.18;

interface StandingMapProps {
  search: StandingSearch;
  lines: StandingLine[];
  terrain: Terrain | null;
  selectedIndex: number;
  photographer: Endpoint;
  onPick(lineIndex: number, distanceM: number): void;
}

/** Each segment is extended to its successor's first point, unless the line has a gap there. */
function listPolylines({ segments }: StandingLine, spacingM: number) {
  return segments
    .map(({ isHidden, points }, index) => {
      const next = segments[index + 1]?.points[0];
      const isAdjacent =
        next && next.distanceM - points[points.length - 1].distanceM < 1.5 * spacingM;
      const positions = (isAdjacent ? [...points, next] : points).map(
        ({ photographer }) => photographer,
      );
      return { isHidden, positions };
    })
    .filter(({ positions }) => positions.length > 1);
}

/** Extends beyond both ends of the line, so that the zoom buttons cover neither. */
function getCameraTarget(subject: LatLon, { segments }: StandingLine): CameraTarget {
  const positions = segments.flatMap(({ points }) => points.map((point) => point.photographer));
  const { azimuthDeg, distanceM } = courseBetween(subject, positions[positions.length - 1]);
  const extensions = [-FIT_MARGIN, 1 + FIT_MARGIN].map((fraction) =>
    destination(subject, azimuthDeg, fraction * distanceM),
  );
  return { points: [...positions, ...extensions] };
}

export function StandingMap({
  search,
  lines,
  terrain,
  selectedIndex,
  photographer,
  onPick,
}: StandingMapProps) {
  const { t } = useTranslation('alignment');
  const { subject, maxDistanceM } = search;
  const format = useFormat(subject.zone);
  const { lowland, [search.query.body]: colour } = useMapColours();
  const mapRef = useRef<MapViewHandle>(null);
  const [metresPerPoint, setMetresPerPoint] = useState(Infinity);
  const selectedLine = lines[selectedIndex];

  const target = useMemo(() => getCameraTarget(subject, selectedLine), [subject, selectedLine]);
  useEffect(() => mapRef.current?.moveTo(target), [target]);

  const mapLines = useMemo(
    () =>
      lines.flatMap((line, lineIndex): (MapLine & { lineIndex: number })[] => {
        if (Math.abs(lineIndex - selectedIndex) > NEIGHBOUR_COUNT) return [];
        const isSelected = lineIndex === selectedIndex;
        return listPolylines(line, maxDistanceM / LINE_POINT_COUNT).map(
          ({ isHidden, positions }, index) => ({
            id: `${lineIndex}-${index}`,
            lineIndex,
            points: positions,
            colour: isSelected ? colour : mixColours(colour, lowland, 0.3),
            width: isSelected && !isHidden ? 4.5 : 1.5,
            dashed: isHidden,
            label: isHidden ? undefined : format.date(line.suggestedPoint.timeMs, 'dayMonth'),
          }),
        );
      }),
    [lines, selectedIndex, maxDistanceM, colour, lowland, format],
  );
  const pins = useMemo((): MapPin[] => [{ ...subject, id: 'subject', kind: 'point' }], [subject]);

  /** The lines of consecutive days can all lie under one fingertip, so the selected line has priority. */
  function pickPoint({ id }: MapLine, position: LatLon): void {
    const { distanceM } = courseBetween(subject, position);
    const selectedLinePoint = findLinePoint(search, selectedLine, terrain, distanceM);
    const gapPt = roughDistanceM(selectedLinePoint.photographer, position) / metresPerPoint;
    const pressedLine = mapLines.find((line) => line.id === id);
    onPick(
      pressedLine && gapPt > TOUCH_RADIUS_PT ? pressedLine.lineIndex : selectedIndex,
      distanceM,
    );
  }

  return (
    <MapView
      ref={mapRef}
      label={t('standing.map')}
      initialTarget={target}
      lines={mapLines}
      pins={pins}
      selectedPin={{ ...photographer, id: 'photographer', kind: 'spot' }}
      onViewportChange={(viewport) => setMetresPerPoint(viewport.metresPerPoint)}
      onLinePress={pickPoint}
    />
  );
}
