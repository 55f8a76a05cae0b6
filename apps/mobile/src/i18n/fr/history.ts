import type { Catalogue } from '../catalogue';
import type { history as english } from '../en/history';

export const history: Catalogue<typeof english> = {
  title: 'Historique',
  subtitle: 'Ce que les prévisions ont donné pour vous',
  question: 'Est-ce arrivé ?',
  outcome: {
    yes: 'Oui',
    partly: 'En partie',
    no: 'Non',
  },
  note: 'Note',
  notePlaceholder: 'Qu’avez-vous vu ?',
  quotedNote: '« {{note}} »',
  openPrediction: 'Voir la prévision',
  editHint: 'Touchez pour modifier',
  deleted: 'Retiré de l’historique',
  toJudge: 'À évaluer',
  retention: 'Conservé une semaine',
  upcoming: 'À venir',
  alerted: 'Vous avez reçu une alerte',
  dismiss: 'Je n’y étais pas',
  total: {
    hitRate: 'Réussite',
    judged: 'Évaluées',
    happened: 'Avérées',
  },
  byCondition: 'Réussite par condition',
  partlyCountsHalf: 'En partie = ½',
  ofTotal: 'sur {{total}}',
  calibrationNote:
    'Vos réponses ajustent les chances suivantes, sur cet appareil seulement. Elles comptent une fois l’événement commencé.',
  empty: {
    title: 'Rien d’évalué pour l’instant',
    text: 'Ouvrez une prévision et dites si elle s’est réalisée. Fellglow suit votre taux de réussite et en tient compte.',
    action: 'Voir les conditions',
  },
};
