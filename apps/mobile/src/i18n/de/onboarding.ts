import type { Catalogue } from '../catalogue';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Catalogue<typeof english> = {
  step: 'Schritt {{number}} von {{total}}',
  continue: 'Weiter',
  language: {
    title: 'Lohnt sich der Wecker?',
    text: 'Fellglow sagt dir, was der Himmel bringen kann, wo und zu welcher Minute. Zuerst deine Sprache.',
  },
  location: {
    title: 'Dein Horizont zuerst',
    text: 'Dein Standort zeigt die Grate um dich herum und wann die Sonne über sie steigt.',
    privacy: 'Vorhersagen nutzen eine gerundete Position. Deine Spots bleiben auf diesem Gerät.',
    skip: 'Ich wähle einen Ort auf der Karte',
  },
  trial: {
    title: '{{days}} Tage, alles offen',
    text: 'Kein Konto, keine Abbuchung. Danach geht es mit einem Jahresabo weiter.',
    start: 'Kostenlos testen',
    welcomeBack: 'Willkommen zurück',
  },
  restoreBackup: 'Ich habe ein Backup',
};
