import { MAX_RESULT_COUNT } from '@fellglow/core/alignment/query';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** `lastDate` is the formatted date of the last pass in the list. */
export function TruncationNotice({
  lastDate,
  onContinue,
}: {
  lastDate: string;
  onContinue(): void;
}) {
  const { t } = useTranslation('alignment');
  return (
    <Notice
      accent="blue"
      text={t('results.truncated', { max: MAX_RESULT_COUNT, date: lastDate })}
      action={{ label: t('results.continue'), onPress: onContinue }}
    />
  );
}
