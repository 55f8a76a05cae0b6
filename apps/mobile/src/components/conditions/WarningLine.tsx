import type { WarningCode } from '@fellglow/core/conditions/codes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';

/** Shows a badge's safety warnings. Without one, it renders nothing. */
export function WarningLine({ warnings }: { warnings: WarningCode[] }) {
  const safetyLabel = usePredictionTexts().getSafetyLabel(warnings);
  if (safetyLabel === null) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={TriangleAlert} size={12} tone="red" />
      <Text variant="meta" weight="semibold" tone="red" className="shrink">
        {safetyLabel}
      </Text>
    </View>
  );
}
