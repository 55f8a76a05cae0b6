import type { Catalogue } from '../catalogue';
import type { forecast as english } from '../en/forecast';

export const forecast: Catalogue<typeof english> = {};
