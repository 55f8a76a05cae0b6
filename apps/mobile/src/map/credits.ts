/** The sources of the map and of place search. `id` is a key of `map:credits.uses`. */
export const MAP_CREDITS = [
  {
    id: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { id: 'geoNames', name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    id: 'gshhg',
    name: 'GSHHG, Wessel & Smith',
    licence: 'GNU LGPL 3+',
    url: 'https://www.soest.hawaii.edu/pwessel/gshhg/',
  },
  {
    id: 'naturalEarth',
    name: 'Natural Earth',
    licence: 'publicDomain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    id: 'relief',
    name: 'NASA SRTM30, NOAA ETOPO5',
    licence: 'publicDomain',
    url: 'https://marble.kde.org',
  },
  {
    id: 'fonts',
    name: 'Fraunces, Noto Serif',
    licence: 'SIL OFL 1.1',
    url: 'https://openfontlicense.org',
  },
] as const;
