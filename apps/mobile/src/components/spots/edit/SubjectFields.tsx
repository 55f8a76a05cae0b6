import { courseBetween } from '@fellglow/core/geo/geodesy';
import type { Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import Mountain from 'lucide-react-native/icons/mountain';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Button } from '@/components/ui/Button';
import { Card, SectionHeader } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { showToast } from '@/store/toast';
import { roundAzimuthDeg } from './dialGeometry';
import { PickerField } from './PickerField';
import { USER_EDIT, type SpotFormValues } from './spotForm';

/** A nearer subject has no meaningful bearing. */
const MIN_SUBJECT_DISTANCE_M = 1;

export function SubjectFields() {
  const { t } = useTranslation('spots');
  const format = useFormat();
  const { control, setValue, getValues } = useFormContext<SpotFormValues>();
  const [position, subject] = useWatch({ control, name: ['position', 'subject'] });
  const [isPickerOpen, setPickerOpen] = useState(false);
  const course = subject && courseBetween(position, subject);

  function changeSubject({ lat, lon, name }: Place) {
    const { distanceM, azimuthDeg } = courseBetween(position, { lat, lon });
    if (distanceM < MIN_SUBJECT_DISTANCE_M) {
      showToast({ kind: 'notice', message: t('subject.tooClose') });
      return;
    }
    setValue('subject', { lat, lon }, USER_EDIT);
    if (name) setValue('subjectName', name, USER_EDIT);
    if (getValues('viewAzimuth') === '') {
      setValue('viewAzimuth', String(roundAzimuthDeg(azimuthDeg)), USER_EDIT);
    }
    setPickerOpen(false);
  }

  function removeSubject() {
    setValue('subject', null, USER_EDIT);
    setValue('subjectName', '', USER_EDIT);
    setValue('subjectHeight', '', USER_EDIT);
  }

  return (
    <Card className="gap-3 p-3.5">
      <SectionHeader
        title={t('subject.title')}
        aside={
          course &&
          joinFacts(format.distance(course.distanceM / 1000), format.bearing(course.azimuthDeg))
        }
      />
      {subject ? (
        <>
          <View className="flex-row items-center gap-2">
            <PickerField
              label={t('subject.choose')}
              hideLabel
              glyph={Mountain}
              value={format.position(subject)}
              mono
              className="flex-1"
              onPress={() => setPickerOpen(true)}
            />
            <IconButton glyph={X} label={t('subject.remove')} onPress={removeSubject} />
          </View>
          <FormTextField
            control={control}
            name="subjectName"
            label={t('subject.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="subjectHeight"
            label={t('subject.height')}
            hint={t('subject.heightHint')}
            suffix={format.units.height.symbol}
            keyboardType="decimal-pad"
            mono
          />
        </>
      ) : (
        <>
          <Text tone="quiet">{t('subject.hint')}</Text>
          <Button
            kind="outlined"
            glyph={Mountain}
            label={t('subject.choose')}
            onPress={() => setPickerOpen(true)}
          />
        </>
      )}
      {isPickerOpen && (
        <PlacePicker
          title={t('subject.choose')}
          near={placeAt(subject ?? position)}
          onPick={changeSubject}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Card>
  );
}
