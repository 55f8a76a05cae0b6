import { azimuthGapDeg } from '@fellglow/core/math/angles';
import { clamp } from '@fellglow/core/math/scalar';
import { profileAt } from '@fellglow/core/terrain/profile';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Chart } from '@/components/ui/Chart';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSize } from '@/hooks/useSize';
import { joinFacts } from '@/i18n/formatter';
import { StripPicture } from './StripPicture';
import type { Heading } from './useHeading';
import type { HorizonScene } from './useHorizonScene';

export const DEFAULT_FIELD_DEG = 60;
/** The skyline has one ray every 0.25°, so a narrower view would show no more detail. */
const MIN_FIELD_DEG = 12;
const MAX_FIELD_DEG = 150;
const ZOOM_STEP = 1.6;
const STRIP_HEIGHT = 156;

interface SkylineStripProps {
  scene: HorizonScene;
  heading: Heading;
  fieldDeg: number;
  setFieldDeg: Dispatch<SetStateAction<number>>;
}

/** The skyline toward the heading. Drag to pan and pinch to zoom. */
export function SkylineStrip({ scene, heading, fieldDeg, setFieldDeg }: SkylineStripProps) {
  const { t } = useTranslation('terrain');
  const format = useFormat();
  const [size, onLayout] = useSize();
  const { sharedDeg, azimuthDeg: headingDeg } = heading;
  const { horizonDeg, hasTerrain, peaks } = scene.panorama;

  function zoomBy(scale: number) {
    setFieldDeg((currentDeg) => clamp(currentDeg / scale, MIN_FIELD_DEG, MAX_FIELD_DEG));
  }

  const degPerPoint = size ? fieldDeg / size.width : 0;
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .activeOffsetX([-6, 6])
      .averageTouches(true)
      .onChange(({ changeX }) => sharedDeg.set(sharedDeg.get() - changeX * degPerPoint)),
    Gesture.Pinch().onChange(({ scaleChange }) => scheduleOnRN(zoomBy, scaleChange)),
  );

  const bearing = format.bearing(headingDeg);
  const facts = joinFacts(
    hasTerrain
      ? t('strip.skyline', { angle: format.degrees(profileAt(horizonDeg, headingDeg), 1) })
      : t('levelHorizon'),
    t('strip.field', { angle: format.degrees(fieldDeg) }),
  );
  const peakNames = peaks
    .filter(({ azimuthDeg }) => azimuthGapDeg(azimuthDeg, headingDeg) < fieldDeg / 2)
    .map(({ name }) => name);

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={onLayout}>
          <Chart
            summary={joinFacts(t('strip.summary', { bearing }), facts, ...peakNames)}
            height={STRIP_HEIGHT}
          >
            {(chartSize) => (
              <StripPicture scene={scene} view={{ headingDeg, fieldDeg }} size={chartSize} />
            )}
          </Chart>
        </View>
      </GestureDetector>
      <View className="flex-row items-center border-b border-outline pl-3.5 pr-1">
        <Text weight="semibold" mono testID="strip-bearing">
          {bearing}
        </Text>
        <Text variant="meta" tone="quiet" className="flex-1 pl-2.5">
          {facts}
        </Text>
        <IconButton
          kind="plain"
          glyph={ZoomOut}
          label={t('strip.zoomOut')}
          disabled={fieldDeg >= MAX_FIELD_DEG}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          kind="plain"
          glyph={ZoomIn}
          label={t('strip.zoomIn')}
          disabled={fieldDeg <= MIN_FIELD_DEG}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
