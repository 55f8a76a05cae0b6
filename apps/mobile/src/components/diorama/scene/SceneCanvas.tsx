import type { ScreenSize } from '@fellglow/core/ar/overlay/screen';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { useIsScreenActive } from '@/components/ar/hooks/useIsScreenActive';
import { createRenderer } from '@/diorama/renderer';
import type { Scene } from '@/diorama/scene';
import { useTheme } from '@/theme/ThemeProvider';

interface SceneCanvasProps {
  scene: Scene;
  /** Fixed for the canvas's lifetime: on a phone, `drawingBufferWidth` never changes. */
  size: ScreenSize;
}

/** Draws one frame for each change of `scene`, and none in between. */
export default function SceneCanvas({ scene, size }: SceneCanvasProps) {
  const theme = useTheme();
  const isActive = useIsScreenActive();
  // Android creates a new context each time that the screen returns to the top.
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  // A browser clears the canvas when it is laid out.
  const [layoutCount, countLayout] = useReducer((count) => count + 1, 0);
  const renderer = useMemo(() => gl && createRenderer(gl), [gl]);

  useEffect(() => {
    if (isActive) renderer?.requestFrame({ scene, size, theme });
  }, [renderer, isActive, layoutCount, scene, size, theme]);
  useEffect(() => renderer?.cancelFrame, [renderer]);

  return <GLView style={size} onContextCreate={setGl} onLayout={countLayout} />;
}
