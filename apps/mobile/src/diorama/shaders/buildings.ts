import { MAP_SPACE_GLSL } from './common';
import { LIGHTING_GLSL } from './lighting';

export const BUILDING_VERTEX_GLSL = /* glsl */ `
  ${MAP_SPACE_GLSL}
  attribute vec3 buildingHeights;
  varying vec3 vPoint;
  varying vec3 vHeights;

  void main() {
    vHeights = buildingHeights;
    vPoint = vec3(position.xy, getSceneHeight(position.xy, position.z + buildingHeights.x));
    gl_Position = projectionMatrix * viewMatrix * vec4(vPoint, 1.0);
  }
`;

export const BUILDING_FRAGMENT_GLSL = /* glsl */ `
  ${LIGHTING_GLSL}
  uniform vec3 cutCircle;
  varying vec3 vPoint;
  varying vec3 vHeights;

  const float SHADOW_PROBE_M = 4.0;

  // Stripes about 4 pixels apart, or at least 1 m, that mark a guessed height.
  float getHatching() {
    float pixelM = distance(vPoint, cameraPosition) / focalPx;
    float periodM = exp2(ceil(log2(max(1.0, 3.0 * pixelM))));
    float phase = abs(fract(dot(vPoint, vec3(0.8, 0.35, 0.7)) / periodM) - 0.5);
    return vHeights.z * smoothstep(-0.6, 0.6, (phase - 0.33) * periodM / pixelM);
  }

  void main() {
    vec3 normal = normalize(cross(dFdx(vPoint), dFdy(vPoint)));
    if (isOrbitView && distance(vPoint.xy, cutCircle.xy) > cutCircle.z) discard;
    // The masks hold the ground and the roofs. A wall blends from the one to the other.
    float footLight = getUnshadowedFraction(vPoint.xy + SHADOW_PROBE_M * normal.xy, vec2(0));
    float roofLight = getUnshadowedFraction(vPoint.xy - SHADOW_PROBE_M * normal.xy, vec2(0));
    float light = mix(footLight, roofLight, smoothstep(0.3, 1.0, vHeights.x / vHeights.y));
    vec3 albedo = mix(buildingColour, roofColour, step(0.5, normal.z));
    vec3 groundBounce = 0.14 * lightStrength * directColour;
    vec3 colour = blendScreen(shadeSurface(albedo, normal, light), groundBounce) * (1.0 - 0.17 * getHatching());
    gl_FragColor = paint(applyHaze(colour, vPoint), 1.0);
  }
`;
