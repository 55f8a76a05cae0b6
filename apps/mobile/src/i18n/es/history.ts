import type { Catalogue } from '../catalogue';
import type { history as english } from '../en/history';

export const history: Catalogue<typeof english> = {
  title: 'Historial',
  subtitle: 'Cómo te salieron las previsiones',
  question: '¿Ocurrió?',
  outcome: {
    yes: 'Sí',
    partly: 'En parte',
    no: 'No',
  },
  note: 'Nota',
  notePlaceholder: '¿Qué viste?',
  quotedNote: '«{{note}}»',
  openPrediction: 'Ver la predicción',
  editHint: 'Toca para editar',
  deleted: 'Eliminado del historial',
  toJudge: 'Por valorar',
  retention: 'Se guarda una semana',
  upcoming: 'Próximo',
  alerted: 'Recibiste una alerta',
  dismiss: 'No estuve allí',
  total: {
    hitRate: 'Aciertos',
    judged: 'Valoradas',
    happened: 'Cumplidas',
  },
  byCondition: 'Aciertos por condición',
  partlyCountsHalf: 'En parte = ½',
  ofTotal: 'de {{total}}',
  calibrationNote:
    'Tus respuestas ajustan las probabilidades futuras, solo en este dispositivo. Cuentan una vez empezado el evento.',
  empty: {
    title: 'Aún no has valorado nada',
    text: 'Abre una predicción e indica si se cumplió. Fellglow lleva tu tasa de aciertos y aprende de ella.',
    action: 'Ver las condiciones',
  },
};
