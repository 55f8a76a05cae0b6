import { destination } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import type { Direction } from '@fellglow/core/sky/direction';
import { LIGHT_FLOOR_DEG } from '@fellglow/core/sky/light';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useMapColours } from '@/components/map/useMapColours';
import { Icon } from '@/components/ui/Icon';
import type { MapContent } from '@/map/content';

const POINTER_LENGTH_PT = 112;

function SunMarker() {
  const { sun, pinRim, pinText } = useMapColours();
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full border-2"
      style={{ backgroundColor: sun, borderColor: pinRim }}
    >
      <Icon glyph={Sun} size={20} colour={pinText} />
    </View>
  );
}

/** A dashed line from `origin` toward the sun, ending in a sun marker. Empty at night. */
export function useSunPointer(
  origin: LatLon,
  sun: Direction,
  metresPerPoint: number | undefined,
): Pick<MapContent, 'lines' | 'markers'> {
  const colour = useMapColours().sun;
  return useMemo(() => {
    if (metresPerPoint === undefined || sun.elevationDeg < LIGHT_FLOOR_DEG.blue) return {};
    const position = destination(origin, sun.azimuthDeg, POINTER_LENGTH_PT * metresPerPoint);
    return {
      lines: [{ id: 'sun', points: [origin, position], colour, width: 2, dashed: true }],
      markers: [{ id: 'sun', position, view: <SunMarker /> }],
    };
  }, [origin, sun, metresPerPoint, colour]);
}
