import type { Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlacePicker } from '@/components/places/PlacePicker';
import { SectionHeader } from '@/components/ui/Card';
import { FormTextField, SIGNED_NUMBER_KEYBOARD } from '@/components/ui/Field';
import { useFormat } from '@/hooks/useFormat';
import { formatZoneName } from '../zoneName';
import { PickerField } from './PickerField';
import { USER_EDIT, type SpotFormValues } from './spotForm';
import { ZonePicker } from './ZonePicker';

export function LocationFields({ terrainHeightM }: { terrainHeightM: number | null }) {
  const { t } = useTranslation('spots');
  const format = useFormat();
  const { control, setValue } = useFormContext<SpotFormValues>();
  const [position, zone] = useWatch({ control, name: ['position', 'zone'] });
  const [openPicker, setOpenPicker] = useState<'position' | 'zone' | null>(null);
  const closePicker = () => setOpenPicker(null);
  const heightUnit = format.units.height;
  const formatHeight = (heightM: number | null) =>
    heightM === null ? '' : format.typed(heightUnit.fromMetric(heightM), 0);

  function changePosition(place: Place) {
    setValue('position', { lat: place.lat, lon: place.lon }, USER_EDIT);
    setValue('elevation', formatHeight(place.elevationM), USER_EDIT);
    setValue('zone', place.zone, USER_EDIT);
    closePicker();
  }

  function changeZone(newZone: string) {
    setValue('zone', newZone, USER_EDIT);
    closePicker();
  }

  return (
    <>
      <SectionHeader title={t('edit.location')} className="-mb-2 mt-1" />
      <PickerField
        label={t('edit.position')}
        glyph={MapPin}
        value={format.position(position, 5)}
        mono
        onPress={() => setOpenPicker('position')}
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="elevation"
          label={t('edit.elevation')}
          hint={t('edit.elevationHint')}
          placeholder={formatHeight(terrainHeightM)}
          suffix={heightUnit.symbol}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          mono
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="travelMinutes"
          label={t('travelTime')}
          hint={t('edit.travelHint')}
          suffix="min"
          keyboardType="number-pad"
          mono
          className="flex-1"
        />
      </View>
      <PickerField
        label={t('zone.title')}
        glyph={Clock}
        value={formatZoneName(zone)}
        onPress={() => setOpenPicker('zone')}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('edit.note')}
        placeholder={t('edit.notePlaceholder')}
        multiline
      />
      {openPicker === 'position' && (
        <PlacePicker
          title={t('edit.pickPosition')}
          near={placeAt(position)}
          onPick={changePosition}
          onClose={closePicker}
        />
      )}
      {openPicker === 'zone' && (
        <ZonePicker position={position} value={zone} onPick={changeZone} onClose={closePicker} />
      )}
    </>
  );
}
