import type { Catalogue } from '../catalogue';
import type { diorama as english } from '../en/diorama';

export const diorama: Catalogue<typeof english> = {
  diameter: '{{distance}} breit',
  trueScale: 'maßstabsgetreu',
  showPlans: 'Meine Pläne zeigen',
  guessedHeights: 'Schraffierte Gebäude: Höhe geschätzt.',
  timeStep: 'Zeitschritt',
  mode: {
    orbit: 'Modell umkreisen',
    lens: 'Durchs Objektiv schauen',
  },
  move: {
    label: 'Tasten zum Bewegen und Zoomen',
    left: 'Ansicht nach links',
    right: 'Ansicht nach rechts',
    up: 'Ansicht nach oben',
    down: 'Ansicht nach unten',
  },
  aim: {
    label: 'Ausrichtung',
    sun: 'Der Sonne folgen',
    moon: 'Dem Mond folgen',
    subject: 'Aufs Motiv richten',
  },
  cloud: {
    top: 'Obergrenze {{height}}',
    below: '{{height}} unter dir, ±{{margin}}',
    above: '{{height}} über dir, ±{{margin}}',
  },
  summary: {
    orbit: '3D-Modell des Geländes, {{diameter}} breit, Blick nach {{azimuth}}.',
    lens: '3D-Ansicht mit {{focalLength}}, gerichtet auf Azimut {{azimuth}}, Höhe {{elevation}}.',
    sun: 'Sonne bei Azimut {{azimuth}}, Höhe {{elevation}}.',
    moon: 'Mond bei Azimut {{azimuth}}, Höhe {{elevation}}, {{percent}} beleuchtet.',
  },
  failure: {
    title: 'Die 3D-Ansicht ließ sich nicht starten',
    text: 'Zeiten, Finsternisse und Pläne funktionieren weiter. Das Horizontprofil zeigt den Horizont ohne 3D.',
  },
  tab: {
    label: 'Planungsmodus',
    time: 'Zeit',
    eclipse: 'Finsternis',
    alignments: 'Ausrichtung',
  },
  eclipse: {
    title: {
      partial: 'Partielle Sonnenfinsternis',
      annular: 'Ringförmige Sonnenfinsternis',
      total: 'Totale Sonnenfinsternis',
    },
    phase: {
      partial: 'Partielle Phase',
      annular: 'Ringphase',
      total: 'Totalität',
      sunDown: 'Unter dem Horizont',
    },
    contact: {
      first: 'Erster Kontakt',
      second: 'Zweiter Kontakt',
      maximum: 'Maximum',
      third: 'Dritter Kontakt',
      fourth: 'Letzter Kontakt',
    },
    previousContact: 'Vorheriger Kontakt',
    nextContact: 'Nächster Kontakt',
    time: 'Zeit während der Finsternis',
    coverage: '{{percent}} der Sonne bedeckt',
    coverageHelp:
      'Die Bedeckung ist der Anteil der Sonnenfläche, der verdeckt ist, solange die Sonne über dem Horizont steht.',
    sizeRatio: 'Mond {{ratio}} × Sonne',
    choose: 'Finsternis wählen',
    show: 'Zu dieser Finsternis',
    none: 'Bis Ende {{year}} ist von hier keine spätere Sonnenfinsternis zu sehen.',
    listTitle: 'Sonnenfinsternisse bis {{year}}',
    visibleHere: 'Von hier sichtbar',
    elsewhere: 'Von hier nicht sichtbar',
    nearEdge: 'Am Rand der Zone. Geh näher zur Zentrallinie.',
    atSunset: 'Die Sonne geht vor dem Maximum unter.',
    atSunrise: 'Die Sonne geht nach dem Maximum auf.',
    shortWarning: 'Schütze Augen und Sensor mit Sonnenfiltern.',
    warningTitle: 'Schütze deine Augen und deinen Sensor',
    warning:
      'Schon eine schmale Sichel kann Augen und Sensor zerstören. Trag eine Finsternisbrille nach ISO 12312-2, setz einen Sonnenfilter vor das Objektiv und meide optische Sucher. ND-Filter reichen nicht. Nur die Totalität ist ohne Schutz sicher.',
  },
  alignments: {
    prompt: 'Wann steht der Mond oder die Sonne im kommenden Jahr auf deinem Motiv?',
    noSubject:
      'Wähle in der Suche ein Motiv oder eine Richtung und blättere hier durch die Treffer.',
    none: 'Kein Treffer in diesem Zeitraum. Die Suche zeigt, was am nächsten kommt.',
    position: 'Treffer {{position}} von {{total}}',
    previous: 'Vorheriger Treffer',
    next: 'Nächster Treffer',
    show: 'Zu diesem Treffer',
    clear: 'Neue Suche',
  },
  hidden: {
    sun: 'Sonne, verdeckt',
    moon: 'Mond, verdeckt',
  },
  unnamed: {
    photographer: 'Standpunkt',
    subject: 'Motiv',
  },
};
