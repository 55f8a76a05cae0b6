import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {
  share: {
    title: 'Karte teilen',
    action: 'Teilen',
    privacy: 'Sie nennt den Ort, aber keine Koordinaten.',
    image: 'Karte für {{name}}',
    estimate: 'Eine Schätzung: vor Ort kann es anders sein',
    failed: 'Die Karte ließ sich nicht teilen. Versuch es noch einmal.',
  },
};
