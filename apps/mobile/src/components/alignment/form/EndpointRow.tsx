import type { Place } from '@fellglow/core/geo/place';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlacePicker } from '@/components/places/PlacePicker';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ChosenEndpointButton, EndpointButton } from './EndpointButton';
import { useAlignmentForm } from './useAlignmentForm';
import { readEndpoints, type EndpointRole } from './values';

export function EndpointRow() {
  const { t } = useTranslation('alignment');
  const { values, format, update } = useAlignmentForm();
  const [pickerRole, setPickerRole] = useState<EndpointRole | null>(null);
  const { photographer, subject } = readEndpoints(values, format);
  const isStanding = values.mode === 'standing';

  function pickPlace(place: Place): void {
    if (pickerRole === 'photographer') update({ photographer: place, photographerGround: '' });
    else update({ subject: place, subjectGround: '', subjectHeight: '0', followsSubject: true });
    setPickerRole(null);
  }

  function swapPlaces(): void {
    if (!values.subject) return;
    update({
      photographer: values.subject,
      photographerGround: values.subjectGround,
      subject: values.photographer,
      subjectGround: values.photographerGround,
      followsSubject: true,
    });
  }

  return (
    <View className="flex-row items-center gap-2 px-3.5 py-2.5">
      {isStanding ? (
        <Text variant="meta" tone="quiet" className="flex-1">
          {t('form.standingHint')}
        </Text>
      ) : (
        <ChosenEndpointButton
          endpointRole="photographer"
          endpoint={photographer}
          onPress={() => setPickerRole('photographer')}
        />
      )}
      {subject && !isStanding && (
        <IconButton glyph={ArrowLeftRight} label={t('form.swap')} onPress={swapPlaces} />
      )}
      {subject ? (
        <ChosenEndpointButton
          endpointRole="subject"
          endpoint={subject}
          onPress={() => setPickerRole('subject')}
        />
      ) : (
        <EndpointButton
          endpointRole="subject"
          name={t('form.pick.subject')}
          detail={t('form.subjectExamples')}
          onPress={() => setPickerRole('subject')}
        />
      )}
      {pickerRole && (
        <PlacePicker
          title={t(`form.pick.${pickerRole}`)}
          near={values[pickerRole] ?? values.photographer}
          onPick={pickPlace}
          onClose={() => setPickerRole(null)}
        />
      )}
    </View>
  );
}
