import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ChatMessage } from '@/db/schema/chatMessages';
import { useProviderName } from '../providers/useAiProvider';
import type { Chat } from '../useChat';

export function PendingAnswer() {
  const { t } = useTranslation('ask');
  return (
    <Card className="gap-3 p-3.5">
      <Text variant="label" weight="medium" tone="quiet">
        {t('thread.pending')}
      </Text>
      <Skeleton className="gap-2">
        <Bone className="h-3 w-full" />
        <Bone className="h-3 w-11/12" />
        <Bone className="h-3 w-3/5" />
      </Skeleton>
    </Card>
  );
}

/** The button names the provider if a retry would go to another one than before. */
export function RetryNotice({ question, chat }: { question: ChatMessage; chat: Chat }) {
  const { t } = useTranslation(['ask', 'common']);
  const provider = useProviderName(chat.providerId);
  return (
    <Notice
      glyph={TriangleAlert}
      text={chat.failure ? t(`failure.${chat.failure}`) : t('thread.unanswered')}
      action={{
        label:
          chat.providerId === question.provider
            ? t('common:retry')
            : t('thread.askOther', { provider }),
        disabled: !chat.isReady,
        onPress: () => void chat.sendQuestion(question.text, { id: question.id }),
      }}
    />
  );
}
