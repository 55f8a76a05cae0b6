import { clamp } from '@fellglow/core/math/scalar';

/** Mean advance of the 11-point chart font. SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 5.8;
const LABEL_GAP = 6;

/** Centres each label on its `x` within `width`, and drops one that overlaps an earlier label. */
export function layOutLabels<Item extends { x: number; label: string }>(
  items: Item[],
  width: number,
) {
  const placed: (Item & { centreX: number; halfWidth: number })[] = [];
  for (const item of items) {
    const halfWidth = (item.label.length * CHARACTER_WIDTH) / 2;
    const centreX = clamp(item.x, halfWidth, width - halfWidth);
    const overlaps = placed.some(
      (other) => Math.abs(other.centreX - centreX) < other.halfWidth + halfWidth + LABEL_GAP,
    );
    if (!overlaps) placed.push({ ...item, centreX, halfWidth });
  }
  return placed;
}
