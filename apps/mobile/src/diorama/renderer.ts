import type { ScreenSize } from '@fellglow/core/ar/overlay/screen';
import type { SceneCamera } from '@fellglow/core/diorama/sceneCamera';
import { scaleVector } from '@fellglow/core/diorama/vectors';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Camera, Scene as SceneGraph, WebGLRenderer } from 'three';
import type { Theme } from '@/theme/ThemeProvider';
import { createBuildingLayer } from './layers/buildingLayer';
import { createDiscLayer } from './layers/discLayer';
import { createDotLayer } from './layers/dotLayer';
import { createFloorLayer } from './layers/floorLayer';
import { createUniforms, setUniforms, type Uniforms } from './layers/layer';
import { createSkyLayer } from './layers/skyLayer';
import { createTerrainLayer } from './layers/terrainLayer';
import { createMaskTextures } from './maskTextures';
import type { Scene } from './scene';
import { getUniformValues, toVectorArray } from './uniformValues';

interface Frame {
  scene: Scene;
  /** Of the canvas, in points. */
  size: ScreenSize;
  theme: Theme;
}

/** A phone has no canvas element. These are the members of one that three uses. */
function createCanvasAdapter(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const canvas = { getContext: () => gl, addEventListener() {}, removeEventListener() {} };
  return canvas as unknown as HTMLCanvasElement;
}

function setCamera(target: Camera, camera: SceneCamera, { width, height }: ScreenSize): void {
  const { right, up, forward, position, principalPoint, nearM, farM } = camera;
  const axes = [right, up, scaleVector(forward, -1)].flatMap((axis) => [...toVectorArray(axis), 0]);
  target.matrix.fromArray([...axes, ...toVectorArray(position), 1]);
  target.updateMatrixWorld(true);
  const metresPerPx = nearM / camera.focalPx;
  target.projectionMatrix.makePerspective(
    -principalPoint.x * metresPerPx,
    (width - principalPoint.x) * metresPerPx,
    principalPoint.y * metresPerPx,
    (principalPoint.y - height) * metresPerPx,
    nearM,
    farM,
  );
}

function createSceneGraph(uniforms: Uniforms, camera: Camera) {
  // Opaque layers are drawn in this order, and then the blended ones.
  const layers = [
    createBuildingLayer(uniforms),
    createTerrainLayer(uniforms, camera),
    createSkyLayer(uniforms),
    createFloorLayer(uniforms),
    createDotLayer(uniforms),
    createDiscLayer(uniforms),
  ];
  return { uniforms, layers, root: new SceneGraph().add(...layers.map(({ object }) => object)) };
}

/**
 * Draws in a single pass. expo-gl's default framebuffer on iOS rejects the `drawBuffers` call with
 * which three returns from a render target, so the scene uses none. GLView frees the GPU resources
 * together with its context.
 */
export function createRenderer(gl: ExpoWebGLRenderingContext) {
  const renderer = new WebGLRenderer({ canvas: createCanvasAdapter(gl) });
  renderer.sortObjects = false;
  const camera = new Camera();
  camera.matrixAutoUpdate = false;
  const maskTextures = createMaskTextures();
  let graph: ReturnType<typeof createSceneGraph> | undefined;
  let latestFrame: Frame;
  let requestId: number | null = null;

  function drawFrame({ scene, size, theme }: Frame): void {
    const values = {
      ...getUniformValues(scene, size, theme),
      ...maskTextures.getUniformValues(scene),
      pixelRatio: gl.drawingBufferWidth / size.width,
    };
    graph ??= createSceneGraph(createUniforms(values), camera);
    setUniforms(graph.uniforms, values);
    setCamera(camera, scene.picture.camera, size);
    for (const layer of graph.layers) layer.update(scene);

    // expo-gl queues calls without a limit. This one returns once the previous frame's have run.
    gl.getError();
    renderer.setSize(gl.drawingBufferWidth, gl.drawingBufferHeight, false);
    renderer.render(graph.root, camera);
    gl.endFrameEXP();
  }

  /** Of several requests before the next display refresh, only the latest is drawn. */
  function requestFrame(frame: Frame): void {
    latestFrame = frame;
    requestId ??= requestAnimationFrame(() => {
      requestId = null;
      drawFrame(latestFrame);
    });
  }

  function cancelFrame(): void {
    if (requestId !== null) cancelAnimationFrame(requestId);
    requestId = null;
  }

  return { requestFrame, cancelFrame };
}
