import { brightLimbDegAt, moonPhaseAt } from '@fellglow/core/sky/moonPhase';
import { createTrack } from '@fellglow/core/sky/track';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MoonShape } from '@/components/shared/MoonDisc';
import { placeOfPlan } from '@/db/plans';
import type { Plan } from '@/db/schema/plans';
import { skyColourAt } from '@/theme/skyScale';
import { useTheme } from '@/theme/ThemeProvider';

const SIZE = 52;
const DISC = { x: 31, y: 20, radius: 9 };
const RIDGE_PATH = 'M0 44L11 35L17 39L29 30L38 38L43 35L52 41V52H0Z';
/** The zenith looks like the horizon would with the sun this much lower. */
const ZENITH_OFFSET_DEG = 5;
const NIGHT_SUN_ELEVATION_DEG = -18;

/** The sky's colour at the plan's time, with the sun or the moon in its phase. */
export function PlanThumbnail({ plan }: { plan: Plan }) {
  const { colours, paint } = useTheme();
  const place = placeOfPlan(plan);
  const sunElevationDeg = createTrack('sun', place).at(plan.dateTime).airlessDeg;
  const getSkyColour = (elevationDeg: number) => paint(skyColourAt(elevationDeg));
  return (
    <View aria-hidden className="overflow-hidden rounded-[10px]">
      <LinearGradient
        colors={[getSkyColour(sunElevationDeg - ZENITH_OFFSET_DEG), getSkyColour(sunElevationDeg)]}
      >
        <Svg width={SIZE} height={SIZE}>
          {plan.body === 'sun' && (
            <Circle cx={DISC.x} cy={DISC.y} r={DISC.radius} fill={colours.art} />
          )}
          {plan.body === 'moon' && (
            <MoonShape
              {...DISC}
              {...moonPhaseAt(plan.dateTime)}
              brightLimbDeg={brightLimbDegAt(plan.dateTime, place)}
            />
          )}
          <Path d={RIDGE_PATH} fill={getSkyColour(NIGHT_SUN_ELEVATION_DEG)} />
        </Svg>
      </LinearGradient>
    </View>
  );
}
