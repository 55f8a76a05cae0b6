import { COMPASS_RADIUS, PLINTH_DEPTH } from '@fellglow/core/diorama/orbit';
import { COLOUR_GLSL } from './common';
import { LIGHTING_GLSL } from './lighting';
import { HEIGHT_GRID_GLSL } from './terrain';

const FLOOR_RADIUS = 1.4;

/** Wraps a unit plane around the cut, from the floor up to the terrain. */
export const WALL_VERTEX_GLSL = /* glsl */ `
  ${HEIGHT_GRID_GLSL}
  varying vec2 vNormal;
  // Above the floor and below the terrain, in radii of the cut.
  varying vec2 vLevels;

  void main() {
    float angleRad = radians(360.0) * uv.x;
    vNormal = vec2(cos(angleRad), sin(angleRad));
    vec2 point = cutCircle.xy + vNormal * cutCircle.z;
    float topM = max(0.0, getSceneHeight(point, max(interpolateHeightM(point), cloudTopM)));
    float groundM = max(0.0, getSceneHeight(point, interpolateHeightM(point)));
    float floorM = ${-PLINTH_DEPTH} * cutCircle.z;
    float heightM = mix(floorM, topM, uv.y);
    vLevels = vec2(heightM - floorM, groundM - heightM) / cutCircle.z;
    gl_Position = projectionMatrix * viewMatrix * vec4(point, heightM, 1.0);
  }
`;

export const WALL_FRAGMENT_GLSL = /* glsl */ `
  ${LIGHTING_GLSL}
  varying vec2 vNormal;
  varying vec2 vLevels;

  const float STRATUM_THICKNESS = 0.032;

  void main() {
    vec3 normal = vec3(normalize(vNormal), 0.0);
    float facing = 0.5 + 0.5 * dot(normal.xy, normalize(lightDirection.xy + 1e-6));
    float fromLeft = 0.5 + 0.5 * (viewMatrix * vec4(normal, 0.0)).x;
    vec3 light = 0.16 + ambientColour * (0.25 + 0.6 * fromLeft * fromLeft) + 0.5 * directColour * lightStrength * facing * facing;

    float stratum = (vLevels.x - 0.25 * vLevels.y) / (1.25 * STRATUM_THICKNESS);
    float line = 1.0 - smoothstep(0.0, 0.22, abs(fract(stratum) - 0.5));
    vec3 colour = plinthColour * light * (0.78 + 0.2 * line + 0.25 * smoothstep(0.0, 0.16, vLevels.x));
    vec3 cloud = blendScreen(0.8 * ambientColour, 0.4 * oppositeSkyColour);
    gl_FragColor = paint(mix(cloud, colour, smoothstep(-0.008, -0.002, vLevels.y)), 1.0);
  }
`;

export const FLOOR_VERTEX_GLSL = /* glsl */ `
  uniform vec3 cutCircle;
  varying vec2 vOffset;

  void main() {
    vOffset = position.xy * ${FLOOR_RADIUS};
    vec3 point = vec3(cutCircle.xy, 0.0) + vec3(vOffset, ${-PLINTH_DEPTH}) * cutCircle.z;
    gl_Position = projectionMatrix * viewMatrix * vec4(point, 1.0);
  }
`;

/** The model's contact shadow, and a compass ring with a tick every 5°. */
export const FLOOR_FRAGMENT_GLSL = /* glsl */ `
  ${COLOUR_GLSL}
  uniform float pixelRatio;
  varying vec2 vOffset;

  float drawLine(float offset, float offsetPerPixel) {
    return clamp(0.5 + 0.45 * pixelRatio - abs(offset) / offsetPerPixel, 0.0, 1.0);
  }

  void main() {
    float radius = length(vOffset);
    vec2 radial = vOffset / radius;
    mat2 perPixel = mat2(dFdx(vOffset), dFdy(vOffset));
    float tick = degrees(atan(vOffset.x, vOffset.y)) / 5.0;
    float tickLength = mod(round(tick), 9.0) == 0.0 ? 0.07 : 0.03;
    float isOnTick = step(${COMPASS_RADIUS} - tickLength, radius) * step(radius, ${COMPASS_RADIUS});
    float ticks = isOnTick * drawLine(radians(5.0) * (tick - round(tick)), length(vec2(radial.y, -radial.x) * perPixel));
    float mark = 0.42 * max(ticks, drawLine(radius - ${COMPASS_RADIUS}, length(radial * perPixel)));
    float shadow = 0.5 * pow(1.0 - smoothstep(0.9, ${FLOOR_RADIUS}, radius), 2.0);
    gl_FragColor = paint(markColour * mark, mix(shadow, 1.0, mark));
  }
`;
