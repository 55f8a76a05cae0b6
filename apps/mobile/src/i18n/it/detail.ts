import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {};
