import { MOON_SEAS } from '@/components/shared/MoonDisc';
import { COLOUR_GLSL, NOISE_GLSL } from './common';

/** How far a disc's glow reaches, in its radii. */
const GLOW_EXTENT = '7.0';

export const DISC_VERTEX_GLSL = /* glsl */ `
  // The two half-axes and the centre.
  uniform mat3 discAxes;
  uniform bool hasGlow;
  varying vec2 vOffset;
  varying vec3 vPoint;

  void main() {
    vOffset = position.xy * (hasGlow ? ${GLOW_EXTENT} : 1.5);
    vPoint = discAxes * vec3(vOffset, 1.0);
    gl_Position = projectionMatrix * viewMatrix * vec4(vPoint, 1.0);
  }
`;

const DISC_COMMON_GLSL = /* glsl */ `
  ${COLOUR_GLSL}
  ${NOISE_GLSL}
  uniform bool isOrbitView;
  uniform bool hasGlow;
  uniform float horizonSine;
  varying vec2 vOffset;
  varying vec3 vPoint;

  float fillCircle(vec2 centre, float radius) {
    return clamp(0.5 + (radius - distance(vOffset, centre)) / length(dFdx(vOffset)), 0.0, 1.0);
  }

  float getGlow(float falloff) {
    float radius = length(vOffset);
    float fade = 1.0 - smoothstep(1.0, ${GLOW_EXTENT}, radius);
    return hasGlow ? exp(-max(0.0, radius - 1.0) / falloff) * fade : 0.0;
  }

  // Terrain ends at 100 km, but the Earth beyond it still hides a body.
  vec4 paintAboveHorizon(vec4 colour) {
    return isOrbitView || normalize(vPoint).z > horizonSine ? paint(colour.rgb, colour.a) : vec4(0);
  }

  vec4 blendOver(vec4 base, vec3 colour, float alpha) {
    return mix(base, vec4(colour, 1.0), clamp(alpha, 0.0, 1.0));
  }
`;

export const SUN_FRAGMENT_GLSL = /* glsl */ `
  ${DISC_COMMON_GLSL}
  // The moon's centre and radius, in solar radii.
  uniform vec3 moonSilhouette;
  uniform float coverage;

  // An impression: the real corona's shape cannot be known in advance.
  float getCorona() {
    float radius = length(vOffset);
    vec2 radial = vOffset / radius;
    float equator = abs(dot(radial, vec2(0.87, 0.5)));
    float streamers = sampleNoise(2.2 * radial + 5.0).z + 0.45 * sampleNoise(7.0 * radial).z;
    float rays = sampleNoise(26.0 * radial).z;
    float reach = 0.42 + 0.6 * equator * equator * equator + 0.42 * streamers + 0.07 * rays;
    return 0.62 * getGlow(0.13) + 0.62 * getGlow(max(0.2, reach)) + 0.07 * getGlow(2.5);
  }

  float getProminences() {
    float heightNoise = sampleNoise(11.0 * normalize(vOffset) + 3.0).z;
    return fillCircle(vec2(0), 1.02 + 0.1 * smoothstep(0.25, 0.5, heightNoise));
  }

  // The last bead of sunlight, on the side from which the moon's centre is furthest.
  float getDiamond() {
    vec2 fromBead = vOffset + normalize(moonSilhouette.xy + 1e-6);
    float spikes = exp(-60.0 * abs(fromBead.x * fromBead.y) - 1.6 * length(fromBead));
    float strength = smoothstep(0.975, 0.995, coverage) * step(coverage, 0.999999);
    return strength * (1.6 * exp(-4.0 * length(fromBead)) + 0.7 * spikes);
  }

  void main() {
    float sun = fillCircle(vec2(0), 1.0);
    float moon = fillCircle(moonSilhouette.xy, moonSilhouette.z);
    float totality = smoothstep(0.975, 1.0, coverage);
    vec3 halo = mix(glowColour, sunDiscColour, 0.3 + 0.7 * coverage);

    vec4 colour = blendOver(vec4(0), halo, sqrt(1.0 - coverage) * (0.4 * getGlow(0.45) + 0.36 * getGlow(2.2)));
    if (totality > 0.0) {
      colour = blendOver(colour, coronaColour, totality * (hasGlow ? getCorona() : fillCircle(vec2(0), 1.25)));
      if (hasGlow) colour = blendOver(colour, prominenceColour, totality * getProminences());
    }
    // The moon is really invisible beside the sun. It is tinted to show where it is heading.
    float silhouette = hasGlow ? max(sun, smoothstep(0.0, 0.08, coverage)) : totality;
    colour = blendOver(colour, mix(mix(upperSkyColour, zenithColour, 0.4), 0.4 * zenithColour, totality), moon * silhouette);

    float limb = pow(min(1.0, length(vOffset)), 5.0);
    vec3 face = hasGlow ? mix(sunDiscColour, halo, 0.35 * limb) : sunMarkColour;
    colour = blendOver(colour, face, clamp(sun - moon, 0.0, 1.0));
    if (hasGlow) colour = blendOver(colour, sunDiscColour, getDiamond());
    gl_FragColor = paintAboveHorizon(colour);
  }
`;

const SEA_TERMS = MOON_SEAS.map((sea) => `getSeaDensity(point, vec4(${sea.join(', ')}))`).join(
  ' + ',
);

export const MOON_FRAGMENT_GLSL = /* glsl */ `
  ${DISC_COMMON_GLSL}
  // Right, up and toward the viewer.
  uniform vec3 moonLight;
  uniform float moonNorthRad;
  uniform float starStrength;
  uniform vec3 sunDirection;

  // A sea is a centre and two half-axes, in hundredths of the radius with y down.
  float getSeaDensity(vec2 point, vec4 sea) {
    vec2 offset = (100.0 * vec2(point.x, -point.y) - sea.xy) / sea.zw;
    return exp(-1.9 * dot(offset, offset));
  }

  // From 0 in the highlands to 1 in the seas.
  float getDarkness() {
    float sine = sin(moonNorthRad);
    float cosine = cos(moonNorthRad);
    vec2 point = mat2(cosine, sine, -sine, cosine) * vOffset;
    float mottling = sampleNoise(7.0 * point).z + 0.6 * sampleNoise(17.0 * point).z;
    float sea = smoothstep(0.12, 0.7, ${SEA_TERMS} + 0.22 * mottling);
    return 0.85 * sea + 0.14 * mottling + 0.06;
  }

  void main() {
    float disc = fillCircle(vec2(0), 1.0);
    vec3 normal = vec3(vOffset, sqrt(max(0.0, 1.0 - dot(vOffset, vOffset))));
    float lit = smoothstep(-0.03, 0.1, dot(normal, moonLight));
    float litFraction = 0.5 + 0.5 * moonLight.z;

    float glow = litFraction * (0.35 + 0.65 * starStrength) * (0.16 * getGlow(0.5) + 0.2 * getGlow(2.4));
    vec4 colour = blendOver(vec4(0), mix(moonLitColour, coronaColour, starStrength), glow);
    colour = blendOver(colour, 1.35 * moonDarkColour, disc * max(0.85 * starStrength, isOrbitView ? 0.3 : 0.0));
    
    // By day the moon only adds to the sky's light, so the sky shows through its seas.
    float daylight = smoothstep(-0.02, 0.15, sunDirection.z);
    float darkness = getDarkness();
    vec3 face = mix(mix(moonLitColour, moonSeaColour, 0.7 * darkness), markColour, daylight);
    gl_FragColor = paintAboveHorizon(blendOver(colour, face, disc * lit * (1.0 - 0.55 * daylight * darkness)));
  }
`;
