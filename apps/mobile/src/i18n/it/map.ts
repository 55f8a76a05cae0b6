import type { Catalogue } from '../catalogue';
import type { map as english } from '../en/map';

export const map: Catalogue<typeof english> = {
  zoomIn: 'Ingrandisci',
  zoomOut: 'Riduci',
  northUp: 'Orienta la mappa a nord',
  scale: 'Scala: {{length}}',
  failure: {
    title: 'Impossibile disegnare la mappa',
    text: 'Ricerca, spot e previsioni funzionano ancora. Riavviare l’app può aiutare.',
  },
  credits: {
    title: 'Crediti della mappa',
    short: '© OpenStreetMap e altri',
    publicDomain: 'Pubblico dominio',
    uses: {
      openStreetMap: 'Punti foto, cime, sentieri, acque ed edifici',
      geoNames: 'Nomi dei luoghi e ricerca',
      gshhg: 'Coste e laghi',
      naturalEarth: 'Confini, fiumi e ghiacciai',
      relief: 'Rilievo mondiale, tramite KDE Marble',
      fonts: 'Caratteri',
    },
    waterLicence: 'Licenza dei dati costieri',
  },
  locate: 'Mostra dove sono',
  settings: 'Impostazioni',
  saved: 'Salvato',
  openCentre: 'Apri il centro della mappa',
  resizeSheet: 'Alza o abbassa il pannello',
  date: {
    label: 'Giorno delle linee di sole e luna',
    reset: 'Torna a oggi',
  },
  directions: {
    sun: {
      rise: 'Alba',
      set: 'Tramonto',
    },
    moon: {
      rise: 'Sorgere della luna',
      set: 'Tramonto della luna',
    },
  },
  placeName: {
    near: 'Presso {{name}}',
    offset: '{{distance}} a {{direction}} di {{name}}',
  },
  search: {
    label: 'Cerca sulla mappa',
    placeholder: 'Belvedere, cascate, località',
    clear: 'Cancella la ricerca',
    results: 'Risultati della ricerca',
    groups: {
      coordinates: 'Coordinate',
      spot: 'I tuoi luoghi',
      point: 'Punti foto',
      town: 'Città e paesi',
      peak: 'Cime vicine',
    },
    empty: {
      title: 'Nessun risultato',
      text: 'Prova con il paese più vicino o incolla delle coordinate. I punti foto si trovano dopo aver visto la loro zona sulla mappa.',
    },
    townsFailed: 'Impossibile leggere l’elenco delle località.',
    filtered: 'Il filtro nasconde alcuni punti foto.',
  },
  filter: {
    open: 'Filtra i punti foto',
    reset: 'Mostra tutti',
    type: 'Tipo',
    distance: 'Distanza',
    inView: 'In vista',
    types: {
      viewpoint: 'Belvedere',
      waterfall: 'Cascate',
      castle: 'Castelli',
      bridge: 'Ponti',
    },
  },
  nearby: {
    label: 'Luoghi e punti foto',
    nearUser: 'Vicino a te',
    nearCentre: 'In questa zona',
    spotCount_one: '{{count, number}} luogo',
    spotCount_other: '{{count, number}} luoghi',
    pointCount_one: '{{count, number}} punto foto',
    pointCount_other: '{{count, number}} punti foto',
    hint: 'Tocca la mappa per aprire un luogo. Tieni premuto per le sue condizioni.',
    zoomedOut: 'Ingrandisci o cerca un luogo per vederne i punti foto.',
    failed: 'Alcuni punti foto non sono stati caricati.',
    offline: 'Sei offline. Vedi solo i punti foto delle zone già visitate sulla mappa.',
    noMatch: 'Qui nulla corrisponde al filtro.',
    empty: 'Qui non ci sono punti foto. Riduci o sposta la mappa.',
  },
  picker: {
    hint: 'Cerca o tocca la mappa',
    point: 'Punto sulla mappa',
    markCentre: 'Segna il centro della mappa',
    clear: 'Rimuovi il segno',
    confirm: 'Usa questo luogo',
  },
};
