import type { Outcome } from '@fellglow/core/conditions/ids';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JudgementSheet } from '@/components/history/JudgementSheet';
import { OutcomeTiles } from '@/components/history/OutcomeTiles';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useJudgeSnapshot } from '@/history/useHistory';
import { links } from '@/utils/links';
import type { ShownEvent } from './useEventDetail';

/** "Did it happen?". A press saves the answer at once, and a note can follow. */
export function JudgementControl({ event: { snapshot, judgedEntry } }: { event: ShownEvent }) {
  const { t } = useTranslation('history');
  const judge = useJudgeSnapshot();
  const [isEditing, setEditing] = useState(false);
  const note = judgedEntry?.judgement.note ?? null;

  function saveOutcome(outcome: Outcome): void {
    // A link without a date follows the best event, which the new calibration may change.
    const { date, part } = snapshot.prediction;
    router.setParams({ date, part: part ?? undefined });
    judge.mutate({ snapshot, outcome });
  }

  return (
    <View>
      <View className="-mr-2.5 -mt-2.5 min-h-11 flex-row items-center">
        <Text role="heading" aria-level={2} variant="rowTitle" className="flex-1">
          {t('question')}
        </Text>
        {judgedEntry && (
          <Button
            kind="link"
            glyph={NotebookPen}
            label={t('note')}
            onPress={() => setEditing(true)}
          />
        )}
        <IconButton
          kind="plain"
          glyph={History}
          label={t('title')}
          onPress={() => router.push(links.history)}
        />
      </View>
      <OutcomeTiles value={judgedEntry?.judgement.outcome ?? null} onChange={saveOutcome} />
      {note !== null && (
        <Text variant="meta" numberOfLines={2} className="mt-2">
          {t('quotedNote', { note })}
        </Text>
      )}
      {isEditing && judgedEntry && (
        <JudgementSheet entry={judgedEntry} onClose={() => setEditing(false)} />
      )}
    </View>
  );
}
