import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { risesAndSets } from '@fellglow/core/sky/dayEvents';
import { createTrack } from '@fellglow/core/sky/track';
import type { HorizonProfile } from '@fellglow/core/terrain/surroundings';
import Minus from 'lucide-react-native/icons/minus';
import Mountain from 'lucide-react-native/icons/mountain';
import Plus from 'lucide-react-native/icons/plus';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalDay } from '@/hooks/useLocalDay';
import { useNowMs } from '@/hooks/useNow';
import { readTypedNumber } from '@/i18n/typedNumber';
import { CompassDial, type DialMarker } from './CompassDial';
import { roundAzimuthDeg } from './dialGeometry';
import { USER_EDIT, type SpotFormValues } from './spotForm';

/** Today's sunrise and sunset, and the subject. In polar day or night the sun has no marker. */
function useDialMarkers(position: LatLon, zone: string, subject: LatLon | null): DialMarker[] {
  const { t } = useTranslation('spots');
  const today = useLocalDay(useNowMs(), zone);
  return useMemo(() => {
    const sun = createTrack('sun', position);
    const { risesMs, setsMs } = risesAndSets(sun, today);
    const markers: DialMarker[] = [];
    if (risesMs.length > 0) {
      const { azimuthDeg } = sun.at(risesMs[0]);
      markers.push({ label: t('sunrise'), glyph: Sunrise, accent: 'amber', azimuthDeg });
    }
    if (setsMs.length > 0) {
      const { azimuthDeg } = sun.at(setsMs[0]);
      markers.push({ label: t('sunset'), glyph: Sunset, accent: 'amber', azimuthDeg });
    }
    if (subject) {
      const { azimuthDeg } = courseBetween(position, subject);
      markers.push({ label: t('subject.title'), glyph: Mountain, accent: 'green', azimuthDeg });
    }
    return markers;
  }, [position, subject, today, t]);
}

function parseAzimuthDeg(text: string): number | null {
  const value = readTypedNumber(text);
  return value !== null && value >= 0 && value < 360 ? value : null;
}

export function ViewAzimuthField({ horizonDeg }: { horizonDeg?: HorizonProfile }) {
  const { t } = useTranslation('spots');
  const { control, setValue } = useFormContext<SpotFormValues>();
  const [text, position, zone, subject] = useWatch({
    control,
    name: ['viewAzimuth', 'position', 'zone', 'subject'],
  });
  const markers = useDialMarkers(position, zone, subject);
  const azimuthDeg = parseAzimuthDeg(text);
  const changeAzimuth = (newAzimuthDeg: number) =>
    setValue('viewAzimuth', String(roundAzimuthDeg(newAzimuthDeg)), USER_EDIT);

  return (
    <Card className="gap-2 p-3.5 pb-2.5">
      <SectionHeader title={t('viewAzimuth')} aside={t('dial.trueNorth')} />
      <View className="flex-row gap-2">
        <IconButton
          glyph={Minus}
          label={t('dial.turnLeft')}
          onPress={() => changeAzimuth((azimuthDeg ?? 0) - 1)}
        />
        <FormTextField
          control={control}
          name="viewAzimuth"
          label={t('viewAzimuth')}
          hideLabel
          placeholder="0–359"
          suffix="°"
          keyboardType="decimal-pad"
          selectTextOnFocus
          mono
          className="flex-1"
        />
        <IconButton
          glyph={Plus}
          label={t('dial.turnRight')}
          onPress={() => changeAzimuth((azimuthDeg ?? 0) + 1)}
        />
        <IconButton
          glyph={X}
          label={t('dial.clear')}
          disabled={text === ''}
          onPress={() => setValue('viewAzimuth', '', USER_EDIT)}
        />
      </View>
      <CompassDial
        azimuthDeg={azimuthDeg}
        markers={markers}
        horizonDeg={horizonDeg}
        onChange={changeAzimuth}
      />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {markers.map((marker) => (
          <Chip
            key={marker.label}
            label={marker.label}
            glyph={marker.glyph}
            onPress={() => changeAzimuth(marker.azimuthDeg)}
          />
        ))}
      </View>
    </Card>
  );
}
