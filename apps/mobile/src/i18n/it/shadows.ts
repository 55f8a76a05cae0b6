import type { Catalogue } from '../catalogue';
import type { shadows as english } from '../en/shadows';

export const shadows: Catalogue<typeof english> = {};
