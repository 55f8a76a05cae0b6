import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Wordmark } from '@/components/brand/Wordmark';
import { Text } from '@/components/ui/Text';
import { UNKNOWN_FIGURE } from '@/i18n/formatter';

export function AppVersion() {
  const { t } = useTranslation('settings');
  return (
    <View className="mt-2 items-center">
      <Wordmark size={18} />
      <Text selectable variant="meta" tone="quiet">
        {t('about.version', { version: Constants.expoConfig?.version ?? UNKNOWN_FIGURE })}
      </Text>
    </View>
  );
}
