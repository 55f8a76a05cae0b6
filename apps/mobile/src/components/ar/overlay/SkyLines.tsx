import type { ScreenSize } from '@fellglow/core/ar/overlay/screen';
import { SKY_TARGETS } from '@fellglow/core/ar/scene/scene';
import { memo } from 'react';
import { useOverlayColours } from './overlayContext';
import { PathCanvas, ProjectedPath, type ProjectedPathProps } from './ProjectedPath';

const CASING_PX = 1.5;
const DOTTED_PX = [0.1, 5];
const DASHED_PX = [4, 5];

/** A light line with a dark edge. */
function CasedPath(props: ProjectedPathProps & { widthPx: number }) {
  const { casing } = useOverlayColours();
  return (
    <>
      <ProjectedPath {...props} stroke={casing} widthPx={props.widthPx + CASING_PX} />
      <ProjectedPath {...props} />
    </>
  );
}

export const SkyLines = memo(function SkyLines({
  width,
  height,
  darkness,
}: ScreenSize & { darkness: number }) {
  const colours = useOverlayColours();
  const { neutral, sun, moon, galacticCentre } = colours;
  return (
    <PathCanvas width={width} height={height}>
      <ProjectedPath
        shapeId="fineStipple"
        stroke={neutral}
        widthPx={1.1}
        strokeOpacity={0.55 * darkness}
      />
      <ProjectedPath
        shapeId="coarseStipple"
        stroke={neutral}
        widthPx={1.8}
        strokeOpacity={0.75 * darkness}
      />
      <ProjectedPath
        shapeId="galacticEquator"
        stroke={galacticCentre}
        widthPx={1.5}
        dashesPx={DOTTED_PX}
        strokeOpacity={0.6}
      />
      <ProjectedPath shapeId="elevationGrid" stroke={neutral} widthPx={0.75} strokeOpacity={0.18} />
      <ProjectedPath shapeId="horizon" stroke={neutral} strokeOpacity={0.5} />
      <CasedPath shapeId="skyline" stroke={neutral} widthPx={1.25} />
      <CasedPath
        shapeId="viewDirection"
        stroke={colours.viewDirection}
        widthPx={1.5}
        dashesPx={DASHED_PX}
      />

      <ProjectedPath shapeId="galacticCentrePath" stroke={galacticCentre} dashesPx={DASHED_PX} />
      <ProjectedPath
        shapeId="moonHiddenPath"
        stroke={moon}
        widthPx={1.75}
        dashesPx={DOTTED_PX}
        strokeOpacity={0.8}
      />
      <CasedPath shapeId="moonPath" stroke={moon} widthPx={1.5} />
      <ProjectedPath shapeId="sunHiddenPath" stroke={sun} widthPx={2} dashesPx={DOTTED_PX} />
      <CasedPath shapeId="sunPath" stroke={sun} widthPx={2.25} />

      {SKY_TARGETS.map((target) => (
        <CasedPath key={target} shapeId={`${target}Hours`} stroke={colours[target]} widthPx={7} />
      ))}
      <ProjectedPath shapeId="events" stroke={neutral} widthPx={10} />
      <ProjectedPath shapeId="events" stroke={colours.label} widthPx={6.5} />
    </PathCanvas>
  );
});
