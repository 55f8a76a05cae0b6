import type { Dot } from '@fellglow/core/diorama/picture';
import { BufferAttribute, BufferGeometry, Points } from 'three';
import { DIORAMA_MARK_COLOURS } from '@/theme/dioramaColours';
import { DOT_FRAGMENT_GLSL, DOT_VERTEX_GLSL } from '../shaders/dots';
import { toColourArray } from '../uniformValues';
import { BLENDED, createMaterial, disableCulling, type Layer, type Uniforms } from './layer';

const MAX_DOT_COUNT = 640;
const DOT_STYLES: Record<Dot['kind'], { diameter: number; opacity: number }> = {
  path: { diameter: 1.7, opacity: 0.75 },
  hour: { diameter: 4.5, opacity: 1 },
  ray: { diameter: 2.2, opacity: 1 },
  sight: { diameter: 2.6, opacity: 1 },
};

function createAttribute(itemSize: number): BufferAttribute {
  return new BufferAttribute(new Float32Array(itemSize * MAX_DOT_COUNT), itemSize);
}

/** The dotted lines: a body's path, the ray toward it, and the sight line. */
export function createDotLayer(uniforms: Uniforms): Layer {
  const [positions, colours, diameters] = [3, 4, 1].map(createAttribute);
  const geometry = new BufferGeometry()
    .setAttribute('position', positions)
    .setAttribute('dotColour', colours)
    .setAttribute('diameter', diameters);
  const material = createMaterial(DOT_VERTEX_GLSL, DOT_FRAGMENT_GLSL, uniforms, BLENDED);

  return {
    object: disableCulling(new Points(geometry, material)),
    update({ picture, body }) {
      const dots = picture.dots.slice(0, MAX_DOT_COUNT);
      const bodyColour = toColourArray(DIORAMA_MARK_COLOURS[body]);
      const sightColour = toColourArray(DIORAMA_MARK_COLOURS.sight);
      dots.forEach(({ point, kind }, index) => {
        const [red, green, blue] = kind === 'sight' ? sightColour : bodyColour;
        positions.setXYZ(index, point.east, point.north, point.up);
        colours.setXYZW(index, red, green, blue, DOT_STYLES[kind].opacity);
        diameters.setX(index, DOT_STYLES[kind].diameter);
      });
      for (const attribute of [positions, colours, diameters]) attribute.needsUpdate = true;
      geometry.setDrawRange(0, dots.length);
    },
  };
}
