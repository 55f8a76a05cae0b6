import type { Place } from '@fellglow/core/geo/place';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlacePicker } from '@/components/places/PlacePicker';
import { DayPicker } from '@/components/terrain/DateStepper';
import { TimeHeading } from '@/components/terrain/TimeHeading';
import { TimeSlider } from '@/components/terrain/TimeSlider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useChangeRoutePlace } from '@/hooks/usePlace';
import { usePlaceName } from '@/hooks/usePlaceName';
import type { SharedTime } from '@/hooks/useSharedTime';

function PlaceButton({ place }: { place: Place }) {
  const { t } = useTranslation(['ar', 'common']);
  const name = usePlaceName(place);
  const changePlace = useChangeRoutePlace();
  const [isPicking, setIsPicking] = useState(false);

  function selectPlace(selected: Place) {
    setIsPicking(false);
    changePlace(selected);
  }

  return (
    <>
      <Touchable
        label={t('changePlace', { name })}
        frameClassName="flex-1"
        className="flex-row items-center gap-1.5"
        onPress={() => setIsPicking(true)}
      >
        <Icon glyph={MapPin} tone="green" />
        <Text variant="label" numberOfLines={1} className="shrink">
          {name}
        </Text>
      </Touchable>
      {isPicking && (
        <PlacePicker
          title={t('common:noPlace.choose')}
          near={place}
          onPick={selectPlace}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface TimeControlsProps {
  place: Place;
  time: SharedTime;
  /** A further button beside the time steps. */
  children: ReactNode;
}

export function TimeControls({ place, time, children }: TimeControlsProps) {
  const format = useFormat(place.zone);
  const { timeMs, setTime } = time;
  return (
    <>
      <View className="flex-row gap-3">
        <PlaceButton place={place} />
        <DayPicker
          timeMs={timeMs}
          zone={place.zone}
          onChange={setTime}
          className="flex-row items-center gap-1.5"
        >
          <Icon glyph={Calendar} tone="green" />
          <Text variant="label" mono>
            {format.date(timeMs, 'full')}
          </Text>
        </DayPicker>
      </View>
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1">
          <TimeHeading {...time} zone={place.zone} />
        </View>
        {children}
      </View>
      <TimeSlider place={place} timeMs={timeMs} onChange={setTime} />
    </>
  );
}
