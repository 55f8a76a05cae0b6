import type { Place } from '@fellglow/core/geo/place';
import type { SkyPosition } from '@fellglow/core/sky/track';
import type { PointSkyline } from '@fellglow/core/terrain/shadows/pointSkyline';
import { findSkylineEvents } from '@fellglow/core/terrain/skylineEvents';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ReadoutRow } from '@/components/ui/ReadoutRow';
import { useFormat } from '@/hooks/useFormat';
import { useLocalDay } from '@/hooks/useLocalDay';
import type { SharedTime } from '@/hooks/useSharedTime';
import { SunlightStatus } from '../SunlightStatus';
import { TimeHeading } from '../TimeHeading';
import { TimeSlider } from '../TimeSlider';
import { SunlightBar } from './SunlightBar';

/** On a shorter screen the readouts would leave too little of the map. */
const MIN_WINDOW_HEIGHT_FOR_READOUTS = 700;

interface ShadowCardProps {
  place: Place;
  time: SharedTime;
  sun: SkyPosition;
  /** Of the place or the tapped point. Null while it is being traced. */
  skyline: PointSkyline | null;
  /** The card's last row. */
  children: ReactNode;
}

export function ShadowCard({ place, time, sun, skyline, children }: ShadowCardProps) {
  const { t } = useTranslation('shadows');
  const format = useFormat(place.zone);
  const hasReadouts = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_READOUTS;
  const day = useLocalDay(time.timeMs, place.zone);
  const events = useMemo(
    () => skyline && findSkylineEvents('sun', skyline.observer, skyline.horizonDeg, day),
    [skyline, day],
  );

  return (
    <Card rank="prompt" className="gap-2.5 px-3.5 py-3">
      <View>
        <TimeHeading {...time} zone={place.zone} />
        <SunlightStatus events={events} sun={sun} timeMs={time.timeMs} />
        <View className="-mx-3">
          <TimeSlider place={place} timeMs={time.timeMs} onChange={time.setTime} />
          <SunlightBar events={events} day={day} zone={place.zone} />
        </View>
      </View>
      {hasReadouts && (
        <ReadoutRow
          readouts={[
            { caption: t('readout.azimuth'), value: format.azimuth(sun.azimuthDeg) },
            {
              caption: t('readout.elevation'),
              value: format.degrees(sun.elevationDeg, 1),
              accent: 'amber',
            },
            {
              caption: t('readout.directSun'),
              value: events && format.duration(events.visibleDurationMs),
            },
          ]}
        />
      )}
      {children}
    </Card>
  );
}
