import type { Catalogue } from '../catalogue';
import type { weather as english } from '../en/weather';

export const weather: Catalogue<typeof english> = {
  day: 'Día',
  hourly: 'Hora a hora',
  earlier: 'Horas anteriores',
  later: 'Horas siguientes',
  field: {
    agreement: 'Consenso',
    aerosols: 'Aerosoles',
    opticalDepth: 'espesor óptico',
    spread: 'Margen de rocío',
    wind: 'Viento {{height}}',
    windsAloft: 'Viento en altura',
  },
  clockChange: 'Cambio de hora: este día tiene {{hours}} horas.',
  tableNote:
    'Medias de los modelos. El consenso compara sus nubes. Las flechas siguen al viento; un guion significa no disponible.',
  twilight: {
    title: 'Trayecto de la luz crepuscular',
    model: 'Modelo meteorológico',
    morning: 'Alba',
    evening: 'Ocaso',
    none: 'Sin crepúsculo este día',
  },
  airports: {
    dewPoint: 'Punto de rocío',
    cloudBase: 'Base de nubes',
    none: 'Ningún aeropuerto cercano ha informado.',
  },
  sources: 'Fuentes',
  source: {
    weather: 'Modelos meteorológicos',
    sunPaths: 'Nubes hacia el sol',
    valley: 'Fondo del valle',
    recentWeather: 'Últimas tres semanas',
    aerosols: 'Aerosoles',
    sea: 'Estado del mar',
    metar: 'Informes de aeropuertos',
    kp: 'Previsión de Kp',
    skyBrightness: 'Brillo del cielo',
  },
  sourceState: {
    ok: 'disponible',
    stale: 'sin actualizar',
    none: 'nada para este lugar',
  },
};
