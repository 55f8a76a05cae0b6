import type { Catalogue } from '../catalogue';
import type { paywall as english } from '../en/paywall';

export const paywall: Catalogue<typeof english> = {
  title: 'Ein Jahr gutes Licht',
  subscribedTitle: 'Das Licht gehört dir',
  settings: 'Einstellungen',
  status: {
    unstarted: 'Kein Abo',
    trial: 'Kostenlose Testphase',
    active: 'Abo aktiv',
    expired: 'Abgelaufen',
  },
  benefits: {
    conditions: {
      title: '16 Bedingungen, 72 Stunden voraus',
      text: 'Mit Alarmen für deine Spots',
    },
    terrain: {
      title: 'Licht auf echtem Gelände',
      text: 'Schatten, Horizont, Diorama und AR',
    },
    alignments: {
      title: 'Sonne und Mond am Motiv',
      text: 'Ausrichtungen, Finsternisse bis 2030',
    },
  },
  plan: 'Ein Abo',
  noAccount: 'Ohne Konto, werbefrei',
  perYear: 'im Jahr',
  subscribe: 'Abonnieren',
  restore: 'Kauf wiederherstellen',
  terms: 'AGB',
  privacy: 'Datenschutz',
  purchased: 'Danke. Auf ein Jahr gutes Licht.',
  restored: 'Dein Abo ist wiederhergestellt.',
  summary: {
    unstarted: 'Deine Testphase hat noch nicht begonnen.',
    trial: 'Deine Testphase läuft.',
    daysLeft_one: 'Deine Testphase läuft noch {{count}} Tag.',
    daysLeft_other: 'Deine Testphase läuft noch {{count}} Tage.',
    endsAt: 'Deine Testphase endet um {{time}}.',
    active: 'Alles ist freigeschaltet.',
    paidUntil: 'Alles ist bis {{date}} freigeschaltet.',
    trialEnded: 'Deine {{days}} Testtage sind vorbei.',
    subscriptionEnded: 'Dein Abo ist abgelaufen.',
    expired: 'Deine Testphase oder dein Abo ist abgelaufen.',
  },
  savedData: {
    line: 'Alles noch da: {{counts}}',
    spots_one: '{{count}} Spot',
    spots_other: '{{count}} Spots',
    plans_one: '{{count}} Plan',
    plans_other: '{{count}} Pläne',
  },
  failure: {
    cancelled: {
      title: 'Kauf abgebrochen',
      text: 'Es wurde nichts abgebucht.',
    },
    failed: {
      title: 'Das hat nicht geklappt',
      text: 'Prüfe dein Store-Konto und die Zahlungsart und versuche es erneut.',
    },
    unreachable: {
      title: 'Der Store ist nicht erreichbar',
      text: 'Versuche es später erneut. Deine Daten kannst du jederzeit in den Einstellungen exportieren.',
    },
    nothingToRestore: {
      title: 'Kein Abo gefunden',
      text: 'Nutze das Store-Konto, mit dem du das Abo abgeschlossen hast.',
    },
  },
};
