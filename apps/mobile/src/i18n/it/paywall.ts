import type { Catalogue } from '../catalogue';
import type { paywall as english } from '../en/paywall';

export const paywall: Catalogue<typeof english> = {
  title: 'Un anno di bella luce',
  subscribedTitle: 'La luce è tua',
  settings: 'Impostazioni',
  status: {
    unstarted: 'Nessun abbonamento',
    trial: 'Prova gratuita',
    active: 'Abbonamento attivo',
    expired: 'Scaduto',
  },
  benefits: {
    conditions: {
      title: '16 condizioni, 72 ore prima',
      text: 'Con avvisi per i tuoi spot',
    },
    terrain: {
      title: 'La luce sul terreno reale',
      text: 'Ombre, orizzonte, diorama e AR',
    },
    alignments: {
      title: 'Sole e luna sul tuo soggetto',
      text: 'Allineamenti ed eclissi fino al 2030',
    },
  },
  plan: 'Un solo piano',
  noAccount: 'Senza account né pubblicità',
  perYear: 'all’anno',
  subscribe: 'Abbonati',
  restore: 'Ripristina acquisto',
  terms: 'Termini',
  privacy: 'Privacy',
  purchased: 'Grazie. A un anno di bella luce.',
  restored: 'Il tuo abbonamento è stato ripristinato.',
  summary: {
    unstarted: 'La tua prova non è ancora iniziata.',
    trial: 'La tua prova è in corso.',
    daysLeft_one: 'Ti resta {{count}} giorno di prova.',
    daysLeft_other: 'Ti restano {{count}} giorni di prova.',
    endsAt: 'La tua prova termina alle {{time}}.',
    active: 'È tutto sbloccato.',
    paidUntil: 'È tutto sbloccato fino al {{date}}.',
    trialEnded: 'La tua prova di {{days}} giorni è terminata.',
    subscriptionEnded: 'Il tuo abbonamento è terminato.',
    expired: 'La prova o l’abbonamento è terminato.',
  },
  savedData: {
    line: 'È ancora tutto qui: {{counts}}',
    spots_one: '{{count}} spot',
    spots_other: '{{count}} spot',
    plans_one: '{{count}} piano',
    plans_other: '{{count}} piani',
  },
  failure: {
    cancelled: {
      title: 'Acquisto annullato',
      text: 'Non è stato addebitato nulla.',
    },
    failed: {
      title: 'Operazione non riuscita',
      text: 'Controlla l’account dello store e il metodo di pagamento, poi riprova.',
    },
    unreachable: {
      title: 'Lo store non è raggiungibile',
      text: 'Riprova più tardi. Puoi sempre esportare i tuoi dati nelle Impostazioni.',
    },
    nothingToRestore: {
      title: 'Nessun abbonamento trovato',
      text: 'Usa l’account dello store con cui hai fatto l’abbonamento.',
    },
  },
};
