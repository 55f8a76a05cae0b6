import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { JudgedEntry } from '@/history/queries';
import { EventRow } from './EventRow';
import { OUTCOME_STYLES } from './outcomeStyles';

export function JudgedRow({ entry, onPress }: { entry: JudgedEntry; onPress(): void }) {
  const { t } = useTranslation('history');
  const { outcome, note } = entry.judgement;
  return (
    <EventRow
      testID="judged-event"
      prediction={entry.prediction}
      note={note === null ? undefined : t('quotedNote', { note })}
      hint={t('editHint')}
      onPress={onPress}
    >
      <Pill label={t(`outcome.${outcome}`)} {...OUTCOME_STYLES[outcome]} />
    </EventRow>
  );
}
