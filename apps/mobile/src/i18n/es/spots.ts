import type { Catalogue } from '../catalogue';
import type { spots as english } from '../en/spots';

export const spots: Catalogue<typeof english> = {
  type: {
    viewpoint: 'Mirador',
    waterfall: 'Cascada',
    castle: 'Castillo',
    bridge: 'Puente',
    other: 'Otro',
  },
  deleted: '«{{name}}» eliminado',
  viewAzimuth: 'Dirección de vista',
  sunrise: 'Salida del sol',
  sunset: 'Puesta del sol',
  travelTime: 'Tiempo de viaje',
  detail: {
    saved: 'Guardado',
    save: 'Guardar lugar',
    firstLight: 'Primera luz',
    lastLight: 'Última luz',
    sunAllDay: 'Sol todo el día',
    noDirectSun: 'Sin sol directo',
    facts: 'Sobre este lugar',
  },
  tool: {
    shadows: 'Sombras',
    horizon: 'Horizonte',
    diorama: 'Diorama',
    ar: 'Cielo RA',
    alignment: 'Alinear',
  },
  subject: {
    title: 'Motivo',
    tall: '{{height}} de alto',
  },
  offline: {
    ready: 'Disponible sin conexión',
    readyHint: 'Sombras, horizonte y diorama funcionan sin cobertura',
    loading: 'Guardando el terreno',
    loadingHint: 'Para que las herramientas funcionen sin cobertura',
    missing: 'Aún no disponible sin conexión',
    missingHint: 'Falta parte del terreno o de los edificios. Toca para reintentar.',
  },
  action: {
    rawWeather: 'Datos meteorológicos',
    directions: 'Cómo llegar',
    noMapsApp: 'No hay ninguna app de mapas en este teléfono.',
    addAlert: 'Añadir una alerta',
    share: 'Compartir como GPX',
    delete: 'Eliminar lugar',
  },
  edit: {
    title: 'Editar lugar',
  },
};
