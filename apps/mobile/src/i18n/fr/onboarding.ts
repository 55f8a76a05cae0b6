import type { Catalogue } from '../catalogue';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Catalogue<typeof english> = {
  step: 'Étape {{number}} sur {{total}}',
  continue: 'Continuer',
  language: {
    title: 'Faut-il se lever tôt ?',
    text: 'Fellglow vous dit ce que le ciel peut offrir, où et à quelle minute. D’abord, votre langue.',
  },
  location: {
    title: 'Partez de votre horizon',
    text: 'Votre position révèle les crêtes alentour et la minute où le soleil les franchit.',
    privacy: 'Les prévisions utilisent une position arrondie. Vos spots restent sur cet appareil.',
    skip: 'Je choisirai un lieu sur la carte',
  },
  trial: {
    title: '{{days}} jours, tout compris',
    text: 'Sans compte ni prélèvement. Ensuite, un abonnement annuel prend le relais.',
    start: 'Commencer l’essai gratuit',
    welcomeBack: 'Bon retour',
  },
  restoreBackup: 'J’ai une sauvegarde',
};
