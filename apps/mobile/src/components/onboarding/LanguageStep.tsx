import { LANGUAGES } from '@fellglow/core/api/ai';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES } from '@/i18n/i18n';
import { StepText, type StepProps } from './StepText';

const CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageStep({ onDone }: StepProps) {
  const { t } = useTranslation('onboarding');
  const chosen = useSetting('language');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <StepText title={t('language.title')} text={t('language.text')} />
      <ChoiceChips
        label={t('language.label')}
        choices={CHOICES}
        value={chosen}
        onChange={(language) => updateSettings({ language })}
      />
      <Button label={t('continue')} onPress={onDone} />
    </>
  );
}
