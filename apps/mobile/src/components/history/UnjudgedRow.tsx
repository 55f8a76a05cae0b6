import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPrediction } from '@/components/conditions/openPrediction';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import type { PredictionSummary } from '@/history/queries';
import { getRowPlace } from '@/history/snapshot';
import { useDeleteEventRecord, useJudgePrediction } from '@/history/useHistory';
import { EventRow } from './EventRow';
import { OutcomeTiles } from './OutcomeTiles';

interface UnjudgedRowProps {
  prediction: PredictionSummary;
  hasBegun: boolean;
}

/** An event in "To judge". Once it has begun, it can be judged or dismissed in place. */
export function UnjudgedRow({ prediction, hasBegun }: UnjudgedRowProps) {
  const { t } = useTranslation('history');
  const judge = useJudgePrediction();
  const deleteRecord = useDeleteEventRecord();
  const rowProps = {
    prediction,
    testID: 'unjudged-event',
    onPress: () => openPrediction(getRowPlace(prediction), prediction),
  };
  if (!hasBegun) {
    return (
      <EventRow {...rowProps}>
        <Pill glyph={Clock} label={t('upcoming')} />
      </EventRow>
    );
  }

  const wasAlerted = prediction.alertedAt !== null;
  return (
    <>
      <View className="flex-row items-center">
        <EventRow {...rowProps} hint={wasAlerted ? t('alerted') : undefined}>
          {wasAlerted && <Icon glyph={Bell} size={14} />}
        </EventRow>
        <IconButton
          kind="plain"
          glyph={X}
          label={t('dismiss')}
          onPress={() => deleteRecord.mutate(prediction.eventKey)}
          className="-ml-2"
        />
      </View>
      <View className="px-2.5 pb-1.5 pt-1">
        <OutcomeTiles
          value={null}
          onChange={(outcome) => judge.mutate({ predictionId: prediction.id, outcome })}
        />
      </View>
    </>
  );
}
