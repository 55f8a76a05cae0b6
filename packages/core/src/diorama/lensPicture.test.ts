import { expect, test } from 'vitest';
import { ground, photographer, TELEPHOTO, VIEWPORT } from '../../test/dioramaScene';
import { sightElevationDeg } from '../alignment/sight';
import { runToEnd } from '../work/steps';
import { composeLensPicture } from './lensPicture';
import { projectDisc } from './picture';
import { createLensCamera, getLensFrame } from './sceneCamera';
import { createSceneSky } from './skyMoment';
import { buildLensSurface } from './surface';

const surface = runToEnd(buildLensSurface(ground));
const sky = createSceneSky(photographer);
const frame = getLensFrame(TELEPHOTO, VIEWPORT);

function composePicture(time, aim, landmarks = []) {
  const moment = sky.getMoment(Date.parse(time));
  const camera = createLensCamera(TELEPHOTO, aim ?? moment.sun, frame);
  return composeLensPicture({ surface, sky, moment, body: 'sun', landmarks }, camera);
}

function measureSun(time) {
  const { camera, discs } = composePicture(time);
  return projectDisc(camera, discs.sun);
}

// The sun spans 32′32″ at perihelion and 31′28″ at aphelion.
test.each([
  ['2027-01-03T11:30:00Z', 5.68],
  ['2027-07-05T11:30:00Z', 5.49],
])('at 600 mm, the sun of %s is %d mm wide on the sensor', (time, expectedMm) => {
  expect((36 * measureSun(time).width) / frame.width).toBeCloseTo(expectedMm, 2);
});

test('refraction flattens the sun on the horizon', () => {
  const { width, height } = measureSun('2027-03-20T17:29:00Z');
  expect(height / width).toBeCloseTo(0.86, 1);
});

test.each([
  ['behind the hill', '2027-03-20T05:50:00Z', ['hiddenBody']],
  ['above the hill', '2027-03-20T08:00:00Z', []],
])('a sun %s is marked accordingly', (_, time, expectedKinds) => {
  expect(composePicture(time).anchors.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('a subject 60 km away appears where the Alignment Finder puts it', () => {
  const subject = {
    id: 'subject',
    kind: 'subject',
    azimuthDeg: 10,
    distanceM: 60_000,
    altitudeM: 3500,
  };
  const aim = {
    azimuthDeg: 10,
    elevationDeg: sightElevationDeg(60_000, ground.eye.altitudeM, 3500),
  };
  const { camera, anchors } = composePicture('2027-03-20T12:00:00Z', aim, [subject]);
  expect(anchors[0].screenPoint.y).toBeCloseTo(camera.principalPoint.y, 0);
});
