import type { Place } from '@fellglow/core/geo/place';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelectLinkedPlace } from '@/components/conditions/useSelectLinkedPlace';
import { PlaceRoute } from '@/components/places/PlaceRoute';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useConditions } from '@/hooks/useConditions';
import { AskHeader } from './AskHeader';
import { ChatActions } from './ChatActions';
import { ContextNotice } from './ContextNotice';
import { IntroCard } from './IntroCard';
import { PromptField } from './PromptField';
import { SuggestionChips, SuggestionRows } from './Suggestions';
import { Thread } from './thread/Thread';
import { useChat } from './useChat';
import { useSuggestions } from './useSuggestions';

function PlaceChat({ place }: { place: Place }) {
  const { t } = useTranslation('ask');
  const conditions = useConditions(place);
  const chat = useChat(place, conditions);
  const { exchanges, status } = chat.history;
  const suggestions = useSuggestions(place, conditions.predictions, exchanges);
  const [draft, setDraft] = useState('');
  const scrollRef = useRef<ScrollView>(null);
  const reducedMotion = useReducedMotion();
  useSelectLinkedPlace(place);

  const isEmpty = status === 'success' && exchanges.length === 0;
  return (
    <Screen
      inTabs
      scrolls={false}
      isRefreshing={conditions.isRefreshing}
      header={<AskHeader place={place} forecast={conditions.forecast} />}
      footer={
        <>
          <ContextNotice chat={chat} conditions={conditions} />
          {exchanges.length > 0 && conditions.failure !== 'offline' && (
            <SuggestionChips suggestions={suggestions} chat={chat} />
          )}
          <PromptField
            label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={draft}
            submitButton={{ glyph: ArrowUp, label: t('composer.send'), filled: true }}
            isReady={chat.isReady}
            isPending={chat.isAnswerPending}
            onChangeText={setDraft}
            onSubmit={(text) => void chat.sendQuestion(text, { onSaved: () => setDraft('') })}
            onStop={chat.stopAnswer}
          />
        </>
      }
    >
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerClassName="gap-4 px-4 pt-1"
        keyboardShouldPersistTaps="handled"
      >
        {isEmpty && conditions.isLoading && (
          <Skeleton>
            <Bone className="h-56" />
            <Bone className="h-56" />
          </Skeleton>
        )}
        {isEmpty && !conditions.isLoading && (
          <>
            <IntroCard conditions={conditions} />
            <SuggestionRows suggestions={suggestions} chat={chat} />
          </>
        )}
        <Thread
          chat={chat}
          place={place}
          onReveal={(y) => scrollRef.current?.scrollTo({ y, animated: !reducedMotion })}
        />
        <ChatActions chat={chat} draft={draft} />
      </ScrollView>
      {chat.consentSheet}
    </Screen>
  );
}

export function AskScreen() {
  const { t } = useTranslation();
  return (
    <PlaceRoute title={t('tabs.ask')} inTabs>
      {(place) => <PlaceChat place={place} />}
    </PlaceRoute>
  );
}
