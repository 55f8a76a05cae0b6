import { LINE_POINT_COUNT, type StandingLine } from '@fellglow/core/alignment/standingLine';
import { View } from 'react-native';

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
      {line.segments.map(({ isHidden, points }) => (
        <View
          key={points[0].distanceM}
          className={`absolute ${isHidden ? 'h-0.5 bg-red-fill' : 'h-full bg-green-fill'}`}
          style={{
            left: `${100 * (points[0].distanceM / maxDistanceM - 0.5 / LINE_POINT_COUNT)}%`,
            width: `${(100 * points.length) / LINE_POINT_COUNT}%`,
          }}
        />
      ))}
    </View>
  );
}
