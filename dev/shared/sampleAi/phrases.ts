import { LANGUAGES, type Language } from '@fellglow/core/api/ai';
import type { FactLine } from './parseFacts';

/** In the order of `LANGUAGES`. A `{name}` is the label or a field of one line of facts. */
const PHRASES = {
  go: [
    '**{label} is worth going for.**',
    '**{label}: Das lohnt sich.**',
    '**{label} : cela vaut la sortie.**',
    '**{label}: merece la pena.**',
    '**{label}: ne vale la pena.**',
  ],
  maybe: [
    '**{label} is possible, but far from sure.**',
    '**{label}: möglich, aber unsicher.**',
    '**{label} : possible, sans certitude.**',
    '**{label}: posible, sin certeza.**',
    '**{label}: possibile, senza certezza.**',
  ],
  nothing: [
    '**Sleep in.**\nNothing reaches a fair chance then.',
    '**Schlaf aus.**\nNichts hat dann eine echte Chance.',
    '**Restez au lit.**\nRien n’a de vraie chance à ce moment.',
    '**Quédate en la cama.**\nNada tiene buenas opciones entonces.',
    '**Resta a letto.**\nNulla ha buone probabilità in quel momento.',
  ],
  noForecast: [
    '**There is no forecast for this place.**\nI only have the times of sun and moon.',
    '**Für diesen Ort fehlt die Vorhersage.**\nIch kenne nur die Zeiten von Sonne und Mond.',
    '**Il n’y a pas de prévision ici.**\nJe n’ai que les horaires du soleil et de la lune.',
    '**No hay previsión para este lugar.**\nSolo tengo los horarios del sol y la luna.',
    '**Non c’è una previsione qui.**\nHo solo gli orari di sole e luna.',
  ],
  outOfScope: [
    'The forecast doesn’t say. Ask me about the light, the weather or the sky here.',
    'Dazu sagt die Vorhersage nichts. Frag mich nach Licht, Wetter oder Himmel hier.',
    'La prévision ne le dit pas. Interrogez-moi sur la lumière, la météo ou le ciel.',
    'La previsión no lo dice. Pregúntame por la luz, el tiempo o el cielo de aquí.',
    'La previsione non lo dice. Chiedimi della luce, del meteo o del cielo di qui.',
  ],
  chance: [
    '{day} at {best}, the chance is {chance}.',
    '{day} um {best} liegt die Chance bei {chance}.',
    '{day} à {best}, la probabilité est de {chance}.',
    '{day} a las {best}, la probabilidad es del {chance}.',
    '{day} alle {best}, la probabilità è del {chance}.',
  ],
  doubt: [
    'The main doubt: {doubt}.',
    'Der größte Zweifel: {doubt}.',
    'Le principal doute : {doubt}.',
    'La mayor duda: {doubt}.',
    'Il dubbio principale: {doubt}.',
  ],
  agreement: [
    'Agreement between the weather models is {models agree}.',
    'Die Wettermodelle stimmen zu {models agree} überein.',
    'Les modèles météo s’accordent à {models agree}.',
    'Los modelos coinciden en un {models agree}.',
    'I modelli meteo concordano al {models agree}.',
  ],
  warning: [
    'Take care: **{warning}**.',
    'Achtung: **{warning}**.',
    'Attention : **{warning}**.',
    'Cuidado: **{warning}**.',
    'Attenzione: **{warning}**.',
  ],
  lens: [
    '**About {lens} on full frame.**\n{label}: face {face}. {tip}',
    '**Etwa {lens} am Vollformat.**\n{label}: Blick nach {face}. {tip}',
    '**Environ {lens} en plein format.**\n{label} : direction {face}. {tip}',
    '**Unos {lens} en formato completo.**\n{label}: mira al {face}. {tip}',
    '**Circa {lens} su full frame.**\n{label}: guarda a {face}. {tip}',
  ],
  air: [
    '**About {air}.**\n{label}: {day} at {best}, with {wind} of wind.',
    '**Etwa {air}.**\n{label}: {day} um {best}, bei {wind} Wind.',
    '**Environ {air}.**\n{label} : {day} à {best}, avec {wind} de vent.',
    '**Unos {air}.**\n{label}: {day} a las {best}, con viento de {wind}.',
    '**Circa {air}.**\n{label}: {day} alle {best}, con vento a {wind}.',
  ],
  weather: [
    '- {label}: {air}, wind {wind}, cloud {cloud}, rain {rain}',
    '- {label}: {air}, Wind {wind}, Wolken {cloud}, Regen {rain}',
    '- {label} : {air}, vent {wind}, nuages {cloud}, pluie {rain}',
    '- {label}: {air}, viento {wind}, nubes {cloud}, lluvia {rain}',
    '- {label}: {air}, vento {wind}, nuvole {cloud}, pioggia {rain}',
  ],
  blueHour: [
    '- Blue hour: {blue hour}',
    '- Blaue Stunde: {blue hour}',
    '- Heure bleue : {blue hour}',
    '- Hora azul: {blue hour}',
    '- Ora blu: {blue hour}',
  ],
  goldenHour: [
    '- Golden hour: {golden hour}',
    '- Goldene Stunde: {golden hour}',
    '- Heure dorée : {golden hour}',
    '- Hora dorada: {golden hour}',
    '- Ora d’oro: {golden hour}',
  ],
  sun: [
    '- Sunrise {sunrise}, sunset {sunset}',
    '- Sonnenaufgang {sunrise}, Untergang {sunset}',
    '- Lever du soleil {sunrise}, coucher {sunset}',
    '- Salida del sol {sunrise}, puesta {sunset}',
    '- Alba {sunrise}, tramonto {sunset}',
  ],
  moonTimes: [
    '- Moonrise {moonrise}, moonset {moonset}',
    '- Mondaufgang {moonrise}, Untergang {moonset}',
    '- Lever de lune {moonrise}, coucher {moonset}',
    '- Salida de la luna {moonrise}, puesta {moonset}',
    '- La luna sorge alle {moonrise} e tramonta alle {moonset}',
  ],
  moonPhase: [
    '- The moon is {moon lit} lit',
    '- Der Mond ist zu {moon lit} beleuchtet',
    '- La lune est éclairée à {moon lit}',
    '- La luna está iluminada al {moon lit}',
    '- La luna è illuminata al {moon lit}',
  ],
  sample: [
    '(Sample answer)',
    '(Beispielantwort)',
    '(Réponse d’exemple)',
    '(Respuesta de ejemplo)',
    '(Risposta di esempio)',
  ],
};

export type PhraseName = keyof typeof PHRASES;

const PLACEHOLDER_PATTERN = /\{([^}]+)\}/g;

/** Empty if `line` lacks one of the phrase's fields. */
export function formatPhrase(name: PhraseName, language: Language, line?: FactLine): string {
  const template = PHRASES[name][LANGUAGES.indexOf(language)];
  const values: FactLine['fields'] = { label: line?.label, ...line?.fields };
  const isComplete = [...template.matchAll(PLACEHOLDER_PATTERN)].every(([, key]) => values[key]);
  return isComplete ? template.replace(PLACEHOLDER_PATTERN, (_, key) => values[key] ?? '') : '';
}
