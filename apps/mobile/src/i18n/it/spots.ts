import type { Catalogue } from '../catalogue';
import type { spots as english } from '../en/spots';

export const spots: Catalogue<typeof english> = {
  type: {
    viewpoint: 'Punto panoramico',
    waterfall: 'Cascata',
    castle: 'Castello',
    bridge: 'Ponte',
    other: 'Altro',
  },
};
