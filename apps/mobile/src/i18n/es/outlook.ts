import type { Catalogue } from '../catalogue';
import type { outlook as english } from '../en/outlook';

export const outlook: Catalogue<typeof english> = {
  title: 'Previsión',
  periods: 'Momento del día',
  period: {
    dawn: 'Alba',
    day: 'Día',
    dusk: 'Ocaso',
    night: 'Noche',
  },
  today: {
    dawn: 'Alba de hoy',
    day: 'Hoy de día',
    dusk: 'Ocaso de hoy',
    night: 'Esta noche',
  },
  tomorrow: {
    dawn: 'Alba de mañana',
    day: 'Mañana de día',
    dusk: 'Ocaso de mañana',
    night: 'Noche de mañana',
  },
  verdict: {
    go: 'Ve',
    maybe: 'Quizá',
    sleepIn: 'Duerme',
    stayIn: 'Quédate',
    unknown: 'Sin datos',
  },
  leaveBy: 'Salida:',
  leaveNow: 'Sal ya',
  unreachable: 'Ya no llegas',
  inView: 'En tu dirección de vista',
  behind: 'A espaldas de tu vista habitual',
  aboveCloud: '{{height}} sobre las nubes',
  underCloud: 'Dentro o debajo de las nubes',
  nothingLikely: 'Nada especial a la vista',
  noneSelectedLikely: 'Ninguna condición elegida es probable',
  noForecast: 'Sin previsión para este momento',
  progress: {
    forecasts: 'Previsiones: {{done}} de {{total}} lugares',
    terrain: 'Afinando con el relieve: {{done}} de {{total}} lugares',
  },
  missing_one: '{{count}} lugar no tiene previsión.',
  missing_other: '{{count}} lugares no tienen previsión.',
  offline: 'Sin conexión',
  more: {
    title: '{{shown}} de {{total}} lugares',
    text: 'Cada lugar adicional necesita su previsión y su relieve, lo que consume tiempo y datos móviles.',
    action: 'Comprobar {{total}} más',
    limit:
      'Es el máximo que se compara a la vez. Para ver los demás, elige una base más cercana a ellos.',
  },
  empty: {
    title: '¿Qué lugar merece el madrugón?',
    text: 'Guarda algunos lugares y los verás ordenados para cada alba, día, ocaso y noche.',
  },
  grid: {
    show: 'Mostrar los tres días',
    hide: 'Mostrar la clasificación',
    title: 'Tres días de un vistazo',
  },
  filter: {
    title: 'Filtrar',
    active: 'Filtrar (activo)',
    conditions: 'Condiciones',
    conditionsHint: 'Si no eliges ninguna, cuentan las 16.',
    reset: 'Quitar el filtro',
    noSpots: 'Ningún lugar a menos de {{distance}}',
    noSpotsText: 'Amplía la distancia o mide desde otro sitio.',
  },
  radius: {
    label: 'Distancia máxima',
    any: 'Sin límite',
  },
  origin: {
    label: 'Medida desde',
    position: 'Última posición',
    home: 'Base',
    chooseHome: 'Elige tu base',
    homeHint: '{{name}}. Toca Base otra vez para cambiarla.',
    positionHint: '{{name}}, {{ago}}. Fellglow solo lee tu posición mientras está abierta.',
    missing: 'Elige desde dónde se miden las distancias.',
  },
  readyOffline_one: 'Previsión guardada sin conexión hasta el {{time}}',
  readyOffline_other: '{{count}} previsiones guardadas sin conexión hasta el {{time}}',
};
