import type { Catalogue } from '../catalogue';
import type { spots as english } from '../en/spots';

export const spots: Catalogue<typeof english> = {
  type: {
    viewpoint: 'Punto panoramico',
    waterfall: 'Cascata',
    castle: 'Castello',
    bridge: 'Ponte',
    other: 'Altro',
  },
  deleted: '«{{name}}» eliminato',
  viewAzimuth: 'Direzione di ripresa',
  sunrise: 'Alba',
  sunset: 'Tramonto',
  travelTime: 'Tempo di viaggio',
  detail: {
    saved: 'Salvato',
    save: 'Salva luogo',
    firstLight: 'Prima luce',
    lastLight: 'Ultima luce',
    sunAllDay: 'Sole tutto il giorno',
    noDirectSun: 'Niente sole diretto',
    facts: 'Su questo luogo',
  },
  tool: {
    shadows: 'Ombre',
    horizon: 'Orizzonte',
    diorama: 'Diorama',
    ar: 'Cielo AR',
    alignment: 'Allinea',
  },
  subject: {
    title: 'Soggetto',
    tall: 'alto {{height}}',
  },
  offline: {
    ready: 'Disponibile offline',
    readyHint: 'Ombre, orizzonte e diorama funzionano senza segnale',
    loading: 'Salvataggio del terreno',
    loadingHint: 'Perché gli strumenti funzionino senza segnale',
    missing: 'Non ancora disponibile offline',
    missingHint: 'Manca parte del terreno o degli edifici. Tocca per riprovare.',
  },
  action: {
    rawWeather: 'Dati meteo grezzi',
    directions: 'Indicazioni',
    noMapsApp: 'Nessuna app di mappe su questo telefono.',
    addAlert: 'Aggiungi un avviso',
    share: 'Condividi come GPX',
    delete: 'Elimina luogo',
  },
  edit: {
    title: 'Modifica luogo',
  },
};
