import type { Catalogue } from '../catalogue';
import type { history as english } from '../en/history';

export const history: Catalogue<typeof english> = {};
