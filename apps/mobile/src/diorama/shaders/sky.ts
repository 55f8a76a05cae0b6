import { COLOUR_GLSL, NOISE_GLSL, SKY_COLOUR_GLSL } from './common';

export const SKY_VERTEX_GLSL = /* glsl */ `
  uniform mat3 clipToSky;
  varying vec3 vDirection;
  varying float vClipY;

  void main() {
    vDirection = clipToSky * vec3(position.xy, 1.0);
    vClipY = position.y;
    gl_Position = vec4(position.xy, 1.0, 1.0);
  }
`;

export const SKY_FRAGMENT_GLSL = /* glsl */ `
  ${COLOUR_GLSL}
  ${SKY_COLOUR_GLSL}
  ${NOISE_GLSL}
  uniform mat3 galacticAxes;
  uniform float milkyWayStrength;
  uniform float horizonSine;
  uniform float focalPx;
  // The viewport's bottom and top in clip space.
  uniform vec2 viewportClipY;
  varying vec3 vDirection;
  varying float vClipY;

  // The band and its bulge are in their true place. The dust lanes are noise.
  float getMilkyWay(vec3 direction) {
    vec3 galactic = direction * galacticAxes;
    float fromCore = length(galactic.xy - vec2(1, 0));
    vec2 point = vec2(galactic.y + 0.6 * galactic.x, 1.6 * galactic.z);
    float clouds = sampleNoise(9.0 * point).z + 0.6 * sampleNoise(23.0 * point).z + 0.35 * sampleNoise(57.0 * point).z;
    float latitude = galactic.z / (0.1 + 0.09 * exp(-8.0 * fromCore * fromCore));
    float lane = (galactic.z + 0.05 * clouds) / 0.028;
    float dust = 0.7 * exp(-lane * lane - fromCore);
    return exp(-latitude * latitude) * (0.4 + 0.7 * exp(-2.0 * fromCore * fromCore)) * (1.0 + 0.7 * clouds) * (1.0 - dust);
  }

  void main() {
    vec3 direction = normalize(vDirection);
    vec3 colour;
    if (isOrbitView) {
      // Level bands suit a backdrop better than the curves of a wide lens.
      vec3 level = normalize(vec3(normalize(direction.xy), vDirection.z));
      colour = getSkyGradient(level);
      float depth = max(0.0, -vDirection.z);
      colour = mix(colour, 0.62 * hazeColour, 1.0 - exp(-pow(depth / 0.17, 1.5)));
      colour = mix(colour, backdropColour, smoothstep(0.05, 0.7, depth));
    } else {
      // A graduated filter keeps some depth in a telephoto's sliver of sky.
      float height = smoothstep(viewportClipY.x, viewportClipY.y + 0.3, vClipY);
      colour = mix(getSkyGradient(direction), upperSkyColour * 0.9, 0.6 * height * height * (1.0 - smoothstep(0.1, 0.6, direction.z)));
      colour = applyAureole(colour, direction, 1.0);
      // Lens bloom, without which a wide lens's sun of 2 pixels would be hard to find.
      float bloom = exp(-focalPx * length(direction - sunDirection) / 9.0) * step(horizonSine, sunDirection.z);
      colour = blendScreen(colour, sunDiscColour * bloom * glowColour.r * glowColour.r);
      if (direction.z < horizonSine) colour = mix(colour, hazeColour, 0.4);
    }
    if (milkyWayStrength > 0.0) {
      float glow = milkyWayStrength * getMilkyWay(direction) * smoothstep(0.0, 0.2, direction.z);
      colour = blendScreen(colour, 0.36 * glow * mix(coronaColour, moonLitColour, min(glow, 1.0)));
    }
    float dither = (hashCell(gl_FragCoord.xy) - 0.5) / 255.0;
    gl_FragColor = paint(colour, 1.0) + vec4(vec3(dither), 0.0);
  }
`;

export const STAR_VERTEX_GLSL = /* glsl */ `
  uniform mat3 skyToClip;
  uniform mat3 galacticAxes;
  uniform float starStrength;
  uniform float pixelRatio;
  uniform vec3 coronaColour;
  attribute float brightness;
  varying vec4 vColour;
  varying float vSizePx;

  void main() {
    vec3 direction = galacticAxes * position;
    vec3 clip = skyToClip * direction;
    float visibility = smoothstep(0.0, 0.3, brightness - 1.0 + 1.7 * starStrength) * (0.3 + 0.65 * brightness);
    vColour = vec4(coronaColour, visibility * smoothstep(0.02, 0.2, direction.z));
    vSizePx = pixelRatio * (0.9 + 1.2 * brightness) + 1.0;
    gl_PointSize = vSizePx;
    gl_Position = clip.xyzz;
  }
`;
