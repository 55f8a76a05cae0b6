import type { Catalogue } from '../catalogue';
import type { conditions as english } from '../en/conditions';

export const conditions: Catalogue<typeof english> = {
  changePlace: '{{name}}. Ort wechseln',
  alerts: 'Alarme',
  saveSpot: 'Als Spot speichern',
  bestChance: 'Beste Chance',
  face: 'Blick nach {{bearing}}',
  none: {
    title: 'Ausschlafen',
    text: 'In dieser Vorhersage hat hier nichts eine echte Chance. Die Gründe stehen unter „Nicht erwartet“.',
  },
  timeline: {
    title: 'Nächste 72 h',
  },
  sunriseAt: 'Sonnenaufgang {{time}}',
  absent: {
    title: 'Nicht erwartet',
    more: '{{name}} und {{others}} weitere',
  },
  day: {
    title: 'Licht',
    astronomical: 'Astronomische Dämmerung',
    nautical: 'Nautische Dämmerung',
    civil: 'Bürgerliche Dämmerung',
    blue: 'Blaue Stunde',
    golden: 'Goldene Stunde',
    sun: 'Auf-, Untergang',
    skyline: 'Über dem Gelände',
    moon: 'Mond {{phase}}',
    always: {
      up: 'Ganztags am Himmel',
      down: 'Ganztags nicht zu sehen',
    },
    twilightAlways: {
      up: 'Nie so dunkel',
      down: 'Nie so hell',
    },
    sunrise: 'Aufgang',
    sunset: 'Untergang',
    firstLight: 'Erstes Licht',
    lastLight: 'Letztes Licht',
    later: '{{event}}, {{duration}} später',
    earlier: '{{event}}, {{duration}} früher',
    chart: 'Die Sonnenbahn vor dem Gelände, {{range}}',
    moonless: 'Dunkel, ohne Mond',
    galacticCore: 'Milchstraßenzentrum',
  },
  tools: 'Aufnahme planen',
  rawWeather: 'Wetter-Rohdaten',
  credits: 'Daten: {{names}}',
  estimate: 'Vorhersagen sind Schätzungen. Vor Ort kann es anders sein.',
  climb: {
    title: 'Über dem Nebel ab {{height}}',
    text: '{{ascent}} höher als hier: {{event}}',
  },
};
