import type { Catalogue } from '../catalogue';
import type { spots as english } from '../en/spots';

export const spots: Catalogue<typeof english> = {
  type: {
    viewpoint: 'Mirador',
    waterfall: 'Cascada',
    castle: 'Castillo',
    bridge: 'Puente',
    other: 'Otro',
  },
};
