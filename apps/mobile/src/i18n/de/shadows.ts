import type { Catalogue } from '../catalogue';
import type { shadows as english } from '../en/shadows';

export const shadows: Catalogue<typeof english> = {
  mapLabel: 'Karte von Sonne und Schatten. Tippe auf einen Punkt für seine Sonnenstunden.',
  recentre: 'Auf den Standort zentrieren',
  bar: {
    between: 'Sonne am Standort',
    up: 'Ganztags Sonne',
    down: 'Keine direkte Sonne an diesem Tag',
  },
  readout: {
    azimuth: 'Sonnenazimut',
    elevation: 'Sonnenhöhe',
    directSun: 'Direkte Sonne',
  },
  note: {
    zoomForShadows: 'Zoome hinein, um Schatten zu sehen.',
    zoomForBuildings: 'Tippen für Sonnenzeiten, zoomen für Gebäude.',
    coarseTerrain: 'Abseits des Standorts ist das Gelände lückenhaft.',
    loadingBuildings: 'Gebäude werden geladen…',
    guessedHeights: 'Schraffierte Dächer: Höhe geschätzt.',
    mappedHeights: 'Schatten von Gelände und Gebäuden.',
  },
  point: {
    title: 'Gewählter Punkt',
    standHere: 'Hier stehen',
    clear: 'Punkt entfernen',
  },
};
