import { positionKey, type Place } from '@fellglow/core/geo/place';
import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePanorama } from '@/hooks/usePanorama';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useSharedTime } from '@/hooks/useSharedTime';
import type { LiveTerrain } from '@/hooks/useTerrain';
import { joinFacts } from '@/i18n/formatter';
import { DateStepper } from '../DateStepper';
import { TerrainLinks } from '../TerrainLinks';
import { BuildingsNotice, CachingProgress, TerrainNotice } from '../TerrainNotices';
import { TimeHeading } from '../TimeHeading';
import { TimeSlider } from '../TimeSlider';
import { HorizonCharts } from './HorizonCharts';

function HorizonSkeleton({ terrain }: { terrain: LiveTerrain }) {
  const { t } = useTranslation('terrain');
  return (
    <>
      <Card className="gap-3 p-3.5">
        <Skeleton className="items-center">
          <View className="aspect-square w-[88%] max-w-[372px] items-center justify-center rounded-full bg-track">
            <View className="h-28 w-28 rounded-full bg-card" />
          </View>
        </Skeleton>
        <View className="min-h-8 justify-center">
          {terrain.isLoading ? (
            <CachingProgress share={terrain.progress} />
          ) : (
            <Text variant="meta" tone="quiet" className="text-center">
              {t('tracing')}
            </Text>
          )}
        </View>
      </Card>
      <Bone className="h-40" />
    </>
  );
}

export function HorizonScreen({ place }: { place: Place }) {
  const { t } = useTranslation('terrain');
  const format = useFormat(place.zone);
  const placeName = usePlaceName(place);
  const time = useSharedTime();
  const { panorama, terrain, buildings } = usePanorama(place);
  const groundM = panorama?.observer.elevationM ?? place.elevationM;

  const header = (
    <ScreenHeader
      title={t('screen.horizon')}
      subtitle={joinFacts(placeName, groundM !== null && format.height(groundM))}
    >
      <TerrainLinks current="horizon" place={place} />
    </ScreenHeader>
  );
  const footer = (
    <Card rank="prompt" className="px-3.5 pt-2">
      <TimeHeading {...time} zone={place.zone}>
        <Text variant="meta" tone="quiet">
          {format.date(time.timeMs, 'full')}
        </Text>
      </TimeHeading>
      <View className="-mx-3">
        <TimeSlider place={place} timeMs={time.timeMs} onChange={time.setTime} />
      </View>
    </Card>
  );

  return (
    <Screen header={header} footer={footer}>
      {panorama && <TerrainNotice terrain={terrain} hasGround={panorama.hasTerrain} />}
      {panorama ? (
        <HorizonCharts key={positionKey(place)} place={place} panorama={panorama} time={time} />
      ) : (
        <HorizonSkeleton terrain={terrain} />
      )}
      <DateStepper timeMs={time.timeMs} zone={place.zone} onChange={time.setTime} />
      {panorama?.hasTerrain && <BuildingsNotice buildings={buildings} />}
      {panorama?.rooflines.some(({ heightIsGuess }) => heightIsGuess) && (
        <Notice glyph={Building2} accent="earth" text={t('notice.guessedHeights')} />
      )}
    </Screen>
  );
}
