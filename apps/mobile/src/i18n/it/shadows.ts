import type { Catalogue } from '../catalogue';
import type { shadows as english } from '../en/shadows';

export const shadows: Catalogue<typeof english> = {
  mapLabel: 'Mappa di sole e ombra. Tocca un punto per le sue ore di sole.',
  recentre: 'Centra sul luogo',
  bar: {
    between: 'Sole sul posto',
    up: 'Sole tutto il giorno',
    down: 'Niente sole diretto in questo giorno',
  },
  readout: {
    azimuth: 'Azimut del sole',
    elevation: 'Altezza del sole',
    directSun: 'Sole diretto',
  },
  note: {
    zoomForShadows: 'Ingrandisci per vedere le ombre.',
    zoomForBuildings: 'Tocca per gli orari, ingrandisci per gli edifici.',
    coarseTerrain: 'Il terreno è incompleto lontano dal luogo.',
    loadingBuildings: 'Caricamento degli edifici…',
    guessedHeights: 'Tetti tratteggiati: altezza stimata.',
    mappedHeights: 'Ombre di terreno ed edifici.',
  },
  point: {
    title: 'Punto scelto',
    standHere: 'Mettiti qui',
    clear: 'Rimuovi il punto',
  },
};
