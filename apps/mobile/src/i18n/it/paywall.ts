import type { Catalogue } from '../catalogue';
import type { paywall as english } from '../en/paywall';

export const paywall: Catalogue<typeof english> = {};
