import type { Catalogue } from '../catalogue';
import type { history as english } from '../en/history';

export const history: Catalogue<typeof english> = {
  title: 'Verlauf',
  subtitle: 'Wie die Vorhersagen für dich ausgingen',
  question: 'Ist es eingetreten?',
  outcome: {
    yes: 'Ja',
    partly: 'Teils',
    no: 'Nein',
  },
  note: 'Notiz',
  notePlaceholder: 'Was hast du gesehen?',
  quotedNote: '„{{note}}“',
  openPrediction: 'Prognose ansehen',
  editHint: 'Zum Bearbeiten tippen',
  deleted: 'Aus dem Verlauf entfernt',
  toJudge: 'Zu bewerten',
  retention: 'Bleibt eine Woche',
  upcoming: 'Bald',
  alerted: 'Du wurdest benachrichtigt',
  dismiss: 'Ich war nicht dort',
  total: {
    hitRate: 'Quote',
    judged: 'Bewertet',
    happened: 'Treffer',
  },
  byCondition: 'Trefferquote',
  partlyCountsHalf: '„Teils“ zählt halb',
  ofTotal: 'von {{total}}',
  calibrationNote:
    'Deine Antworten justieren spätere Chancen, nur auf diesem Gerät. Sie zählen, sobald das Ereignis begonnen hat.',
  empty: {
    title: 'Noch nichts bewertet',
    text: 'Öffne eine Prognose und sag, ob sie eingetreten ist. Fellglow führt deine Trefferquote und lernt daraus.',
    action: 'Zu den Bedingungen',
  },
};
