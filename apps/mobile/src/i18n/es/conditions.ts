import type { Catalogue } from '../catalogue';
import type { conditions as english } from '../en/conditions';

export const conditions: Catalogue<typeof english> = {
  changePlace: '{{name}}. Cambiar de lugar',
  alerts: 'Alertas',
  saveSpot: 'Guardar como lugar',
  bestChance: 'Mejor opción',
  face: 'Mira hacia {{bearing}}',
  none: {
    title: 'Sigue durmiendo',
    text: 'Nada tiene opciones reales aquí en esta previsión. Los motivos están en «No se espera».',
  },
  timeline: {
    title: 'Próximas 72 h',
  },
  sunriseAt: 'Salida del sol {{time}}',
  absent: {
    title: 'No se espera',
    more: '{{name}} y {{others}} más',
  },
  day: {
    title: 'Luz',
    astronomical: 'Crepúsculo astronómico',
    nautical: 'Crepúsculo náutico',
    civil: 'Crepúsculo civil',
    blue: 'Hora azul',
    golden: 'Hora dorada',
    sun: 'Salida, puesta',
    skyline: 'Sobre el relieve',
    moon: 'Luna {{phase}}',
    always: {
      up: 'Visible todo el día',
      down: 'No se ve en todo el día',
    },
    twilightAlways: {
      up: 'Nunca tan oscuro',
      down: 'Nunca tan claro',
    },
    sunrise: 'Salida',
    sunset: 'Puesta',
    firstLight: 'Primera luz',
    lastLight: 'Última luz',
    later: '{{event}}, {{duration}} después',
    earlier: '{{event}}, {{duration}} antes',
    chart: 'La trayectoria del sol frente al relieve, {{range}}',
    moonless: 'Oscuro, sin luna',
    galacticCore: 'Núcleo de la Vía Láctea',
  },
  tools: 'Planifica la toma',
  rawWeather: 'Datos meteorológicos',
  credits: 'Datos: {{names}}',
  estimate: 'Las previsiones son estimaciones. Las condiciones locales pueden variar.',
  climb: {
    title: 'Sobre la niebla a partir de {{height}}',
    text: '{{ascent}} más arriba: {{event}}',
  },
};
