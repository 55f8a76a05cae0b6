import { OUTCOMES, type Outcome } from '@fellglow/core/conditions/ids';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from '@/components/ui/Choices';
import { OUTCOME_STYLES } from './outcomeStyles';

interface OutcomeTilesProps {
  value: Outcome | null;
  onChange(outcome: Outcome): void;
}

export function OutcomeTiles(props: OutcomeTilesProps) {
  const { t } = useTranslation('history');
  const choices = OUTCOMES.map((value) => ({
    value,
    label: t(`outcome.${value}`),
    ...OUTCOME_STYLES[value],
  }));
  return <ChoiceTiles label={t('question')} choices={choices} {...props} />;
}
