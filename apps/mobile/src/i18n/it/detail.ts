import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {
  share: {
    title: 'Condividi la scheda',
    action: 'Condividi',
    privacy: 'Indica il luogo, senza coordinate.',
    image: 'Scheda: {{name}}',
    estimate: 'Una stima: sul posto può andare diversamente',
    failed: 'Impossibile condividere la scheda. Riprova.',
  },
};
