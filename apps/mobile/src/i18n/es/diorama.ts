import type { Catalogue } from '../catalogue';
import type { diorama as english } from '../en/diorama';

export const diorama: Catalogue<typeof english> = {
  diameter: '{{distance}} de ancho',
  trueScale: 'escala real',
  showPlans: 'Ver mis planes',
  guessedHeights: 'Edificios rayados: altura estimada.',
  timeStep: 'Paso de tiempo',
  mode: {
    orbit: 'Orbitar la maqueta',
    lens: 'Mirar por el objetivo',
  },
  move: {
    label: 'Botones para mover y ampliar',
    left: 'Mover la vista a la izquierda',
    right: 'Mover la vista a la derecha',
    up: 'Mover la vista hacia arriba',
    down: 'Mover la vista hacia abajo',
  },
  aim: {
    label: 'Apuntar',
    sun: 'Seguir al sol',
    moon: 'Seguir a la luna',
    subject: 'Apuntar al motivo',
  },
  cloud: {
    top: 'Tope de nubes {{height}}',
    below: '{{height}} por debajo, ±{{margin}}',
    above: '{{height}} por encima, ±{{margin}}',
  },
  summary: {
    orbit: 'Maqueta 3D del terreno, de {{diameter}} de ancho, mirando a {{azimuth}}.',
    lens: 'Vista 3D a {{focalLength}}, apuntando a azimut {{azimuth}}, elevación {{elevation}}.',
    sun: 'Sol en azimut {{azimuth}}, elevación {{elevation}}.',
    moon: 'Luna en azimut {{azimuth}}, elevación {{elevation}}, iluminada al {{percent}}.',
  },
  failure: {
    title: 'No se pudo iniciar la vista 3D',
    text: 'Las horas, los eclipses y los planes siguen funcionando. El perfil del horizonte lo muestra sin 3D.',
  },
  tab: {
    label: 'Modo de planificación',
    time: 'Hora',
    eclipse: 'Eclipse',
    alignments: 'Alineaciones',
  },
  eclipse: {
    title: {
      partial: 'Eclipse parcial de Sol',
      annular: 'Eclipse anular de Sol',
      total: 'Eclipse total de Sol',
    },
    phase: {
      partial: 'Fase parcial',
      annular: 'Fase anular',
      total: 'Totalidad',
      sunDown: 'Bajo el horizonte',
    },
    contact: {
      first: 'Primer contacto',
      second: 'Segundo contacto',
      maximum: 'Máximo',
      third: 'Tercer contacto',
      fourth: 'Último contacto',
    },
    previousContact: 'Contacto anterior',
    nextContact: 'Contacto siguiente',
    time: 'Hora durante el eclipse',
    coverage: '{{percent}} del Sol cubierto',
    coverageHelp:
      'La cobertura es la parte del disco solar oculta mientras el Sol está sobre el horizonte.',
    sizeRatio: 'Luna {{ratio}} × Sol',
    choose: 'Elegir un eclipse',
    show: 'Ir a este eclipse',
    none: 'Desde aquí no se verá otro eclipse de Sol hasta finales de {{year}}.',
    listTitle: 'Eclipses de Sol hasta {{year}}',
    visibleHere: 'Visibles desde aquí',
    elsewhere: 'No visibles desde aquí',
    nearEdge: 'En el borde de la franja. Acércate a su centro.',
    atSunset: 'El Sol se pone antes del máximo.',
    atSunrise: 'El Sol sale después del máximo.',
    shortWarning: 'Protege ojos y sensor con un filtro solar.',
    warningTitle: 'Protege tus ojos y tu sensor',
    warning:
      'Incluso una fina franja de Sol puede cegarte y quemar el sensor. Usa gafas ISO 12312-2, pon un filtro solar delante del objetivo y evita los visores ópticos. Un filtro ND no basta. Solo la totalidad es segura sin protección.',
  },
  alignments: {
    prompt: '¿Cuándo se posa la luna o el sol sobre tu motivo en el próximo año?',
    noSubject: 'Elige un motivo o una dirección en el buscador y recorre aquí los resultados.',
    none: 'Sin resultados en estas fechas. El buscador muestra el paso más cercano.',
    position: 'Resultado {{position}} de {{total}}',
    previous: 'Resultado anterior',
    next: 'Resultado siguiente',
    show: 'Ir a este resultado',
    clear: 'Nueva búsqueda',
  },
  hidden: {
    sun: 'Sol, oculto',
    moon: 'Luna, oculta',
  },
  unnamed: {
    photographer: 'Punto de vista',
    subject: 'Motivo',
  },
};
