import type { Catalogue } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Catalogue<typeof english> = {
  export: {
    failed:
      'Die GPX-Datei ließ sich nicht teilen. Prüfe den freien Speicher und versuche es erneut.',
  },
};
