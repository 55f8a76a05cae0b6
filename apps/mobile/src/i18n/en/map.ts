export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  northUp: 'Turn the map north up',
  scale: 'Map scale: {{length}}',
  failure: {
    title: 'The map can’t be drawn',
    text: 'Search, spots and forecasts still work. Restarting the app may help.',
  },
  credits: {
    title: 'Map credits',
    short: '© OpenStreetMap +',
    publicDomain: 'Public domain',
    uses: {
      openStreetMap: 'Photo points, peaks, paths, water and buildings',
      geoNames: 'Place names and search',
      gshhg: 'Coasts and lakes',
      naturalEarth: 'Borders, rivers and glaciers',
      relief: 'World relief, by way of KDE Marble',
      fonts: 'Lettering',
    },
  },
} as const;
