import type { Disc } from '@fellglow/core/diorama/picture';
import { getMoonSilhouette } from '@fellglow/core/diorama/skyMoment';
import type { EclipseMoment } from '@fellglow/core/sky/eclipses';
import { Group, Mesh, PlaneGeometry } from 'three';
import { DISC_VERTEX_GLSL, MOON_FRAGMENT_GLSL, SUN_FRAGMENT_GLSL } from '../shaders/discs';
import { toVectorArray } from '../uniformValues';
import {
  BLENDED,
  createMaterial,
  createUniforms,
  disableCulling,
  setUniforms,
  type Layer,
  type Uniforms,
} from './layer';

function createDiscMesh(sceneUniforms: Uniforms, fragmentShader: string, hasGlow: boolean) {
  const uniforms = {
    ...sceneUniforms,
    ...createUniforms({ hasGlow, discAxes: null, moonSilhouette: null, coverage: 0 }),
  };
  const material = createMaterial(DISC_VERTEX_GLSL, fragmentShader, uniforms, BLENDED);
  return disableCulling(new Mesh(new PlaneGeometry(2, 2), material));
}

type DiscMesh = ReturnType<typeof createDiscMesh>;

function setDisc(mesh: DiscMesh, disc: Disc | null, moment: EclipseMoment): void {
  mesh.visible = disc !== null;
  if (!disc) return;
  const { right, up, radius } = getMoonSilhouette(moment);
  setUniforms(mesh.material.uniforms, {
    discAxes: [disc.right, disc.up, disc.centre].flatMap(toVectorArray),
    moonSilhouette: [right, up, radius],
    coverage: moment.coverage,
  });
}

/** The sun, the moon and the small phases along an eclipse's path. */
export function createDiscLayer(uniforms: Uniforms): Layer {
  const sun = createDiscMesh(uniforms, SUN_FRAGMENT_GLSL, true);
  const moon = createDiscMesh(uniforms, MOON_FRAGMENT_GLSL, true);
  const phaseMeshes: DiscMesh[] = [];
  const phases = new Group();

  return {
    object: new Group().add(moon, sun, phases),
    update({ picture, moment }) {
      setDisc(sun, picture.discs.sun, moment);
      setDisc(moon, picture.discs.moon, moment);
      phases.clear();
      picture.eclipsePhases.forEach((phase, index) => {
        phaseMeshes[index] ??= createDiscMesh(uniforms, SUN_FRAGMENT_GLSL, false);
        setDisc(phaseMeshes[index], phase.disc, phase.moment);
        phases.add(phaseMeshes[index]);
      });
    },
  };
}
