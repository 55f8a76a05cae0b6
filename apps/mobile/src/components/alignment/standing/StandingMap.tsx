import type { Endpoint } from '@fellglow/core/alignment/shot';
import { LINE_POINT_COUNT, type StandingLine } from '@fellglow/core/alignment/standingLine';
import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView, type MapViewHandle } from '@/components/map/MapView';
import { useMapColours } from '@/components/map/useMapColours';
import { useFormat } from '@/hooks/useFormat';
import type { MapLine, MapPin } from '@/map/content';
import { mixColours } from '@/theme/colour';

/** The map also draws this many lines before and after the selected one. */
const NEIGHBOUR_COUNT = 6;

interface StandingMapProps {
  search: StandingSearch;
  lines: StandingLine[];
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

export function StandingMap({
  search,
  lines,
  selectedIndex,
  photographer,
  onPick,
}: StandingMapProps) {
  const { t } = useTranslation('alignment');
  const { subject, maxDistanceM } = search;
  const format = useFormat(subject.zone);
  const { lowland, [search.query.body]: colour } = useMapColours();
  const mapRef = useRef<MapViewHandle>(null);
  const selectedLine = lines[selectedIndex];

  const target = useMemo(() => {
    const points = selectedLine.segments.flatMap((segment) => segment.points);
    return { points: [subject, ...points.map((point) => point.photographer)] };
  }, [subject, selectedLine]);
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

  return (
    <MapView
      ref={mapRef}
      label={t('standing.map')}
      initialTarget={target}
      lines={mapLines}
      pins={pins}
      selectedPin={{ ...photographer, id: 'photographer', kind: 'spot' }}
      onLinePress={({ id }, position) => {
        const lineIndex = mapLines.find((line) => line.id === id)?.lineIndex ?? selectedIndex;
        onPick(lineIndex, courseBetween(subject, position).distanceM);
      }}
    />
  );
}
