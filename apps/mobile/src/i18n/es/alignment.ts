import type { Catalogue } from '../catalogue';
import type { alignment as english } from '../en/alignment';

export const alignment: Catalogue<typeof english> = {
  plan: {
    deleted: '«{{name}}» eliminado',
  },
};
