import type { Catalogue } from '../catalogue';
import type { detail as english } from '../en/detail';

export const detail: Catalogue<typeof english> = {
  share: {
    title: 'Compartir tarjeta',
    action: 'Compartir',
    privacy: 'Nombra el lugar, sin coordenadas.',
    image: 'Tarjeta de {{name}}',
    estimate: 'Una estimación: en el lugar puede variar',
    failed: 'No se pudo compartir la tarjeta. Inténtalo de nuevo.',
  },
  window: '{{start}} a {{end}}',
  chance: 'Probabilidad',
  face: 'Dirección',
  state: {
    live: 'Previsión',
    stored: 'Como la viste',
    judged: 'Fijada al valorarla',
  },
  earlyJudgement:
    'Aún está por llegar. Responder ahora fija la predicción y no ajusta las siguientes.',
  why: 'Por qué',
  limiting: 'Limita',
  factorScore: 'Cuánto favorece',
  you: 'Tú',
  models: {
    title: 'Según cada modelo',
    agreement: 'Consenso {{value}}',
    noAnswer: 'sin respuesta: le falta un dato necesario',
  },
  missing: {
    title: 'No disponible: {{inputs}}',
    text: 'Por eso el intervalo se amplía hacia abajo.',
    noPrediction: 'Sin ese dato no hay predicción. Eso no significa que no vaya a ocurrir.',
  },
  calibrated: {
    title: 'Ajustada con tus valoraciones',
    text: 'Los modelos dan un {{from}}; con tu historial, un {{to}}.',
  },
  impossible: {
    title: 'No es posible aquí',
    text: 'El lugar o la estación lo descartan, haga el tiempo que haga: {{reason}}.',
    action: 'Buscar otro lugar',
  },
  alert: {
    action: 'Avisarme',
    needsSpot: 'Guarda primero este lugar',
    needsSpotText:
      'Las alertas vigilan tus lugares guardados. Cuando este sea uno de ellos, podrás añadir aquí una alerta.',
  },
  warning: {
    thunder: 'Evita crestas, cumbres y aguas abiertas, y vete al primer trueno.',
    waves:
      'Algunas olas suben mucho más que el resto. Quédate muy por encima de la roca mojada y no des la espalda al mar.',
    lensDew:
      'El aire está cerca del punto de rocío. Lleva una cinta calefactora o un calentador de manos.',
  },
  cloudLayer: {
    low: 'Nubes bajas',
    mid: 'Nubes medias',
    high: 'Nubes altas',
  },
  rayPath: {
    title: 'Camino de la luz',
    summary: 'Corte en dirección al sol',
    arriving_one: 'Llega {{count}} de {{total}} rayos',
    arriving_other: 'Llegan {{count}} de {{total}} rayos',
    localOnly: 'Solo con nubes locales',
    pathCloud: 'Nubes hacia el sol',
    clear: 'Camino libre',
    clearText: 'casi nada frena la luz',
    terrain: 'Relieve',
    stops_one: '{{count}} rayo bloqueado',
    stops_other: '{{count}} rayos bloqueados',
    dims: 'luz atenuada',
    toSun: 'Hacia el sol →',
    layer: {
      low: 'Bajas',
      mid: 'Medias',
      high: 'Altas',
    },
    target: {
      low: 'Tus nubes bajas, {{height}}',
      mid: 'Tus nubes medias, {{height}}',
      high: 'Tus cirros, {{height}}',
      summit: 'La cumbre, {{height}}',
    },
    noTarget: 'Casi sin nubes que iluminar',
  },
  cloudTop: {
    title: 'Techo de nubes',
    range: 'Techo de nubes entre {{low}} y {{high}}',
    margin: 'sobre las nubes',
    climbAbove: 'Sube por encima de',
    floor: 'Fondo del valle {{height}}',
    position: {
      above: 'Estás por encima',
      uncertain: 'Va a estar justo',
      below: 'Estás demasiado abajo',
      noCloud: 'Sin nubes en el valle',
    },
  },
  night: {
    title: 'Durante la noche',
    coreAt: 'Centro a {{elevation}} a las {{time}}',
    core: 'Centro galáctico',
    dark: 'Oscuro',
    moonless: 'Sin luna',
    clear: 'Despejado',
  },
  aurora: {
    title: 'Índice Kp',
    finding: '{{forecast}} previsto, {{needed}} necesario',
    forecast: 'Previsión',
    needed: 'Necesario',
    overhead: 'En el cénit',
  },
  curves: {
    title: 'Las horas decisivas',
    valuesAt: 'Valores a las {{time}}',
    above: 'mejor > {{value}}',
    below: 'mejor < {{value}}',
    range: 'Rango de modelos',
    favourable: 'Favorable',
  },
  curve: {
    temperature: 'Temperatura',
    waterTemperature: 'Temperatura del agua',
    dewPointSpread: 'Margen de rocío',
    wind: 'Viento',
    gusts: 'Rachas',
    precipitation: 'Precipitación',
    cloudCover: 'Nubosidad',
    directSun: 'Sol directo',
    frostGrowth: 'Formación de escarcha',
    snowOnTrees: 'Nieve en los árboles',
    crossWind: 'Viento sobre la cresta',
    humidityAloft: 'Humedad en altura',
    breakers: 'Altura de las rompientes',
    swellPeriod: 'Periodo del oleaje',
  },
  advice: {
    tip: 'Consejo fotográfico',
    needs: 'Qué hace falta',
    notes: 'Conviene saber',
    up: '{{angle}} hacia arriba',
    down: '{{angle}} hacia abajo',
  },
  target: {
    sun: 'Hacia el sol',
    awayFromSun: 'De espaldas al sol',
    acrossLight: 'Con luz lateral',
    savedView: 'Tu dirección guardada',
    subject: 'Hacia tu motivo',
    summit: 'Hacia la cumbre',
    ridge: 'Sobre la cresta',
    valley: 'Sobre el valle',
    water: 'Sobre el agua',
    sea: 'Hacia el mar',
    galacticCore: 'Hacia el centro galáctico',
    oval: 'Hacia el óvalo auroral',
    overhead: 'En lo alto del cielo',
  },
  note: {
    arriveEarly: 'Ten todo listo 20 minutos antes: el color puede adelantarse.',
    frontLit: 'Tu vista guardada tiene luz frontal.',
    sideLit: 'Tu vista guardada tiene luz lateral.',
    backLit: 'Tu vista guardada queda a contraluz.',
    rime: 'La niebla engelante debería dejar cencellada a barlovento.',
    fogReported: 'Un aeropuerto cercano ya informa de niebla.',
    tideNotIncluded: 'La marea no está incluida: consulta una tabla de mareas.',
  },
  tip: {
    colourfulDawn:
      'Encuadra a oscuras y expón para el canal rojo. El mejor color llega antes que el sol.',
    afterglow:
      'Quédate tras la puesta: las nubes más altas se encienden las últimas. Fija el balance en luz día y mira también detrás.',
    goldenLight:
      'La luz lateral realza el relieve. Da sombra al objetivo, u oculta medio sol a f/16 para lograr una estrella.',
    alpenglow: 'Usa un teleobjetivo y mide sobre la roca iluminada. Deja el valle en sombra azul.',
    cloudInversion:
      'Aísla islas de cumbres con el teleobjetivo. Con 30 s o más de exposición, las nubes fluyen.',
    groundFog:
      'Sitúate justo sobre la niebla y dispara hacia la luz. Sobreexpón un paso o saldrá gris.',
    steamFog:
      'Pon el vapor a contraluz ante una orilla oscura. Dispara a 1/125 s o más rápido para conservar las volutas.',
    reflectingWater:
      'Agáchate en la orilla resguardada. Gira el polarizador al mínimo o borrará el reflejo.',
    hoarfrost:
      'Trabaja en el borde de la sombra: el sol la funde en minutos. A contraluz los cristales brillan.',
    freshSnow:
      'Planea tus pasos antes de pisar el encuadre. Sobreexpón uno o dos pasos para que la nieve quede blanca.',
    lenticularClouds:
      'Se quedan quietas durante horas: espera la luz baja. Lastra el trípode contra las rachas.',
    brockenSpectre:
      'Desde terreno seguro, busca los anillos en torno a la cabeza de tu sombra. Enfoca a mano y subexpón un poco.',
    rainbow:
      'Un arco entero pide unos 19 mm en formato completo. Gira despacio el polarizador: lo refuerza o lo borra.',
    bigSurf:
      'Dispara desde un alto con teleobjetivo. 1/1000 s congela la espuma y 1/4 s dibuja sus líneas.',
    milkyWay: 'Empieza con 20 mm, f/2,8, 15 s e ISO 3200. Enfoca a mano en una estrella brillante.',
    aurora:
      'Empieza a máxima apertura, 5 s e ISO 3200, y acorta cuando baile. Una toma de prueba la ve antes que tú.',
  },
  needs: {
    colourfulDawn: 'Nubes medias o altas sobre ti y un largo claro hacia el sol naciente.',
    afterglow: 'Nubes medias o altas sobre ti y un largo claro hacia el poniente.',
    goldenLight: 'Un sol bajo sobre el horizonte, aire limpio y ninguna nube delante.',
    alpenglow: 'Una cumbre alta y despejada, de cara al sol, con el valle en sombra.',
    cloudInversion:
      'Aire frío y húmedo atrapado en el valle bajo aire más cálido, y un mirador por encima.',
    groundFog:
      'Una noche despejada y en calma que enfríe el aire húmedo hasta el punto de rocío, mejor en una hondonada.',
    steamFog: 'Agua libre mucho más cálida que el aire, y poco viento.',
    reflectingWater: 'Agua sin hielo cerca, casi nada de viento y sin lluvia.',
    hoarfrost: 'Horas de aire húmedo bajo cero y una helada que dure hasta el día.',
    freshSnow:
      'Nieve nueva que ni el viento ni el deshielo hayan quitado de los árboles, y luego un cielo que se abre.',
    lenticularClouds:
      'Viento fuerte y constante a través de una sierra, en aire estable con una capa húmeda.',
    brockenSpectre: 'Un sol bajo a tu espalda y nubes justo bajo un cortado frente a ti.',
    rainbow: 'Lluvia delante y sol directo a tu espalda, por debajo de 42°.',
    bigSurf: 'Mar de fondo alta y larga que llegue de frente a una costa abierta.',
    milkyWay:
      'El centro galáctico sobre el horizonte en una noche despejada y sin luna, lejos de las ciudades.',
    aurora:
      'Actividad geomagnética suficiente para acercar el óvalo auroral, y un cielo oscuro y despejado.',
  },
  windowLegend: 'Franja',
};
