import type { Catalogue } from '../catalogue';
import type { alerts as english } from '../en/alerts';

export const alerts: Catalogue<typeof english> = {
  title: 'Alertas',
  subtitle: 'Un aviso por cada buena oportunidad',
  add: 'Añadir una alerta',
  list: 'Tus alertas',
  edit: 'Editar {{name}}',
  saved: 'Se ha guardado «{{name}}».',
  deleted: 'Se ha eliminado «{{name}}».',
  spotCount_one: '{{count}} lugar',
  spotCount_other: '{{count}} lugares',
  minimum: 'desde {{percent}}',
  within: 'a menos de {{distance}}',
  noSpotsLeft: 'Sus lugares se han eliminado. Elige otros.',
  noSpotsInRange: 'Ahora ninguno de sus lugares está en el radio.',
  empty: {
    title: 'Deja que Fellglow vigile el cielo',
    text: 'Elige condiciones y lugares y recibe un aviso cuando la probabilidad sea buena.',
  },
  permission: {
    denied: {
      title: 'Las notificaciones están desactivadas',
      text: 'No te llegará ninguna alerta hasta que las permitas.',
    },
    undetermined: {
      title: 'Permitir notificaciones',
      text: 'Tus alertas las necesitan para llegarte.',
    },
    allow: 'Permitir',
  },
  status: {
    lastChecked: 'Comprobado {{ago}}',
    never: 'Aún sin comprobar',
    off: 'Todas las alertas están desactivadas',
    checkNow: 'Comprobar',
    background:
      'Tu teléfono decide cuándo comprobar en segundo plano y puede dejar de hacerlo si cierras Fellglow deslizando. Al abrir la app siempre se comprueba.',
    foregroundOnly:
      'El sistema decide las comprobaciones en segundo plano y aquí no permite ninguna. Fellglow comprueba mientras está abierta.',
    unchecked_one: 'No se pudo comprobar {{count}} lugar. Revisa tu conexión.',
    unchecked_other: 'No se pudieron comprobar {{count}} lugares. Revisa tu conexión.',
    failed: 'La comprobación no terminó. Revisa el espacio libre e inténtalo de nuevo.',
  },
  announced: {
    title: 'Anunciados',
    withdrawn: 'Retirado: ya no es probable',
    deferred: 'En espera hasta el fin del silencio',
    already: 'Ya anunciado',
  },
  showMore: 'Mostrar más',
  quiet: {
    title: 'Horas de silencio',
    off: 'Desactivadas: pueden llegar alertas de noche',
    startMinute: 'Desde',
    endMinute: 'Hasta',
    help: 'Los avisos esperan al final del silencio. Lo que ya haya pasado no se anuncia.',
  },
  digest: {
    title: '{{total}} buenas oportunidades en tus lugares',
    more: 'y {{total}} más',
  },
  form: {
    newTitle: 'Nueva alerta',
    title: 'Editar alerta',
    delete: 'Eliminar alerta',
    name: 'Nombre',
    spots: 'Lugares',
    selectAll: 'Elegir todo',
    selectNone: 'Quitar todo',
    hiddenSpots: '{{total}} más. Usa la búsqueda.',
    noSpots: 'Las alertas vigilan tus lugares guardados. Añade uno para continuar.',
    minConfidence: 'Probabilidad mínima',
    minConfidenceHint:
      'Se compara con la estimación central, así que un margen amplio e incierto no te despertará.',
    notFound: 'Esta alerta ya no existe',
    notFoundText: 'Puede que se haya eliminado.',
  },
  invalid: {
    conditions: 'Elige al menos una condición.',
    spots: 'Elige al menos un lugar.',
    tooManySpots: 'Una alerta puede vigilar hasta {{max}} lugares.',
  },
  preview: {
    title: 'Lo que se anunciaría ahora',
    loading: 'Comprobando la previsión',
    count_one: '{{count}} coincidencia en 72 horas',
    count_other: '{{count}} coincidencias en 72 horas',
    none: 'Ahora no coincide nada. Te avisaremos en cuanto cambie.',
    incomplete: 'Elige condiciones y lugares',
    digest: 'Llegarían juntas, en un solo aviso.',
    partial: 'Sin coincidencias, pero faltan datos',
  },
};
