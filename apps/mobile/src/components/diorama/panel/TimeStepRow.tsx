import { View } from 'react-native';
import type { Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';

interface Step {
  glyph: Glyph;
  label: string;
  /** Without it the button is disabled. */
  onPress?(): void;
}

interface TimeStepRowProps {
  timeMs: number;
  zone: string;
  caption: string | null;
  previous: Step;
  next: Step;
}

/** The time to the second, between buttons for the previous and the next event. */
export function TimeStepRow({ timeMs, zone, caption, previous, next }: TimeStepRowProps) {
  const format = useFormat(zone);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton {...previous} disabled={!previous.onPress} />
      <View accessible className="flex-1 items-center">
        <Text variant="title" mono testID="shared-time">
          {format.timeWithSeconds(timeMs)}
        </Text>
        <Text variant="meta" tone="quiet" numberOfLines={1}>
          {joinFacts(caption, format.zoneNote(timeMs))}
        </Text>
      </View>
      <IconButton {...next} disabled={!next.onPress} />
    </View>
  );
}
