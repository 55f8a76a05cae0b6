const fromSanLuisLakes = {
  photographerName: 'San Luis Lakes',
  photographerLat: 37.6729,
  photographerLon: -105.7275,
  photographerGroundM: 2309,
  photographerHeightM: 1.7,
  subjectName: 'Blanca Peak',
  subjectLat: 37.5775,
  subjectLon: -105.4856,
  subjectGroundM: 4313,
  subjectHeightM: 0,
  zone: 'America/Denver',
  cameraAzimuth: 116.4,
  cameraElevation: 4.8,
  sensor: 'fullFrame',
  orientation: 'landscape',
  orbit: null,
  note: null,
} as const;

export const SAMPLE_PLANS = [
  {
    ...fromSanLuisLakes,
    name: 'Moon on Blanca Peak',
    dateTime: Date.parse('2028-08-04T20:19:00-06:00'),
    body: 'moon',
    focalMm: 600,
  },
  {
    ...fromSanLuisLakes,
    name: 'Sunrise over the massif',
    dateTime: Date.parse('2027-11-11T07:10:00-07:00'),
    body: 'sun',
    focalMm: 200,
  },
] as const;
