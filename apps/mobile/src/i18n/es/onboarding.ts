import type { Catalogue } from '../catalogue';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Catalogue<typeof english> = {
  step: 'Paso {{number}} de {{total}}',
  continue: 'Continuar',
  language: {
    title: '¿Vale la pena madrugar?',
    text: 'Fellglow te dice qué puede ofrecer el cielo, dónde y en qué minuto. Primero, tu idioma.',
  },
  location: {
    title: 'Empieza por tu horizonte',
    text: 'Tu ubicación muestra las crestas que te rodean y el minuto en que el sol las supera.',
    privacy:
      'Las previsiones usan una posición redondeada. Tus lugares se quedan en este dispositivo.',
    skip: 'Elegiré un lugar en el mapa',
  },
  trial: {
    title: '{{days}} días, todo incluido',
    text: 'Sin cuenta y sin cargos. Después, sigues con una suscripción anual.',
    start: 'Empezar la prueba gratis',
    welcomeBack: 'Hola de nuevo',
  },
  restoreBackup: 'Tengo una copia de seguridad',
};
