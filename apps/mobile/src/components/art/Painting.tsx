import type { ReactElement } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { useSvgId } from '@/components/ui/Chart';
import { useTheme, type Theme } from '@/theme/ThemeProvider';
import { RADIAL_RADIUS, type Gradient, type Mark } from './paint/marks';

/** A gradient, or the path of a clip. */
type Definition = Gradient | string;

function definitionsOf(mark: Mark): Definition[] {
  if ('path' in mark) return typeof mark.ink === 'string' ? [] : [mark.ink];
  return [...(mark.clip ? [mark.clip] : []), ...mark.marks.flatMap(definitionsOf)];
}

function define(definition: Definition, id: string, paint: Theme['paint']): ReactElement {
  if (typeof definition === 'string') {
    return (
      <ClipPath key={id} id={id}>
        <Path d={definition} />
      </ClipPath>
    );
  }
  const stops = definition.stops.map(([offset, colour, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={paint(colour)} stopOpacity={opacity} />
  ));
  const shared = { id, gradientUnits: 'userSpaceOnUse', children: stops } as const;
  return definition.kind === 'radial' ? (
    <RadialGradient key={id} cx={0} cy={0} r={RADIAL_RADIUS} {...shared} />
  ) : (
    <LinearGradient key={id} x1={0} x2={0} y1={definition.top} y2={definition.bottom} {...shared} />
  );
}

/** Draws marks inside an `Svg`, in the theme's light. */
export function Painting({ marks }: { marks: Mark[] }) {
  const { paint } = useTheme();
  const prefix = useSvgId();
  const definitions = [...new Set(marks.flatMap(definitionsOf))];
  const idOf = (definition: Definition) => `${prefix}d${definitions.indexOf(definition)}`;

  function draw(mark: Mark, key: number): ReactElement {
    if ('marks' in mark) {
      return (
        <G key={key} transform={mark.transform} clipPath={mark.clip && `url(#${idOf(mark.clip)})`}>
          {mark.marks.map(draw)}
        </G>
      );
    }
    const { path, ink, opacity, strokeWidth, transform } = mark;
    const colour = typeof ink === 'string' ? paint(ink) : `url(#${idOf(ink)})`;
    // Fill and stroke opacity need no off-screen layer, as a shape's own opacity can.
    const style = strokeWidth
      ? { fill: 'none', stroke: colour, strokeOpacity: opacity, strokeWidth }
      : { fill: colour, fillOpacity: opacity };
    return <Path key={key} d={path} transform={transform} strokeLinecap="round" {...style} />;
  }

  return (
    <>
      <Defs>{definitions.map((definition) => define(definition, idOf(definition), paint))}</Defs>
      {marks.map(draw)}
    </>
  );
}
