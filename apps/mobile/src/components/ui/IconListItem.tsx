import { View } from 'react-native';
import type { AccentName } from '@/theme/tokens';
import { IconTile, type Glyph } from './Icon';
import { Text } from './Text';

interface IconListItemProps {
  glyph: Glyph;
  accent: AccentName;
  title: string;
  text: string;
}

export function IconListItem({ glyph, accent, title, text }: IconListItemProps) {
  return (
    <View accessible className="flex-row gap-3">
      <IconTile glyph={glyph} accent={accent} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="label" weight="regular" tone="quiet">
          {text}
        </Text>
      </View>
    </View>
  );
}
