import { composeShot } from '@fellglow/core/alignment/composeShot';
import { createSearchSky, type Pass } from '@fellglow/core/alignment/passes';
import { getSite, type AlignmentSearch } from '@fellglow/core/alignment/shot';
import { findExactPoint } from '@fellglow/core/alignment/standingPoint';
import type { Camera } from '@fellglow/core/camera/lens';
import { createPreciseEphemeris } from '@fellglow/core/sky/sources';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import { useMemo, useState } from 'react';

/** The shot of the selected `pass`, with the user's camera choices and optional move to the exact point. */
export function useSelectedShot(search: AlignmentSearch, pass: Pass, terrain: Terrain | null) {
  const [cameraChoices, setCameraChoices] = useState<Partial<Camera>>({});
  const [prefersExact, setPrefersExact] = useState(false);
  const { body } = search.query;

  const exactPoint = useMemo(
    () => findExactPoint(search, pass.bestMs, terrain),
    [search, pass, terrain],
  );
  const movedPoint = prefersExact ? exactPoint : null;
  const photographer = movedPoint?.photographer ?? search.photographer;
  const state = movedPoint ?? { ...pass, timeMs: pass.bestMs };
  const sky = useMemo(
    () => createSearchSky(body, getSite(photographer), createPreciseEphemeris(body)),
    [body, photographer],
  );

  return {
    shot: composeShot({ ...search, photographer }, state, cameraChoices, terrain),
    state,
    sky,
    exactPoint,
    isMoved: movedPoint !== null,
    setPrefersExact,
    changeCamera: (changes: Partial<Camera>) =>
      setCameraChoices((choices) => ({ ...choices, ...changes })),
    /** Any other pass from the searched position, with the same camera choices. */
    composePassShot: (other: Pass) =>
      composeShot(search, { ...other, timeMs: other.bestMs }, cameraChoices, terrain),
  };
}

export type SelectedShot = ReturnType<typeof useSelectedShot>;
