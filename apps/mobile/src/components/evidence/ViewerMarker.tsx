import { Circle } from 'react-native-svg';
import { VIEWER_COLOUR } from '@/theme/evidenceColours';
import { useTheme } from '@/theme/ThemeProvider';

export function ViewerMarker({ x, y }: { x: number; y: number }) {
  const { paint, colours } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={5.5}
      fill={paint(VIEWER_COLOUR)}
      stroke={colours.art}
      strokeWidth={2}
    />
  );
}
