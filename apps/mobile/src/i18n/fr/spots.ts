import type { Catalogue } from '../catalogue';
import type { spots as english } from '../en/spots';

export const spots: Catalogue<typeof english> = {
  type: {
    viewpoint: 'Point de vue',
    waterfall: 'Cascade',
    castle: 'Château',
    bridge: 'Pont',
    other: 'Autre',
  },
  deleted: '« {{name}} » supprimé',
  viewAzimuth: 'Direction de visée',
  sunrise: 'Lever du soleil',
  sunset: 'Coucher du soleil',
  travelTime: 'Temps de trajet',
  detail: {
    saved: 'Enregistré',
    save: 'Enregistrer le spot',
    firstLight: 'Premier rayon',
    lastLight: 'Dernier rayon',
    sunAllDay: 'Soleil toute la journée',
    noDirectSun: 'Pas de soleil direct',
    facts: 'À propos de ce lieu',
  },
  tool: {
    shadows: 'Ombres',
    horizon: 'Horizon',
    diorama: 'Diorama',
    ar: 'Ciel en RA',
    alignment: 'Aligner',
  },
  subject: {
    title: 'Sujet',
    tall: '{{height}} de haut',
  },
  offline: {
    ready: 'Disponible hors ligne',
    readyHint: 'Ombres, horizon et diorama fonctionnent sans réseau',
    loading: 'Enregistrement du relief',
    loadingHint: 'Pour que les outils fonctionnent sans réseau',
    missing: 'Pas encore disponible hors ligne',
    missingHint: 'Il manque du relief ou des bâtiments. Touchez pour réessayer.',
  },
  action: {
    rawWeather: 'Données météo brutes',
    directions: 'Itinéraire',
    noMapsApp: 'Aucune application de cartes sur ce téléphone.',
    addAlert: 'Ajouter une alerte',
    share: 'Partager en GPX',
    delete: 'Supprimer le spot',
  },
  edit: {
    title: 'Modifier le spot',
  },
};
