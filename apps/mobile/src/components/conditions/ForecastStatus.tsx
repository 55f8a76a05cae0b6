import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Notice } from '@/components/ui/Notice';
import type { LiveConditions } from '@/hooks/useConditions';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';

const MISSING_GLYPHS = { offline: WifiOff, failed: CloudOff, ended: Hourglass };

/** Says that the forecast is missing, has ended, could not be refreshed or ends early. */
export function ForecastStatus({ conditions, zone }: { conditions: LiveConditions; zone: string }) {
  const { t } = useTranslation(['forecast', 'common']);
  const format = useFormat(zone);
  const texts = usePredictionTexts(zone);
  const nowMs = useNowMs();
  const { forecast, predictions, failure, isLoading, refresh } = conditions;
  if (isLoading) return null;

  const retry = { label: t('common:retry'), onPress: refresh };
  const failureKind = failure === 'offline' ? 'offline' : 'failed';
  if (!forecast || !predictions || predictions.reach.state === 'ended') {
    const kind = forecast ? 'ended' : failureKind;
    return (
      <EmptyCard
        glyph={MISSING_GLYPHS[kind]}
        accent="amber"
        title={t(`missing.${kind}.title`)}
        text={t(`missing.${kind}.text`)}
        actions={[retry]}
      />
    );
  }

  const { state, untilMs } = predictions.reach;
  return (
    <>
      {failure && (
        <Notice
          glyph={MISSING_GLYPHS[failureKind]}
          text={t(`stored.${failureKind}`, {
            asOf: texts.getAsOfLabel(forecast.fetchedAtMs, nowMs),
          })}
          action={failure === 'offline' ? undefined : retry}
        />
      )}
      {state === 'partial' && untilMs !== null && (
        <Notice
          glyph={Hourglass}
          text={t('partial', {
            time: `${format.date(untilMs, 'weekdayDay')}, ${format.time(untilMs)}`,
          })}
        />
      )}
    </>
  );
}
