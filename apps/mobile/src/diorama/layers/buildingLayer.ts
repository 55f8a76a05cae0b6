import type { BuildingMesh } from '@fellglow/core/diorama/buildingMesh';
import { BufferAttribute, BufferGeometry, DoubleSide, Mesh } from 'three';
import { BUILDING_FRAGMENT_GLSL, BUILDING_VERTEX_GLSL } from '../shaders/buildings';
import { createMaterial, disableCulling, watchValue, type Layer, type Uniforms } from './layer';

export function createBuildingLayer(uniforms: Uniforms): Layer {
  const mesh = new Mesh(
    new BufferGeometry(),
    createMaterial(BUILDING_VERTEX_GLSL, BUILDING_FRAGMENT_GLSL, uniforms, { side: DoubleSide }),
  );

  const setBuildings = watchValue((buildings: BuildingMesh | null) => {
    mesh.visible = buildings !== null;
    if (!buildings) return;
    mesh.geometry.dispose();
    mesh.geometry = new BufferGeometry()
      .setAttribute('position', new BufferAttribute(buildings.footings, 3))
      .setAttribute('buildingHeights', new BufferAttribute(buildings.heights, 3))
      .setIndex(new BufferAttribute(buildings.indices, 1));
  });

  return { object: disableCulling(mesh), update: (scene) => setBuildings(scene.buildingMesh) };
}
