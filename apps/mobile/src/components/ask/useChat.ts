import type { Place } from '@fellglow/core/geo/place';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { buildChatContext } from '@/ai/chatContext';
import { fetchAnswerMessage, type PendingQuestion } from '@/ai/fetchAnswerMessage';
import { getAiFailure } from '@/ai/requestAnswer';
import { saveChatMessage } from '@/db/chatMessages';
import type { ChatMessage } from '@/db/schema/chatMessages';
import type { LiveConditions } from '@/hooks/useConditions';
import { useSetting } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { useRuntime } from '@/runtime/context';
import { useConsentSheet } from './consent/useConsentSheet';
import { useActiveProviderId } from './providers/useAiProvider';
import { CHAT_KEY, useExchanges } from './useExchanges';

interface SendOptions {
  /** The id of an unanswered question that is being sent again. */
  id?: string;
  /** Called once the question is stored, so that a declined or failed send keeps the draft. */
  onSaved?(): void;
}

export function useChat(place: Place, conditions: LiveConditions) {
  const runtime = useRuntime();
  const language = useSetting('language');
  const units = useSetting('units');
  const providerId = useActiveProviderId();
  const history = useExchanges();
  const { requestConsent, consentSheet } = useConsentSheet();

  // Terrain can turn fog into an inversion, and a stored answer is not revised as a screen is.
  const [skipsTerrain, setSkipsTerrain] = useState(false);
  const isAwaitingTerrain = conditions.isLoadingSurroundings && !skipsTerrain;

  const saveMessage = useWrite(
    ({ db }, message: ChatMessage) => saveChatMessage(db, message),
    [CHAT_KEY],
  );
  const answer = useMutation({
    mutationFn: async (pending: PendingQuestion) =>
      saveMessage.mutateAsync(await fetchAnswerMessage(runtime, pending)),
  });

  function buildContext() {
    const { forecast, predictions, surroundings } = conditions;
    return buildChatContext({
      place,
      forecast,
      predictions,
      surroundings,
      providerId,
      nowMs: runtime.services.clock.nowMs(),
      locale: { language, units },
      exchanges: history.exchanges,
    });
  }

  async function sendQuestion(text: string, { id, onSaved }: SendOptions = {}): Promise<void> {
    const { context, listedPredictions } = buildContext();
    const request = { context, question: text };
    if (!(await requestConsent({ recipient: providerId, request }))) return;

    const question: ChatMessage = {
      id: id ?? randomUUID(),
      role: 'user',
      text,
      contextJson: context,
      provider: providerId,
      createdAt: runtime.services.clock.nowMs(),
      place,
      questionId: null,
      citation: null,
    };
    saveMessage.mutate(question, {
      onSuccess() {
        onSaved?.();
        answer.mutate({ question, listedPredictions, controller: new AbortController() });
      },
    });
  }

  const isBusy = saveMessage.isPending || answer.isPending;
  return {
    history,
    providerId,
    consentSheet,
    isReady: history.status === 'success' && !conditions.isLoading && !isAwaitingTerrain && !isBusy,
    isAwaitingTerrain,
    isAnswerPending: answer.isPending,
    /** Why the last request failed. */
    failure: answer.error && getAiFailure(answer.error),
    buildContext,
    sendQuestion,
    skipTerrain: () => setSkipsTerrain(true),
    stopAnswer: () => answer.variables?.controller.abort(),
  };
}

export type Chat = ReturnType<typeof useChat>;
