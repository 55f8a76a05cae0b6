import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ChatMessage } from '@/db/schema/chatMessages';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePlaceName } from '@/hooks/usePlaceName';
import { joinFacts } from '@/i18n/formatter';

export function ConversationDivider({ question }: { question: ChatMessage }) {
  const format = useFormat(question.place.zone);
  const placeName = usePlaceName(question.place);
  const day = format.day(question.createdAt, useNowMs(), 'weekdayDayMonth');
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-px min-w-4 flex-1 bg-outline" />
      <Text
        role="heading"
        aria-level={2}
        variant="overline"
        tone="quiet"
        numberOfLines={1}
        className="shrink"
      >
        {joinFacts(day, placeName)}
      </Text>
      <View className="h-px min-w-4 flex-1 bg-outline" />
    </View>
  );
}
