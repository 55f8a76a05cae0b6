import type { Prediction } from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { useTranslation } from 'react-i18next';
import type { TouchableProps } from '@/components/ui/Touchable';
import { getForecastQuery } from '@/forecast/forecastQuery';
import { useRuntime } from '@/runtime/context';
import { showShareCard } from '@/store/shareCard';
import { openPrediction } from './openPrediction';

/** The `Touchable` props of any badge: a press opens its detail, and a long press shares its card. */
export function useBadgeProps(place: Place, prediction: Prediction) {
  const { t } = useTranslation('detail');
  const runtime = useRuntime();

  function shareCard(): void {
    const forecast = runtime.queryClient.getQueryData(getForecastQuery(runtime, place).queryKey);
    showShareCard({ place, prediction, forecastFetchedAt: forecast?.fetchedAtMs });
  }

  return {
    onPress: () => openPrediction(place, prediction),
    onLongPress: shareCard,
    accessibilityActions: [{ name: 'longpress', label: t('share.action') }],
    onAccessibilityAction: shareCard,
  } satisfies Partial<TouchableProps>;
}
