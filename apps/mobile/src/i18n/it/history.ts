import type { Catalogue } from '../catalogue';
import type { history as english } from '../en/history';

export const history: Catalogue<typeof english> = {
  title: 'Cronologia',
  subtitle: 'Come sono andate le previsioni per te',
  question: 'È successo?',
  outcome: {
    yes: 'Sì',
    partly: 'In parte',
    no: 'No',
  },
  note: 'Nota',
  notePlaceholder: 'Che cosa hai visto?',
  quotedNote: '«{{note}}»',
  openPrediction: 'Vedi la previsione',
  editHint: 'Tocca per modificare',
  deleted: 'Rimosso dalla cronologia',
  toJudge: 'Da valutare',
  retention: 'Resta per una settimana',
  upcoming: 'In arrivo',
  alerted: 'Hai ricevuto un avviso',
  dismiss: 'Non c’ero',
  total: {
    hitRate: 'Successo',
    judged: 'Valutate',
    happened: 'Avverate',
  },
  byCondition: 'Successo per condizione',
  partlyCountsHalf: 'In parte = ½',
  ofTotal: 'su {{total}}',
  calibrationNote:
    'Le tue risposte regolano le probabilità future, solo su questo dispositivo. Contano a evento iniziato.',
  empty: {
    title: 'Ancora nessuna valutazione',
    text: 'Apri una previsione e di’ se si è avverata. Fellglow tiene il conto dei successi e ne fa tesoro.',
    action: 'Vedi le condizioni',
  },
};
