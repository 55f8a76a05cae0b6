import type { Forecast } from '@fellglow/core/api/forecast';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { joinFacts } from '@/i18n/formatter';

export function SourceCredits({ forecast }: { forecast: Forecast | null }) {
  const { t } = useTranslation('conditions');
  const credits = forecast?.sources.flatMap((source) => source.credits) ?? [];
  const names = new Set(credits.map(({ name }) => name));
  return (
    <View className="gap-0.5 px-4">
      <Text variant="caption" tone="quiet" className="text-center">
        {t('estimate')}
      </Text>
      {names.size > 0 && (
        <Text variant="caption" tone="quiet" className="text-center">
          {t('credits', { names: joinFacts(...names) })}
        </Text>
      )}
    </View>
  );
}
