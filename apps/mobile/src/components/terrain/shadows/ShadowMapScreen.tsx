import type { LatLon, Place } from '@fellglow/core/geo/place';
import { skyPosition } from '@fellglow/core/sky/track';
import { getShadowBlocks, getShadowBuildingTiles } from '@fellglow/core/terrain/shadows/view';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapView, type MapViewHandle } from '@/components/map/MapView';
import { IconButton } from '@/components/ui/IconButton';
import { useBuildingsIn } from '@/hooks/useFeatures';
import { usePanorama } from '@/hooks/usePanorama';
import { useSharedTime } from '@/hooks/useSharedTime';
import { useSize } from '@/hooks/useSize';
import { useDetailedTerrain } from '@/hooks/useTerrain';
import type { MapViewport } from '@/map/camera';
import { PlaceButton } from '../PlaceButton';
import { ShadowCard } from './ShadowCard';
import { ShadowDataNote } from './ShadowDataNote';
import { ShadowHeader } from './ShadowHeader';
import { TappedPointBar } from './TappedPointBar';
import { usePointSkyline } from './usePointSkyline';
import { useShadowFrame } from './useShadowFrame';
import { useShadowImage } from './useShadowImage';
import { useShadowPins } from './useShadowPins';
import { useSunPointer } from './useSunPointer';

const INITIAL_ZOOM = 10.6;

export function ShadowMapScreen({ place }: { place: Place }) {
  const { t } = useTranslation('shadows');
  const insets = useSafeAreaInsets();
  const time = useSharedTime();
  const mapRef = useRef<MapViewHandle>(null);
  const [screenSize, onScreenLayout] = useSize();
  const [headerSize, onHeaderLayout] = useSize();
  const [footerSize, onFooterLayout] = useSize();
  const [metresPerPoint, setMetresPerPoint] = useState<number>();
  const [point, setPoint] = useState<LatLon | null>(null);

  const { frame, updateFrame } = useShadowFrame();
  const liveTerrain = useDetailedTerrain(place, frame ? getShadowBlocks(frame) : []);
  const buildingTiles = frame ? getShadowBuildingTiles(frame) : [];
  const liveBuildings = useBuildingsIn(buildingTiles);
  const { terrain } = liveTerrain;
  const { buildings } = liveBuildings;

  const { panorama } = usePanorama(place);
  const pointSkyline = usePointSkyline(point, terrain, buildings);
  const skyline = point ? pointSkyline : panorama;
  const observer = panorama?.observer ?? place;
  const sun = useMemo(() => skyPosition('sun', time.timeMs, observer), [time.timeMs, observer]);
  const shadows = useShadowImage({ terrain, frame, buildings, sun });
  const pins = useShadowPins(place, point, setPoint);
  const sunPointer = useSunPointer(point ?? place, sun, metresPerPoint);

  const layout = screenSize &&
    headerSize &&
    footerSize && { ...screenSize, top: headerSize.height, bottom: footerSize.height };

  function showPlace(centre: LatLon) {
    setPoint(null);
    mapRef.current?.moveTo({ centre });
  }

  function handleViewportChange(viewport: MapViewport) {
    setMetresPerPoint(viewport.metresPerPoint);
    if (layout) updateFrame(viewport, layout);
  }

  return (
    <View className="flex-1 bg-page" onLayout={onScreenLayout}>
      <View
        testID="shadow-map"
        aria-busy={
          frame === undefined ||
          liveTerrain.isLoading ||
          liveTerrain.detail.isLoading ||
          shadows.isPending
        }
        className="flex-1"
      >
        {layout && (
          <MapView
            ref={mapRef}
            label={t('mapLabel')}
            initialTarget={{ centre: place, zoom: INITIAL_ZOOM }}
            padding={layout}
            groundImage={shadows.image}
            {...pins}
            {...sunPointer}
            onPress={setPoint}
            onViewportChange={handleViewportChange}
            controls={
              <>
                <PlaceButton place={place} kind="floating" onPick={showPlace} />
                <IconButton
                  kind="floating"
                  glyph={LocateFixed}
                  label={t('recentre')}
                  onPress={() => showPlace(place)}
                />
              </>
            }
          />
        )}
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 top-0"
        style={{ paddingTop: insets.top }}
        onLayout={onHeaderLayout}
      >
        <ShadowHeader place={place} time={time} />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 bottom-0 gap-2 px-4"
        style={{ paddingBottom: Math.max(insets.bottom, 16) }}
        onLayout={onFooterLayout}
      >
        {point && (
          <TappedPointBar
            place={place}
            point={point}
            groundM={pointSkyline?.observer.elevationM ?? null}
            onClose={() => setPoint(null)}
          />
        )}
        <ShadowCard place={place} time={time} sun={sun} skyline={skyline}>
          <ShadowDataNote
            terrain={liveTerrain}
            hasGround={skyline?.hasTerrain ?? true}
            isViewTooWide={frame === null}
            buildings={buildingTiles.length > 0 ? liveBuildings : null}
          />
        </ShadowCard>
      </View>
    </View>
  );
}
