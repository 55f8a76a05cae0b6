import type { Catalogue } from '../catalogue';
import type { ask as english } from '../en/ask';

export const ask: Catalogue<typeof english> = {
  intro: {
    title: 'Pregunta por la luz',
    text: 'La IA explica las predicciones de Fellglow para este lugar: qué es probable, por qué y cuándo ir.',
  },
  suggestion: {
    title: 'Prueba a preguntar',
    tomorrow: '¿Merece la pena madrugar mañana?',
    lens: '¿Qué objetivo llevo?',
    cold: '¿Cuánto frío hará?',
    risk: '{{name}}: ¿cuál es el riesgo?',
    absent: '{{name}}: ¿por qué no?',
    blueHour: '¿Cuándo es la hora azul?',
  },
  composer: {
    label: 'Tu pregunta',
    placeholder: 'Pregunta por luz o tiempo',
    send: 'Enviar',
    stop: 'Detener',
  },
  notice: {
    offline: 'Estás sin conexión. Las respuestas anteriores siguen aquí.',
    noForecast: 'Sin previsión, las respuestas solo cubren sol y luna.',
    terrain: 'Cargando el terreno, del que dependen las respuestas.',
    skipTerrain: 'No esperar',
  },
  thread: {
    earlier: 'Ver preguntas anteriores',
    pending: 'Leyendo la previsión…',
    source: '{{provider}}, según la previsión. Una estimación.',
    unanswered: 'No llegó ninguna respuesta.',
    askOther: 'Probar con {{provider}}',
    loadFailed: 'No se pudo cargar el chat.',
  },
  step: {
    leave: 'Salida',
    start: 'Empieza',
    best: 'Mejor',
    end: 'Termina',
  },
  clear: {
    open: 'Borrar chat',
    title: '¿Borrar el chat?',
    text: 'Se eliminan de este dispositivo todas las preguntas y respuestas, de todos los lugares.',
  },
  context: {
    title: 'Qué se envía',
    pastTitle: 'Qué se envió',
    subtitle: 'Para: {{provider}}, con instrucciones fijas',
    locale: 'Idioma y unidades',
    earlierTurns: 'Mensajes anteriores',
    facts: 'Los resultados de Fellglow',
  },
  consent: {
    title: {
      builtin: '¿Compartir con la IA integrada?',
      own: '¿Compartir con {{provider}}?',
    },
    subtitle: 'No se envía nada sin tu permiso',
    recipient: {
      title: 'Quién lo recibe',
      builtin:
        'El servidor de Fellglow y el modelo de IA que usa. El servidor no guarda tus preguntas.',
      own: '{{provider}}, directamente, con tu clave y según sus propias condiciones.',
    },
    sent: {
      title: 'Qué sale de este dispositivo',
      text: 'Tu pregunta, los últimos mensajes y la previsión, los horarios del cielo y las cumbres del lugar, con una posición redondeada.',
    },
    kept: {
      title: 'Qué se queda aquí',
      text: 'Tu posición exacta y los nombres y notas de tus lugares. Puedes retirar el permiso en Ajustes.',
    },
    allow: 'Permitir y enviar',
    decline: 'Ahora no',
    withdraw: 'Retirar el permiso de IA',
    given: 'Concedido a: {{provider}}. El chat se conserva.',
    off: 'No se comparte nada con la IA',
    offDetail: 'Fellglow pregunta antes de enviar nada.',
    withdrawn: 'Permiso retirado. No se envía nada más.',
  },
  provider: {
    section: 'IA',
    title: 'Proveedor de IA',
    help: 'Los mapas, el tiempo y la planificación funcionan sin IA.',
    builtin: 'IA integrada',
    state: {
      builtin: 'No necesita clave',
      saved: 'Clave guardada',
      missing: 'Con tu propia clave',
    },
  },
  key: {
    label: 'Clave de API de {{provider}}',
    hint: {
      device: 'Se guarda en el almacén seguro de este teléfono, nunca en una copia.',
      browser: 'Un navegador solo la guarda hasta que cierres o recargues la página.',
    },
    submit: 'Comprobar y guardar',
    replace: 'Cambiar clave',
    remove: 'Quitar clave',
    accepted: 'Clave aceptada. Ahora las preguntas van a {{provider}}.',
    error: {
      empty: 'Pega primero tu clave.',
      malformed: 'Eso no es una clave de API. Cópiala de nuevo de tu proveedor.',
      rejected: 'Clave rechazada. No se guardó, y la IA integrada está activa.',
      unchecked:
        'No se pudo comprobar la clave, así que no se guardó. Revisa tu conexión e inténtalo de nuevo.',
    },
  },
  failure: {
    offline: 'Estás sin conexión, así que no se envió nada.',
    unreachable: 'No se pudo contactar con la IA. Revisa tu conexión.',
    timeout: 'La IA tardó demasiado en responder.',
    limited: 'Demasiadas preguntas por ahora. Espera un poco.',
    refused: 'El servicio de IA rechazó esta solicitud.',
    unavailable: 'La IA no está disponible ahora.',
    unreadable: 'La IA no envió una respuesta útil.',
    noConsent: 'No se envió nada, porque falta tu permiso.',
    cancelled: 'Se detuvo antes de la respuesta.',
    unconfigured:
      'La IA integrada no está disponible en este servidor. Puedes añadir tu clave en Ajustes.',
    budgetSpent:
      'La IA integrada alcanzó el límite de hoy. Pregunta mañana o añade tu clave en Ajustes.',
    quotaExceeded: 'Tu clave alcanzó un límite. Revisa la cuota y el saldo con tu proveedor.',
    keyMissing: 'Tu clave ya no está en este dispositivo. Añádela de nuevo en Ajustes.',
    keyRejected: 'Clave rechazada. La IA integrada vuelve a estar activa.',
  },
  find: {
    title: 'Buscar con IA',
    placeholder: 'Luna llena justo sobre el castillo la próxima primavera',
    submit: 'Rellenar el formulario',
    status: {
      pending: 'Leyendo tu frase…',
      filled: 'Formulario rellenado. Revísalo antes de buscar.',
      needsSubject: 'Elige tu motivo abajo y revisa el formulario antes de buscar.',
      unchanged: 'El formulario ya coincide.',
      unusable:
        'No salieron ajustes útiles y el formulario no cambió. Indica sol o luna, su posición y las fechas.',
    },
  },
};
