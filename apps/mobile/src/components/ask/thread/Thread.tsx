import { positionKey, type Place } from '@fellglow/core/geo/place';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { isInConversation } from '@/ai/chatContext';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Exchange } from '@/db/chatMessages';
import type { Chat } from '../useChat';
import { AnswerCard } from './AnswerCard';
import { ConversationDivider } from './ConversationDivider';
import { PendingAnswer, RetryNotice } from './MissingAnswer';

const REVEAL_MARGIN = 4;

interface ThreadProps {
  chat: Chat;
  /** The selected place. */
  place: Place;
  /** Asks the scroll view to scroll to offset `y`. */
  onReveal(y: number): void;
}

/** Renders into a scroll view's content container, so that layout offsets are scroll offsets. */
export function Thread({ chat, place, onReveal }: ThreadProps) {
  const { t } = useTranslation(['ask', 'common']);
  const { status, exchanges, hasEarlier, loadEarlier, reload } = chat.history;
  const lastQuestionId = exchanges.at(-1)?.question.id;
  const revealedLayoutKey = useRef('');

  /** Scrolls to the top of the last exchange when it appears or grows, but not when it only moves. */
  function revealExchange(questionId: string, { y, height }: LayoutRectangle): void {
    const layoutKey = `${questionId} ${Math.round(height)}`;
    if (questionId !== lastQuestionId || layoutKey === revealedLayoutKey.current) return;
    revealedLayoutKey.current = layoutKey;
    onReveal(y - REVEAL_MARGIN);
  }

  function renderAnswer({ question, answer }: Exchange) {
    if (answer) return <AnswerCard answer={answer} questionText={question.text} />;
    const isLast = question.id === lastQuestionId;
    if (isLast && chat.isAnswerPending) return <PendingAnswer />;
    if (isLast && positionKey(question.place) === positionKey(place)) {
      return <RetryNotice question={question} chat={chat} />;
    }
    return (
      <Text variant="meta" tone="quiet" className="-mt-2 text-right">
        {t('thread.unanswered')}
      </Text>
    );
  }

  if (status === 'error') {
    return (
      <Notice
        text={t('thread.loadFailed')}
        action={{ label: t('common:retry'), onPress: reload }}
      />
    );
  }
  return (
    <>
      {hasEarlier && <Button kind="link" label={t('thread.earlier')} onPress={loadEarlier} />}
      {exchanges.map((exchange, index) => {
        const { question } = exchange;
        const startsConversation =
          index === 0 ||
          !isInConversation(exchanges[index - 1].question, question.place, question.createdAt);
        return (
          <View
            key={question.id}
            aria-live={question.id === lastQuestionId ? 'polite' : 'off'}
            onLayout={({ nativeEvent }) => revealExchange(question.id, nativeEvent.layout)}
            className="gap-3"
          >
            {startsConversation && <ConversationDivider question={question} />}
            <View className="flex-row justify-end pl-10">
              <View className="shrink rounded-2xl rounded-br border border-green-line bg-green-tint px-3.5 py-2.5">
                <Text selectable>{question.text}</Text>
              </View>
            </View>
            {renderAnswer(exchange)}
          </View>
        );
      })}
    </>
  );
}
