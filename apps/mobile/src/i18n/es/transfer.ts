import type { Catalogue } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Catalogue<typeof english> = {
  export: {
    failed: 'No se pudo compartir el archivo GPX. Comprueba el espacio libre e inténtalo de nuevo.',
  },
};
