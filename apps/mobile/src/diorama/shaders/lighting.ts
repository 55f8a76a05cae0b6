import { MAX_SHADOW_MASK_COUNT } from '@fellglow/core/diorama/shadowMasks';
import { SUNLIT_LEVEL } from '@fellglow/core/terrain/shadows/castShadows';
import { COLOUR_GLSL, SKY_COLOUR_GLSL } from './common';

// GLSL ES indexes sampler arrays only with constants.
const SHADOW_LOOKUPS = Array.from(
  { length: MAX_SHADOW_MASK_COUNT },
  (_, index) =>
    `if (shadowMaskCount > ${index}) light = applyShadowMask(light, shadowMasks[${index}], shadowRects[${index}], mapPoint, jitter);`,
).join('\n');

/** Shadows, light and haze for everything that stands on the ground. */
export const LIGHTING_GLSL = /* glsl */ `
  ${COLOUR_GLSL}
  ${SKY_COLOUR_GLSL}
  uniform vec3 lightDirection;
  uniform float lightStrength;
  uniform float focalPx;
  uniform int shadowMaskCount;
  uniform sampler2D shadowMasks[${MAX_SHADOW_MASK_COUNT}];
  uniform vec4 shadowRects[${MAX_SHADOW_MASK_COUNT}];

  // A rect holds a grid's north-west corner in xy and its signed extent in zw.
  vec2 getRectUv(vec4 rect, vec2 mapPoint) {
    return (mapPoint - rect.xy) / rect.zw;
  }

  float applyShadowMask(float light, sampler2D mask, vec4 rect, vec2 mapPoint, vec2 jitter) {
    vec2 uv = getRectUv(rect, mapPoint);
    vec2 margin = min(uv, 1.0 - uv);
    float level = 255.0 * textureLod(mask, uv + jitter / vec2(textureSize(mask, 0)), 0.0).r;
    float maskLight = smoothstep(0.4, ${SUNLIT_LEVEL}.0, level);
    return mix(light, maskLight * maskLight, smoothstep(0.0, 0.015, min(margin.x, margin.y)));
  }

  // From 0 in a cast shadow to 1. Masks come coarsest first, and jitter is in their cells.
  float getUnshadowedFraction(vec2 mapPoint, vec2 jitter) {
    float light = smoothstep(0.0, 0.05, lightDirection.z);
    ${SHADOW_LOOKUPS}
    return light;
  }

  // Light from the viewer's right, which models the relief inside shadows.
  const float FILL_LIGHT = 0.24;

  vec3 shadeSurface(vec3 albedo, vec3 normal, float unshadowedFraction) {
    // The exposure rises as the light sinks, as a photographer's would.
    float cosine = max(0.0, dot(normal, lightDirection));
    float incidence = cosine / (0.09 + 0.91 * max(0.0, lightDirection.z));
    float direct = lightStrength * unshadowedFraction * (1.0 - exp(-1.9 * pow(incidence, 1.2)));
    vec2 brightSide = normalize(lightDirection.xy + 1e-6);
    float skylight = 0.92 + 0.22 * normal.z + 0.2 * dot(normal.xy, brightSide) + FILL_LIGHT * (viewMatrix * vec4(normal, 0.0)).x;
    vec3 horizonGlow = 0.22 * sunwardHorizonColour * max(0.0, dot(normal.xy, brightSide));
    // A photograph at low sun is exposed for the sky, so its shadows are darker than the model's.
    float shadeGain = isOrbitView ? 1.0 : mix(0.56, 0.95, smoothstep(0.1, 0.35, sunDirection.z));
    vec3 shade = shadeGain * (ambientColour * skylight + horizonGlow) * mix(vec3(0.8), albedo, 0.42);
    // Red light on green ground would be brown, so strongly coloured light fades the ground's hue.
    vec3 litAlbedo = mix(albedo, vec3(0.2 + 0.8 * albedo.g), min(0.85, 1.7 * abs(directColour.r - directColour.b)));
    return mix(shade, (0.94 + 0.22 * cosine) * directColour * litAlbedo, direct);
  }

  vec3 applyHaze(vec3 colour, vec3 point) {
    if (isOrbitView) return colour;
    float distanceKm = length(point) / 1000.0;
    vec3 direction = normalize(point);
    // Haze thins with height, which separates a ridge from the foot of the next.
    float depth = distanceKm / 52.0 * exp(-clamp(point.z, -800.0, 4000.0) / 2600.0);
    vec3 haze = mix(hazeColour, getSkyGradient(direction), 0.75 * (1.0 - exp(-depth / 1.6)));
    haze = applyAureole(haze, direction, 0.7);
    float foregroundShade = mix(0.75, 1.0, smoothstep(-6.0, 1.0, log2(distanceKm)));
    return mix(haze, colour * foregroundShade, exp(-depth));
  }
`;
