import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLastCheckedAt } from '@/alerts/useAlerts';
import { useForegroundRefresh } from '@/alerts/useForegroundRefresh';
import { PaintedSky } from '@/components/art/PaintedSky';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Alert } from '@/db/schema/alerts';
import { useFormat } from '@/hooks/useFormat';
import { useNowMs } from '@/hooks/useNow';
import { useSize } from '@/hooks/useSize';
import { useServices } from '@/runtime/context';

function useIsBackgroundTaskAvailable(): boolean {
  const { backgroundTask } = useServices();
  const { data: isAvailable = true } = useQuery({
    queryKey: ['backgroundTaskAvailability'],
    queryFn: () => backgroundTask.isAvailable(),
    staleTime: 0,
  });
  return isAvailable;
}

/** When the alerts were last checked, and whether the latest check was complete. */
export function RefreshStatus({ alerts }: { alerts: Alert[] }) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const nowMs = useNowMs();
  const { data: lastCheckedAt } = useLastCheckedAt();
  const { data: result, isError, isFetching, refetch } = useForegroundRefresh();
  const isBackgroundTaskAvailable = useIsBackgroundTaskAvailable();
  const [captionSize, onCaptionLayout] = useSize();
  const enabledAlert = alerts.find(({ enabled }) => enabled);
  const checkedLabel = lastCheckedAt
    ? t('status.lastChecked', { ago: format.ago(lastCheckedAt, nowMs) })
    : t('status.never');

  return (
    <>
      <Card rank="lead" contours="none" className="">
        <View className="min-h-[124px] justify-end pt-16">
          <PaintedSky
            scene={enabledAlert?.conditions[0] ?? 'overcast'}
            seed="alerts"
            captionHeight={captionSize?.height}
          />
          <View onLayout={onCaptionLayout} className="px-3.5 pb-2.5">
            <Text variant="headline" tone="art">
              {enabledAlert ? checkedLabel : t('status.off')}
            </Text>
          </View>
        </View>
        <View className="gap-2.5 p-3.5 pt-2.5">
          <Text variant="meta" tone="quiet">
            {t(isBackgroundTaskAvailable ? 'status.background' : 'status.foregroundOnly')}
          </Text>
          {enabledAlert && (
            <Button
              kind="outlined"
              glyph={RefreshCw}
              label={t('status.checkNow')}
              busy={isFetching}
              onPress={() => void refetch()}
            />
          )}
        </View>
      </Card>
      {isError && <Notice accent="red" glyph={TriangleAlert} text={t('status.failed')} />}
      {result !== undefined && result.uncheckedSpotCount > 0 && (
        <Notice
          glyph={CloudOff}
          text={t('status.unchecked', { count: result.uncheckedSpotCount })}
        />
      )}
    </>
  );
}
