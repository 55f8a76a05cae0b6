export const detail = {
  share: {
    title: 'Share card',
    action: 'Share',
    privacy: 'It names the place and carries no coordinates.',
    image: 'Card for {{name}}',
    estimate: 'An estimate: local conditions may differ',
    failed: 'Couldn’t share the card. Try again.',
  },
  window: '{{start}} to {{end}}',
  chance: 'Chance',
  face: 'Face',
  state: {
    live: 'Forecast',
    stored: 'As you last saw it',
    judged: 'Kept as you judged it',
  },
  earlyJudgement:
    'This is still to come. An answer now freezes the prediction, and doesn’t tune later chances.',
  why: 'Why',
  limiting: 'Limiting',
  factorScore: 'How favourable it is',
  you: 'You',
  models: {
    title: 'Chance by model',
    agreement: 'Agreement {{value}}',
    noAnswer: 'no answer: it lacks a value that this needs',
  },
  missing: {
    title: 'Unavailable: {{inputs}}',
    text: 'The band reaches lower to allow for it.',
    noPrediction: 'Without it there is no prediction. That doesn’t mean that nothing will happen.',
  },
  calibrated: {
    title: 'Tuned by your judgements',
    text: 'The models give {{from}}. Your History makes it {{to}}.',
  },
  impossible: {
    title: 'Not possible here',
    text: 'The place or the season rules it out, whatever the weather: {{reason}}.',
    action: 'Find another place',
  },
  alert: {
    action: 'Alert me',
    needsSpot: 'Save this place first',
    needsSpotText:
      'Alerts watch your saved spots. Once this place is one of them, you can add an alert for it here.',
  },
  warning: {
    thunder: 'Stay off ridges, summits and open water, and leave at the first rumble.',
    waves:
      'Single waves run far higher than the rest. Keep well above wet rock, and never turn your back on the sea.',
    lensDew: 'The air is close to its dew point. Bring a lens heater or a hand warmer.',
  },
  cloudLayer: {
    low: 'Low cloud',
    mid: 'Mid cloud',
    high: 'High cloud',
  },
  rayPath: {
    title: 'Path of the light',
    summary: 'Cross-section toward the sun',
    arriving_one: '{{count}} of {{total}} rays gets through',
    arriving_other: '{{count}} of {{total}} rays get through',
    localOnly: 'From local cloud only',
    pathCloud: 'Cloud toward the sun',
    clear: 'Open path',
    clearText: 'little in the light’s way',
    terrain: 'Terrain',
    stops_one: 'stops {{count}} ray',
    stops_other: 'stops {{count}} rays',
    dims: 'dims the light',
    toSun: 'To the sun →',
    layer: {
      low: 'Low',
      mid: 'Mid',
      high: 'High',
    },
    target: {
      low: 'Low cloud above you, {{height}}',
      mid: 'Mid cloud above you, {{height}}',
      high: 'Cirrus above you, {{height}}',
      summit: 'The summit, {{height}}',
    },
    noTarget: 'Hardly any cloud to light',
  },
  cloudTop: {
    title: 'Cloud top and you',
    range: 'Cloud top between {{low}} and {{high}}',
    margin: 'above the cloud',
    climbAbove: 'Climb above',
    floor: 'Valley floor {{height}}',
    position: {
      above: 'You stand above it',
      uncertain: 'Too close to call',
      below: 'You stand too low',
      noCloud: 'No cloud in the valley',
    },
  },
  night: {
    title: 'Through the night',
    coreAt: 'Core {{elevation}} high at {{time}}',
    core: 'Galactic core',
    dark: 'Dark',
    moonless: 'No moon',
    clear: 'Clear',
  },
  aurora: {
    title: 'Kp index',
    finding: '{{forecast}} forecast, {{needed}} needed',
    forecast: 'Forecast',
    needed: 'Needed',
    overhead: 'Overhead',
  },
  curves: {
    title: 'The deciding hours',
    valuesAt: 'Values at {{time}}',
    above: 'best above {{value}}',
    below: 'best below {{value}}',
    range: 'Range of models',
    favourable: 'Favourable',
  },
  curve: {
    temperature: 'Temperature',
    waterTemperature: 'Water temperature',
    dewPointSpread: 'Dew-point spread',
    wind: 'Wind',
    gusts: 'Gusts',
    precipitation: 'Precipitation',
    cloudCover: 'Cloud cover',
    directSun: 'Direct sun',
    frostGrowth: 'Frost growth',
    snowOnTrees: 'Snow on the trees',
    crossWind: 'Wind across the ridge',
    humidityAloft: 'Humidity aloft',
    breakers: 'Breaker height',
    swellPeriod: 'Swell period',
  },
  advice: {
    tip: 'Shooting tip',
    needs: 'What it takes',
    notes: 'Good to know',
    up: '{{angle}} up',
    down: '{{angle}} down',
  },
  target: {
    sun: 'Toward the sun',
    awayFromSun: 'With the sun at your back',
    acrossLight: 'Across the light',
    savedView: 'Your saved view',
    subject: 'Toward your subject',
    summit: 'Toward the summit',
    ridge: 'Over the ridge',
    valley: 'Over the valley',
    water: 'Across the water',
    sea: 'Out to sea',
    galacticCore: 'Toward the galactic core',
    oval: 'Toward the auroral oval',
    overhead: 'High overhead',
  },
  note: {
    arriveEarly: 'Be set up 20 minutes before the window: colour can come early.',
    frontLit: 'Your saved view is lit from the front.',
    sideLit: 'Your saved view is lit from the side.',
    backLit: 'Your saved view is backlit.',
    rime: 'Freezing fog should add rime on the windward side.',
    fogReported: 'A nearby airport already reports fog.',
    tideNotIncluded: 'The tide is not included, so check a tide table.',
  },
  tip: {
    colourfulDawn:
      'Compose in the dark and expose for the red channel. The best colour comes before the sun does.',
    afterglow:
      'Stay after sunset, since the highest cloud lights last. Fix the white balance on daylight, and look behind you too.',
    goldenLight:
      'Side light shows the land’s shape best. Shade the lens, or half hide the sun at f/16 for a star.',
    alpenglow: 'Use a long lens and meter on the lit rock. Let the valley fall into blue shade.',
    cloudInversion:
      'Pick out islands of ridge with a long lens. An exposure of 30 s or more makes the cloud flow.',
    groundFog:
      'Stand just above the fog and shoot toward the light. Add a stop, or the meter turns it grey.',
    steamFog:
      'Backlight the steam against a dark shore. Stay at 1/125 s or faster to keep the wisps.',
    reflectingWater:
      'Get low on the sheltered shore. Turn the polariser back, or it removes the reflection.',
    hoarfrost:
      'Work along the edge of the shade, as the sun melts it in minutes. Backlight makes the crystals sparkle.',
    freshSnow:
      'Plan your steps before you walk into the frame. Add one to two stops to keep the snow white.',
    lenticularClouds:
      'They stand still for hours, so wait for low light. Weigh the tripod down against gusts.',
    brockenSpectre:
      'Look for the rings around your shadow’s head, from safe ground. Focus by hand and underexpose a little.',
    rainbow:
      'A whole bow needs about 19 mm on full frame. Turn a polariser slowly: it can deepen the bow or erase it.',
    bigSurf:
      'Shoot from high ground with a long lens. 1/1000 s freezes the spray, and 1/4 s draws its lines.',
    milkyWay: 'Start at 20 mm, f/2.8, 15 s and ISO 3200. Focus by hand on a bright star.',
    aurora:
      'Start wide open at 5 s and ISO 3200, and go shorter when it dances. A test frame finds it before your eyes do.',
  },
  needs: {
    colourfulDawn: 'Mid or high cloud overhead, and a long gap in the cloud toward the rising sun.',
    afterglow: 'Mid or high cloud overhead, and a long gap in the cloud toward the set sun.',
    goldenLight: 'A low sun that clears the skyline, in clean air, with no cloud in front of it.',
    alpenglow: 'A high, clear summit that faces the sun while the valley lies in shade.',
    cloudInversion:
      'Cold, moist air trapped in a valley under warmer air, and a viewpoint above it.',
    groundFog: 'A clear, calm night that cools moist air to its dew point, best in a hollow.',
    steamFog: 'Open water that is much warmer than the air over it, and little wind.',
    reflectingWater: 'Ice-free water nearby, almost no wind and no rain.',
    hoarfrost: 'Hours of moist air below freezing, and frost that lasts until daylight.',
    freshSnow:
      'New snow that neither wind nor thaw has stripped from the trees, then a clearing sky.',
    lenticularClouds:
      'Strong, steady wind across a mountain ridge, in stable air with a moist layer.',
    brockenSpectre: 'A low sun behind you, and cloud just below a steep drop in front of you.',
    rainbow: 'Rain in front of you, and direct sun behind you, lower than 42°.',
    bigSurf: 'A high, long swell that runs straight at an open coast.',
    milkyWay: 'The galactic core above the skyline on a clear, moonless night, far from towns.',
    aurora: 'Enough geomagnetic activity to bring the auroral oval near, and a dark, clear sky.',
  },
  windowLegend: 'Window',
} as const;
