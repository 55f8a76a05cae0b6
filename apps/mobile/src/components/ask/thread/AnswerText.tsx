import { parseAnswerBlocks, type AnswerBlock } from '@fellglow/core/ai/answerBlocks';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

function Block({ kind, bullet, spans }: AnswerBlock) {
  const variant = kind === 'heading' ? 'rowTitle' : 'body';
  return (
    <View className="flex-row gap-2">
      {bullet !== undefined && (
        <Text weight="semibold" tone="green">
          {bullet}
        </Text>
      )}
      <Text selectable variant={variant} className="flex-1">
        {spans.map(({ text, isBold, isReading }, index) => (
          <Text
            key={index}
            variant={variant}
            mono={isReading}
            weight={isBold || isReading ? 'semibold' : undefined}
          >
            {text}
          </Text>
        ))}
      </Text>
    </View>
  );
}

export function AnswerText({ text }: { text: string }) {
  return (
    <View className="gap-1">
      {parseAnswerBlocks(text).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </View>
  );
}
