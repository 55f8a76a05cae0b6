import { Mesh, PlaneGeometry } from 'three';
import { FLOOR_FRAGMENT_GLSL, FLOOR_VERTEX_GLSL } from '../shaders/plinth';
import { BLENDED, createMaterial, disableCulling, type Layer, type Uniforms } from './layer';

export function createFloorLayer(uniforms: Uniforms): Layer {
  const mesh = new Mesh(
    new PlaneGeometry(2, 2),
    createMaterial(FLOOR_VERTEX_GLSL, FLOOR_FRAGMENT_GLSL, uniforms, BLENDED),
  );
  return {
    object: disableCulling(mesh),
    update({ surface }) {
      mesh.visible = surface.cut !== null;
    },
  };
}
