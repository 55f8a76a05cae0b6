import type { Catalogue } from '../catalogue';
import type { map as english } from '../en/map';

export const map: Catalogue<typeof english> = {
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  northUp: 'Orientar el mapa al norte',
  scale: 'Escala: {{length}}',
  failure: {
    title: 'No se puede dibujar el mapa',
    text: 'La búsqueda, los lugares y las previsiones siguen funcionando. Reiniciar la app puede ayudar.',
  },
  credits: {
    title: 'Créditos del mapa',
    short: '© OpenStreetMap +',
    publicDomain: 'Dominio público',
    uses: {
      openStreetMap: 'Puntos fotográficos, cumbres, caminos, aguas y edificios',
      geoNames: 'Topónimos y búsqueda',
      gshhg: 'Costas y lagos',
      naturalEarth: 'Fronteras, ríos y glaciares',
      relief: 'Relieve mundial, a través de KDE Marble',
      fonts: 'Rotulación',
    },
  },
};
