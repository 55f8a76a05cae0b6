import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Rows';
import { clearForecasts } from '@/forecast/forecastRows';
import { useWrite } from '@/hooks/useWrite';
import { showToast } from '@/store/toast';
import { FORECAST_CACHE_INFO_KEY, useStoredForecastCount } from './useForecastCacheInfo';

export function StorageRows() {
  const { t } = useTranslation(['settings', 'common']);
  const { data: count } = useStoredForecastCount();
  const clearCache = useWrite(
    async (runtime) => {
      await clearForecasts(runtime);
      showToast({ kind: 'success', message: t('cache.cleared') });
    },
    [FORECAST_CACHE_INFO_KEY],
  );

  function describeCache(): string {
    if (count === undefined) return t('common:loading');
    return count === 0 ? t('cache.empty') : t('cache.stored', { count });
  }

  return (
    <RowGroup title={t('cache.title')} glyph={HardDrive}>
      <Row
        glyph={Eraser}
        label={t('cache.clear')}
        detail={describeCache()}
        disabled={clearCache.isPending}
        onPress={() => clearCache.mutate()}
      />
    </RowGroup>
  );
}
