import type { Prediction } from '@fellglow/core/conditions/prediction';
import { clamp } from '@fellglow/core/math/scalar';
import { HOUR_MS, MINUTE_MS } from '@fellglow/core/time/durations';
import { clockMsOf } from '@fellglow/core/time/zoned';
import { listTimes } from '@fellglow/core/weather/series';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Chart, ChartText } from '@/components/ui/Chart';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/ThemeProvider';
import { createScale, type Scale } from '../scale';

const AXIS_HEIGHT = 24;
const RIGHT_INSET = 14;
const MIN_LABEL_SPACING = 46;
const TICK_STEPS_HOURS = [1, 2, 3, 4, 6, 12];
/** Every zone's offset is a multiple of it, so these steps meet each whole local hour. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

export interface TimeCardProps<Evidence> {
  evidence: Evidence;
  prediction: Prediction;
  zone: string;
}

export interface Plot {
  width: number;
  leftX: number;
  rightX: number;
  getX: Scale;
}

interface TimeChartProps extends Omit<TimeCardProps<unknown>, 'evidence'> {
  summary: string;
  timesMs: number[];
  plotHeight: number;
  leftX: number;
  children(plot: Plot): ReactNode;
}

/** A plot over `timesMs` with a time axis, the prediction's window and its suggested time. */
export function TimeChart({ prediction, zone, timesMs, plotHeight, ...props }: TimeChartProps) {
  const { colours } = useTheme();
  const format = useFormat(zone);
  const { suggestedTime, window } = prediction;
  const [startMs, endMs] = [timesMs[0], timesMs[timesMs.length - 1]];
  const labelProps = { mono: true, y: plotHeight + 17, textAnchor: 'middle' } as const;

  function listTicks({ getX, width }: Plot): number[] {
    const hourWidth = getX(startMs + HOUR_MS) - getX(startMs);
    const stepHours = TICK_STEPS_HOURS.find((step) => step * hourWidth >= MIN_LABEL_SPACING) ?? 24;
    return listTimes(startMs, endMs, OFFSET_STEP_MS).filter(
      (timeMs) =>
        clockMsOf(timeMs, zone) % (stepHours * HOUR_MS) === 0 &&
        Math.abs(getX(timeMs) - getX(suggestedTime)) >= 0.85 * MIN_LABEL_SPACING &&
        getX(timeMs) <= width - MIN_LABEL_SPACING / 2,
    );
  }

  return (
    <Chart height={plotHeight + AXIS_HEIGHT} summary={props.summary}>
      {({ width }) => {
        const [leftX, rightX] = [props.leftX, width - RIGHT_INSET];
        const scale = createScale([startMs, endMs], [leftX, rightX]);
        const getX = (timeMs: number) => clamp(scale(timeMs), leftX, rightX);
        const plot = { width, leftX, rightX, getX };
        const ticksMs = listTicks(plot);
        return (
          <>
            {props.children(plot)}
            <Rect
              x={getX(window.startMs)}
              width={getX(window.endMs) - getX(window.startMs)}
              height={plotHeight}
              fill={colours.art}
              fillOpacity={0.07}
            />
            <Path
              d={`M${getX(window.startMs)} ${plotHeight + 2}H${getX(window.endMs)}`}
              stroke={colours.green.fill}
              strokeWidth={4}
            />
            <Path
              d={ticksMs.map((timeMs) => `M${getX(timeMs)} ${plotHeight}v4`).join('')}
              stroke={colours.quiet}
            />
            {ticksMs.map((timeMs) => (
              <ChartText key={timeMs} {...labelProps} x={getX(timeMs)}>
                {format.time(timeMs)}
              </ChartText>
            ))}
            <ChartText
              {...labelProps}
              tone="green"
              weight="semibold"
              x={Math.min(getX(suggestedTime), width - MIN_LABEL_SPACING / 2)}
            >
              {format.time(suggestedTime)}
            </ChartText>
          </>
        );
      }}
    </Chart>
  );
}
