import type { Language } from '@fellglow/core/api/ai';
import type { Offer } from '@/services/entitlements';

export const SAMPLE_OFFERS: Record<Language, Offer> = {
  en: {
    price: '$39.99',
    termsSummary: 'Renews yearly until you cancel in your app store.',
    terms:
      'Sample terms: nothing is charged. The subscription renews each year unless you cancel at least 24 hours before it ends.',
  },
  de: {
    price: '39,99 €',
    termsSummary: 'Verlängert sich jährlich, bis du im App-Store kündigst.',
    terms:
      'Beispielbedingungen: Es wird nichts berechnet. Das Abo verlängert sich jedes Jahr, wenn du nicht mindestens 24 Stunden vor Ablauf kündigst.',
  },
  fr: {
    price: '39,99 €',
    termsSummary: 'Renouvelé chaque année jusqu’à résiliation dans votre boutique.',
    terms:
      'Conditions d’exemple : rien n’est facturé. L’abonnement est renouvelé chaque année, sauf résiliation au moins 24 heures avant son terme.',
  },
  es: {
    price: '39,99 €',
    termsSummary: 'Se renueva cada año hasta que canceles en tu tienda.',
    terms:
      'Condiciones de ejemplo: no se cobra nada. La suscripción se renueva cada año salvo que canceles al menos 24 horas antes de que termine.',
  },
  it: {
    price: '39,99 €',
    termsSummary: 'Si rinnova ogni anno finché non disdici nel tuo store.',
    terms:
      'Termini di esempio: non viene addebitato nulla. L’abbonamento si rinnova ogni anno se non disdici almeno 24 ore prima della scadenza.',
  },
};
