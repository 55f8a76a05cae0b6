import type { Catalogue } from '../catalogue';
import type { weather as english } from '../en/weather';

export const weather: Catalogue<typeof english> = {
  day: 'Jour',
  hourly: 'Heure par heure',
  earlier: 'Heures précédentes',
  later: 'Heures suivantes',
  field: {
    agreement: 'Accord modèles',
    aerosols: 'Aérosols',
    opticalDepth: 'épaisseur optique',
    spread: 'Écart de rosée',
    wind: 'Vent {{height}}',
    windsAloft: 'Vent en altitude',
  },
  clockChange: 'Changement d’heure : ce jour compte {{hours}} heures.',
  tableNote:
    'Moyennes des modèles météo. L’accord compare leurs nuages. Les flèches suivent le vent ; un tiret signifie indisponible.',
  twilight: {
    title: 'Trajet des rayons au crépuscule',
    model: 'Modèle météo',
    morning: 'Aube',
    evening: 'Soir',
    none: 'Pas de crépuscule ce jour-là',
  },
  airports: {
    dewPoint: 'Point de rosée',
    cloudBase: 'Base des nuages',
    none: 'Aucun aérodrome proche n’a émis d’observation.',
  },
  sources: 'Sources',
  source: {
    weather: 'Modèles météo',
    sunPaths: 'Nuages vers le soleil',
    valley: 'Fond de vallée',
    recentWeather: 'Trois dernières semaines',
    aerosols: 'Aérosols',
    sea: 'État de la mer',
    metar: 'Observations d’aérodromes',
    kp: 'Prévision Kp',
    skyBrightness: 'Luminosité du ciel',
  },
  sourceState: {
    ok: 'disponible',
    stale: 'non actualisé',
    none: 'rien pour ce lieu',
  },
};
