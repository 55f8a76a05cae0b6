import type { Catalogue } from '../catalogue';
import type { terrain as english } from '../en/terrain';

export const terrain: Catalogue<typeof english> = {
  time: {
    label: 'Uhrzeit',
    earlier: '{{step}} früher',
    later: '{{step}} später',
  },
  date: {
    label: 'Datum',
    previous: 'Vorheriger Tag',
    next: 'Nächster Tag',
  },
  screen: {
    shadows: 'Schattenkarte',
    horizon: 'Horizontprofil',
    diorama: 'Diorama',
  },
  caching: 'Daten werden offline gespeichert',
  tracing: 'Horizont wird berechnet…',
  levelHorizon: 'Flacher Horizont',
  notice: {
    noTerrain: 'Hier fehlen Geländedaten. Die Zeiten gelten für einen flachen Horizont.',
    partialTerrain: 'Ein Teil des Geländes fehlt, die Zeiten können abweichen.',
    noBuildings: 'Hier sind keine Gebäude kartiert. Nur Gelände.',
    buildingsUnavailable: 'Gebäudedaten sind nicht verfügbar. Nur Gelände.',
    partialBuildings: 'Ein Teil der Gebäudedaten fehlt.',
    guessedHeights: 'Bei gestrichelten Gebäuden ist die Höhe geschätzt.',
  },
  status: {
    inSun: 'In der Sonne.',
    inShade: 'Im Schatten.',
    sunDown: 'Keine Sonne.',
    sunIn: 'Sonne in {{duration}}.',
    shadeIn: 'Schatten in {{duration}}.',
  },
  hub: {
    firstLight: 'Sonne ab',
    lastLight: 'Sonne bis',
    directSun: 'Sonne',
    elevation: 'Höhe {{angle}}',
  },
  ring: {
    summary:
      'Der Horizont ringsum mit den Bahnen von Sonne und Mond. Mit {{angle}} ist er in Richtung {{bearing}} am höchsten.',
    levelSummary: 'Die Bahnen von Sonne und Mond über einem flachen Horizont.',
    northUp: 'Nach Norden blicken',
    turnLeft: 'Nach links drehen',
    turnRight: 'Nach rechts drehen',
  },
  strip: {
    summary: 'Der Blick in Richtung {{bearing}}',
    skyline: 'Horizont {{angle}}',
    field: '{{angle}} breit',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
  },
  times: {
    clears: 'ab',
    leaves: 'bis',
    almanac: 'Almanach {{time}}',
    always: {
      up: 'Den ganzen Tag über dem Horizont.',
      down: 'Den ganzen Tag hinter dem Horizont.',
    },
    hidden: 'Verdeckt {{ranges}}',
    sunLate: 'Der Horizont hält die Sonne {{duration}} zurück.',
    sunEarly: 'Hier oben zeigt sich die Sonne {{duration}} früher.',
  },
  target: {
    label: 'Ausrichten auf',
    view: 'Blick {{azimuth}}',
    subject: 'Motiv',
  },
};
