import type { Catalogue } from '../catalogue';
import type { map as english } from '../en/map';

export const map: Catalogue<typeof english> = {
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  northUp: 'Karte nach Norden ausrichten',
  scale: 'Maßstab: {{length}}',
  failure: {
    title: 'Die Karte lässt sich nicht zeichnen',
    text: 'Suche, Spots und Vorhersagen funktionieren weiter. Ein Neustart der App kann helfen.',
  },
  credits: {
    title: 'Kartenquellen',
    short: '© OpenStreetMap u. a.',
    publicDomain: 'Gemeinfrei',
    uses: {
      openStreetMap: 'Fotopunkte, Gipfel, Wege, Gewässer und Gebäude',
      geoNames: 'Ortsnamen und Suche',
      gshhg: 'Küsten und Seen',
      naturalEarth: 'Grenzen, Flüsse, Gletscher und Landschaftsnamen',
      relief: 'Weltrelief, über KDE Marble',
      fonts: 'Beschriftung',
    },
    waterLicence: 'Lizenz der Küstendaten',
  },
  locate: 'Zeigen, wo ich bin',
  settings: 'Einstellungen',
  saved: 'Gespeichert',
  openCentre: 'Kartenmitte öffnen',
  resizeSheet: 'Fenster heben oder senken',
  date: {
    label: 'Tag der Sonnen- und Mondlinien',
    reset: 'Zurück zu heute',
  },
  directions: {
    sun: {
      rise: 'Sonnenaufgang',
      set: 'Sonnenuntergang',
    },
    moon: {
      rise: 'Mondaufgang',
      set: 'Monduntergang',
    },
  },
  placeName: {
    near: 'Bei {{name}}',
    offset: '{{distance}} {{direction}} von {{name}}',
  },
  search: {
    label: 'Karte durchsuchen',
    placeholder: 'Aussichten, Wasserfälle, Orte',
    clear: 'Suche leeren',
    results: 'Suchergebnisse',
    groups: {
      coordinates: 'Koordinaten',
      spot: 'Deine Spots',
      point: 'Fotopunkte',
      town: 'Städte und Dörfer',
      peak: 'Gipfel in der Nähe',
      nature: 'Seen, Inseln und Berge',
    },
    empty: {
      title: 'Nichts gefunden',
      text: 'Versuche den nächsten Ort oder füge Koordinaten ein. Fotopunkte findest du, sobald du ihre Gegend auf der Karte gesehen hast.',
    },
    townsFailed: 'Die Ortsliste ließ sich nicht lesen.',
    filtered: 'Dein Filter blendet manche Fotopunkte aus.',
  },
  filter: {
    open: 'Fotopunkte filtern',
    reset: 'Alle zeigen',
    type: 'Art',
    distance: 'Entfernung',
    inView: 'Im Bild',
    types: {
      viewpoint: 'Aussichten',
      waterfall: 'Wasserfälle',
      castle: 'Burgen',
      bridge: 'Brücken',
    },
  },
  nearby: {
    label: 'Spots und Fotopunkte',
    nearUser: 'In deiner Nähe',
    nearCentre: 'In dieser Gegend',
    spotCount_one: '{{count, number}} Spot',
    spotCount_other: '{{count, number}} Spots',
    pointCount_one: '{{count, number}} Fotopunkt',
    pointCount_other: '{{count, number}} Fotopunkte',
    hint: 'Tippe auf die Karte, um einen Ort zu öffnen. Halte gedrückt für seine Bedingungen.',
    zoomedOut: 'Zoome hinein oder suche einen Ort, um seine Fotopunkte zu sehen.',
    failed: 'Manche Fotopunkte ließen sich nicht laden.',
    offline:
      'Du bist offline. Zu sehen sind nur Fotopunkte aus Gegenden, die du schon angesehen hast.',
    noMatch: 'Hier passt nichts zu deinem Filter.',
    empty: 'Hier sind keine Fotopunkte erfasst. Zoome heraus oder verschiebe die Karte.',
  },
  picker: {
    hint: 'Suche oder tippe auf die Karte',
    point: 'Punkt auf der Karte',
    markCentre: 'Kartenmitte markieren',
    clear: 'Markierung entfernen',
    confirm: 'Diesen Ort verwenden',
  },
};
