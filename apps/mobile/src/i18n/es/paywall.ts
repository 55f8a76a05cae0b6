import type { Catalogue } from '../catalogue';
import type { paywall as english } from '../en/paywall';

export const paywall: Catalogue<typeof english> = {
  title: 'Un año de buena luz',
  subscribedTitle: 'La luz es tuya',
  settings: 'Ajustes',
  status: {
    unstarted: 'Sin suscripción',
    trial: 'Prueba gratis',
    active: 'Suscripción activa',
    expired: 'Caducada',
  },
  benefits: {
    conditions: {
      title: '16 condiciones, 72 horas antes',
      text: 'Con alertas para tus lugares',
    },
    terrain: {
      title: 'Luz sobre el relieve real',
      text: 'Sombras, horizonte, diorama y RA',
    },
    alignments: {
      title: 'Sol y luna sobre tu motivo',
      text: 'Alineaciones y eclipses hasta 2030',
    },
  },
  plan: 'Un solo plan',
  noAccount: 'Sin cuenta ni anuncios',
  perYear: 'al año',
  subscribe: 'Suscribirme',
  restore: 'Restaurar compra',
  terms: 'Términos',
  privacy: 'Privacidad',
  purchased: 'Gracias. Por un año de buena luz.',
  restored: 'Tu suscripción se ha restaurado.',
  summary: {
    unstarted: 'Tu prueba aún no ha empezado.',
    trial: 'Tu prueba está en curso.',
    daysLeft_one: 'Te queda {{count}} día de prueba.',
    daysLeft_other: 'Te quedan {{count}} días de prueba.',
    endsAt: 'Tu prueba termina a las {{time}}.',
    active: 'Todo está desbloqueado.',
    paidUntil: 'Todo está desbloqueado hasta el {{date}}.',
    trialEnded: 'Tu prueba de {{days}} días ha terminado.',
    subscriptionEnded: 'Tu suscripción ha terminado.',
    expired: 'Tu prueba o suscripción ha terminado.',
  },
  savedData: {
    line: 'Todo sigue aquí: {{counts}}',
    spots_one: '{{count}} lugar',
    spots_other: '{{count}} lugares',
    plans_one: '{{count}} plan',
    plans_other: '{{count}} planes',
  },
  failure: {
    cancelled: {
      title: 'Compra cancelada',
      text: 'No se ha cobrado nada.',
    },
    failed: {
      title: 'No se ha podido completar',
      text: 'Revisa tu cuenta de la tienda y el método de pago y vuelve a intentarlo.',
    },
    unreachable: {
      title: 'No se puede acceder a la tienda',
      text: 'Inténtalo más tarde. Siempre puedes exportar tus datos en Ajustes.',
    },
    nothingToRestore: {
      title: 'No hay ninguna suscripción',
      text: 'Usa la cuenta de la tienda con la que te suscribiste.',
    },
  },
};
