import type { Catalogue } from '../catalogue';
import type { shadows as english } from '../en/shadows';

export const shadows: Catalogue<typeof english> = {
  mapLabel: 'Carte du soleil et de l’ombre. Touchez un point pour voir ses heures de soleil.',
  recentre: 'Centrer sur le lieu',
  bar: {
    between: 'Soleil sur place',
    up: 'Soleil toute la journée',
    down: 'Pas de soleil direct ce jour-là',
  },
  readout: {
    azimuth: 'Azimut du soleil',
    elevation: 'Hauteur du soleil',
    directSun: 'Soleil direct',
  },
  note: {
    zoomForShadows: 'Zoomez pour voir les ombres.',
    zoomForBuildings: 'Touchez pour les heures, zoomez pour le bâti.',
    coarseTerrain: 'Le relief est incomplet loin du lieu.',
    loadingBuildings: 'Chargement des bâtiments…',
    guessedHeights: 'Toits hachurés : hauteur estimée.',
    mappedHeights: 'Ombres du relief et des bâtiments.',
  },
  point: {
    title: 'Point choisi',
    standHere: 'Se placer ici',
    clear: 'Effacer le point',
  },
};
