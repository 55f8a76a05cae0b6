import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocate } from '@/hooks/useLocate';
import { useSelectPlace } from '@/hooks/usePlace';
import { StepText, type StepProps } from './StepText';

export function LocationStep({ onDone }: StepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { locate, isLocating } = useLocate();
  const selectPlace = useSelectPlace();

  async function selectOwnPosition() {
    const here = await locate();
    if (here) selectPlace(here);
    onDone();
  }

  return (
    <>
      <StepText title={t('location.title')} text={t('location.text')} />
      <Notice glyph={ShieldCheck} text={t('location.privacy')} />
      <View className="-mb-3 gap-1">
        <Button
          glyph={LocateFixed}
          label={t('common:position.use')}
          busy={isLocating}
          onPress={() => void selectOwnPosition()}
        />
        <Button kind="link" label={t('location.skip')} onPress={onDone} />
      </View>
    </>
  );
}
