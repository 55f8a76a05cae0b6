import type { Surface } from '@fellglow/core/diorama/surface';
import type { HeightGrid } from '@fellglow/core/terrain/grid';
import {
  BackSide,
  DataTexture,
  FloatType,
  Frustum,
  Group,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  Matrix4,
  Mesh,
  PlaneGeometry,
  RedFormat,
  type Camera,
} from 'three';
import { getMapRect } from '../mapSpace';
import type { Scene } from '../scene';
import { WALL_FRAGMENT_GLSL, WALL_VERTEX_GLSL } from '../shaders/plinth';
import {
  MAX_HOLE_COUNT,
  TERRAIN_FRAGMENT_GLSL,
  TERRAIN_VERTEX_GLSL,
  UNKNOWN_HEIGHT_M,
} from '../shaders/terrain';
import {
  createMaterial,
  createUniforms,
  disableCulling,
  setUniforms,
  watchValue,
  type Layer,
  type Uniforms,
} from './layer';
import {
  COARSE_STRIDE,
  listHoles,
  listPatches,
  PATCH_CELL_COUNT,
  type Patch,
} from './terrainPatches';

const WALL_SEGMENT_COUNT = 768;
/** About 50 mm on a phone. Up to here, a cell of a distant grid covers only a few pixels. */
const MAX_COARSE_FOCAL_PX = 560;
/** The foreground and the finest layer of tiles, which are always drawn in full. */
const NEAR_GRID_COUNT = 2;
/** Enough for a grid of 8 × 8 tiles. */
const MAX_PATCH_COUNT = 4096;

function createHeightTexture({ heightsM, columns, rows }: HeightGrid, hasUnknownCells: boolean) {
  const values = hasUnknownCells
    ? heightsM.map((heightM) => (Number.isNaN(heightM) ? UNKNOWN_HEIGHT_M : heightM))
    : heightsM;
  const texture = new DataTexture(values, columns, rows, RedFormat, FloatType);
  texture.needsUpdate = true;
  return texture;
}

/** Its vertices are whole numbers of cells from the patch's corner. */
function createPatchGeometry(patchCells: InstancedBufferAttribute, stride: number) {
  const size = PATCH_CELL_COUNT;
  const plane = new PlaneGeometry(size, size, size / stride, size / stride).translate(
    size / 2,
    size / 2,
    0,
  );
  const geometry = new InstancedBufferGeometry();
  geometry.setIndex(plane.index);
  geometry.setAttribute('position', plane.attributes.position);
  geometry.setAttribute('patchCell', patchCells);
  return geometry;
}

/** Draws one grid. The GPU reads the heights from a texture, so no view change builds a mesh. */
function createGridMesh(sceneUniforms: Uniforms) {
  const uniforms: Uniforms = {
    ...sceneUniforms,
    ...createUniforms({ heights: null, gridRect: null, slopeRadius: 1, holeCount: 0, holes: null }),
  };
  const patchCells = new InstancedBufferAttribute(new Float32Array(2 * MAX_PATCH_COUNT), 2);
  const fineGeometry = createPatchGeometry(patchCells, 1);
  const coarseGeometry = createPatchGeometry(patchCells, COARSE_STRIDE);
  // Rows run south, which mirrors the plane's winding.
  const material = createMaterial(TERRAIN_VERTEX_GLSL, TERRAIN_FRAGMENT_GLSL, uniforms, {
    side: BackSide,
  });
  const mesh = disableCulling(new Mesh(fineGeometry, material));
  let patches: Patch[] = [];

  function setDefine(name: string, isDefined: boolean): void {
    if (material.defines[name] === isDefined) return;
    material.defines[name] = isDefined;
    material.needsUpdate = true;
  }

  const uploadGrid = watchValue((grid: HeightGrid) => {
    const hasUnknownCells = grid.heightsM.includes(NaN);
    uniforms.heights.value?.dispose();
    uniforms.heights.value = createHeightTexture(grid, hasUnknownCells);
    setDefine('HAS_UNKNOWN_CELLS', hasUnknownCells);
  });

  function setGrid(surface: Surface, gridIndex: number): void {
    const { terrain, eye } = surface.ground;
    const grid = surface.grids[gridIndex];
    const holeAreas = listHoles(surface, gridIndex);
    const holes = new Float32Array(4 * MAX_HOLE_COUNT);
    holes.set(holeAreas.flatMap(({ min, max }) => [min.x, min.y, max.x, max.y]));
    uploadGrid(grid);
    setUniforms(uniforms, {
      gridRect: getMapRect(grid, eye),
      // A grid that is finer than its source would otherwise show each source cell as a facet.
      slopeRadius: Math.max(1, Math.round((0.7 * terrain.layers[0].cellSize) / grid.cellSize)),
      holeCount: holeAreas.length,
      holes,
    });
    patches = listPatches(surface, gridIndex);
  }

  function prepareFrame(scene: Scene, frustum: Frustum, isCoarse: boolean): void {
    setDefine('HAS_WATER', scene.waterMask !== null || uniforms.hasSea.value);
    setDefine('HAS_CLOUD', scene.cloudTopM !== null);
    const visiblePatches = patches.filter(({ bounds }) => frustum.intersectsBox(bounds));
    visiblePatches.forEach(({ column, row }, index) => patchCells.setXY(index, column, row));
    patchCells.needsUpdate = true;
    mesh.geometry = isCoarse ? coarseGeometry : fineGeometry;
    mesh.geometry.instanceCount = visiblePatches.length;
  }

  return { mesh, uniforms, setGrid, prepareFrame };
}

/** The ground, and the wall around the model. Meshes are reused, so shaders compile only once. */
export function createTerrainLayer(sceneUniforms: Uniforms, camera: Camera): Layer {
  const gridMeshes = [createGridMesh(sceneUniforms)];
  const wall = new Mesh(
    new PlaneGeometry(1, 1, WALL_SEGMENT_COUNT),
    createMaterial(WALL_VERTEX_GLSL, WALL_FRAGMENT_GLSL, gridMeshes[0].uniforms),
  );
  const group = new Group();

  const setSurface = watchValue((surface: Surface) => {
    group.clear();
    surface.grids.forEach((_, index) => {
      gridMeshes[index] ??= createGridMesh(sceneUniforms);
      gridMeshes[index].setGrid(surface, index);
      group.add(gridMeshes[index].mesh);
    });
    if (surface.cut) group.add(disableCulling(wall));
  });

  return {
    object: group,
    update(scene) {
      const { surface, picture } = scene;
      const isWide = picture.camera.focalPx < MAX_COARSE_FOCAL_PX;
      setSurface(surface);
      const frustum = new Frustum().setFromProjectionMatrix(
        new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse),
      );
      surface.grids.forEach((_, index) =>
        gridMeshes[index].prepareFrame(scene, frustum, isWide && index >= NEAR_GRID_COUNT),
      );
    },
  };
}
