import type { Place } from '@fellglow/core/geo/place';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import FileDown from 'lucide-react-native/icons/file-down';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '@/components/places/PlacePicker';
import { useImportSheet } from '@/components/transfer/useImportSheet';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { IconButton } from '@/components/ui/IconButton';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { useDeleteSpot } from '@/hooks/useSpotMutations';
import { useSpots } from '@/hooks/useSpots';
import { links } from '@/utils/links';
import { ListPlaceholder } from './ListPlaceholder';
import { createListEntry } from './listQuery';
import { MenuSheet } from './MenuSheet';
import { SearchableList } from './SearchableList';
import { SpotRow } from './SpotRow';

export function AddSpotButton() {
  const { t } = useTranslation('spots');
  const [isPickerOpen, setPickerOpen] = useState(false);

  function openEditor(place: Place) {
    setPickerOpen(false);
    router.push(links.spotEdit(place));
  }

  return (
    <>
      <IconButton filled glyph={Plus} label={t('list.add')} onPress={() => setPickerOpen(true)} />
      {isPickerOpen && (
        <PlacePicker
          title={t('list.add')}
          onPick={openEditor}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}

function SpotMenu({ spot, onClose }: { spot: Spot; onClose(): void }) {
  const { t } = useTranslation(['spots', 'common']);
  const deleteSpot = useDeleteSpot();
  const place = getSpotPlace(spot);
  return (
    <MenuSheet
      title={spot.name}
      onClose={onClose}
      items={[
        {
          label: t('edit.title'),
          glyph: Pencil,
          onPress: () => router.push(links.spotEdit(place)),
        },
        {
          label: t('common:tabs.conditions'),
          glyph: CloudSun,
          onPress: () => router.navigate(links.conditions(place)),
        },
        {
          label: t('action.addAlert'),
          glyph: BellPlus,
          onPress: () => router.push(links.alertEdit({ spot: spot.id })),
        },
        {
          label: t('action.delete'),
          glyph: Trash,
          tone: 'red',
          onPress: () => deleteSpot.mutate(spot),
        },
      ]}
    />
  );
}

export function SpotList() {
  const { t } = useTranslation(['spots', 'transfer', 'common']);
  const { data: spots, isPending, error } = useSpots();
  const { startImport, importSheet } = useImportSheet();
  const [menuSpot, setMenuSpot] = useState<Spot | null>(null);
  const entries = useMemo(
    () =>
      (spots ?? []).map((spot) =>
        createListEntry(spot, {
          name: spot.name,
          otherTexts: [spot.subjectName, spot.note],
          position: spot,
        }),
      ),
    [spots],
  );
  if (error) throw error;

  const importAction = { label: t('transfer:import.title'), glyph: FileDown, onPress: startImport };
  const mapAction = {
    label: t('list.findOnMap'),
    glyph: MapIcon,
    onPress: () => router.navigate(links.map),
  };
  return (
    <>
      {entries.length > 0 ? (
        <SearchableList
          title={t('list.title')}
          searchLabel={t('list.search')}
          entries={entries}
          defaultOrder="newest"
          actions={
            <>
              <IconButton {...importAction} />
              <AddSpotButton />
            </>
          }
          renderRow={(spot) => <SpotRow spot={spot} onOpenMenu={setMenuSpot} />}
        />
      ) : (
        <ListPlaceholder isLoading={isPending} scene="cloudInversion">
          <EmptyCard
            glyph={MapPinned}
            accent="blue"
            title={t('list.empty')}
            text={t('list.emptyHint')}
            actions={[mapAction, importAction]}
          />
        </ListPlaceholder>
      )}
      {menuSpot && <SpotMenu spot={menuSpot} onClose={() => setMenuSpot(null)} />}
      {importSheet}
    </>
  );
}
