import type { FieldOfView } from '@fellglow/core/camera/lens';
import { memo } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useSvgId } from '@/components/ui/Chart';
import { ProjectedSprite } from './ProjectedSprite';

const TEXTURE_SIZE_PX = 64;
const GRADIENT_STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.25, opacity: 0.72 },
  { offset: 0.5, opacity: 0.33 },
  { offset: 0.75, opacity: 0.09 },
  { offset: 1, opacity: 0 },
];

interface GlowProps extends FieldOfView {
  spriteId: string;
  colour: string;
  opacity: number;
}

/** A soft ellipse on the sky. */
export const Glow = memo(function Glow({ spriteId, colour, opacity, ...angularSize }: GlowProps) {
  const gradientId = useSvgId();
  return (
    <ProjectedSprite spriteId={spriteId} sizePx={TEXTURE_SIZE_PX} angularSize={angularSize}>
      <Defs>
        <RadialGradient id={gradientId}>
          {GRADIENT_STOPS.map((stop) => (
            <Stop
              key={stop.offset}
              offset={stop.offset}
              stopColor={colour}
              stopOpacity={stop.opacity * opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={TEXTURE_SIZE_PX / 2} fill={`url(#${gradientId})`} />
    </ProjectedSprite>
  );
});
