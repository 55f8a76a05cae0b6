import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import { PromptField } from '../PromptField';
import { useFindWithAi } from './useFindWithAi';

const STATUS_STYLES = {
  pending: { glyph: Hourglass, tone: 'quiet' },
  filled: { glyph: Check, tone: 'green' },
  unchanged: { glyph: Check, tone: 'green' },
  needsSubject: { glyph: Crosshair, tone: 'blue' },
  unusable: { glyph: TriangleAlert, tone: 'amber' },
} as const;

function StatusLine({ glyph, tone, text }: { glyph: Glyph; tone: Tone; text: string }) {
  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon glyph={glyph} size={14} tone={tone} />
      <Text variant="meta" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function FindWithAiCard() {
  const { t } = useTranslation('ask');
  const { status, failure, consentSheet, sendSentence, stopRequest } = useFindWithAi();
  const [sentence, setSentence] = useState('');
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={Sparkles} size={14} tone="green" />
        <Text role="heading" aria-level={2} variant="overline" tone="green">
          {t('find.title')}
        </Text>
      </View>
      <PromptField
        label={t('find.title')}
        placeholder={t('find.placeholder')}
        value={sentence}
        submitButton={{
          glyph: ArrowRight,
          label: t('find.submit'),
          filled: sentence.trim() !== '',
        }}
        isPending={status === 'pending'}
        onChangeText={setSentence}
        onSubmit={(text) => void sendSentence(text)}
        onStop={stopRequest}
      />
      {status && <StatusLine {...STATUS_STYLES[status]} text={t(`find.status.${status}`)} />}
      {failure && <StatusLine {...STATUS_STYLES.unusable} text={t(`failure.${failure}`)} />}
      {consentSheet}
    </Card>
  );
}
