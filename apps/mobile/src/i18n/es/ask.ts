import type { Catalogue } from '../catalogue';
import type { ask as english } from '../en/ask';

export const ask: Catalogue<typeof english> = {};
