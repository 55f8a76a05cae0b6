import type { Catalogue } from '../catalogue';
import type { terrain as english } from '../en/terrain';

export const terrain: Catalogue<typeof english> = {
  time: {
    label: 'Hora del día',
    earlier: '{{step}} antes',
    later: '{{step}} después',
  },
  date: {
    label: 'Fecha',
    previous: 'Día anterior',
    next: 'Día siguiente',
  },
};
