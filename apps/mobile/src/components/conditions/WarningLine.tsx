import type { WarningCode } from '@fellglow/core/conditions/codes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinFacts } from '@/i18n/formatter';

/** Shows a badge's safety warnings. Lens dew is only an inconvenience, so the detail shows that. */
export function WarningLine({ warnings }: { warnings: WarningCode[] }) {
  const { t } = useTranslation('forecast');
  const safetyWarnings = warnings.filter((warning) => warning !== 'lensDew');
  if (safetyWarnings.length === 0) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={TriangleAlert} size={12} tone="red" />
      <Text variant="meta" weight="semibold" tone="red" className="shrink">
        {joinFacts(...safetyWarnings.map((warning) => t(`warningName.${warning}`)))}
      </Text>
    </View>
  );
}
