import type { Catalogue } from '../catalogue';
import type { terrain as english } from '../en/terrain';

export const terrain: Catalogue<typeof english> = {
  time: {
    label: 'Ora del giorno',
    earlier: '{{step}} prima',
    later: '{{step}} dopo',
  },
  date: {
    label: 'Data',
    previous: 'Giorno precedente',
    next: 'Giorno successivo',
  },
};
