import type { Shot } from '@fellglow/core/alignment/shot';
import type { ScreenRect, ScreenSize } from '@fellglow/core/ar/overlay/screen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { box } from '@/components/art/paint/shapes';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { useTheme } from '@/theme/ThemeProvider';

const THIRD_MARK_LENGTH = 7;

function createThirdMarks({ x, y, width, height }: ScreenRect): string {
  const length = THIRD_MARK_LENGTH;
  const marks = [1 / 3, 2 / 3].flatMap((fraction) => [
    `M${x + width * fraction} ${y}v${length}m0 ${height - 2 * length}v${length}`,
    `M${x} ${y + height * fraction}h${length}m${width - 2 * length} 0h${length}`,
  ]);
  return marks.join('');
}

interface LensFrameProps {
  shot: Shot;
  frame: ScreenRect;
  canvasSize: ScreenSize;
}

/** Outlines what the sensor records, and dims the rest of the view. */
export function LensFrame({ shot: { aim, camera }, frame, canvasSize }: LensFrameProps) {
  const { t } = useTranslation('terrain');
  const { colours } = useTheme();
  const format = useFormat();
  const outline = box(frame.x, frame.y, frame.width, frame.height);
  const surround = box(0, 0, canvasSize.width, canvasSize.height) + outline;
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg {...canvasSize}>
        <Path d={surround} fill={colours.glass} fillRule="evenodd" opacity={0.55} />
        <Path
          d={outline + createThirdMarks(frame)}
          fill="none"
          stroke={colours.art}
          opacity={0.85}
        />
      </Svg>
      <View
        className="absolute flex-row flex-wrap content-end justify-between gap-1 p-2"
        style={{ left: frame.x, top: frame.y, width: frame.width, height: frame.height }}
      >
        {[
          format.focalLength(camera.focalMm),
          joinFacts(
            format.azimuth(aim.azimuthDeg, 1),
            t('hub.elevation', { angle: format.degrees(aim.elevationDeg, 1) }),
          ),
        ].map((text, index) => (
          <View key={index} className="rounded-full bg-glass px-2 py-px">
            <Text variant="caption" weight="medium" tone="art" mono>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
