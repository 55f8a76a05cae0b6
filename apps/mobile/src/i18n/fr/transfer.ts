import type { Catalogue } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Catalogue<typeof english> = {
  export: {
    failed: 'Impossible de partager le fichier GPX. Vérifiez l’espace libre et réessayez.',
  },
};
