import type { Catalogue } from '../catalogue';
import type { outlook as english } from '../en/outlook';

export const outlook: Catalogue<typeof english> = {
  title: 'Ausblick',
  periods: 'Tageszeit',
  period: {
    dawn: 'Morgen',
    day: 'Tag',
    dusk: 'Abend',
    night: 'Nacht',
  },
  today: {
    dawn: 'Heute früh',
    day: 'Heute tagsüber',
    dusk: 'Heute Abend',
    night: 'Heute Nacht',
  },
  tomorrow: {
    dawn: 'Morgen früh',
    day: 'Morgen tagsüber',
    dusk: 'Morgen Abend',
    night: 'Morgen Nacht',
  },
  verdict: {
    go: 'Los',
    maybe: 'Vielleicht',
    sleepIn: 'Schlafen',
    stayIn: 'Auslassen',
    unknown: 'Keine Daten',
  },
  leaveBy: 'Abfahrt bis',
  leaveNow: 'Jetzt losfahren',
  unreachable: 'Nicht mehr erreichbar',
  inView: 'In deiner Blickrichtung',
  behind: 'Entgegen deiner Blickrichtung',
  aboveCloud: '{{height}} über den Wolken',
  underCloud: 'In oder unter den Wolken',
  nothingLikely: 'Nichts Besonderes in Sicht',
  noneSelectedLikely: 'Keine der gewählten Bedingungen in Sicht',
  noForecast: 'Keine Vorhersage für diese Zeit',
  progress: {
    forecasts: 'Vorhersagen: {{done}} von {{total}} Spots',
    terrain: 'Gelände einrechnen: {{done}} von {{total}} Spots',
  },
  missing_one: 'Für {{count}} Spot fehlt die Vorhersage.',
  missing_other: 'Für {{count}} Spots fehlt die Vorhersage.',
  offline: 'Du bist offline',
  more: {
    title: '{{shown}} von {{total}} Spots',
    text: 'Jeder weitere Spot braucht eigene Vorhersage- und Geländedaten. Das kostet Zeit und Datenvolumen.',
    action: '{{total}} weitere prüfen',
    limit:
      'Mehr vergleicht der Ausblick nicht auf einmal. Wähle für die übrigen ein Zuhause in ihrer Nähe.',
  },
  empty: {
    title: 'Für welchen Spot lohnt sich der Wecker?',
    text: 'Speichere ein paar Spots, und der Ausblick bewertet sie für jeden Morgen, Tag, Abend und jede Nacht.',
  },
  grid: {
    show: 'Alle drei Tage zeigen',
    hide: 'Rangliste zeigen',
    title: 'Drei Tage im Überblick',
  },
  filter: {
    title: 'Filter',
    active: 'Filter (aktiv)',
    conditions: 'Bedingungen',
    conditionsHint: 'Ohne Auswahl zählen alle 16.',
    reset: 'Filter zurücksetzen',
    noSpots: 'Kein Spot im Umkreis von {{distance}}',
    noSpotsText: 'Vergrößere den Umkreis oder miss von einem anderen Ort.',
  },
  radius: {
    label: 'Maximale Entfernung',
    any: 'Unbegrenzt',
  },
  origin: {
    label: 'Gemessen ab',
    position: 'Letzte Position',
    home: 'Zuhause',
    chooseHome: 'Zuhause wählen',
    homeHint: '{{name}}. Tippe erneut auf Zuhause, um es zu ändern.',
    positionHint:
      '{{name}}, {{ago}}. Fellglow liest deine Position nur, solange die App offen ist.',
    missing: 'Wähle, von wo aus Entfernungen gemessen werden.',
  },
  readyOffline_one: 'Vorhersage offline gespeichert, bis {{time}}',
  readyOffline_other: '{{count}} Vorhersagen offline gespeichert, bis {{time}}',
  unchecked_one: 'An {{count}} Spot mangels Daten nicht geprüft: {{names}}.',
  unchecked_other: 'An {{count}} Spots mangels Daten nicht geprüft: {{names}}.',
  unavailable: 'Nicht prüfbar: {{names}}',
  partlyUnavailable: 'Nicht prüfbar: {{names}}. Der Rest ist unwahrscheinlich.',
};
