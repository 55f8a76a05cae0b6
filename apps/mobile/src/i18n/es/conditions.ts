import type { Catalogue } from '../catalogue';
import type { conditions as english } from '../en/conditions';

export const conditions: Catalogue<typeof english> = {};
