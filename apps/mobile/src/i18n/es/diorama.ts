import type { Catalogue } from '../catalogue';
import type { diorama as english } from '../en/diorama';

export const diorama: Catalogue<typeof english> = {};
