import type { ConditionId } from '@fellglow/core/conditions/ids';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { getCoverage } from '@/outlook/coverage';
import type { LoadProgress, SpotBadgesState } from '@/outlook/useSpotBadges';

function ProgressLine({ stage, doneCount, totalCount }: LoadProgress) {
  const { t } = useTranslation('outlook');
  const label = t(`progress.${stage}`, { done: doneCount, total: totalCount });
  return (
    <View className="gap-1">
      <Text variant="meta" tone="quiet">
        {label}
      </Text>
      <ProgressBar label={label} share={doneCount / totalCount} />
    </View>
  );
}

interface LoadStatusProps extends SpotBadgesState {
  /** An empty list selects all conditions. */
  conditions: ConditionId[];
}

/** Says which data is missing or out of date. */
function DataNotice({ results, progress, refresh, conditions }: LoadStatusProps) {
  const { t } = useTranslation(['outlook', 'forecast', 'common']);
  const texts = usePredictionTexts();
  const nowMs = useNowMs();
  const isOnline = useOnline();

  const missingCount = results.filter((result) => result?.forecast === null).length;
  const storedTimesMs = results.flatMap((result) =>
    result?.forecast && (result.failure || !isOnline) ? result.forecast.fetchedAtMs : [],
  );
  const sentences: string[] = [];
  if (storedTimesMs.length > 0) {
    const asOf = texts.getAsOfLabel(Math.min(...storedTimesMs), nowMs);
    sentences.push(t(isOnline ? 'forecast:stored.failed' : 'forecast:stored.offline', { asOf }));
  }
  if (missingCount > 0) sentences.push(t('missing', { count: missingCount }));
  const hasFailure = sentences.length > 0;
  const { unavailableConditions, affectedSpotCount } = getCoverage(results, conditions);
  // A running survey may still supply the missing input.
  if (affectedSpotCount > 0 && !progress) {
    const names = unavailableConditions.map(texts.getName).join(', ');
    sentences.push(t('unchecked', { count: affectedSpotCount, names }));
  }
  if (sentences.length === 0) return null;

  return (
    <Notice
      glyph={isOnline ? CloudOff : WifiOff}
      title={!isOnline && storedTimesMs.length === 0 ? t('offline') : undefined}
      text={sentences.join(' ')}
      action={isOnline && hasFailure ? { label: t('common:retry'), onPress: refresh } : undefined}
    />
  );
}

/** Surveys can take minutes, so the notice waits only for the forecasts. */
export function LoadStatus(props: LoadStatusProps) {
  const { progress } = props;
  return (
    <>
      {progress?.stage !== 'forecasts' && <DataNotice {...props} />}
      {progress && <ProgressLine {...progress} />}
    </>
  );
}
