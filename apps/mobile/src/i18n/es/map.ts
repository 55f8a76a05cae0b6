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
    short: '© OpenStreetMap y otros',
    publicDomain: 'Dominio público',
    uses: {
      openStreetMap: 'Puntos fotográficos, cumbres, caminos, aguas y edificios',
      geoNames: 'Topónimos y búsqueda',
      gshhg: 'Costas y lagos',
      naturalEarth: 'Fronteras, ríos y glaciares',
      relief: 'Relieve mundial, a través de KDE Marble',
      fonts: 'Rotulación',
    },
    waterLicence: 'Licencia de los datos de costas',
  },
  locate: 'Mostrar dónde estoy',
  settings: 'Ajustes',
  saved: 'Guardado',
  openCentre: 'Abrir el centro del mapa',
  resizeSheet: 'Subir o bajar el panel',
  date: {
    label: 'Día de las líneas del sol y la luna',
    reset: 'Volver a hoy',
  },
  directions: {
    sun: {
      rise: 'Salida del sol',
      set: 'Puesta de sol',
    },
    moon: {
      rise: 'Salida de la luna',
      set: 'Puesta de la luna',
    },
  },
  placeName: {
    near: 'Cerca de {{name}}',
    offset: '{{distance}} al {{direction}} de {{name}}',
  },
  search: {
    label: 'Buscar en el mapa',
    placeholder: 'Miradores, cascadas, pueblos',
    clear: 'Borrar la búsqueda',
    results: 'Resultados de búsqueda',
    groups: {
      coordinates: 'Coordenadas',
      spot: 'Tus lugares',
      point: 'Puntos fotográficos',
      town: 'Ciudades y pueblos',
      peak: 'Cumbres cercanas',
    },
    empty: {
      title: 'Sin resultados',
      text: 'Prueba con el pueblo más cercano o pega unas coordenadas. Los puntos fotográficos aparecen cuando ya has visto su zona en el mapa.',
    },
    townsFailed: 'No se pudo leer la lista de poblaciones.',
    filtered: 'Tu filtro oculta algunos puntos fotográficos.',
  },
  filter: {
    open: 'Filtrar puntos fotográficos',
    reset: 'Ver todos',
    type: 'Tipo',
    distance: 'Distancia',
    inView: 'A la vista',
    types: {
      viewpoint: 'Miradores',
      waterfall: 'Cascadas',
      castle: 'Castillos',
      bridge: 'Puentes',
    },
  },
  nearby: {
    label: 'Lugares y puntos fotográficos',
    nearUser: 'Cerca de ti',
    nearCentre: 'En esta zona',
    spotCount_one: '{{count, number}} lugar',
    spotCount_other: '{{count, number}} lugares',
    pointCount_one: '{{count, number}} punto',
    pointCount_other: '{{count, number}} puntos',
    hint: 'Toca el mapa para abrir cualquier lugar. Mantén pulsado para ver sus condiciones.',
    zoomedOut: 'Acerca el mapa o busca un lugar para ver sus puntos fotográficos.',
    failed: 'No se pudieron cargar algunos puntos fotográficos.',
    offline: 'Sin conexión. Solo se muestran los puntos fotográficos de zonas que ya has visto.',
    noMatch: 'Aquí nada coincide con tu filtro.',
    empty: 'Aquí no hay puntos fotográficos. Aleja o mueve el mapa.',
  },
  picker: {
    hint: 'Busca o toca el mapa',
    point: 'Punto en el mapa',
    markCentre: 'Marcar el centro del mapa',
    clear: 'Quitar la marca',
    confirm: 'Usar este lugar',
  },
};
