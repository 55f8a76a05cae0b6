import Info from 'lucide-react-native/icons/info';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ChatMessage } from '@/db/schema/chatMessages';
import { ContextSheet } from '../consent/ContextSheet';
import { useProviderName } from '../providers/useAiProvider';
import { AnswerText } from './AnswerText';
import { CitationBanner } from './CitationBanner';
import { CitationSteps } from './CitationSteps';

interface AnswerCardProps {
  answer: ChatMessage;
  questionText: string;
}

/** Memoized, because the screen renders again on each keystroke of the draft. */
export const AnswerCard = memo(function AnswerCard({ answer, questionText }: AnswerCardProps) {
  const { t } = useTranslation('ask');
  const source = t('thread.source', { provider: useProviderName(answer.provider) });
  const [showsContext, setShowsContext] = useState(false);
  const { text, place, citation } = answer;
  return (
    <Card testID="answer" className="gap-2.5 px-3.5 pt-3">
      <AnswerText text={text} />
      {citation && <CitationBanner place={place} citation={citation} />}
      {citation && <CitationSteps place={place} citation={citation} />}
      <Touchable
        label={`${source} ${t('context.pastTitle')}`}
        onPress={() => setShowsContext(true)}
        frameClassName="-mt-2.5"
        className="flex-row items-center gap-1.5"
      >
        <Icon glyph={Info} size={13} />
        <Text variant="caption" tone="quiet" className="shrink">
          {source}
        </Text>
      </Touchable>
      {showsContext && (
        <ContextSheet
          title={t('context.pastTitle')}
          recipient={answer.provider}
          context={answer.contextJson}
          question={questionText}
          onClose={() => setShowsContext(false)}
        />
      )}
    </Card>
  );
});
