import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export const INITIAL_SPOT_LIMIT = 50;
/** Below `MAX_FORECAST_ROWS`, so that every forecast of one Outlook stays stored. */
const MAX_SPOT_LIMIT = 300;
const SPOT_LIMIT_STEP = 50;

interface MoreSpotsCardProps {
  spotLimit: number;
  totalCount: number;
  onChangeLimit(spotLimit: number): void;
}

/** Asks before loading the spots beyond `spotLimit`. */
export function MoreSpotsCard({ spotLimit, totalCount, onChangeLimit }: MoreSpotsCardProps) {
  const { t } = useTranslation('outlook');
  const format = useFormat();
  if (totalCount <= spotLimit) return null;
  const extraCount = Math.min(SPOT_LIMIT_STEP, Math.min(totalCount, MAX_SPOT_LIMIT) - spotLimit);
  return (
    <Card frameClassName="mx-4 mb-4" className="gap-2 p-3.5">
      <Text variant="rowTitle">
        {t('more.title', { shown: spotLimit, total: format.number(totalCount) })}
      </Text>
      <Text variant="label" weight="regular" tone="quiet">
        {t(extraCount > 0 ? 'more.text' : 'more.limit')}
      </Text>
      {extraCount > 0 && (
        <Button
          kind="outlined"
          label={t('more.action', { total: extraCount })}
          onPress={() => onChangeLimit(spotLimit + extraCount)}
        />
      )}
    </Card>
  );
}
