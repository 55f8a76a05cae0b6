export function createSpot(overrides) {
  return {
    id: 'spot',
    name: 'North Ridge',
    lat: 37.5921,
    lon: -105.1655,
    elevationM: null,
    type: 'viewpoint',
    osmId: null,
    viewAzimuthDeg: null,
    subjectLat: null,
    subjectLon: null,
    subjectHeightM: null,
    subjectName: null,
    zone: 'America/Denver',
    note: null,
    travelMinutes: null,
    createdAt: 0,
    ...overrides,
  };
}
