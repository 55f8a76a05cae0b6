import Eclipse from 'lucide-react-native/icons/eclipse';
import Mountain from 'lucide-react-native/icons/mountain';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const BENEFITS = [
  { name: 'conditions', glyph: Sunset, accent: 'amber' },
  { name: 'terrain', glyph: Mountain, accent: 'blue' },
  { name: 'alignments', glyph: Eclipse, accent: 'gold' },
] as const;

export function Benefits() {
  const { t } = useTranslation('paywall');
  return (
    <View className="gap-2.5">
      {BENEFITS.map(({ name, glyph, accent }) => (
        <View key={name} className="flex-row items-center gap-3">
          <IconTile glyph={glyph} accent={accent} />
          <View className="flex-1">
            <Text weight="semibold">{t(`benefits.${name}.title`)}</Text>
            <Text variant="label" weight="regular" tone="quiet">
              {t(`benefits.${name}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
