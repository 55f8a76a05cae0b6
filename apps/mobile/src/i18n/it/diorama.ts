import type { Catalogue } from '../catalogue';
import type { diorama as english } from '../en/diorama';

export const diorama: Catalogue<typeof english> = {
  diameter: 'largo {{distance}}',
  trueScale: 'scala reale',
  showPlans: 'Mostra i miei piani',
  guessedHeights: 'Edifici tratteggiati: altezza stimata.',
  timeStep: 'Passo temporale',
  mode: {
    orbit: 'Ruota attorno al plastico',
    lens: 'Guarda attraverso l’obiettivo',
  },
  move: {
    label: 'Pulsanti per spostare e zoomare',
    left: 'Sposta la vista a sinistra',
    right: 'Sposta la vista a destra',
    up: 'Sposta la vista in alto',
    down: 'Sposta la vista in basso',
  },
  aim: {
    label: 'Puntamento',
    sun: 'Segui il sole',
    moon: 'Segui la luna',
    subject: 'Punta sul soggetto',
  },
  cloud: {
    top: 'Sommità nubi {{height}}',
    below: '{{height}} sotto di te, ±{{margin}}',
    above: '{{height}} sopra di te, ±{{margin}}',
  },
  summary: {
    orbit: 'Plastico 3D del terreno, largo {{diameter}}, rivolto a {{azimuth}}.',
    lens: 'Vista 3D a {{focalLength}}, puntata su azimut {{azimuth}}, altezza {{elevation}}.',
    sun: 'Sole ad azimut {{azimuth}}, altezza {{elevation}}.',
    moon: 'Luna ad azimut {{azimuth}}, altezza {{elevation}}, illuminata al {{percent}}.',
  },
  failure: {
    title: 'Impossibile avviare la vista 3D',
    text: 'Orari, eclissi e piani funzionano ancora. Il profilo dell’orizzonte lo mostra senza 3D.',
  },
  tab: {
    label: 'Modalità di pianificazione',
    time: 'Ora',
    eclipse: 'Eclissi',
    alignments: 'Allineamenti',
  },
  eclipse: {
    title: {
      partial: 'Eclissi parziale di Sole',
      annular: 'Eclissi anulare di Sole',
      total: 'Eclissi totale di Sole',
    },
    phase: {
      partial: 'Fase parziale',
      annular: 'Fase anulare',
      total: 'Totalità',
      sunDown: 'Sotto l’orizzonte',
    },
    contact: {
      first: 'Primo contatto',
      second: 'Secondo contatto',
      maximum: 'Massimo',
      third: 'Terzo contatto',
      fourth: 'Ultimo contatto',
    },
    previousContact: 'Contatto precedente',
    nextContact: 'Contatto successivo',
    time: 'Ora durante l’eclissi',
    coverage: '{{percent}} del Sole coperto',
    coverageHelp:
      'La copertura è la parte del disco solare nascosta mentre il Sole è sopra l’orizzonte.',
    sizeRatio: 'Luna {{ratio}} × Sole',
    choose: 'Scegli un’eclissi',
    show: 'Vai a questa eclissi',
    none: 'Da qui non è visibile un’altra eclissi di Sole fino a fine {{year}}.',
    listTitle: 'Eclissi di Sole fino al {{year}}',
    visibleHere: 'Visibili da qui',
    elsewhere: 'Non visibili da qui',
    nearEdge: 'Al limite della fascia. Spostati verso il centro.',
    atSunset: 'Il Sole tramonta prima del massimo.',
    atSunrise: 'Il Sole sorge dopo il massimo.',
    shortWarning: 'Proteggi occhi e sensore con un filtro solare.',
    warningTitle: 'Proteggi gli occhi e il sensore',
    warning:
      'Anche una sottile falce di Sole può accecare e bruciare il sensore. Usa occhiali ISO 12312-2, monta un filtro solare davanti all’obiettivo ed evita i mirini ottici. Un filtro ND non basta. Solo la totalità è sicura senza protezione.',
  },
  alignments: {
    prompt: 'Quando la luna o il sole si posa sul tuo soggetto nel prossimo anno?',
    noSubject: 'Scegli un soggetto o una direzione nella ricerca, poi scorri qui i risultati.',
    none: 'Nessun risultato in queste date. La ricerca mostra il passaggio più vicino.',
    position: 'Risultato {{position}} di {{total}}',
    previous: 'Risultato precedente',
    next: 'Risultato successivo',
    show: 'Vai a questo risultato',
    clear: 'Nuova ricerca',
  },
  hidden: {
    sun: 'Sole, nascosto',
    moon: 'Luna, nascosta',
  },
  unnamed: {
    photographer: 'Punto di ripresa',
    subject: 'Soggetto',
  },
};
