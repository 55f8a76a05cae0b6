import type { Catalogue } from '../catalogue';
import type { ar as english } from '../en/ar';

export const ar: Catalogue<typeof english> = {
  title: 'AR-Himmel',
  subtitle: 'Sonne, Mond und Milchstraße im Livebild',
  summary: 'Die Bahnen von Sonne, Mond und galaktischem Zentrum über dem Horizont. {{events}}',
  changePlace: 'Ort ändern: {{name}}',
  nightMode: 'Roter Nachtmodus',
  readout: {
    label: 'Azimut und Höhe',
    up: '{{angle}} hoch',
    down: '{{angle}} tief',
  },
  target: {
    sun: 'Sonne',
    moon: 'Mond',
    galacticCentre: 'Galaktisches Zentrum',
    viewDirection: 'Blickrichtung',
    subject: 'Motiv',
  },
  targetShort: {
    sun: 'Sonne',
    moon: 'Mond',
    galacticCentre: 'Gal. Zentrum',
    viewDirection: 'Blick',
    subject: 'Motiv',
  },
  guide: {
    angle: '{{target}}: Drehwinkel',
    show: 'Drehen zu: {{target}}',
  },
  event: {
    sunHorizon: {
      rising: 'Sonnenaufgang',
      setting: 'Sonnenuntergang',
    },
    moonHorizon: {
      rising: 'Mondaufgang',
      setting: 'Monduntergang',
    },
    skyline: {
      rising: 'Erste Sonne',
      setting: 'Letzte Sonne',
    },
    day: {
      rising: 'Goldene Stunde endet',
      setting: 'Goldene Stunde',
    },
    golden: {
      rising: 'Goldene Stunde',
      setting: 'Blaue Stunde',
    },
    blue: {
      rising: 'Bürgerlich, blaue Stunde',
      setting: 'Bürgerlich endet',
    },
    nautical: {
      rising: 'Nautisch beginnt',
      setting: 'Nautisch endet',
    },
    astronomical: {
      rising: 'Astronomisch beginnt',
      setting: 'Astronomisch endet',
    },
  },
  lens: {
    label: 'Brennweite, Vollformat',
    phone: 'Handy',
    portrait: 'Hochformat',
    landscape: 'Querformat',
  },
  camera: {
    label: 'Kamerabild',
    deniedTitle: 'Kamerazugriff ist aus',
    deniedText:
      'Fellglow zeichnet den Himmel über das Livebild und nimmt nichts auf. Erlaube die Kamera in den Einstellungen oder nutze einen gemalten Himmel.',
    continue: 'Gemalten Himmel nutzen',
    failed:
      'Die Kamera startet nicht, daher ist der Himmel gemalt. Vielleicht nutzt eine andere App sie.',
  },
  calibration: {
    title: 'Kalibrieren',
    text: 'Zieh die Linien auf die echte Sonne, den Mond oder den Horizont und passe die Größe mit zwei Fingern an. Schau nie direkt in die Sonne.',
    left: 'Linien nach links',
    right: 'Linien nach rechts',
    up: 'Linien nach oben',
    down: 'Linien nach unten',
    shrink: 'Linien verkleinern',
    enlarge: 'Linien vergrößern',
    reset: 'Zurücksetzen',
  },
  lookAround: {
    title: 'Umsehen',
    text: 'Zieh den Himmel oder nutze diese Pfeile. Tippe auf einen Wegweiser am Rand, um dich zu seinem Ziel zu drehen.',
    left: 'Nach links sehen',
    right: 'Nach rechts sehen',
    up: 'Nach oben sehen',
    down: 'Nach unten sehen',
  },
  notice: {
    dismiss: 'Hinweis ausblenden',
    compass: 'Kompass kalibrieren: Schwenke das Handy fern von Metall in einer Acht.',
    align: 'Von Hand ausrichten',
    noSensor: 'Kein Bewegungssensor. Zieh, um dich umzusehen.',
    noSkyline: 'Ohne Geländedaten fehlt die Horizontlinie. Geh online, um sie zu laden.',
    elsewhere: 'Das ist der Himmel über {{name}}, {{distance}} von dir entfernt.',
    useHere: 'Himmel an meinem Standort zeigen',
  },
};
