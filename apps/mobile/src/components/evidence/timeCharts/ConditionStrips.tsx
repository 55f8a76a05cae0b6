import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ChartText, useSvgId } from '@/components/ui/Chart';
import { NIGHT_COLOURS, TIME_CHART_COLOURS } from '@/theme/evidenceColours';
import { useTheme } from '@/theme/ThemeProvider';
import type { Plot } from './TimeChart';

const ROW_HEIGHT = 18;
const BAR_HEIGHT = 7;
const PADDING = 5;

export interface Strip {
  label: string;
  /** How far the requirement is met at each time, 0 to 1. Null is unknown, and is left blank. */
  shares: (number | null)[];
}

export const getStripsHeight = (strips: Strip[]) => strips.length * ROW_HEIGHT + 2 * PADDING;

interface ConditionStripsProps {
  plot: Plot;
  topY: number;
  timesMs: number[];
  strips: Strip[];
}

/** One bar for each requirement, lit while it is met. */
export function ConditionStrips({ plot, topY, timesMs, strips }: ConditionStripsProps) {
  const { paint, colours } = useTheme();
  const idPrefix = useSvgId();
  const { width, leftX, rightX, getX } = plot;
  const bar = {
    x: leftX,
    y: (ROW_HEIGHT - BAR_HEIGHT) / 2,
    width: rightX - leftX,
    height: BAR_HEIGHT,
    rx: BAR_HEIGHT / 2,
  };
  return (
    <>
      <Rect
        y={topY}
        width={width}
        height={getStripsHeight(strips)}
        fill={paint(NIGHT_COLOURS.ground)}
      />
      {strips.map(({ label, shares }, row) => (
        <G key={label} transform={`translate(0 ${topY + PADDING + row * ROW_HEIGHT})`}>
          <Defs>
            <LinearGradient id={`${idPrefix}r${row}`}>
              {timesMs.map((timeMs, index) => (
                <Stop
                  key={timeMs}
                  offset={(getX(timeMs) - leftX) / bar.width}
                  stopColor={paint(TIME_CHART_COLOURS.favourable)}
                  stopOpacity={shares[index] ?? 0}
                />
              ))}
            </LinearGradient>
          </Defs>
          <ChartText tone="art" x={12} y={ROW_HEIGHT / 2 + 4}>
            {label}
          </ChartText>
          <Rect {...bar} fill={colours.art} fillOpacity={0.12} />
          <Rect {...bar} fill={`url(#${idPrefix}r${row})`} />
        </G>
      ))}
    </>
  );
}
