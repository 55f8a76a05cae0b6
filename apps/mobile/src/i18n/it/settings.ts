import type { Catalogue } from '../catalogue';
import type { settings as english } from '../en/settings';

export const settings: Catalogue<typeof english> = {
  title: 'Impostazioni',
  subscription: {
    viewPlan: 'Vedi il piano annuale',
    manageHelp: 'Modificalo o disdicilo nell’account del tuo store.',
  },
  display: {
    title: 'Aspetto',
    language: 'Lingua',
    units: 'Unità',
    theme: 'Tema',
    help: 'La luce rossa mantiene gli occhi abituati al buio.',
  },
  units: {
    metric: 'Metriche',
    imperial: 'Imperiali',
  },
  theme: {
    system: 'Auto',
    light: 'Chiaro',
    dark: 'Scuro',
    red: 'Luce rossa',
  },
  tables: {
    spots: 'Spot',
    plans: 'Piani',
    judgements: 'Previsioni valutate',
    alerts: 'Avvisi',
    chatMessages: 'Messaggi della chat',
  },
  backup: {
    title: 'Backup',
    help: 'Non c’è un account, quindi conserva il file al sicuro. Contiene i tuoi spot esatti e non è cifrato.',
    create: 'Salva un backup',
    createDetail: 'Dati e impostazioni in un solo file',
    creating: 'Preparazione del file…',
    failed: 'Impossibile creare il backup. Controlla lo spazio libero e riprova.',
    tooLarge:
      'Un backup contiene fino a {{megabytes}} MB. Cancella la chat o alcuni spot e riprova.',
  },
  restore: {
    open: 'Ripristina un backup',
    openDetail: 'Sostituisce i dati su questo dispositivo',
    reading: 'Verifica del file…',
    title: 'Ripristinare questo backup?',
    text: 'È del {{date}} alle {{time}} e sostituisce dati e impostazioni su questo dispositivo.',
    onDevice: 'Ora',
    inBackup: 'Backup',
    confirm: 'Ripristina',
    done: 'Il backup è stato ripristinato.',
    chooseAnother: 'Scegli un altro file',
    unchanged: 'Su questo dispositivo non è cambiato nulla.',
    failure: {
      unreadable: {
        title: 'Impossibile leggere il file',
        text: 'Se è nel cloud, scaricalo prima su questo dispositivo.',
      },
      tooLarge: {
        title: 'Il file è troppo grande',
        text: 'Un backup di Fellglow non supera mai {{megabytes}} MB.',
      },
      notBackup: {
        title: 'Non è un backup di Fellglow',
        text: 'Cerca un file il cui nome inizia con «fellglow-backup». Gli spot di altre app si importano nelle Impostazioni.',
      },
      truncated: {
        title: 'Il backup è incompleto',
        text: 'Manca la fine del file. Copialo o scaricalo di nuovo.',
      },
      corrupt: {
        title: 'Il backup è danneggiato',
        text: 'Il contenuto non è quello salvato da Fellglow. Prova con un’altra copia.',
      },
      newerVersion: {
        title: 'Il backup richiede un Fellglow più recente',
        text: 'È stato salvato da una versione successiva. Aggiorna l’app e poi ripristinalo.',
      },
    },
  },
  cache: {
    title: 'Memoria',
    clear: 'Svuota la cache delle previsioni',
    stored_one: '{{count}} previsione salvata offline',
    stored_other: '{{count}} previsioni salvate offline',
    empty: 'Nessuna previsione salvata',
    cleared: 'La cache delle previsioni è stata svuotata.',
  },
  about: {
    title: 'Informazioni',
    version: 'Versione {{version}}',
  },
  deletion: {
    open: 'Elimina tutto',
    title: 'Eliminare tutto?',
    text: 'Dati, impostazioni e terreno offline vengono rimossi per sempre. La prova o l’abbonamento continua.',
    backupFirst: 'Prima salva un backup',
    confirm: 'Elimina per sempre',
    done: 'È stato eliminato tutto.',
    failed: 'Impossibile eliminare tutto. Riprova.',
    affected: 'Su questo dispositivo',
  },
  privacy: {
    title: 'Cosa lascia questo dispositivo',
    headline: 'I tuoi spot restano tuoi',
    summary: 'Niente account, pubblicità o tracciamento.',
    groups: {
      device: 'Resta su questo dispositivo',
      server: 'Inviato al server di Fellglow',
      onRequest: 'Solo quando lo chiedi tu',
    },
    help: {
      device: 'Il backup di sistema del telefono può includere i dati dell’app.',
      server:
        'Come ogni server vede il tuo indirizzo IP, ma Fellglow non lo registra. Interroga per te le fonti meteo e cartografiche e conserva le risposte per area, non per persona.',
    },
    items: {
      work: {
        title: 'Spot, piani e cronologia',
        text: 'Con note, avvisi e cronologia della chat.',
      },
      position: {
        title: 'La tua posizione esatta',
        text: 'Letta solo ad app aperta. Sole, luna, allineamenti e ricerca dei luoghi sono calcolati qui.',
      },
      camera: {
        title: 'L’immagine della fotocamera',
        text: 'La vista AR la mostra senza mai registrarla.',
      },
      forecast: {
        title: 'Una posizione arrotondata',
        text: 'Per previsioni e avvisi, a 0,01°: circa {{distance}}.',
      },
      tiles: {
        title: 'Riquadri di mappa',
        text: 'Quali riquadri di terreno, edifici e punti foto caricare per le zone che guardi o salvi.',
      },
      ai: {
        title: 'Domande all’IA',
        text: 'Con il tuo consenso, la domanda, gli ultimi messaggi e la previsione, gli orari del cielo e le cime del luogo vanno al fornitore scelto, con posizione e quota arrotondate, ma non i nomi né le note dei tuoi luoghi. La tua chiave va solo al suo fornitore.',
      },
      files: {
        title: 'Schede, esportazioni e backup',
        text: 'Vanno dove li mandi tu. Una scheda nomina il luogo senza coordinate. Esportazioni e backup contengono posizioni esatte.',
      },
      purchase: {
        title: 'Il tuo acquisto',
        text: 'Lo gestisce il tuo store. Fellglow non vede mai i dati di pagamento.',
      },
    },
  },
  credits: {
    title: 'Crediti e licenze',
    forecast: 'Meteo e terreno',
    forecastHelp:
      'Le fonti della tua ultima previsione. Fellglow ne unisce i dati e ricava le proprie stime.',
    noForecast: 'Ancora nessuna previsione',
    noForecastDetail:
      'Ogni previsione cita le sue fonti. Compaiono qui appena ne viene caricata una.',
    map: 'Mappa e luoghi',
    software: 'Software e caratteri',
    uses: {
      weather: 'Modelli meteo',
      sunPaths: 'Percorsi crepuscolari',
      valley: 'Terreno',
      recentWeather: 'Meteo recente',
      aerosols: 'Aerosol',
      sea: 'Stato del mare',
      metar: 'Osservazioni aeroportuali',
      kp: 'Attività geomagnetica',
      skyBrightness: 'Inquinamento luminoso',
    },
  },
  licences: {
    title: 'Licenze open source',
    detail: 'Le librerie e i caratteri dell’app',
    failedTitle: 'Le licenze non sono state caricate',
    failedText: 'Controlla la connessione e riprova.',
  },
};
