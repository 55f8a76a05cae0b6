import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRestoreDialog } from '@/components/backup/useRestoreDialog';
import { LanguageChoices } from '@/components/settings/LanguageChoices';
import { Button } from '@/components/ui/Button';
import { StepText, type StepProps } from './StepText';

export function LanguageStep({ onDone }: StepProps) {
  const { t } = useTranslation('onboarding');
  const { startRestore, isReading, restoreDialog } = useRestoreDialog();
  return (
    <>
      <StepText title={t('language.title')} text={t('language.text')} />
      <LanguageChoices />
      <View className="-mb-3 gap-1">
        <Button label={t('continue')} onPress={onDone} />
        <Button kind="link" label={t('restoreBackup')} busy={isReading} onPress={startRestore} />
      </View>
      {restoreDialog}
    </>
  );
}
