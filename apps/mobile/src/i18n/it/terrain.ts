import type { Catalogue } from '../catalogue';
import type { terrain as english } from '../en/terrain';

export const terrain: Catalogue<typeof english> = {
  time: {
    label: 'Ora del giorno',
    earlier: '{{step}} prima',
    later: '{{step}} dopo',
  },
  date: {
    label: 'Data',
    previous: 'Giorno precedente',
    next: 'Giorno successivo',
  },
  screen: {
    shadows: 'Mappa ombre',
    horizon: 'Profilo dell’orizzonte',
    diorama: 'Diorama',
  },
  caching: 'Salvataggio dei dati per l’uso offline',
  tracing: 'Calcolo dell’orizzonte…',
  levelHorizon: 'Orizzonte piatto',
  notice: {
    noTerrain: 'Nessun dato del terreno qui. Gli orari valgono per un orizzonte piatto.',
    partialTerrain: 'Manca parte del terreno: gli orari possono variare.',
    noBuildings: 'Nessun edificio mappato qui. Solo terreno.',
    buildingsUnavailable: 'Dati degli edifici non disponibili. Solo terreno.',
    partialBuildings: 'Mancano alcuni dati degli edifici.',
    guessedHeights: 'L’altezza degli edifici tratteggiati è stimata.',
  },
  status: {
    inSun: 'Al sole.',
    inShade: 'In ombra.',
    sunDown: 'Niente sole.',
    sunIn: 'Sole tra {{duration}}.',
    shadeIn: 'Ombra tra {{duration}}.',
  },
  hub: {
    firstLight: 'Sole dalle',
    lastLight: 'Ombra dalle',
    directSun: 'Sole diretto',
    elevation: 'alt. {{angle}}',
  },
  ring: {
    summary:
      'L’orizzonte completo, con i percorsi di sole e luna. Culmina a {{angle}} verso {{bearing}}.',
    levelSummary: 'I percorsi di sole e luna su un orizzonte piatto.',
    northUp: 'Guarda a nord',
    turnLeft: 'Gira a sinistra',
    turnRight: 'Gira a destra',
  },
  strip: {
    summary: 'La vista verso {{bearing}}',
    skyline: 'Orizzonte {{angle}}',
    field: 'campo {{angle}}',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
  },
  times: {
    clears: 'appare',
    leaves: 'cala',
    almanac: 'almanacco {{time}}',
    always: {
      up: 'Sopra l’orizzonte tutto il giorno.',
      down: 'Dietro l’orizzonte tutto il giorno.',
    },
    hidden: 'Dietro l’orizzonte {{ranges}}',
    sunLate: 'L’orizzonte ritarda il sole di {{duration}}.',
    sunEarly: 'Da quassù il sole appare {{duration}} prima.',
  },
  target: {
    label: 'Girati verso',
    view: 'Vista {{azimuth}}',
    subject: 'Soggetto',
  },
};
