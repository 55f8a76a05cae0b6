import type { GridFrame } from '@fellglow/core/terrain/grid';
import { getShadowFrame, isSameFrame } from '@fellglow/core/terrain/shadows/view';
import { useState } from 'react';
import { getCameraForTarget, getViewport, type MapLayout, type MapViewport } from '@/map/camera';

/** A viewport's own bounds omit the padding, where the map still shows around the floating cards. */
function getUnpaddedBounds(viewport: MapViewport, layout: MapLayout) {
  const camera = getCameraForTarget({ centre: viewport.centre }, layout, viewport);
  return getViewport(camera, { ...layout, top: 0, bottom: 0 }).bounds;
}

/** `frame` is undefined before the first viewport, and null while the view is too wide. */
export function useShadowFrame() {
  const [frame, setFrame] = useState<GridFrame | null>();

  function updateFrame(viewport: MapViewport, layout: MapLayout) {
    const next = getShadowFrame(getUnpaddedBounds(viewport, layout));
    // A card that changes height changes the viewport without moving the map.
    setFrame((previous) => (previous && next && isSameFrame(previous, next) ? previous : next));
  }

  return { frame, updateFrame };
}
