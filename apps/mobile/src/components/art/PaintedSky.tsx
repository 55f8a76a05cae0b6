import type { Relief } from '@fellglow/core/terrain/surroundings';
import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useSize, type Size } from '@/hooks/useSize';
import { SCENE_PALETTES, type Scene } from '@/theme/scenePalettes';
import { useTheme } from '@/theme/ThemeProvider';
import { paintScene } from './paint/paintScene';
import { Painting } from './Painting';

const NARROWEST_WITH_CAPTION = 200;
const CAPTION_SHARE = 0.27;

interface SkyProps {
  scene: Scene;
  /** The place's terrain. Until it is known, the range is made up from the seed. */
  relief?: Relief | null;
  /** Where the picture looks. Without one, at the highest part of the skyline. */
  azimuthDeg?: number | null;
  /** Places the clouds, stars and trees. */
  seed?: string;
  /** How much of the foot is kept dark for text: about a quarter, or none on a thumbnail. */
  captionHeight?: number;
}

const Picture = memo(function Picture({
  scene,
  width,
  height,
  relief = null,
  azimuthDeg = null,
  seed = 'fellglow',
  captionHeight = width < NARROWEST_WITH_CAPTION ? 0 : height * CAPTION_SHARE,
}: SkyProps & Size) {
  const marks = paintScene(scene, { width, height, captionHeight }, { relief, azimuthDeg, seed });
  return (
    <Svg width={width} height={height}>
      <Painting marks={marks} />
    </Svg>
  );
});

/** A condition's sky over a place's skyline. Without a height it lies behind all of its parent. */
export function PaintedSky({ width, height, ...sky }: SkyProps & Partial<Size>) {
  const { paint } = useTheme();
  const [measured, onLayout] = useSize();
  const size = width && height ? { width, height } : measured;
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      className={`pointer-events-none overflow-hidden ${height ? '' : 'absolute inset-0'}`}
      style={{ width, height, backgroundColor: paint(SCENE_PALETTES[sky.scene].tile[0]) }}
    >
      {size && size.height > 0 && (
        <View className="absolute">
          <Picture {...sky} width={Math.ceil(size.width)} height={Math.ceil(size.height)} />
        </View>
      )}
    </View>
  );
}
