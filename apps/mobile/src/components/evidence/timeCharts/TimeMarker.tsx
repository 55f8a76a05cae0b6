import { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';

/** Marks a curve at the suggested time, with a stem down to `bottomY`. */
export function TimeMarker({ x, y, bottomY }: { x: number; y: number; bottomY: number }) {
  const { art } = useTheme().colours;
  return (
    <>
      <Path d={`M${x} ${y}V${bottomY}`} stroke={art} strokeOpacity={0.7} strokeDasharray="2 3" />
      <Circle cx={x} cy={y} r={8} fill={art} fillOpacity={0.22} />
      <Circle cx={x} cy={y} r={4} fill={art} />
    </>
  );
}
