import type { AiContext } from '@fellglow/core/api/ai';
import FileText from 'lucide-react-native/icons/file-text';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { deleteChatMessages } from '@/db/chatMessages';
import { useWrite } from '@/hooks/useWrite';
import { ContextSheet } from './consent/ContextSheet';
import type { Chat } from './useChat';
import { CHAT_KEY } from './useExchanges';

function ClearChatButton({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation(['ask', 'common']);
  const [isConfirming, setConfirming] = useState(false);
  const clearChat = useWrite(({ db }) => deleteChatMessages(db), [CHAT_KEY]);
  const closeDialog = () => setConfirming(false);
  return (
    <>
      <Button
        kind="link"
        glyph={Eraser}
        label={t('clear.open')}
        disabled={disabled}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          glyph={Eraser}
          accent="red"
          title={t('clear.title')}
          text={t('clear.text')}
          confirm={{
            label: t('common:delete'),
            busy: clearChat.isPending,
            onPress: () => clearChat.mutate(undefined, { onSuccess: closeDialog }),
          }}
          onDecline={closeDialog}
        />
      )}
    </>
  );
}

export function ChatActions({ chat, draft }: { chat: Chat; draft: string }) {
  const { t } = useTranslation('ask');
  const [previewedContext, setPreviewedContext] = useState<AiContext | null>(null);
  return (
    <View className="-mt-2 flex-row flex-wrap justify-center">
      <Button
        kind="link"
        glyph={FileText}
        label={t('context.title')}
        disabled={!chat.isReady}
        onPress={() => setPreviewedContext(chat.buildContext().context)}
      />
      {chat.history.exchanges.length > 0 && <ClearChatButton disabled={chat.isAnswerPending} />}
      {previewedContext && (
        <ContextSheet
          title={t('context.title')}
          recipient={chat.providerId}
          context={previewedContext}
          question={draft.trim()}
          onClose={() => setPreviewedContext(null)}
        />
      )}
    </View>
  );
}
