import type { Place } from '@fellglow/core/geo/place';
import { localDateOf, type LocalDate } from '@fellglow/core/time/zoned';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeDayLight } from '@/components/conditions/day/dayLight';
import { ReadoutRow, type Readout } from '@/components/ui/ReadoutRow';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { useSurroundings } from '@/hooks/useSurroundings';

/** Without terrain, the almanac's sunrise and sunset replace the first and last light. */
export function SpotReadouts({ place, date }: { place: Place; date?: LocalDate }) {
  const { t } = useTranslation('spots');
  const format = useFormat(place.zone);
  const today = localDateOf(useNowMs(), place.zone);
  const { relief } = useSurroundings(place).surroundings;
  const { skyline, sun } = useMemo(
    () => computeDayLight(place, relief, date ?? today),
    [place, relief, date, today],
  );
  const { risesMs, setsMs, always } = skyline ?? sun;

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
          caption: t(skyline ? 'detail.firstLight' : 'sunrise'),
        },
        {
          value: formatTime(setsMs.at(-1)),
          caption: t(skyline ? 'detail.lastLight' : 'sunset'),
        },
      ]}
    />
  );
}
