export const terrain = {
  time: {
    label: 'Time of day',
    earlier: '{{step}} earlier',
    later: '{{step}} later',
  },
  date: {
    label: 'Date',
    previous: 'Previous day',
    next: 'Next day',
  },
  screen: {
    shadows: 'Shadow Map',
    horizon: 'Horizon Chart',
    diorama: 'Diorama',
  },
  caching: 'Caching data for offline use',
  tracing: 'Tracing the skyline…',
  levelHorizon: 'Flat horizon',
  notice: {
    noTerrain: 'No terrain data here. Times are for a flat horizon.',
    partialTerrain: 'Some terrain is missing, so times may be off.',
    noBuildings: 'No buildings are mapped here. Terrain only.',
    buildingsUnavailable: 'Building data is unavailable. Terrain only.',
    partialBuildings: 'Some building data is missing.',
    guessedHeights: 'Dashed buildings have a guessed height.',
  },
  status: {
    inSun: 'In sun.',
    inShade: 'In shade.',
    sunDown: 'The sun is down.',
    sunIn: 'Sun in {{duration}}.',
    shadeIn: 'Shade in {{duration}}.',
  },
  hub: {
    firstLight: 'First light',
    lastLight: 'Last light',
    directSun: 'Direct sun',
    elevation: 'elev. {{angle}}',
  },
  ring: {
    summary:
      'The skyline all around, with the paths of the sun and moon. It is highest toward {{bearing}}, at {{angle}}.',
    levelSummary: 'The paths of the sun and moon over a flat horizon.',
    northUp: 'Face north',
    turnLeft: 'Turn left',
    turnRight: 'Turn right',
  },
  strip: {
    summary: 'The view toward {{bearing}}',
    skyline: 'Skyline {{angle}}',
    field: '{{angle}} wide',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  times: {
    clears: 'clears',
    leaves: 'drops',
    almanac: 'almanac {{time}}',
    always: {
      up: 'Above the skyline all day.',
      down: 'Behind the skyline all day.',
    },
    hidden: 'Behind the skyline {{ranges}}',
    sunLate: 'The skyline holds back the sun for {{duration}}.',
    sunEarly: 'From up here the sun shows {{duration}} early.',
  },
  target: {
    label: 'Turn toward',
    view: 'View {{azimuth}}',
    subject: 'Subject',
  },
} as const;
