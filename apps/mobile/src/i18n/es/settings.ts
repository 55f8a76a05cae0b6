import type { Catalogue } from '../catalogue';
import type { settings as english } from '../en/settings';

export const settings: Catalogue<typeof english> = {
  title: 'Ajustes',
  subscription: {
    viewPlan: 'Ver el plan anual',
    manageHelp: 'Cámbiala o cancélala en la cuenta de tu tienda de aplicaciones.',
  },
  display: {
    title: 'Pantalla',
    language: 'Idioma',
    units: 'Unidades',
    theme: 'Tema',
    help: 'La luz roja conserva tu visión nocturna.',
  },
  units: {
    metric: 'Métrico',
    imperial: 'Imperial',
  },
  theme: {
    system: 'Auto',
    light: 'Claro',
    dark: 'Oscuro',
    red: 'Luz roja',
  },
  tables: {
    spots: 'Lugares',
    plans: 'Planes',
    judgements: 'Predicciones valoradas',
    alerts: 'Alertas',
    chatMessages: 'Mensajes del chat',
  },
  backup: {
    title: 'Copia de seguridad',
    help: 'No hay cuenta, así que guarda el archivo en un sitio seguro. Contiene tus lugares exactos y no está cifrado.',
    create: 'Guardar una copia',
    createDetail: 'Tus datos y ajustes en un archivo',
    creating: 'Preparando el archivo…',
    failed: 'No se ha podido crear la copia. Revisa el espacio libre y vuelve a intentarlo.',
    tooLarge:
      'Una copia admite hasta {{megabytes}} MB. Borra el historial del chat o algunos lugares y vuelve a intentarlo.',
  },
  restore: {
    open: 'Restaurar una copia',
    openDetail: 'Sustituye los datos de este dispositivo',
    reading: 'Comprobando el archivo…',
    title: '¿Restaurar esta copia?',
    text: 'Se guardó el {{date}} a las {{time}} y sustituye los datos y ajustes de este dispositivo.',
    onDevice: 'Ahora',
    inBackup: 'Copia',
    confirm: 'Restaurar',
    done: 'Tu copia se ha restaurado.',
    chooseAnother: 'Elegir otro archivo',
    unchanged: 'No se ha cambiado nada en este dispositivo.',
    failure: {
      unreadable: {
        title: 'No se puede leer el archivo',
        text: 'Si está en la nube, descárgalo antes en este dispositivo.',
      },
      tooLarge: {
        title: 'El archivo es demasiado grande',
        text: 'Una copia de Fellglow nunca supera los {{megabytes}} MB.',
      },
      notBackup: {
        title: 'No es una copia de Fellglow',
        text: 'Busca un archivo cuyo nombre empiece por «fellglow-backup». Los lugares de otra app se importan en Ajustes.',
      },
      truncated: {
        title: 'La copia está incompleta',
        text: 'Falta el final del archivo. Cópialo o descárgalo de nuevo.',
      },
      corrupt: {
        title: 'La copia está dañada',
        text: 'Su contenido no es el que guardó Fellglow. Prueba con otra copia.',
      },
      newerVersion: {
        title: 'La copia necesita un Fellglow más reciente',
        text: 'Se guardó con una versión posterior. Actualiza la app y restáurala después.',
      },
    },
  },
  cache: {
    title: 'Almacenamiento',
    clear: 'Vaciar la caché de previsiones',
    stored_one: '{{count}} previsión guardada sin conexión',
    stored_other: '{{count}} previsiones guardadas sin conexión',
    empty: 'No hay previsiones guardadas',
    cleared: 'Se ha vaciado la caché de previsiones.',
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
  },
  deletion: {
    open: 'Borrarlo todo',
    title: '¿Borrarlo todo?',
    text: 'Se eliminan todos tus datos, ajustes y el relieve sin conexión, sin vuelta atrás. Tu prueba o suscripción continúa.',
    backupFirst: 'Guardar antes una copia',
    confirm: 'Borrar para siempre',
    done: 'Se ha borrado todo.',
    failed: 'No se ha podido borrar todo. Vuelve a intentarlo.',
    affected: 'En este dispositivo',
  },
  privacy: {
    title: 'Qué sale de este dispositivo',
    headline: 'Tus lugares son solo tuyos',
    summary: 'Sin cuenta, anuncios ni analíticas.',
    groups: {
      device: 'Se queda en este dispositivo',
      server: 'Se envía al servidor de Fellglow',
      onRequest: 'Solo cuando tú lo pides',
    },
    help: {
      device: 'La copia del sistema de tu teléfono puede incluir los datos de la app.',
      server:
        'Como todo servidor, ve tu dirección IP, pero Fellglow no la registra. Consulta por ti las fuentes de tiempo y mapas y guarda sus respuestas por zona, no por persona.',
    },
    items: {
      work: {
        title: 'Lugares, planes e historial',
        text: 'Con tus notas, alertas e historial del chat.',
      },
      position: {
        title: 'Tu posición exacta',
        text: 'Solo se lee con la app abierta. El sol, la luna, las alineaciones y la búsqueda se calculan aquí.',
      },
      camera: {
        title: 'La imagen de la cámara',
        text: 'La vista de RA la muestra y nunca la graba.',
      },
      forecast: {
        title: 'Una posición redondeada',
        text: 'Para previsiones y alertas, con una precisión de 0,01°: cerca de {{distance}}.',
      },
      tiles: {
        title: 'Cuadrículas del mapa',
        text: 'Qué cuadrículas de relieve, edificios y puntos fotográficos cargar para las zonas que ves o guardas.',
      },
      ai: {
        title: 'Preguntas a la IA',
        text: 'Con tu permiso, tu pregunta, los últimos mensajes y la previsión, los horarios del cielo y las cumbres del lugar van al proveedor que elijas, con posición y altitud redondeadas, pero no los nombres ni las notas de tus lugares. Tu propia clave solo va a su proveedor.',
      },
      files: {
        title: 'Tarjetas, exportaciones y copias',
        text: 'Van adonde tú los envíes. Una tarjeta nombra el lugar sin coordenadas. Las exportaciones y copias llevan posiciones exactas.',
      },
      purchase: {
        title: 'Tu compra',
        text: 'La gestiona tu tienda de aplicaciones. Fellglow nunca ve tus datos de pago.',
      },
    },
  },
  credits: {
    title: 'Créditos y licencias',
    forecast: 'Tiempo y relieve',
    forecastHelp:
      'Las fuentes de tu última previsión. Fellglow combina sus datos y calcula sus propias predicciones.',
    noForecast: 'Aún no hay previsión',
    noForecastDetail: 'Cada previsión cita sus fuentes. Aparecen aquí en cuanto se carga una.',
    map: 'Mapa y lugares',
    software: 'Software y tipografía',
    uses: {
      weather: 'Modelos meteorológicos',
      sunPaths: 'Trayectorias crepusculares',
      valley: 'Relieve',
      recentWeather: 'Tiempo reciente',
      aerosols: 'Aerosoles',
      sea: 'Estado del mar',
      metar: 'Observaciones de aeropuertos',
      kp: 'Actividad geomagnética',
      skyBrightness: 'Contaminación lumínica',
    },
  },
  licences: {
    title: 'Licencias de código abierto',
    detail: 'Las bibliotecas y tipografías de la app',
    failedTitle: 'No se han cargado las licencias',
    failedText: 'Revisa tu conexión y vuelve a intentarlo.',
  },
};
