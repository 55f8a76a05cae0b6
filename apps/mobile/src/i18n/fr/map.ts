import type { Catalogue } from '../catalogue';
import type { map as english } from '../en/map';

export const map: Catalogue<typeof english> = {
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  northUp: 'Orienter la carte au nord',
  scale: 'Échelle : {{length}}',
  failure: {
    title: 'Impossible d’afficher la carte',
    text: 'La recherche, les spots et les prévisions fonctionnent toujours. Redémarrer l’app peut aider.',
  },
  credits: {
    title: 'Crédits de la carte',
    short: '© OpenStreetMap +',
    publicDomain: 'Domaine public',
    uses: {
      openStreetMap: 'Points photo, sommets, chemins, eaux et bâtiments',
      geoNames: 'Noms de lieux et recherche',
      gshhg: 'Côtes et lacs',
      naturalEarth: 'Frontières, fleuves et glaciers',
      relief: 'Relief mondial, via KDE Marble',
      fonts: 'Lettrage',
    },
  },
};
