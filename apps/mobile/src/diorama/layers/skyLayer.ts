import { createGalacticVector } from '@fellglow/core/ar/scene/galacticFrame';
import { DEG_PER_RAD } from '@fellglow/core/math/angles';
import { seededRandom } from '@fellglow/core/math/random';
import { BufferGeometry, Float32BufferAttribute, Group, Mesh, PlaneGeometry, Points } from 'three';
import { DOT_FRAGMENT_GLSL } from '../shaders/dots';
import { SKY_FRAGMENT_GLSL, SKY_VERTEX_GLSL, STAR_VERTEX_GLSL } from '../shaders/sky';
import { BLENDED, createMaterial, disableCulling, type Layer, type Uniforms } from './layer';

const STAR_COUNT = 4500;

/** Random stars that turn with the real sky. Every third lies near the galactic plane. */
function createStarGeometry(): BufferGeometry {
  const random = seededRandom('stars');
  const directions = Array.from({ length: STAR_COUNT }, (_, index) => {
    const latitudeDeg = Math.asin(2 * random() - 1) * DEG_PER_RAD;
    return createGalacticVector(360 * random(), index % 3 === 0 ? latitudeDeg / 5 : latitudeDeg);
  });
  const brightnesses = directions.map(() => random() ** 16);
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(directions.flat(), 3))
    .setAttribute('brightness', new Float32BufferAttribute(brightnesses, 1));
}

export function createSkyLayer(uniforms: Uniforms): Layer {
  const gradient = new Mesh(
    new PlaneGeometry(2, 2),
    createMaterial(SKY_VERTEX_GLSL, SKY_FRAGMENT_GLSL, uniforms, { depthWrite: false }),
  );
  const stars = new Points(
    createStarGeometry(),
    createMaterial(STAR_VERTEX_GLSL, DOT_FRAGMENT_GLSL, uniforms, BLENDED),
  );
  return {
    object: new Group().add(disableCulling(gradient), disableCulling(stars)),
    update() {
      stars.visible = uniforms.starStrength.value > 0;
    },
  };
}
