import type { Catalogue } from '../catalogue';
import type { ar as english } from '../en/ar';

export const ar: Catalogue<typeof english> = {};
