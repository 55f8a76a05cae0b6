export const ar = {
  title: 'AR Sky',
  subtitle: 'Sun, moon and Milky Way over your view',
  summary: 'The paths of the sun, moon and galactic centre over the horizon. {{events}}',
  changePlace: 'Change place: {{name}}',
  nightMode: 'Red night mode',
  readout: {
    label: 'Azimuth and elevation',
    up: '{{angle}} up',
    down: '{{angle}} down',
  },
  target: {
    sun: 'Sun',
    moon: 'Moon',
    galacticCentre: 'Galactic centre',
    viewDirection: 'Viewing direction',
    subject: 'Subject',
  },
  targetShort: {
    sun: 'Sun',
    moon: 'Moon',
    galacticCentre: 'Gal. centre',
    viewDirection: 'View',
    subject: 'Subject',
  },
  guide: {
    angle: '{{target}}: degrees to turn',
    show: 'Turn to: {{target}}',
  },
  event: {
    sunHorizon: {
      rising: 'Sunrise',
      setting: 'Sunset',
    },
    moonHorizon: {
      rising: 'Moonrise',
      setting: 'Moonset',
    },
    skyline: {
      rising: 'First sun',
      setting: 'Last sun',
    },
    day: {
      rising: 'Golden hour ends',
      setting: 'Golden hour',
    },
    golden: {
      rising: 'Golden hour',
      setting: 'Blue hour',
    },
    blue: {
      rising: 'Civil dawn, blue hour',
      setting: 'Civil ends',
    },
    nautical: {
      rising: 'Nautical dawn',
      setting: 'Nautical ends',
    },
    astronomical: {
      rising: 'Astronomical dawn',
      setting: 'Astronomical ends',
    },
  },
  lens: {
    label: 'Focal length, full frame',
    phone: 'Phone',
    portrait: 'Portrait frame',
    landscape: 'Landscape frame',
  },
  camera: {
    label: 'Live camera',
    deniedTitle: 'Camera access is off',
    deniedText:
      'Fellglow draws the sky over the camera’s live view and records nothing. Allow the camera in Settings, or go on over a painted sky.',
    continue: 'Use a painted sky',
    failed: 'The camera didn’t start, so the sky is painted. Another app may be using it.',
  },
  calibration: {
    title: 'Calibrate',
    text: 'Drag the overlay onto the real sun, moon or skyline, and pinch until its size fits. Never look straight at the sun.',
    left: 'Move overlay left',
    right: 'Move overlay right',
    up: 'Move overlay up',
    down: 'Move overlay down',
    shrink: 'Shrink overlay',
    enlarge: 'Enlarge overlay',
    reset: 'Reset',
  },
  lookAround: {
    title: 'Look around',
    text: 'Drag the sky or use these arrows. Tap a guide at the edge to turn straight to its target.',
    left: 'Look left',
    right: 'Look right',
    up: 'Look up',
    down: 'Look down',
  },
  notice: {
    dismiss: 'Dismiss note',
    compass: 'Calibrate the compass: wave the phone in a figure of eight, away from metal.',
    align: 'Align by hand',
    noSensor: 'No motion sensor. Drag to look around.',
    noSkyline: 'Terrain is unavailable, so there is no skyline. Connect to load it.',
    elsewhere: 'This is the sky at {{name}}, {{distance}} from where you are.',
    useHere: 'Show the sky where I am',
  },
} as const;
