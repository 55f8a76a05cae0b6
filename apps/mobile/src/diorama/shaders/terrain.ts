import { MAP_SPACE_GLSL, NOISE_GLSL } from './common';
import { LIGHTING_GLSL } from './lighting';

/** Stands for NaN in a height texture, because phone GPUs need not support NaN. */
export const UNKNOWN_HEIGHT_M = -9999;
export const MAX_HOLE_COUNT = 12;

export const HEIGHT_GRID_GLSL = /* glsl */ `
  ${MAP_SPACE_GLSL}
  uniform highp sampler2D heights;
  uniform vec4 gridRect;
  uniform vec3 cutCircle;
  uniform float cloudTopM;

  vec2 getCellSizeM() {
    return gridRect.zw / vec2(textureSize(heights, 0));
  }

  float readHeightM(ivec2 cell) {
    return texelFetch(heights, clamp(cell, ivec2(0), textureSize(heights, 0) - 1), 0).r;
  }

  // Phones need not support linear filtering of float textures.
  float interpolateHeightM(vec2 mapPoint) {
    vec2 point = (mapPoint - gridRect.xy) / getCellSizeM() - 0.5;
    ivec2 cell = ivec2(point);
    vec2 weight = fract(point);
    return mix(
      mix(readHeightM(cell), readHeightM(cell + ivec2(1, 0)), weight.x),
      mix(readHeightM(cell + ivec2(0, 1)), readHeightM(cell + 1), weight.x),
      weight.y
    );
  }
`;

const VARYINGS_GLSL = /* glsl */ `
  varying vec3 vPoint;
  varying vec2 vMapPoint;
  varying vec2 vSlope;
  varying float vAltitudeM;
  varying float vConvexity;
  varying float vKnown;
`;

export const TERRAIN_VERTEX_GLSL = /* glsl */ `
  ${HEIGHT_GRID_GLSL}
  ${VARYINGS_GLSL}
  uniform bool isOrbitView;
  uniform int slopeRadius;
  uniform int holeCount;
  // West, south, east and north edges of the areas that finer grids draw.
  uniform vec4 holes[${MAX_HOLE_COUNT}];
  attribute vec2 patchCell;

  const float SKIRT_DEPTH_CELLS = 6.0;

  // Lowering these vertices hides a grid under finer ones, and closes the cracks between them.
  bool isSkirt(ivec2 cell, ivec2 lastCell, vec2 mapPoint) {
    bool isHidden = any(equal(cell, ivec2(0))) || any(equal(cell, lastCell));
    for (int index = 0; index < holeCount; index++) {
      vec4 hole = holes[index];
      isHidden = isHidden || (all(greaterThan(mapPoint, hole.xy)) && all(lessThan(mapPoint, hole.zw)));
    }
    return isHidden;
  }

  void main() {
    ivec2 lastCell = textureSize(heights, 0) - 1;
    ivec2 cell = min(ivec2(patchCell + position.xy), lastCell);
    vec2 cellSizeM = getCellSizeM();
    vMapPoint = gridRect.xy + (vec2(cell) + 0.5) * cellSizeM;
    vAltitudeM = readHeightM(cell);

    ivec2 before = max(cell - slopeRadius, 0);
    ivec2 after = min(cell + slopeRadius, lastCell);
    vec2 beforeM = vec2(readHeightM(ivec2(before.x, cell.y)), readHeightM(ivec2(cell.x, before.y)));
    vec2 afterM = vec2(readHeightM(ivec2(after.x, cell.y)), readHeightM(ivec2(cell.x, after.y)));
    vec2 spanM = vec2(after - before) * cellSizeM;
    vSlope = (afterM - beforeM) / spanM;
    vConvexity = dot(2.0 * vAltitudeM - beforeM - afterM, 1.0 / abs(spanM));

    vec2 fromCentre = vMapPoint - cutCircle.xy;
    if (isOrbitView && length(fromCentre) > cutCircle.z) {
      vMapPoint = cutCircle.xy + normalize(fromCentre) * cutCircle.z;
      vAltitudeM = interpolateHeightM(vMapPoint);
    }

    vKnown = step(${UNKNOWN_HEIGHT_M / 10}, vAltitudeM);
    vPoint.xy = toSceneSpace(vMapPoint);
    vPoint.z = getSceneHeight(vPoint.xy, max(vAltitudeM, cloudTopM));
    float skirtM = !isOrbitView && isSkirt(cell, lastCell, vMapPoint) ? SKIRT_DEPTH_CELLS * cellSizeM.x : 0.0;
    gl_Position = projectionMatrix * viewMatrix * vec4(vPoint.xy, vPoint.z - skirtM, 1.0);
  }
`;

export const TERRAIN_FRAGMENT_GLSL = /* glsl */ `
  ${LIGHTING_GLSL}
  ${NOISE_GLSL}
  ${VARYINGS_GLSL}
  uniform float slopeScale;
  uniform float contourIntervalM;
  uniform float cloudTopM;
  uniform float pixelRatio;
  uniform vec2 tintRangeM;
  uniform bool hasSea;
  uniform sampler2D waterMask;
  uniform vec4 waterRect;
  // The unit vector of the lens's azimuth, and half its field of view in radians.
  uniform vec3 lensSector;
  uniform vec3 cutCircle;

  const int OCTAVE_COUNT = 4;
  const mat2 OCTAVE_ROTATION = mat2(0.8, 0.6, -0.6, 0.8);

  // Texture for the shading only. Its octaves follow the zoom, so it is equally fine at any distance.
  vec3 sampleDetail(float finestM, float coarsestM) {
    float level = log2(finestM);
    vec3 sum = vec3(0.0);
    for (int octave = 0; octave < OCTAVE_COUNT; octave++) {
      float octaveLevel = floor(level) + float(octave);
      float wavelengthM = exp2(octaveLevel);
      float weight = octave == 0 ? 1.0 - fract(level) : octave == OCTAVE_COUNT - 1 ? fract(level) : 1.0;
      mat2 rotation = mod(octaveLevel, 2.0) < 1.0 ? OCTAVE_ROTATION : OCTAVE_ROTATION * OCTAVE_ROTATION;
      vec3 noise = sampleNoise(rotation * vMapPoint / wavelengthM + 17.0 * octaveLevel);
      sum += vec3(noise.xy * rotation, noise.z) * weight * min(1.0, coarsestM / wavelengthM);
    }
    return sum;
  }

  // Between a pixel's width and its length on the ground, which is greater at a grazing angle.
  float getFootprintM(float pixelM, vec2 slope) {
    float cosine = dot(normalize(vec3(-slope, 1.0)), normalize(cameraPosition - vPoint));
    return pixelM * inversesqrt(0.02 + abs(cosine));
  }

  vec3 getGroundAlbedo(float steepness, float noise) {
    float height = (vAltitudeM - tintRangeM.x) / (tintRangeM.y - tintRangeM.x) + 0.07 * noise;
    vec3 albedo = mix(lowlandColour, foothillColour, smoothstep(0.02, 0.3, height + 0.3 * steepness));
    albedo = mix(albedo, uplandColour, smoothstep(0.28, 0.5, height));
    albedo = mix(albedo, rockColour, smoothstep(0.62, 0.86, height + 0.3 * steepness));
    albedo = mix(albedo, summitColour, smoothstep(0.72, 0.98, height));
    if (!isOrbitView) albedo *= 0.66 + 0.4 * albedo;
    // Pale crests and dark gullies keep the relief legible in frontal light.
    return albedo * (1.0 + 0.09 * noise + clamp(0.45 * vConvexity, -0.22, 0.1));
  }

  // Contours show the shape of gentle ground, and fade out where the shading does.
  float getContour() {
    float level = vAltitudeM / contourIntervalM;
    float levelsPerPixel = max(1e-5, length(vec2(dFdx(level), dFdy(level))));
    float line = clamp(0.5 + 0.4 * pixelRatio - abs(fract(level) - 0.5) / levelsPerPixel, 0.0, 1.0);
    return isOrbitView ? line * (1.0 - smoothstep(0.12, 0.35, levelsPerPixel * pixelRatio)) : 0.0;
  }

  vec3 shadeWater(vec3 detail, float light) {
    vec3 view = normalize(vPoint - cameraPosition);
    vec3 reflection = reflect(view, normalize(vec3(0.012 * detail.xy, 1.0)));
    reflection.z = abs(reflection.z) + 0.04;
    float fresnel = 0.3 + 0.55 * pow(1.0 - abs(view.z), 4.0);
    vec3 depths = waterColour * (1.5 * ambientColour.g + 0.3 * lightStrength * light * directColour.r);
    vec3 colour = mix(depths, getSkyGradient(reflection), fresnel);
    vec3 offAxis = (reflection - lightDirection) * vec3(14.0, 14.0, 4.0);
    return blendScreen(colour, 0.7 * directColour * lightStrength * light * exp(-dot(offAxis, offAxis)));
  }

  vec3 applyCloud(vec3 colour, float pixelM, float light) {
    vec3 billow = sampleDetail(9.0 * getFootprintM(pixelM, vec2(0)), 4000.0);
    float opacity = smoothstep(-70.0, 70.0, cloudTopM - vAltitudeM + 50.0 * billow.z);
    // Cloud scatters light through its billows, so it is bright even under a grazing sun.
    float relief = 0.3 * billow.z - 0.13 * dot(billow.xy, lightDirection.xy);
    vec3 shade = blendScreen(0.85 * ambientColour, (0.44 + 0.2 * relief) * oppositeSkyColour);
    vec3 lit = mix(directColour, cloudColour, 0.35 * directColour.r);
    float direct = lightStrength * light * clamp(0.55 + 0.5 * lightDirection.z + relief, 0.0, 1.0);
    return mix(colour, mix(shade, lit, direct), opacity);
  }

  vec3 applyLensSector(vec3 colour, float pixelM) {
    float distanceM = length(vPoint.xy);
    float sidewaysM = abs(dot(vPoint.xy, vec2(lensSector.y, -lensSector.x)));
    float offAxisRad = atan(sidewaysM, dot(vPoint.xy, lensSector.xy));
    float insidePx = (lensSector.z - offAxisRad) * distanceM / pixelM;
    float opacity = 0.13 * smoothstep(-0.5, 0.5, insidePx) + 0.3 * (1.0 - smoothstep(0.2, 1.2, abs(insidePx)));
    return mix(colour, markColour, opacity * (1.0 - smoothstep(0.1, 0.7, distanceM / cutCircle.z)));
  }

  void main() {
    #ifdef HAS_UNKNOWN_CELLS
      if (vKnown < 0.999) discard;
    #endif
    float pixelM = distance(vPoint, cameraPosition) / focalPx;
    vec3 detail = sampleDetail(2.4 * getFootprintM(pixelM, vSlope), 90.0);
    float steepness = length(vSlope);
    vec2 slope = vSlope * slopeScale + detail.xy * (0.012 + 0.24 * min(steepness, 1.0));
    float light = getUnshadowedFraction(vMapPoint, 0.3 * detail.xy);
    vec3 colour = shadeSurface(getGroundAlbedo(steepness, detail.z), normalize(vec3(-slope, 1.0)), light);
    colour *= 1.0 - 0.16 * getContour();

    #ifdef HAS_WATER
      // The server replaces the sea floor with a height of exactly 0.
      float sea = hasSea ? 1.0 - smoothstep(0.1, 0.4, abs(vAltitudeM)) : 0.0;
      float water = max(sea, smoothstep(0.4, 0.6, textureLod(waterMask, getRectUv(waterRect, vMapPoint), 0.0).r));
      if (water > 0.0) colour = mix(colour, shadeWater(detail, light), water);
    #endif
    #ifdef HAS_CLOUD
      if (vAltitudeM < cloudTopM + 150.0) colour = applyCloud(colour, pixelM, light);
    #endif
    if (isOrbitView) colour = applyLensSector(colour, pixelM);
    gl_FragColor = paint(applyHaze(colour, vPoint), 1.0);
  }
`;
