import type { Catalogue } from '../catalogue';
import type { map as english } from '../en/map';

export const map: Catalogue<typeof english> = {
  zoomIn: 'Ingrandisci',
  zoomOut: 'Riduci',
  northUp: 'Orienta la mappa a nord',
  scale: 'Scala: {{length}}',
  failure: {
    title: 'Impossibile disegnare la mappa',
    text: 'Ricerca, spot e previsioni funzionano ancora. Riavviare l’app può aiutare.',
  },
  credits: {
    title: 'Crediti della mappa',
    short: '© OpenStreetMap +',
    publicDomain: 'Pubblico dominio',
    uses: {
      openStreetMap: 'Punti foto, cime, sentieri, acque ed edifici',
      geoNames: 'Nomi dei luoghi e ricerca',
      gshhg: 'Coste e laghi',
      naturalEarth: 'Confini, fiumi e ghiacciai',
      relief: 'Rilievo mondiale, tramite KDE Marble',
      fonts: 'Caratteri',
    },
  },
};
