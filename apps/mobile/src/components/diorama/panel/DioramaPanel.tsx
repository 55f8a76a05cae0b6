import type { Pass } from '@fellglow/core/alignment/passes';
import type { AlignmentSearch, Endpoints } from '@fellglow/core/alignment/shot';
import { isEclipseInSky, type SceneSky, type SkyMoment } from '@fellglow/core/diorama/skyMoment';
import type { Place } from '@fellglow/core/geo/place';
import type { Eclipse } from '@fellglow/core/sky/eclipses';
import type { Panorama } from '@fellglow/core/terrain/panorama/panorama';
import { profileAt } from '@fellglow/core/terrain/profile';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphLabel } from '@/components/alignment/LightLabel';
import type { getTerrainNoticeId } from '@/components/terrain/notices';
import { PlaceButton } from '@/components/terrain/PlaceButton';
import { TerrainLinks } from '@/components/terrain/TerrainLinks';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import type { LiveBuildings } from '@/hooks/useFeatures';
import type { SharedTime } from '@/hooks/useSharedTime';
import { links } from '@/utils/links';
import type { VisibleEclipse } from '../hooks/useEclipses';
import { AlignmentTab } from './AlignmentTab';
import { EclipseTab } from './EclipseTab';
import { DataNote, EclipseNotes } from './PanelNotes';
import { TimeTab } from './TimeTab';

const PANEL_TABS = ['time', 'eclipse', 'alignments'] as const;
export type PanelTab = (typeof PANEL_TABS)[number];

interface DioramaPanelProps extends Omit<SharedTime, 'timeMs'> {
  tab: PanelTab;
  endpoints: Endpoints;
  sky: SceneSky;
  moment: SkyMoment;
  panorama: Panorama | null;
  terrain: Terrain | null;
  terrainNoticeId: ReturnType<typeof getTerrainNoticeId>;
  buildings: LiveBuildings;
  eclipses: Eclipse[] | undefined;

  initialSearch: AlignmentSearch | null;
  onChangeTab(tab: PanelTab): void;
  onShowEclipse(eclipse: VisibleEclipse): void;
  onShowPass(pass: Pass): void;
  onSave(): void;
}

/** Replacing the route drops the previous place's plan, subject and search. */
function openPlace(place: Place): void {
  router.replace(links.diorama(place));
}

/** Memoized, because it does not depend on the view, which a gesture changes on every frame. */
export const DioramaPanel = memo(function DioramaPanel(props: DioramaPanelProps) {
  const { tab, endpoints, sky, moment, isNow, setTime, panorama, eclipses } = props;
  const { t } = useTranslation(['diorama', 'alignment', 'terrain']);
  const insets = useSafeAreaInsets();
  const [search, setSearch] = useState(props.initialSearch);
  const { photographer } = endpoints;
  const { sun } = moment;
  const isEclipsed = isEclipseInSky(moment);
  const isSunHidden =
    panorama !== null &&
    sun.elevationDeg + sun.diameterDeg / 2 < profileAt(panorama.horizonDeg, sun.azimuthDeg);
  const time = { timeMs: moment.timeMs, isNow, setTime };

  return (
    <View
      className="shrink gap-2 rounded-t-3xl border border-b-0 border-outline bg-page pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      <View className="px-4">
        <Segmented
          label={t('tab.label')}
          choices={PANEL_TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={props.onChangeTab}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        <View className="min-h-36 justify-center">
          {tab === 'time' && <TimeTab {...{ photographer, time, panorama, sun }} />}
          {tab === 'eclipse' && (
            <EclipseTab
              {...{ photographer, sky, moment, eclipses, setTime }}
              onShow={props.onShowEclipse}
            />
          )}
          {tab === 'alignments' && (
            <AlignmentTab
              {...{ endpoints, search, time }}
              onSearch={setSearch}
              onShow={props.onShowPass}
            />
          )}
        </View>
        {props.terrainNoticeId && (
          <GlyphLabel
            glyph={MountainSnow}
            tone="amber"
            label={t(`terrain:notice.${props.terrainNoticeId}`)}
          />
        )}
        {tab === 'eclipse' || isEclipsed ? (
          <EclipseNotes isSunHidden={isEclipsed && isSunHidden} />
        ) : (
          <DataNote endpoints={endpoints} terrain={props.terrain} buildings={props.buildings} />
        )}
      </ScrollView>
      <View className="flex-row items-center gap-1.5 px-4">
        <PlaceButton place={photographer} onPick={openPlace} />
        <TerrainLinks current="diorama" place={photographer} />
        <Button
          glyph={Bookmark}
          label={t('alignment:plan.save')}
          className="ml-0.5 flex-1"
          onPress={props.onSave}
        />
      </View>
    </View>
  );
});
