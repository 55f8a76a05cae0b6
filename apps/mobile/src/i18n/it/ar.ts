import type { Catalogue } from '../catalogue';
import type { ar as english } from '../en/ar';

export const ar: Catalogue<typeof english> = {
  title: 'Cielo in AR',
  subtitle: 'Sole, luna e Via Lattea sulla tua inquadratura',
  summary: 'I percorsi di sole, luna e centro galattico sull’orizzonte. {{events}}',
  changePlace: 'Cambia luogo: {{name}}',
  nightMode: 'Modalità notte rossa',
  readout: {
    label: 'Azimut ed elevazione',
    up: '+{{angle}}',
    down: '−{{angle}}',
  },
  target: {
    sun: 'Sole',
    moon: 'Luna',
    galacticCentre: 'Centro galattico',
    viewDirection: 'Direzione di ripresa',
    subject: 'Soggetto',
  },
  targetShort: {
    sun: 'Sole',
    moon: 'Luna',
    galacticCentre: 'Centro gal.',
    viewDirection: 'Vista',
    subject: 'Soggetto',
  },
  guide: {
    angle: '{{target}}: gradi di rotazione',
    show: 'Gira verso: {{target}}',
  },
  event: {
    sunHorizon: {
      rising: 'Alba',
      setting: 'Tramonto',
    },
    moonHorizon: {
      rising: 'Sorge la luna',
      setting: 'Tramonta la luna',
    },
    skyline: {
      rising: 'Primo raggio',
      setting: 'Ultimo raggio',
    },
    day: {
      rising: 'Fine ora d’oro',
      setting: 'Ora d’oro',
    },
    golden: {
      rising: 'Ora d’oro',
      setting: 'Ora blu',
    },
    blue: {
      rising: 'Alba civile, ora blu',
      setting: 'Fine civile',
    },
    nautical: {
      rising: 'Alba nautica',
      setting: 'Fine nautico',
    },
    astronomical: {
      rising: 'Alba astronomica',
      setting: 'Fine astronomico',
    },
  },
  lens: {
    label: 'Focale, pieno formato',
    phone: 'Telefono',
    portrait: 'Inquadratura verticale',
    landscape: 'Inquadratura orizzontale',
  },
  camera: {
    label: 'Immagine della fotocamera',
    deniedTitle: 'L’accesso alla fotocamera è disattivato',
    deniedText:
      'Fellglow disegna il cielo sull’immagine della fotocamera e non registra nulla. Consentila nelle Impostazioni o continua con un cielo dipinto.',
    continue: 'Usa un cielo dipinto',
    failed:
      'La fotocamera non si è avviata, quindi il cielo è dipinto. Forse la sta usando un’altra app.',
  },
  calibration: {
    title: 'Calibra',
    text: 'Trascina il tracciato sul vero sole, sulla luna o sull’orizzonte e pizzica per adattarne la misura. Non guardare mai il sole direttamente.',
    left: 'Tracciato a sinistra',
    right: 'Tracciato a destra',
    up: 'Tracciato in alto',
    down: 'Tracciato in basso',
    shrink: 'Riduci il tracciato',
    enlarge: 'Ingrandisci il tracciato',
    reset: 'Ripristina',
  },
  lookAround: {
    title: 'Guardati intorno',
    text: 'Trascina il cielo o usa queste frecce. Tocca una guida sul bordo per girarti verso il suo obiettivo.',
    left: 'Guarda a sinistra',
    right: 'Guarda a destra',
    up: 'Guarda in alto',
    down: 'Guarda in basso',
  },
  notice: {
    dismiss: 'Nascondi l’avviso',
    compass: 'Calibra la bussola: disegna un otto con il telefono, lontano dal metallo.',
    align: 'Allinea a mano',
    noSensor: 'Nessun sensore di movimento. Trascina per guardarti intorno.',
    noSkyline: 'Senza dati del terreno manca il profilo dell’orizzonte. Connettiti per caricarli.',
    elsewhere: 'Questo è il cielo da {{name}}, a {{distance}} da te.',
    useHere: 'Mostra il cielo dove mi trovo',
  },
};
