import type { SearchSky } from '@fellglow/core/alignment/passes';
import type { Shot } from '@fellglow/core/alignment/shot';
import { fieldOfView, frameSizeMm } from '@fellglow/core/camera/lens';
import { createProjection } from '@fellglow/core/camera/projection';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { RefreshLine } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSize } from '@/hooks/useSize';
import type { LiveTerrain } from '@/hooks/useTerrain';
import { FrameScene } from './FrameScene';
import { useFrameSkyline } from './useFrameSkyline';

interface TrueScaleFrameProps {
  shot: Shot;
  sky: SearchSky;
  liveTerrain: LiveTerrain;
}

/** What the camera of `shot` records: disc, track, subject and skyline at their true angular sizes. */
export function TrueScaleFrame({ shot, sky, liveTerrain }: TrueScaleFrameProps) {
  const { t } = useTranslation('alignment');
  const format = useFormat(shot.photographer.zone);
  const [size, onLayout] = useSize();
  const ridges = useFrameSkyline(shot, liveTerrain);
  const { camera, aim, timeMs } = shot;
  const { widthMm, heightMm } = frameSizeMm(camera);
  const { widthDeg } = fieldOfView(camera);
  const projection = size && createProjection(camera, aim, size.width);
  const summary = t('frame.summary', {
    focalLength: format.focalLength(camera.focalMm),
    date: format.date(timeMs, 'full'),
    time: format.time(timeMs),
    percent: format.percent((100 * sky.track.at(timeMs).diameterDeg) / widthDeg),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      className="self-center overflow-hidden rounded-xl bg-well"
      style={{
        width: camera.orientation === 'portrait' ? '80%' : '100%',
        aspectRatio: widthMm / heightMm,
      }}
    >
      {projection && (
        <View className="absolute inset-0">
          <Svg width={projection.width} height={projection.height}>
            <FrameScene {...{ shot, sky, ridges, projection, format }} />
          </Svg>
        </View>
      )}
      <View className="absolute inset-x-5 top-4 flex-row justify-between gap-3">
        <Text variant="label" mono tone="art">
          {format.focalLength(camera.focalMm)}
        </Text>
        <Text variant="caption" weight="semibold" tone="art" className="shrink text-right">
          {t('frame.scale', { width: format.degrees(widthDeg, widthDeg < 10 ? 1 : 0) })}
        </Text>
      </View>
      <View className="absolute inset-x-5 bottom-4 flex-row items-end justify-between gap-3">
        <Text variant="headline" tone="art" className="shrink">
          {format.date(timeMs, 'full')}
        </Text>
        <Text variant="title" mono tone="art">
          {format.time(timeMs)}
        </Text>
      </View>
      {liveTerrain.isLoading && <RefreshLine />}
    </View>
  );
}
