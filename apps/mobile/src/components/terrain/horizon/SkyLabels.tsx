import { createLabelLayout } from '@fellglow/core/ar/overlay/labelLayout';
import { containsPoint, type ScreenPoint, type ScreenRect } from '@fellglow/core/ar/overlay/screen';
import type { LabelAnchor } from '@fellglow/core/ar/scene/scene';
import { G, Line } from 'react-native-svg';
import { ChartText } from '@/components/ui/Chart';

/** SVG text cannot be measured before it is drawn. These hold for both faces at size 11. */
const CHARACTER_WIDTH = 6.6;
export const LABEL_HEIGHT = 13;
const BASELINE_OFFSET = 10.5;

export interface SkyLabel extends Omit<LabelAnchor, 'vector'> {
  text: string;
  point: ScreenPoint;
  mono?: boolean;
  fontSize?: number;
  colour?: string;
  /** Draws a line from `point` up to the label. */
  hasLeader?: boolean;
}

interface SkyLabelsProps {
  /** In order of priority: one that would overlap an earlier one is omitted. */
  labels: SkyLabel[];
  bounds: ScreenRect;
  reservedRects: ScreenRect[];
  colour: string;
  haloColour: string;
}

export function estimateLabelWidth(text: string): number {
  return (text.length + 0.5) * CHARACTER_WIDTH;
}

export function SkyLabels({ labels, bounds, reservedRects, colour, haloColour }: SkyLabelsProps) {
  const sizes = Object.fromEntries(
    labels.map(({ id, text }) => [id, { width: estimateLabelWidth(text), height: LABEL_HEIGHT }]),
  );
  const layout = createLabelLayout(bounds, sizes, 0);
  reservedRects.forEach(layout.reserveRect);
  for (const label of labels) {
    if (containsPoint(bounds, label.point)) layout.addBesidePoint(label, label.point);
  }

  return labels.map(
    ({ id, text, point, mono, fontSize = 11, hasLeader, colour: fill = colour }) => {
      const corner = layout.positions[id];
      if (!corner) return null;
      const textProps = {
        x: corner.x + sizes[id].width / 2,
        y: corner.y + BASELINE_OFFSET,
        mono,
        fontSize,
        weight: 'semibold',
        textAnchor: 'middle',
      } as const;
      return (
        <G key={id}>
          {hasLeader && (
            <Line
              x1={point.x}
              x2={point.x}
              y1={point.y - 3}
              y2={corner.y + LABEL_HEIGHT + 1}
              stroke={fill}
            />
          )}
          <ChartText
            {...textProps}
            stroke={haloColour}
            strokeWidth={3}
            strokeLinejoin="round"
            opacity={0.6}
          >
            {text}
          </ChartText>
          <ChartText {...textProps} fill={fill}>
            {text}
          </ChartText>
        </G>
      );
    },
  );
}
