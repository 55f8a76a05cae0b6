import type { SourceReport } from '@fellglow/core/api/forecast';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';

const STATE_ICONS = {
  ok: { glyph: Check, tone: 'green' },
  stale: { glyph: Hourglass, tone: 'amber' },
  none: { glyph: Minus, tone: 'quiet' },
  unavailable: { glyph: CloudOff, tone: 'amber' },
} as const;

export function SourceStates({ sources, zone }: { sources: SourceReport[]; zone: string }) {
  const { t } = useTranslation(['weather', 'common']);
  const texts = usePredictionTexts(zone);
  const nowMs = useNowMs();

  function getStateLabel({ state, fetchedAtMs }: SourceReport): string {
    if (state === 'unavailable') return t('common:unavailable');
    if (state === 'none' || fetchedAtMs === null) return t(`sourceState.${state}`);
    const asOf = texts.getAsOfLabel(fetchedAtMs, nowMs);
    return joinFacts(state === 'stale' && t('sourceState.stale'), asOf);
  }

  return (
    <Card className="gap-2 p-3.5">
      <SectionHeader title={t('sources')} />
      {sources.map((source) => (
        <View key={source.id} accessible className="flex-row items-center gap-2">
          <Icon {...STATE_ICONS[source.state]} size={14} />
          <Text variant="label" weight="medium" className="flex-1">
            {t(`source.${source.id}`)}
          </Text>
          <Text variant="meta" tone="quiet" className="max-w-[50%] text-right">
            {getStateLabel(source)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
