import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { RowBones, Skeleton } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';
import { isFilterActive, NO_POI_FILTER } from '@/places/poiFilter';
import { useMapTab } from './mapTabContext';

/** Explains why the list is empty or incomplete, and what to do about it. */
export function NearbyStatus({ isEmpty }: { isEmpty: boolean }) {
  const { t } = useTranslation(['map', 'common']);
  const isOnline = useOnline();
  const { status, retry, filter, setFilter } = useMapTab();

  if (status === 'zoomedOut')
    return <Notice accent="blue" glyph={ZoomIn} text={t('nearby.zoomedOut')} />;
  if (status === 'failed') {
    return isOnline ? (
      <Notice
        glyph={CloudOff}
        text={t('nearby.failed')}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    ) : (
      <Notice glyph={CloudOff} text={t('nearby.offline')} />
    );
  }
  if (!isEmpty) return null;
  if (status === 'loading') {
    return (
      <Skeleton>
        <RowBones count={3} />
      </Skeleton>
    );
  }
  return isFilterActive(filter) ? (
    <Notice
      accent="blue"
      glyph={SearchX}
      text={t('nearby.noMatch')}
      action={{ label: t('filter.reset'), onPress: () => setFilter(NO_POI_FILTER) }}
    />
  ) : (
    <Notice accent="blue" glyph={SearchX} text={t('nearby.empty')} />
  );
}
