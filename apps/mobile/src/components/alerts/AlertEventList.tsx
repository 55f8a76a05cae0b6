import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConditionIcon } from '@/components/art/ConditionIcon';
import { useBadgeProps } from '@/components/conditions/useBadgeProps';
import { WarningLine } from '@/components/conditions/WarningLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';
import { joinFacts } from '@/i18n/formatter';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export interface ListedEvent {
  key: string;
  place: Place;
  prediction: Prediction;
  /** A key of `alerts:announced`. */
  note: 'withdrawn' | 'deferred' | 'already' | null;
}

function AlertEventRow({ event: { place, prediction, note } }: { event: ListedEvent }) {
  const { t } = useTranslation('alerts');
  const format = useFormat(place.zone);
  const texts = usePredictionTexts(place.zone);
  const nowMs = useNowMs();
  const badgeProps = useBadgeProps(place, prediction);
  const { condition, suggestedTime, confLow, confHigh } = prediction;
  const noteText = note && t(`announced.${note}`);

  return (
    <Touchable
      testID="alert-event"
      {...badgeProps}
      className="flex-row items-center gap-3 px-3 py-1.5"
    >
      <ConditionIcon condition={condition} muted={note === 'withdrawn'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="rowTitle" className="shrink">
            {texts.getName(condition)}
          </Text>
          {note !== 'withdrawn' && (
            <Text variant="label" mono>
              {format.band(confLow, confHigh)}
            </Text>
          )}
        </View>
        <Text variant="meta" tone="quiet" numberOfLines={2}>
          {`${texts.getDayLabel(prediction, nowMs)} `}
          <Text variant="label" mono>
            {format.time(suggestedTime)}
          </Text>
          {` · ${joinFacts(format.zoneNote(suggestedTime), place.name)}`}
        </Text>
        {noteText !== null && (
          <Text variant="meta" weight="medium" tone={note === 'withdrawn' ? 'amber' : 'blue'}>
            {noteText}
          </Text>
        )}
        <WarningLine warnings={prediction.warnings} />
      </View>
    </Touchable>
  );
}

export function AlertEventList({ events }: { events: ListedEvent[] }) {
  const { t } = useTranslation('alerts');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card contours="none" className="py-1.5">
      {events.slice(0, rowCount).map((event) => (
        <AlertEventRow key={event.key} event={event} />
      ))}
      {events.length > rowCount && (
        <Button
          kind="link"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
