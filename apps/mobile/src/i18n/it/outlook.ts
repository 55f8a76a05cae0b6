import type { Catalogue } from '../catalogue';
import type { outlook as english } from '../en/outlook';

export const outlook: Catalogue<typeof english> = {};
