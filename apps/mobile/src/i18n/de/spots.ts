import type { Catalogue } from '../catalogue';
import type { spots as english } from '../en/spots';

export const spots: Catalogue<typeof english> = {
  type: {
    viewpoint: 'Aussichtspunkt',
    waterfall: 'Wasserfall',
    castle: 'Burg',
    bridge: 'Brücke',
    other: 'Sonstiges',
  },
};
