import type { AiContext } from '@fellglow/core/api/ai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { joinFacts } from '@/i18n/formatter';
import { LANGUAGE_NAMES } from '@/i18n/i18n';

function ContextSection({
  title,
  lines,
  testID,
}: {
  title: string;
  lines: string[];
  testID?: string;
}) {
  return (
    <View className="gap-1.5">
      <SectionHeader title={title} />
      <View testID={testID} className="gap-1.5 rounded-xl bg-well p-3">
        {lines.map((line, index) => (
          <Text
            key={index}
            selectable
            variant="meta"
            mono
            weight={line.startsWith('# ') ? 'semibold' : 'regular'}
          >
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

export interface ContextViewProps {
  context: AiContext;
  question: string;
}

/** Shows the texts of a request unaltered. */
export function ContextView({ context, question }: ContextViewProps) {
  const { t } = useTranslation(['ask', 'settings']);
  const { language, units, earlierTurns, facts } = context;
  return (
    <>
      {question !== '' && <ContextSection title={t('composer.label')} lines={[question]} />}
      <ContextSection
        title={t('context.locale')}
        lines={[joinFacts(LANGUAGE_NAMES[language], t(`settings:units.${units}`))]}
      />
      {earlierTurns.length > 0 && (
        <ContextSection
          title={t('context.earlierTurns')}
          lines={earlierTurns.map(({ text }) => text)}
        />
      )}
      <ContextSection title={t('context.facts')} lines={facts.split('\n')} testID="ai-facts" />
    </>
  );
}
