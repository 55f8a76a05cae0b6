import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {
  share: {
    title: 'Partager la carte',
    action: 'Partager',
    privacy: 'Elle nomme le lieu, sans coordonnées.',
    image: 'Carte : {{name}}',
    estimate: 'Une estimation : sur place, cela peut varier',
    failed: 'Impossible de partager la carte. Réessayez.',
  },
};
