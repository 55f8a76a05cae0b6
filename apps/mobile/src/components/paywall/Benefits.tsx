import Eclipse from 'lucide-react-native/icons/eclipse';
import Mountain from 'lucide-react-native/icons/mountain';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconListItem } from '@/components/ui/IconListItem';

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
        <IconListItem
          key={name}
          glyph={glyph}
          accent={accent}
          title={t(`benefits.${name}.title`)}
          text={t(`benefits.${name}.text`)}
        />
      ))}
    </View>
  );
}
