import type { Catalogue } from '../catalogue';
import type { spots as english } from '../en/spots';

export const spots: Catalogue<typeof english> = {
  type: {
    viewpoint: 'Point de vue',
    waterfall: 'Cascade',
    castle: 'Château',
    bridge: 'Pont',
    other: 'Autre',
  },
};
