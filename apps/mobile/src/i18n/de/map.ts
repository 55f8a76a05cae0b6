import type { Catalogue } from '../catalogue';
import type { map as english } from '../en/map';

export const map: Catalogue<typeof english> = {
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  northUp: 'Karte nach Norden ausrichten',
  scale: 'Maßstab: {{length}}',
  failure: {
    title: 'Die Karte lässt sich nicht zeichnen',
    text: 'Suche, Spots und Vorhersagen funktionieren weiter. Ein Neustart der App kann helfen.',
  },
  credits: {
    title: 'Kartenquellen',
    short: '© OpenStreetMap +',
    publicDomain: 'Gemeinfrei',
    uses: {
      openStreetMap: 'Fotopunkte, Gipfel, Wege, Gewässer und Gebäude',
      geoNames: 'Ortsnamen und Suche',
      gshhg: 'Küsten und Seen',
      naturalEarth: 'Grenzen, Flüsse und Gletscher',
      relief: 'Weltrelief, über KDE Marble',
      fonts: 'Beschriftung',
    },
  },
};
