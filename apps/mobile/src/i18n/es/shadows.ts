import type { Catalogue } from '../catalogue';
import type { shadows as english } from '../en/shadows';

export const shadows: Catalogue<typeof english> = {
  mapLabel: 'Mapa de sol y sombra. Toca un punto para ver sus horas de sol.',
  recentre: 'Centrar en el lugar',
  bar: {
    between: 'Sol en el punto',
    up: 'Sol todo el día',
    down: 'Sin sol directo este día',
  },
  readout: {
    azimuth: 'Acimut del sol',
    elevation: 'Altura del sol',
    directSun: 'Sol directo',
  },
  note: {
    zoomForShadows: 'Acerca el mapa para ver las sombras.',
    zoomForBuildings: 'Toca para ver horas. Acerca para ver edificios.',
    coarseTerrain: 'El relieve está incompleto lejos del lugar.',
    loadingBuildings: 'Cargando edificios…',
    guessedHeights: 'Tejados rayados: altura estimada.',
    mappedHeights: 'Sombras del relieve y los edificios.',
  },
  point: {
    title: 'Punto elegido',
    standHere: 'Situarme aquí',
    clear: 'Quitar el punto',
  },
};
