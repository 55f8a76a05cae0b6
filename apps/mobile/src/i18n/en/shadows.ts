export const shadows = {
  mapLabel: 'Map of sun and shade. Tap a point for its hours of sun.',
  recentre: 'Centre on the spot',
  bar: {
    between: 'Sun on the spot',
    up: 'Sun all day',
    down: 'No direct sun on this day',
  },
  readout: {
    azimuth: 'Sun azimuth',
    elevation: 'Sun height',
    directSun: 'Direct sun',
  },
  note: {
    zoomForShadows: 'Zoom in to see shadows.',
    zoomForBuildings: 'Tap for sun times. Zoom in for buildings.',
    coarseTerrain: 'Terrain is incomplete away from the spot.',
    loadingBuildings: 'Loading buildings…',
    guessedHeights: 'Hatched roofs have a guessed height.',
    mappedHeights: 'Shadows of terrain and buildings.',
  },
  point: {
    title: 'Tapped point',
    standHere: 'Stand here',
    clear: 'Clear the point',
  },
} as const;
