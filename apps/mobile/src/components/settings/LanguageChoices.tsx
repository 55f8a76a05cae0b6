import { LANGUAGES } from '@fellglow/core/api/ai';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/Choices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES } from '@/i18n/i18n';

const CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoices() {
  const { t } = useTranslation('settings');
  const selectedLanguage = useSetting('language');
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceChips
      label={t('display.language')}
      choices={CHOICES}
      value={selectedLanguage}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
