import type { Place } from '@fellglow/core/geo/place';
import { crossingsOf, spansAboveSkyline, type Crossings } from '@fellglow/core/sky/crossings';
import { risesAndSets } from '@fellglow/core/sky/dayEvents';
import { createTrack } from '@fellglow/core/sky/track';
import type { HorizonProfile } from '@fellglow/core/terrain/surroundings';
import { localDateOf, localDaySpan, type LocalDate } from '@fellglow/core/time/zoned';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadoutRow, type Readout } from '@/components/ui/ReadoutRow';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { useSurroundings } from '@/hooks/useSurroundings';

/** Against the terrain's skyline, or against the almanac's flat horizon without `horizonDeg`. */
function findSunCrossings(place: Place, date: LocalDate, horizonDeg?: HorizonProfile): Crossings {
  const sun = createTrack('sun', place);
  const day = localDaySpan(date, place.zone);
  if (!horizonDeg) return risesAndSets(sun, day);
  return crossingsOf(spansAboveSkyline(sun, horizonDeg, day), day);
}

export function SpotReadouts({ place, date }: { place: Place; date?: LocalDate }) {
  const { t } = useTranslation('spots');
  const format = useFormat(place.zone);
  const today = localDateOf(useNowMs(), place.zone);
  const horizonDeg = useSurroundings(place).surroundings.relief?.horizonDeg;
  const { risesMs, setsMs, always } = useMemo(
    () => findSunCrossings(place, date ?? today, horizonDeg),
    [place, date, today, horizonDeg],
  );

  const view: Readout =
    place.viewAzimuthDeg === undefined
      ? { value: null, caption: t('viewAzimuth') }
      : { value: format.bearing(place.viewAzimuthDeg), caption: t('viewAzimuth'), accent: 'blue' };
  if (always) {
    const caption = t(always === 'up' ? 'detail.sunAllDay' : 'detail.noDirectSun');
    return <ReadoutRow readouts={[view, { value: always === 'up' ? '24 h' : '0 h', caption }]} />;
  }

  const formatTime = (timeMs?: number) => (timeMs === undefined ? null : format.time(timeMs));
  return (
    <ReadoutRow
      readouts={[
        view,
        {
          value: formatTime(risesMs.at(0)),
          caption: t(horizonDeg ? 'detail.firstLight' : 'sunrise'),
        },
        {
          value: formatTime(setsMs.at(-1)),
          caption: t(horizonDeg ? 'detail.lastLight' : 'sunset'),
        },
      ]}
    />
  );
}
