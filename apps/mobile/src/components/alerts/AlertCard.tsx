import { isWithinRadius } from '@fellglow/core/geo/radius';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetAlertEnabled } from '@/alerts/useAlerts';
import { ConditionIcon } from '@/components/art/ConditionIcon';
import { Card } from '@/components/ui/Card';
import { Switch } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Alert } from '@/db/schema/alerts';
import type { Spot } from '@/db/schema/spots';
import { useFormat } from '@/hooks/useFormat';
import { useOrigin } from '@/hooks/useOrigin';
import { joinFacts } from '@/i18n/formatter';
import { links } from '@/utils/links';

export function AlertCard({ alert, allSpots }: { alert: Alert; allSpots: Spot[] }) {
  const { t } = useTranslation(['alerts', 'common']);
  const format = useFormat();
  const origin = useOrigin();
  const { id, name, conditions, minConfidence, radiusKm, enabled } = alert;
  const setEnabled = useSetAlertEnabled(id);

  const spotIds = new Set(alert.spotIds);
  const spots = allSpots.filter((spot) => spotIds.has(spot.id));
  const facts = joinFacts(
    spots.length === 1 ? spots[0].name : t('spotCount', { count: spots.length }),
    t('minimum', { percent: format.percent(minConfidence) }),
    radiusKm !== null && t('within', { distance: format.distance(radiusKm) }),
  );
  const hasSpotInRange = spots.some((spot) => isWithinRadius(spot, origin, radiusKm));
  const warning = hasSpotInRange ? null : t(spots.length === 0 ? 'noSpotsLeft' : 'noSpotsInRange');
  const conditionNames = conditions.map((condition) => t(`common:conditionName.${condition}`));

  return (
    <Card testID="alert-card" className="flex-row items-center pr-3.5">
      <Touchable
        label={t('edit', { name })}
        accessibilityHint={joinFacts(...conditionNames, facts, warning)}
        onPress={() => router.push(links.alertEdit({ id }))}
        frameClassName="flex-1"
        className="gap-0.5 px-3.5 py-3"
      >
        <Text variant="rowTitle" tone={enabled ? 'ink' : 'quiet'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta" tone="quiet" numberOfLines={3}>
          {facts}
        </Text>
        {warning !== null && (
          <Text variant="meta" weight="semibold" tone="amber">
            {warning}
          </Text>
        )}
        <View className="mt-1.5 flex-row flex-wrap gap-1">
          {conditions.map((condition) => (
            <ConditionIcon key={condition} condition={condition} size={28} muted={!enabled} />
          ))}
        </View>
      </Touchable>
      <Switch label={name} isOn={enabled} onChange={setEnabled.mutate} />
    </Card>
  );
}
