import type { Catalogue } from '../catalogue';
import type { terrain as english } from '../en/terrain';

export const terrain: Catalogue<typeof english> = {
  time: {
    label: 'Heure',
    earlier: '{{step}} plus tôt',
    later: '{{step}} plus tard',
  },
  date: {
    label: 'Date',
    previous: 'Jour précédent',
    next: 'Jour suivant',
  },
};
