import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {
  share: {
    title: 'Compartir tarjeta',
    action: 'Compartir',
    privacy: 'Nombra el lugar, sin coordenadas.',
    image: 'Tarjeta de {{name}}',
    estimate: 'Una estimación: en el lugar puede variar',
    failed: 'No se pudo compartir la tarjeta. Inténtalo de nuevo.',
  },
};
