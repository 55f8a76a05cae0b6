import type { Catalogue } from '../catalogue';
import type { paywall as english } from '../en/paywall';

export const paywall: Catalogue<typeof english> = {
  title: 'Un an de belle lumière',
  subscribedTitle: 'À vous la lumière',
  settings: 'Réglages',
  status: {
    unstarted: 'Aucun abonnement',
    trial: 'Essai gratuit',
    active: 'Abonnement actif',
    expired: 'Expiré',
  },
  benefits: {
    conditions: {
      title: '16 conditions, 72 heures à l’avance',
      text: 'Avec des alertes pour vos spots',
    },
    terrain: {
      title: 'La lumière sur le vrai relief',
      text: 'Ombres, horizon, diorama et RA',
    },
    alignments: {
      title: 'Soleil et lune sur votre sujet',
      text: 'Alignements, éclipses jusqu’en 2030',
    },
  },
  plan: 'Une formule',
  noAccount: 'Sans compte ni pub',
  perYear: 'par an',
  subscribe: 'S’abonner',
  restore: 'Restaurer l’achat',
  terms: 'CGV',
  privacy: 'Vie privée',
  purchased: 'Merci. À une année de belle lumière.',
  restored: 'Votre abonnement est restauré.',
  summary: {
    unstarted: 'Votre essai n’a pas encore commencé.',
    trial: 'Votre essai est en cours.',
    daysLeft_one: 'Il vous reste {{count}} jour d’essai.',
    daysLeft_other: 'Il vous reste {{count}} jours d’essai.',
    endsAt: 'Votre essai se termine à {{time}}.',
    active: 'Tout est débloqué.',
    paidUntil: 'Tout est débloqué jusqu’au {{date}}.',
    trialEnded: 'Votre essai de {{days}} jours est terminé.',
    subscriptionEnded: 'Votre abonnement a pris fin.',
    expired: 'Votre essai ou abonnement a pris fin.',
  },
  savedData: {
    line: 'Toujours là : {{counts}}',
    spots_one: '{{count}} spot',
    spots_other: '{{count}} spots',
    plans_one: '{{count}} plan',
    plans_other: '{{count}} plans',
  },
  failure: {
    cancelled: {
      title: 'Achat annulé',
      text: 'Rien n’a été facturé.',
    },
    failed: {
      title: 'L’opération a échoué',
      text: 'Vérifiez votre compte et votre moyen de paiement, puis réessayez.',
    },
    unreachable: {
      title: 'La boutique est injoignable',
      text: 'Réessayez plus tard. Vos données restent exportables dans les réglages.',
    },
    nothingToRestore: {
      title: 'Aucun abonnement trouvé',
      text: 'Utilisez le compte avec lequel vous avez souscrit.',
    },
  },
};
