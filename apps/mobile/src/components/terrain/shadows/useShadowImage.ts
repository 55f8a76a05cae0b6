import type { Building } from '@fellglow/core/api/features';
import type { SkyPosition } from '@fellglow/core/sky/track';
import { boundsOf, type GridFrame } from '@fellglow/core/terrain/grid';
import { buildShadowScene, type ShadowScene } from '@fellglow/core/terrain/shadows/scene';
import { renderShadowImage } from '@fellglow/core/terrain/shadows/shadowImage';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import type { Steps } from '@fellglow/core/work/steps';
import { useMemo } from 'react';
import { useSlicedResult } from '@/hooks/useSlicedResult';
import type { MapImage } from '@/map/content';
import { getShadowColours } from '@/theme/terrainColours';
import { useTheme, type Theme } from '@/theme/ThemeProvider';

interface ShadowInputs {
  terrain: Terrain | null;
  frame: GridFrame | null | undefined;
  buildings: Building[];
  sun: SkyPosition;
}

function* renderMapImage(scene: ShadowScene, sun: SkyPosition, theme: Theme): Steps<MapImage> {
  const png = yield* renderShadowImage(scene, sun, getShadowColours(theme, sun.elevationDeg));
  return { png: png.buffer, bounds: boundsOf(scene.surface) };
}

/** The previous image stays until the next is ready. A new `sun` reuses the scene. */
export function useShadowImage({ terrain, frame, buildings, sun }: ShadowInputs) {
  const theme = useTheme();
  const { result: scene, isPending: isScenePending } = useSlicedResult(
    useMemo(
      () => (terrain && frame ? () => buildShadowScene(terrain, frame, buildings) : null),
      [terrain, frame, buildings],
    ),
  );
  const { result: image, isPending } = useSlicedResult(
    useMemo(() => (scene ? () => renderMapImage(scene, sun, theme) : null), [scene, sun, theme]),
  );
  return { image, isPending: isScenePending || isPending };
}
