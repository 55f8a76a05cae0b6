import type { Catalogue } from '../catalogue';
import type { alerts as english } from '../en/alerts';

export const alerts: Catalogue<typeof english> = {};
