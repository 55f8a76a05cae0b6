import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { RatingNote } from './useRatingTexts';

export function NoteList({ notes }: { notes: RatingNote[] }) {
  if (notes.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {notes.map(({ glyph, text, tone }) => (
        <View key={text} className="max-w-full flex-row items-center gap-1.5">
          <Icon glyph={glyph} size={13} tone={tone} />
          <Text variant="meta" weight="medium" tone={tone} className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
