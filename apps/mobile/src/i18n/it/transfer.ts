import type { Catalogue } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Catalogue<typeof english> = {
  export: {
    failed: 'Impossibile condividere il file GPX. Controlla lo spazio libero e riprova.',
  },
};
