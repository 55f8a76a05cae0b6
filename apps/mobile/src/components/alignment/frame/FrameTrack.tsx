import type { Projection } from '@fellglow/core/camera/projection';
import type { Track } from '@fellglow/core/sky/track';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { listTimes } from '@fellglow/core/weather/series';
import { Circle, G, Path } from 'react-native-svg';
import { polyline } from '@/components/art/paint/shapes';
import { ChartText } from '@/components/ui/Chart';
import type { Formatter } from '@/i18n/formatter';
import { useTheme } from '@/theme/ThemeProvider';
import { projectPoints } from './projectPoints';
import type { Ridge } from './useFrameSkyline';

const TICK_STEPS_MIN = [2, 5, 10, 15, 30, 60];
const MAX_TICK_STEP_MIN = 120;
const SKY_DEG_PER_MIN = 0.25;
const MIN_TICK_SPACING = 44;
/** On each side of the disc: enough to cross the frame's diagonal. */
const TICK_COUNT = 9;
const MAX_HALF_DURATION_MS = 360 * MINUTE_MS;
const LABEL_WIDTH = 46;
const LABEL_HEIGHT = 7;
const CAPTION_HEIGHT = 44;

interface FrameTrackProps {
  track: Track;
  timeMs: number;
  projection: Projection;
  disc: { x: number; y: number; radius: number };
  skyline: Ridge[];
  format: Formatter;
}

/** The disc's path through the frame, with ticks at round clock times. */
export function FrameTrack({ track, timeMs, projection, disc, skyline, format }: FrameTrackProps) {
  const { art } = useTheme().colours;
  const { width, height, unitsPerDeg } = projection;
  const stepMin = TICK_STEPS_MIN.find(
    (minutes) => minutes * SKY_DEG_PER_MIN * unitsPerDeg >= MIN_TICK_SPACING,
  );
  const stepMs = (stepMin ?? MAX_TICK_STEP_MIN) * MINUTE_MS;
  const halfDurationMs = Math.min(TICK_COUNT * stepMs, MAX_HALF_DURATION_MS);
  const listSampleTimes = (intervalMs: number) =>
    listTimes(timeMs - halfDurationMs, timeMs + halfDurationMs, intervalMs);

  const path = projectPoints(
    projection,
    listSampleTimes(stepMs / 4).map((sampleMs) => track.at(sampleMs)),
  );
  const ticks = listSampleTimes(stepMs).flatMap((tickMs) => {
    const point = projection.project(track.at(tickMs));
    return point ? { ...point, tickMs } : [];
  });
  const crestPoints = skyline.flatMap(({ crest }) => projectPoints(projection, crest));

  function hasRoomForLabel(x: number, y: number): boolean {
    const isInFrame =
      x > 0 && x < width - LABEL_WIDTH && y > CAPTION_HEIGHT && y < height - CAPTION_HEIGHT;
    const overlapsDisc =
      Math.abs(y - disc.y) < disc.radius + LABEL_HEIGHT &&
      Math.abs(x - disc.x) < disc.radius + LABEL_WIDTH;
    const overlapsLand = crestPoints.some(
      ([crestX, crestY]) => crestX > x && crestX < x + LABEL_WIDTH && crestY < y + LABEL_HEIGHT,
    );
    return isInFrame && !overlapsDisc && !overlapsLand;
  }

  return (
    <>
      <Path d={polyline(path)} fill="none" stroke={art} strokeOpacity={0.5} strokeDasharray="3 5" />
      {ticks.map(({ x, y, tickMs }) => (
        <G key={tickMs} opacity={0.85}>
          <Circle cx={x} cy={y} r={2} fill={art} />
          {hasRoomForLabel(x, y) && (
            <ChartText x={x + 9} y={y + 4} tone="art" mono>
              {format.time(tickMs)}
            </ChartText>
          )}
        </G>
      ))}
    </>
  );
}
