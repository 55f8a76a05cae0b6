import { LINE_POINT_COUNT, type StandingLine } from '@fellglow/core/alignment/standingLine';
import { View } from 'react-native';

const SEGMENT_CLASSES = {
  clear: 'h-full bg-green-fill',
  unknown: 'h-full bg-amber-fill',
  subjectHidden: 'h-0.5 bg-red-fill',
  bodyHidden: 'h-0.5 bg-red-fill',
};

/** Fills its parent with a line's stretches by distance: thick if the view is clear, thin if hidden. */
export function VisibilityBar({
  line,
  maxDistanceM,
}: {
  line: StandingLine;
  maxDistanceM: number;
}) {
  return (
    <View className="h-full justify-center">
      {line.segments.map(({ points }) => (
        <View
          key={points[0].distanceM}
          className={`absolute ${SEGMENT_CLASSES[points[0].visibility]}`}
          style={{
            left: `${100 * (points[0].distanceM / maxDistanceM - 0.5 / LINE_POINT_COUNT)}%`,
            width: `${(100 * points.length) / LINE_POINT_COUNT}%`,
          }}
        />
      ))}
    </View>
  );
}
