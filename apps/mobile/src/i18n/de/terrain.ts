import type { Catalogue } from '../catalogue';
import type { terrain as english } from '../en/terrain';

export const terrain: Catalogue<typeof english> = {
  time: {
    label: 'Uhrzeit',
    earlier: '{{step}} früher',
    later: '{{step}} später',
  },
  date: {
    label: 'Datum',
    previous: 'Vorheriger Tag',
    next: 'Nächster Tag',
  },
};
