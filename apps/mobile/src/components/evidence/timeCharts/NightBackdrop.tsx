import { seededRandom } from '@fellglow/core/math/random';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { merged, speck } from '@/components/art/paint/shapes';
import { ChartText, useSvgId } from '@/components/ui/Chart';
import { mixColours } from '@/theme/colour';
import { NIGHT_COLOURS } from '@/theme/evidenceColours';
import { useTheme } from '@/theme/ThemeProvider';
import type { Plot } from './TimeChart';

const STAR_CLASSES = [
  { count: 130, strokeWidth: 0.8, strokeOpacity: 0.5 },
  { count: 22, strokeWidth: 1.5, strokeOpacity: 0.85 },
];

interface NightBackdropProps {
  plot: Plot;
  height: number;
  /** `darkness` runs from 0 in twilight to 1 in full night. */
  samples: { timeMs: number; darkness: number }[];
  gridLines: { y: number; label: string }[];
}

/** The sky from dusk to dawn, with stars where it is dark, and the value axis. */
export function NightBackdrop({ plot, height, samples, gridLines }: NightBackdropProps) {
  const { paint, colours } = useTheme();
  const gradientId = useSvgId();
  const { width, leftX, getX } = plot;
  const random = seededRandom('night');
  const sampleWidth = (plot.rightX - leftX) / samples.length;
  const { duskSky, twilightSky, darkSky } = NIGHT_COLOURS;
  const stops = [
    { offset: 0, colour: duskSky },
    ...samples.map(({ timeMs, darkness }) => ({
      offset: getX(timeMs) / width,
      colour: mixColours(twilightSky, darkSky, darkness),
    })),
    { offset: 1, colour: duskSky },
  ];

  function createStar(): string {
    const { timeMs, darkness } = samples[Math.floor(random() * samples.length)];
    if (random() >= darkness) return '';
    return speck(getX(timeMs) + random() * sampleWidth, random() * height);
  }

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          {stops.map(({ offset, colour }) => (
            <Stop key={offset} offset={offset} stopColor={paint(colour)} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {STAR_CLASSES.map(({ count, ...stroke }) => (
        <Path
          key={count}
          d={merged(count, createStar)}
          stroke={colours.art}
          strokeLinecap="round"
          {...stroke}
        />
      ))}
      <Path
        d={gridLines.map(({ y }) => `M${leftX} ${y}H${width}`).join('')}
        stroke={colours.art}
        strokeOpacity={0.1}
      />
      {gridLines.map(({ y, label }) => (
        <ChartText key={label} mono tone="art" fillOpacity={0.85} x={12} y={y + 4}>
          {label}
        </ChartText>
      ))}
    </>
  );
}
