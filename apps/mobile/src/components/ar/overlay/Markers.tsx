import { MARKER_SIZE_PX } from '@fellglow/core/ar/overlay/targets';
import type { Target, TargetId } from '@fellglow/core/ar/scene/scene';
import { Circle, Path } from 'react-native-svg';
import { MoonShape, type MoonLook } from '@/components/shared/MoonDisc';
import { useOverlayColours } from './overlayContext';
import { ProjectedSprite } from './ProjectedSprite';

const RING = 'M-15 0a15 15 0 1 0 30 0a15 15 0 1 0-30 0Z';
const DIAMOND = 'M0-10L10 0L0 10L-10 0Z';
const POINTER = 'M0 0L-7-13H7Z';

const MARKER_SHAPES: Record<TargetId, { outline: string; dotRadius: number }> = {
  sun: { outline: RING, dotRadius: 10 },
  moon: { outline: RING, dotRadius: 11 },
  galacticCentre: { outline: RING, dotRadius: 3 },
  subject: { outline: DIAMOND, dotRadius: 2 },
  viewDirection: { outline: POINTER, dotRadius: 2 },
};

function Marker({ targetId, moonLook }: { targetId: TargetId; moonLook: MoonLook }) {
  const colours = useOverlayColours();
  const { outline, dotRadius } = MARKER_SHAPES[targetId];
  return (
    <ProjectedSprite spriteId={targetId} sizePx={MARKER_SIZE_PX} testID={`ar-marker-${targetId}`}>
      <Path
        d={outline}
        fill="none"
        stroke={colours.casing}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path
        d={outline}
        fill="none"
        stroke={colours[targetId]}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
      {targetId === 'moon' ? (
        <MoonShape x={0} y={0} radius={dotRadius} darkOpacity={0.85} {...moonLook} />
      ) : (
        <Circle r={dotRadius} fill={colours[targetId]} stroke={colours.casing} strokeWidth={0.75} />
      )}
    </ProjectedSprite>
  );
}

export function Markers({ targets, moonLook }: { targets: Target[]; moonLook: MoonLook }) {
  return targets.map(({ id }) => <Marker key={id} targetId={id} moonLook={moonLook} />);
}
