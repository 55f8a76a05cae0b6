import type { Catalogue } from '../catalogue';
import type { ask as english } from '../en/ask';

export const ask: Catalogue<typeof english> = {
  intro: {
    title: 'Chiedi della luce',
    text: 'L’IA spiega le previsioni di Fellglow per questo luogo: cosa è probabile, perché e quando esserci.',
  },
  suggestion: {
    title: 'Prova a chiedere',
    tomorrow: 'Domani vale la pena alzarsi presto?',
    lens: 'Quale obiettivo?',
    cold: 'Quanto freddo farà?',
    risk: '{{name}}: qual è il rischio?',
    absent: '{{name}}: perché no?',
    blueHour: 'Quando è l’ora blu?',
  },
  composer: {
    label: 'La tua domanda',
    placeholder: 'Chiedi di luce o meteo',
    send: 'Invia',
    stop: 'Interrompi',
  },
  notice: {
    offline: 'Sei offline. Le risposte precedenti restano qui.',
    noForecast: 'Senza previsione, le risposte riguardano solo sole e luna.',
    terrain: 'Caricamento del terreno, da cui dipendono le risposte.',
    skipTerrain: 'Non aspettare',
  },
  thread: {
    earlier: 'Mostra le domande precedenti',
    pending: 'Lettura della previsione…',
    source: '{{provider}}, dalla previsione. Una stima.',
    unanswered: 'Non è arrivata risposta.',
    askOther: 'Prova con {{provider}}',
    loadFailed: 'Impossibile caricare la chat.',
  },
  step: {
    leave: 'Partenza',
    start: 'Inizio',
    best: 'Ideale',
    end: 'Fine',
  },
  clear: {
    open: 'Svuota chat',
    title: 'Svuotare la chat?',
    text: 'Tutte le domande e le risposte vengono eliminate da questo dispositivo, per ogni luogo.',
  },
  context: {
    title: 'Cosa viene inviato',
    pastTitle: 'Cosa è stato inviato',
    subtitle: 'A: {{provider}}, con istruzioni fisse',
    locale: 'Lingua e unità',
    earlierTurns: 'Messaggi precedenti',
    facts: 'I risultati di Fellglow',
  },
  consent: {
    title: {
      builtin: 'Condividere con l’IA integrata?',
      own: 'Condividere con {{provider}}?',
    },
    subtitle: 'Nulla viene inviato senza il tuo consenso',
    recipient: {
      title: 'Chi lo riceve',
      builtin:
        'Il server di Fellglow e il modello di IA che usa. Il server non conserva le tue domande.',
      own: '{{provider}}, direttamente, con la tua chiave e alle sue condizioni.',
    },
    sent: {
      title: 'Cosa lascia questo dispositivo',
      text: 'La tua domanda, gli ultimi messaggi e la previsione, gli orari del cielo e le cime del luogo, con una posizione arrotondata.',
    },
    kept: {
      title: 'Cosa resta qui',
      text: 'La tua posizione esatta, i nomi e le note dei tuoi luoghi. Puoi revocare il consenso nelle impostazioni.',
    },
    allow: 'Consenti e invia',
    decline: 'Non ora',
    withdraw: 'Revoca il consenso all’IA',
    given: 'Dato a: {{provider}}. La chat resta.',
    off: 'La condivisione con l’IA è disattivata',
    offDetail: 'Fellglow chiede prima di ogni invio.',
    withdrawn: 'Consenso revocato. Non viene inviato più nulla.',
  },
  provider: {
    section: 'IA',
    title: 'Fornitore di IA',
    help: 'Mappe, meteo e pianificazione funzionano senza IA.',
    builtin: 'IA integrata',
    state: {
      builtin: 'Non serve una chiave',
      saved: 'Chiave salvata',
      missing: 'Con la tua chiave',
    },
  },
  key: {
    label: 'Chiave API di {{provider}}',
    hint: {
      device: 'Resta nell’archivio sicuro di questo telefono, mai in un backup.',
      browser: 'Un browser la conserva solo finché non chiudi o ricarichi la pagina.',
    },
    submit: 'Verifica e salva',
    replace: 'Sostituisci',
    remove: 'Rimuovi',
    accepted: 'Chiave accettata. Ora le domande vanno a {{provider}}.',
    error: {
      empty: 'Incolla prima la tua chiave.',
      malformed: 'Non è una chiave API. Copiala di nuovo dal tuo fornitore.',
      rejected: 'Chiave rifiutata. Non è stata salvata, e l’IA integrata è attiva.',
      unchecked:
        'Impossibile verificare la chiave, quindi non è stata salvata. Controlla la connessione e riprova.',
    },
  },
  failure: {
    offline: 'Sei offline, quindi non è stato inviato nulla.',
    unreachable: 'Impossibile raggiungere l’IA. Controlla la connessione.',
    timeout: 'L’IA ha impiegato troppo a rispondere.',
    limited: 'Troppe domande per ora. Attendi un po’.',
    refused: 'Il servizio di IA ha rifiutato la richiesta.',
    unavailable: 'L’IA non è disponibile al momento.',
    unreadable: 'L’IA non ha inviato una risposta utilizzabile.',
    noConsent: 'Non è stato inviato nulla, perché manca il consenso.',
    cancelled: 'Interrotto prima della risposta.',
    unconfigured:
      'L’IA integrata non è disponibile su questo server. Puoi aggiungere la tua chiave nelle impostazioni.',
    budgetSpent:
      'L’IA integrata ha raggiunto il limite di oggi. Chiedi domani o aggiungi la tua chiave nelle impostazioni.',
    quotaExceeded:
      'La tua chiave ha raggiunto un limite. Controlla quota e credito dal tuo fornitore.',
    keyMissing:
      'La tua chiave non è più su questo dispositivo. Aggiungila di nuovo nelle impostazioni.',
    keyRejected: 'Chiave rifiutata. L’IA integrata è di nuovo attiva.',
  },
  find: {
    title: 'Trova con l’IA',
    placeholder: 'Luna piena appena sopra il castello la prossima primavera',
    submit: 'Compila il modulo',
    status: {
      pending: 'Lettura della frase…',
      filled: 'Modulo compilato. Controllalo prima di cercare.',
      needsSubject: 'Scegli il soggetto qui sotto e controlla il modulo prima di cercare.',
      unchanged: 'Il modulo corrisponde già.',
      unusable:
        'Nessuna impostazione utilizzabile, il modulo è invariato. Indica sole o luna, posizione e periodo.',
    },
  },
};
