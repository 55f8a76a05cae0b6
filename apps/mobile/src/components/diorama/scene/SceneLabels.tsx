import { createLabelLayout, type LabelSizes } from '@fellglow/core/ar/overlay/labelLayout';
import {
  containsPoint,
  createCentredRect,
  type ScreenRect,
} from '@fellglow/core/ar/overlay/screen';
import type { LabelSide } from '@fellglow/core/ar/scene/scene';
import type { Anchor } from '@fellglow/core/diorama/picture';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/i18n/formatter';
import { DiscOutline, getPositionStyle, Label, Pin, PIN_DIAMETERS } from './SceneMarks';

const MAX_PEAK_COUNT = 3;
const PLACEMENTS: Record<Anchor['kind'], { sides: LabelSide[]; gapPx: number }> = {
  body: { sides: ['above', 'right', 'left', 'below'], gapPx: 14 },
  hiddenBody: { sides: ['below', 'right', 'left'], gapPx: 8 },
  photographer: { sides: ['below', 'above', 'left', 'right'], gapPx: 12 },
  subject: { sides: ['left', 'right', 'above', 'below'], gapPx: 10 },
  peak: { sides: ['above'], gapPx: 5 },
  compass: { sides: ['below'], gapPx: 5 },
  time: { sides: ['above', 'right', 'left'], gapPx: 4 },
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
  const { t } = useTranslation(['alignment', 'diorama']);
  const format = useFormat(zone);
  const [sizes, setSizes] = useState<LabelSizes>({});
  const selectedAnchors = selectAnchors(anchors, area.bounds);
  const positions = layOutLabels(selectedAnchors, sizes, area);

  function getText(anchor: Anchor): string {
    if ('name' in anchor)
      return (
        anchor.name ??
        t(`diorama:unnamed.${anchor.kind === 'photographer' ? 'photographer' : 'subject'}`)
      );
    if (anchor.kind === 'hiddenBody') return t(`diorama:hidden.${anchor.id}`);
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
            {anchor.kind === 'hiddenBody' && (
              <DiscOutline point={anchor.screenPoint} radiusPx={anchor.radiusPx} />
            )}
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
