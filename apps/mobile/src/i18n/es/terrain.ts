import type { Catalogue } from '../catalogue';
import type { terrain as english } from '../en/terrain';

export const terrain: Catalogue<typeof english> = {
  time: {
    label: 'Hora del día',
    earlier: '{{step}} antes',
    later: '{{step}} después',
  },
  date: {
    label: 'Fecha',
    previous: 'Día anterior',
    next: 'Día siguiente',
  },
  screen: {
    shadows: 'Mapa de sombras',
    horizon: 'Perfil del horizonte',
    diorama: 'Diorama',
  },
  caching: 'Guardando datos para uso sin conexión',
  tracing: 'Calculando el horizonte…',
  levelHorizon: 'Horizonte plano',
  notice: {
    noTerrain: 'No hay datos de relieve aquí. Las horas son para un horizonte plano.',
    partialTerrain: 'Falta parte del relieve y las horas pueden variar.',
    noBuildings: 'No hay edificios cartografiados aquí. Solo relieve.',
    buildingsUnavailable: 'Datos de edificios no disponibles. Solo relieve.',
    partialBuildings: 'Faltan algunos datos de edificios.',
    guessedHeights: 'La altura de los edificios con trazo discontinuo es estimada.',
  },
  status: {
    inSun: 'Al sol.',
    inShade: 'A la sombra.',
    sunDown: 'Sin sol.',
    sunIn: 'Sol en {{duration}}.',
    shadeIn: 'Sombra en {{duration}}.',
  },
  hub: {
    firstLight: 'Sol desde',
    lastLight: 'Sol hasta',
    directSun: 'Sol directo',
    elevation: 'alt. {{angle}}',
  },
  ring: {
    summary:
      'El horizonte completo, con las trayectorias del sol y la luna. Alcanza {{angle}} hacia {{bearing}}.',
    levelSummary: 'Las trayectorias del sol y la luna sobre un horizonte plano.',
    northUp: 'Mirar al norte',
    turnLeft: 'Girar a la izquierda',
    turnRight: 'Girar a la derecha',
  },
  strip: {
    summary: 'La vista hacia {{bearing}}',
    skyline: 'Horizonte {{angle}}',
    field: 'campo {{angle}}',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
  },
  times: {
    clears: 'sale',
    leaves: 'cae',
    almanac: 'almanaque {{time}}',
    always: {
      up: 'Sobre el horizonte todo el día.',
      down: 'Tras el horizonte todo el día.',
    },
    hidden: 'Tras el horizonte {{ranges}}',
    sunLate: 'El horizonte retrasa el sol {{duration}}.',
    sunEarly: 'Desde aquí el sol asoma {{duration}} antes.',
  },
  target: {
    label: 'Girar hacia',
    view: 'Vista {{azimuth}}',
    subject: 'Motivo',
  },
};
