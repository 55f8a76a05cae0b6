import type { Curve } from '@fellglow/core/conditions/evidence/evidence';
import { Path, Rect } from 'react-native-svg';
import { ChartText } from '@/components/ui/Chart';
import { TIME_CHART_COLOURS } from '@/theme/evidenceColours';
import { useTheme } from '@/theme/ThemeProvider';
import { createScale } from '../scale';
import { getCurveDomain } from './curveDomain';
import { createAreaPath, createLinePath } from './paths';
import type { Plot } from './TimeChart';
import { TimeMarker } from './TimeMarker';

export const PANEL_HEIGHT = 88;
const TITLE_Y = 21;
const TOP_Y = 32;
const BOTTOM_Y = PANEL_HEIGHT - 4;

export interface LabelledCurve extends Curve {
  title: string;
  /** At the suggested time. */
  value: number | null;
  valueLabel: string;
  formatTick(value: number): string;
}

interface CurvePanelProps {
  curve: LabelledCurve;
  timesMs: number[];
  suggestedTime: number;
  plot: Plot;
}

export function CurvePanel({ curve, timesMs, suggestedTime, plot }: CurvePanelProps) {
  const { paint, colours } = useTheme();
  const { leftX, rightX, getX } = plot;
  const { good, value } = curve;
  const domain = getCurveDomain(curve);
  const getY = createScale(domain, [BOTTOM_Y, TOP_Y]);
  const points = curve.points.map(
    (point, index) =>
      point && {
        x: getX(timesMs[index]),
        y: getY(point.mean),
        topY: getY(point.max),
        bottomY: getY(point.min),
      },
  );
  const favourable = paint(TIME_CHART_COLOURS.favourable);
  const thresholdY = good && getY(good.value);

  return (
    <>
      <ChartText tone="art" weight="semibold" x={14} y={TITLE_Y}>
        {curve.title}
      </ChartText>
      <ChartText
        mono
        tone="art"
        weight="semibold"
        fontSize={13}
        x={rightX}
        y={TITLE_Y}
        textAnchor="end"
      >
        {curve.valueLabel}
      </ChartText>
      {domain.map((bound, index) => (
        <ChartText
          key={bound}
          mono
          tone="art"
          fillOpacity={0.75}
          x={leftX - 6}
          y={index === 0 ? BOTTOM_Y : TOP_Y + 8}
          textAnchor="end"
        >
          {curve.formatTick(bound)}
        </ChartText>
      ))}
      <Path
        d={`M${leftX} ${TOP_Y}H${rightX}M${leftX} ${BOTTOM_Y}H${rightX}`}
        stroke={colours.art}
        strokeOpacity={0.14}
      />
      {thresholdY !== null && (
        <>
          <Rect
            x={leftX}
            y={good?.side === 'above' ? TOP_Y : thresholdY}
            width={rightX - leftX}
            height={good?.side === 'above' ? thresholdY - TOP_Y : BOTTOM_Y - thresholdY}
            fill={favourable}
            fillOpacity={0.22}
          />
          <Path d={`M${leftX} ${thresholdY}H${rightX}`} stroke={favourable} strokeDasharray="4 3" />
        </>
      )}
      <Path d={createAreaPath(points)} fill={colours.art} fillOpacity={0.24} />
      <Path
        d={createLinePath(points.map((point) => point && [point.x, point.y]))}
        fill="none"
        stroke={colours.art}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {value !== null && <TimeMarker x={getX(suggestedTime)} y={getY(value)} bottomY={BOTTOM_Y} />}
    </>
  );
}
