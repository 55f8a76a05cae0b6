import { sortByDistance } from '@fellglow/core/search/proximity';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import FileDown from 'lucide-react-native/icons/file-down';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import LayoutList from 'lucide-react-native/icons/layout-list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPlaceholder } from '@/components/spots/list/ListPlaceholder';
import { useImportSheet } from '@/components/transfer/useImportSheet';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { IconButton } from '@/components/ui/IconButton';
import type { Spot } from '@/db/schema/spots';
import { useFormat } from '@/hooks/useFormat';
import { useOrigin } from '@/hooks/useOrigin';
import { useSpots } from '@/hooks/useSpots';
import { useOutlook } from '@/outlook/useOutlook';
import { useSpotBadges } from '@/outlook/useSpotBadges';
import { isFilterActive, resetOutlookFilter, useOutlookFilter } from '@/store/outlookFilter';
import { links } from '@/utils/links';
import { FilterSheet } from './FilterSheet';
import { GridView } from './grid/GridView';
import { LoadStatus } from './LoadStatus';
import { INITIAL_SPOT_LIMIT, MoreSpotsCard } from './MoreSpotsCard';
import { OfflineReadiness } from './OfflineReadiness';
import { RankingView } from './ranking/RankingView';

/** `spots` must not be empty. */
function OutlookContent({ spots, onOpenFilter }: { spots: Spot[]; onOpenFilter(): void }) {
  const { t } = useTranslation('outlook');
  const filter = useOutlookFilter();
  const [isGridShown, setGridShown] = useState(false);
  const [spotLimit, setSpotLimit] = useState(INITIAL_SPOT_LIMIT);
  const shownSpots = useMemo(() => spots.slice(0, spotLimit), [spots, spotLimit]);
  const badges = useSpotBadges(shownSpots);
  const outlook = useOutlook(shownSpots, badges.results, filter.conditions);

  const actions = (
    <>
      <IconButton
        glyph={isGridShown ? LayoutList : Grid3x3}
        label={t(isGridShown ? 'grid.hide' : 'grid.show')}
        onPress={() => setGridShown(!isGridShown)}
      />
      <IconButton
        glyph={SlidersHorizontal}
        label={t(isFilterActive(filter) ? 'filter.active' : 'filter.title')}
        filled={isFilterActive(filter)}
        onPress={onOpenFilter}
      />
    </>
  );
  const OutlookView = isGridShown ? GridView : RankingView;
  return (
    <OutlookView
      outlook={outlook}
      actions={actions}
      status={
        <>
          <LoadStatus {...badges} conditions={filter.conditions} />
          <OfflineReadiness results={badges.results} />
        </>
      }
      footer={
        <MoreSpotsCard
          spotLimit={spotLimit}
          totalCount={spots.length}
          onChangeLimit={setSpotLimit}
        />
      }
    />
  );
}

function FilteredOutlook({ onImport }: { onImport(): void }) {
  const { t } = useTranslation(['outlook', 'spots', 'transfer']);
  const format = useFormat();
  const { data: allSpots, isPending, error } = useSpots();
  const origin = useOrigin();
  const radiusKm = useOutlookFilter((filter) => filter.radiusKm ?? Infinity);
  const [isFilterOpen, setFilterOpen] = useState(false);
  const spots = useMemo(
    () => (allSpots && origin ? sortByDistance(allSpots, origin, radiusKm * 1000) : allSpots),
    [allSpots, origin, radiusKm],
  );
  if (error) throw error;

  if (!spots || allSpots?.length === 0) {
    const mapAction = {
      label: t('spots:list.findOnMap'),
      glyph: MapIcon,
      onPress: () => router.navigate(links.map),
    };
    return (
      <ListPlaceholder isLoading={isPending} scene="colourfulDawn">
        <EmptyCard
          glyph={AlarmClock}
          accent="amber"
          title={t('empty.title')}
          text={t('empty.text')}
          actions={[
            mapAction,
            { label: t('transfer:import.title'), glyph: FileDown, onPress: onImport },
          ]}
        />
      </ListPlaceholder>
    );
  }

  const openFilter = () => setFilterOpen(true);
  return (
    <>
      {spots.length > 0 ? (
        <OutlookContent spots={spots} onOpenFilter={openFilter} />
      ) : (
        <ListPlaceholder isLoading={false} scene="groundFog">
          <EmptyCard
            glyph={MapPinOff}
            accent="amber"
            title={t('filter.noSpots', { distance: format.distance(radiusKm) })}
            text={t('filter.noSpotsText')}
            actions={[
              { label: t('filter.reset'), onPress: resetOutlookFilter },
              { label: t('filter.title'), glyph: SlidersHorizontal, onPress: openFilter },
            ]}
          />
        </ListPlaceholder>
      )}
      {isFilterOpen && <FilterSheet onClose={() => setFilterOpen(false)} />}
    </>
  );
}

export function OutlookSegment() {
  // Outside the empty state, which unmounts as soon as an import has added its spots.
  const { startImport, importSheet } = useImportSheet();
  return (
    <>
      <FilteredOutlook onImport={startImport} />
      {importSheet}
    </>
  );
}
