import { COLOUR_GLSL } from './common';

export const DOT_VERTEX_GLSL = /* glsl */ `
  uniform float pixelRatio;
  attribute vec4 dotColour;
  attribute float diameter;
  varying vec4 vColour;
  varying float vSizePx;

  void main() {
    vColour = dotColour;
    vSizePx = pixelRatio * diameter + 1.0;
    gl_PointSize = vSizePx;
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
  }
`;

/** Smooths its own edge, because expo-gl has no multisampling on Android. */
export const DOT_FRAGMENT_GLSL = /* glsl */ `
  ${COLOUR_GLSL}
  varying vec4 vColour;
  varying float vSizePx;

  void main() {
    float alpha = vColour.a * clamp(vSizePx * (0.5 - length(gl_PointCoord - 0.5)), 0.0, 1.0);
    gl_FragColor = paint(vColour.rgb * alpha, alpha);
  }
`;
