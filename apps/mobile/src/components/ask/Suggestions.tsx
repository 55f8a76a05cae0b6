import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Chat } from './useChat';

const MAX_ROW_COUNT = 5;

interface SuggestionsProps {
  suggestions: string[];
  chat: Chat;
}

export function SuggestionRows({ suggestions, chat }: SuggestionsProps) {
  const { t } = useTranslation('ask');
  return (
    <RowGroup title={t('suggestion.title')}>
      {suggestions.slice(0, MAX_ROW_COUNT).map((text) => (
        <Touchable
          key={text}
          label={text}
          disabled={!chat.isReady}
          onPress={() => void chat.sendQuestion(text)}
          className="flex-row items-center gap-3 px-4 py-3"
        >
          <Text weight="medium" className="flex-1">
            {text}
          </Text>
          <Icon glyph={ArrowUpRight} tone="green" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

export function SuggestionChips({ suggestions, chat }: SuggestionsProps) {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {suggestions.map((text) => (
        <Touchable
          key={text}
          label={text}
          disabled={!chat.isReady}
          onPress={() => void chat.sendQuestion(text)}
          className="justify-center rounded-full border border-outline bg-card px-4"
        >
          <Text variant="label" tone="green">
            {text}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
