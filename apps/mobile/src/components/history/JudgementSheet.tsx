import { OUTCOMES } from '@fellglow/core/conditions/ids';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { optionalTextField } from '@/components/spots/formFields';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardGuard';
import { Field, FormTextField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row, RowGroup } from '@/components/ui/Rows';
import type { JudgedEntry } from '@/history/queries';
import { useDeleteEventRecord, useJudgePrediction } from '@/history/useHistory';
import { joinFacts } from '@/i18n/formatter';
import { OutcomeTiles } from './OutcomeTiles';
import { useEventLabels } from './useEventLabels';

const judgementSchema = z.object({ outcome: z.enum(OUTCOMES), note: optionalTextField });

interface JudgementSheetProps {
  entry: JudgedEntry;
  /** Adds a row that leads to the judged prediction. */
  onOpenPrediction?(): void;
  onClose(): void;
}

/** Edits or deletes a judgement. */
export function JudgementSheet({ entry, onOpenPrediction, onClose }: JudgementSheetProps) {
  const { prediction, judgement } = entry;
  const { t } = useTranslation(['history', 'common']);
  const labels = useEventLabels(prediction);
  const judge = useJudgePrediction();
  const deleteRecord = useDeleteEventRecord();
  const [pendingExit, setPendingExit] = useState<{ run(): void } | null>(null);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: { outcome: judgement.outcome, note: judgement.note ?? '' },
    resolver: zodResolver(judgementSchema),
  });

  const confirmExit = (run: () => void) => (isDirty ? setPendingExit({ run }) : run());
  const submit = handleSubmit((draft) =>
    judge.mutate({ ...draft, predictionId: prediction.id }, { onSuccess: onClose }),
  );

  function deleteEntry(): void {
    onClose();
    deleteRecord.mutate(prediction.eventKey);
  }

  return (
    <FormSheet
      title={labels.title}
      subtitle={joinFacts(labels.placeName, labels.fullDate)}
      onClose={() => confirmExit(onClose)}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            kind="outlined"
            accent="red"
            glyph={Trash}
            label={t('common:delete')}
            onPress={deleteEntry}
            className="flex-1"
          />
          <Button
            label={t('common:save')}
            busy={judge.isPending}
            onPress={() => void submit()}
            className="flex-1"
          />
        </View>
      }
    >
      {onOpenPrediction && (
        <RowGroup>
          <Row
            label={t('openPrediction')}
            detail={joinFacts(labels.time, labels.band)}
            onPress={() => confirmExit(onOpenPrediction)}
          />
        </RowGroup>
      )}
      <Field label={t('question')}>
        <Controller
          control={control}
          name="outcome"
          render={({ field }) => <OutcomeTiles value={field.value} onChange={field.onChange} />}
        />
      </Field>
      <FormTextField
        control={control}
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        multiline
      />
      {pendingExit && (
        <DiscardDialog onDiscard={pendingExit.run} onKeep={() => setPendingExit(null)} />
      )}
    </FormSheet>
  );
}
