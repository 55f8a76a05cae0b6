import type { CloudTop } from '@fellglow/core/conditions/evidence/evidence';
import { seededRandom } from '@fellglow/core/math/random';
import { mix } from '@fellglow/core/math/scalar';
import { vertical, type Mark } from '@/components/art/paint/marks';
import { cragNoise } from '@/components/art/paint/noise';
import { box, merged, polyline, series, type Point } from '@/components/art/paint/shapes';
import type { CLOUD_TOP_COLOURS } from '@/theme/evidenceColours';
import { SCENE_HEIGHT, type Layout } from './layout';

type Colours = (typeof CLOUD_TOP_COLOURS)[keyof typeof CLOUD_TOP_COLOURS];

const MIN_BILLOW_WIDTH = 18;
const CONTOUR_SPACING = 17;

/** A schematic hill that peaks at the spot: only its height and the valley floor's are real. */
function traceHill({ width, spotX, spotY, floorY }: Layout): Point[] {
  const getTexture = cragNoise(seededRandom('cloudTop'), 22, 2);
  return series(width / 2, (share): Point => {
    const x = share * width;
    const offset = Math.abs(x - spotX) / (x < spotX ? 50 : 74);
    const summit = Math.exp(-(offset ** 1.3));
    const farSlope = 0.16 * Math.exp(-((x / 36) ** 2));
    const texture = 0.16 * summit * (1 - summit) * getTexture(share);
    return [x, mix(floorY, spotY, summit + farSlope + texture)];
  });
}

function traceCloud(width: number, topY: number, seed: string): string {
  const random = seededRandom(seed);
  const billows = merged(width / MIN_BILLOW_WIDTH + 1, () => {
    const span = Math.round(MIN_BILLOW_WIDTH * (1 + random()));
    return `q${span / 2} ${-Math.round(span * 0.36)} ${span} 0`;
  });
  return `M-8 ${topY + 3}${billows}V${SCENE_HEIGHT}H-8z`;
}

export function paintCloudTop(range: CloudTop | null, layout: Layout, colours: Colours): Mark[] {
  const { width, getY, spotY } = layout;
  const [zenith, middle, horizon] = colours.sky;
  const cloudY = range ? getY(range.topM) : layout.floorY;
  const sky = {
    path: box(0, 0, width, SCENE_HEIGHT),
    ink: vertical(0, cloudY, [0, zenith], [0.62, middle], [1, horizon]),
  };

  const hill = traceHill(layout);
  const contours = merged((SCENE_HEIGHT - spotY) / CONTOUR_SPACING, (share) =>
    polyline(hill.map(([x, y]) => [x, mix(y, SCENE_HEIGHT, mix(0.13, 0.92, share))])),
  );
  const ground = [
    {
      path: `${polyline(hill)}V${SCENE_HEIGHT}H0z`,
      ink: vertical(spotY, SCENE_HEIGHT, [0, colours.summit], [0.75, colours.ground]),
    },
    { path: contours, ink: colours.cloudTop, opacity: 0.09, strokeWidth: 1 },
  ];
  if (!range) return [sky, ...ground];

  const banks = [0, 24].map((depth) => ({
    path: traceCloud(width, cloudY + depth, `bank ${depth}`),
    ink: vertical(
      cloudY + depth,
      cloudY + depth + 52,
      [0, colours.cloudTop],
      [1, colours.cloudShade],
    ),
  }));
  const foregroundMist = {
    path: banks[0].path,
    ink: vertical(cloudY, layout.floorY, [0, colours.cloudTop, 0.3], [1, colours.cloudShade, 0]),
  };
  return [sky, ...banks, ...ground, foregroundMist];
}
