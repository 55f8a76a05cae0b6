import type { Catalogue } from '../catalogue';
import type { alerts as english } from '../en/alerts';

export const alerts: Catalogue<typeof english> = {
  title: 'Avvisi',
  subtitle: 'Una notifica per ogni buona occasione',
  add: 'Aggiungi un avviso',
  list: 'I tuoi avvisi',
  edit: 'Modifica {{name}}',
  saved: '«{{name}}» salvato.',
  deleted: '«{{name}}» eliminato.',
  spotCount_one: '{{count}} luogo',
  spotCount_other: '{{count}} luoghi',
  minimum: 'da {{percent}}',
  within: 'entro {{distance}}',
  noSpotsLeft: 'I suoi luoghi sono stati eliminati. Scegline altri.',
  noSpotsInRange: 'Al momento nessuno dei suoi luoghi è nel raggio.',
  empty: {
    title: 'Lascia che Fellglow osservi il cielo',
    text: 'Scegli condizioni e luoghi e ricevi una notifica quando la probabilità è buona.',
  },
  permission: {
    denied: {
      title: 'Le notifiche sono disattivate',
      text: 'Nessun avviso ti arriverà finché non le consenti.',
    },
    undetermined: {
      title: 'Consenti le notifiche',
      text: 'Servono ai tuoi avvisi per raggiungerti.',
    },
    allow: 'Consenti',
  },
  status: {
    lastChecked: 'Ultimo controllo: {{ago}}',
    never: 'Non ancora controllato',
    off: 'Tutti gli avvisi sono disattivati',
    checkNow: 'Controlla ora',
    background:
      'È il telefono a decidere quando controllare in background e può smettere se chiudi Fellglow scorrendo. All’apertura l’app controlla sempre.',
    foregroundOnly:
      'Il sistema decide i controlli in background e qui non ne consente. Fellglow controlla finché è aperta.',
    unchecked_one: 'Impossibile controllare {{count}} luogo. Verifica la connessione.',
    unchecked_other: 'Impossibile controllare {{count}} luoghi. Verifica la connessione.',
    failed: 'Il controllo non è terminato. Verifica lo spazio libero e riprova.',
  },
  announced: {
    title: 'Segnalati',
    withdrawn: 'Ritirato: non è più probabile',
    deferred: 'In attesa della fine del silenzio',
    already: 'Già segnalato',
  },
  showMore: 'Mostra altri',
  quiet: {
    title: 'Ore di silenzio',
    off: 'Disattivate: gli avvisi possono arrivare di notte',
    startMinute: 'Dalle',
    endMinute: 'Alle',
    help: 'Le notifiche attendono la fine del silenzio. Ciò che nel frattempo è passato non viene segnalato.',
  },
  digest: {
    title: '{{total}} buone occasioni nei tuoi luoghi',
    more: 'e altre {{total}}',
  },
  form: {
    newTitle: 'Nuovo avviso',
    title: 'Modifica avviso',
    delete: 'Elimina avviso',
    name: 'Nome',
    spots: 'Luoghi',
    selectAll: 'Seleziona tutto',
    selectNone: 'Deseleziona',
    hiddenSpots: 'Altri: {{total}}. Usa la ricerca.',
    noSpots: 'Gli avvisi osservano i tuoi luoghi salvati. Aggiungine uno per continuare.',
    minConfidence: 'Probabilità minima',
    minConfidenceHint:
      'Conta la stima centrale, quindi un intervallo ampio e incerto non ti sveglierà.',
    notFound: 'Questo avviso non esiste più',
    notFoundText: 'Potrebbe essere stato eliminato.',
  },
  invalid: {
    conditions: 'Scegli almeno una condizione.',
    spots: 'Scegli almeno un luogo.',
    tooManySpots: 'Un avviso può osservare fino a {{max}} luoghi.',
  },
  preview: {
    title: 'Cosa verrebbe segnalato ora',
    loading: 'Controllo delle previsioni',
    count_one: '{{count}} occasione entro 72 ore',
    count_other: '{{count}} occasioni entro 72 ore',
    none: 'Al momento non corrisponde nulla. Lo saprai appena cambia.',
    incomplete: 'Scegli condizioni e luoghi',
    digest: 'Arriverebbero insieme, in un’unica notifica.',
    partial: 'Nessuna occasione, ma mancano dati',
  },
};
