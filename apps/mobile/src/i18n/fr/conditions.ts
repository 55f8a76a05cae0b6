import type { Catalogue } from '../catalogue';
import type { conditions as english } from '../en/conditions';

export const conditions: Catalogue<typeof english> = {
  changePlace: '{{name}}. Changer de lieu',
  alerts: 'Alertes',
  saveSpot: 'Enregistrer comme spot',
  bestChance: 'Meilleure chance',
  face: 'Regarder vers {{bearing}}',
  none: {
    title: 'Grasse matinée',
    text: 'Rien n’a de vraie chance ici dans cette prévision. Les raisons sont sous « Non prévus ».',
  },
  timeline: {
    title: '72 h à venir',
  },
  sunriseAt: 'Lever du soleil {{time}}',
  absent: {
    title: 'Non prévus',
    more: '{{name}} et {{others}} de plus',
  },
  day: {
    title: 'Lumière',
    astronomical: 'Crépuscule astronomique',
    nautical: 'Crépuscule nautique',
    civil: 'Crépuscule civil',
    blue: 'Heure bleue',
    golden: 'Heure dorée',
    sun: 'Lever, coucher',
    skyline: 'Sur le relief',
    moon: 'Lune {{phase}}',
    always: {
      up: 'Visible tout le jour',
      down: 'Invisible tout le jour',
    },
    twilightAlways: {
      up: 'Jamais si sombre',
      down: 'Jamais si clair',
    },
    sunrise: 'Lever',
    sunset: 'Coucher',
    firstLight: 'Premier rayon',
    lastLight: 'Dernier rayon',
    later: '{{event}}, {{duration}} après',
    earlier: '{{event}}, {{duration}} avant',
    chart: 'La course du soleil devant le relief, {{range}}',
    moonless: 'Nuit noire, sans lune',
    galacticCore: 'Cœur de la Voie lactée',
  },
  tools: 'Préparer la photo',
  rawWeather: 'Données météo brutes',
  credits: 'Données : {{names}}',
  estimate: 'Les prévisions sont des estimations. Les conditions locales peuvent différer.',
  climb: {
    title: 'Au-dessus du brouillard dès {{height}}',
    text: '{{ascent}} plus haut qu’ici : {{event}}',
  },
};
