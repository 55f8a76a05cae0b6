const fromNorthRidge = {
  photographerName: 'North Ridge',
  photographerLat: 37.5921,
  photographerLon: -105.1655,
  photographerGroundM: 3419,
  photographerHeightM: 1.7,
  subjectName: 'Blanca Peak',
  subjectLat: 37.5775,
  subjectLon: -105.4856,
  subjectGroundM: 4313,
  subjectHeightM: 0,
  zone: 'America/Denver',
  cameraAzimuth: 266.6,
  cameraElevation: 2,
  sensor: 'fullFrame',
  orientation: 'landscape',
  orbit: null,
  note: null,
} as const;

export const SAMPLE_PLANS = [
  {
    ...fromNorthRidge,
    name: 'Moon on Blanca Peak',
    dateTime: Date.parse('2028-09-04T06:58:00-06:00'),
    body: 'moon',
    focalMm: 600,
  },
  {
    ...fromNorthRidge,
    name: 'Sunset over the massif',
    dateTime: Date.parse('2028-09-26T18:37:00-06:00'),
    body: 'sun',
    focalMm: 200,
  },
] as const;
