import { createLabelLayout, type LabelSizes } from '@fellglow/core/ar/overlay/labelLayout';
import {
  containsPoint,
  createCentredRect,
  type ScreenPoint,
  type ScreenRect,
} from '@fellglow/core/ar/overlay/screen';
import type { LabelSide } from '@fellglow/core/ar/scene/scene';
import type { Anchor } from '@fellglow/core/diorama/picture';
import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { DIORAMA_MARK_COLOURS } from '@/theme/dioramaColours';
import { useTheme } from '@/theme/ThemeProvider';

const MAX_PEAK_COUNT = 3;
const PIN_DIAMETERS = { photographer: 16, subject: 10, peak: 6 };
const PLACEMENTS: Record<Anchor['kind'], { sides: LabelSide[]; gapPx: number }> = {
  body: { sides: ['above', 'right', 'left', 'below'], gapPx: 6 },
  photographer: { sides: ['below', 'above', 'left', 'right'], gapPx: 12 },
  subject: { sides: ['left', 'right', 'above', 'below'], gapPx: 10 },
  peak: { sides: ['above'], gapPx: 5 },
  compass: { sides: ['below'], gapPx: 5 },
  time: { sides: ['above'], gapPx: 4 },
};

function getMarkDiameter(anchor: Anchor): number {
  if ('radiusPx' in anchor) return 2 * anchor.radiusPx;
  return 'name' in anchor ? PIN_DIAMETERS[anchor.kind] : 0;
}

function selectAnchors(anchors: Anchor[], bounds: ScreenRect): Anchor[] {
  const onScreen = anchors.filter(({ screenPoint }) => containsPoint(bounds, screenPoint));
  const peaks = onScreen.filter(({ kind }) => kind === 'peak').slice(0, MAX_PEAK_COUNT);
  return onScreen.filter((anchor) => anchor.kind !== 'peak' || peaks.includes(anchor));
}

function layOutLabels(anchors: Anchor[], sizes: LabelSizes, { bounds, obstacles }: LabelArea) {
  const layout = createLabelLayout(bounds, sizes, 0);
  obstacles.forEach(layout.reserveRect);
  for (const anchor of anchors) {
    const width = getMarkDiameter(anchor);
    if (width === 0 || anchor.kind === 'peak') continue;
    layout.reserveRect(createCentredRect(anchor.screenPoint, { width, height: width }));
  }
  for (const anchor of anchors) {
    const { sides, gapPx } = PLACEMENTS[anchor.kind];
    const radiusPx = 'radiusPx' in anchor ? anchor.radiusPx : 0;
    layout.addBesidePoint({ id: anchor.id, sides, gapPx: gapPx + radiusPx }, anchor.screenPoint);
  }
  return layout.positions;
}

function getPositionStyle({ x, y }: ScreenPoint) {
  return { position: 'absolute', transform: [{ translateX: x }, { translateY: y }] } as const;
}

function Pin({ kind, point }: { kind: keyof typeof PIN_DIAMETERS; point: ScreenPoint }) {
  const { colours, paint } = useTheme();
  const diameter = PIN_DIAMETERS[kind];
  const appearance = {
    width: diameter,
    height: diameter,
    margin: -diameter / 2,
    borderRadius: diameter / 2,
    borderWidth: Math.max(1, diameter / 7),
    borderColor: colours.art,
    backgroundColor: paint(DIORAMA_MARK_COLOURS[kind]),
  };
  return <View style={[getPositionStyle(point), appearance]} />;
}

const Label = memo(function Label({ kind, text }: { kind: Anchor['kind']; text: string }) {
  const { colours } = useTheme();
  if (kind === 'compass' || kind === 'time') {
    const halo = { textShadowColor: colours.glass, textShadowRadius: 3 };
    return (
      <Text
        variant="caption"
        weight="medium"
        tone="art"
        mono={kind === 'time'}
        className="px-1"
        style={halo}
      >
        {text}
      </Text>
    );
  }
  const isEndpoint = kind === 'photographer' || kind === 'subject';
  return (
    <View
      className={`max-w-44 rounded-full bg-glass ${isEndpoint ? 'px-2.5 py-0.5' : 'px-2 py-px'}`}
    >
      <Text
        variant={isEndpoint ? 'meta' : 'caption'}
        weight={isEndpoint ? 'semibold' : 'medium'}
        tone="art"
        mono={kind === 'body'}
        numberOfLines={1}
      >
        {text}
      </Text>
    </View>
  );
});

interface LabelArea {
  bounds: ScreenRect;
  /** Areas inside `bounds` that no label may cover. */
  obstacles: ScreenRect[];
}

export function SceneLabels({
  anchors,
  zone,
  ...area
}: LabelArea & { anchors: Anchor[]; zone: string }) {
  const { t } = useTranslation('alignment');
  const format = useFormat(zone);
  const [sizes, setSizes] = useState<LabelSizes>({});
  const selectedAnchors = selectAnchors(anchors, area.bounds);
  const positions = layOutLabels(selectedAnchors, sizes, area);

  function getText(anchor: Anchor): string {
    if ('name' in anchor) return anchor.name;
    if (anchor.kind === 'time') return format.time(anchor.timeMs);
    if (anchor.kind === 'compass') return format.compassPoint(anchor.azimuthDeg);
    const { azimuthDeg, elevationDeg } = anchor.position;
    return joinFacts(
      format.azimuth(azimuthDeg),
      t('form.up', { angle: format.degrees(elevationDeg) }),
    );
  }

  function storeSize(id: string, { width, height }: LayoutRectangle): void {
    setSizes((previousSizes) => ({ ...previousSizes, [id]: { width, height } }));
  }

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {selectedAnchors.map((anchor) => {
        const position = positions[anchor.id];
        const hasPin = 'name' in anchor && (anchor.kind !== 'peak' || position !== undefined);
        return (
          <Fragment key={anchor.id}>
            {hasPin && <Pin kind={anchor.kind} point={anchor.screenPoint} />}
            <View
              onLayout={({ nativeEvent }) => storeSize(anchor.id, nativeEvent.layout)}
              style={[getPositionStyle(position ?? area.bounds), { opacity: position ? 1 : 0 }]}
            >
              <Label kind={anchor.kind} text={getText(anchor)} />
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}
