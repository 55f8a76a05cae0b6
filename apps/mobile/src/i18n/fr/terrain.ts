import type { Catalogue } from '../catalogue';
import type { terrain as english } from '../en/terrain';

export const terrain: Catalogue<typeof english> = {
  time: {
    label: 'Heure',
    earlier: '{{step}} plus tôt',
    later: '{{step}} plus tard',
  },
  date: {
    label: 'Date',
    previous: 'Jour précédent',
    next: 'Jour suivant',
  },
  screen: {
    shadows: 'Carte des ombres',
    horizon: 'Profil d’horizon',
    diorama: 'Diorama',
  },
  caching: 'Mise en cache pour le hors-ligne',
  tracing: 'Calcul de l’horizon…',
  levelHorizon: 'Horizon plat',
  notice: {
    noTerrain: 'Pas de données de relief ici. Les heures valent pour un horizon plat.',
    partialTerrain: 'Une partie du relief manque : les heures peuvent varier.',
    noBuildings: 'Aucun bâtiment cartographié ici. Relief seul.',
    buildingsUnavailable: 'Données des bâtiments indisponibles. Relief seul.',
    partialBuildings: 'Il manque des données de bâtiments.',
    guessedHeights: 'La hauteur des bâtiments en pointillé est estimée.',
  },
  status: {
    inSun: 'Au soleil.',
    inShade: 'À l’ombre.',
    sunDown: 'Soleil couché.',
    sunIn: 'Soleil dans {{duration}}.',
    shadeIn: 'Ombre dans {{duration}}.',
  },
  hub: {
    firstLight: 'Soleil dès',
    lastLight: 'Ombre dès',
    directSun: 'Soleil',
    elevation: 'haut. {{angle}}',
  },
  ring: {
    summary:
      'L’horizon sur 360°, avec les trajectoires du soleil et de la lune. Il culmine à {{angle}} vers {{bearing}}.',
    levelSummary: 'Les trajectoires du soleil et de la lune sur un horizon plat.',
    northUp: 'Regarder au nord',
    turnLeft: 'Tourner à gauche',
    turnRight: 'Tourner à droite',
  },
  strip: {
    summary: 'La vue vers {{bearing}}',
    skyline: 'Horizon {{angle}}',
    field: 'champ {{angle}}',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
  },
  times: {
    clears: 'paraît',
    leaves: 'part',
    almanac: 'almanach {{time}}',
    always: {
      up: 'Au-dessus de l’horizon toute la journée.',
      down: 'Derrière l’horizon toute la journée.',
    },
    hidden: 'Derrière l’horizon {{ranges}}',
    sunLate: 'L’horizon retarde le soleil de {{duration}}.',
    sunEarly: 'D’ici, le soleil paraît {{duration}} plus tôt.',
  },
  target: {
    label: 'Se tourner vers',
    view: 'Vue {{azimuth}}',
    subject: 'Sujet',
  },
};
