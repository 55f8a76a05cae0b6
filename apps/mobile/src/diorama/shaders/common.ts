import { SCENE_COLOUR_NAMES } from '@/theme/dioramaColours';

/** Shaders mix colours in sRGB, as the app's painted skies do, so the palettes carry over. */
export const COLOUR_GLSL = /* glsl */ `
  ${SCENE_COLOUR_NAMES.map((name) => `uniform vec3 ${name}Colour;`).join('\n')}
  uniform mat4 paintMatrix;
  uniform float exposure;

  // Applies the theme to a colour with premultiplied alpha.
  vec4 paint(vec3 colour, float alpha) {
    return paintMatrix * vec4(min(exposure * colour, alpha), alpha);
  }

  vec3 blendScreen(vec3 base, vec3 light) {
    return base + min(light, 1.0) * (1.0 - base);
  }
`;

export const NOISE_GLSL = /* glsl */ `
  float hashCell(vec2 cell) {
    uvec2 bits = uvec2(ivec2(cell)) * uvec2(1597334673u, 3812015801u);
    uint hash = (bits.x ^ bits.y) * 1597334673u;
    return float((hash ^ (hash >> 15)) * 2246822519u >> 8) / 16777216.0;
  }

  // Value noise from -0.5 to 0.5 in z, and its gradient in xy.
  vec3 sampleNoise(vec2 point) {
    vec2 cell = floor(point);
    vec2 offset = point - cell;
    vec2 weight = offset * offset * (3.0 - 2.0 * offset);
    float corner = hashCell(cell);
    vec2 rise = vec2(hashCell(cell + vec2(1, 0)), hashCell(cell + vec2(0, 1))) - corner;
    float twist = hashCell(cell + 1.0) - corner - rise.x - rise.y;
    return vec3(
      6.0 * offset * (1.0 - offset) * (rise + twist * weight.yx),
      corner + dot(rise, weight) + twist * weight.x * weight.y - 0.5
    );
  }
`;

export const SKY_COLOUR_GLSL = /* glsl */ `
  uniform vec3 sunDirection;
  uniform bool isOrbitView;

  vec3 getSkyGradient(vec3 direction) {
    float elevationDeg = degrees(asin(clamp(direction.z, 0.0, 1.0)));
    float azimuthCosine = dot(normalize(direction.xy + 1e-6), normalize(sunDirection.xy + 1e-6));
    // The backdrop keeps some of the sunward colour on every side of the model.
    float sunward = pow(max(0.0, 0.5 + 0.5 * azimuthCosine), isOrbitView ? 1.2 : 2.5);
    vec3 colour = mix(zenithColour, upperSkyColour, exp(-pow(elevationDeg / 38.0, 2.0)));
    vec3 lowSky = mix(oppositeSkyColour, sunwardSkyColour, sunward);
    colour = mix(colour, lowSky, exp(-pow(elevationDeg / 17.0, 1.7)));
    vec3 horizon = mix(oppositeHorizonColour, sunwardHorizonColour, sunward);
    return mix(colour, horizon, exp(-pow(elevationDeg / 6.0, 1.25)));
  }

  // The light that the air scatters forward around the sun.
  vec3 applyAureole(vec3 colour, vec3 direction, float strength) {
    float angleDeg = degrees(length(direction - sunDirection));
    float weight = strength * (0.2 * exp(-angleDeg / 20.0) + 0.62 * exp(-angleDeg / 4.0));
    return colour * (1.0 - weight * glowColour.r) + weight * glowColour;
  }
`;

/** Map space is Web Mercator, in metres at the photographer. The terms are those of `raysFrom`. */
export const MAP_SPACE_GLSL = /* glsl */ `
  uniform float mapGrowthPerM;

  vec2 getMapDistortion(vec2 point) {
    return mapGrowthPerM * vec2(point.x * point.y, 0.5 * (point.y * point.y - point.x * point.x));
  }

  vec2 toSceneSpace(vec2 mapPoint) {
    return mapPoint - getMapDistortion(mapPoint - getMapDistortion(mapPoint));
  }

  uniform float datumM;
  uniform float heightScale;
  uniform float fallPerM2;

  float getSceneHeight(vec2 point, float altitudeM) {
    return (altitudeM - datumM) * heightScale - fallPerM2 * dot(point, point);
  }
`;
