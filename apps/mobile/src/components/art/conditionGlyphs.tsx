import type { ConditionId } from '@fellglow/core/conditions/ids';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Svg, { Path } from 'react-native-svg';
import type { Glyph } from '@/components/ui/Icon';

/** An icon that Lucide lacks, on its grid and with its line ends. */
function drawn(path: string): Glyph {
  return function DrawnGlyph({ size = 24, color, strokeWidth = 2 }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const CONDITION_GLYPHS: Record<ConditionId, Glyph> = {
  colourfulDawn: Sunrise,
  afterglow: Sunset,
  goldenLight: Sun,
  alpenglow: drawn('M3 21l9-12 9 12zM12 2v3M4.5 6l2 2M19.5 6l-2 2M8.5 14.5l3.5 2 3.5-2'),
  cloudInversion: drawn('M6 13l5-9 3 5 1.5-2 3 6M2 17q2.5-2.5 5 0t5 0 5 0 5 0M6 21h12'),
  groundFog: CloudFog,
  steamFog: drawn(
    'M7 3q-2 2.5 0 5t0 5M12 3q-2 2.5 0 5t0 5M17 3q-2 2.5 0 5t0 5M2 19q2.5-2.5 5 0t5 0 5 0 5 0',
  ),
  reflectingWater: drawn('M5 12l5-8 3.5 5L16 7l3 5M2 12h20M6 16h12M9 20h5'),
  hoarfrost: Snowflake,
  freshSnow: CloudSnow,
  lenticularClouds: drawn('M2 10q10-6 20 0-10 4-20 0zM8 4q4-2 8 0M4 21l5-5 3 3 3-2 5 4'),
  brockenSpectre: drawn(
    'M4.2 18a9.5 9.5 0 1 1 15.6 0M7.3 15a5.5 5.5 0 1 1 9.4 0M12 11.2a1 1 0 1 0 .01 0M9.5 22l2.5-6 2.5 6',
  ),
  rainbow: Rainbow,
  bigSurf: Waves,
  milkyWay: drawn(
    'M4 21C5 13 10 6 18 3M10 21c1-5 5-10 11-12M5 3v4M3 5h4M19 16v4M17 18h4M12 13h.01M16 8.5h.01',
  ),
  aurora: drawn('M3 16q4.5-4 9-1t9-2M4 11V7M8 10V3M12 11V6M16 12V4M20 10V6M3 21h18'),
};
