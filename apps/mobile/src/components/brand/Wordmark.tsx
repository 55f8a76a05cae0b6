import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Emblem } from './Emblem';
import { BRAND_NAME } from './emblemShapes';

interface WordmarkProps {
  /** The size of the letters; the emblem follows it. */
  size?: number;
  /** The emblem over the name instead of beside it. */
  stacked?: boolean;
  onArt?: boolean;
}

export function Wordmark({ size = 20, stacked, onArt }: WordmarkProps) {
  return (
    <View className={`items-center ${stacked ? '' : 'flex-row gap-2'}`}>
      <Emblem size={size * (stacked ? 1.75 : 1.6)} onArt={onArt} />
      <Text
        weight="bold"
        tone={onArt ? 'art' : 'ink'}
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.3, letterSpacing: size * -0.024 }}
      >
        {BRAND_NAME}
      </Text>
    </View>
  );
}
