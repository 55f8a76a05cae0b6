import type { Catalogue } from '../catalogue';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Catalogue<typeof english> = {
  step: 'Passo {{number}} di {{total}}',
  continue: 'Continua',
  language: {
    title: 'Vale la levataccia?',
    text: 'Fellglow ti dice cosa può offrire il cielo, dove e in quale minuto. Prima, la tua lingua.',
  },
  location: {
    title: 'Parti dal tuo orizzonte',
    text: 'La tua posizione mostra i crinali intorno a te e il minuto in cui il sole li supera.',
    privacy:
      'Le previsioni usano una posizione arrotondata. I tuoi spot restano su questo dispositivo.',
    skip: 'Sceglierò un luogo sulla mappa',
  },
  trial: {
    title: '{{days}} giorni, tutto incluso',
    text: 'Nessun account, nessun addebito. Poi continui con un abbonamento annuale.',
    start: 'Inizia la prova gratuita',
    welcomeBack: 'Che bello rivederti',
  },
  restoreBackup: 'Ho un backup',
};
