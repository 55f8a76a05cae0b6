import type { Catalogue } from '../catalogue';
import type { ar as english } from '../en/ar';

export const ar: Catalogue<typeof english> = {
  title: 'Cielo en RA',
  subtitle: 'Sol, luna y Vía Láctea sobre tu vista',
  summary: 'Las trayectorias del sol, la luna y el centro galáctico sobre el horizonte. {{events}}',
  changePlace: 'Cambiar de lugar: {{name}}',
  nightMode: 'Modo nocturno rojo',
  readout: {
    label: 'Acimut y elevación',
    up: '+{{angle}}',
    down: '−{{angle}}',
  },
  target: {
    sun: 'Sol',
    moon: 'Luna',
    galacticCentre: 'Centro galáctico',
    viewDirection: 'Dirección de la vista',
    subject: 'Motivo',
  },
  targetShort: {
    sun: 'Sol',
    moon: 'Luna',
    galacticCentre: 'Centro gal.',
    viewDirection: 'Vista',
    subject: 'Motivo',
  },
  guide: {
    angle: '{{target}}: grados de giro',
    show: 'Girar hacia: {{target}}',
  },
  event: {
    sunHorizon: {
      rising: 'Salida del sol',
      setting: 'Puesta del sol',
    },
    moonHorizon: {
      rising: 'Salida de la luna',
      setting: 'Puesta de la luna',
    },
    skyline: {
      rising: 'Primer rayo',
      setting: 'Último rayo',
    },
    day: {
      rising: 'Fin de la hora dorada',
      setting: 'Hora dorada',
    },
    golden: {
      rising: 'Hora dorada',
      setting: 'Hora azul',
    },
    blue: {
      rising: 'Alba civil, hora azul',
      setting: 'Fin del civil',
    },
    nautical: {
      rising: 'Alba náutica',
      setting: 'Fin del náutico',
    },
    astronomical: {
      rising: 'Alba astronómica',
      setting: 'Fin del astronómico',
    },
  },
  lens: {
    label: 'Distancia focal, formato completo',
    phone: 'Móvil',
    portrait: 'Encuadre vertical',
    landscape: 'Encuadre horizontal',
  },
  camera: {
    label: 'Imagen de la cámara',
    deniedTitle: 'El acceso a la cámara está desactivado',
    deniedText:
      'Fellglow dibuja el cielo sobre la imagen de la cámara y no graba nada. Permite la cámara en Ajustes o sigue con un cielo pintado.',
    continue: 'Usar un cielo pintado',
    failed:
      'La cámara no se inició, así que el cielo está pintado. Puede que otra app la esté usando.',
  },
  calibration: {
    title: 'Calibrar',
    text: 'Arrastra el trazado hasta el sol, la luna o el horizonte reales y pellizca para ajustar su tamaño. Nunca mires al sol directamente.',
    left: 'Trazado a la izquierda',
    right: 'Trazado a la derecha',
    up: 'Trazado hacia arriba',
    down: 'Trazado hacia abajo',
    shrink: 'Reducir el trazado',
    enlarge: 'Ampliar el trazado',
    reset: 'Restablecer',
  },
  lookAround: {
    title: 'Mirar alrededor',
    text: 'Arrastra el cielo o usa estas flechas. Toca una guía del borde para girar hacia su objetivo.',
    left: 'Mirar a la izquierda',
    right: 'Mirar a la derecha',
    up: 'Mirar arriba',
    down: 'Mirar abajo',
  },
  notice: {
    dismiss: 'Ocultar el aviso',
    compass: 'Calibra la brújula: mueve el móvil en forma de ocho, lejos del metal.',
    align: 'Alinear a mano',
    noSensor: 'Sin sensor de movimiento. Arrastra para mirar alrededor.',
    noSkyline: 'Sin datos del terreno no hay perfil del horizonte. Conéctate para cargarlos.',
    elsewhere: 'Este es el cielo desde {{name}}, a {{distance}} de ti.',
    useHere: 'Mostrar el cielo donde estoy',
  },
};
