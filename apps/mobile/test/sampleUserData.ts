import { USER_TABLES } from '@/userData/tables';

export const SAMPLE_SPOT = {
  id: 'spot-1',
  name: 'Sea & "Stack" 🌅 Höhe',
  lat: 47.5576,
  lon: 10.7498,
  elevationM: null,
  type: 'viewpoint',
  osmId: 'node/123',
  viewAzimuthDeg: 0,
  subjectLat: 47.56,
  subjectLon: 10.75,
  subjectHeightM: 65,
  subjectName: 'Castle',
  zone: 'Europe/Berlin',
  note: 'First line\nSecond line with \\ and "checksum":1}',
  travelMinutes: 40,
  createdAt: 1_824_154_800_000,
};

export const SAMPLE_PLAN = {
  id: 'plan-1',
  name: 'Moon over the castle',
  photographerLat: 47.5576,
  photographerLon: 10.7498,
  photographerName: null,
  photographerGroundM: 812.5,
  photographerHeightM: 1.7,
  subjectLat: null,
  subjectLon: null,
  subjectName: null,
  subjectGroundM: null,
  subjectHeightM: null,
  dateTime: 1_824_200_000_000.25,
  zone: 'Europe/Berlin',
  orbit: { azimuthDeg: 120, pitchDeg: 30, diameterM: 12_000 },
  cameraAzimuth: 121.4,
  cameraElevation: 3.2,
  focalMm: 400,
  body: 'moon',
  sensor: 'fullFrame',
  orientation: 'landscape',
  note: null,
  createdAt: 1_824_154_800_000,
};

const SAMPLE_SETTINGS = {
  units: 'imperial',
  language: 'de',
  theme: 'dark',
  onboardedAt: 1_824_000_000_000,
  selectedPlace: { name: null, lat: 47.1, lon: 11.2, elevationM: null, zone: 'Europe/Vienna' },
  lastPosition: { lat: 47.2, lon: 11.3, seenAtMs: 1_824_100_000_000 },
  home: { name: 'Home', lat: 47.3, lon: 11.4, elevationM: null, zone: 'Europe/Vienna' },
  quietHours: { startMinute: 1320, endMinute: 360 },
  cameraFocalMm: 26,
};

/** One spot, one plan and non-default settings, with `settings` and `tables` laid over them. */
export function createSampleUserData({ settings, tables } = {}) {
  const emptyTables = Object.fromEntries(USER_TABLES.map(({ name }) => [name, []]));
  return {
    settings: { ...SAMPLE_SETTINGS, ...settings },
    tables: { ...emptyTables, Spot: [SAMPLE_SPOT], Plan: [SAMPLE_PLAN], ...tables },
  };
}
