import type { Catalogue } from '../catalogue';
import type { weather as english } from '../en/weather';

export const weather: Catalogue<typeof english> = {};
