/** How a measured value is written. The comments give the unit that core returns. */
export const QUANTITIES = [
  'percent', // 0 to 100
  'temperature', // °C
  'temperatureChange', // K
  'speed', // m/s
  'height', // m
  'waveHeight', // m, worth a decimal
  'distance', // km
  'rain', // mm
  'snow', // cm
  'degrees',
  'hours',
  'seconds',
  'irradiance', // W/m²
  'opticalDepth',
  'skyBrightness', // mag/arcsec²
  'kp',
  'ratio',
] as const;
export type Quantity = (typeof QUANTITIES)[number];

/** Every factor, with the quantity of its measured value. The comments say what is measured. */
export const FACTOR_QUANTITIES = {
  lightPath: 'percent', // share of the low sun's light that arrives
  lowCanvas: 'percent', // low cloud to colour
  midCanvas: 'percent',
  highCanvas: 'percent',
  openView: 'percent', // lower cloud that hides the sight
  cleanAir: 'opticalDepth',
  visibility: 'distance',
  dry: 'rain', // in the hour
  clearSky: 'percent', // total cloud
  calm: 'speed',
  sunHeight: 'degrees',
  sunOverSkyline: 'degrees', // negative behind the terrain
  litFace: 'degrees', // summit's bearing from the point opposite the sun
  clearSummit: 'percent', // cloud between the viewer's height and the summit's
  snowySummit: 'temperature', // recent mean at the summit
  moistLayer: 'percent', // highest humidity over the valley
  aboveCloud: 'height', // spot over the cloud top; negative inside or under it
  valleyView: 'height', // the lowest ground in sight; listed only when the cloud lies under it
  lid: 'temperatureChange', // warming across the cloud top
  windAtTop: 'speed',
  skyAbove: 'percent', // cloud above the spot
  valleyFog: 'percent', // chance of fog on the valley floor
  saturation: 'temperatureChange', // dew-point spread around sunrise
  lastingSaturation: 'temperatureChange', // dew-point spread 1 to 3 h after sunrise
  dryHours: 'percent', // share of dry hours in the night and morning
  hollow: 'height', // ground against its surroundings; negative in a hollow
  moistGround: 'rain', // over 48 h
  warmWater: 'temperatureChange', // water minus air
  openWater: 'temperature', // 21-day mean, which tells ice
  calmSea: 'waveHeight',
  current: 'ratio', // a river ripples by itself; has no value
  frostGrowth: 'hours', // at the full rate
  staysFrozen: 'temperature',
  newSnow: 'snow', // still on the trees
  crossWind: 'speed', // across the crest
  windAngle: 'degrees', // off square to the ridge
  stableAir: 'temperatureChange', // rise in potential temperature over 2 km above the crest
  trappedWaves: 'ratio', // Scorer parameter, lower layer over upper
  moistAloft: 'percent', // highest humidity above the crest
  steadyWind: 'degrees', // turning with height
  ridgeRelief: 'height',
  cloudNearby: 'height', // spot over the cloud top
  dropBehind: 'height', // how far the ground opposite the sun falls below the cloud top
  liquidDrops: 'temperature',
  rainfall: 'rain', // in the hour
  showery: 'percent', // share of the rain that falls as showers
  directSun: 'irradiance',
  brokenCloud: 'percent', // total cloud
  breakers: 'waveHeight',
  swellAngle: 'degrees', // off square to the shore
  swellPeriod: 'seconds',
  onshoreWind: 'speed',
  darkness: 'degrees', // the sun's elevation
  coreHeight: 'degrees',
  darkSky: 'skyBrightness', // without the moon
  moonlight: 'percent', // the moon's lit share; 0 while it is down
  ovalReach: 'kp', // forecast Kp, scored by how near it brings the oval
  activity: 'kp',
  polarCap: 'degrees', // geomagnetic latitude
  substormHours: 'hours', // from the most active time of night
} as const satisfies Record<string, Quantity>;
export type FactorCode = keyof typeof FACTOR_QUANTITIES;
export const FACTOR_CODES = Object.keys(FACTOR_QUANTITIES) as FactorCode[];

/** What rules a condition out at this place and season, whatever the weather does. */
export const GATE_CODES = [
  'noTwilight',
  'noDaylight',
  'noLowSun', // terrain hides it, or it never stands that low or high
  'noDarkness',
  'noSummit',
  'summitsBacklit',
  'noValleyBelow',
  'noDropBehind', // no steep ground opposite the low sun
  'noRidge',
  'noWater',
  'noCoast',
  'coreTooLow', // or behind terrain, while it is dark
  'lightPollution',
  'tooFarFromOval',
] as const;
export type GateCode = (typeof GATE_CODES)[number];

/** Inputs that can be missing, or only estimated. */
export const INPUT_CODES = [
  'weather',
  'forecastRange', // the stored forecast ends before the next chance
  'otherModels', // fewer than three answered
  'cloudLayers',
  'upperAir',
  'visibility',
  'humidity',
  'precipitation',
  'gusts',
  'sunshine',
  'showers',
  'pastWeather', // the last 48 h
  'recentWeather', // the 21-day mean
  'sunPaths',
  'aerosols',
  'sea',
  'wavePeriod',
  'waveAngle',
  'waterTemperature',
  'kp',
  'skyBrightness',
  'terrain',
  'waterMap',
] as const;
export type InputCode = (typeof INPUT_CODES)[number];

export const WARNING_CODES = ['thunder', 'waves', 'lensDew'] as const;
export type WarningCode = (typeof WARNING_CODES)[number];

/** Facts worth a line that change no figure. */
export const NOTE_CODES = [
  'arriveEarly', // 20 minutes before the window
  'frontLit', // the saved view
  'sideLit',
  'backLit',
  'rime', // grown in freezing fog
  'fogReported', // by a nearby airport
  'tideNotIncluded',
] as const;
export type NoteCode = (typeof NOTE_CODES)[number];

/** What the photographer faces. */
export const TARGET_CODES = [
  'sun',
  'awayFromSun',
  'acrossLight',
  'savedView',
  'subject',
  'summit',
  'ridge',
  'valley',
  'water',
  'sea',
  'galacticCore',
  'oval',
  'overhead',
] as const;
export type TargetCode = (typeof TARGET_CODES)[number];

/** The hourly curves that explain a prediction. */
export const CURVE_QUANTITIES = {
  temperature: 'temperature',
  waterTemperature: 'temperature',
  dewPointSpread: 'temperatureChange',
  wind: 'speed',
  gusts: 'speed',
  precipitation: 'rain',
  cloudCover: 'percent',
  directSun: 'irradiance',
  frostGrowth: 'hours',
  snowOnTrees: 'snow',
  crossWind: 'speed',
  humidityAloft: 'percent',
  breakers: 'waveHeight',
  swellPeriod: 'seconds',
} as const satisfies Record<string, Quantity>;
export type CurveCode = keyof typeof CURVE_QUANTITIES;
export const CURVE_CODES = Object.keys(CURVE_QUANTITIES) as CurveCode[];

export const DAY_PARTS = ['morning', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];
