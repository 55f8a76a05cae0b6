import { getSubjectSight } from '@fellglow/core/alignment/shot';
import { getBoxCentre } from '@fellglow/core/alignment/skyBox';
import { courseBetween } from '@fellglow/core/geo/geodesy';
import { mix } from '@fellglow/core/math/scalar';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { box, polygon, polyline, type Point } from '@/components/art/paint/shapes';
import { Chart } from '@/components/ui/Chart';
import { Text } from '@/components/ui/Text';
import { joinFacts } from '@/i18n/formatter';
import { getFrameColours, PHOTOGRAPHER_COLOUR, SUBJECT_COLOUR } from '@/theme/frameColours';
import { useTheme } from '@/theme/ThemeProvider';
import { BodyShape } from '../BodyShape';
import { GradientPath } from '../GradientPath';
import { createSightProfile, PROFILE_OVERHANG, type SightProfile } from './sightProfile';
import { useAlignmentForm } from './useAlignmentForm';
import { readBox, readEndpoints, type AlignmentFormValues } from './values';

const HEIGHT = 96;
const GROUND_Y = 80;
const SUMMIT_Y = 36;
const DISC_RADIUS = 10;
const SUN_ELEVATIONS_DEG = { sun: 0, moon: -4.5 };
const FULL_MOON = { litFraction: 1, isWaxing: true };

interface ProfileShapesProps extends Pick<AlignmentFormValues, 'body' | 'placement'> {
  profile: SightProfile;
  width: number;
}

function ProfileShapes({ profile, body, placement, width }: ProfileShapesProps) {
  const { colours, paint } = useTheme();
  const { sky, far, near, halo } = getFrameColours(body, SUN_ELEVATIONS_DEG[body]);
  const project = ([x, y]: Point): Point => [
    (width * (x + PROFILE_OVERHANG)) / (1 + 2 * PROFILE_OVERHANG),
    mix(GROUND_Y, SUMMIT_Y, y),
  ];
  const eye = project(profile.eye);
  const target = project(profile.subjectTop ?? [1, 1.25]);
  const discY = target[1] - (profile.subjectTop && placement === 'onTop' ? DISC_RADIUS : 0);
  const land = polygon([...profile.ground.map(project), [width, HEIGHT], [0, HEIGHT]]);
  return (
    <>
      <GradientPath path={box(0, 0, width, HEIGHT)} colours={sky} topY={0} bottomY={HEIGHT} />
      <BodyShape
        x={target[0]}
        y={discY}
        radius={DISC_RADIUS}
        moon={body === 'moon' ? FULL_MOON : null}
        haloColour={halo}
      />
      {profile.subjectBase && (
        <Path
          d={polyline([project(profile.subjectBase), target])}
          stroke={paint(near)}
          strokeWidth={3}
        />
      )}
      <GradientPath path={land} colours={[far, near]} topY={SUMMIT_Y} bottomY={HEIGHT} />
      <Path
        d={polyline([eye, target])}
        stroke={colours.art}
        strokeWidth={1.25}
        strokeDasharray="4 4"
      />
      {profile.subjectTop && (
        <Circle
          cx={target[0]}
          cy={target[1]}
          r={3.5}
          fill={paint(SUBJECT_COLOUR)}
          stroke={colours.art}
          strokeWidth={1.5}
        />
      )}
      <Circle
        cx={eye[0]}
        cy={eye[1]}
        r={5}
        fill={paint(PHOTOGRAPHER_COLOUR)}
        stroke={colours.art}
        strokeWidth={2}
      />
    </>
  );
}

export function SightPicture({ terrain }: { terrain: Terrain | null }) {
  const { t } = useTranslation('alignment');
  const { values, format } = useAlignmentForm();
  const isStanding = values.mode === 'standing';
  const { photographer, subject } = readEndpoints(values, format);
  const endpoints = { photographer, subject: isStanding || values.followsSubject ? subject : null };
  const centre = getBoxCentre(readBox(values, format));
  const profile = createSightProfile(isStanding ? null : terrain, endpoints, centre.azimuthDeg);

  function describeSight(): string {
    if (isStanding) return t('form.standingPicture');
    const course = endpoints.subject && courseBetween(photographer, endpoints.subject);
    const sight = course ? getSubjectSight(endpoints) : centre;
    return joinFacts(
      course && format.distance(course.distanceM / 1000),
      course ? format.azimuth(course.azimuthDeg, 1) : format.bearing(centre.azimuthDeg),
      sight && t('form.up', { angle: format.degrees(sight.elevationDeg, 1) }),
    );
  }

  const description = describeSight();
  return (
    <View>
      <Chart summary={t('form.sightSummary', { description })} height={HEIGHT}>
        {({ width }) => (
          <ProfileShapes
            profile={profile}
            body={values.body}
            placement={values.placement}
            width={width}
          />
        )}
      </Chart>
      <Text
        aria-hidden
        variant="label"
        mono={!isStanding}
        tone="art"
        maxFontSizeMultiplier={1.1}
        className="absolute left-3.5 right-16 top-2.5"
      >
        {description}
      </Text>
    </View>
  );
}
