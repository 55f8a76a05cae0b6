import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useSvgId } from '@/components/ui/Chart';
import { useTheme } from '@/theme/ThemeProvider';

interface GradientPathProps {
  path: string;
  /** Evenly spaced from `topY` to `bottomY`. */
  colours: string[];
  topY: number;
  bottomY: number;
}

export function GradientPath({ path, colours, topY, bottomY }: GradientPathProps) {
  const { paint } = useTheme();
  const id = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={topY} y2={bottomY}>
          {colours.map((colour, index) => (
            <Stop key={index} offset={index / (colours.length - 1)} stopColor={paint(colour)} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${id})`} />
    </>
  );
}
