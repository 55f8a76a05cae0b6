import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { placeOfPlan } from '@/db/plans';
import type { Plan } from '@/db/schema/plans';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';
import { ListRow } from '../list/ListRow';
import { PlanThumbnail } from './PlanThumbnail';

interface PlanRowProps {
  plan: Plan;
  isPast: boolean;
  onOpenMenu(plan: Plan): void;
}

export const PlanRow = memo(function PlanRow({ plan, isPast, onOpenMenu }: PlanRowProps) {
  const { t } = useTranslation('spots');
  const format = useFormat(plan.zone);
  const placeName = usePlaceName(placeOfPlan(plan));
  const { dateTime } = plan;
  return (
    <ListRow
      icon={<PlanThumbnail plan={plan} />}
      name={plan.name}
      readout={format.time(dateTime)}
      facts={joinFacts(format.date(dateTime, 'full'), format.zoneNote(dateTime))}
      note={joinFacts(isPast && t('plans.past'), format.focalLength(plan.focalMm), placeName)}
      onPress={() => router.push(links.plan(plan.id))}
      onOpenMenu={() => onOpenMenu(plan)}
    />
  );
});
