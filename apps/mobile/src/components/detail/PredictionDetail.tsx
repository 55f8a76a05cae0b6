import { isBadge } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EvidencePicture } from '@/components/evidence/EvidencePicture';
import { bandAccent } from '@/components/shared/BandBar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ReadoutRow } from '@/components/ui/ReadoutRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';
import { FactorsCard } from './FactorsCard';
import { JudgementControl } from './JudgementControl';
import { ModelsCard } from './ModelsCard';
import { BandNotices, WarningNotices } from './PredictionNotices';
import type { ShownEvent } from './useEventDetail';

interface PredictionDetailProps {
  place: Place;
  event: ShownEvent;
  /** False while the screen's footer holds it. */
  showsJudgementControl: boolean;
}

export function PredictionDetail({ place, event, showsJudgementControl }: PredictionDetailProps) {
  const { t } = useTranslation('detail');
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  const { prediction, forecastFetchedAt } = event.snapshot;
  const { suggestedTime, window, confLow, confHigh, direction } = prediction;
  const isStored = event.status === 'stored';

  return (
    <>
      <ReadoutRow
        readouts={[
          {
            value: format.time(suggestedTime),
            caption: t('window', {
              start: format.time(window.startMs),
              end: format.time(window.endMs),
            }),
          },
          {
            value: confLow === confHigh ? format.percent(confLow) : format.band(confLow, confHigh),
            caption: t('chance'),
            accent: isBadge(prediction) ? bandAccent(prediction) : undefined,
            testID: 'band',
          },
          { value: format.bearing(direction.azimuthDeg), caption: t('face') },
        ]}
      />
      <View className="gap-0.5 px-1">
        <Text weight="medium">{texts.getSummary(prediction)}</Text>
        <View className="flex-row items-center gap-1">
          {isStored && <Icon glyph={Lock} size={12} tone="blue" />}
          <Text variant="meta" tone={isStored ? 'blue' : 'quiet'} className="shrink">
            {joinFacts(
              t(`state.${event.judgedEntry ? 'judged' : event.status}`),
              texts.getAsOfLabel(forecastFetchedAt, nowMs),
              format.zoneNote(suggestedTime),
            )}
          </Text>
        </View>
      </View>
      <WarningNotices warnings={event.liveWarnings ?? prediction.warnings} />
      <EvidencePicture snapshot={event.snapshot} />
      <FactorsCard place={place} prediction={prediction} />
      <ModelsCard prediction={prediction} />
      <BandNotices prediction={prediction} />
      {showsJudgementControl && (
        <Card className="gap-2 px-3.5 py-3">
          <JudgementControl event={event} />
          {nowMs < window.startMs && (
            <Text variant="meta" tone="quiet">
              {t('earlyJudgement')}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}
